import { expect, pressButton, test } from '../support/fixtures';
import { completePaidTrip } from '../support/membership';
import { DRIVER } from '../support/rides';
import { captureScreen } from './captureScreen';

const TRIP_COUNTS_BY_DAY = [2, 3, 1, 3, 4, 5, 2];

async function openEarnings(session, openApp, prepare?) {
  const page = await openApp({ session, language: 'es', prepare });
  await page.getByRole('tab', { name: 'Ganancias' }).click();
  return page;
}

async function captureWithTrips(page, screenName) {
  await expect(page.getByText(/todo es tuyo/)).toBeVisible();
  await expect(page.getByText(/→/).first()).toBeVisible();
  await captureScreen(page, screenName);
}

test('earnings with trips', async ({ server, openApp }) => {
  const driver = await server.createAccount(DRIVER);
  const { lastDate } = await driver.api('GET', '/driver/earnings?period=week');
  const nextMonday = new Date(`${lastDate}T09:00:00-06:00`).getTime() + 86_400_000;
  for (const [dayIndex, tripCount] of TRIP_COUNTS_BY_DAY.entries()) {
    const { now } = await server.advanceClock(0);
    await server.advanceClock((nextMonday - Date.parse(now)) / 1000 + dayIndex * 86_400);
    for (let tripIndex = 0; tripIndex < tripCount; tripIndex++) {
      await server.advanceClock(3000);
      await completePaidTrip(server, driver);
    }
  }
  await completePaidTrip(server, driver, 'unpaid');

  const page = await openEarnings(driver, openApp);
  await captureWithTrips(page, 'earnings-week');
  await pressButton(page, /^sábado/);
  await page.getByRole('tab', { name: 'Día' }).click();
  await captureWithTrips(page, 'earnings-day');
  await page.getByRole('tab', { name: 'Mes' }).click();
  await captureWithTrips(page, 'earnings-month');
  await page.context().setOffline(true);
  await expect(page.getByText('Sin conexión').last()).toBeVisible();
  await captureScreen(page, 'earnings-offline');
});

test('earnings without trips', async ({ server, openApp }) => {
  const page = await openEarnings(await server.createAccount(DRIVER), openApp);
  await expect(page.getByText('Sin viajes esta semana')).toBeVisible();
  await captureScreen(page, 'earnings-empty');
});

test('earnings loading and error', async ({ server, openApp }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const page = await openEarnings(await server.createAccount(DRIVER), openApp, (page) =>
    page.route(/\/driver\/earnings/, async (route) => {
      await failure;
      await route.fulfill({ status: 500, json: { code: 'internal_error' } });
    }),
  );
  await captureScreen(page, 'earnings-loading');
  failRequests();
  await expect(page.getByText('No se pudo cargar').last()).toBeVisible();
  await captureScreen(page, 'earnings-error');
});
