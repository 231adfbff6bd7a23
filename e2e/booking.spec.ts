import { expect, pressButton, test } from './support/fixtures';
import { createAcceptedRide, DRIVER, PASSENGER, requestTrip, setOnline } from './support/rides';

async function choosePlace(page, text, name) {
  await page.getByRole('textbox').last().fill(text);
  await pressButton(page, name);
}

test('acceptance 5: a women-only request shows "No driver available" after 90 s with only a man online', async ({
  server,
  openApp,
}) => {
  await setOnline(await server.createAccount({ ...DRIVER, gender: 'man' }));
  const page = await openApp({ session: await server.createAccount(PASSENGER) });
  await pressButton(page, 'Where to?');
  await choosePlace(page, 'bellas artes', /^Palacio de Bellas Artes/);
  await page.getByRole('switch', { name: 'Women only' }).click();
  await pressButton(page, 'Request');
  await expect(page.getByText('Finding a woman driver')).toBeVisible();

  await server.advanceClock(90);

  await expect(page.getByText('No driver available')).toBeVisible();
});

test('a passenger without location permission books by searching both stops', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    session: await server.createAccount(PASSENGER),
    location: { permission: 'denied' },
  });
  await expect(page.getByText(/Without your precise location/)).toBeVisible();

  await pressButton(page, 'Where to?');
  await choosePlace(page, 'parque mexico', /^Parque México/);
  await expect(page.getByRole('heading', { name: 'Destination' })).toBeVisible();
  await choosePlace(page, 'zocalo', /^Zócalo/);
  await pressButton(page, 'Request');

  await expect(page.getByText('Finding a driver')).toBeVisible();
});

test('dragging the map under the pin moves the destination', async ({ server, openApp }) => {
  const session = await server.createAccount(PASSENGER);
  const page = await openApp({ session });
  await pressButton(page, 'Where to?');
  await pressButton(page, 'Choose on the map');
  await expect(page.getByRole('button', { name: 'Confirm spot' })).toBeEnabled();

  await page.mouse.move(200, 120);
  await page.mouse.down();
  await page.mouse.move(200, 420, { steps: 4 });
  await page.mouse.up();
  await pressButton(page, 'Confirm spot');
  await pressButton(page, 'Request');

  await expect(page.getByText('Finding a driver')).toBeVisible();
  const { trip } = await session.api('GET', '/me/live');
  expect(trip.dropoff.location.lat - trip.pickup.location.lat).toBeGreaterThan(0.004);
});

test('a saved home becomes a one-tap destination', async ({ server, openApp }) => {
  const page = await openApp({ session: await server.createAccount(PASSENGER) });
  await pressButton(page, 'Home');
  await choosePlace(page, 'hospital general', /^Hospital General/);
  await expect(page.getByText('Place saved.')).toBeVisible();

  await pressButton(page, 'Home');

  await expect(page.getByRole('button', { name: /^Destination: Hospital General/ })).toBeVisible();
});

test('a passenger changes the destination during the trip', async ({ server, openApp }) => {
  const ride = await createAcceptedRide(server);
  await ride.start();
  const page = await openApp({ session: ride.passenger });

  await pressButton(page, /^Change destination/);
  await choosePlace(page, 'hospital general', /^Hospital General/);
  await pressButton(page, 'Change destination');

  await expect(page.getByText(/^To Hospital General/)).toBeVisible();
});

test('reopening the app returns to the search', async ({ server, openApp }) => {
  const session = await server.createAccount(PASSENGER);
  await requestTrip(session);

  const page = await openApp({ session });

  await expect(page.getByText('Finding a driver')).toBeVisible();
});
