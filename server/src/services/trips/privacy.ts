import {
  decodePolyline,
  encodePolyline,
  getDistanceMeters,
  snapToGrid,
  type Coordinates,
} from '../../geo/coordinates.js';

const ZONE_CELL_DEGREES = 0.004;

/** Covers a whole grid cell from its center. */
export const ZONE_RADIUS_METERS = 320;

/** Returns the center of the zone that stands for `location` where the exact point is private. */
export function getZoneCenter(location: Coordinates): Coordinates {
  return snapToGrid(location, ZONE_CELL_DEGREES);
}

/** Removes the parts of a route that lie inside the zones of `stops`. */
export function removeZonesFromPolyline(polyline: string, stops: Coordinates[]): string {
  const centers = stops.map(getZoneCenter);
  return encodePolyline(
    decodePolyline(polyline).filter((point) =>
      centers.every((center) => getDistanceMeters(center, point) > ZONE_RADIUS_METERS),
    ),
  );
}
