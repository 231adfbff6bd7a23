import type { InferAttributes } from 'sequelize';
import type { Context } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import type { Trip, TripStatus } from '../../database/models/Trip.js';
import type { TripActor } from '../../database/models/TripTransition.js';
import { ConflictError } from '../../errors/AppError.js';
import { isActiveStatus } from './access.js';
import { publishTrip } from './publish.js';

export type TripChanges = Partial<InferAttributes<Trip>>;
type TargetStatus = Exclude<TripStatus, 'requested'>;

interface TransitionRule {
  from: TripStatus[];
  timestamp: 'acceptedAt' | 'arrivedAt' | 'startedAt' | 'endedAt';
}

/** Every legal status change, by target status. */
const TRANSITION_RULES: Record<TargetStatus, TransitionRule> = {
  accepted: { from: ['requested'], timestamp: 'acceptedAt' },
  arrived: { from: ['accepted'], timestamp: 'arrivedAt' },
  in_progress: { from: ['arrived'], timestamp: 'startedAt' },
  completed: { from: ['in_progress'], timestamp: 'endedAt' },
  cancelled_passenger: { from: ['requested', 'accepted', 'arrived'], timestamp: 'endedAt' },
  cancelled_driver: { from: ['accepted', 'arrived'], timestamp: 'endedAt' },
  no_driver: { from: ['requested'], timestamp: 'endedAt' },
};

interface Transition {
  status: TargetStatus;
  actor: TripActor;
  occurredAt: Date;
  sequence?: number;
  changes?: TripChanges;
}

export function getLastTransitionTime(trip: Trip): Date {
  return trip.endedAt ?? trip.startedAt ?? trip.arrivedAt ?? trip.acceptedAt ?? trip.requestedAt;
}

export function assertTransitionIsLegal(trip: Trip, status: TargetStatus): void {
  if (!TRANSITION_RULES[status].from.includes(trip.status)) {
    throw new ConflictError(
      'illegal_transition',
      `Transition from ${trip.status} to ${status} is not allowed`,
      { currentStatus: trip.status },
    );
  }
}

/** Saves `changes` to a locked trip under a new version, and tells its parties after the commit. */
export async function updateTrip(
  context: Context,
  trip: Trip,
  changes: TripChanges,
  transaction: Transaction,
): Promise<void> {
  await trip.update({ ...changes, version: trip.version + 1 }, { transaction });
  transaction.afterCommit(() =>
    context.tasks.start('publishTrip', () => publishTrip(context, trip.id)),
  );
}

/** The only function that changes a trip's status. `trip` must be locked in `transaction`. */
export async function applyTransition(
  context: Context,
  trip: Trip,
  { status, actor, occurredAt, sequence, changes }: Transition,
  transaction: Transaction,
): Promise<void> {
  assertTransitionIsLegal(trip, status);
  await context.database.TripTransition.create(
    { tripId: trip.id, status, previousStatus: trip.status, actor, sequence, occurredAt },
    { transaction },
  );
  const cleanup = isActiveStatus(status) ? {} : { leg: null, startPin: null };
  await updateTrip(
    context,
    trip,
    { ...changes, ...cleanup, status, [TRANSITION_RULES[status].timestamp]: occurredAt },
    transaction,
  );
}
