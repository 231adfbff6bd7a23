import { addSeconds } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import { fromPostgresPoint, type PostgresPoint } from '../../database/models/columns.js';
import type { Page, PageQuery } from '../../schemas/common.js';
import type { Operations, QueueCounts } from '../../schemas/support/operations.js';
import type { PersonSummary } from '../../schemas/support/people.js';
import { getPeriodRange } from '../earnings/periods.js';
import { COUNTED_TRIP_CONDITION } from '../earnings/totals.js';
import { loadPeoplePage } from './people.js';
import { getStuckBefore, TRIP_FILTER_SQL } from './tripFlags.js';

const MAX_DRIVER_LOCATION_COUNT = 60;

/** Runs an aggregate query, which always has exactly one row. */
async function queryTotals<Totals extends object>(
  { database }: Context,
  sql: string,
  bind: Record<string, unknown>,
): Promise<Totals> {
  const [totals] = await database.query<Totals>(sql, bind);
  if (!totals) throw new Error('Aggregate query returned no row');
  return totals;
}

export async function getQueueCounts(context: Context): Promise<QueueCounts> {
  const counts = await queryTotals<Omit<QueueCounts, 'serverTime'>>(
    context,
    `SELECT (SELECT count(*)::int FROM reports WHERE status = 'open') AS "openReportCount",
       (SELECT count(*)::int FROM driver_profiles WHERE application_status = 'submitted') AS "applicationCount",
       (SELECT count(*)::int FROM trips WHERE ${TRIP_FILTER_SQL.stuck}) AS "stuckTripCount"`,
    { stuckBefore: getStuckBefore(context) },
  );
  return { ...counts, serverTime: context.clock.now().toISOString() };
}

/** Totals the trips that ended today in the operator's time zone. */
function getTodayTotals(context: Context): Promise<Operations['today']> {
  const { start, end } = getPeriodRange(context, 'day');
  return queryTotals(
    context,
    `SELECT count(*) FILTER (WHERE status = 'completed')::int AS "completedTripCount",
       count(*) FILTER (WHERE status IN ('cancelled_passenger', 'cancelled_driver'))::int AS "cancelledTripCount",
       count(*) FILTER (WHERE status = 'no_driver')::int AS "noDriverTripCount",
       count(*) FILTER (WHERE ${TRIP_FILTER_SQL.high_fare})::int AS "highFareTripCount",
       coalesce(sum(fare_final_mxn) FILTER (WHERE ${COUNTED_TRIP_CONDITION}), 0)::int AS "fareTotalMxn"
     FROM trips WHERE ended_at >= $start AND ended_at < $end`,
    { start, end },
  );
}

export async function getOperations(context: Context): Promise<Operations> {
  const staleBefore = addSeconds(context.clock.now(), -RULES.locationDelaySeconds);
  const [counts, today, drivers] = await Promise.all([
    queryTotals<Omit<Operations, 'today' | 'driverLocations'>>(
      context,
      `SELECT count(*)::int AS "onlineDriverCount",
         count(*) FILTER (WHERE last_seen_at IS NULL OR last_seen_at <= $staleBefore)::int AS "silentDriverCount",
         (SELECT count(*)::int FROM trips WHERE ${TRIP_FILTER_SQL.live}) AS "liveTripCount",
         (SELECT count(*)::int FROM trips WHERE ${TRIP_FILTER_SQL.stuck}) AS "stuckTripCount"
       FROM driver_profiles WHERE online`,
      { staleBefore, stuckBefore: getStuckBefore(context) },
    ),
    getTodayTotals(context),
    context.database.query<{ location: PostgresPoint }>(
      `SELECT last_location AS location FROM driver_profiles
       WHERE online AND last_location IS NOT NULL AND last_seen_at > $staleBefore
       ORDER BY user_id LIMIT ${MAX_DRIVER_LOCATION_COUNT}`,
      { staleBefore },
    ),
  ]);
  return {
    ...counts,
    today,
    driverLocations: drivers.map(({ location }) => fromPostgresPoint(location)),
  };
}

/** Lists the online drivers by name. */
export async function listOnlineDrivers(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<PersonSummary>> {
  const rows = await context.database.query<{ id: string }>(
    `SELECT id FROM driver_profiles JOIN users ON users.id = user_id
     WHERE online AND ($cursor::uuid IS NULL OR (search_name, id) >
       (SELECT search_name, id FROM users WHERE id = $cursor))
     ORDER BY search_name, id LIMIT $limit + 1`,
    { cursor: cursor ?? null, limit },
  );
  return loadPeoplePage(context, rows, limit);
}
