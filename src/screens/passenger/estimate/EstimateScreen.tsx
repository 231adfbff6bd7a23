import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { hasErrorCode } from '../../../api/ApiError';
import { createEstimate } from '../../../api/places';
import { requestTrip } from '../../../api/trips';
import { FloatingBackButton } from '../../../components/map/FloatingBackButton';
import { MapScreen } from '../../../components/map/MapScreen';
import { RouteLayers } from '../../../components/map/RouteLayers';
import { usePath } from '../../../components/map/RouteLine';
import type { StopKind } from '../../../components/map/StopMarker';
import { RouteSummary } from '../../../components/trip/RouteSummary';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../navigation/types';
import { useBookingStore } from '../../../store/booking';
import { applyRequestedTrip } from '../../../store/trip';
import { EstimateSummary } from './EstimateSummary';
import { TripOptions, type TripOptionValues } from './TripOptions';
import { WomenOnlyCard } from './WomenOnlyCard';

export function EstimateScreen({
  navigation,
  route: { params: stops },
}: ScreenProps<'Estimate'>): ReactElement {
  const { t } = useTranslation();
  const isWoman = useAccount().gender === 'woman';
  const womenOnly = useBookingStore((state) => state.womenOnly) && isWoman;
  const [requestKey] = useState(randomUUID);
  const [chosenOptions, setChosenOptions] = useState<TripOptionValues>({});
  const query = useQuery({
    queryKey: ['estimate', stops],
    queryFn: () => createEstimate(stops),
    gcTime: 0,
  });
  const estimate = query.data;
  const { pickup, dropoff } = estimate ?? stops;
  const path = usePath(estimate?.routePolyline);
  const fareMxn = estimate?.fareMxn ?? 0;
  // Editing a stop can raise the fare above the banknote chosen earlier.
  const coversFare = (chosenOptions.banknoteMxn ?? Infinity) >= fareMxn;
  const options = coversFare ? chosenOptions : { ...chosenOptions, banknoteMxn: undefined };

  async function requestRide(estimateId: string): Promise<void> {
    try {
      applyRequestedTrip(await requestTrip({ requestKey, estimateId, womenOnly, ...options }));
    } catch (error) {
      if (hasErrorCode(error, 'estimate_expired')) await query.refetch();
      throw error;
    }
  }

  function renderEditableStop(target: StopKind): ReactElement {
    const { address } = stops[target];
    return (
      <Pressable
        role="button"
        aria-label={`${t(`passenger.targets.${target}`)}: ${address}`}
        onPress={() => navigation.push('Search', { target, stops })}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {address}
        </Text>
      </Pressable>
    );
  }

  return (
    <MapScreen
      focusPoints={[pickup.location, dropoff.location, ...path]}
      header={<FloatingBackButton />}
      mapContent={<RouteLayers path={path} pickup={pickup.location} dropoff={dropoff.location} />}
      footer={
        <Button
          label={t('passenger.estimate.request')}
          requiresConnection
          disabled={!estimate}
          onPress={() => estimate && requestRide(estimate.id)}
        />
      }
    >
      <RowGroup>
        <RouteSummary
          pickup={renderEditableStop('pickup')}
          dropoff={renderEditableStop('dropoff')}
          isCompact
        />
      </RowGroup>
      <EstimateSummary label={t('passenger.estimate.fare')} query={query} />
      {isWoman && <WomenOnlyCard pickupLocation={stops.pickup.location} />}
      <TripOptions values={options} fareMxn={fareMxn} onChange={setChosenOptions} />
    </MapScreen>
  );
}
