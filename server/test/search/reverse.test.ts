import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLocation } from './support/extract.js';
import { useTestCity } from './support/testCity.js';

const server = useTestCity();

const reverseGeocode = (point) => server.context.geocoder.reverseGeocode(getLocation(point));
const findArea = (point) => server.context.geocoder.findArea(getLocation(point));

test('names a house within 30 m by its street and number', async () => {
  const place = await reverseGeocode([500, 110]);
  assert.deepEqual([place.kind, place.name], ['address', 'Calle Orizaba 100']);
});

test('names a landmark within 30 m', async () => {
  const place = await reverseGeocode([110, 50]);
  assert.deepEqual([place.kind, place.name], ['landmark', 'Café Luna']);
});

test('names the street when the nearest house is farther than 30 m', async () => {
  assert.equal((await reverseGeocode([500, 160])).name, 'Calle Orizaba');
});

test('measures to the line of a street, not to its nodes', async () => {
  assert.equal((await reverseGeocode([3000, 120])).name, 'Paseo de la Reforma');
});

test('keeps the requested location', async () => {
  assert.deepEqual((await reverseGeocode([3000, 120])).location, getLocation([3000, 120]));
});

test('describes a point beside an unnamed road', async () => {
  assert.equal((await reverseGeocode([20200, 40])).name, 'Calle sin nombre');
});

test('returns null more than 500 m from any road', async () => {
  assert.equal(await reverseGeocode([20200, 600]), null);
});

test('prefers the colonia whose boundary contains the point to a nearer center', async () => {
  assert.equal(await findArea([750, 250]), 'Jardines del Bosque');
});

test('falls back to the nearest colonia outside every boundary', async () => {
  assert.equal(await findArea([650, 250]), 'Roma Norte');
});

test('does not name a small housing complex as an area', async () => {
  assert.equal(await findArea([50, 650]), 'Roma Norte');
});

test('falls back to the district far from every colonia', async () => {
  assert.equal(await findArea([0, -14000]), 'Tlalpan');
});

test('returns no area outside coverage', async () => {
  assert.equal(await findArea([0, 90000]), null);
});
