import { readFile } from 'node:fs/promises';
import { expect, pressButton, test } from './support/fixtures';
import { createAcceptedRide, PASSENGER } from './support/rides';

async function openLiveTrip(server, openApp) {
  const ride = await createAcceptedRide(server);
  await ride.start();
  const page = await openApp({ session: ride.passenger });
  await expect(page.getByText('Trip in progress')).toBeVisible();
  return { ride, page };
}

async function openAccount(server, openApp) {
  const page = await openApp({ session: await server.createAccount(PASSENGER) });
  await page.getByRole('tab', { name: 'Account' }).click();
  return page;
}

test('a passenger rates the trip and finds the rating in its detail', async ({
  server,
  openApp,
}) => {
  const { ride, page } = await openLiveTrip(server, openApp);
  await ride.complete();

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Leave a comment (optional)').fill('Very kind');
  await pressButton(page, 'Send rating');

  await page.getByRole('tab', { name: 'My trips' }).click();
  await pressButton(page, /Completed/);
  await expect(page.getByText('Very kind')).toBeVisible();
});

test('a report whose first response is lost is filed once', async ({ server, openApp }) => {
  const { ride, page } = await openLiveTrip(server, openApp);
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Route' }).click();
  await page.getByLabel('What happened?').fill('Took a detour');
  await page.route(
    '**/trips/*/reports',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Send report');
  await expect(page.getByText(/Your text is still here/)).toBeVisible();

  await pressButton(page, 'Send report');

  await expect(page.getByText('We received your report')).toBeVisible();
  expect((await ride.passenger.api('GET', '/me/reports')).items).toHaveLength(1);
});

test('the safety sheet files a safety report', async ({ server, openApp }) => {
  const { ride, page } = await openLiveTrip(server, openApp);

  await pressButton(page, 'Safety');
  await pressButton(page, /^Alert support/);

  await expect(page.getByText('Support received your alert')).toBeVisible();
  const { items } = await ride.passenger.api('GET', '/me/reports');
  expect(items).toMatchObject([{ category: 'safety', status: 'open' }]);
});

test('a person downloads their data', async ({ server, openApp }) => {
  const page = await openAccount(server, openApp);
  const download = page.waitForEvent('download');

  await pressButton(page, /^Download my data/);

  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.account.name).toBe(PASSENGER.name);
});

for (const [action, buttonNames] of [
  ['signing out', ['Sign out', 'Sign out']],
  ['deletion', ['Delete account', 'Delete my account', 'Delete forever']],
]) {
  test(`${action} leaves nothing of the account in storage`, async ({ server, openApp }) => {
    const { ride, page } = await openLiveTrip(server, openApp);
    await ride.complete();
    await pressButton(page, 'Skip');
    await page.getByRole('tab', { name: 'Account' }).click();

    for (const name of buttonNames) await pressButton(page, name);

    await expect(page.getByText('Send code')).toBeVisible();
    const { token, account } = ride.passenger;
    for (const text of [token, account.id, account.name, account.phone, ride.trip.id]) {
      await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .not.toContain(text);
    }
  });
}
