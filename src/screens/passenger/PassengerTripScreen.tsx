import type { ReactElement } from 'react';
import { useTripStore } from '../../store/trip';
import { FareView } from './trip/FareView';
import { LiveView } from './trip/LiveView';
import { SearchingView } from './trip/SearchingView';
import { UnservedView } from './trip/UnservedView';
import { useStatusNotifications } from './trip/useStatusNotifications';

export function PassengerTripScreen(): ReactElement | null {
  const trip = useTripStore((state) => state.trip);
  useStatusNotifications();
  if (!trip) return null;
  switch (trip.status) {
    case 'requested':
      return <SearchingView trip={trip} />;
    case 'accepted':
    case 'arrived':
    case 'in_progress':
      return <LiveView trip={trip} status={trip.status} />;
    case 'completed':
      return <FareView trip={trip} />;
    default:
      return <UnservedView key={trip.id} trip={trip} />;
  }
}
