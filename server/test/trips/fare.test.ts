import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calculateFare } from '../../src/services/trips/fare.js';

const TARIFF = {
  baseCentavos: 2500,
  perKmCentavos: 750,
  perMinuteCentavos: 180,
  minimumCentavos: 4500,
};

const CASES = [
  {
    title: 'charges 136 MXN for 10 km and 20 min',
    distanceMeters: 10_000,
    durationSeconds: 1200,
    expectedMxn: 136,
  },
  {
    title: 'charges the minimum for a short trip',
    distanceMeters: 500,
    durationSeconds: 120,
    expectedMxn: 45,
  },
  { title: 'rounds 65.50 up', distanceMeters: 3000, durationSeconds: 600, expectedMxn: 66 },
  { title: 'rounds 81.25 down', distanceMeters: 3900, durationSeconds: 900, expectedMxn: 81 },
  {
    title: 'bills 20 min 29 s as 20 min',
    distanceMeters: 10_000,
    durationSeconds: 1229,
    expectedMxn: 136,
  },
  {
    title: 'bills 20 min 30 s as 21 min',
    distanceMeters: 10_000,
    durationSeconds: 1230,
    expectedMxn: 138,
  },
];

for (const { title, distanceMeters, durationSeconds, expectedMxn } of CASES) {
  test(title, () => {
    assert.equal(calculateFare(TARIFF, distanceMeters, durationSeconds).totalMxn, expectedMxn);
  });
}

test('rounds once, so that 50.495 is 50 and not 51', () => {
  const tariff = { ...TARIFF, baseCentavos: 5042 };

  assert.equal(calculateFare(tariff, 10, 0).totalMxn, 50);
});

test('returns lines that add up to the total for any drive', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.nat(10_000), (distanceMeters, durationSeconds) => {
      const fare = calculateFare(TARIFF, distanceMeters, durationSeconds);
      const lineSum =
        fare.baseCentavos +
        fare.distanceCentavos +
        fare.durationCentavos +
        fare.minimumAdjustmentCentavos +
        fare.roundingCentavos;
      assert.equal(lineSum, fare.totalMxn * 100);
    }),
    { seed: 1 },
  );
});
