import type { Database } from '../../database/database.js';
import type { Coordinates } from '../coordinates.js';
import type { Place } from '../geocoder.js';
import { findAreas } from './areas.js';
import { formatPoint, projectOntoLines } from './geometry.js';

const MAX_POINT_DISTANCE_METERS = 30;
/** Driveways and links have no name, so a named street this close describes the point better. */
const MAX_NAMED_STREET_DISTANCE_METERS = 150;
const MAX_ROAD_DISTANCE_METERS = 500;
const UNNAMED_STREET_LABEL = 'Calle sin nombre';

interface NearbyRow {
  kind: 'address' | 'landmark' | 'street';
  name: string | null;
  points: [lng: number, lat: number][];
}

/** A road's bounding box can be nearer than the road, so several are loaded and measured. */
const NEARBY_SQL = `
  SELECT kind, name, translate(geometry::text, '()', '[]')::json AS points FROM (
    (SELECT 'address' AS kind, street_name || ' ' || label AS name,
            ('[' || location::text || ']')::path AS geometry
     FROM house_numbers ORDER BY location <-> $target::point LIMIT 2)
    UNION ALL
    (SELECT kind, name, ('[' || location::text || ']')::path FROM places
     WHERE kind = 'landmark' AND bounds && box(circle($target::point, 0.0005)))
    UNION ALL
    (SELECT 'street', name, geometry FROM road_segments ORDER BY bounds <-> $target::point LIMIT 40)
  ) nearby`;

export async function reverseGeocode(
  database: Database,
  location: Coordinates,
): Promise<Place | null> {
  const [rows, [area = null]] = await Promise.all([
    database.query<NearbyRow>(NEARBY_SQL, { target: formatPoint(location) }),
    findAreas(database, [location]),
  ]);
  const nearby = rows
    .map(({ kind, name, points }) => {
      const line = points.map(([lng, lat]) => ({ lat, lng }));
      return { kind, name, meters: projectOntoLines(location, [line]).distanceMeters };
    })
    .sort((first, second) => first.meters - second.meters);
  const roads = nearby.filter(({ kind }) => kind === 'street');
  const best =
    nearby.find(({ kind, meters }) => kind !== 'street' && meters <= MAX_POINT_DISTANCE_METERS) ??
    roads.find(({ name, meters }) => name && meters <= MAX_NAMED_STREET_DISTANCE_METERS) ??
    roads.find(({ meters }) => meters <= MAX_ROAD_DISTANCE_METERS);
  if (!best) return null;
  return {
    kind: best.kind,
    name: best.name ?? UNNAMED_STREET_LABEL,
    area,
    location,
    distanceMeters: 0,
    needsConfirmation: false,
  };
}
