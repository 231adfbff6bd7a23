import { useIsFocused, useNavigation } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { LocateFixed, Search } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable } from 'react-native';
import { getNearbyCars } from '../../api/places';
import { CarMarker } from '../../components/map/CarMarker';
import { MapScreen } from '../../components/map/MapScreen';
import { StopMarker } from '../../components/map/StopMarker';
import { Banner } from '../../components/ui/Banner';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { DEFAULT_MAP_CENTER } from '../../config/environment';
import { useAccount } from '../../hooks/useAccount';
import { useDetectedPickup } from '../../hooks/useDetectedPickup';
import { formatDuration, joinParts } from '../../utils/format';
import { HomeShortcuts } from './HomeShortcuts';

const NEARBY_REFRESH_INTERVAL_MS = 10_000;

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 19 ? 'afternoon' : 'evening';
}

export function PassengerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useAccount().name?.split(' ')[0];
  const { pickup, lastLocation, status, detectAgain } = useDetectedPickup();
  const [focusKey, setFocusKey] = useState(0);
  const isFocused = useIsFocused();
  const { data: nearby } = useQuery({
    queryKey: ['nearbyCars', pickup?.location],
    queryFn: pickup && isFocused ? () => getNearbyCars(pickup.location) : skipToken,
    refetchInterval: NEARBY_REFRESH_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
  const pickupLabel = joinParts(
    t('passenger.home.pickupMarker'),
    typeof nearby?.pickupEtaSeconds === 'number' && formatDuration(nearby.pickupEtaSeconds),
  );

  function recenterMap(): Promise<unknown> {
    setFocusKey(focusKey + 1);
    return detectAgain();
  }

  return (
    <MapScreen
      focusPoints={[lastLocation ?? DEFAULT_MAP_CENTER]}
      focusKey={focusKey}
      mapContent={
        <>
          {nearby?.cars.map((car, index) => (
            <CarMarker key={`${index} ${car.location.lat} ${car.location.lng}`} {...car} />
          ))}
          {pickup && <StopMarker kind="pickup" location={pickup.location} label={pickupLabel} />}
        </>
      }
      floatingAction={
        <IconButton
          icon={LocateFixed}
          label={t('passenger.home.locate')}
          variant="floating"
          onPress={recenterMap}
        />
      }
    >
      <Text variant="heading" numberOfLines={1}>
        {t(`passenger.home.greetings.${getDayPart(new Date().getHours())}`, { name })}
      </Text>
      {status === 'denied' && (
        <Banner
          message={t('passenger.home.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {status === 'unavailable' && <Banner message={t('passenger.home.locationUnavailable')} />}
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate('Search', {
            target: status === 'denied' || status === 'unavailable' ? 'pickup' : 'dropoff',
          })
        }
        className="min-h-14 flex-row items-center gap-3 rounded-input border border-border bg-surface px-4 active:opacity-70"
      >
        <Icon icon={Search} color="primary" />
        <Text variant="button">{t('passenger.whereTo')}</Text>
      </Pressable>
      <HomeShortcuts pickup={pickup} />
    </MapScreen>
  );
}
