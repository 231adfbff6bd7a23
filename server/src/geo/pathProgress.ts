import {
  getDistanceMeters,
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  type Coordinates,
} from './coordinates.js';

/** Wider than an avenue, so that a car is matched to its own carriageway where a path doubles back. */
const OPPOSITE_DIRECTION_PENALTY_METERS = 50;

/** A path whose points know their distance from its start. */
export type MeasuredPath = (Coordinates & { traveledMeters: number })[];

export interface PathProgress {
  /** Distance from the point to the path. */
  offsetMeters: number;
  /** Length of the path after the point's projection. */
  remainingMeters: number;
  totalMeters: number;
}

export function measurePath(path: Coordinates[]): MeasuredPath {
  let traveledMeters = 0;
  return path.map((point, index) => {
    traveledMeters += getDistanceMeters(path[index - 1] ?? point, point);
    return { lat: point.lat, lng: point.lng, traveledMeters };
  });
}

/** Projects `point` onto the nearest segment of `path`, preferring one that agrees with `heading`. */
export function getPathProgress(
  path: MeasuredPath,
  point: Coordinates,
  heading: number | null = null,
): PathProgress {
  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(point.lat);
  const headingEast = heading === null ? 0 : Math.sin((heading * Math.PI) / 180);
  const headingNorth = heading === null ? 0 : Math.cos((heading * Math.PI) / 180);
  let best = { cost: Infinity, offsetMeters: Infinity, traveledMeters: 0 };

  path.forEach((start, index) => {
    const end = path[index + 1] ?? start;
    // The last point is a segment of its own only when the path has no other.
    if (end === start && index > 0) return;
    const segmentEast = (end.lng - start.lng) * metersPerLongitudeDegree;
    const segmentNorth = (end.lat - start.lat) * METERS_PER_DEGREE;
    const pointEast = (point.lng - start.lng) * metersPerLongitudeDegree;
    const pointNorth = (point.lat - start.lat) * METERS_PER_DEGREE;
    const dotProduct = pointEast * segmentEast + pointNorth * segmentNorth;
    const squaredLength = segmentEast ** 2 + segmentNorth ** 2;
    const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength || 0));
    const offsetMeters = Math.sqrt(
      (pointEast - segmentEast * fraction) ** 2 + (pointNorth - segmentNorth * fraction) ** 2,
    );
    const isOpposite = headingEast * segmentEast + headingNorth * segmentNorth < 0;
    const cost = offsetMeters + (isOpposite ? OPPOSITE_DIRECTION_PENALTY_METERS : 0);
    if (cost >= best.cost) return;
    const segmentMeters = end.traveledMeters - start.traveledMeters;
    best = { cost, offsetMeters, traveledMeters: start.traveledMeters + segmentMeters * fraction };
  });

  const totalMeters = path.at(-1)?.traveledMeters ?? 0;
  const remainingMeters = totalMeters - best.traveledMeters;
  return { offsetMeters: best.offsetMeters, remainingMeters, totalMeters };
}
