import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip, TripStatus } from '../../api/types';
import { CallButton } from '../../components/contact/CallButton';
import { ChatButton } from '../../components/contact/ChatButton';
import { MapScreen } from '../../components/map/MapScreen';
import { SafetyButton } from '../../components/safety/SafetyButton';
import { LiveTripLayers, useLegFocusPoints } from '../../components/trip/LiveTripLayers';
import { PersonRow } from '../../components/trip/PersonRow';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../services/AppServices';
import { sendTransition } from '../../store/driving';
import { getStopLabel } from '../../utils/stops';

const STEPS = ['accepted', 'arrived', 'in_progress', 'completed'] as const;

function StepIndicator({ status }: { status: TripStatus }): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STEPS.findIndex((step) => step === status);
  return (
    <View className="flex-row gap-1.5">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View
            className={`h-1.5 rounded-full ${index <= currentIndex ? 'bg-primary' : 'bg-surfaceMuted'}`}
          />
          <Text
            variant="small"
            color={index === currentIndex ? 'primary' : 'foregroundMuted'}
            numberOfLines={1}
          >
            {t(`driver.steps.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DrivingView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { location: locationService } = useServices();
  const isInProgress = trip.status === 'in_progress';

  async function advanceTrip(): Promise<void> {
    if (trip.status === 'arrived') return sendTransition(trip, { status: 'in_progress' });
    const { location } = await locationService.getCurrentFix();
    return sendTransition(
      trip,
      isInProgress ? { status: 'completed', location } : { status: 'arrived', location },
    );
  }

  return (
    <MapScreen
      focusPoints={useLegFocusPoints(trip)}
      mapContent={<LiveTripLayers trip={trip} />}
      header={
        <View className="gap-0.5 rounded-card bg-ink p-4">
          <Text variant="label" color="accent">
            {t(isInProgress ? 'driver.dropOffAt' : 'driver.pickUpAt')}
          </Text>
          <Text variant="buttonLarge" color="onInk" numberOfLines={2}>
            {getStopLabel(isInProgress ? trip.dropoff : trip.pickup)}
          </Text>
        </View>
      }
      footer={
        <Button
          label={t(
            isInProgress
              ? 'driver.end'
              : trip.status === 'arrived'
                ? 'driver.start'
                : 'driver.arrive',
          )}
          isLarge
          onPress={advanceTrip}
        />
      }
    >
      <StepIndicator status={trip.status} />
      {trip.counterpart && (
        <PersonRow
          person={trip.counterpart}
          trailing={
            <View className="flex-row gap-2">
              <CallButton trip={trip} />
              <ChatButton trip={trip} />
              <SafetyButton trip={trip} variant="icon" />
            </View>
          }
        />
      )}
    </MapScreen>
  );
}
