import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addNoise,
  createRandom,
  getPointAlongPath,
  simulateDrive,
} from '../../benchmarks/support/simulatedDrive.js';
import { getGridCoordinates } from '../../dev/demoCity/generateCity.js';
import { addSeconds } from '../../src/config/clock.js';
import { getPathLengthMeters, offsetCoordinates } from '../../src/geo/coordinates.js';
import { measureDrivenDistance } from '../../src/geo/drivenDistance.js';
import { START_TIME, useTestServer } from '../support/testServer.js';

const server = useTestServer({ withRoads: true });

const STEP_METERS = 40;
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** Follows the demo city's grid through `corners`, each a `[column, row]`. */
function buildGridPath(...corners) {
  const gridPoints = [corners[0]];
  for (const [endColumn, endRow] of corners) {
    let [column, row] = gridPoints.at(-1);
    while (column !== endColumn || row !== endRow) {
      column += Math.sign(endColumn - column);
      row += Math.sign(endRow - row);
      gridPoints.push([column, row]);
    }
  }
  return gridPoints.map(([column, row]) => getGridCoordinates(column, row));
}

/** Two avenues at a right angle, about 4.9 km. */
const PATH = buildGridPath([0, -32], [0, -16], [16, -16]);
const PATH_METERS = getPathLengthMeters(PATH);

function samplePath(path = PATH) {
  const length = Math.ceil(getPathLengthMeters(path) / STEP_METERS) + 1;
  return Array.from({ length }, (_, index) => getPointAlongPath(path, index * STEP_METERS));
}

/** Times `positions` 4 s apart. A null is a ping that never arrived. */
function buildDrive(positions, overrides = {}) {
  return {
    trace: positions.flatMap((position, index) =>
      position ? [{ ...position, recordedAt: addSeconds(START_TIME, index * 4) }] : [],
    ),
    startedAt: START_TIME,
    endedAt: addSeconds(START_TIME, (positions.length - 1) * 4),
    pickup: PATH[0],
    dropoff: PATH.at(-1),
    endLocation: positions.at(-1),
    plannedPath: PATH,
    plannedDistanceMeters: 4900,
    ...overrides,
  };
}

function replaceRange(positions, startIndex, length, getPosition) {
  return positions.map((position, index) =>
    index >= startIndex && index < startIndex + length ? getPosition(position) : position,
  );
}

function measurePositions(positions, overrides = {}, router = server.context.router) {
  return measureDrivenDistance(router, buildDrive(positions, overrides));
}

function assertMetersNear({ distanceMeters }, expectedMeters = PATH_METERS, toleranceMeters = 50) {
  assert.ok(
    Math.abs(distanceMeters - expectedMeters) < toleranceMeters,
    `distanceMeters is ${distanceMeters}; expected ${expectedMeters} ± ${toleranceMeters}`,
  );
}

function simulateParking(position, seed) {
  const random = createRandom(seed);
  return Array.from({ length: 150 }, () => addNoise(position, 30, random));
}

function createFailingRouter() {
  const rejectCall = () => Promise.reject(new Error('The engine is down'));
  return { findRoute: rejectCall, matchTrace: rejectCall };
}

test('matches pings with 10 m of noise to the roads driven', async () => {
  const random = createRandom(1);

  const result = await measurePositions(samplePath().map((point) => addNoise(point, 10, random)));

  assertMetersNear(result);
  assert.equal(result.method, 'matched');
});

test('adds under 50 m for ten minutes parked with 30 m of jitter', async () => {
  for (const seed of SEEDS) {
    const positions = samplePath();
    positions.splice(30, 0, ...simulateParking(positions[30], seed));

    assertMetersNear(await measurePositions(positions));
  }
});

test('measures under 50 m for a car that never leaves the pickup', async () => {
  for (const seed of SEEDS) {
    assertMetersNear(await measurePositions(simulateParking(PATH[0], seed)), 0);
  }
});

test('keeps the distance of a car that crawls at 1 m/s', async () => {
  const positions = Array.from({ length: 251 }, (_, index) => getPointAlongPath(PATH, index * 4));

  assertMetersNear(await measurePositions(positions), 1000);
});

for (const [description, startIndex, length, offsetMeters] of [
  ['one ping that jumps 2 km', 20, 1, 2000],
  ['three pings that jump 120 m', 20, 3, 120],
  ['ten pings that jump 1 km', 20, 10, 1000],
  ['a first ping that is 3 km off', 0, 1, 3000],
]) {
  test(`ignores ${description}`, async () => {
    const positions = replaceRange(samplePath(), startIndex, length, (position) =>
      offsetCoordinates(position, offsetMeters, 0),
    );

    assertMetersNear(await measurePositions(positions));
  });
}

test('does not charge for the flight to a position that stays 20 km off', async () => {
  const positions = replaceRange(samplePath(), 90, 100, (position) =>
    offsetCoordinates(position, 20_000, 0),
  );

  assertMetersNear(await measurePositions(positions), PATH_METERS, 150);
});

test('routes a two-minute gap around a corner, off the planned route', async () => {
  const positions = replaceRange(samplePath(), 45, 30, () => null);

  assertMetersNear(await measurePositions(positions, { plannedPath: [] }), PATH_METERS, 100);
});

test('treats a position frozen in a tunnel as a gap', async () => {
  const positions = samplePath();

  assertMetersNear(
    await measurePositions(replaceRange(positions, 45, 30, () => positions[45])),
    PATH_METERS,
    100,
  );
});

test('routes from the pickup when the pings start late', async () => {
  assertMetersNear(await measurePositions(replaceRange(samplePath(), 0, 40, () => null)));
});

test('routes to the dropoff when the pings stop early and the end is unknown', async () => {
  assertMetersNear(await measurePositions(replaceRange(samplePath(), 80, 100, () => null)));
});

test('charges a detour as it was driven', async () => {
  const detour = buildGridPath([0, -32], [0, -8], [16, -8], [16, -16]);

  assertMetersNear(await measurePositions(samplePath(detour)), getPathLengthMeters(detour));
});

test('keeps a stretch where the road data has no road', async () => {
  const edge = buildGridPath([0, 24], [0, 40]);
  const path = [...edge, offsetCoordinates(edge.at(-1), 0, 2000)];

  assertMetersNear(await measurePositions(samplePath(path)), getPathLengthMeters(path));
});

test('stays within 4% through noise, stops, jumps and a gap together', async () => {
  for (const seed of SEEDS) {
    const trace = simulateDrive(PATH, START_TIME, createRandom(seed));

    const result = await measurePositions(PATH, { trace, endedAt: trace.at(-1).recordedAt });

    assertMetersNear(result, PATH_METERS, 0.04 * PATH_METERS);
  }
});

test('measures by the filtered pings when every router call fails', async () => {
  const result = await measurePositions(samplePath(), {}, createFailingRouter());

  assertMetersNear(result);
  assert.equal(result.method, 'filtered_pings');
});

test('uses the planned route when there is no ping', async () => {
  const { distanceMeters, method } = await measurePositions(samplePath(), { trace: [] });

  assert.deepEqual([distanceMeters, method], [4900, 'planned_route']);
});

test('uses the planned route when there is no ping and the end position is 0,0', async () => {
  const result = await measurePositions(samplePath(), {
    trace: [],
    endLocation: { lat: 0, lng: 0 },
  });

  assert.equal(result.method, 'planned_route');
});

test('routes to where a trip without pings ended early', async () => {
  const result = await measurePositions(samplePath(), { trace: [], endLocation: PATH[8] });

  assertMetersNear(result, getPathLengthMeters(PATH.slice(0, 9)));
  assert.equal(result.method, 'routed');
});

test('does not charge the planned route for a trip without pings that lasted seconds', async () => {
  assertMetersNear(await measurePositions([null, null]), 0);
});
