import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LocateFixed } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { checkEligibility, setOnline } from '../../api/driving';
import type { Coordinates } from '../../api/types';
import {
  LocationBanner,
  NotificationsBanner,
  PendingUploadBanner,
  RejectionBanner,
} from '../../components/driver/DriverBanners';
import { OwnCarMarker } from '../../components/driver/OwnCarMarker';
import { MapScreen } from '../../components/map/MapScreen';
import { PulseMarker } from '../../components/map/PulseMarker';
import { SubscriptionRow } from '../../components/membership/SubscriptionRow';
import { TodayEarnings } from '../../components/membership/TodayEarnings';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { Switch } from '../../components/ui/Switch';
import { Text } from '../../components/ui/Text';
import { DEFAULT_MAP_CENTER } from '../../config/environment';
import { useAccount } from '../../hooks/useAccount';
import { useFixWatcher } from '../../hooks/useDriverTracking';
import { refreshTrackingPermission } from '../../hooks/useTrackingPermission';
import { useServices } from '../../services/AppServices';
import { useIsConnected } from '../../store/connection';
import { setAccount } from '../../store/session';
import { useTrackingStore } from '../../store/tracking';
import { getDistanceMeters } from '../../utils/geometry';
import { goOnline } from './goOnline';

const RECENTER_DISTANCE_METERS = 60;

/** Follows the car in steps, so that GPS jitter neither moves the camera nor renders the screen. */
function useCameraTarget(): Coordinates | null {
  const [target, setTarget] = useState<Coordinates | null>(null);
  const nextTarget = useTrackingStore(({ fix }) =>
    fix && (!target || getDistanceMeters(target, fix.location) > RECENTER_DISTANCE_METERS)
      ? fix.location
      : target,
  );
  if (nextTarget !== target) setTarget(nextTarget);
  return nextTarget;
}

function SearchPulse(): ReactElement | null {
  const location = useTrackingStore((state) => state.fix?.location);
  return location ? <PulseMarker location={location} /> : null;
}

function OnlineSwitch({ isOnline }: { isOnline: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location, notifications } = useServices();

  async function changeAvailability(online: boolean): Promise<void> {
    if (!online) return setAccount(await setOnline({ online }));
    try {
      // Nobody is asked for a permission only to be refused afterwards.
      await checkEligibility();
      if ((await refreshTrackingPermission(location)) === 'granted') await goOnline(notifications);
      else navigation.navigate('LocationDisclosure');
    } catch (error) {
      if (hasErrorCode(error, 'subscription_inactive')) navigation.navigate('Subscription');
      throw error;
    }
  }

  return (
    <Switch
      label={t('driver.onlineSwitch')}
      value={isOnline}
      requiresConnection
      onChange={changeAvailability}
    />
  );
}

export function DriverHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { driver } = useAccount();
  const isOnline = driver?.online ?? false;
  const isConnected = useIsConnected();
  const cameraTarget = useCameraTarget();
  const [focusKey, setFocusKey] = useState(0);
  useFixWatcher(useIsFocused() && !isOnline);

  const isSearching = isOnline && isConnected && cameraTarget !== null;
  const waitingHint = t(isConnected ? 'driver.locatingHint' : 'driver.reconnectingHint');
  const onlineHint = isSearching ? t('driver.onlineHint') : waitingHint;
  return (
    <MapScreen
      focusPoints={[cameraTarget ?? DEFAULT_MAP_CENTER]}
      focusKey={focusKey}
      mapContent={
        <>
          {isSearching && <SearchPulse />}
          <OwnCarMarker />
        </>
      }
      floatingAction={
        cameraTarget && (
          <IconButton
            icon={LocateFixed}
            label={t('driver.recenter')}
            variant="floating"
            onPress={() => setFocusKey(focusKey + 1)}
          />
        )
      }
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">{t(isOnline ? 'driver.online' : 'driver.offline')}</Text>
          <Text color="foregroundMuted">{isOnline ? onlineHint : t('driver.offlineHint')}</Text>
        </View>
        <OnlineSwitch isOnline={isOnline} />
      </View>
      {driver?.offlineReason && (
        <Banner message={t(`driver.offlineReasons.${driver.offlineReason}`)} />
      )}
      <RejectionBanner />
      <PendingUploadBanner />
      <LocationBanner />
      {isOnline && <NotificationsBanner />}
      <TodayEarnings />
      <SubscriptionRow />
    </MapScreen>
  );
}
