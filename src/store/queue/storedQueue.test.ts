import AsyncStorage from '@react-native-async-storage/async-storage';
import { getTimestamp, PICKUP_LOCATION } from '../../../test/fixtures';
import { MAX_ITEM_COUNT, openStoredQueue } from './storedQueue';

const TRIP = { id: '7b0c2f0e-58a4-4c0b-9a53-0d1f6f6f7a11', lastSequence: 0 };
const PING = {
  kind: 'ping',
  ping: { location: PICKUP_LOCATION, heading: 123.456789012345, recordedAt: getTimestamp() },
};
const START = {
  kind: 'transition',
  transition: { status: 'in_progress', occurredAt: getTimestamp() },
};

function openQueue(accountId = 'driver-1') {
  return openStoredQueue(AsyncStorage, accountId, () => undefined);
}

async function appendPings(queue, pingCount) {
  for (let index = 0; index < pingCount; index++) await queue.append(TRIP, PING);
}

function getSequences(queue) {
  return queue.getItems().map((item) => item.sequence);
}

beforeEach(() => AsyncStorage.clear());

test('restores an hour of pings in order after a restart', async () => {
  await appendPings(await openQueue(), 900);

  expect(getSequences(await openQueue())).toEqual(
    Array.from({ length: 900 }, (_, index) => index + 1),
  );
});

test('reuses no sequence number after a restart with an empty queue', async () => {
  const queue = await openQueue();
  await appendPings(queue, 2);
  await queue.remove(queue.getItems());
  const restartedQueue = await openQueue();

  await restartedQueue.append(TRIP, PING);

  expect(getSequences(restartedQueue)).toEqual([3]);
});

test("continues from the server's lastSequence on another phone", async () => {
  const queue = await openQueue();

  await queue.append({ ...TRIP, lastSequence: 40 }, PING);

  expect(getSequences(queue)).toEqual([41]);
});

test('gives overlapping appends distinct sequence numbers', async () => {
  const queue = await openQueue();

  await Promise.all([PING, START, PING].map((entry) => queue.append(TRIP, entry)));

  expect(getSequences(await openQueue())).toEqual([1, 2, 3]);
});

test('drops the oldest ping, never a transition, when it is full', async () => {
  const queue = await openQueue();
  await queue.append(TRIP, START);

  await appendPings(queue, MAX_ITEM_COUNT);

  expect(getSequences(queue).slice(0, 2)).toEqual([1, 3]);
});

test("needs less than a third of Android's 6 MB when it is full", async () => {
  await appendPings(await openQueue(TRIP.id), 1000);

  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  const bytesPerItem = storedPairs.flat().join('').length / 1000;
  expect(bytesPerItem * MAX_ITEM_COUNT).toBeLessThan(2_000_000);
});

test('skips a corrupt item and restores the others', async () => {
  await appendPings(await openQueue(), 3);
  await AsyncStorage.setItem('parejo.queue.driver-1.2', '{"kind":"pi');

  expect(getSequences(await openQueue())).toEqual([1, 3]);
});

test('keeps an item in memory when the disk is full', async () => {
  const queue = await openQueue();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await queue.append(TRIP, START);

  expect(queue.getItems()).toMatchObject([START]);
});

test("hides one account's items from another", async () => {
  await appendPings(await openQueue('driver-1'), 1);

  expect((await openQueue('driver-2')).getItems()).toEqual([]);
});
