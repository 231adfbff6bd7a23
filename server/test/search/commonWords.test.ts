import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getLocation } from './support/extract.js';
import { useTestCity } from './support/testCity.js';

const server = useTestCity();

// Makes every word as common as "Juárez" is in a large extract.
beforeEach(() => server.context.database.query('UPDATE search_terms SET place_count = 8000'));

function searchPlaces(text, origin: number[] | null) {
  return server.context.geocoder.searchPlaces(text, origin && getLocation(origin));
}

test('limits a lone common word to the surroundings of the origin', async () => {
  assert.equal((await searchPlaces('Juárez', [0, 0])).length, 1);
});

test('finds a common word everywhere when origin is null', async () => {
  assert.equal((await searchPlaces('Juárez', null)).length, 2);
});

test('finds two common words far from the origin', async () => {
  const [place] = await searchPlaces('Estadio Jalisco', [40000, 0]);
  assert.equal(place.name, 'Estadio Jalisco');
});
