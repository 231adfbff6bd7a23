import type { Context } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/AppError.js';
import type { NewSavedPlace, PlaceShortcuts } from '../../schemas/places.js';

const MAX_OTHER_PLACE_COUNT = 20;
const RECENT_PLACE_COUNT = 5;
const RECENT_TRIP_COUNT = 30;

/** Returns a passenger's saved places, and the recent destinations that are not among them. */
export async function getPlaceShortcuts(
  { database }: Context,
  userId: string,
): Promise<PlaceShortcuts> {
  const [savedPlaces, trips] = await Promise.all([
    database.SavedPlace.findAll({ where: { userId }, order: ['createdAt', 'id'] }),
    database.Trip.findAll({
      attributes: ['dropoff', 'dropoffAddress'],
      where: { passengerId: userId },
      order: [['requestedAt', 'DESC']],
      limit: RECENT_TRIP_COUNT,
    }),
  ]);
  const recent = trips
    .map((trip) => ({ address: trip.dropoffAddress, location: trip.dropoff }))
    .filter(
      (stop, index, stops) => stops.findIndex(({ address }) => address === stop.address) === index,
    )
    .filter((stop) => !savedPlaces.some(({ address }) => address === stop.address));
  return {
    saved: savedPlaces.map(({ id, kind, label, address, location }) => ({
      id,
      kind,
      label,
      stop: { address, location },
    })),
    recent: recent.slice(0, RECENT_PLACE_COUNT),
  };
}

/** Saves a place, replacing the previous home, the previous work, or another place with its label. */
export function savePlace(
  { database, clock }: Context,
  userId: string,
  { kind, label: typedLabel, stop }: NewSavedPlace,
): Promise<void> {
  const label = kind === 'other' ? (typedLabel ?? stop.address) : null;
  return database.runTransaction(async (transaction) => {
    await database.acquireLock(`saved-places:${userId}`, transaction);
    await database.SavedPlace.destroy({ where: { userId, kind, label }, transaction });
    const placeCount = await database.SavedPlace.count({ where: { userId, kind }, transaction });
    if (placeCount >= MAX_OTHER_PLACE_COUNT) {
      throw new ConflictError(
        'too_many_saved_places',
        `placeCount reached ${MAX_OTHER_PLACE_COUNT}`,
        { maxCount: MAX_OTHER_PLACE_COUNT },
      );
    }
    await database.SavedPlace.create(
      { userId, kind, label, ...stop, createdAt: clock.now() },
      { transaction },
    );
  });
}

export async function deleteSavedPlace(
  { database }: Context,
  userId: string,
  placeId: string,
): Promise<void> {
  const deletedCount = await database.SavedPlace.destroy({ where: { id: placeId, userId } });
  if (deletedCount === 0) throw new NotFoundError('Saved place');
}
