import type { Context } from '../../context.js';
import { endSession, type SessionUser } from '../auth/sessions.js';
import { setDriverOffline } from '../drivers/availability.js';
import { assertNoActiveTrip, lockUser } from './guards.js';

/** Ends the session unless a trip is active. A driver goes offline, so that no offer waits on them. */
export async function signOut(context: Context, sessionUser: SessionUser): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const user = await lockUser(context, sessionUser.id, transaction);
    await assertNoActiveTrip(context, user, transaction);
    if (user.role === 'driver') await setDriverOffline(context, user.id, null, transaction);
  });
  await endSession(context, sessionUser);
}
