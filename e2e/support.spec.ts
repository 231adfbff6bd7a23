import { randomUUID } from 'node:crypto';
import { expect, pressButton, test } from './support/fixtures';
import { createAcceptedRide, DRIVER, PASSENGER, requestTrip } from './support/rides';

const AGENT = { role: 'agent', name: 'Sofía Vargas', gender: 'woman' };
const APPLICANT = {
  ...DRIVER,
  applicationStatus: 'submitted',
  isSubscribed: false,
  hasDocuments: true,
};

async function openConsole(server, openApp, tab) {
  const page = await openApp({ session: await server.createAccount(AGENT) });
  await page.getByRole('tab', { name: tab }).click();
  return page;
}

async function submitReason(page, action, reason, submitLabel = action) {
  await pressButton(page, action);
  await page.getByRole('dialog').getByRole('textbox').fill(reason);
  await pressButton(page, submitLabel);
}

test("acceptance 12: an agent rejects an application and the driver's pending screen shows the reason", async ({
  server,
  openApp,
}) => {
  const driver = await openApp({ session: await server.createAccount(APPLICANT) });
  await expect(driver.getByText('Submitted', { exact: true })).toBeVisible();
  const agent = await openConsole(server, openApp, 'Applications');

  await pressButton(agent, /Mariana Torres/);
  await submitReason(agent, 'Reject', 'The licence photo is blurry.', 'Reject application');

  await expect(driver.getByText('Rejected', { exact: true })).toBeVisible();
  await expect(driver.getByText('The licence photo is blurry.')).toBeVisible();
  await expect(agent.getByText('No pending applications')).toBeVisible();
});

test('an agent zooms into a document and approves the application', async ({ server, openApp }) => {
  const applicant = await server.createAccount(APPLICANT);
  const agent = await openConsole(server, openApp, 'Applications');
  await pressButton(agent, /Mariana Torres/);
  await pressButton(agent, 'Driving licence');
  const image = agent.getByRole('img', { name: 'Driving licence' }).last();

  await pressButton(agent, 'Zoom in');
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(780, 0);
  await pressButton(agent, 'Back');
  await pressButton(agent, 'Approve');
  await pressButton(agent, 'Approve');

  await expect(agent.getByText('No pending applications')).toBeVisible();
  expect((await applicant.api('GET', '/me')).driver.applicationStatus).toBe('approved');
});

test('a safety report arrives live, shows the chat and is resolved with a note', async ({
  server,
  openApp,
}) => {
  const { passenger, trip, start } = await createAcceptedRide(server);
  await start();
  await passenger.api('POST', `/trips/${trip.id}/messages`, {
    id: randomUUID(),
    text: 'Por aquí no es',
  });
  const agent = await openConsole(server, openApp, 'Reports');
  await expect(agent.getByText('No open reports')).toBeVisible();

  await passenger.api('POST', `/trips/${trip.id}/safety-alert`);
  await pressButton(agent, 'View live trip');
  await expect(agent.getByText('Por aquí no es')).toBeVisible();
  await submitReason(agent, 'Resolve report', 'We called you both.', 'Mark as resolved');

  await expect(agent.getByText('No open reports')).toBeVisible();
  await agent.getByRole('tab', { name: 'Resolved' }).click();
  await expect(agent.getByText('We called you both.')).toBeVisible();
});

test('a suspended person sees why, and the audit log keeps it', async ({ server, openApp }) => {
  const passenger = await openApp({ session: await server.createAccount(PASSENGER) });
  const agent = await openConsole(server, openApp, 'People');
  await agent.getByLabel('Name, phone or plate').fill('hernandez');
  await expect(agent.getByText('Sofía Vargas')).toBeHidden();
  await pressButton(agent, /Lucía Hernández/);

  await submitReason(agent, 'Suspend account', 'Three unpaid trips.');

  await expect(passenger.getByText('Three unpaid trips.')).toBeVisible();
  await expect(agent.getByText('Three unpaid trips.', { exact: true })).toBeVisible();
  await expect(agent.getByText(/^By Sofía Vargas/)).toBeVisible();
});

test('an agent closes a stuck trip and voids its fare', async ({ server, openApp }) => {
  const { passenger, trip, start } = await createAcceptedRide(server);
  await start();
  const agent = await openConsole(server, openApp, 'Operations');
  await server.advanceClock(900);
  await pressButton(agent, 'Review');
  await pressButton(agent, /No signal for/);

  await pressButton(agent, 'Close trip');
  await agent.getByLabel('Reason').fill('The phone died.');
  await agent.getByRole('switch', { name: 'Void fare' }).click();
  await pressButton(agent, 'Close trip');

  await expect
    .poll(() => passenger.api('GET', `/trips/${trip.id}`))
    .toMatchObject({ status: 'completed', fareVoided: true });
});

test('an edited tariff prices the next trip', async ({ server, openApp }) => {
  const agent = await openConsole(server, openApp, 'Operations');
  await pressButton(agent, /^Tariff/);

  await agent.getByLabel('Minimum fare').fill('$300');
  await pressButton(agent, 'Save');

  await expect(agent.getByLabel('Minimum fare')).toBeHidden();
  expect((await requestTrip(await server.createAccount(PASSENGER))).fareEstimateMxn).toBe(300);
});
