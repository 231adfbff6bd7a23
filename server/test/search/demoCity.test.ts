import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY_CENTER, getGridCoordinates } from '../../dev/demoCity/generateCity.js';
import { LANDMARKS } from '../../dev/demoCity/names.js';
import { streetRoutes } from '../../dev/routes/streets.js';
import { Hono } from 'hono';
import { createClient, expectSuccess, signInAs } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({ withRoads: true });

async function requestPlaces(path, parameters) {
  const passenger = await signInAs(server, { role: 'passenger' });
  return expectSuccess(passenger.get(`/places/${path}?${new URLSearchParams(parameters)}`));
}

test('finds every demo landmark first by its name', async () => {
  for (const [name] of LANDMARKS) {
    const [place] = await server.context.geocoder.searchPlaces(name, CITY_CENTER);
    assert.deepEqual([place?.kind, place?.name], ['landmark', name]);
  }
});

test('returns the colonia and the distance from the origin over HTTP', async () => {
  const origin = getGridCoordinates(-6.6, -4.8);
  const { places } = await requestPlaces('search', { query: 'parque mexico', ...origin });
  assert.deepEqual([places[0].area, places[0].distanceMeters], ['Roma Norte', 0]);
});

test('returns a null distance over HTTP without an origin', async () => {
  const { places } = await requestPlaces('search', { query: 'Paseo Reforma' });
  assert.deepEqual([places[0].name, places[0].distanceMeters], ['Paseo de la Reforma', null]);
});

test('reverse geocodes over HTTP', async () => {
  const { place } = await requestPlaces('reverse', getGridCoordinates(0, 0.5));
  assert.deepEqual([place.name, place.area], ['Avenida Insurgentes', 'Roma Norte']);
});

test('refuses a search without a session', async () => {
  const { status } = await createClient(server).get('/places/search?query=reforma');
  assert.equal(status, 401);
});

test('serves the imported streets to the stand-in map', async () => {
  const app = new Hono()
    .use((c, next) => (c.set('context', server.context), next()))
    .route('/', streetRoutes);
  const response = await app.request('/streets?west=-99.161&south=19.418&east=-99.16&north=19.419');
  const [street] = await response.json();
  assert.deepEqual([street.isMajor, street.points.length], [true, 3]);
});
