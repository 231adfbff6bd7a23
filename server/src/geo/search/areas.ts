import type { Database } from '../../database/database.js';
import { METERS_PER_DEGREE, type Coordinates } from '../coordinates.js';
import { formatPoint } from './geometry.js';

const MAX_COLONIA_DISTANCE_METERS = 2500;
const MAX_DISTRICT_DISTANCE_METERS = 15_000;

function selectNearestName(kind: string, maxDistanceMeters: number): string {
  return `SELECT name FROM (
    SELECT name, location <-> target AS distance FROM places WHERE kind = '${kind}'
    ORDER BY location <-> target LIMIT 1
  ) nearest WHERE distance <= ${maxDistanceMeters / METERS_PER_DEGREE}`;
}

/** Names the colonia that contains each location, else the nearest colonia, else the nearest town. */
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
       (${selectNearestName('colonia', MAX_COLONIA_DISTANCE_METERS)}),
       (${selectNearestName('district', MAX_DISTRICT_DISTANCE_METERS)})
     ) AS name
     FROM unnest($targets::point[]) WITH ORDINALITY AS targets(target, position) ORDER BY position`,
    { targets: locations.map(formatPoint) },
  );
  return rows.map((row) => row.name);
}
