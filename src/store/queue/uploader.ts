import { ApiError } from '../../api/ApiError';
import type * as drivingApi from '../../api/driving';
import { RULES } from '../../api/generated/rules';
import type { Trip } from '../../api/types';
import { createSerialExecutor } from '../../utils/serialExecutor';
import type { ActionItem, DriverTransition, PingItem, QueueItem } from './items';
import type { SequencedTrip, StoredQueue } from './storedQueue';

type QueueApi = Pick<typeof drivingApi, 'postTripPings' | 'postTransition' | 'recordPayment'>;

export interface UploadListener {
  /** The trip after the server applied an action. */
  onTrip(trip: Trip): void;
  /** The server's version of a trip whose pings it received. */
  onTripVersion(tripId: string, tripVersion: number): Promise<void>;
  /** The server refused `action` for good. It then leaves the queue. */
  onRejection(action: ActionItem, error: ApiError): Promise<void>;
}

export interface QueueUploader {
  /** Uploads items in order until the queue is empty or the server is out of reach. Never rejects. */
  replay(): Promise<void>;
  /** Sends `transition` after the items queued before it, without storing it. Rejects on any failure. */
  sendNow(trip: SequencedTrip, transition: DriverTransition): Promise<void>;
}

/** A 401 refuses the session, not the item, which is kept for the next sign-in. */
function isFinalRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}

/** The pings of `tripId` at the head of `items`, up to the size of one request. */
function getLeadingPings(items: QueueItem[], tripId: string): PingItem[] {
  const pings: PingItem[] = [];
  for (const item of items.slice(0, RULES.maxPingBatchLength)) {
    if (item.kind !== 'ping' || item.tripId !== tripId) break;
    pings.push(item);
  }
  return pings;
}

export function createQueueUploader(
  queue: StoredQueue,
  api: QueueApi,
  listener: UploadListener,
): QueueUploader {
  const runSerially = createSerialExecutor();
  let scheduledReplay: Promise<void> | null = null;

  function postTransition(
    tripId: string,
    sequence: number,
    transition: DriverTransition,
  ): Promise<Trip> {
    return api.postTransition(tripId, {
      ...transition,
      sequence,
      sentAt: new Date().toISOString(),
    });
  }

  async function uploadPings(tripId: string, items: PingItem[]): Promise<void> {
    try {
      const { tripVersion } = await api.postTripPings(tripId, {
        sentAt: new Date().toISOString(),
        pings: items.map(({ ping, sequence }) => ({ ...ping, sequence })),
      });
      await listener.onTripVersion(tripId, tripVersion);
    } catch (error) {
      if (!isFinalRejection(error)) throw error;
    }
    await queue.remove(items);
  }

  async function uploadAction(action: ActionItem): Promise<void> {
    try {
      listener.onTrip(
        action.kind === 'payment'
          ? await api.recordPayment(action.tripId, action.payment)
          : await postTransition(action.tripId, action.sequence, action.transition),
      );
    } catch (error) {
      if (!isFinalRejection(error)) throw error;
      await listener.onRejection(action, error);
    }
    await queue.remove([action]);
  }

  async function uploadItems(isIncluded: (item: QueueItem) => boolean): Promise<void> {
    for (;;) {
      const items = queue.getItems().filter(isIncluded);
      const [head] = items;
      if (!head) return;
      if (head.kind === 'ping') await uploadPings(head.tripId, getLeadingPings(items, head.tripId));
      else await uploadAction(head);
    }
  }

  return {
    replay() {
      // Callers share the replay that has not started yet, so timeouts build no backlog.
      scheduledReplay ??= runSerially(() => {
        scheduledReplay = null;
        return uploadItems(() => true);
      }).catch(() => undefined);
      return scheduledReplay;
    },
    sendNow: (trip, transition) =>
      runSerially(async () => {
        const sequence = await queue.reserveSequence(trip);
        await uploadItems((item) => item.tripId !== trip.id || item.sequence < sequence);
        listener.onTrip(await postTransition(trip.id, sequence, transition));
      }),
  };
}
