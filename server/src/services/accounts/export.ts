import type { Context } from '../../context.js';
import type { Rating } from '../../database/models/Rating.js';
import type { AccountExport } from '../../schemas/accountExport.js';
import { serializeTripRatings } from '../ratings/ratings.js';
import { serializeOwnReport } from '../reports/ownReports.js';
import type { TripParty } from '../trips/access.js';
import { serializeTripSummary } from '../trips/serializers.js';
import { getAccount } from './account.js';

function indexByTripId(ratings: Rating[]): Map<string, Rating> {
  return new Map(ratings.map((rating) => [rating.tripId, rating]));
}

/** Uses the app's serializers, so that the export reveals nothing that the screens withhold. */
async function exportTrips(
  context: Context,
  userId: string,
  party: TripParty,
): Promise<Pick<AccountExport, 'trips' | 'ratingsGiven' | 'ratingsReceived' | 'messagesSent'>> {
  const { database } = context;
  const trips = await database.Trip.findAll({
    attributes: { exclude: ['routePolyline', 'leg'] },
    where: { [`${party}Id`]: userId },
    order: ['requestedAt'],
  });
  const given = indexByTripId(await database.Rating.findAll({ where: { fromUser: userId } }));
  const received = indexByTripId(await database.Rating.findAll({ where: { toUser: userId } }));
  const tripRatings = trips.map((trip) =>
    serializeTripRatings(context, trip, given.get(trip.id), received.get(trip.id)),
  );
  const messages = await database.ChatMessage.findAll({
    where: { tripId: trips.map((trip) => trip.id), senderId: userId },
    order: ['createdAt'],
  });
  return {
    trips: trips.map((trip) => serializeTripSummary(trip, party)),
    ratingsGiven: tripRatings.flatMap((ratings) => ratings.given ?? []),
    ratingsReceived: tripRatings.flatMap((ratings) => ratings.received ?? []),
    messagesSent: messages.map(({ tripId, text, createdAt }) => ({
      tripId,
      text,
      createdAt: createdAt.toISOString(),
    })),
  };
}

export async function exportAccount(context: Context, userId: string): Promise<AccountExport> {
  const { database, clock } = context;
  const account = await getAccount(context, userId);
  const profile = await database.DriverProfile.findByPk(userId);
  const subscription = await database.Subscription.findOne({ where: { driverId: userId } });
  const payments = await database.query<{ occurredAt: Date; amountMxn: number }>(
    `SELECT occurred_at AS "occurredAt", amount_mxn::float8 AS "amountMxn" FROM billing_events
     WHERE driver_id = $userId AND type = 'paid' ORDER BY occurred_at`,
    { userId },
  );
  const savedPlaces = await database.SavedPlace.findAll({ where: { userId } });
  const reports = await database.Report.findAll({
    where: { reporterId: userId },
    order: ['createdAt'],
  });
  const images = await database.Image.findAll({ where: { ownerId: userId } });
  return {
    exportedAt: clock.now().toISOString(),
    account,
    licenceNo: profile?.licenceNo ?? null,
    subscription: subscription && {
      status: subscription.status,
      currentPeriodEnd: subscription.currentPeriodEnd?.toISOString() ?? null,
      priceMxn: subscription.priceMxn,
    },
    payments: payments.map(({ occurredAt, amountMxn }) => ({
      paidAt: occurredAt.toISOString(),
      amountMxn,
    })),
    savedPlaces: savedPlaces.map(({ kind, label, address, location }) => ({
      kind,
      label,
      address,
      location,
    })),
    ...(await exportTrips(context, userId, account.role === 'driver' ? 'driver' : 'passenger')),
    reports: reports.map(serializeOwnReport),
    images: images.map(({ kind, content }) => ({ kind, jpegBase64: content.toString('base64') })),
  };
}
