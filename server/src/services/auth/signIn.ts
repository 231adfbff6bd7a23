import type { Context } from '../../context.js';
import type { SignIn } from '../../schemas/auth.js';
import { getAccount } from '../accounts/account.js';
import { createSession } from './sessions.js';

/** Opens a session for a verified `phone`, creating its account on first use. */
export async function signIn(context: Context, phone: string): Promise<SignIn> {
  const [user] = await context.database.User.findCreateFind({
    where: { phone },
    defaults: { createdAt: context.clock.now() },
  });
  return {
    token: await createSession(context, user.id),
    account: await getAccount(context, user.id),
  };
}
