import { addSeconds, getSecondsBetween } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import type { OfferResponse, TripOffer } from '../../database/models/TripOffer.js';
import { setDriverOffline } from '../drivers/availability.js';
import { clampTime } from '../trips/phoneTime.js';
import { applyTransition } from '../trips/transitions.js';
import { findCandidates } from './candidates.js';
import { serializeOffer } from './offerViews.js';

const RECHECK_INTERVAL_SECONDS = 1;
const MAX_MISSED_OFFER_COUNT = 3;

/** Closes the trip's pending offer and returns it, or returns null when there is none. */
export async function closePendingOffer(
  { database, events }: Context,
  tripId: string,
  response: OfferResponse,
  transaction: Transaction,
): Promise<TripOffer | null> {
  const [, [offer]] = await database.TripOffer.update(
    { response },
    { where: { tripId, response: 'pending' }, returning: true, transaction },
  );
  if (!offer) return null;
  transaction.afterCommit(() =>
    events.publish(offer.driverId, { type: 'offer.closed', offerId: offer.id }),
  );
  return offer;
}

async function expireOffer(
  context: Context,
  tripId: string,
  transaction: Transaction,
): Promise<void> {
  const offer = await closePendingOffer(context, tripId, 'expired', transaction);
  // An offer that the search deadline cut short does not count against its driver.
  if (!offer || getSecondsBetween(offer.sentAt, offer.expiresAt) < RULES.offerTimeoutSeconds) {
    return;
  }
  const [profile] = await context.database.query<{ missedOfferCount: number }>(
    `UPDATE driver_profiles SET missed_offer_count = missed_offer_count + 1
     WHERE user_id = $driverId RETURNING missed_offer_count AS "missedOfferCount"`,
    { driverId: offer.driverId },
    transaction,
  );
  if (profile && profile.missedOfferCount >= MAX_MISSED_OFFER_COUNT) {
    await setDriverOffline(context, offer.driverId, 'missed_offers', transaction);
  }
}

function announceOffer(context: Context, offer: TripOffer, trip: Trip): void {
  const { events, tasks, pushSender } = context;
  events.publish(offer.driverId, { type: 'offer.created', offer: serializeOffer(offer, trip) });
  if (pushSender) {
    tasks.start('sendPush', () =>
      pushSender.sendPush(offer.driverId, { type: 'offer', offerId: offer.id }),
    );
  }
}

async function offerToNearestDriver(
  context: Context,
  trip: Trip,
  previousOffers: TripOffer[],
  transaction: Transaction,
): Promise<TripOffer | null> {
  const { database, clock } = context;
  const { passengerId, pickup, womenOnly } = trip;
  const excludedDriverIds = [
    ...trip.excludedDriverIds,
    ...previousOffers.map((offer) => offer.driverId),
  ];
  for (const { driverId, distanceMeters } of await findCandidates(
    context,
    { passengerId, pickup, womenOnly, excludedDriverIds },
    transaction,
  )) {
    const sentAt = clock.now();
    const expiresAt = clampTime(
      addSeconds(sentAt, RULES.offerTimeoutSeconds),
      sentAt,
      trip.searchDeadlineAt,
    );
    const offer = database.TripOffer.build({
      tripId: trip.id,
      driverId,
      response: 'pending',
      pickupDistanceMeters: distanceMeters,
      sentAt,
      expiresAt,
    });
    // A concurrent search may have just taken this driver; the unique index picks the winner.
    const insertedRows = await database.query(
      `INSERT INTO trip_offers (id, trip_id, driver_id, response, pickup_distance_meters, sent_at, expires_at)
       VALUES ($id, $tripId, $driverId, $response, $pickupDistanceMeters, $sentAt, $expiresAt)
       ON CONFLICT DO NOTHING RETURNING id`,
      offer.get(),
      transaction,
    );
    if (insertedRows.length > 0) {
      transaction.afterCommit(() => announceOffer(context, offer, trip));
      return offer;
    }
  }
  return null;
}

/** Takes the next step of a locked, requested trip: expire its offer, give up, or offer it again. */
export async function advanceSearch(
  context: Context,
  trip: Trip,
  transaction: Transaction,
): Promise<void> {
  const now = context.clock.now();
  const offers = await context.database.TripOffer.findAll({
    where: { tripId: trip.id },
    transaction,
  });
  let pendingOffer = offers.find((offer) => offer.response === 'pending') ?? null;
  if (pendingOffer && pendingOffer.expiresAt <= now) {
    await expireOffer(context, trip.id, transaction);
    pendingOffer = null;
  }
  if (trip.searchDeadlineAt <= now) {
    await applyTransition(
      context,
      trip,
      { status: 'no_driver', actor: 'system', occurredAt: trip.searchDeadlineAt },
      transaction,
    );
    return;
  }
  pendingOffer ??= await offerToNearestDriver(context, trip, offers, transaction);
  // Rechecking while an offer is pending moves on promptly when its driver is set offline.
  const nextDeadlineAt = pendingOffer?.expiresAt ?? trip.searchDeadlineAt;
  await trip.update(
    { nextDispatchAt: clampTime(addSeconds(now, RECHECK_INTERVAL_SECONDS), now, nextDeadlineAt) },
    { transaction },
  );
}
