import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { User } from '../../database/models/User.js';
import { ForbiddenError } from '../../errors/AppError.js';
import { lockUser } from '../accounts/guards.js';

/** Like `lockUser`, and rejects a user who was suspended after the request was authenticated. */
export async function lockActiveUser(
  context: Context,
  userId: string,
  transaction: Transaction,
): Promise<User> {
  const user = await lockUser(context, userId, transaction);
  if (user.status === 'suspended') {
    throw new ForbiddenError('account_suspended', 'User status is suspended');
  }
  return user;
}
