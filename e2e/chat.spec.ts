import { randomUUID } from 'node:crypto';
import { expect, pressButton, test } from './support/fixtures';
import { createAcceptedRide } from './support/rides';

async function openRide(server, openApp) {
  const ride = await createAcceptedRide(server);
  const [passengerPage, driverPage] = await Promise.all(
    [ride.passenger, ride.driver].map((session) => openApp({ session })),
  );
  return { passengerPage, driverPage };
}

test("a driver's quick reply is badged until the passenger reads it", async ({
  server,
  openApp,
}) => {
  const { passengerPage, driverPage } = await openRide(server, openApp);
  const chatButton = passengerPage.getByRole('button', { name: /^Message/ });
  await pressButton(driverPage, /^Message/);

  await pressButton(driverPage, 'There is traffic');
  await expect(chatButton).toContainText('1');
  await chatButton.click();

  await expect(driverPage.getByLabel(/^You: There is traffic · .* · Read$/)).toBeVisible();
  await pressButton(passengerPage, 'Back');
  await expect(chatButton).toHaveText('Message');
});

test('the preview of a message leaves the safety button uncovered', async ({ server, openApp }) => {
  const { passenger, driver, trip } = await createAcceptedRide(server);
  const page = await openApp({ session: passenger });
  const safetyButton = await page.getByRole('button', { name: 'Safety' }).boundingBox();

  await driver.api('POST', `/trips/${trip.id}/messages`, { id: randomUUID(), text: 'Hola' });

  await expect
    .poll(async () => (await page.getByText('Mariana: Hola').boundingBox()).y)
    .toBeGreaterThan(safetyButton.y + safetyButton.height);
});

test('a message written offline survives a restart and is delivered once', async ({
  server,
  openApp,
}) => {
  const { passengerPage, driverPage } = await openRide(server, openApp);
  await pressButton(driverPage, /^Message/);
  await pressButton(passengerPage, /^Message/);
  await passengerPage.context().setOffline(true);
  await passengerPage.getByLabel('Write a message').fill('<b>Portón</b> negro');
  await pressButton(passengerPage, 'Send');
  await expect(passengerPage.getByText('Waiting to send')).toBeVisible();

  await passengerPage.goto('about:blank');
  await passengerPage.context().setOffline(false);
  await passengerPage.goto(server.url);

  await expect(driverPage.getByRole('article')).toHaveText([/^<b>Portón<\/b> negro/]);
});

test('a call without a relay offers the chat', async ({ server, openApp }) => {
  const { passenger } = await createAcceptedRide(server);
  const page = await openApp({ session: passenger });

  await pressButton(page, 'Call');
  await expect(page.getByText('Calls are not available')).toBeVisible();
  await pressButton(page, 'Send a message');

  await expect(page.getByLabel('Write a message')).toBeVisible();
});
