import { expect, pressButton, test } from '../support/fixtures';
import { createAcceptedRide, DRIVER } from '../support/rides';
import { createSharedRide } from '../support/watcher';
import { captureScreen } from './captureScreen';

async function captureWithText(page, text, screenName) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `sharing-${screenName}`);
}

test('share sheet', async ({ server, openApp }) => {
  const ride = await createAcceptedRide(server);
  const page = await openApp({ session: ride.passenger, language: 'es' });
  await pressButton(page, 'Compartir');
  await captureWithText(page, 'Comparte tu viaje', 'sheet-unshared');
  await pressButton(page, 'Copiar enlace');
  await captureWithText(page, 'Dejar de compartir', 'sheet-shared');
  await page.context().setOffline(true);
  await captureWithText(page, /^Sin conexión/, 'sheet-offline');
});

test('watcher page through a trip', async ({ server, openApp }) => {
  const driver = await server.createAccount({ ...DRIVER, name: 'Maximiliana de la Concepción' });
  const ride = await createSharedRide(server, { driver });
  const page = await openApp({ path: ride.linkPath, language: 'es' });
  await captureWithText(page, 'va al punto de partida', 'watcher-accepted');

  await ride.start();
  await server.advanceClock(300);
  await ride.postPings([ride.path[10]]);
  await captureWithText(page, 'Viaje en curso', 'watcher-live');
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.waitForTimeout(250);
  await page.screenshot({ path: 'screenshots/sharing-watcher-desktop.light-1280.png' });

  await server.advanceClock(90);
  await captureWithText(page, 'Ves la última', 'watcher-delayed');
  await ride.passenger.api('PUT', `/trips/${ride.trip.id}/passenger-position`, {
    location: ride.path[14],
  });
  await captureWithText(page, 'quien compartió', 'watcher-passenger');
  await page.route('**/shared-trip', (route) => route.abort());
  await captureWithText(page, 'Sin conexión', 'watcher-offline');
  await page.unroute('**/shared-trip');
  await ride.complete();
  await captureWithText(page, 'Viaje terminado', 'watcher-ended');
});

test('watcher page without a trip', async ({ server, openApp }) => {
  const ride = await createSharedRide(server);
  const page = await openApp({
    path: ride.linkPath,
    language: 'es',
    prepare: (page) => page.route('**/shared-trip', () => undefined),
  });
  await captureWithText(page, 'Cargando el viaje', 'watcher-loading');
  await captureWithText(page, 'No pudimos cargar', 'watcher-error');
  await ride.passenger.api('DELETE', `/trips/${ride.trip.id}/share-link`);
  await page.unroute('**/shared-trip');
  await captureWithText(page, 'ya no se comparte', 'watcher-revoked');
});
