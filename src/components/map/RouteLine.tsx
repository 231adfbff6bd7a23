import { useMemo, type ReactElement } from 'react';
import type { Coordinates } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { decodePolyline, getDistanceMeters } from '../../utils/geometry';

export function usePath(polyline: string | null | undefined): Coordinates[] {
  return useMemo(() => decodePolyline(polyline ?? ''), [polyline]);
}

/** Returns the last `remainingMeters` of `path`. */
function getRemainingPath(path: Coordinates[], remainingMeters: number): Coordinates[] {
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

/** Draws `path`, or only its last `remainingMeters` while a car follows it. */
export function RouteLine({
  path,
  remainingMeters,
}: {
  path: Coordinates[];
  remainingMeters?: number | null;
}): ReactElement {
  const { map } = useServices();
  return (
    <map.Line
      path={typeof remainingMeters === 'number' ? getRemainingPath(path, remainingMeters) : path}
    />
  );
}
