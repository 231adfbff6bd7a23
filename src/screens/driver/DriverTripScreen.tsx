import { CircleX } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { dismissTrip, useTripStore } from '../../store/trip';
import { isActiveStatus } from '../../utils/tripStatus';
import { RatePassengerView } from '../trips/RatePassengerView';
import { CollectView } from './CollectView';
import { DrivingView } from './DrivingView';

export function DriverTripScreen(): ReactElement | null {
  const { t } = useTranslation();
  const trip = useTripStore((state) => state.trip);
  if (!trip) return null;
  if (isActiveStatus(trip.status)) return <DrivingView trip={trip} />;
  if (trip.status === 'completed')
    return trip.paymentStatus === 'pending' ? (
      <CollectView trip={trip} />
    ) : (
      <RatePassengerView trip={trip} />
    );
  const title = t(
    trip.status === 'cancelled_passenger' ? 'driver.passengerCancelled' : 'driver.cancelled',
    { name: trip.counterpart?.firstName },
  );
  return (
    <Screen
      variant="plain"
      footer={<Button label={t('common.done')} isLarge onPress={dismissTrip} />}
    >
      <EmptyState icon={CircleX} tone="danger" title={title} message={t('driver.cancelledHint')} />
    </Screen>
  );
}
