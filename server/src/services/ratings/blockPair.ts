import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';

/** Excludes the trip's driver from every later search of its passenger. */
export async function blockPair(
  { database }: Context,
  { passengerId, driverId }: Trip,
  transaction: Transaction,
): Promise<void> {
  if (!driverId) return;
  await database.BlockedPair.bulkCreate([{ passengerId, driverId }], {
    ignoreDuplicates: true,
    transaction,
  });
}
