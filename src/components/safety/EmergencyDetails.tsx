import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reverseGeocode } from '../../api/places';
import type { Coordinates, Trip } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { usePositionStore } from '../../store/trip';
import { formatTime } from '../../utils/dates';
import { formatVehicle } from '../../utils/format';
import { getDistanceMeters } from '../../utils/geometry';
import { resolveWithin } from '../../utils/resolveWithin';
import { getStopLabel, toStop } from '../../utils/stops';
import { Plate } from '../trip/PersonRow';
import { Card, Divider } from '../ui/Card';
import { Text } from '../ui/Text';

const FIX_INTERVAL_MS = 8000;
const MAX_ADDRESS_DISTANCE_METERS = 150;

/** The phone's location, or null without permission or a fix. It needs no connection. */
function usePhoneLocation(): Coordinates | null {
  const { location } = useServices();
  const { data } = useQuery({
    queryKey: ['phoneFix'],
    queryFn: () => resolveWithin(location.getCurrentFix(), FIX_INTERVAL_MS),
    refetchInterval: FIX_INTERVAL_MS,
    gcTime: 0,
  });
  return data?.location ?? null;
}

/** While the next lookup is pending, the previous address shows only if it is still close by. */
function useAddress(location: Coordinates | null): string | null {
  const { data } = useQuery({
    queryKey: ['emergencyAddress', location],
    queryFn: location ? async () => ({ ...(await reverseGeocode(location)), location }) : skipToken,
    placeholderData: keepPreviousData,
  });
  if (!location || !data?.place) return null;
  const isNearby = getDistanceMeters(data.location, location) <= MAX_ADDRESS_DISTANCE_METERS;
  return isNearby ? toStop(data.place).address : null;
}

/** The one place that shows coordinates: without a connection they are all that 911 can be told. */
function CurrentLocation({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const phoneLocation = usePhoneLocation();
  const carPosition = usePositionStore((state) => state.position);
  const location = phoneLocation ?? carPosition?.location ?? null;
  const address = useAddress(location);
  const isInProgress = trip.status === 'in_progress';
  return (
    <View className="gap-0.5">
      <Text variant="caption" color="foregroundMuted">
        {!phoneLocation && carPosition
          ? t('safety.sheet.carLocation', { time: formatTime(carPosition.recordedAt) })
          : t('safety.sheet.yourLocation')}
      </Text>
      {address !== null && <Text variant="button">{address}</Text>}
      {location ? (
        <Text variant={address ? 'figure' : 'figureMedium'} selectable>
          {location.lat.toFixed(5)}, {location.lng.toFixed(5)}
        </Text>
      ) : (
        <Text variant="bodyStrong">{t('safety.sheet.noLocation')}</Text>
      )}
      <Text variant="caption" color="foregroundMuted">
        {t(isInProgress ? 'safety.sheet.dropoff' : 'safety.sheet.pickup', {
          address: getStopLabel(isInProgress ? trip.dropoff : trip.pickup),
        })}
      </Text>
    </View>
  );
}

/** What to read out to the emergency operator. */
export function EmergencyDetails({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <Text variant="label">{t('safety.sheet.readOut')}</Text>
      {trip.vehicle && (
        <>
          <View className="flex-row items-center gap-3">
            <Text variant="button" className="flex-1">
              {formatVehicle(trip.vehicle)}
            </Text>
            <Plate plate={trip.vehicle.plate} />
          </View>
          <Divider />
        </>
      )}
      <CurrentLocation trip={trip} />
    </Card>
  );
}
