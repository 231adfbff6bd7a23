import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeDestination, estimateNewDestination } from '../../../api/trips';
import type { Stop, Trip } from '../../../api/types';
import { FloatingBackButton } from '../../../components/map/FloatingBackButton';
import { MapScreen } from '../../../components/map/MapScreen';
import { RouteLayers } from '../../../components/map/RouteLayers';
import { usePath } from '../../../components/map/RouteLine';
import { RouteSummary } from '../../../components/trip/RouteSummary';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../hooks/useAsyncAction';
import type { ScreenProps } from '../../../navigation/types';
import { applyTrip, useTripStore } from '../../../store/trip';
import { getStopLabel } from '../../../utils/stops';
import { EstimateSummary } from './EstimateSummary';

function NewDestinationView({
  trip,
  dropoff,
  onChanged,
}: {
  trip: Trip;
  dropoff: Stop;
  onChanged(): void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['destinationEstimate', trip.id, dropoff],
    queryFn: () => estimateNewDestination(trip.id, dropoff),
    gcTime: 0,
  });
  const path = usePath(query.data?.routePolyline);

  async function confirmDestination(): Promise<void> {
    applyTrip(await changeDestination(trip.id, dropoff));
    showToast(t('passenger.live.destinationChanged'));
    onChanged();
  }

  return (
    <MapScreen
      focusPoints={[trip.pickup.location, dropoff.location, ...path]}
      header={<FloatingBackButton />}
      mapContent={
        <RouteLayers path={path} pickup={trip.pickup.location} dropoff={dropoff.location} />
      }
      footer={
        <Button
          label={t('passenger.live.changeDestination')}
          requiresConnection
          disabled={!query.data}
          onPress={confirmDestination}
        />
      }
    >
      <Card>
        <RouteSummary pickup={getStopLabel(trip.pickup)} dropoff={dropoff.address} />
      </Card>
      <EstimateSummary label={t('passenger.live.newFare')} query={query} />
      <Text variant="caption" color="foregroundMuted">
        {t('passenger.live.newFareHint', { name: trip.counterpart?.firstName })}
      </Text>
    </MapScreen>
  );
}

export function NewDestinationScreen({
  navigation,
  route,
}: ScreenProps<'NewDestination'>): ReactElement | null {
  const trip = useTripStore((state) => state.trip);
  return (
    trip && (
      <NewDestinationView
        trip={trip}
        dropoff={route.params.dropoff}
        onChanged={() => navigation.popToTop()}
      />
    )
  );
}
