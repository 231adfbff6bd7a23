import type { Context } from '../../context.js';
import type { User } from '../../database/models/User.js';
import type { SignIn } from '../../schemas/auth.js';
import { getAccount } from '../accounts/account.js';
import { inheritRestrictions } from '../accounts/deletedPhones.js';
import { createSession } from './sessions.js';

function findOrCreateUser(context: Context, phone: string): Promise<User> {
  const { database, clock } = context;
  return database.runTransaction(async (transaction) => {
    await database.acquireLock(`sign-in:${phone}`, transaction);
    const user = await database.User.findOne({ where: { phone }, transaction });
    if (user) return user;
    const newUser = await database.User.create({ phone, createdAt: clock.now() }, { transaction });
    await inheritRestrictions(context, newUser, phone, transaction);
    return newUser;
  });
}

/** Opens a session for a verified `phone`, creating its account on first use. */
export async function signIn(context: Context, phone: string): Promise<SignIn> {
  const user = await findOrCreateUser(context, phone);
  return {
    token: await createSession(context, user.id),
    account: await getAccount(context, user.id),
  };
}
