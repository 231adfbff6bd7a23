import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildDriverTrip, stubLiveState, stubUploads } from '../../test/driving';
import { createNetworkError, createRefusal, stubFailure } from '../../test/fakeApi';
import { buildDriver, getTimestamp, PICKUP_LOCATION } from '../../test/fixtures';
import {
  getDriverTrip,
  loadQueue,
  queuePayment,
  queueTransition,
  replayQueue,
  sendTransitionNow,
} from './driving';
import { useRejectionStore } from './queue/rejections';
import { endSession, startSession, useSessionStore } from './session';
import { applyTrip, dismissTrip } from './trip';

const TRANSITIONS_ROUTE = 'POST /trips/trip-1/transitions';
const trip = buildDriverTrip();

function signIn(account = buildDriver()) {
  startSession({ token: `token-${account.id}`, account });
}

function queueSteps(...statuses) {
  return statuses.reduce(
    (previous, status) =>
      previous.then(() =>
        queueTransition(trip, { status, location: PICKUP_LOCATION, occurredAt: getTimestamp() }),
      ),
    Promise.resolve(),
  );
}

async function queueStepsOffline(...statuses) {
  stubFailure(TRANSITIONS_ROUTE, createNetworkError());
  await queueSteps(...statuses);
  await replayQueue();
}

async function listQueueKeys() {
  await new Promise(setImmediate);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('parejo.queue.'));
}

function getSentStatuses(postTransition) {
  return postTransition.mock.calls.map(([body]) => body.status);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  signIn();
  applyTrip(trip);
});

test('stores a transition before sending it', async () => {
  const { postTransition } = stubUploads(trip);

  await queueSteps('arrived');
  await replayQueue();

  const writeIndex = AsyncStorage.multiSet.mock.calls.findIndex(([pairs]) =>
    String(pairs).includes('"kind":"transition"'),
  );
  expect(AsyncStorage.multiSet.mock.invocationCallOrder[writeIndex]).toBeLessThan(
    postTransition.mock.invocationCallOrder[0],
  );
});

test('replays offline steps in order on reconnect', async () => {
  await queueStepsOffline('arrived', 'in_progress', 'completed');
  const { postTransition } = stubUploads(trip);

  await replayQueue();

  expect(getSentStatuses(postTransition)).toEqual(['arrived', 'in_progress', 'completed']);
});

test('ignores a step that is already queued', async () => {
  await queueStepsOffline('arrived', 'arrived');

  expect((await loadQueue()).getItems()).toHaveLength(1);
});

test('keeps an item when the server answers 503', async () => {
  stubFailure(TRANSITIONS_ROUTE, createRefusal(503, 'service_unavailable'));

  await queueSteps('arrived');
  await replayQueue();

  expect(getDriverTrip().status).toBe('arrived');
});

test('uploads the items behind a rejected one', async () => {
  await queueStepsOffline('arrived', 'in_progress');
  const { postTransition } = stubUploads(trip);
  postTransition.mockRejectedValueOnce(createRefusal(409, 'out_of_order'));

  await replayQueue();

  expect(getSentStatuses(postTransition)).toEqual(['arrived', 'in_progress']);
});

test("shows the server's cancellation over the queued steps", async () => {
  await queueStepsOffline('arrived', 'in_progress');

  applyTrip({ ...trip, version: 2, status: 'cancelled_passenger' });

  expect(getDriverTrip().status).toBe('cancelled_passenger');
});

test('records a cancellation for a driver who already left the trip', async () => {
  await queueStepsOffline('arrived', 'in_progress', 'completed');
  await queuePayment(trip, { status: 'collected', cashCollectedMxn: 79 });
  dismissTrip();
  await replayQueue();
  stubFailure(
    TRANSITIONS_ROUTE,
    createRefusal(409, 'illegal_transition', { currentStatus: 'cancelled_passenger' }),
  );

  await replayQueue();

  expect(useRejectionStore.getState().reason).toBe('cancelled_after_start');
});

test('returns to a trip whose end the server rejected', async () => {
  await queueStepsOffline('arrived', 'in_progress', 'completed');
  dismissTrip();
  stubFailure(TRANSITIONS_ROUTE, createRefusal(409, 'out_of_order'));
  stubLiveState({ trip });

  await replayQueue();

  expect(getDriverTrip().status).toBe('accepted');
});

test('sends the queued steps before a start with a PIN', async () => {
  await queueStepsOffline('arrived');
  const { postTransition } = stubUploads(trip);

  await sendTransitionNow(trip, {
    status: 'in_progress',
    startPin: '4821',
    occurredAt: getTimestamp(),
  });

  expect(postTransition.mock.calls.map(([body]) => [body.sequence, body.status])).toEqual([
    [1, 'arrived'],
    [2, 'in_progress'],
  ]);
});

describe('after a 401', () => {
  beforeEach(async () => {
    await queueStepsOffline('arrived', 'in_progress', 'completed');
    stubFailure(TRANSITIONS_ROUTE, createRefusal(401, 'unauthenticated'));
    await replayQueue();
  });

  test('the driver is signed out', () => {
    expect(useSessionStore.getState().token).toBeNull();
  });

  test('the same account resumes the queue, up to collecting the fare', async () => {
    stubUploads(trip);
    stubLiveState({ trip });
    signIn();

    await replayQueue();

    expect(getDriverTrip()).toMatchObject({ fare: { totalMxn: 81 }, paymentStatus: 'pending' });
  });

  test('another account uploads none of it', async () => {
    const { postTransition } = stubUploads(trip);
    signIn({ ...buildDriver(), id: 'driver-2' });

    await replayQueue();

    expect(postTransition).not.toHaveBeenCalled();
  });
});

test('erases the queue when the driver signs out by choice', async () => {
  await queueStepsOffline('arrived');

  endSession('chosen');

  expect(await listQueueKeys()).toEqual([]);
});
