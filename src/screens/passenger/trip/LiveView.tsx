import { Clock } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RULES } from '../../../api/generated/rules';
import type { Trip } from '../../../api/types';
import { CallButton } from '../../../components/contact/CallButton';
import { ChatButton } from '../../../components/contact/ChatButton';
import { MapScreen } from '../../../components/map/MapScreen';
import { ReportButton } from '../../../components/safety/ReportButton';
import { SafetyButton } from '../../../components/safety/SafetyButton';
import { StuckTripBanner } from '../../../components/safety/StuckTripBanner';
import { ShareButton } from '../../../components/sharing/ShareButton';
import { LiveTripLayers, useLegFocusPoints } from '../../../components/trip/LiveTripLayers';
import { PersonRow, Plate } from '../../../components/trip/PersonRow';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePassengerPositionFallback } from '../../../hooks/usePassengerPositionFallback';
import { useServerNow } from '../../../hooks/useServerNow';
import { useIsConnected } from '../../../store/connection';
import { usePositionStore } from '../../../store/trip';
import { formatVehicle, getWholeMinutes } from '../../../utils/format';
import { getStopLabel } from '../../../utils/stops';
import { cancelOwnTrip } from './cancelOwnTrip';

function EtaTile(): ReactElement | null {
  const { t } = useTranslation();
  const minutes = usePositionStore(({ position }) =>
    typeof position?.etaSeconds === 'number' ? getWholeMinutes(position.etaSeconds) : null,
  );
  if (minutes === null) return null;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('passenger.live.eta', { minutes })}
      className="min-w-16 items-center rounded-button bg-primary px-3 py-1.5"
    >
      <Text variant="figureLarge" color="onPrimary">
        {minutes}
      </Text>
      <Text variant="small" color="onPrimary" className="-mt-1">
        min
      </Text>
    </View>
  );
}

function LocationDelayBanner(): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerNow();
  const isConnected = useIsConnected();
  const isDelayed = usePositionStore(
    ({ position }) =>
      position !== null &&
      now - Date.parse(position.recordedAt) >= RULES.locationDelaySeconds * 1000,
  );
  return isDelayed && isConnected ? (
    <Banner icon={Clock} message={t('passenger.live.locationDelayed')} />
  ) : null;
}

export function LiveView({
  trip,
  status,
}: {
  trip: Trip;
  status: 'accepted' | 'arrived' | 'in_progress';
}): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const name = trip.counterpart?.firstName;
  const title = t(`passenger.live.${status}`, { name });
  const subtitles = {
    accepted: t('passenger.live.waitAt', { address: getStopLabel(trip.pickup) }),
    arrived: t('passenger.live.checkPlate'),
    in_progress: t('passenger.live.headingTo', { address: getStopLabel(trip.dropoff) }),
  };
  useAnnouncement(title);
  usePassengerPositionFallback(trip);
  return (
    <MapScreen
      focusPoints={useLegFocusPoints(trip)}
      header={
        <View className="self-end">
          <SafetyButton trip={trip} variant="pill" />
        </View>
      }
      mapContent={<LiveTripLayers trip={trip} />}
      footer={
        status !== 'in_progress' && (
          <Button
            label={t('trips.cancelTrip')}
            variant="dangerLink"
            requiresConnection
            onPress={() =>
              status === 'arrived' ? setIsConfirmingCancel(true) : cancelOwnTrip(trip.id)
            }
          />
        )
      }
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text color="foregroundMuted" numberOfLines={2}>
            {subtitles[status]}
          </Text>
        </View>
        <EtaTile />
      </View>
      <LocationDelayBanner />
      <StuckTripBanner trip={trip} />
      {trip.counterpart && trip.vehicle && (
        <Card>
          <PersonRow
            person={trip.counterpart}
            detail={formatVehicle(trip.vehicle)}
            trailing={<Plate plate={trip.vehicle.plate} />}
          />
        </Card>
      )}
      <View className="flex-row">
        <CallButton trip={trip} showsLabel />
        <ChatButton trip={trip} showsLabel />
        <ShareButton trip={trip} showsLabel />
        <ReportButton trip={trip} showsLabel />
      </View>
      {isConfirmingCancel && status === 'arrived' && (
        <ConfirmSheet
          title={t('passenger.live.cancelTitle')}
          message={t('passenger.live.cancelMessage', { name })}
          confirmLabel={t('trips.cancelTrip')}
          dismissLabel={t('trips.keepTrip')}
          onConfirm={() => cancelOwnTrip(trip.id)}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </MapScreen>
  );
}
