import { expect, failRoute, pressButton } from '../support/fixtures';
import { COTURN_SKIP_MESSAGE, IS_COTURN_INSTALLED, recordCalls, test } from '../support/relay';
import { createAcceptedRide, DRIVER } from '../support/rides';
import { captureScreen } from './captureScreen';

test.skip(!IS_COTURN_INSTALLED, COTURN_SKIP_MESSAGE);

/** Disables the timers that dismiss an ended call, which are shorter than a capture. */
function disableDismissTimers(page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) =>
      [2000, 4000].includes(delayMs) ? 0 : setTimeout(callback, delayMs);
  });
}

async function captureCallState(page, text, stateName) {
  await expect(page.getByText(text, { exact: true })).toBeVisible({ timeout: 45_000 });
  await captureScreen(page, `contact-call-${stateName}`);
}

async function createRide(server) {
  const driver = await server.createAccount({ ...DRIVER, name: 'Guadalupe Montserrat Villaseñor' });
  return createAcceptedRide(server, { driver });
}

test('call screens between two phones', async ({ server, openApp }) => {
  const ride = await createRide(server);
  const page = await openApp({ session: ride.passenger, language: 'es', prepare: recordCalls });
  const driverPage = await openApp({ session: ride.driver, language: 'es' });

  await pressButton(page, 'Llamar');
  await captureCallState(driverPage, 'Te está llamando', 'incoming');
  await captureCallState(page, 'No contestó', 'no-answer');
  await captureCallState(driverPage, 'Llamada perdida', 'missed');

  await pressButton(page, 'Volver a llamar');
  await captureCallState(page, 'Sonando…', 'ringing');
  await pressButton(driverPage, 'Rechazar');
  await captureCallState(page, 'No puede contestar', 'declined');

  await pressButton(page, 'Volver a llamar');
  await pressButton(driverPage, 'Contestar');
  await expect(page.getByRole('dialog').getByRole('timer')).toBeVisible();
  await page.getByRole('switch', { name: 'Silenciar' }).click();
  await captureScreen(page, 'contact-call-connected');
  await pressButton(driverPage, 'Ver el viaje sin colgar');
  await captureScreen(driverPage, 'contact-call-minimized');

  await disableDismissTimers(page);
  await pressButton(driverPage, 'Colgar');
  await captureCallState(page, 'Llamada terminada', 'ended');
  await pressButton(page, 'Cerrar');

  // A call that follows a minimized one stays minimized.
  await driverPage.reload();
  await expect(driverPage.getByRole('button', { name: 'Llamar' })).toBeEnabled();
  await pressButton(page, 'Llamar');
  await pressButton(driverPage, 'Contestar');
  await expect(page.getByRole('dialog').getByRole('timer')).toBeVisible();
  await page.evaluate(() => {
    const peer = window.peerConnections.at(-1);
    Object.defineProperty(peer, 'connectionState', { value: 'disconnected' });
    peer.dispatchEvent(new Event('connectionstatechange'));
  });
  await captureCallState(page, 'Señal débil. Reconectando…', 'reconnecting');
  await captureCallState(page, 'Se cortó la llamada', 'failed');

  await pressButton(page, 'Volver a llamar');
  await ride.passenger.api('POST', `/trips/${ride.trip.id}/cancel`);
  await captureCallState(page, 'El viaje terminó', 'trip-ended');
});

test('screens of a call that cannot start', async ({ server, openApp }) => {
  const { passenger, trip } = await createRide(server);
  const page = await openApp({ session: passenger, language: 'es' });

  await pressButton(page, 'Llamar');
  await captureCallState(page, 'Llamando…', 'dialing');
  await captureCallState(page, 'No pudimos comunicarte', 'unreachable');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await pressButton(page, 'Volver a llamar');
  await captureCallState(page, 'Falta permiso para el micrófono', 'microphone-denied');
  await pressButton(page, 'Cerrar');

  await failRoute(page, `/trips/${trip.id}/relay-credentials`, 409, 'relay_not_configured');
  await pressButton(page, 'Llamar');
  await captureCallState(page, 'Llamadas no disponibles', 'no-relay');
  await pressButton(page, 'Cerrar');

  await page.route('**/relay-credentials', (route) => route.abort());
  await pressButton(page, 'Llamar');
  await captureCallState(page, 'No tienes conexión', 'offline');
});
