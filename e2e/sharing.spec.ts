import { expect, pressButton, setLocation, test } from './support/fixtures';
import { createAcceptedRide } from './support/rides';
import { createSharedRide, getLinkPath } from './support/watcher';

function getCarTransform(page) {
  return page.locator('#car').getAttribute('transform');
}

test('acceptance 8: a shared link shows a moving car, and "Trip ended" 31 min after completion', async ({
  server,
  openApp,
}) => {
  const ride = await createAcceptedRide(server);
  await ride.start();
  const passenger = await openApp({
    session: ride.passenger,
    prepare: (page) => page.context().grantPermissions(['clipboard-read', 'clipboard-write']),
  });
  await pressButton(passenger, 'Share trip');
  await pressButton(passenger, 'Copy link');
  await expect(passenger.getByText('Link copied').first()).toBeVisible();
  const url = await passenger.evaluate(() => navigator.clipboard.readText());

  const watcher = await openApp({ path: getLinkPath(url) });
  await expect(watcher.getByRole('heading', { name: 'Trip in progress' })).toBeVisible();
  await expect(watcher.getByText('Mariana', { exact: true })).toBeVisible();
  await expect(watcher.getByText('A12-BCD')).toBeVisible();
  await expect(watcher.getByRole('timer', { name: /^Arrives in \d+ min$/ })).toBeVisible();
  await expect(watcher.locator('#car')).toBeInViewport();
  const firstTransform = await getCarTransform(watcher);
  await server.advanceClock(30);
  await ride.postPings([ride.path[2]]);
  await expect.poll(() => getCarTransform(watcher)).not.toBe(firstTransform);

  await ride.complete();
  await expect(watcher.getByRole('heading', { name: 'Trip ended' })).toBeVisible();
  await expect(watcher.locator('#car')).toBeHidden();
  await server.advanceClock(31 * 60);
  await watcher.reload();
  await expect(watcher.getByText('This link is no longer available.')).toBeVisible();
  await expect(watcher.getByRole('heading', { name: 'Trip ended' })).toBeVisible();
});

test('tells an open watcher that the passenger stopped sharing', async ({ server, openApp }) => {
  const ride = await createSharedRide(server);
  const watcher = await openApp({ path: ride.linkPath });
  const passenger = await openApp({ session: ride.passenger });

  await pressButton(passenger, 'Share trip');
  await pressButton(passenger, /^Stop sharing/);

  await expect(watcher.getByText('This trip is no longer shared')).toBeVisible();
});

test("shows the passenger's position while the driver's location is delayed", async ({
  server,
  openApp,
}) => {
  const ride = await createSharedRide(server);
  await ride.start();
  const passenger = await openApp({ session: ride.passenger });
  await setLocation(passenger, ride.path[5]);
  const watcher = await openApp({ path: ride.linkPath });

  await server.advanceClock(61);

  await expect(watcher.getByText("This is the passenger's location.")).toBeVisible({
    timeout: 60_000,
  });
  await expect(watcher.locator('#passenger')).toBeInViewport();
});

test("opens in the browser's language and switches to the other", async ({ server, openApp }) => {
  const ride = await createSharedRide(server);
  const watcher = await openApp({ path: ride.linkPath, language: 'es' });
  await expect(watcher.getByText('Mariana va al punto de partida')).toBeVisible();

  await pressButton(watcher, 'English');

  await expect(watcher.getByText('Mariana is on the way to the pickup')).toBeVisible();
});

test('keeps the car through an outage and recovers by itself', async ({ server, openApp }) => {
  const ride = await createSharedRide(server);
  const watcher = await openApp({ path: ride.linkPath });
  await expect(watcher.locator('#car')).toBeVisible();

  await watcher.route('**/shared-trip', (route) => route.abort());
  await expect(watcher.getByText('No connection. We will try again.')).toBeVisible();
  await expect(watcher.locator('#car')).toBeVisible();
  await watcher.unroute('**/shared-trip');

  await expect(watcher.getByText('No connection. We will try again.')).toBeHidden();
});

test('does not report a truncated link as an ended trip', async ({ server, openApp }) => {
  const ride = await createSharedRide(server);

  const watcher = await openApp({ path: ride.linkPath.slice(0, -5) });

  await expect(watcher.getByText('This link is incomplete')).toBeVisible();
});
