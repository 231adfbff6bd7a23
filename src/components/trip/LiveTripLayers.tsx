import type { ReactElement } from 'react';
import type { Coordinates, Trip } from '../../api/types';
import { usePositionStore } from '../../store/trip';
import { CarMarker } from '../map/CarMarker';
import { RouteLine, usePath } from '../map/RouteLine';
import { StopMarker } from '../map/StopMarker';

/** The current leg and its target. They change with the trip, not with each ping. */
export function useLegFocusPoints(trip: Trip): Coordinates[] {
  const path = usePath(trip.legPolyline);
  return [trip.status === 'in_progress' ? trip.dropoff.location : trip.pickup.location, ...path];
}

/** The car, the rest of its leg and its target. Of a live screen's map, only this re-renders on a ping. */
export function LiveTripLayers({ trip }: { trip: Trip }): ReactElement {
  const position = usePositionStore((state) => state.position);
  const path = usePath(trip.legPolyline);
  const target = trip.status === 'in_progress' ? 'dropoff' : 'pickup';
  return (
    <>
      <RouteLine path={path} remainingMeters={position?.remainingMeters} />
      <StopMarker kind={target} location={trip[target].location} />
      {position && <CarMarker location={position.location} heading={position.heading} />}
    </>
  );
}
