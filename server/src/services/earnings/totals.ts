import type { Context } from '../../context.js';
import type { TimeRange } from './periods.js';

/** The SQL condition for a `trips` row whose fare counts in a total. */
export const COUNTED_TRIP_CONDITION = `trips.status = 'completed' AND NOT trips.fare_voided
  AND trips.payment_status IS DISTINCT FROM 'unpaid'`;

export interface EarningsTotal {
  totalMxn: number;
  tripCount: number;
}

export const ZERO_TOTAL: EarningsTotal = { totalMxn: 0, tripCount: 0 };

/** Sums fares by the time their trip ended. Each bucket runs to the next start, and the last to `end`. */
export async function sumFaresByBucket(
  { database }: Context,
  driverId: string,
  bucketStarts: Date[],
  end: Date,
): Promise<EarningsTotal[]> {
  const rows = await database.query<EarningsTotal & { bucketIndex: number }>(
    `SELECT width_bucket(ended_at, $bucketStarts::timestamptz[]) - 1 AS "bucketIndex",
            coalesce(sum(fare_final_mxn), 0)::integer AS "totalMxn", count(*)::integer AS "tripCount"
     FROM trips
     WHERE driver_id = $driverId AND ended_at >= $start AND ended_at < $end
       AND ${COUNTED_TRIP_CONDITION}
     GROUP BY 1`,
    { driverId, bucketStarts, start: bucketStarts[0], end },
  );
  const totals = new Map(rows.map(({ bucketIndex, ...total }) => [bucketIndex, total]));
  return bucketStarts.map((_, index) => totals.get(index) ?? ZERO_TOTAL);
}

export async function sumFares(
  context: Context,
  driverId: string,
  { start, end }: TimeRange,
): Promise<EarningsTotal> {
  const [total = ZERO_TOTAL] = await sumFaresByBucket(context, driverId, [start], end);
  return total;
}
