import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Venus } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createEstimate } from '../../api/places';
import { requestTrip } from '../../api/trips';
import type { Stop } from '../../api/types';
import { MapScreen } from '../../components/map/MapScreen';
import { RouteLine, usePath } from '../../components/map/RouteLine';
import { StopMarker, type StopKind } from '../../components/map/StopMarker';
import { RouteSummary } from '../../components/trip/RouteSummary';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { BackButton } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/States';
import { Switch } from '../../components/ui/Switch';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { usePickup } from '../../hooks/usePickup';
import { clearBookingStops, useBookingStore } from '../../store/booking';
import { applyTrip } from '../../store/trip';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatDistance, formatDuration, formatPesos, joinParts } from '../../utils/format';

export function EstimateScreen(): ReactElement | null {
  const { pickup } = usePickup();
  const dropoff = useBookingStore((state) => state.dropoff);
  return pickup && dropoff && <EstimateView pickup={pickup} dropoff={dropoff} />;
}

function EstimateView({ pickup, dropoff }: Record<StopKind, Stop>): ReactElement {
  const { t } = useTranslation();
  const isWoman = useAccount().gender === 'woman';
  const womenOnly = useBookingStore((state) => state.womenOnly);
  const [requestKey] = useState(randomUUID);
  const query = useQuery({
    queryKey: ['estimate', pickup, dropoff],
    queryFn: () => createEstimate({ pickup, dropoff }),
    gcTime: 0,
  });
  const estimate = query.data;
  const path = usePath(estimate?.routePolyline);

  async function requestRide(): Promise<void> {
    if (!estimate) return;
    applyTrip(await requestTrip({ requestKey, estimateId: estimate.id, womenOnly }));
    clearBookingStops();
  }

  return (
    <MapScreen
      focusPoints={[pickup.location, dropoff.location, ...path]}
      header={
        <View className="self-start">
          <BackButton variant="floating" />
        </View>
      }
      mapContent={
        <>
          <RouteLine path={path} />
          <StopMarker kind="pickup" location={(estimate?.pickup ?? pickup).location} />
          <StopMarker kind="dropoff" location={(estimate?.dropoff ?? dropoff).location} />
        </>
      }
      footer={
        <Button
          label={t('passenger.request')}
          requiresConnection
          disabled={!estimate}
          onPress={requestRide}
        />
      }
    >
      <Card>
        <RouteSummary pickup={pickup.address} dropoff={dropoff.address} />
      </Card>
      {query.isPending && <Skeleton heights={[58]} />}
      {query.isError && (
        <Banner
          tone="danger"
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
      {estimate && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="label">{t('passenger.estimatedFare')}</Text>
            <Text color="foregroundMuted">
              {joinParts(
                formatDistance(estimate.distanceMeters),
                formatDuration(estimate.durationSeconds),
                t('passenger.cash'),
              )}
            </Text>
          </View>
          <Text variant="display">{formatPesos(estimate.fareMxn)}</Text>
        </View>
      )}
      {isWoman && (
        <View className="flex-row items-center gap-3 rounded-card bg-womenOnlyMuted px-4 py-3">
          <Icon icon={Venus} color="womenOnly" />
          <View className="flex-1">
            <Text variant="bodyStrong">{t('trips.womenOnly')}</Text>
            <Text variant="caption" color="foregroundMuted">
              {t('passenger.womenOnlyHint')}
            </Text>
          </View>
          <Switch
            label={t('trips.womenOnly')}
            color="womenOnly"
            value={womenOnly}
            onChange={(value) => useBookingStore.setState({ womenOnly: value })}
          />
        </View>
      )}
    </MapScreen>
  );
}
