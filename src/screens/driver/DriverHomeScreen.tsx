import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setOnline } from '../../api/driving';
import { CarMarker } from '../../components/map/CarMarker';
import { MapScreen } from '../../components/map/MapScreen';
import { PulseMarker } from '../../components/map/PulseMarker';
import { SubscriptionRow } from '../../components/membership/SubscriptionRow';
import { TodayEarnings } from '../../components/membership/TodayEarnings';
import { Banner } from '../../components/ui/Banner';
import { Switch } from '../../components/ui/Switch';
import { Text } from '../../components/ui/Text';
import { DEFAULT_MAP_CENTER } from '../../config/environment';
import { useAccount } from '../../hooks/useAccount';
import { useDrivingStore } from '../../store/driving';
import { setAccount } from '../../store/session';

export function DriverHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { driver } = useAccount();
  const isOnline = driver?.online ?? false;
  const fix = useDrivingStore((state) => state.fix);
  return (
    <MapScreen
      focusPoints={[fix?.location ?? DEFAULT_MAP_CENTER]}
      mapContent={
        fix && (
          <>
            {isOnline && <PulseMarker location={fix.location} />}
            <CarMarker location={fix.location} heading={fix.heading} />
          </>
        )
      }
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">{t(isOnline ? 'driver.online' : 'driver.offline')}</Text>
          <Text color="foregroundMuted">
            {t(isOnline ? 'driver.onlineHint' : 'driver.offlineHint')}
          </Text>
        </View>
        <Switch
          label={t('driver.onlineSwitch')}
          value={isOnline}
          requiresConnection
          onChange={async (online) => setAccount(await setOnline({ online }))}
        />
      </View>
      {driver?.offlineReason && (
        <Banner message={t(`driver.offlineReasons.${driver.offlineReason}`)} />
      )}
      <TodayEarnings />
      <SubscriptionRow />
    </MapScreen>
  );
}
