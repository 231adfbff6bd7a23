import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPeriodRange } from '../../src/services/earnings/periods.js';
import { expectRefusal, expectSuccess } from '../support/clients.js';
import { createCompletedRide, createOnlineDriver, DROPOFF, PICKUP } from '../support/rides.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

/** Completes one 136 MXN trip for each element of `overrides`, then writes its columns. */
async function createDriverWithTrips(...overrides) {
  const driver = await createOnlineDriver(server);
  for (const columns of overrides) {
    const { tripId } = await createCompletedRide(server, { driver });
    await server.context.database.Trip.update(
      { paymentStatus: 'collected', ...columns },
      { where: { id: tripId } },
    );
  }
  return driver;
}

const getSummary = (driver, query) => expectSuccess(driver.get(`/driver/earnings?${query}`));
const listTrips = (driver, query) => expectSuccess(driver.get(`/driver/earnings/trips?${query}`));
const exportMonth = (driver, query = '') =>
  expectSuccess(driver.get(`/driver/earnings/export?${query}`));

test("today's total is the full final fare", async () => {
  const { driver } = await createCompletedRide(server);

  const { totalMxn, tripCount } = await getSummary(driver, 'period=day');

  assert.deepEqual([totalMxn, tripCount], [136, 1]);
});

test("leaves out another driver's trips", async () => {
  await createCompletedRide(server);
  const driver = await createOnlineDriver(server);

  assert.equal((await getSummary(driver, 'period=day')).totalMxn, 0);
  assert.deepEqual((await listTrips(driver, 'period=day')).items, []);
});

test('leaves voided and unpaid trips out of the total', async () => {
  const driver = await createDriverWithTrips({}, { fareVoided: true }, { paymentStatus: 'unpaid' });

  const { totalMxn, tripCount } = await getSummary(driver, 'period=month');

  assert.deepEqual([totalMxn, tripCount], [136, 1]);
});

test('lists voided and unpaid trips with their marks', async () => {
  const driver = await createDriverWithTrips({ fareVoided: true }, { paymentStatus: 'unpaid' });

  const [unpaidTrip, voidedTrip] = (await listTrips(driver, 'period=day')).items;

  assert.deepEqual([unpaidTrip.paymentStatus, voidedTrip.fareVoided], ['unpaid', true]);
});

for (const [endedAt, expectedDate] of [
  ['2026-07-02T05:30:00Z', '2026-07-01'],
  ['2026-07-02T05:59:59.999Z', '2026-07-01'],
  ['2026-07-02T06:00:00Z', '2026-07-02'],
]) {
  test(`a trip that ended at ${endedAt} counts on ${expectedDate}`, async () => {
    const driver = await createDriverWithTrips({ endedAt });

    const { buckets } = await getSummary(driver, 'period=month&date=2026-07-15');

    const datesWithTrips = buckets.filter(({ tripCount }) => tripCount > 0).map(({ date }) => date);
    assert.deepEqual(datesWithTrips, [expectedDate]);
  });
}

test("a day's chart puts a trip in the operator's hour", async () => {
  const driver = await createDriverWithTrips({ endedAt: '2026-07-02T05:30:00Z' });

  const { buckets } = await getSummary(driver, 'period=day&date=2026-07-01');

  assert.deepEqual(buckets[23], { date: '2026-07-01', hour: 23, totalMxn: 136, tripCount: 1 });
});

test('a day has 23 hours when TIME_ZONE starts daylight saving time', () => {
  const context = { settings: { TIME_ZONE: 'America/Tijuana' } };

  assert.deepEqual(getPeriodRange(context as never, 'day', '2027-03-14'), {
    start: new Date('2027-03-14T08:00:00Z'),
    end: new Date('2027-03-15T07:00:00Z'),
  });
});

test('a week runs from Monday to Sunday', async () => {
  const driver = await createDriverWithTrips();

  const { firstDate, lastDate } = await getSummary(driver, 'period=week&date=2027-01-10');

  assert.deepEqual([firstDate, lastDate], ['2027-01-04', '2027-01-10']);
});

test('links periods from the first trip to today, and no further', async () => {
  const driver = await createDriverWithTrips({ endedAt: '2026-12-15T18:00:00Z' });

  const january = await getSummary(driver, 'period=month');
  const december = await getSummary(driver, `period=month&date=${january.previousDate}`);

  assert.deepEqual([january.previousDate, january.nextDate], ['2026-12-31', null]);
  assert.deepEqual([december.previousDate, december.nextDate], [null, '2027-01-01']);
});

for (const date of ['2027-02-30', '0000-01-01', 'today']) {
  test(`refuses the date ${date}`, async () => {
    const driver = await createDriverWithTrips();
    await expectRefusal(
      driver.get(`/driver/earnings?period=day&date=${date}`),
      400,
      'invalid_request',
    );
  });
}

test('pages through trips that ended at the same time without repeating one', async () => {
  const endedAt = server.clock.now();
  const driver = await createDriverWithTrips({ endedAt }, { endedAt }, { endedAt });

  const first = await listTrips(driver, 'period=day&limit=2');
  const second = await listTrips(driver, `period=day&limit=2&cursor=${first.nextCursor}`);

  assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 3);
  assert.deepEqual([second.items.length, second.nextCursor], [1, null]);
});

test('neither the list nor the export contains an address', async () => {
  const driver = await createDriverWithTrips({});

  const text = JSON.stringify([await listTrips(driver, 'period=day'), await exportMonth(driver)]);

  assert.doesNotMatch(text, new RegExp(`${PICKUP.address}|${DROPOFF.address}`));
});

test('exports a month as CSV with a byte order mark and its accents', async () => {
  const driver = await createDriverWithTrips(
    { pickupArea: 'Juárez', dropoffArea: 'Peñón, "El Viejo"' },
    { paymentStatus: 'unpaid' },
  );

  const { fileName, csv } = await exportMonth(driver);

  assert.equal(fileName, 'parejo-ganancias-2027-01.csv');
  assert.deepEqual(csv.split('\r\n'), [
    '\uFEFF"Fecha","Hora","Origen","Destino","Distancia (km)","Duración (min)","Tarifa (MXN)","Estado","Ganancia (MXN)"',
    '"2027-01-11","12:20","Juárez","Peñón, ""El Viejo""",10,20,136,"Completado",136',
    '"2027-01-11","12:40",,,10,20,136,"No pagado",0',
    '',
  ]);
});

for (const pickupArea of ['=1+1', '+52', '-2', '@SUM(A1)', ' =1+1', '\t=1+1']) {
  test(`exports the area ${JSON.stringify(pickupArea)} as text`, async () => {
    const { csv } = await exportMonth(await createDriverWithTrips({ pickupArea }));
    assert.ok(csv.includes(`,"'${pickupArea.trim()}",`), csv);
  });
}

test("the subscription reports what was earned since the driver's last payment", async () => {
  const driver = await createDriverWithTrips({}, { endedAt: '2027-01-10T18:00:00Z' });

  const { lastPayment } = await expectSuccess(driver.get('/driver/subscription'));

  assert.deepEqual(lastPayment.earnedSince, { totalMxn: 136, tripCount: 1 });
});
