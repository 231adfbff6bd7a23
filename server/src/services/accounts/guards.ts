import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { User } from '../../database/models/User.js';
import { ConflictError, UnauthorizedError } from '../../errors/AppError.js';
import { findActiveTrip, ROW_LOCK } from '../trips/access.js';

/** Locks the user against trip requests, suspension and deletion. */
export async function lockUser(
  { database }: Context,
  userId: string,
  transaction: Transaction,
): Promise<User> {
  const user = await database.User.findByPk(userId, {
    lock: ROW_LOCK,
    rejectOnEmpty: true,
    transaction,
  });
  if (user.status === 'deleted') {
    throw new UnauthorizedError('unauthenticated', 'User status is deleted');
  }
  return user;
}

/** Rejects while the locked `user` has an active trip, and keeps one from starting until the commit. */
export async function assertNoActiveTrip(
  context: Context,
  user: User,
  transaction: Transaction,
): Promise<void> {
  const party = user.role === 'driver' ? 'driver' : 'passenger';
  // Accepting an offer locks the driver's profile, not the user.
  if (party === 'driver') {
    await context.database.DriverProfile.findByPk(user.id, { lock: ROW_LOCK, transaction });
  }
  if (await findActiveTrip(context, user.id, party, transaction)) {
    throw new ConflictError('active_trip_exists', `The ${party} has an active trip`);
  }
}
