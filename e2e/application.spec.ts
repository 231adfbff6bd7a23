import { expect, pressButton, test } from './support/fixtures';
import {
  continueTo,
  createAgent,
  decideApplication,
  fillFields,
  NEW_DRIVER,
  UNSUBSCRIBED_DRIVER,
  uploadPhoto,
} from './support/membership';
import { DRIVER } from './support/rides';

const VEHICLE_FIELDS = { Make: 'Nissan', Model: 'Versa', Colour: 'Gris', Plate: 'abc 123 a' };
const APPLICANT = { ...UNSUBSCRIBED_DRIVER, applicationStatus: 'submitted', hasDocuments: true };

async function submitFromVehicleStep(page) {
  for (const title of ['Your licence', 'Your documents', 'Check and send']) {
    await continueTo(page, title);
  }
  await pressButton(page, 'Send for review');
}

test('a new driver applies, is approved and lands on Subscription', async ({ server, openApp }) => {
  const driver = await server.createAccount(NEW_DRIVER);
  const page = await openApp({ session: driver });

  await pressButton(page, 'Start application');
  await fillFields(page, VEHICLE_FIELDS);
  await continueTo(page, 'Your licence');
  await fillFields(page, { 'Licence number': 'n 1234 5678' });
  await uploadPhoto(page, "Driver's licence");
  await continueTo(page, 'Your documents');
  for (const title of ['INE', 'Registration card', 'Insurance policy']) {
    await uploadPhoto(page, title);
  }
  await continueTo(page, 'Check and send');
  await pressButton(page, 'Send for review');
  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  await expect(page.getByText('ABC-123-A')).toBeVisible();
  await decideApplication(await createAgent(server), driver, { status: 'approved' });

  await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('switch', { name: 'Online' })).toBeVisible();
});

test('typed details and photos survive a restart', async ({ server, openApp }) => {
  const page = await openApp({ session: await server.createAccount(NEW_DRIVER) });
  await pressButton(page, 'Start application');
  await fillFields(page, VEHICLE_FIELDS);
  await continueTo(page, 'Your licence');
  await uploadPhoto(page, "Driver's licence");

  await page.reload();

  await pressButton(page, 'Continue application');
  await expect(page.getByRole('textbox', { name: 'Plate' })).toHaveValue('abc 123 a');
  await continueTo(page, 'Your licence');
  await expect(page.getByRole('img', { name: "Photo: Driver's licence" }).first()).toBeVisible();
});

test('a rejected driver corrects the plate and resubmits', async ({ server, openApp }) => {
  const driver = await server.createAccount(APPLICANT);
  const page = await openApp({ session: driver });
  const reason = 'The plate does not match the card';
  await decideApplication(await createAgent(server), driver, { status: 'rejected', reason });

  await pressButton(page, 'Correct and resubmit');
  await fillFields(page, { Plate: 'z99zzz' });
  await submitFromVehicleStep(page);

  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  await expect(page.getByText('Z99-ZZZ')).toBeVisible();
});

test("an approved driver's change of vehicle goes back to review", async ({ server, openApp }) => {
  const session = await server.createAccount({ ...DRIVER, hasDocuments: true });
  const page = await openApp({ session });
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, /A12-BCD/);

  await pressButton(page, 'Change vehicle');
  await fillFields(page, { Colour: 'Rojo' });
  await submitFromVehicleStep(page);

  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();
  await expect(page.getByText('Nissan Versa rojo')).toBeVisible();
});
