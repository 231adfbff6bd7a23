import { Map as MapIcon, Navigation } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Trip } from '../../../api/types';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button, usePressAction } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useServerNow } from '../../../hooks/useServerNow';
import {
  canNavigateWith,
  openNavigation,
  type NavigationApp,
} from '../../../services/navigationApps';
import { useIsConnected } from '../../../store/connection';
import { FLOATING_SHADOW } from '../../../themes/theme';
import { formatDuration, formatTimer, joinParts } from '../../../utils/format';
import { getStopLabel } from '../../../utils/stops';
import { useLegProgress } from './useLegProgress';

interface MissingApp {
  app: NavigationApp;
  /** The other app, when it is installed. */
  alternative: NavigationApp | null;
}

interface MissingAppSheetProps extends MissingApp {
  onNavigate(app: NavigationApp): Promise<void>;
  onUseMap(): void;
}

function MissingAppSheet({
  app,
  alternative,
  onNavigate,
  onUseMap,
}: MissingAppSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('driver.navigation.missingTitle', { app: t(`driver.navigationApps.${app}`) })}
      onClose={onUseMap}
      footer={
        <>
          {alternative && (
            <Button
              label={t('driver.navigation.open', {
                app: t(`driver.navigationApps.${alternative}`),
              })}
              icon={Navigation}
              onPress={() => onNavigate(alternative)}
            />
          )}
          <Button
            label={t('driver.navigation.useMap')}
            icon={MapIcon}
            variant={alternative ? 'secondary' : 'primary'}
            onPress={onUseMap}
          />
        </>
      }
    >
      <Text color="foregroundMuted">
        {t(alternative ? 'driver.navigation.chooseOther' : 'driver.navigation.followMap')}
      </Text>
    </BottomSheet>
  );
}

/** Names the target, with the time to reach it or the time waited there. */
function TargetLabel({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const isConnected = useIsConnected();
  const etaSeconds = useLegProgress(trip)?.etaSeconds ?? null;
  const label =
    trip.status === 'arrived' && trip.arrivedAt
      ? joinParts(t('driver.waiting'), formatTimer((now - Date.parse(trip.arrivedAt)) / 1000))
      : joinParts(
          t(trip.status === 'in_progress' ? 'driver.dropOffAt' : 'driver.pickUpAt'),
          isConnected && etaSeconds !== null && formatDuration(etaSeconds),
        );
  return (
    <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  );
}

interface TargetCardProps {
  trip: Trip;
  /** Called when the driver chooses the built-in map. */
  onUseMap(): void;
}

/** Where the driver is going now, with the button that hands it to a navigation app. */
export function TargetCard({ trip, onUseMap }: TargetCardProps): ReactElement {
  const { t } = useTranslation();
  const preferredApp = useAccount().driver?.navApp ?? 'google_maps';
  const [missingApp, setMissingApp] = useState<MissingApp | null>(null);
  const isInProgress = trip.status === 'in_progress';
  const target = isInProgress ? trip.dropoff : trip.pickup;

  async function navigateWith(app: NavigationApp): Promise<void> {
    if (await openNavigation(app, target.location)) return setMissingApp(null);
    const otherApp = app === 'waze' ? 'google_maps' : 'waze';
    const hasOtherApp = await canNavigateWith(otherApp, target.location);
    setMissingApp({ app, alternative: hasOtherApp ? otherApp : null });
  }

  const { pressableProps } = usePressAction({
    label: t('driver.navigation.navigate'),
    onPress: () => navigateWith(preferredApp),
  });

  return (
    <View className="gap-1.5 rounded-card bg-ink p-4" style={FLOATING_SHADOW}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <TargetLabel trip={trip} />
          <Text variant="button" color="onInk" numberOfLines={3} maxFontSizeMultiplier={1.2}>
            {getStopLabel(target)}
          </Text>
        </View>
        <Pressable
          {...pressableProps}
          className="min-h-12 flex-row items-center gap-1.5 rounded-full bg-accent px-3.5 active:opacity-75"
        >
          <Icon icon={Navigation} size={18} color="onAccent" />
          <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {t('driver.navigation.navigate')}
          </Text>
        </Pressable>
      </View>
      {!isInProgress && Boolean(trip.pickupNote) && (
        <Text variant="caption" color="onInk" maxFontSizeMultiplier={1.2}>
          {trip.pickupNote}
        </Text>
      )}
      {missingApp && (
        <MissingAppSheet
          {...missingApp}
          onNavigate={navigateWith}
          onUseMap={() => {
            setMissingApp(null);
            onUseMap();
          }}
        />
      )}
    </View>
  );
}
