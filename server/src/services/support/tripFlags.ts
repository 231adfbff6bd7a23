import { addSeconds } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { SupportTripsQuery, TripFlags } from '../../schemas/support/trips.js';

const LIVE_SQL = "trips.status IN ('requested', 'accepted', 'arrived', 'in_progress')";

/** A transition counts as a signal, like a ping. */
const LAST_SIGNAL_SQL = `greatest(accepted_at, arrived_at, started_at,
  (SELECT last_seen_at FROM driver_profiles WHERE user_id = driver_id))`;

/** Conditions on `trips`, each with a partial index. `stuck` needs the `$stuckBefore` parameter. */
export const TRIP_FILTER_SQL: Record<SupportTripsQuery['filter'], string> = {
  live: LIVE_SQL,
  stuck: `${LIVE_SQL} AND ${LAST_SIGNAL_SQL} <= $stuckBefore`,
  high_fare: `fare_final_mxn > fare_estimate_mxn * ${RULES.highFareRatio} AND NOT fare_voided`,
};

export function getStuckBefore({ clock }: Context): Date {
  return addSeconds(clock.now(), -RULES.stuckTripSeconds);
}

/** Reads the flags of `tripIds` in one query, and returns a lookup by trip id. */
export async function loadTripFlags(
  context: Context,
  tripIds: string[],
): Promise<(tripId: string) => TripFlags> {
  const rows = await context.database.query<{
    id: string;
    silentSince: Date | null;
    hasHighFare: boolean | null;
  }>(
    `SELECT id, CASE WHEN ${TRIP_FILTER_SQL.stuck} THEN ${LAST_SIGNAL_SQL} END AS "silentSince",
       ${TRIP_FILTER_SQL.high_fare} AS "hasHighFare"
     FROM trips WHERE id = ANY($tripIds)`,
    { tripIds, stuckBefore: getStuckBefore(context) },
  );
  return (tripId) => {
    const row = rows.find(({ id }) => id === tripId);
    return {
      silentSince: row?.silentSince?.toISOString() ?? null,
      hasHighFare: row?.hasHighFare ?? false,
    };
  };
}
