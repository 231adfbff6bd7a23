import { addSeconds, SECONDS_PER_DAY } from '../../config/clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Rating } from '../../database/models/Rating.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError } from '../../errors/AppError.js';
import { publishChange } from '../../realtime/invalidation.js';
import type { NewRating, RatingView, TripRatings } from '../../schemas/ratings.js';
import { getOwnTrip, ROW_LOCK } from '../trips/access.js';
import { blockPair } from './blockPair.js';

const RATING_WINDOW_DAYS = 7;

/** Returns the last moment to rate `trip`, or null when it cannot be rated now. */
function findRatingDeadline({ clock }: Context, trip: Trip): Date | null {
  if (trip.status !== 'completed' || !trip.endedAt) return null;
  const deadline = addSeconds(trip.endedAt, RATING_WINDOW_DAYS * SECONDS_PER_DAY);
  return clock.now() <= deadline ? deadline : null;
}

function serializeRating({ tripId, stars, comment, createdAt }: Rating): RatingView {
  return { tripId, stars, comment, createdAt: createdAt.toISOString() };
}

/** A received rating stays hidden while its recipient could still rate in retaliation. */
export function serializeTripRatings(
  context: Context,
  trip: Trip,
  given: Rating | undefined,
  received: Rating | undefined,
): TripRatings {
  const deadline = findRatingDeadline(context, trip);
  const canRate = deadline !== null && !given;
  return {
    canRate,
    closesAt: deadline?.toISOString() ?? null,
    given: given ? serializeRating(given) : null,
    received: received && !canRate ? serializeRating(received) : null,
  };
}

export async function getTripRatings(
  context: Context,
  userId: string,
  tripId: string,
): Promise<TripRatings> {
  const trip = await getOwnTrip(context, userId, tripId);
  const ratings = await context.database.Rating.findAll({ where: { tripId } });
  return serializeTripRatings(
    context,
    trip,
    ratings.find((rating) => rating.fromUser === userId),
    ratings.find((rating) => rating.toUser === userId),
  );
}

async function updateRatingAverage(
  { database }: Context,
  userId: string,
  transaction: Transaction,
): Promise<void> {
  // Locking first lets the next statement see a rating that another trip has just committed.
  await database.User.findByPk(userId, { attributes: ['id'], lock: ROW_LOCK, transaction });
  await database.query(
    `UPDATE users SET (rating_avg, rating_count) =
       (SELECT round(avg(stars), 2), count(*) FROM ratings WHERE to_user = $userId)
     WHERE id = $userId`,
    { userId },
    transaction,
  );
}

export function rateTrip(
  context: Context,
  fromUser: string,
  tripId: string,
  { stars, comment }: NewRating,
): Promise<void> {
  const { database, clock } = context;
  return database.runTransaction(async (transaction) => {
    const trip = await getOwnTrip(context, fromUser, tripId, transaction);
    const toUser = fromUser === trip.passengerId ? trip.driverId : trip.passengerId;
    if (trip.status !== 'completed' || !toUser) {
      throw new ConflictError('trip_not_completed', `Trip status is ${trip.status}`);
    }
    if (await database.Rating.findOne({ where: { tripId, fromUser }, transaction })) {
      throw new ConflictError('already_rated', 'The user has already rated this trip');
    }
    if (!findRatingDeadline(context, trip)) {
      throw new ConflictError(
        'rating_window_closed',
        `The trip ended more than ${RATING_WINDOW_DAYS} days ago`,
        { windowDays: RATING_WINDOW_DAYS },
      );
    }

    await database.Rating.create(
      { tripId, fromUser, toUser, stars, comment: comment || null, createdAt: clock.now() },
      { transaction },
    );
    await updateRatingAverage(context, toUser, transaction);
    if (stars === 1) await blockPair(context, trip, transaction);
    publishChange(context, toUser, 'account', transaction);
    publishChange(context, toUser, 'trips', transaction);
  });
}
