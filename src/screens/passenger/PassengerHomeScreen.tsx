import { useNavigation } from '@react-navigation/native';
import { LocateFixed, Search } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable } from 'react-native';
import { MapScreen } from '../../components/map/MapScreen';
import { StopMarker } from '../../components/map/StopMarker';
import { Banner } from '../../components/ui/Banner';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { DEFAULT_MAP_CENTER } from '../../config/environment';
import { useAccount } from '../../hooks/useAccount';
import { usePickup } from '../../hooks/usePickup';

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 19 ? 'afternoon' : 'evening';
}

export function PassengerHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useAccount().name?.split(' ')[0];
  const { pickup, detectionStatus, detectAgain } = usePickup();
  const [focusKey, setFocusKey] = useState(0);

  function recenterMap(): Promise<void> {
    setFocusKey(focusKey + 1);
    return detectAgain();
  }

  return (
    <MapScreen
      focusPoints={[pickup?.location ?? DEFAULT_MAP_CENTER]}
      focusKey={focusKey}
      mapContent={
        pickup && (
          <StopMarker
            kind="pickup"
            location={pickup.location}
            label={t('passenger.pickupMarker')}
          />
        )
      }
      floatingAction={
        <IconButton
          icon={LocateFixed}
          label={t('passenger.locate')}
          variant="floating"
          onPress={recenterMap}
        />
      }
    >
      <Text variant="heading" numberOfLines={1}>
        {t(`passenger.greetings.${getDayPart(new Date().getHours())}`, { name })}
      </Text>
      {!pickup && detectionStatus === 'denied' && (
        <Banner
          message={t('passenger.locationDenied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {!pickup && detectionStatus === 'unavailable' && (
        <Banner message={t('passenger.locationUnavailable')} />
      )}
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Search')}
        className="min-h-14 flex-row items-center gap-3 rounded-input border border-border bg-surface px-4 active:opacity-70"
      >
        <Icon icon={Search} color="primary" />
        <Text variant="button">{t('passenger.whereTo')}</Text>
      </Pressable>
    </MapScreen>
  );
}
