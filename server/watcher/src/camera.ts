import {
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  type Coordinates,
} from '../../src/geo/coordinates.js';

/** Keeps markers clear of the header and of the sheet's rounded edge, in pixels. */
export const CAMERA_PADDING = { top: 104, right: 48, bottom: 80, left: 48 };

const MIN_SPAN_METERS = 500;

export interface Bounds {
  southWest: Coordinates;
  northEast: Coordinates;
}

/** Converts coordinates to the overlay's pixels, with or without a street map under it. */
export interface Camera {
  fitBounds(bounds: Bounds): void;
  project(point: Coordinates): { x: number; y: number };
  dispose(): void;
}

export function getBounds(points: Coordinates[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    southWest: { lat: Math.min(...lats), lng: Math.min(...lngs) },
    northEast: { lat: Math.max(...lats), lng: Math.max(...lngs) },
  };
}

/** The camera for a plain background. */
export function createPlainCamera(container: HTMLElement): Camera {
  let view = { lat: 0, lng: 0, x: 0, y: 0, pixelsPerLat: 0, pixelsPerLng: 0 };
  return {
    fitBounds({ southWest, northEast }) {
      const { top, right, bottom, left } = CAMERA_PADDING;
      const width = Math.max(1, container.clientWidth - left - right);
      const height = Math.max(1, container.clientHeight - top - bottom);
      const metersPerLng = getMetersPerLongitudeDegree(southWest.lat);
      const pixelsPerMeter = Math.min(
        width / Math.max(MIN_SPAN_METERS, (northEast.lng - southWest.lng) * metersPerLng),
        height / Math.max(MIN_SPAN_METERS, (northEast.lat - southWest.lat) * METERS_PER_DEGREE),
      );
      view = {
        lat: (southWest.lat + northEast.lat) / 2,
        lng: (southWest.lng + northEast.lng) / 2,
        x: left + width / 2,
        y: top + height / 2,
        pixelsPerLat: pixelsPerMeter * METERS_PER_DEGREE,
        pixelsPerLng: pixelsPerMeter * metersPerLng,
      };
    },
    project: ({ lat, lng }) => ({
      x: view.x + (lng - view.lng) * view.pixelsPerLng,
      y: view.y - (lat - view.lat) * view.pixelsPerLat,
    }),
    dispose: () => undefined,
  };
}
