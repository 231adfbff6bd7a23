import {
  METERS_PER_DEGREE,
  getDistanceMeters,
  getMetersPerLongitudeDegree,
  interpolateCoordinates,
  type Coordinates,
} from '../coordinates.js';

export type Line = Coordinates[];

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Projection {
  location: Coordinates;
  distanceMeters: number;
}

export function getBounds(points: Coordinates[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getCenter({ west, south, east, north }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** True when the gap between two boxes is at most about `marginMeters`. */
export function areBoundsNear(first: Bounds, second: Bounds, marginMeters: number): boolean {
  const margin = marginMeters / METERS_PER_DEGREE;
  return (
    first.west - margin <= second.east &&
    second.west - margin <= first.east &&
    first.south - margin <= second.north &&
    second.south - margin <= first.north
  );
}

/** Returns the point of `lines` that is nearest to `point`; the distance is infinite without one. */
export function projectOntoLines(point: Coordinates, lines: Line[]): Projection {
  const eastScale = getMetersPerLongitudeDegree(point.lat) / METERS_PER_DEGREE;
  let location: Coordinates | undefined;
  let minSquaredDistance = Infinity;
  for (const line of lines) {
    line.forEach((end, index) => {
      const start = line[index - 1] ?? end;
      const startX = (start.lng - point.lng) * eastScale;
      const startY = start.lat - point.lat;
      const deltaX = (end.lng - start.lng) * eastScale;
      const deltaY = end.lat - start.lat;
      const unclamped = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const fraction = Math.min(1, Math.max(0, unclamped));
      const squaredDistance = (startX + fraction * deltaX) ** 2 + (startY + fraction * deltaY) ** 2;
      if (squaredDistance >= minSquaredDistance) return;
      minSquaredDistance = squaredDistance;
      location = interpolateCoordinates(start, end, fraction);
    });
  }
  if (!location) return { location: point, distanceMeters: Infinity };
  return { location, distanceMeters: getDistanceMeters(point, location) };
}

/** The PostgreSQL literal of a `point`. */
export function formatPoint({ lat, lng }: Coordinates): string {
  return `(${lng},${lat})`;
}

/** The PostgreSQL literal of a `box`. */
export function formatBox({ west, south, east, north }: Bounds): string {
  return `(${west},${south}),(${east},${north})`;
}
