import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import { recordAuditEntry } from '../audit.js';
import { setDriverOffline } from '../drivers/availability.js';
import { ROW_LOCK } from '../trips/access.js';
import { cancelForPassenger } from '../trips/passengerActions.js';
import { lockPerson } from './people.js';

/** Returns the passenger's trip that is still looking for a driver, locked. */
function lockSearchingTrip(
  { database }: Context,
  passengerId: string,
  transaction: Transaction,
): Promise<Trip | null> {
  return database.Trip.findOne({
    where: { passengerId, status: 'requested' },
    lock: ROW_LOCK,
    transaction,
  });
}

/** Suspends an account, cancels its search and withdraws its offer. A trip under way continues. */
export async function suspendPerson(
  context: Context,
  agentId: string,
  userId: string,
  reason: string,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const user = await lockPerson(context, userId, transaction);
    if (user.id === agentId)
      throw new ConflictError('self_suspension_not_allowed', "id is the calling agent's own");
    if (user.status === 'suspended')
      throw new ConflictError('person_already_suspended', 'User status is suspended');

    await user.update({ status: 'suspended', suspensionReason: reason }, { transaction });
    const searchingTrip = await lockSearchingTrip(context, user.id, transaction);
    if (searchingTrip) await cancelForPassenger(context, searchingTrip, 'agent', transaction);
    if (user.role === 'driver') await setDriverOffline(context, user.id, 'suspended', transaction);
    await recordAuditEntry(
      context,
      { agentId, subjectId: user.id, action: 'user_suspended', details: { reason } },
      transaction,
    );
    publishChange(context, user.id, 'account', transaction);
  });
}

/** Ends a suspension. It has no effect on an active account. */
export function reinstatePerson(context: Context, agentId: string, userId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const user = await lockPerson(context, userId, transaction);
    if (user.status === 'active') return;

    await user.update({ status: 'active', suspensionReason: null }, { transaction });
    await database.DriverProfile.update(
      { offlineReason: null },
      { where: { userId, offlineReason: 'suspended' }, transaction },
    );
    await recordAuditEntry(
      context,
      { agentId, subjectId: user.id, action: 'user_reinstated', details: {} },
      transaction,
    );
    publishChange(context, user.id, 'account', transaction);
  });
}
