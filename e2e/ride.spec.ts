import { expect, pressButton, setLocation, test } from './support/fixtures';
import { DRIVER, DRIVER_START, PICKUP } from './support/rides';

async function signIn(page, server, nationalNumber) {
  await page.getByLabel('Phone number').fill(nationalNumber);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  const { code } = await server.api('GET', `/dev/codes/+52${nationalNumber}`);
  await page.getByLabel('6-digit code').fill(code);
}

async function registerPassenger(page, server) {
  await signIn(page, server, '5512345678');
  await page.getByRole('radio', { name: /^Passenger/ }).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Full name').fill('Lucía Hernández');
  await page.getByRole('radio', { name: 'Woman' }).click();
  await pressButton(page, 'Continue');
}

test('acceptance 1: a new number signs in as a passenger and sees the map and an empty history', async ({
  server,
  openApp,
}) => {
  const page = await openApp();

  await registerPassenger(page, server);

  await expect(page.getByText('Your pickup')).toBeVisible();
  await page.getByRole('tab', { name: 'My trips' }).click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('a passenger and a driver ride from sign-in to cash collected', async ({
  server,
  openApp,
}) => {
  const { api: driverApi } = await server.createAccount({ ...DRIVER, phone: '+525587654321' });
  const driver = await openApp({ location: { location: DRIVER_START } });
  const passenger = await openApp({ location: { location: PICKUP.location } });
  await signIn(driver, server, '5587654321');
  await driver.getByRole('switch', { name: 'Online' }).click();
  await expect(driver.getByText('You are online')).toBeVisible();
  await registerPassenger(passenger, server);

  await pressButton(passenger, 'Where to?');
  await passenger.getByRole('textbox', { name: 'Destination' }).fill('bellas artes');
  await pressButton(passenger, /^Palacio de Bellas Artes/);
  await pressButton(passenger, 'Request');
  await pressButton(driver, 'Accept');
  await expect(passenger.getByText('Mariana is on the way')).toBeVisible();
  const { trip } = await driverApi('GET', '/me/live');
  await setLocation(driver, trip.pickup.location);
  await pressButton(driver, 'Arrived');
  await expect(passenger.getByText('Mariana has arrived')).toBeVisible();
  await pressButton(driver, 'Start trip');
  await expect(passenger.getByText('Trip in progress')).toBeVisible();
  await server.advanceClock(trip.estimateDurationSeconds);
  await setLocation(driver, trip.dropoff.location);
  await pressButton(driver, 'End trip');

  await expect(passenger.getByText('You have arrived. Pay in cash')).toBeVisible();
  const { fare } = await driverApi('GET', `/trips/${trip.id}`);
  await expect(passenger.getByText(`$${fare.totalMxn}`, { exact: true }).first()).toBeVisible();
  await expect(driver.getByText(`$${fare.totalMxn}`, { exact: true }).first()).toBeVisible();
  await pressButton(driver, 'Cash collected');
  await expect
    .poll(() => driverApi('GET', `/trips/${trip.id}`))
    .toMatchObject({ paymentStatus: 'collected', cashCollectedMxn: fare.totalMxn });
});
