import {
  getDistanceMeters,
  getMetersPerLongitudeDegree,
  interpolateCoordinates,
  METERS_PER_DEGREE,
  type Coordinates,
} from './coordinates.js';

export interface PathProgress {
  /** Distance from the point to the path. */
  offsetMeters: number;
  /** Length of the path after the point's projection. */
  remainingMeters: number;
  totalMeters: number;
}

function projectOntoSegment(point: Coordinates, start: Coordinates, end: Coordinates): Coordinates {
  const eastScale = getMetersPerLongitudeDegree(point.lat) / METERS_PER_DEGREE;
  const segmentEast = (end.lng - start.lng) * eastScale;
  const segmentNorth = end.lat - start.lat;
  const dotProduct =
    (point.lng - start.lng) * eastScale * segmentEast + (point.lat - start.lat) * segmentNorth;
  const fraction = dotProduct / (segmentEast ** 2 + segmentNorth ** 2) || 0;
  return interpolateCoordinates(start, end, Math.min(1, Math.max(0, fraction)));
}

export function getPathProgress(path: Coordinates[], point: Coordinates): PathProgress {
  let totalMeters = 0;
  let traveledMeters = 0;
  let offsetMeters = Infinity;
  path.forEach((end, index) => {
    const start = path[index - 1] ?? end;
    const projection = projectOntoSegment(point, start, end);
    const distanceMeters = getDistanceMeters(point, projection);
    if (distanceMeters < offsetMeters) {
      offsetMeters = distanceMeters;
      traveledMeters = totalMeters + getDistanceMeters(start, projection);
    }
    totalMeters += getDistanceMeters(start, end);
  });
  return { offsetMeters, remainingMeters: totalMeters - traveledMeters, totalMeters };
}
