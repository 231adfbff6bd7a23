import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { ALL_AGENTS } from '../../realtime/eventBus.js';
import { publishChange } from '../../realtime/invalidation.js';
import { setDriverOffline } from './availability.js';

export function publishApplicationChange(
  context: Context,
  userId: string,
  transaction: Transaction,
): void {
  publishChange(context, userId, 'account', transaction);
  publishChange(context, userId, 'application', transaction);
  publishChange(context, ALL_AGENTS, 'support', transaction);
}

/** Sends an approved driver back to review, after a change to something that passengers rely on. */
export async function reopenApplicationReview(
  context: Context,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const [updatedCount] = await context.database.DriverProfile.update(
    { applicationStatus: 'submitted', submittedAt: context.clock.now() },
    { where: { userId, applicationStatus: 'approved' }, transaction },
  );
  if (updatedCount === 0) return;
  await setDriverOffline(context, userId, 'under_review', transaction);
  publishApplicationChange(context, userId, transaction);
}
