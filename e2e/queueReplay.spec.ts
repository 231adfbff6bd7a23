import fc from 'fast-check';
import { ApiError } from '../src/api/ApiError';
import { NEXT_STATUSES, projectTrip } from '../src/store/queue/items';
import { openStoredQueue } from '../src/store/queue/storedQueue';
import { createQueueUploader } from '../src/store/queue/uploader';
import { expect, test } from './support/fixtures';
import { createAcceptedRide } from './support/rides';

// Runs the app's own queue against the real server, with a faulty network between them.

const SEED = 20_270_111;
const RUN_COUNT = 40;

const eventArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constant('ping') },
  { weight: 8, arbitrary: fc.constant('replay') },
  { weight: 5, arbitrary: fc.constant('nextStep') },
  { weight: 3, arbitrary: fc.constant('restart') },
  { weight: 1, arbitrary: fc.constant('passengerCancels') },
);
const faultArbitrary = fc.constantFrom(
  'none',
  'drop',
  'duplicate',
  'lateDuplicate',
  'lostResponse',
);

function createMemoryStorage() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Applies the next of `faults` to each request, and records each ping that the server stores. */
function createFaultyNetwork(serverUrl, token, faults) {
  const storedSequences = [];
  const lateRequests = [];

  async function deliver(path, body) {
    const response = await fetch(serverUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const result = await response.json();
    if (!response.ok) {
      throw new ApiError(result.code, result.message, response.status, result.details);
    }
    result.outcomes?.forEach((outcome, index) => {
      if (outcome === 'stored') storedSequences.push(body.pings[index].sequence);
    });
    return result;
  }

  async function post(path, body) {
    const fault = faults.shift() ?? 'none';
    const deliverUnanswered = () => deliver(path, body).catch(() => undefined);
    if (fault === 'duplicate' || fault === 'lostResponse') await deliverUnanswered();
    if (fault === 'lateDuplicate') lateRequests.push(deliverUnanswered);
    if (fault === 'drop' || fault === 'lostResponse') throw new ApiError('timeout', fault);
    return deliver(path, body);
  }

  return {
    storedSequences,
    api: {
      postTripPings: (tripId, body) => post(`/trips/${tripId}/pings`, body),
      postTransition: (tripId, body) => post(`/trips/${tripId}/transitions`, body),
      recordPayment: (tripId, body) => post(`/trips/${tripId}/payment`, body),
    },
    async deliverLateRequests() {
      for (const deliverRequest of lateRequests.splice(0)) await deliverRequest();
    },
    removeFaults: () => faults.splice(0),
  };
}

/** A phone that keeps only its storage and its copy of the trip across a restart. */
async function createPhone(ride, api) {
  const storage = createMemoryStorage();
  const pingSequences = [];
  const { location } = ride.trip.pickup;
  let storedTrip = ride.trip;
  let queue;
  let uploader;

  function applyTrip(trip) {
    if (trip.version > storedTrip.version) storedTrip = trip;
  }

  async function refreshTrip() {
    applyTrip(await ride.driver.api('GET', `/trips/${storedTrip.id}`));
  }

  async function restart() {
    queue = await openStoredQueue(storage, 'driver', () => undefined);
    uploader = createQueueUploader(queue, api, {
      onTrip: applyTrip,
      onTripVersion: async (_, version) =>
        void (version > storedTrip.version && (await refreshTrip())),
      onRejection: refreshTrip,
    });
  }

  function getTrip() {
    return projectTrip(
      storedTrip,
      queue.getItems().filter(({ kind }) => kind !== 'ping'),
      0,
    );
  }

  async function ping() {
    if (!NEXT_STATUSES[getTrip().status]) return;
    await queue.append(storedTrip, { kind: 'ping', ping: { location, recordedAt: new Date() } });
    pingSequences.push(queue.getItems().at(-1).sequence);
  }

  async function nextStep() {
    const status = NEXT_STATUSES[getTrip().status];
    const transition = { status, location, occurredAt: new Date().toISOString() };
    const payment = { status: 'collected', cashCollectedMxn: storedTrip.fareEstimateMxn };
    if (status) await queue.append(storedTrip, { kind: 'transition', transition });
    else if (getTrip().paymentStatus === 'pending') {
      await queue.append(storedTrip, { kind: 'payment', payment });
    }
  }

  await restart();
  return {
    actions: { ping, nextStep, restart, replay: () => uploader.replay() },
    pingSequences,
    getTrip,
    getItems: () => queue.getItems(),
  };
}

test('drops, duplicates, lost responses and restarts end with both sides agreeing and each ping stored once', async ({
  server,
}) => {
  test.setTimeout(600_000);
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 25, size: 'max' }),
    async (events, faults) => {
      await server.api('POST', '/dev/reset');
      const ride = await createAcceptedRide(server);
      const tripPath = `/trips/${ride.trip.id}`;
      const network = createFaultyNetwork(server.url, ride.driver.token, [...faults]);
      const phone = await createPhone(ride, network.api);
      let isCancelled = false;

      for (const event of events) {
        if (event !== 'passengerCancels') await phone.actions[event]();
        else {
          isCancelled = await ride.passenger
            .api('POST', `${tripPath}/cancel`)
            .then(Boolean, () => false);
        }
      }
      network.removeFaults();
      for (let stepIndex = 0; stepIndex < 4; stepIndex++) await phone.actions.nextStep();
      await phone.actions.replay();
      await network.deliverLateRequests();

      const expectedState = isCancelled
        ? { status: 'cancelled_passenger', paymentStatus: null }
        : { status: 'completed', paymentStatus: 'collected' };
      const passengerTrip = await ride.passenger.api('GET', tripPath);
      expect(passengerTrip).toMatchObject(expectedState);
      expect(phone.getTrip()).toMatchObject({ ...expectedState, fare: passengerTrip.fare });
      expect(phone.getItems()).toEqual([]);
      expect(network.storedSequences).toEqual(phone.pingSequences);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
