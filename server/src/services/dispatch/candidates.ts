import { addSeconds } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { fromPostgresPoint, type PostgresPoint } from '../../database/models/columns.js';
import {
  getDistanceMeters,
  getMetersPerLongitudeDegree,
  type Coordinates,
} from '../../geo/coordinates.js';

const MATCH_RADIUS_METERS = 5000;

/** The index orders by degrees, which is not quite meters, so extra rows are read and re-sorted. */
const CANDIDATE_COUNT = 16;

const ROAD_TO_STRAIGHT_LINE_RATIO = 1.3;
const APPROACH_METERS_PER_SECOND = 5.5;

export interface CandidateQuery {
  passengerId: string;
  pickup: Coordinates;
  womenOnly: boolean;
  excludedDriverIds: string[];
}

export interface Candidate {
  driverId: string;
  location: Coordinates;
  heading: number | null;
  distanceMeters: number;
}

/** Approximates the drive to a pickup from the straight-line distance, without calling the router. */
export function estimateApproach(straightLineMeters: number): {
  distanceMeters: number;
  etaSeconds: number;
} {
  const distanceMeters = Math.max(
    100,
    Math.round((straightLineMeters * ROAD_TO_STRAIGHT_LINE_RATIO) / 100) * 100,
  );
  return { distanceMeters, etaSeconds: Math.round(distanceMeters / APPROACH_METERS_PER_SECOND) };
}

/** Returns the drivers who may receive an offer from this passenger now, nearest first. */
export async function findCandidates(
  { database, clock }: Context,
  { passengerId, pickup, womenOnly, excludedDriverIds }: CandidateQuery,
  transaction?: Transaction,
): Promise<Candidate[]> {
  const now = clock.now();
  const rows = await database.query<{
    driverId: string;
    location: PostgresPoint;
    heading: number | null;
  }>(
    `SELECT user_id AS "driverId", last_location AS location, last_heading AS heading
     FROM driver_profiles JOIN users driver ON driver.id = user_id
     WHERE online AND application_status = 'approved' AND driver.status = 'active'
       AND last_location <@ circle(point($lng, $lat), $radiusDegrees)
       AND last_seen_at > $staleBefore
       AND user_id <> ALL($excludedDriverIds::uuid[])
       AND (NOT $womenOnly OR driver.gender = 'woman')
       AND (NOT women_passengers_only OR (SELECT gender FROM users WHERE id = $passengerId) = 'woman')
       AND EXISTS (SELECT FROM subscriptions WHERE driver_id = user_id AND usable_until > $now)
       AND NOT EXISTS (SELECT FROM trips WHERE driver_id = user_id
                       AND status IN ('requested', 'accepted', 'arrived', 'in_progress'))
       AND NOT EXISTS (SELECT FROM trip_offers WHERE driver_id = user_id AND response = 'pending')
       AND NOT EXISTS (SELECT FROM blocked_pairs WHERE driver_id = user_id AND passenger_id = $passengerId)
     ORDER BY last_location <-> point($lng, $lat) LIMIT ${CANDIDATE_COUNT}`,
    {
      ...pickup,
      passengerId,
      womenOnly,
      excludedDriverIds,
      now,
      staleBefore: addSeconds(now, -RULES.locationDelaySeconds),
      radiusDegrees: MATCH_RADIUS_METERS / getMetersPerLongitudeDegree(pickup.lat),
    },
    transaction,
  );
  return rows
    .map((row) => {
      const location = fromPostgresPoint(row.location);
      return { ...row, location, distanceMeters: Math.round(getDistanceMeters(location, pickup)) };
    })
    .filter((candidate) => candidate.distanceMeters <= MATCH_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
