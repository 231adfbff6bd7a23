import type { Database } from '../../database/database.js';
import { METERS_PER_DEGREE, type Coordinates } from '../coordinates.js';
import { formatPoint } from './geometry.js';

const MAX_POINT_COLONIA_DISTANCE_METERS = 1000;
const MAX_COLONIA_DISTANCE_METERS = 2500;
const MAX_DISTRICT_DISTANCE_METERS = 15_000;

function selectNearestName(condition: string, maxDistanceMeters: number): string {
  return `SELECT name FROM (
    SELECT name, location <-> target AS distance FROM places WHERE ${condition}
    ORDER BY location <-> target LIMIT 1
  ) nearest WHERE distance <= ${maxDistanceMeters / METERS_PER_DEGREE}`;
}

/**
 * Names the colonia whose outline contains each location. Failing that, it names a nearby colonia
 * that has no outline, any nearby colonia, or the nearest town.
 */
export async function findAreas(
  database: Database,
  locations: Coordinates[],
): Promise<(string | null)[]> {
  if (locations.length === 0) return [];
  const rows = await database.query<{ name: string | null }>(
    `SELECT coalesce(
       (SELECT name FROM places
        WHERE kind = 'colonia' AND boundary IS NOT NULL AND boundary @> polygon(box(target))
        ORDER BY radius_meters LIMIT 1),
       (${selectNearestName("kind = 'colonia' AND boundary IS NULL", MAX_POINT_COLONIA_DISTANCE_METERS)}),
       (${selectNearestName("kind = 'colonia'", MAX_COLONIA_DISTANCE_METERS)}),
       (${selectNearestName("kind = 'district'", MAX_DISTRICT_DISTANCE_METERS)})
     ) AS name
     FROM unnest($targets::point[]) WITH ORDINALITY AS targets(target, position) ORDER BY position`,
    { targets: locations.map(formatPoint) },
  );
  return rows.map((row) => row.name);
}
