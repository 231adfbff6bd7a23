import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Report } from '../../database/models/Report.js';
import { ALL_AGENTS } from '../../realtime/eventBus.js';
import { publishChange } from '../../realtime/invalidation.js';

type NewReport = Pick<Report, 'tripId' | 'reporterId' | 'source' | 'category' | 'text'>;

/** Adds a report to the console's queue. A source other than `form` opens one report at a time. */
export async function openReport(
  context: Context,
  report: NewReport,
  transaction: Transaction,
): Promise<void> {
  await context.database.Report.bulkCreate([{ ...report, createdAt: context.clock.now() }], {
    ignoreDuplicates: true,
    transaction,
  });
  publishChange(context, ALL_AGENTS, 'support', transaction);
  publishChange(context, report.reporterId, 'reports', transaction);
}
