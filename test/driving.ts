import type { Trip } from '../src/api/types';
import { stubRoute } from './fakeApi';
import { buildTrip, FARE, getTimestamp } from './fixtures';

export function buildDriverTrip(overrides = {}): Trip {
  return buildTrip({
    counterpart: { firstName: 'Lucía', gender: 'woman', photoUrl: null, ratingAverage: 4.88 },
    ...overrides,
  });
}

export function stubLiveState({ trip = null, offer = null } = {}) {
  return stubRoute('GET /me/live', { trip, offer, serverTime: getTimestamp() });
}

/** Stubs a server that accepts each of the driver's uploads for `initialTrip`. */
export function stubUploads(initialTrip: Trip) {
  let trip = initialTrip;
  const updateTrip = (changes) => (trip = { ...trip, ...changes, version: trip.version + 1 });
  const path = `POST /trips/${trip.id}`;
  return {
    postPings: stubRoute(`${path}/pings`, () => ({ tripVersion: trip.version, outcomes: [] })),
    postTransition: stubRoute(`${path}/transitions`, ({ status }) =>
      updateTrip({
        status,
        ...(status === 'completed' && { fare: FARE, paymentStatus: 'pending' }),
      }),
    ),
    postPayment: stubRoute(`${path}/payment`, ({ status, cashCollectedMxn = null }) =>
      updateTrip({ paymentStatus: status, cashCollectedMxn }),
    ),
  };
}
