import type { ReactElement } from 'react';
import { useDriverTrip } from '../../store/driving';
import { isActiveStatus } from '../../utils/tripStatus';
import { RatePassengerView } from '../trips/RatePassengerView';
import { CancelledView } from './trip/CancelledView';
import { CollectView } from './trip/CollectView';
import { DrivingView } from './trip/DrivingView';

export function DriverTripScreen(): ReactElement | null {
  const trip = useDriverTrip();
  if (!trip) return null;
  if (isActiveStatus(trip.status)) return <DrivingView key={trip.id} trip={trip} />;
  if (trip.status !== 'completed') return <CancelledView trip={trip} />;
  return trip.paymentStatus === 'pending' && !trip.fareVoided ? (
    <CollectView trip={trip} />
  ) : (
    <RatePassengerView trip={trip} />
  );
}
