import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Coordinates, Trip } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { RouteLayers } from './RouteLayers';
import { usePath } from './RouteLine';

interface RouteMapCardProps extends PropsWithChildren {
  trip: Pick<Trip, 'pickup' | 'dropoff' | 'routePolyline'>;
  /** Kept in view with the route. */
  extraFocusPoints?: Coordinates[];
}

/** A still map of a trip's route, for scrolling screens. `children` are extra markers. */
export function RouteMapCard({
  trip,
  extraFocusPoints = [],
  children,
}: RouteMapCardProps): ReactElement {
  const { map } = useServices();
  const path = usePath(trip.routePolyline);
  return (
    <View className="h-56 overflow-hidden rounded-card border border-border">
      <map.View
        focusPoints={[trip.pickup.location, trip.dropoff.location, ...path, ...extraFocusPoints]}
        padding={{ top: 0, bottom: 0 }}
        isInteractive={false}
      >
        <RouteLayers path={path} pickup={trip.pickup.location} dropoff={trip.dropoff.location} />
        {children}
      </map.View>
    </View>
  );
}
