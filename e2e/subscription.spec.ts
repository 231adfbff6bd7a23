import { randomUUID } from 'node:crypto';
import { expect, pressButton, test } from './support/fixtures';
import { createAgent, UNSUBSCRIBED_DRIVER } from './support/membership';

test('acceptance 2: without a subscription the Online switch stays off and opens Subscription', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ session: await server.createAccount(UNSUBSCRIBED_DRIVER) });

  await page.getByRole('switch', { name: 'Online' }).click();

  await expect(page.getByRole('heading', { name: 'Subscription' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('switch', { name: 'Online' })).not.toBeChecked();
});

test('acceptance 3: a subscription payment makes the status active and the Online switch work', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ session: await server.createAccount(UNSUBSCRIBED_DRIVER) });
  await pressButton(page, /^No subscription/);

  await pressButton(page, 'Subscribe');

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByRole('switch', { name: 'Online' })).toBeChecked();
});

test("an agent finds a driver by reference and records a payment that the driver's screen shows", async ({
  server,
  openApp,
}) => {
  const driver = await server.createAccount(UNSUBSCRIBED_DRIVER);
  const { paymentReference } = await driver.api('GET', '/driver/subscription');
  const driverPage = await openApp({ session: driver });
  await expect(driverPage.getByText('No subscription')).toBeVisible();
  const agentPage = await openApp({ session: await createAgent(server) });
  await agentPage.getByRole('tab', { name: 'People' }).click();
  await agentPage.getByRole('textbox').fill(paymentReference);
  await pressButton(agentPage, /Mariana Torres/);

  await pressButton(agentPage, 'Record a payment');
  await pressButton(agentPage, 'Record payment');

  await expect(driverPage.getByText('Subscription active')).toBeVisible();
});

test('a driver whose grace period ends is set offline and told why', async ({
  server,
  openApp,
}) => {
  const driver = await server.createAccount(UNSUBSCRIBED_DRIVER);
  const agent = await createAgent(server);
  await agent.api('POST', `/support/drivers/${driver.account.id}/payments`, {
    requestKey: randomUUID(),
  });
  const page = await openApp({ session: driver });
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByRole('switch', { name: 'Online' })).toBeChecked();

  await server.advanceClock(35 * 86_400);

  await expect(page.getByRole('switch', { name: 'Online' })).not.toBeChecked();
  await expect(page.getByRole('alert').getByText(/subscription/)).toBeVisible();
});
