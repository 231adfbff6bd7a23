import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Report } from '../../database/models/Report.js';
import { ALL_AGENTS } from '../../realtime/eventBus.js';
import { publishChange } from '../../realtime/invalidation.js';
import { getTrip } from '../trips/access.js';

export type NewReport = Pick<Report, 'tripId' | 'reporterId' | 'source' | 'category' | 'text'> &
  Partial<Pick<Report, 'requestKey' | 'onCallMailDueAt'>>;

/** Finds the report that a request repeats: by its key, or else the open one from the same source. */
export function findRepeatedReport(
  { database }: Context,
  { tripId, reporterId, source, requestKey }: NewReport,
  transaction: Transaction,
): Promise<Report | null> {
  return database.Report.findOne({
    where: { tripId, reporterId, source, ...(requestKey ? { requestKey } : { status: 'open' }) },
    transaction,
  });
}

/** Adds a report to the console's queue, or returns the one that it repeats. */
export async function openReport(
  context: Context,
  newReport: NewReport,
  transaction: Transaction,
): Promise<Report> {
  // The trip's lock orders this request against its own retries.
  await getTrip(context, newReport.tripId, transaction);
  const repeatedReport = await findRepeatedReport(context, newReport, transaction);
  if (repeatedReport) return repeatedReport;
  publishChange(context, ALL_AGENTS, 'support', transaction);
  publishChange(context, newReport.reporterId, 'reports', transaction);
  return context.database.Report.create(
    { ...newReport, createdAt: context.clock.now() },
    { transaction },
  );
}
