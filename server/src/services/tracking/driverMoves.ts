import { Op } from 'sequelize';
import type { Context } from '../../context.js';
import type { Fix } from './position.js';

/** Under load this many milliseconds of pings share a statement and a commit. */
export const PING_BATCH_INTERVAL_MS = 20;

export interface DriverMove {
  driverId: string;
  fix: Fix;
}

/**
 * SQL for the CTE `moved`, which stores the newest position of each driver who meets `conditionSql`
 * and returns their `user_id`. It reads $1 to $5 from `getMoveParameters`. It skips a locked
 * profile, so that one transaction cannot hold up a batch; call `moveDriver` for those.
 */
export function buildMoveSql(conditionSql: string): string {
  return `moves AS (
      SELECT DISTINCT ON (driver_id) *
      FROM unnest($1::uuid[], $2::float8[], $3::float8[], $4::real[], $5::timestamptz[])
        WITH ORDINALITY AS move(driver_id, lat, lng, heading, recorded_at, input_index)
      ORDER BY driver_id, recorded_at DESC, input_index DESC
    ), locked_moves AS (
      SELECT moves.* FROM moves, LATERAL (
        SELECT FROM driver_profiles
        WHERE user_id = driver_id AND ${conditionSql}
          AND (last_seen_at IS NULL OR last_seen_at <= recorded_at)
        FOR NO KEY UPDATE SKIP LOCKED) profile
    ), moved AS (
      UPDATE driver_profiles
      SET last_location = point(lng, lat), last_heading = heading, last_seen_at = recorded_at
      FROM locked_moves WHERE user_id = driver_id RETURNING user_id
    )`;
}

export function getMoveParameters(moves: DriverMove[]): unknown[] {
  return [
    moves.map((move) => move.driverId),
    moves.map((move) => move.fix.location.lat),
    moves.map((move) => move.fix.location.lng),
    moves.map((move) => move.fix.heading),
    moves.map((move) => move.fix.recordedAt.toISOString()),
  ];
}

/** Stores one driver's position unless a newer one is stored, waiting for any lock on the profile. */
export async function moveDriver(
  { database }: Context,
  { driverId, fix }: DriverMove,
): Promise<void> {
  await database.DriverProfile.update(
    { lastLocation: fix.location, lastHeading: fix.heading, lastSeenAt: fix.recordedAt },
    {
      where: {
        userId: driverId,
        [Op.or]: [{ lastSeenAt: null }, { lastSeenAt: { [Op.lte]: fix.recordedAt } }],
      },
    },
  );
}
