import polyline from '@mapbox/polyline';
import type { Coordinates } from '../api/types';

export const METERS_PER_DEGREE = 111_195;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const eastMeters = (to.lng - from.lng) * getMetersPerLongitudeDegree((from.lat + to.lat) / 2);
  return Math.hypot(eastMeters, (to.lat - from.lat) * METERS_PER_DEGREE);
}

export function offsetCoordinates(
  origin: Coordinates,
  eastMeters: number,
  northMeters: number,
): Coordinates {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: origin.lng + eastMeters / getMetersPerLongitudeDegree(origin.lat),
  };
}

export function decodePolyline(encoded: string): Coordinates[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

export interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** The box around `points`, widened so that it is at least `minSpanMeters` across. */
export function getBounds(points: Coordinates[], minSpanMeters: number): Bounds {
  const getRange = (values: number[]): [number, number] => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(0, minSpanMeters / METERS_PER_DEGREE - (max - min)) / 2;
    return [min - margin, max + margin];
  };
  const [south, north] = getRange(points.map((point) => point.lat));
  const [west, east] = getRange(points.map((point) => point.lng));
  return { southWest: { lat: south, lng: west }, northEast: { lat: north, lng: east } };
}

/** Returns the last `remainingMeters` of `path`. */
export function getRemainingPath(path: Coordinates[], remainingMeters: number): Coordinates[] {
  const reversedPath: Coordinates[] = [];
  for (const point of [...path].reverse()) {
    const next = reversedPath.at(-1) ?? point;
    const segmentMeters = getDistanceMeters(point, next);
    if (segmentMeters > remainingMeters) {
      const fraction = remainingMeters / segmentMeters;
      reversedPath.push({
        lat: next.lat + (point.lat - next.lat) * fraction,
        lng: next.lng + (point.lng - next.lng) * fraction,
      });
      break;
    }
    remainingMeters -= segmentMeters;
    reversedPath.push(point);
  }
  return reversedPath.reverse();
}
