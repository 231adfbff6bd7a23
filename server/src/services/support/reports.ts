import type { Context } from '../../context.js';
import type { ReportStatus } from '../../database/models/Report.js';
import type { TripStatus } from '../../database/models/Trip.js';
import { ConflictError, NotFoundError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import { createPage, type Page } from '../../schemas/common.js';
import type { ReportQueueQuery, SupportReport } from '../../schemas/support/reports.js';
import { recordAuditEntry } from '../audit.js';
import { getTrip, ROW_LOCK } from '../trips/access.js';

interface ReportRow extends Omit<SupportReport, 'createdAt' | 'resolvedAt' | 'trip'> {
  createdAt: Date;
  resolvedAt: Date | null;
  tripId: string;
  tripStatus: TripStatus;
  plate: string | null;
  requestedAt: Date;
}

const SELECT_REPORTS_SQL = `
  SELECT reports.id, source, category, text, reports.status, resolution_note AS "resolutionNote",
    reports.created_at AS "createdAt", resolved_at AS "resolvedAt",
    json_build_object('id', reporter_id, 'gender', users.gender,
      'party', CASE reporter_id WHEN passenger_id THEN 'passenger' ELSE 'driver' END) AS reporter,
    trip_id AS "tripId", trips.status AS "tripStatus", vehicle->>'plate' AS plate,
    requested_at AS "requestedAt"
  FROM reports JOIN trips ON trips.id = trip_id JOIN users ON users.id = reporter_id`;

/** Open reports: safety first, then oldest first. Resolved reports: latest resolution first. */
const QUEUE_ORDERS: Record<ReportStatus, { columns: string[]; direction: 'ASC' | 'DESC' }> = {
  open: { columns: ["category <> 'safety'", 'reports.created_at', 'reports.id'], direction: 'ASC' },
  resolved: { columns: ['resolved_at', 'reports.id'], direction: 'DESC' },
};

function serializeReport(row: ReportRow): SupportReport {
  const { tripId, tripStatus, plate, requestedAt, ...report } = row;
  return {
    ...report,
    createdAt: report.createdAt.toISOString(),
    resolvedAt: report.resolvedAt?.toISOString() ?? null,
    trip: { id: tripId, status: tripStatus, plate, requestedAt: requestedAt.toISOString() },
  };
}

export async function listReportQueue(
  { database }: Context,
  { status, cursor, limit }: ReportQueueQuery,
): Promise<Page<SupportReport>> {
  const { columns, direction } = QUEUE_ORDERS[status];
  const sortKey = columns.join(', ');
  const rows = await database.query<ReportRow>(
    `${SELECT_REPORTS_SQL}
     WHERE reports.status = $status AND ($cursor::uuid IS NULL OR
       (${sortKey}) ${direction === 'ASC' ? '>' : '<'} (SELECT ${sortKey} FROM reports WHERE id = $cursor))
     ORDER BY ${columns.map((column) => `${column} ${direction}`).join(', ')} LIMIT $limit + 1`,
    { status, cursor: cursor ?? null, limit },
  );
  return createPage(rows.map(serializeReport), limit);
}

export async function getSupportReport(
  { database }: Context,
  reportId: string,
): Promise<SupportReport> {
  const [row] = await database.query<ReportRow>(
    `${SELECT_REPORTS_SQL} WHERE reports.id = $reportId`,
    { reportId },
  );
  if (!row) throw new NotFoundError('Report');
  return serializeReport(row);
}

/** Resolves an open report. Its reporter reads `note`. */
export function resolveReport(
  context: Context,
  agentId: string,
  reportId: string,
  note: string,
): Promise<void> {
  const { database, clock } = context;
  return database.runTransaction(async (transaction) => {
    const report = await database.Report.findByPk(reportId, { lock: ROW_LOCK, transaction });
    if (!report) throw new NotFoundError('Report');
    if (report.status === 'resolved') {
      throw new ConflictError('report_already_resolved', 'Report status is resolved');
    }

    await report.update(
      { status: 'resolved', resolutionNote: note, resolvedAt: clock.now() },
      { transaction },
    );
    const { passengerId, driverId } = await getTrip(context, report.tripId, transaction);
    await recordAuditEntry(
      context,
      {
        agentId,
        subjectId: report.reporterId,
        counterpartId: report.reporterId === passengerId ? driverId : passengerId,
        action: 'report_resolved',
        details: { reportId: report.id, reason: note },
      },
      transaction,
    );
    publishChange(context, report.reporterId, 'reports', transaction);
  });
}
