import { randomUUID } from 'node:crypto';
import polyline from '@mapbox/polyline';

export const PICKUP = {
  address: 'Parque México, Condesa',
  location: { lat: 19.4117, lng: -99.1693 },
};
export const DROPOFF = {
  address: 'Palacio de Bellas Artes, Centro',
  location: { lat: 19.4394, lng: -99.1416 },
};
export const DRIVER_START = { lat: 19.4072, lng: -99.1738 };

export const PASSENGER = { role: 'passenger', name: 'Lucía Hernández', gender: 'woman' };
export const DRIVER = {
  role: 'driver',
  name: 'Mariana Torres',
  gender: 'woman',
  vehicle: { plate: 'A12-BCD' },
};

/** Sets a driver online through the API, without a page. */
export async function setOnline(driver, location = DRIVER_START) {
  const now = new Date();
  await driver.api('PUT', '/driver/online', { online: true });
  await driver.api('POST', '/driver/location', {
    sentAt: now,
    ping: { location, recordedAt: now },
  });
}

export async function requestTrip(passenger, options = {}) {
  const estimate = await passenger.api('POST', '/estimates', { pickup: PICKUP, dropoff: DROPOFF });
  return passenger.api('POST', '/trips', {
    requestKey: randomUUID(),
    estimateId: estimate.id,
    womenOnly: false,
    ...options,
  });
}

/** Requests and accepts a trip through the API. The result drives it as the driver's phone would. */
export async function createAcceptedRide(server, { passenger, driver, ...tripOptions } = {}) {
  passenger ??= await server.createAccount(PASSENGER);
  driver ??= await server.createAccount(DRIVER);
  await setOnline(driver);
  await requestTrip(passenger, tripOptions);
  const { offer } = await driver.api('GET', '/me/live');
  const trip = await driver.api('POST', `/offers/${offer.id}/accept`);
  let lastSequence = 0;

  function postTransition(status, fields = {}) {
    const now = new Date();
    return driver.api('POST', `/trips/${trip.id}/transitions`, {
      status,
      sequence: ++lastSequence,
      occurredAt: now,
      sentAt: now,
      ...fields,
    });
  }

  /** Posts `locations` as pings `intervalSeconds` apart that end now. */
  function postPings(locations, intervalSeconds = 4) {
    const sentAt = new Date();
    const pings = locations.map((location, index) => ({
      location,
      sequence: ++lastSequence,
      recordedAt: new Date(+sentAt - (locations.length - 1 - index) * intervalSeconds * 1000),
    }));
    return driver.api('POST', `/trips/${trip.id}/pings`, { sentAt, pings });
  }

  const path = polyline.decode(trip.routePolyline).map(([lat, lng]) => ({ lat, lng }));
  return {
    passenger,
    driver,
    trip,
    path,
    postTransition,
    postPings,
    async start() {
      await postPings([trip.pickup.location]);
      await postTransition('arrived', { location: trip.pickup.location });
      await postTransition('in_progress');
    },
    /** Moves the server's clock by the estimated duration, follows the route and ends the trip. */
    async complete() {
      await server.advanceClock(trip.estimateDurationSeconds);
      await postPings(path, trip.estimateDurationSeconds / path.length);
      return postTransition('completed', { location: trip.dropoff.location });
    },
  };
}
