import type { Context } from '../context.js';
import type { Transaction } from '../database/database.js';
import type { AuditEntry } from '../database/models/AuditEntry.js';
import { ALL_AGENTS } from '../realtime/eventBus.js';
import { publishChange } from '../realtime/invalidation.js';

type NewAuditEntry = Pick<AuditEntry, 'agentId' | 'subjectId' | 'action' | 'details'> &
  Partial<Pick<AuditEntry, 'counterpartId'>>;

/** Records an agent's action in the transaction that performs it, and refreshes every console. */
export async function recordAuditEntry(
  context: Context,
  entry: NewAuditEntry,
  transaction: Transaction,
): Promise<void> {
  await context.database.AuditEntry.create(
    { ...entry, createdAt: context.clock.now() },
    { transaction },
  );
  publishChange(context, ALL_AGENTS, 'support', transaction);
}
