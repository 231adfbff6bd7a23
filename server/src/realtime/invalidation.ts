import type { Context } from '../context.js';
import type { Transaction } from '../database/database.js';
import type { Resource } from '../schemas/events.js';

/** Tells `recipient` to refetch `resource`, after `transaction` commits when one is given. */
export function publishChange(
  context: Context,
  recipient: string,
  resource: Resource,
  transaction?: Transaction,
): void {
  const publishEvent = (): void =>
    context.events.publish(recipient, { type: 'resource.changed', resource });
  if (transaction) transaction.afterCommit(publishEvent);
  else publishEvent();
}
