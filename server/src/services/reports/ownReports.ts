import { Op } from 'sequelize';
import { addSeconds, SECONDS_PER_DAY } from '../../config/clock.js';
import type { Context } from '../../context.js';
import type { Report } from '../../database/models/Report.js';
import type { Trip } from '../../database/models/Trip.js';
import { NotFoundError } from '../../errors/AppError.js';
import { createPage, type Page, type PageQuery } from '../../schemas/common.js';
import type { OwnReport, TripReports } from '../../schemas/reports.js';
import { getOwnTrip } from '../trips/access.js';

export const REPORT_WINDOW_DAYS = 30;

export function getReportDeadline(tripEndedAt: Date): Date {
  return addSeconds(tripEndedAt, REPORT_WINDOW_DAYS * SECONDS_PER_DAY);
}

export function isReportWindowOpen({ clock }: Context, trip: Trip): boolean {
  return trip.endedAt === null || clock.now() <= getReportDeadline(trip.endedAt);
}

export function serializeOwnReport(report: Report): OwnReport {
  return {
    id: report.id,
    tripId: report.tripId,
    source: report.source,
    category: report.category,
    text: report.text,
    status: report.status,
    resolutionNote: report.resolutionNote,
    createdAt: report.createdAt.toISOString(),
    resolvedAt: report.resolvedAt?.toISOString() ?? null,
  };
}

export async function getTripReports(
  context: Context,
  reporterId: string,
  tripId: string,
): Promise<TripReports> {
  const trip = await getOwnTrip(context, reporterId, tripId);
  const reports = await context.database.Report.findAll({
    where: { tripId, reporterId },
    order: [['createdAt', 'DESC']],
  });
  return { canReport: isReportWindowOpen(context, trip), reports: reports.map(serializeOwnReport) };
}

export async function listOwnReports(
  { database }: Context,
  reporterId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnReport>> {
  const cursorReport = cursor
    ? await database.Report.findOne({
        where: { id: cursor, reporterId },
        rejectOnEmpty: new NotFoundError('Report'),
      })
    : null;
  const afterCursor = cursorReport && {
    [Op.or]: [
      { createdAt: { [Op.lt]: cursorReport.createdAt } },
      { createdAt: cursorReport.createdAt, id: { [Op.lt]: cursorReport.id } },
    ],
  };
  const reports = await database.Report.findAll({
    where: { reporterId, ...afterCursor },
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: limit + 1,
  });
  return createPage(reports.map(serializeOwnReport), limit);
}
