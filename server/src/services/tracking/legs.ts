import type { Context } from '../../context.js';
import type { Trip } from '../../database/models/Trip.js';
import { AppError } from '../../errors/AppError.js';
import { encodePolyline, getDistanceMeters, type Coordinates } from '../../geo/coordinates.js';
import { getTrip } from '../trips/access.js';
import { updateTrip } from '../trips/transitions.js';

function getLegTarget(trip: Trip): Coordinates | null {
  if (trip.status === 'accepted') return trip.pickup;
  return trip.status === 'in_progress' ? trip.dropoff : null;
}

/** Routes from `origin` to the trip's current target and stores the result as its leg. */
export async function routeCurrentLeg(
  context: Context,
  tripId: string,
  origin: Coordinates,
): Promise<void> {
  const target = getLegTarget(await getTrip(context, tripId));
  if (!target) return;
  const route = await context.router.findRoute(origin, target).catch((error: unknown) => {
    // Off the road network the trip continues on its previous leg.
    if (error instanceof AppError) return null;
    throw error;
  });
  if (!route) return;
  await context.database.runTransaction(async (transaction) => {
    const trip = await getTrip(context, tripId, transaction);
    const currentTarget = getLegTarget(trip);
    if (!currentTarget || getDistanceMeters(currentTarget, target) > 0) return;
    await updateTrip(
      context,
      trip,
      { leg: { polyline: encodePolyline(route.path), durationSeconds: route.durationSeconds } },
      transaction,
    );
  });
}
