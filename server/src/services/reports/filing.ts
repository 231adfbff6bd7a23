import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import type { OwnReport, ReportForm } from '../../schemas/reports.js';
import { blockPair } from '../ratings/blockPair.js';
import { loadTripFlags } from '../support/tripFlags.js';
import { assertTripIsActive, getOwnTrip } from '../trips/access.js';
import { sendOnCallMails } from './onCallMail.js';
import { findRepeatedReport, openReport, type NewReport } from './openReport.js';
import { isReportWindowOpen, REPORT_WINDOW_DAYS, serializeOwnReport } from './ownReports.js';

/** Limits the open form reports of one reporter on one trip. It never stops a safety alert. */
const MAX_OPEN_REPORT_COUNT = 5;

async function assertReportIsAllowed(
  context: Context,
  trip: Trip,
  { tripId, reporterId, source }: NewReport,
  transaction: Transaction,
): Promise<void> {
  if (!isReportWindowOpen(context, trip)) {
    throw new ConflictError(
      'report_window_closed',
      `The trip ended more than ${REPORT_WINDOW_DAYS} days ago`,
      { windowDays: REPORT_WINDOW_DAYS },
    );
  }
  const openCount = await context.database.Report.count({
    where: { tripId, reporterId, source, status: 'open' },
    transaction,
  });
  if (openCount >= MAX_OPEN_REPORT_COUNT) {
    throw new ConflictError('too_many_reports', `Open report count on this trip is ${openCount}`);
  }
}

function fileReport(context: Context, newReport: NewReport): Promise<OwnReport> {
  const { database, settings, clock, tasks } = context;
  return database.runTransaction(async (transaction) => {
    const trip = await getOwnTrip(context, newReport.reporterId, newReport.tripId, transaction);
    const repeatedReport = await findRepeatedReport(context, newReport, transaction);
    if (repeatedReport) return serializeOwnReport(repeatedReport);
    await assertReportIsAllowed(context, trip, newReport, transaction);

    const isSafety = newReport.category === 'safety';
    const onCallMailDueAt = isSafety && settings.ON_CALL_EMAIL ? clock.now() : null;
    const report = await openReport(context, { ...newReport, onCallMailDueAt }, transaction);
    if (isSafety) await blockPair(context, trip, transaction);
    if (onCallMailDueAt) {
      transaction.afterCommit(() => tasks.start('sendOnCallMails', () => sendOnCallMails(context)));
    }
    return serializeOwnReport(report);
  });
}

export function submitReport(
  context: Context,
  reporterId: string,
  tripId: string,
  form: ReportForm,
): Promise<OwnReport> {
  return fileReport(context, { ...form, tripId, reporterId, source: 'form' });
}

export function alertSupport(
  context: Context,
  reporterId: string,
  tripId: string,
): Promise<OwnReport> {
  return fileReport(context, {
    tripId,
    reporterId,
    source: 'safety_alert',
    category: 'safety',
    text: '',
  });
}

export async function reportStuckTrip(
  context: Context,
  reporterId: string,
  tripId: string,
): Promise<OwnReport> {
  const trip = await getOwnTrip(context, reporterId, tripId);
  assertTripIsActive(trip);
  const getFlags = await loadTripFlags(context, [tripId]);
  if (!getFlags(tripId).silentSince) {
    throw new ConflictError(
      'trip_not_stuck',
      `The driver has been silent for less than stuckTripSeconds ${RULES.stuckTripSeconds}`,
    );
  }
  return fileReport(context, {
    tripId,
    reporterId,
    source: 'stuck_trip',
    category: 'other',
    text: '',
  });
}
