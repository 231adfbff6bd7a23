import type { Context } from '../../context.js';
import { createPage, type Page, type PageQuery } from '../../schemas/common.js';
import type {
  SupportTrip,
  SupportTripsQuery,
  SupportTripSummary,
} from '../../schemas/support/trips.js';
import type { TripSummary } from '../../schemas/trips.js';
import { getTrip } from '../trips/access.js';
import { listTrips } from '../trips/history.js';
import { loadTripDetails, serializeTrip, serializeTripSummary } from '../trips/serializers.js';
import { getUser, serializePersonSummary } from './people.js';
import { getStuckBefore, loadTripFlags, TRIP_FILTER_SQL } from './tripFlags.js';

async function addTripFlags(
  context: Context,
  { items, nextCursor }: Page<TripSummary>,
): Promise<Page<SupportTripSummary>> {
  const getFlags = await loadTripFlags(
    context,
    items.map((trip) => trip.id),
  );
  return { items: items.map((trip) => ({ ...trip, ...getFlags(trip.id) })), nextCursor };
}

/** Lists the trips that match `filter`, newest first. */
export async function listSupportTrips(
  context: Context,
  { filter, cursor, limit }: SupportTripsQuery,
): Promise<Page<SupportTripSummary>> {
  const { sequelize, Trip } = context.database;
  const trips = await sequelize.query(
    `SELECT * FROM trips WHERE ${TRIP_FILTER_SQL[filter]}
       AND ($cursor::uuid IS NULL OR (requested_at, id) < (SELECT requested_at, id FROM trips WHERE id = $cursor))
     ORDER BY requested_at DESC, id DESC LIMIT $limit + 1`,
    {
      model: Trip,
      mapToModel: true,
      bind: { stuckBefore: getStuckBefore(context), cursor: cursor ?? null, limit },
    },
  );
  const summaries = trips.map((trip) => serializeTripSummary(trip, 'agent'));
  return addTripFlags(context, createPage(summaries, limit));
}

export async function listPersonTrips(
  context: Context,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<SupportTripSummary>> {
  const user = await getUser(context, userId);
  const party = user.role === 'driver' ? 'driver' : 'passenger';
  return addTripFlags(
    context,
    await listTrips(context, { ...pageQuery, userId: user.id, party, audience: 'agent' }),
  );
}

export async function getSupportTrip(context: Context, tripId: string): Promise<SupportTrip> {
  const { ChatMessage, DriverProfile } = context.database;
  const trip = await getTrip(context, tripId);
  const [details, getFlags, driverProfile, messages] = await Promise.all([
    loadTripDetails(context, trip),
    loadTripFlags(context, [trip.id]),
    trip.driverId ? DriverProfile.findByPk(trip.driverId) : null,
    ChatMessage.findAll({ where: { tripId }, order: ['sequence'] }),
  ]);
  return {
    ...serializeTrip(trip, details, 'agent'),
    ...getFlags(trip.id),
    passenger: serializePersonSummary(details.passenger, null),
    driver: details.driver && serializePersonSummary(details.driver, driverProfile),
    distanceMethod: trip.distanceMethod,
    messages: messages.map(({ id, senderId, text, createdAt }) => ({
      id,
      senderId,
      text,
      createdAt: createdAt.toISOString(),
    })),
  };
}
