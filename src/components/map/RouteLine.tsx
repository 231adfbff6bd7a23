import { useMemo, type ReactElement } from 'react';
import type { Coordinates } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { decodePolyline, getRemainingPath } from '../../utils/geometry';

export function usePath(polyline: string | null | undefined): Coordinates[] {
  return useMemo(() => decodePolyline(polyline ?? ''), [polyline]);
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
