import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import type { User } from '../../database/models/User.js';
import { ConflictError, NotFoundError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import { findDeletedPhone } from '../accounts/deletedPhones.js';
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

/** A deleted account keeps its status; its reason passes to the next account with its number. */
async function applySuspension(
  context: Context,
  agentId: string,
  user: User,
  reason: string,
  transaction: Transaction,
): Promise<void> {
  if (user.id === agentId) {
    throw new ConflictError('self_suspension_not_allowed', "id is the calling agent's own");
  }
  const status = user.status === 'deleted' ? 'deleted' : 'suspended';
  await user.update({ status, suspensionReason: reason }, { transaction });
  const searchingTrip = await lockSearchingTrip(context, user.id, transaction);
  if (searchingTrip) await cancelForPassenger(context, searchingTrip, 'agent', transaction);
  if (user.role === 'driver') await setDriverOffline(context, user.id, 'suspended', transaction);
  await recordAuditEntry(
    context,
    { agentId, subjectId: user.id, action: 'user_suspended', details: { reason } },
    transaction,
  );
  publishChange(context, user.id, 'account', transaction);
}

/**
 * Suspends an account, cancels its search and withdraws its offer. A trip under way continues.
 * Suspending a deleted account also suspends the account that has its number now.
 */
export function suspendPerson(
  context: Context,
  agentId: string,
  userId: string,
  reason: string,
): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const user = await database.User.findByPk(userId, { lock: ROW_LOCK, transaction });
    if (!user) throw new NotFoundError('Person');
    if (user.suspensionReason !== null || user.status === 'suspended') {
      throw new ConflictError('person_already_suspended', 'User is already suspended');
    }
    const link = await findDeletedPhone(context, userId, transaction);
    if (user.status === 'deleted' && !link) {
      throw new ConflictError(
        'person_deleted',
        'User is deleted and the hash of its phone is erased',
      );
    }

    await applySuspension(context, agentId, user, reason, transaction);
    if (!link?.successorId) return;
    const successor = await database.User.findByPk(link.successorId, {
      lock: ROW_LOCK,
      rejectOnEmpty: true,
      transaction,
    });
    if (successor.suspensionReason === null) {
      await applySuspension(context, agentId, successor, reason, transaction);
    }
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
