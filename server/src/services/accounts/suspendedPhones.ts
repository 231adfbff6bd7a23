import { createHmac } from 'node:crypto';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { User } from '../../database/models/User.js';

/** Keyed, because a plain hash of a phone number can be reversed by enumeration. */
function hashPhone({ settings }: Context, phone: string): string {
  return createHmac('sha256', settings.SECRET_KEY).update(`suspended:${phone}`).digest('hex');
}

/** Remembers the number of a suspended account that is being deleted. */
export async function recordSuspendedPhone(
  context: Context,
  { id, phone }: User,
  transaction: Transaction,
): Promise<void> {
  if (!phone) return;
  await context.database.query(
    'INSERT INTO suspended_phones (phone_hash, user_id) VALUES ($phoneHash, $id)',
    { phoneHash: hashPhone(context, phone), id },
    transaction,
  );
}

/** Removes and returns the suspension that a deleted account left on `phone`, for its next account. */
export async function takeSuspension(
  context: Context,
  phone: string,
  transaction: Transaction,
): Promise<Pick<User, 'status' | 'suspensionReason'> | undefined> {
  const [suspension] = await context.database.query<Pick<User, 'status' | 'suspensionReason'>>(
    `DELETE FROM suspended_phones USING users WHERE phone_hash = $phoneHash AND users.id = user_id
     RETURNING 'suspended' AS status, suspension_reason AS "suspensionReason"`,
    { phoneHash: hashPhone(context, phone) },
    transaction,
  );
  return suspension;
}
