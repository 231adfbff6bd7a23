import assert from 'node:assert/strict';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { CITY_CENTER, generateCity, getGridCoordinates } from '../../dev/demoCity/generateCity.js';
import { writePbf } from '../../dev/demoCity/writePbf.js';
import { ensureRoadData } from '../../dev/roadData.js';
import { getDistanceMeters, interpolateCoordinates } from '../../src/geo/coordinates.js';
import { createValhallaRouter } from '../../src/geo/valhallaRouter.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Each cuts diagonally through a block of the demo city, so that its middle is far from any street. */
const NO_STOPPING_ROADS = Object.entries({
  motorway: { highway: 'motorway' },
  ramp: { highway: 'trunk_link' },
  tunnel: { highway: 'primary', tunnel: 'yes' },
  bridge: { highway: 'primary', bridge: 'yes' },
}).map(([kind, tags], index) => {
  const ends = [getGridCoordinates(10 + 3 * index, 2), getGridCoordinates(11 + 3 * index, 3)];
  return { kind, tags, ends, middle: interpolateCoordinates(ends[0], ends[1], 0.5) };
});

const ISLAND_ENDS = [getGridCoordinates(0, 50), getGridCoordinates(4, 50)];

async function createRouter() {
  const { context } = server;
  const city = generateCity();
  for (const point of ISLAND_ENDS) {
    city.nodes.push({ ...point, id: city.nodes.at(-1).id + 1, tags: {} });
  }
  for (const { ends, tags } of [
    ...NO_STOPPING_ROADS,
    { ends: ISLAND_ENDS, tags: { highway: 'residential' } },
  ]) {
    const nodeIds = ends.map(
      (end) => city.nodes.find((node) => getDistanceMeters(node, end) < 1).id,
    );
    city.ways.push({ id: city.ways.at(-1).id + 1, nodeIds, tags });
  }
  const roadDataDirectory = context.settings.ROAD_DATA_DIRECTORY;
  const pbfFile = join(roadDataDirectory, 'city.osm.pbf');
  await writePbf(pbfFile, city);
  await ensureRoadData(context, pbfFile);
  return createValhallaRouter({ ...context, roadDataDirectory, timeZone: 'UTC' });
}

let router;

beforeEach(async () => {
  router ??= await createRouter();
});

for (const { kind, middle } of NO_STOPPING_ROADS) {
  test(`moves a pickup on a ${kind} to a street where a car can stop`, async () => {
    const { origin } = await router.findRoute(middle, CITY_CENTER, 'estimate');

    assert.ok(getDistanceMeters(origin, middle) > 30);
  });

  test(`routes a moving car from the ${kind} that it is on`, async () => {
    const { origin } = await router.findRoute(middle, CITY_CENTER);

    assert.ok(getDistanceMeters(origin, middle) < 5);
  });
}

test('refuses a dropoff on a road that connects to no other', async () => {
  await assert.rejects(router.findRoute(CITY_CENTER, ISLAND_ENDS[0], 'estimate'), {
    code: 'no_route',
  });
});
