import { randomUUID } from 'node:crypto';
import type { Coordinates } from '../../src/geo/coordinates.js';
import type { Place } from '../../src/geo/geocoder.js';
import type { EstimateView, Stop } from '../../src/schemas/places.js';
import type { LiveState } from '../../src/schemas/trips.js';
import type { CallApi } from './apiClient.js';
import { getRandomPoint } from './SimulatedCar.js';

const PICKUP_DISTANCE_METERS = 500;
const DROPOFF_DISTANCE_METERS = 2000;

async function describeStop(callApi: CallApi, location: Coordinates): Promise<Stop> {
  const { place } = await callApi<{ place: Place | null }>(
    'GET',
    `/places/reverse?lat=${location.lat}&lng=${location.lng}`,
  );
  return {
    address: [place?.name ?? 'Calle sin nombre', place?.area].filter(Boolean).join(', '),
    location,
  };
}

/** Requests a short ride that starts near `location`, after cancelling any previous request. */
export async function requestSimulatedRide(callApi: CallApi, location: Coordinates): Promise<void> {
  const { trip } = await callApi<LiveState>('GET', '/me/live');
  if (trip) await callApi('POST', `/trips/${trip.id}/cancel`);
  const estimate = await callApi<EstimateView>('POST', '/estimates', {
    pickup: await describeStop(callApi, getRandomPoint(location, PICKUP_DISTANCE_METERS)),
    dropoff: await describeStop(callApi, getRandomPoint(location, DROPOFF_DISTANCE_METERS)),
  });
  await callApi('POST', '/trips', {
    requestKey: randomUUID(),
    estimateId: estimate.id,
    womenOnly: false,
    banknoteMxn: 200,
    pickupNote: 'Portón verde, junto a la farmacia',
  });
}

export async function isSearching(callApi: CallApi): Promise<boolean> {
  return (await callApi<LiveState>('GET', '/me/live')).trip?.status === 'requested';
}
