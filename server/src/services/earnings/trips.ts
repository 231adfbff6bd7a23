import type { Context } from '../../context.js';
import { createPage, type Page, type PageQuery } from '../../schemas/common.js';
import type { EarningsQuery, EarningsTrip } from '../../schemas/earnings.js';
import { formatOperatorDate, getPeriodRange, toOperatorTime, type TimeRange } from './periods.js';

/** Returns completed trips, newest first. It reads colonias only: addresses are private by now. */
export async function findCompletedTrips(
  context: Context,
  driverId: string,
  range: TimeRange,
  { cursor, limit }: Partial<PageQuery> = {},
): Promise<EarningsTrip[]> {
  const rows = await context.database.query<
    Omit<EarningsTrip, 'date' | 'time'> & { endedAt: Date }
  >(
    `SELECT id, ended_at AS "endedAt", pickup_area AS "pickupArea", dropoff_area AS "dropoffArea",
            distance_km::float8 AS "distanceKm", duration_min AS "durationMin",
            fare_final_mxn AS "fareMxn", fare_voided AS "fareVoided", payment_status AS "paymentStatus"
     FROM trips
     WHERE driver_id = $driverId AND status = 'completed' AND ended_at >= $start AND ended_at < $end
       AND ($cursor::uuid IS NULL OR (ended_at, id) <
            (SELECT ended_at, id FROM trips WHERE id = $cursor AND driver_id = $driverId))
     ORDER BY ended_at DESC, id DESC LIMIT $limit`,
    { driverId, ...range, cursor: cursor ?? null, limit: limit ?? null },
  );
  return rows.map(({ endedAt, ...trip }) => ({
    ...trip,
    date: formatOperatorDate(context, endedAt),
    time: toOperatorTime(context, endedAt).toFormat('HH:mm'),
  }));
}

export async function listEarningsTrips(
  context: Context,
  driverId: string,
  { period, date, cursor, limit }: EarningsQuery & PageQuery,
): Promise<Page<EarningsTrip>> {
  const range = getPeriodRange(context, period, date);
  const trips = await findCompletedTrips(context, driverId, range, { cursor, limit: limit + 1 });
  return createPage(trips, limit);
}
