import type { Context } from '../../context.js';
import { getTrip } from './access.js';
import { loadTripDetails, serializeTrip } from './serializers.js';

/** Sends the stored state of a trip to both of its parties. */
export async function publishTrip(context: Context, tripId: string): Promise<void> {
  const trip = await getTrip(context, tripId);
  const details = await loadTripDetails(context, trip);
  context.events.publish(trip.passengerId, {
    type: 'trip.updated',
    trip: serializeTrip(trip, details, 'passenger'),
  });
  if (trip.driverId) {
    context.events.publish(trip.driverId, {
      type: 'trip.updated',
      trip: serializeTrip(trip, details, 'driver'),
    });
  }
}
