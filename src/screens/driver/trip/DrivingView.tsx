import { LocateFixed } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DriverPosition, Schemas, Trip } from '../../../api/types';
import { CallButton } from '../../../components/contact/CallButton';
import { ChatButton } from '../../../components/contact/ChatButton';
import { OwnCarMarker } from '../../../components/driver/OwnCarMarker';
import { MapScreen } from '../../../components/map/MapScreen';
import { RouteLine, usePath } from '../../../components/map/RouteLine';
import { StopMarker } from '../../../components/map/StopMarker';
import { SafetyButton } from '../../../components/safety/SafetyButton';
import { useLegFocusPoints } from '../../../components/trip/LiveTripLayers';
import { PersonRow } from '../../../components/trip/PersonRow';
import { IconButton } from '../../../components/ui/IconButton';
import { useServerNow } from '../../../hooks/useServerNow';
import { useIsConnected } from '../../../store/connection';
import { usePositionStore } from '../../../store/trip';
import { formatDuration, formatTimer } from '../../../utils/format';
import { StepActions } from './StepActions';
import { StepIndicator } from './StepIndicator';
import { TargetCard } from './TargetCard';
import { TripNotices } from './TripNotices';

/** The server's progress along the current leg, or null while it still describes the previous one. */
function useLegProgress({ startedAt }: Trip): DriverPosition | null {
  return usePositionStore(({ position }) =>
    position && (startedAt === null || position.recordedAt > startedAt) ? position : null,
  );
}

function LegLayers({ trip }: { trip: Trip }): ReactElement {
  const target = trip.status === 'in_progress' ? 'dropoff' : 'pickup';
  return (
    <>
      <RouteLine
        path={usePath(trip.legPolyline)}
        remainingMeters={useLegProgress(trip)?.remainingMeters}
      />
      <StopMarker kind={target} location={trip[target].location} />
      <OwnCarMarker />
    </>
  );
}

/** The passenger, with the time to the target, or the time waited at the pickup. */
function PassengerRow({
  trip,
  passenger,
}: {
  trip: Trip;
  passenger: Schemas['Counterpart'];
}): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const isConnected = useIsConnected();
  const etaSeconds = useLegProgress(trip)?.etaSeconds ?? null;

  function getTimeLabel(): string | null {
    if (trip.status === 'arrived' && trip.arrivedAt)
      return t('driver.waiting', { time: formatTimer((now - Date.parse(trip.arrivedAt)) / 1000) });
    if (etaSeconds === null || !isConnected) return null;
    return t('driver.eta', { duration: formatDuration(etaSeconds) });
  }

  return (
    <PersonRow
      person={passenger}
      detail={getTimeLabel()}
      trailing={
        <View className="flex-row gap-1.5">
          <CallButton trip={trip} />
          <ChatButton trip={trip} />
          <SafetyButton trip={trip} variant="icon" />
        </View>
      }
    />
  );
}

export function DrivingView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const [focusKey, setFocusKey] = useState(0);
  const recenterMap = (): void => setFocusKey(focusKey + 1);
  return (
    <MapScreen
      focusPoints={useLegFocusPoints(trip)}
      focusKey={focusKey}
      mapContent={<LegLayers trip={trip} />}
      header={<TargetCard trip={trip} onUseMap={recenterMap} />}
      floatingAction={
        <IconButton
          icon={LocateFixed}
          label={t('driver.recenter')}
          variant="floating"
          onPress={recenterMap}
        />
      }
      footer={<StepActions key={trip.status} trip={trip} />}
    >
      <StepIndicator status={trip.status} />
      {trip.counterpart && <PassengerRow trip={trip} passenger={trip.counterpart} />}
      <TripNotices trip={trip} />
    </MapScreen>
  );
}
