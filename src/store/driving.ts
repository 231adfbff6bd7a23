import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import * as drivingApi from '../api/driving';
import { queryClient } from '../api/queryClient';
import type { Schemas, Trip } from '../api/types';
import { useConnectionStore } from './connection';
import { refreshLiveState } from './liveState';
import {
  NEXT_STATUSES,
  projectTrip,
  type ActionItem,
  type DriverTransition,
  type QueueItem,
} from './queue/items';
import { recordRejection } from './queue/rejections';
import { openStoredQueue, type StoredQueue } from './queue/storedQueue';
import { createQueueUploader, type QueueUploader, type UploadListener } from './queue/uploader';
import { onSessionEnd, useSessionStore } from './session';
import { applyTrip, useTripStore } from './trip';

interface QueueState {
  /** The transitions and payments that await upload, or null until the queue has loaded. */
  actions: ActionItem[] | null;
}

export const useQueueStore = create<QueueState>(() => ({ actions: null }));

type AccountQueue = StoredQueue & QueueUploader;

let accountQueue: Promise<AccountQueue> | null = null;

const uploadListener: UploadListener = {
  onTrip(trip) {
    applyTrip(trip);
    // The driver may have left the trip's screens before its end was uploaded.
    if (trip.status !== 'completed') return;
    for (const resource of ['trips', 'earnings']) {
      void queryClient.invalidateQueries({ queryKey: [resource] });
    }
  },
  async onTripVersion(tripId, tripVersion) {
    const { trip } = useTripStore.getState();
    if (trip?.id === tripId && tripVersion > trip.version) await refreshLiveState();
  },
  async onRejection(action, error) {
    if (action.kind === 'transition') recordRejection(action.transition, error);
    // A trip that the driver ended offline returns to the screen if the server still has it active.
    if (useTripStore.getState().dismissedTripId === action.tripId) {
      useTripStore.setState({ dismissedTripId: null });
    }
    await refreshLiveState().catch(() => undefined);
  },
};

function publishActions(items: QueueItem[]): void {
  const actions = items.filter((item) => item.kind !== 'ping');
  if (!shallow(actions, useQueueStore.getState().actions)) useQueueStore.setState({ actions });
}

async function openAccountQueue(accountId: string): Promise<AccountQueue> {
  const queue = await openStoredQueue(AsyncStorage, accountId, publishActions);
  if (useSessionStore.getState().account?.id === accountId) publishActions(queue.getItems());
  return { ...queue, ...createQueueUploader(queue, drivingApi, uploadListener) };
}

/** Returns the signed-in account's queue, or null when signed out. */
export async function loadQueue(): Promise<AccountQueue | null> {
  const { account } = useSessionStore.getState();
  return account && (accountQueue ??= openAccountQueue(account.id));
}

export async function replayQueue(): Promise<void> {
  const queue = await loadQueue();
  const head = queue?.getItems()[0];
  if (!queue || !head) return;
  // After a new sign-in, the trip has to be on screen before its end is uploaded, to collect its fare.
  const { trip, dismissedTripId } = useTripStore.getState();
  if (!trip && head.tripId !== dismissedTripId) await refreshLiveState().catch(() => undefined);
  await queue.replay();
}

function combineTrip(trip: Trip | null, actions: ActionItem[] | null): Trip | null {
  const { clockOffsetMs } = useConnectionStore.getState();
  return trip && actions && projectTrip(trip, actions, clockOffsetMs);
}

/** The trip as the driver sees it: the server's copy plus the queued actions. */
export function getDriverTrip(): Trip | null {
  return combineTrip(useTripStore.getState().trip, useQueueStore.getState().actions);
}

export function useDriverTrip(): Trip | null {
  const trip = useTripStore((state) => state.trip);
  const actions = useQueueStore((state) => state.actions);
  return useMemo(() => combineTrip(trip, actions), [trip, actions]);
}

/** Stores the trip's next step and starts its upload. Any other step is ignored. */
export async function queueTransition(trip: Trip, transition: DriverTransition): Promise<void> {
  const queue = await loadQueue();
  const currentTrip = getDriverTrip();
  if (currentTrip?.id !== trip.id || NEXT_STATUSES[currentTrip.status] !== transition.status) {
    return;
  }
  await queue?.append(currentTrip, { kind: 'transition', transition });
  void replayQueue();
}

export async function queuePayment(trip: Trip, payment: Schemas['Payment']): Promise<void> {
  await (await loadQueue())?.append(trip, { kind: 'payment', payment });
  void replayQueue();
}

/** For a transition that only the server can judge: a start with a PIN, or a cancellation. */
export async function sendTransitionNow(trip: Trip, transition: DriverTransition): Promise<void> {
  await (await loadQueue())?.sendNow(trip, transition);
}

// After a 401 the items stay in storage, under the account's id, for its next sign-in.
onSessionEnd((reason) => {
  void accountQueue?.then((queue) => {
    queue.close();
    if (reason === 'chosen') return queue.erase();
  });
  accountQueue = null;
  useQueueStore.setState({ actions: null });
});
