import { addSeconds, SECONDS_PER_DAY } from '../config/clock.js';
import type { Database } from '../database/database.js';

export const MIN_TRIPS_PER_HOUR = 30;

const SAMPLE_WINDOW_DAYS = 28;
/** Boarding and paying dominate the duration of a shorter route. */
const MIN_FREE_FLOW_SECONDS = 60;
const MIN_FACTOR = 1;
const MAX_FACTOR = 10;

/** SQL for the hour of the week of `timestampSql` in `$timeZone`; 0 is Monday at midnight. */
function buildHourOfWeekSql(timestampSql: string): string {
  const localTime = `(${timestampSql} AT TIME ZONE $timeZone)`;
  return `((extract(isodow FROM ${localTime}) - 1) * 24 + extract(hour FROM ${localTime}))::smallint`;
}

/** Returns the factor learned for the hour of the week of `time`, or else the operator's. */
export async function getTravelTimeFactor(
  database: Database,
  time: Date,
  timeZone: string,
): Promise<number> {
  const [row] = await database.query<{ factor: number }>(
    `SELECT coalesce(factor, travel_time_factor) AS factor
     FROM operator_settings
     LEFT JOIN travel_time_factors ON hour_of_week = ${buildHourOfWeekSql('$time::timestamptz')}`,
    { time, timeZone },
  );
  if (!row) throw new Error('operator_settings has no row');
  return row.factor;
}

/** Replaces the learned factors with each hour's median of driven over free-flow duration. */
export function learnTravelTimeFactors(
  database: Database,
  now: Date,
  timeZone: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await database.acquireLock('travel_time_factors', transaction);
    await database.query('DELETE FROM travel_time_factors', {}, transaction);
    await database.query(
      `INSERT INTO travel_time_factors (hour_of_week, factor, trip_count)
       SELECT ${buildHourOfWeekSql('started_at')},
         least(${MAX_FACTOR}, greatest(${MIN_FACTOR}, percentile_cont(0.5) WITHIN GROUP (
           ORDER BY date_part('epoch', ended_at - started_at) / free_flow_seconds))),
         count(*)
       FROM trips
       WHERE ended_at > $windowStart AND status = 'completed' AND NOT fare_voided
         AND destination_changed_at IS NULL AND free_flow_seconds >= ${MIN_FREE_FLOW_SECONDS}
       GROUP BY 1
       HAVING count(*) >= ${MIN_TRIPS_PER_HOUR}`,
      { timeZone, windowStart: addSeconds(now, -SAMPLE_WINDOW_DAYS * SECONDS_PER_DAY) },
      transaction,
    );
  });
}
