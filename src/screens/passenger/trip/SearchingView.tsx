import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RULES } from '../../../api/generated/rules';
import type { Trip } from '../../../api/types';
import { MapScreen } from '../../../components/map/MapScreen';
import { PulseMarker } from '../../../components/map/PulseMarker';
import { StopMarker } from '../../../components/map/StopMarker';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServerNow } from '../../../hooks/useServerNow';
import { useServices } from '../../../services/AppServices';
import { formatTimer } from '../../../utils/format';
import { cancelOwnTrip } from './cancelOwnTrip';
import { RequestCard } from './RequestCard';

function SearchProgress({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const title = t(trip.womenOnly ? 'passenger.searchingWomenOnly' : 'passenger.searching');
  const elapsedSeconds = Math.min(
    RULES.searchTimeoutSeconds,
    (useServerNow() - Date.parse(trip.requestedAt)) / 1000,
  );
  useAnnouncement(title);
  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        <Text variant="figure" color="foregroundMuted">
          {formatTimer(elapsedSeconds)}
        </Text>
      </View>
      <View
        role="progressbar"
        aria-label={title}
        className="h-1.5 overflow-hidden rounded-full bg-surfaceMuted"
      >
        <View
          className="h-full rounded-full bg-primary"
          style={{ width: `${Math.max(2, (100 * elapsedSeconds) / RULES.searchTimeoutSeconds)}%` }}
        />
      </View>
    </>
  );
}

export function SearchingView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { location } = trip.pickup;
  const { notifications } = useServices();
  // Asked here, where the reason is plain: the driver's calls and messages notify.
  useEffect(() => void notifications.requestPermission(), [notifications]);
  return (
    <MapScreen
      focusPoints={[location]}
      mapContent={
        <>
          <PulseMarker location={location} />
          <StopMarker kind="pickup" location={location} />
        </>
      }
      footer={
        <Button
          label={t('passenger.cancelRequest')}
          variant="secondary"
          requiresConnection
          onPress={() => cancelOwnTrip(trip.id)}
        />
      }
    >
      <SearchProgress trip={trip} />
      <Text color="foregroundMuted">{t('passenger.searchingHint')}</Text>
      <RequestCard trip={trip} />
    </MapScreen>
  );
}
