import type { Schemas, Trip, TripStatus } from '../../api/types';

type WithoutUploadFields<Transition> = Transition extends unknown
  ? Omit<Transition, 'sequence' | 'sentAt'>
  : never;

/** A transition as the driver made it. `occurredAt` is on the phone's clock. */
export type DriverTransition = WithoutUploadFields<Schemas['DriverTransition']>;

export type QueueEntry =
  | { kind: 'ping'; ping: Schemas['Ping'] }
  | { kind: 'transition'; transition: DriverTransition }
  | { kind: 'payment'; payment: Schemas['Payment'] };

export type QueueItem = QueueEntry & {
  /** Orders the items of all trips. */
  index: number;
  tripId: string;
  /** Orders the items of one trip, and lets the server recognize a repeat. */
  sequence: number;
};

export type PingItem = Extract<QueueItem, { kind: 'ping' }>;
export type ActionItem = Exclude<QueueItem, PingItem>;

export const NEXT_STATUSES: Partial<Record<TripStatus, TripStatus>> = {
  accepted: 'arrived',
  arrived: 'in_progress',
  in_progress: 'completed',
};

function applyAction(trip: Trip, action: ActionItem, clockOffsetMs: number): Trip {
  if (action.kind === 'payment') {
    const { payment } = action;
    if (trip.paymentStatus !== 'pending') return trip;
    const cashCollectedMxn = payment.status === 'collected' ? payment.cashCollectedMxn : null;
    return { ...trip, paymentStatus: payment.status, cashCollectedMxn };
  }
  const { status, occurredAt } = action.transition;
  if (status !== NEXT_STATUSES[trip.status]) return trip;
  const serverTime = new Date(Date.parse(occurredAt) + clockOffsetMs).toISOString();
  if (status === 'arrived') return { ...trip, status, arrivedAt: serverTime, legPolyline: null };
  if (status === 'in_progress') {
    return { ...trip, status, startedAt: serverTime, legPolyline: trip.routePolyline };
  }
  return { ...trip, status, endedAt: serverTime, legPolyline: null, paymentStatus: 'pending' };
}

/**
 * Returns the server's `trip` as it will be once `actions` are uploaded. An action that does not
 * follow from the server's status is skipped, so a cancellation on the server wins.
 */
export function projectTrip(trip: Trip, actions: ActionItem[], clockOffsetMs: number): Trip {
  return actions
    .filter((action) => action.tripId === trip.id)
    .reduce((projectedTrip, action) => applyAction(projectedTrip, action, clockOffsetMs), trip);
}
