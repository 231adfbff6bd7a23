import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { generateCity } from '../../dev/demoCity/generateCity.js';
import { DEV_ENVIRONMENT } from '../../dev/settings.js';
import { getRoadVersionId } from '../../src/geo/roadVersion.js';
import { waitUntil } from '../support/clients.js';
import { useTestServer } from '../support/testServer.js';
import { createExtract, getLocation, importFile, writeExtract } from './support/extract.js';

const server = useTestServer({ withRoads: true });
let initialVersionId;

beforeEach(async () => {
  initialVersionId = await getRoadVersionId(server.context.database);
});

function writeStreet(name) {
  const extract = createExtract();
  const points = [0, 500, 1000].map((east) => [east, 0]);
  extract.addStreet(name, points);
  return writeExtract(server, extract.data);
}

async function searchNames(text, instance = server) {
  const places = await instance.context.geocoder.searchPlaces(text, null);
  return places.map((place) => place.name);
}

async function listVersionDirectories() {
  const entries = await readdir(server.context.settings.ROAD_DATA_DIRECTORY);
  return entries.filter((name) => /^[0-9a-f-]{36}$/.test(name)).sort();
}

/** Everything that a failed import must leave as it was. */
async function getServingState() {
  const { database } = server.context;
  return {
    versionId: await getRoadVersionId(database),
    places: await database.query('SELECT count(*), min(name) FROM places'),
    directories: await listVersionDirectories(),
  };
}

const DAMAGED_FILES: [string, (bytes: Buffer) => Buffer | string, RegExp][] = [
  ['an empty file', () => '', /is empty/],
  ['an XML file', () => '<?xml version="1.0"?><osm></osm>', /is not an OpenStreetMap PBF/],
  ['a file of two bytes', (bytes) => bytes.subarray(0, 2), /is not an OpenStreetMap PBF/],
  ['a truncated file', (bytes) => bytes.subarray(0, -100), /is truncated or corrupt/],
  ['a corrupt file', (bytes) => bytes.fill(7, 2000, 2100), /is truncated or corrupt/],
];

for (const [description, damageBytes, expectedMessage] of DAMAGED_FILES) {
  test(`rejects ${description} and keeps the current data`, async () => {
    const expectedState = await getServingState();
    const pbfFile = await writeExtract(server, generateCity());
    await writeFile(pbfFile, damageBytes(await readFile(pbfFile)));
    await assert.rejects(importFile(server, pbfFile), expectedMessage);
    assert.deepEqual(await getServingState(), expectedState);
  });
}

test('rejects a missing file', async () => {
  await assert.rejects(importFile(server, 'missing.osm.pbf'), /Cannot read missing.osm.pbf/);
});

test('rejects an extract without drivable roads', async () => {
  const pbfFile = await writeExtract(server, { ...generateCity(), ways: [] });
  await assert.rejects(importFile(server, pbfFile), /contains no drivable roads/);
});

test('keeps the current data when the tile builder fails', async () => {
  const expectedState = await getServingState();
  const city = generateCity();
  const pbfFile = await writeExtract(server, { ...city, ways: city.ways.toReversed() });
  await assert.rejects(importFile(server, pbfFile), /valhalla_build_tiles failed/);
  assert.deepEqual(await getServingState(), expectedState);
});

test('keeps serving after a killed import, and accepts the next one', async () => {
  const { settings, database } = server.context;
  const expectedState = await getServingState();
  const pbfFile = await writeExtract(server, generateCity());
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/cli/importRoads.ts', pbfFile], {
    env: {
      ...DEV_ENVIRONMENT,
      DATABASE_URL: settings.DATABASE_URL,
      ROAD_DATA_DIRECTORY: settings.ROAD_DATA_DIRECTORY,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.on('data', (output) => output.includes('Read 100%') && child.kill('SIGKILL'));
  assert.deepEqual(await once(child, 'exit'), [null, 'SIGKILL']);
  assert.deepEqual(await getServingState(), expectedState);

  await waitUntil(async () => {
    const [lock] = await database.query(
      `SELECT pg_try_advisory_xact_lock(hashtextextended('road import', 0)) AS "isFree"`,
    );
    return lock.isFree;
  });
  await importFile(server, await writeStreet('Calle Nogal'));
  assert.deepEqual(await searchNames('Nogal'), ['Calle Nogal']);
});

test('refuses a second import while one is running', async () => {
  const pbfFile = await writeStreet('Calle Cedro');
  const results = await Promise.allSettled([1, 2].map(() => importFile(server, pbfFile)));
  assert.deepEqual(
    results.flatMap((result) => (result.status === 'rejected' ? result.reason.message : [])),
    ['Another road import is running on this database'],
  );
});

test('switches the tiles and addresses of a running instance together', async () => {
  await importFile(server, await writeExtract(server, generateCity()));
  const instance = await server.startInstance();
  const findRoute = () =>
    instance.context.router.findRoute(getLocation([100, 0]), getLocation([900, 0]));
  await assert.rejects(findRoute(), { code: 'outside_coverage' });

  await importFile(server, await writeStreet('Calle Guayabo'));
  assert.ok(Math.abs((await findRoute()).distanceMeters - 800) < 10);
  assert.deepEqual(await searchNames('Guayabo', instance), ['Calle Guayabo']);
  assert.deepEqual(await searchNames('Insurgentes', instance), []);
});

test('answers every search during an import', async () => {
  await importFile(server, await writeStreet('Calle Fresno'));
  let isImporting = true;
  const importPromise = importFile(server, await writeStreet('Calle Fresno')).finally(() => {
    isImporting = false;
  });
  while (isImporting) assert.deepEqual(await searchNames('Fresno 5'), ['Calle Fresno 5']);
  await importPromise;
});

test('keeps only the tiles of the current and previous versions', async () => {
  const { settings, database } = server.context;
  await mkdir(join(settings.ROAD_DATA_DIRECTORY, '00000000-0000-4000-8000-000000000000'));
  await importFile(server, await writeStreet('Calle Olmo'));
  assert.deepEqual(
    await listVersionDirectories(),
    [initialVersionId, await getRoadVersionId(database)].sort(),
  );
});

test('leaves other files in the road data directory', async () => {
  const { ROAD_DATA_DIRECTORY } = server.context.settings;
  await mkdir(join(ROAD_DATA_DIRECTORY, 'downloads'));
  await importFile(server, await writeStreet('Calle Olmo'));
  assert.ok((await readdir(ROAD_DATA_DIRECTORY)).includes('downloads'));
});

test('imports a way whose nodes are partly outside the extract', async () => {
  const extract = createExtract();
  extract.addStreet('Calle Pino', [
    [0, 0],
    [500, 0],
  ]);
  extract.addStreet('Calle Roble', [
    [0, 0],
    [0, 500],
  ]);
  extract.data.ways[0].nodeIds.push(999);
  await importFile(server, await writeExtract(server, extract.data));
  assert.deepEqual(await searchNames('Pino'), ['Calle Pino']);
});

test('reports progress through each stage', async () => {
  const messages = [];
  await importFile(server, await writeStreet('Calle Olmo'), (message) => messages.push(message));
  assert.match(messages.join('\n'), /Read 100%.*1 street names.*routing tiles.*is serving/s);
});
