import { createHmac } from 'node:crypto';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { User } from '../../database/models/User.js';

// A deleted account stays linked to its number by a hash, so that deleting and registering again
// escapes neither a suspension nor a blocked pair. Its successor is the number's newest account.

/** Keyed, because a plain hash of a phone number can be reversed by enumeration. */
function hashPhone({ settings }: Context, phone: string): string {
  return createHmac('sha256', settings.SECRET_KEY).update(`deleted:${phone}`).digest('hex');
}

export async function recordDeletedPhone(
  context: Context,
  { id, phone }: User,
  transaction: Transaction,
): Promise<void> {
  if (!phone) return;
  await context.database.query(
    'INSERT INTO deleted_phones (user_id, phone_hash) VALUES ($id, $phoneHash)',
    { id, phoneHash: hashPhone(context, phone) },
    transaction,
  );
}

/** Gives a new account the suspension and blocked pairs of its number's deleted accounts. */
export async function inheritRestrictions(
  context: Context,
  user: User,
  phone: string,
  transaction: Transaction,
): Promise<void> {
  const { database } = context;
  const [predecessor] = await database.query<{ id: string; suspensionReason: string | null }>(
    `SELECT users.id, suspension_reason AS "suspensionReason"
     FROM deleted_phones JOIN users ON users.id = user_id
     WHERE phone_hash = $phoneHash AND successor_id IS NULL FOR NO KEY UPDATE`,
    { phoneHash: hashPhone(context, phone) },
    transaction,
  );
  if (!predecessor) return;
  await database.query(
    `WITH linked_accounts AS (
       UPDATE deleted_phones SET successor_id = $userId WHERE phone_hash = $phoneHash)
     INSERT INTO blocked_pairs (passenger_id, driver_id)
     SELECT $userId::uuid, driver_id FROM blocked_pairs WHERE passenger_id = $predecessorId
     UNION SELECT passenger_id, $userId::uuid FROM blocked_pairs WHERE driver_id = $predecessorId`,
    { userId: user.id, predecessorId: predecessor.id, phoneHash: hashPhone(context, phone) },
    transaction,
  );
  const { suspensionReason } = predecessor;
  if (suspensionReason) {
    await user.update({ status: 'suspended', suspensionReason }, { transaction });
  }
}

/** Returns the link of a deleted account, or undefined once retention has erased it. */
export async function findDeletedPhone(
  { database }: Context,
  userId: string,
  transaction: Transaction,
): Promise<{ successorId: string | null } | undefined> {
  const [link] = await database.query<{ successorId: string | null }>(
    'SELECT successor_id AS "successorId" FROM deleted_phones WHERE user_id = $userId',
    { userId },
    transaction,
  );
  return link;
}
