import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/Rows';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { usePassengerPositionFallback } from '../../../hooks/usePassengerPositionFallback';
import { formatPesos, formatVehicle, getGenderContext } from '../../../utils/format';
import { getStopLabel } from '../../../utils/stops';
import { CancelTripButton } from './CancelTripButton';
import { EtaTile } from './EtaTile';
import { LocationDelayBanner } from './LocationDelayBanner';
import { StartPinRow } from './StartPinRow';

export function LiveView({
  trip,
  status,
}: {
  trip: Trip;
  status: 'accepted' | 'arrived' | 'in_progress';
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counterpart: driver, vehicle, startPin } = trip;
  const title = t(`passenger.live.${status}`, { name: driver?.firstName });
  const subtitles = {
    accepted: t('passenger.live.waitAt', {
      address: getStopLabel(trip.pickup),
      context: getGenderContext(driver?.gender),
    }),
    arrived: t('passenger.live.checkPlate'),
    in_progress: t('passenger.live.headingTo', { address: getStopLabel(trip.dropoff) }),
  };
  useAnnouncement(title);
  useEffect(
    () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    [status],
  );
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
        <>
          <View className="flex-row">
            <CallButton trip={trip} showsLabel />
            <ChatButton trip={trip} showsLabel />
            <ShareButton trip={trip} showsLabel />
            <ReportButton trip={trip} showsLabel />
          </View>
          {status !== 'in_progress' && <CancelTripButton trip={trip} />}
        </>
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
      <RowGroup>
        {driver && vehicle && (
          <View className="py-3">
            <PersonRow
              person={driver}
              detail={formatVehicle(vehicle)}
              trailing={<Plate plate={vehicle.plate} />}
            />
          </View>
        )}
        {startPin !== null && <StartPinRow trip={trip} startPin={startPin} />}
        {status === 'in_progress' && (
          <ListRow
            title={t('passenger.live.changeDestination')}
            subtitle={`${t('passenger.estimate.fare')}: ${formatPesos(trip.fareEstimateMxn)}`}
            requiresConnection
            onPress={() => navigation.navigate('Search', { target: 'newDestination' })}
          />
        )}
      </RowGroup>
    </MapScreen>
  );
}
