import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { Trip } from '../../api/types';
import { createSerialExecutor } from '../../utils/serialExecutor';
import type { QueueEntry, QueueItem } from './items';

/** Six hours of pings, about 1.5 MB of the 6 MB that Android gives AsyncStorage. */
export const MAX_ITEM_COUNT = 5400;

type QueueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export type SequencedTrip = Pick<Trip, 'id' | 'lastSequence'>;

/** The last sequence number given out. It outlives the items, so that a restart reuses none. */
interface Cursor {
  tripId: string;
  sequence: number;
}

export interface StoredQueue {
  /** Oldest first. */
  getItems(): QueueItem[];
  /** Resolves once `entry` is in storage. A full queue drops its oldest ping. */
  append(trip: SequencedTrip, entry: QueueEntry): Promise<void>;
  /** Returns a sequence number for a request that is sent without being stored. */
  reserveSequence(trip: SequencedTrip): Promise<number>;
  remove(items: QueueItem[]): Promise<void>;
  /** Makes the queue appear empty from now on. Its items stay in storage. */
  close(): void;
  erase(): Promise<void>;
}

function parseValue<Value>(json: string | null): Value[] {
  try {
    return json ? [JSON.parse(json)] : [];
  } catch {
    // A value that a crash truncated must not hide the others.
    return [];
  }
}

/** With the disk full, the copy in memory still lets the trip continue. */
function ignoreStorageFailure(): void {}

/** Loads the queue of `accountId`. Each item has its own key, so a write costs the same at any length. */
export async function openStoredQueue(
  storage: QueueStorage,
  accountId: string,
  onChange: (items: QueueItem[]) => void,
): Promise<StoredQueue> {
  const keyPrefix = `parejo.queue.${accountId}.`;
  const cursorKey = `${keyPrefix}cursor`;
  const getItemKey = (item: QueueItem): string => `${keyPrefix}${item.index}`;
  const listKeys = async (): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const runSerially = createSerialExecutor();

  const storedPairs = await listKeys()
    .then((keys) => storage.multiGet(keys))
    .catch(() => []);
  let [cursor] = storedPairs.flatMap(([key, json]) =>
    key === cursorKey ? parseValue<Cursor>(json) : [],
  );
  let items = storedPairs
    .flatMap(([key, json]) => (key === cursorKey ? [] : parseValue<QueueItem>(json)))
    .sort((first, second) => first.index - second.index);
  let isClosed = false;

  function setItems(nextItems: QueueItem[]): void {
    items = nextItems;
    if (!isClosed) onChange(items);
  }

  function advanceCursor(trip: SequencedTrip): Cursor {
    const localSequence = cursor?.tripId === trip.id ? cursor.sequence : 0;
    cursor = { tripId: trip.id, sequence: Math.max(localSequence, trip.lastSequence) + 1 };
    return cursor;
  }

  async function saveWithCursor(...pairs: [string, string][]): Promise<void> {
    await storage
      .multiSet([[cursorKey, JSON.stringify(cursor)], ...pairs])
      .catch(ignoreStorageFailure);
  }

  async function removeItems(removedItems: QueueItem[]): Promise<void> {
    await storage.multiRemove(removedItems.map(getItemKey)).catch(ignoreStorageFailure);
    const removedSet = new Set(removedItems);
    setItems(items.filter((item) => !removedSet.has(item)));
  }

  return {
    getItems: () => (isClosed ? [] : items),
    append: (trip, entry) =>
      runSerially(async () => {
        const item = { ...entry, ...advanceCursor(trip), index: (items.at(-1)?.index ?? 0) + 1 };
        await saveWithCursor([getItemKey(item), JSON.stringify(item)]);
        setItems([...items, item]);
        const oldestPing = items.find(({ kind }) => kind === 'ping');
        if (oldestPing && items.length > MAX_ITEM_COUNT) await removeItems([oldestPing]);
      }),
    reserveSequence: (trip) =>
      runSerially(async () => {
        const { sequence } = advanceCursor(trip);
        await saveWithCursor();
        return sequence;
      }),
    remove: (removedItems) => runSerially(() => removeItems(removedItems)),
    close() {
      isClosed = true;
    },
    erase: () => runSerially(async () => storage.multiRemove(await listKeys())),
  };
}
