import { randomUUID } from 'node:crypto';
import { expect, pressButton, test } from '../support/fixtures';
import { createAcceptedRide, DRIVER } from '../support/rides';
import { captureScreen } from './captureScreen';

const MESSAGES_URL = '**/messages';

test('chat screens', async ({ server, openApp }) => {
  const driver = await server.createAccount({ ...DRIVER, name: 'Guadalupe Montserrat Villaseñor' });
  const { passenger, trip } = await createAcceptedRide(server, { driver });
  const postMessage = (sender, text) =>
    sender.api('POST', `/trips/${trip.id}/messages`, { id: randomUUID(), text });
  const heldRoutes = [];
  const page = await openApp({
    session: passenger,
    language: 'es',
    prepare: (page) => page.route(MESSAGES_URL, (route) => void heldRoutes.push(route)),
  });
  const refuseRequest = (route, status, code) =>
    route.fulfill({ status, json: { code, message: code, details: {} } });

  await pressButton(page, /^Mensaje/);
  await captureScreen(page, 'contact-chat-loading');
  for (const route of heldRoutes) await refuseRequest(route, 500, 'internal_error');
  await page.route(MESSAGES_URL, (route) => refuseRequest(route, 500, 'internal_error'));
  await expect(page.getByText('No se pudo cargar')).toBeVisible();
  await captureScreen(page, 'contact-chat-error');
  await page.unroute(MESSAGES_URL);
  await pressButton(page, 'Reintentar');
  await expect(page.getByText('Escríbele a Guadalupe')).toBeVisible();
  await captureScreen(page, 'contact-chat-empty');

  await pressButton(page, 'Atrás');
  await postMessage(driver, 'Hay tráfico');
  await expect(page.getByText('Guadalupe: Hay tráfico')).toBeVisible();
  await captureScreen(page, 'contact-chat-unread');

  await postMessage(
    passenger,
    'No te preocupes. Estoy frente al portón negro, junto a la farmacia de la esquina.',
  );
  await postMessage(driver, 'Ya llegué');
  await pressButton(page, /^Mensaje/);
  await pressButton(page, 'Ya voy');
  await expect(page.getByLabel(/Ya voy.*Enviado/)).toBeVisible();
  await captureScreen(page, 'contact-chat-filled');

  const driverPage = await openApp({ session: driver, language: 'es' });
  await pressButton(driverPage, /^Mensaje/);
  await driverPage.getByLabel('Escribe un mensaje').fill('Traigo las intermitentes. '.repeat(20));
  await captureScreen(driverPage, 'contact-chat-driver-too-long');
  await driverPage.close();

  await page.route(MESSAGES_URL, (route) => refuseRequest(route, 409, 'chat_limit_reached'), {
    times: 1,
  });
  await pressButton(page, 'Ya estoy aquí');
  await expect(page.getByText('No se envió')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Dame 2 minutos');
  await captureScreen(page, 'contact-chat-offline');
  await page.context().setOffline(false);

  await passenger.api('POST', `/trips/${trip.id}/cancel`);
  await expect(page.getByText('El chat se cerró')).toBeVisible();
  await captureScreen(page, 'contact-chat-closed');
});
