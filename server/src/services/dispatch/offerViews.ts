import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import type { TripOffer } from '../../database/models/TripOffer.js';
import type { OfferView } from '../../schemas/trips.js';
import { getTrip } from '../trips/access.js';
import { getZoneCenter, ZONE_RADIUS_METERS } from '../trips/privacy.js';
import { estimateApproach } from './candidates.js';

type OfferFields = Pick<TripOffer, 'id' | 'pickupDistanceMeters' | 'sentAt' | 'expiresAt'>;

/** Before accepting, a driver receives areas and rounded distances, never an address or exact point. */
export function serializeOffer(offer: OfferFields, trip: Trip): OfferView {
  const approach = estimateApproach(offer.pickupDistanceMeters);
  return {
    id: offer.id,
    fareEstimateMxn: trip.fareEstimateMxn,
    womenOnly: trip.womenOnly,
    banknoteMxn: trip.banknoteMxn,
    pickupArea: trip.pickupArea,
    pickupZone: { center: getZoneCenter(trip.pickup), radiusMeters: ZONE_RADIUS_METERS },
    pickupDistanceMeters: approach.distanceMeters,
    pickupEtaSeconds: approach.etaSeconds,
    dropoffArea: trip.dropoffArea,
    tripDistanceMeters: Math.round(trip.estimateDistanceMeters / 100) * 100,
    tripDurationSeconds: Math.round(trip.estimateDurationSeconds / 60) * 60,
    sentAt: offer.sentAt.toISOString(),
    expiresAt: offer.expiresAt.toISOString(),
  };
}

export async function findPendingOffer(
  context: Context,
  driverId: string,
): Promise<OfferView | null> {
  const [offer] = await context.database.queryPrepared<OfferFields & { tripId: string }>({
    name: 'findPendingOffer',
    text: `SELECT id, trip_id AS "tripId", pickup_distance_meters AS "pickupDistanceMeters",
             sent_at AS "sentAt", expires_at AS "expiresAt"
           FROM trip_offers WHERE driver_id = $1 AND response = 'pending' AND expires_at > $2`,
    values: [driverId, context.clock.now()],
  });
  return offer ? serializeOffer(offer, await getTrip(context, offer.tripId)) : null;
}
