import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { defineInstanceState, type Context } from '../../context.js';
import { RateLimitError } from '../../errors/AppError.js';
import { getDistanceMeters, snapToGrid, type Coordinates } from '../../geo/coordinates.js';
import type { NearbyCars } from '../../schemas/places.js';
import { estimateApproach, findCandidates } from '../dispatch/candidates.js';
import { assertMayRequestWomenOnly } from '../trips/womenOnly.js';

const MAX_CAR_COUNT = 6;
const CAR_CELL_DEGREES = 0.0015;
const HEADING_STEP_DEGREES = 45;

/** About 2 km, so that moving the query point cannot locate a woman driver. */
const WOMEN_QUERY_CELL_DEGREES = 0.02;

const getWomenQueryLimiter = defineInstanceState(
  () => new RateLimiterMemory({ points: 10, duration: 300 }),
);

/** Returns one anonymous car for each grid cell. The ETA uses the cell too, so it reveals no more. */
export async function findNearbyCars(
  context: Context,
  passengerId: string,
  pickup: Coordinates,
): Promise<NearbyCars> {
  const candidates = await findCandidates(context, {
    passengerId,
    pickup,
    womenOnly: false,
    excludedDriverIds: [],
  });
  const cars = candidates
    .map(({ location, heading }) => ({
      location: snapToGrid(location, CAR_CELL_DEGREES),
      heading:
        heading === null ? null : Math.floor(heading / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES,
    }))
    .filter(
      ({ location }, index, allCars) =>
        allCars.findIndex((car) => getDistanceMeters(car.location, location) === 0) === index,
    )
    .slice(0, MAX_CAR_COUNT);
  const [nearestCar] = cars;
  return {
    cars,
    pickupEtaSeconds: nearestCar
      ? estimateApproach(getDistanceMeters(nearestCar.location, pickup)).etaSeconds
      : null,
  };
}

export async function hasWomenDriversNearby(
  context: Context,
  passengerId: string,
  location: Coordinates,
): Promise<boolean> {
  assertMayRequestWomenOnly(
    await context.database.User.findByPk(passengerId, { rejectOnEmpty: true }),
  );
  await getWomenQueryLimiter(context)
    .consume(passengerId)
    .catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new RateLimitError('women driver queries', Math.ceil(msBeforeNext / 1000));
    });
  const pickup = snapToGrid(location, WOMEN_QUERY_CELL_DEGREES);
  const candidates = await findCandidates(context, {
    passengerId,
    pickup,
    womenOnly: true,
    excludedDriverIds: [],
  });
  return candidates.length > 0;
}
