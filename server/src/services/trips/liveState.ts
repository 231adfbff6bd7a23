import type { Context } from '../../context.js';
import type { LiveState } from '../../schemas/trips.js';
import { findPendingOffer } from '../dispatch/offerViews.js';
import { findActiveTrip, type TripParty } from './access.js';
import { loadTripView } from './serializers.js';

/**
 * Returns what a phone needs to resume: the active trip and the pending offer. Without an active
 * trip it returns `knownTripId`, so that the phone learns how the trip it was following ended.
 */
export async function getLiveState(
  context: Context,
  userId: string,
  party: TripParty,
  knownTripId?: string,
): Promise<LiveState> {
  const { database, clock } = context;
  const activeTrip = await findActiveTrip(context, userId, party);
  const trip =
    activeTrip ??
    (knownTripId
      ? await database.Trip.findOne({ where: { id: knownTripId, [`${party}Id`]: userId } })
      : null);
  return {
    trip: trip && (await loadTripView(context, trip, userId)),
    offer: party === 'driver' && !activeTrip ? await findPendingOffer(context, userId) : null,
    serverTime: clock.now().toISOString(),
  };
}
