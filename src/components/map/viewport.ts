import type { Coordinates } from '../../api/types';
import type { MapViewProps } from '../../services/MapComponents';
import {
  getBounds,
  getMetersPerLongitudeDegree,
  METERS_PER_DEGREE,
  offsetCoordinates,
} from '../../utils/geometry';

/** The margin between the fitted points and the edges of the uncovered area. */
export const FOCUS_MARGIN = 44;

/** Limits the zoom on a single point. */
export const MIN_FOCUS_SPAN_METERS = 650;

export interface Viewport {
  width: number;
  height: number;
  /** The coordinates at `anchor`, the center of the uncovered area. */
  center: Coordinates;
  anchor: { x: number; y: number };
  metersPerPoint: number;
}

export function fitViewport(
  points: Coordinates[],
  { width, height }: { width: number; height: number },
  padding: MapViewProps['padding'],
): Viewport {
  const { southWest, northEast } = getBounds(points, MIN_FOCUS_SPAN_METERS);
  const center = {
    lat: (southWest.lat + northEast.lat) / 2,
    lng: (southWest.lng + northEast.lng) / 2,
  };
  const visibleHeight = height - padding.top - padding.bottom;
  const metersPerPoint = Math.max(
    ((northEast.lng - southWest.lng) * getMetersPerLongitudeDegree(center.lat)) /
      Math.max(FOCUS_MARGIN, width - 2 * FOCUS_MARGIN),
    ((northEast.lat - southWest.lat) * METERS_PER_DEGREE) /
      Math.max(FOCUS_MARGIN, visibleHeight - 2 * FOCUS_MARGIN),
  );
  return {
    width,
    height,
    center,
    anchor: { x: width / 2, y: padding.top + visibleHeight / 2 },
    metersPerPoint,
  };
}

export function projectCoordinates(
  { center, anchor, metersPerPoint }: Viewport,
  point: Coordinates,
): { x: number; y: number } {
  return {
    x:
      anchor.x +
      ((point.lng - center.lng) * getMetersPerLongitudeDegree(center.lat)) / metersPerPoint,
    y: anchor.y - ((point.lat - center.lat) * METERS_PER_DEGREE) / metersPerPoint,
  };
}

export function unprojectPoint(
  { center, anchor, metersPerPoint }: Viewport,
  x: number,
  y: number,
): Coordinates {
  return offsetCoordinates(
    center,
    (x - anchor.x) * metersPerPoint,
    (anchor.y - y) * metersPerPoint,
  );
}
