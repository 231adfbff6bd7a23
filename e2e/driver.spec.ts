import polyline from '@mapbox/polyline';
import type { Page } from '@playwright/test';
import { createNetworkSwitch, openOnlineDriver, requestAsNewPassenger } from './support/drivers';
import { expect, pressButton, setLocation, test } from './support/fixtures';
import { PASSENGER, requestTrip } from './support/rides';

const OFFLINE_BANNER = 'No connection. We will keep trying.';
const DELAYED_BANNER = 'Driver location delayed';

function blockSocket(page: Page) {
  return page.routeWebSocket('**/events', (socket) => socket.close());
}

function countQueuedItems(page: Page) {
  return page.evaluate(
    () => Object.keys(localStorage).filter((key) => /^parejo\.queue\..*\d$/.test(key)).length,
  );
}

/** Opens a driver's app and accepts a trip in it. */
async function acceptTrip(server, openApp, { installsClock = false } = {}) {
  let network;
  const { driver, page } = await openOnlineDriver(server, openApp, {
    async prepare(driverPage) {
      network = await createNetworkSwitch(driverPage);
      if (installsClock) await driverPage.clock.install();
    },
  });
  const { passenger, trip } = await requestAsNewPassenger(server);
  await pressButton(page, 'Accept');
  await expect(page.getByText('Pick up')).toBeVisible();
  await setLocation(page, trip.pickup.location);
  return { driver, page, passenger, trip, network };
}

test('acceptance 11: after 2 min without network, the queued pings upload and both sides agree', async ({
  server,
  openApp,
}) => {
  const { driver, page, passenger, trip, network } = await acceptTrip(server, openApp, {
    installsClock: true,
  });
  await pressButton(page, 'Arrived');
  await pressButton(page, 'Start trip');
  const passengerPage = await openApp({
    session: passenger,
    prepare: (newPage) => newPage.clock.install(),
  });
  await expect(passengerPage.getByText('Trip in progress')).toBeVisible();
  const path = polyline.decode(trip.routePolyline).map(([lat, lng]) => ({ lat, lng }));
  const outcomes = [];

  await network.disconnect();
  for (let pingIndex = 0; pingIndex < 30; pingIndex++) {
    await setLocation(page, path[Math.floor(pingIndex / 10)]);
    await server.advanceClock(4);
    await page.clock.fastForward(4000);
  }
  await passengerPage.clock.fastForward(120_000);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(passengerPage.getByText(DELAYED_BANNER)).toBeVisible();
  const queuedCount = await countQueuedItems(page);
  page.on('response', async (response) => {
    if (response.url().endsWith('/pings')) {
      outcomes.push(...(await response.json().catch(() => ({ outcomes: [] }))).outcomes);
    }
  });
  network.reconnect();

  expect(queuedCount).toBeGreaterThanOrEqual(30);
  await expect.poll(() => outcomes.length).toBeGreaterThanOrEqual(queuedCount);
  expect(outcomes.filter((outcome) => outcome !== 'stored' && outcome !== 'duplicate')).toEqual([]);
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
  await expect(passengerPage.getByText(DELAYED_BANNER)).toBeHidden();
  await expect(page.getByRole('button', { name: 'End trip' })).toBeVisible();
  for (const party of [driver, passenger]) {
    expect(await party.api('GET', `/trips/${trip.id}`)).toMatchObject({
      status: 'in_progress',
      driverPosition: { location: path[2] },
    });
  }
});

test('a trip driven offline survives a restart and uploads with its provisional amount', async ({
  server,
  openApp,
}) => {
  const { page, passenger, trip, network } = await acceptTrip(server, openApp);
  await network.disconnect();
  await pressButton(page, 'Arrived');
  await pressButton(page, 'Start trip');
  await expect(page.getByText('Drop off')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Drop off')).toBeVisible();
  await setLocation(page, trip.dropoff.location);
  await pressButton(page, 'End trip');
  await expect(page.getByText('Provisional', { exact: true })).toBeVisible();
  await pressButton(page, 'Cash collected');
  await expect(page.getByText('Provisional', { exact: true })).toBeHidden();
  network.reconnect();

  await expect
    .poll(() => passenger.api('GET', `/trips/${trip.id}`))
    .toMatchObject({
      status: 'completed',
      paymentStatus: 'collected',
      cashCollectedMxn: trip.fareEstimateMxn,
    });
});

test("the passenger's cancellation wins over an offline start, and the driver is told", async ({
  server,
  openApp,
}) => {
  const { page, passenger, trip, network } = await acceptTrip(server, openApp);
  await network.disconnect();
  await passenger.api('POST', `/trips/${trip.id}/cancel`);
  await pressButton(page, 'Arrived');
  await pressButton(page, 'Start trip');

  network.reconnect();

  await expect(page.getByText('Lucía cancelled the trip')).toBeVisible();
  await expect(page.getByText('support will review it')).toBeVisible();
});

test('a double tap on Arrived does not start the trip', async ({ server, openApp }) => {
  const { driver, page, trip } = await acceptTrip(server, openApp);

  await page.getByRole('button', { name: 'Arrived' }).dblclick({ delay: 60 });

  await expect(page.getByRole('button', { name: 'Start trip' })).toBeEnabled();
  await expect
    .poll(() => driver.api('GET', `/trips/${trip.id}`))
    .toMatchObject({ status: 'arrived' });
});

test('a whole ride completes with the socket blocked on both phones', async ({
  server,
  openApp,
}) => {
  const { driver, page } = await openOnlineDriver(server, openApp, {
    async prepare(driverPage) {
      await blockSocket(driverPage);
      await driverPage.route('**/dev/push/*', (route) => route.abort());
    },
  });
  const passenger = await server.createAccount(PASSENGER);
  const passengerPage = await openApp({ session: passenger, prepare: blockSocket });
  const trip = await requestTrip(passenger);

  await pressButton(page, 'Accept');
  await expect(passengerPage.getByText('Mariana is on the way')).toBeVisible();
  await setLocation(page, trip.pickup.location);
  await pressButton(page, 'Arrived');
  await expect(passengerPage.getByText('Mariana has arrived')).toBeVisible();
  await pressButton(page, 'Start trip');
  await expect(passengerPage.getByText('Trip in progress')).toBeVisible();
  await setLocation(page, trip.dropoff.location);
  await pressButton(page, 'End trip');
  await pressButton(page, 'Cash collected');

  await expect(passengerPage.getByText('You have arrived. Pay in cash')).toBeVisible();
  await expect
    .poll(() => driver.api('GET', `/trips/${trip.id}`))
    .toMatchObject({ paymentStatus: 'collected' });
});

test("the fake push service receives the dev server's message for an offer", async ({
  server,
  openApp,
}) => {
  let registration;
  const { driver, page } = await openOnlineDriver(server, openApp, {
    async prepare(driverPage) {
      registration = driverPage.waitForResponse('**/dev/push/register');
    },
  });
  await registration;
  const delivery = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/dev/push/receive') && (await response.json()).length > 0,
  );

  await requestAsNewPassenger(server);

  const { offer } = await driver.api('GET', '/me/live');
  expect(await (await delivery).json()).toEqual([{ type: 'offer', offerId: offer.id }]);
});
