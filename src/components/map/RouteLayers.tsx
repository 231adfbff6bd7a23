import type { ReactElement } from 'react';
import type { Coordinates } from '../../api/types';
import { RouteLine } from './RouteLine';
import { StopMarker, type StopKind } from './StopMarker';

export function RouteLayers({
  path,
  pickup,
  dropoff,
}: { path: Coordinates[] } & Record<StopKind, Coordinates>): ReactElement {
  return (
    <>
      <RouteLine path={path} />
      <StopMarker kind="pickup" location={pickup} />
      <StopMarker kind="dropoff" location={dropoff} />
    </>
  );
}
