import { randomUUID } from 'node:crypto';
import { getGridCoordinates } from '../../dev/demoCity/generateCity.js';
import { interpolateCoordinates, offsetCoordinates } from '../../src/geo/coordinates.js';
import { expectSuccess, signInAs } from './clients.js';

export const PICKUP = { address: 'Orizaba 152', location: getGridCoordinates(1, -30) };

/** 10 km and 20 minutes from `PICKUP` on the straight-line router, which makes a fare of 136 MXN. */
export const DROPOFF = {
  address: 'Terminal del Norte',
  location: offsetCoordinates(PICKUP.location, 0, 10_000),
};

export function getPointNearPickup(distanceMeters) {
  return offsetCoordinates(PICKUP.location, distanceMeters, 0);
}

export function createPassenger(server, options = {}) {
  return signInAs(server, {
    role: 'passenger',
    name: 'Lucía Hernández',
    gender: 'woman',
    ...options,
  });
}

export function postIdlePing(driver, location) {
  const now = driver.server.clock.now();
  return driver.post('/driver/location', { sentAt: now, ping: { location, recordedAt: now } });
}

/** Creates an approved, subscribed driver who is online `distanceMeters` from `PICKUP`. */
export async function createOnlineDriver(server, { distanceMeters = 100, ...options } = {}) {
  const driver = await signInAs(server, { role: 'driver', name: 'Jorge Medina', ...options });
  await expectSuccess(driver.put('/driver/online', { online: true }));
  await expectSuccess(postIdlePing(driver, getPointNearPickup(distanceMeters)));
  return driver;
}

export async function createTripRequest(passenger, options = {}) {
  const estimate = await expectSuccess(
    passenger.post('/estimates', { pickup: PICKUP, dropoff: DROPOFF }),
  );
  return { requestKey: randomUUID(), estimateId: estimate.id, womenOnly: false, ...options };
}

export async function requestTrip(passenger, options = {}) {
  return expectSuccess(passenger.post('/trips', await createTripRequest(passenger, options)));
}

export async function getOffer(driver) {
  return (await expectSuccess(driver.get('/me/live'))).offer;
}

export function getTrip(client, tripId) {
  return expectSuccess(client.get(`/trips/${tripId}`));
}

/** Requests a trip and has a driver accept it. The result drives that trip as the phone would. */
export async function createAcceptedRide(server, { passenger, driver, ...tripOptions } = {}) {
  passenger ??= await createPassenger(server);
  if (driver) await postIdlePing(driver, getPointNearPickup(100));
  driver ??= await createOnlineDriver(server);
  const { id: tripId } = await requestTrip(passenger, tripOptions);
  await expectSuccess(driver.post(`/offers/${(await getOffer(driver)).id}/accept`));
  await server.context.tasks.waitUntilIdle();
  let lastSequence = 0;

  return {
    passenger,
    driver,
    tripId,
    postTransition(status, fields = {}) {
      const now = server.clock.now();
      return driver.post(`/trips/${tripId}/transitions`, {
        status,
        sequence: ++lastSequence,
        occurredAt: now,
        sentAt: now,
        ...fields,
      });
    },
    /** Posts one batch. Each ping is `{ location }`, with any other field to override. */
    postPings(pings, fields = {}) {
      const now = server.clock.now();
      return driver.post(`/trips/${tripId}/pings`, {
        sentAt: now,
        pings: pings.map((ping) => ({ sequence: ++lastSequence, recordedAt: now, ...ping })),
        ...fields,
      });
    },
  };
}

export async function createArrivedRide(server, options = {}) {
  const ride = await createAcceptedRide(server, options);
  await expectSuccess(ride.postTransition('arrived', { location: PICKUP.location }));
  return ride;
}

export async function createStartedRide(server, options = {}) {
  const ride = await createArrivedRide(server, options);
  await expectSuccess(ride.postTransition('in_progress'));
  return ride;
}

/** Moves the clock 20 minutes and posts the pings of a straight drive from `PICKUP` to `DROPOFF`. */
export async function driveToDropoff(ride) {
  const { clock } = ride.driver.server;
  const intervalCount = 100;
  const pings = Array.from({ length: intervalCount + 1 }, (_, index) => {
    if (index > 0) clock.advance(1200 / intervalCount);
    return {
      location: interpolateCoordinates(PICKUP.location, DROPOFF.location, index / intervalCount),
      recordedAt: clock.now(),
    };
  });
  await expectSuccess(ride.postPings(pings));
}

/** A ride of 10 km and 20 minutes, ended but with its cash not yet confirmed. */
export async function createCompletedRide(server, options = {}) {
  const ride = await createStartedRide(server, options);
  await driveToDropoff(ride);
  await expectSuccess(ride.postTransition('completed', { location: DROPOFF.location }));
  return ride;
}
