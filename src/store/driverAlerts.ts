import i18next from 'i18next';
import type { Offer, Trip } from '../api/types';
import type { LocalNotification, NotificationService } from '../services/NotificationService';
import { formatDistance, formatPesos, joinParts } from '../utils/format';
import { getStopLabel } from '../utils/stops';
import { useOfferStore } from './offer';
import { useSessionStore } from './session';
import { useTrackingStore } from './tracking';
import { useTripStore } from './trip';

type NotificationText = Omit<LocalNotification, 'id'>;

const END_TRIP_NOTIFICATION_ID = 'endTrip';

function describeOffer(offer: Offer): NotificationText {
  return {
    title: `${i18next.t('driver.offer.title')}: ${formatPesos(offer.fareEstimateMxn)}`,
    body: joinParts(
      offer.womenOnly && i18next.t('trips.womenOnly'),
      offer.pickupArea,
      formatDistance(offer.pickupDistanceMeters),
    ),
  };
}

function describeTripChange(trip: Trip, previousTrip: Trip): NotificationText | null {
  if (trip.status === 'cancelled_passenger' && previousTrip.status !== trip.status) {
    return { title: i18next.t('driver.cancelled'), body: i18next.t('driver.cancelledHint') };
  }
  if (trip.destinationChangedAt !== previousTrip.destinationChangedAt) {
    return { title: i18next.t('driver.alerts.newDestination'), body: getStopLabel(trip.dropoff) };
  }
  return null;
}

/**
 * Raises a notification for what a driver who is in another app must not miss. The offer store
 * takes each offer once, however many transports deliver it. Returns a function that unsubscribes.
 */
export function subscribeToDriverAlerts(notifications: NotificationService): () => void {
  const unsubscribers = [
    useOfferStore.subscribe(({ offer }, { offer: previousOffer }) => {
      if (offer?.id === previousOffer?.id) return;
      if (previousOffer) void notifications.dismiss(previousOffer.id);
      if (offer) void notifications.show({ id: offer.id, ...describeOffer(offer) });
    }),
    useTripStore.subscribe(({ trip }, { trip: previousTrip }) => {
      const isDriver = useSessionStore.getState().account?.role === 'driver';
      if (!isDriver || !previousTrip) return;
      if (trip?.id !== previousTrip.id) return void notifications.dismiss(previousTrip.id);
      const text = describeTripChange(trip, previousTrip);
      if (text) void notifications.show({ id: trip.id, ...text });
    }),
    useTrackingStore.subscribe(({ isStayingAtDestination }, previousState) => {
      if (isStayingAtDestination === previousState.isStayingAtDestination) return;
      if (!isStayingAtDestination) return void notifications.dismiss(END_TRIP_NOTIFICATION_ID);
      void notifications.show({
        id: END_TRIP_NOTIFICATION_ID,
        title: i18next.t('driver.alerts.atDestination'),
        body: i18next.t('driver.atDestination'),
      });
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
