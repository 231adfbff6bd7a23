import polyline from '@mapbox/polyline';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const METERS_PER_DEGREE = 111_195;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular distance, accurate to 0.1% across a city. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const eastMeters = (to.lng - from.lng) * getMetersPerLongitudeDegree((from.lat + to.lat) / 2);
  return Math.hypot(eastMeters, (to.lat - from.lat) * METERS_PER_DEGREE);
}

export function getPathLengthMeters(path: Coordinates[]): number {
  return path.reduce(
    (total, point, index) => total + getDistanceMeters(path[index - 1] ?? point, point),
    0,
  );
}

/** Degrees clockwise from north. */
export function getHeading(from: Coordinates, to: Coordinates): number {
  const eastMeters = (to.lng - from.lng) * getMetersPerLongitudeDegree(from.lat);
  const radians = Math.atan2(eastMeters, (to.lat - from.lat) * METERS_PER_DEGREE);
  return ((radians * 180) / Math.PI + 360) % 360;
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

export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Returns the center of the grid cell that holds `point`, which hides its exact position. */
export function snapToGrid(point: Coordinates, cellDegrees: number): Coordinates {
  const snapDegrees = (degrees: number): number =>
    Number(((Math.floor(degrees / cellDegrees) + 0.5) * cellDegrees).toFixed(6));
  return { lat: snapDegrees(point.lat), lng: snapDegrees(point.lng) };
}

/** Encodes `path` in the API's polyline format: Google's algorithm at five decimal digits. */
export function encodePolyline(path: Coordinates[]): string {
  return polyline.encode(path.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encoded: string, precision = 5): Coordinates[] {
  return polyline.decode(encoded, precision).map(([lat, lng]) => ({ lat, lng }));
}
