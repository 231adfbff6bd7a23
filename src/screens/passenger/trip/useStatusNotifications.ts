import i18next from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Trip } from '../../../api/types';
import { useServices } from '../../../services/AppServices';
import { useTripStore } from '../../../store/trip';
import { formatVehicle, joinParts } from '../../../utils/format';
import { getUnservedText, type StatusText } from './unservedText';

const NOTIFICATION_ID = 'tripStatus';

/** Returns null for a status that the passenger causes or witnesses. */
function getNotificationText(trip: Trip): StatusText | null {
  const { status, counterpart, vehicle } = trip;
  if (status === 'no_driver' || status === 'cancelled_driver') return getUnservedText(trip);
  if (status !== 'accepted' && status !== 'arrived') return null;
  return {
    title: i18next.t(`passenger.live.${status}`, { name: counterpart?.firstName }),
    body: vehicle ? joinParts(formatVehicle(vehicle), vehicle.plate) : '',
  };
}

/** Shows a notification when the trip's status changes while the app is in the background. */
export function useStatusNotifications(): void {
  const { notifications } = useServices();
  useEffect(
    () =>
      useTripStore.subscribe(({ trip }, { trip: previousTrip }) => {
        if (trip?.status === previousTrip?.status) return;
        const text = trip && AppState.currentState === 'background' && getNotificationText(trip);
        if (text) void notifications.show({ id: NOTIFICATION_ID, ...text });
        else void notifications.dismiss(NOTIFICATION_ID);
      }),
    [notifications],
  );
}
