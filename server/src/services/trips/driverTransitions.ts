import { getSecondsBetween } from '../../config/clock.js';
import { RULES } from '../../config/rules.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip } from '../../database/models/Trip.js';
import { ConflictError, UnprocessableError } from '../../errors/AppError.js';
import { getDistanceMeters, type Coordinates } from '../../geo/coordinates.js';
import type { DriverTransition } from '../../schemas/driving.js';
import { openReport } from '../reports/openReport.js';
import { getOwnTrip, getTrip } from './access.js';
import { calculateCompletion } from './completion.js';
import { clampTime, correctPhoneTime } from './phoneTime.js';
import { getLastSequence } from './sequence.js';
import { verifyStartPin } from './startPin.js';
import {
  applyTransition,
  assertTransitionIsLegal,
  getLastTransitionTime,
  type TripChanges,
} from './transitions.js';

function assertNearPickup(trip: Trip, location: Coordinates): void {
  const distanceMeters = Math.round(getDistanceMeters(location, trip.pickup));
  const maxDistanceMeters = RULES.arrivalRadiusMeters;
  if (distanceMeters > maxDistanceMeters) {
    throw new UnprocessableError(
      'too_far_from_pickup',
      `Driver is ${distanceMeters} m from pickup; maxDistanceMeters is ${maxDistanceMeters}`,
      { distanceMeters, maxDistanceMeters },
    );
  }
}

function assertNoShowWaitElapsed(trip: Trip, occurredAt: Date): void {
  const waitedSeconds = trip.arrivedAt
    ? Math.floor(getSecondsBetween(trip.arrivedAt, occurredAt))
    : 0;
  if (waitedSeconds < RULES.noShowWaitSeconds) {
    throw new UnprocessableError(
      'no_show_too_early',
      `Driver waited ${waitedSeconds} s; noShowWaitSeconds is ${RULES.noShowWaitSeconds}`,
      { waitMinutes: RULES.noShowWaitSeconds / 60 },
    );
  }
}

/** Checks the rule of the target status and returns the columns that change with it. */
async function prepareChanges(
  context: Context,
  trip: Trip,
  transition: DriverTransition,
  occurredAt: Date,
): Promise<TripChanges> {
  switch (transition.status) {
    case 'arrived':
      assertNearPickup(trip, transition.location);
      return { leg: null };
    case 'in_progress':
      await verifyStartPin(context, trip, transition.startPin);
      return { startPin: null };
    case 'completed':
      return calculateCompletion(context, trip, occurredAt, transition.location ?? null);
    case 'cancelled_driver':
      if (transition.reason === 'no_show') assertNoShowWaitElapsed(trip, occurredAt);
      return { cancelReason: transition.reason };
  }
}

/** Returns false for a repeat of an applied transition, and rejects an illegal or out-of-order one. */
async function isNewTransition(
  context: Context,
  trip: Trip,
  { status, sequence }: DriverTransition,
  transaction?: Transaction,
): Promise<boolean> {
  const appliedTransition = await context.database.TripTransition.findOne({
    where: { tripId: trip.id, status, sequence },
    transaction,
  });
  if (appliedTransition) return false;
  assertTransitionIsLegal(trip, status);
  const lastSequence = await getLastSequence(context, trip.id, transaction);
  if (sequence <= lastSequence) {
    throw new ConflictError(
      'out_of_order',
      `sequence ${sequence} is not above lastSequence ${lastSequence}`,
      { lastSequence },
    );
  }
  return true;
}

/** The passenger or an agent cancelled while the driver was offline, yet the driver started the trip. */
async function reportStartAfterCancellation(
  context: Context,
  driverId: string,
  tripId: string,
): Promise<void> {
  await context.database.runTransaction((transaction) =>
    openReport(
      context,
      {
        tripId,
        reporterId: driverId,
        source: 'started_after_cancellation',
        category: 'fare',
        text: '',
      },
      transaction,
    ),
  );
}

async function applyTransitionOnce(
  context: Context,
  driverId: string,
  tripId: string,
  transition: DriverTransition,
): Promise<Trip> {
  const now = context.clock.now();
  const { status, sequence } = transition;
  const trip = await getOwnTrip(context, driverId, tripId);
  if (!(await isNewTransition(context, trip, transition))) return getTrip(context, tripId);

  const occurredAt = clampTime(
    correctPhoneTime(transition.occurredAt, transition.sentAt, now),
    getLastTransitionTime(trip),
    now,
  );
  const changes = await prepareChanges(context, trip, transition, occurredAt);

  return context.database.runTransaction(async (transaction) => {
    const lockedTrip = await getTrip(context, tripId, transaction);
    if (await isNewTransition(context, lockedTrip, transition, transaction)) {
      // Read under the lock, since the passenger may have changed the destination meanwhile.
      if (status === 'in_progress') {
        changes.leg = {
          polyline: lockedTrip.routePolyline,
          durationSeconds: lockedTrip.estimateDurationSeconds,
        };
      }
      await applyTransition(
        context,
        lockedTrip,
        { status, actor: 'driver', occurredAt, sequence, changes },
        transaction,
      );
    }
    return lockedTrip;
  });
}

/** Applies a driver's transition at the time it happened. A repeat returns the trip unchanged. */
export async function applyDriverTransition(
  context: Context,
  driverId: string,
  tripId: string,
  transition: DriverTransition,
): Promise<Trip> {
  try {
    return await applyTransitionOnce(context, driverId, tripId, transition);
  } catch (error) {
    const currentStatus = error instanceof ConflictError ? error.details.currentStatus : null;
    const isCancelled =
      currentStatus === 'cancelled_passenger' || currentStatus === 'cancelled_driver';
    if (isCancelled && transition.status === 'in_progress') {
      await reportStartAfterCancellation(context, driverId, tripId);
    }
    throw error;
  }
}
