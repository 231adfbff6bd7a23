import { LocateFixed } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '../../../api/types';
import { CallButton } from '../../../components/contact/CallButton';
import { ChatButton } from '../../../components/contact/ChatButton';
import { OwnCarMarker } from '../../../components/driver/OwnCarMarker';
import { MapScreen } from '../../../components/map/MapScreen';
import { RouteLine, usePath } from '../../../components/map/RouteLine';
import { StopMarker } from '../../../components/map/StopMarker';
import { ReportButton } from '../../../components/safety/ReportButton';
import { SafetyButton } from '../../../components/safety/SafetyButton';
import { useLegFocusPoints } from '../../../components/trip/LiveTripLayers';
import { PersonRow } from '../../../components/trip/PersonRow';
import { IconButton } from '../../../components/ui/IconButton';
import { StepActions } from './StepActions';
import { StepIndicator } from './StepIndicator';
import { TargetCard } from './TargetCard';
import { TripNotices } from './TripNotices';
import { useLegProgress } from './useLegProgress';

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
        <View className="flex-row gap-2.5">
          <ReportButton trip={trip} />
          <IconButton
            icon={LocateFixed}
            label={t('driver.recenter')}
            variant="floating"
            onPress={recenterMap}
          />
        </View>
      }
      footer={<StepActions key={trip.status} trip={trip} />}
    >
      <StepIndicator status={trip.status} />
      {trip.counterpart && (
        <PersonRow
          person={trip.counterpart}
          trailing={
            <View className="flex-row gap-1.5">
              <CallButton trip={trip} />
              <ChatButton trip={trip} />
              <SafetyButton trip={trip} variant="icon" />
            </View>
          }
        />
      )}
      <TripNotices trip={trip} />
    </MapScreen>
  );
}
