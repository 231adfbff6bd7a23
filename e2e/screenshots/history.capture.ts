import { createNetworkSwitch } from '../support/drivers';
import { expect, failRoute, holdRoute, pressButton, test } from '../support/fixtures';
import { createAcceptedRide, PASSENGER, requestTrip } from '../support/rides';
import { captureScreen } from './captureScreen';

async function openHistory(openApp, session, prepare?) {
  const page = await openApp({ session, language: 'es', prepare });
  await page.getByRole('tab', { name: 'Mis viajes' }).click();
  return page;
}

test('history without trips', async ({ server, openApp }) => {
  const session = await server.createAccount(PASSENGER);
  const emptyPage = await openHistory(openApp, session);
  await expect(emptyPage.getByText('Aún no tienes viajes')).toBeVisible();
  await captureScreen(emptyPage, 'history-empty');
  await captureScreen(
    await openHistory(openApp, session, (page) => holdRoute(page, '/trips')),
    'history-loading',
  );
  const errorPage = await openHistory(openApp, session, (page) => failRoute(page, '/trips'));
  await expect(errorPage.getByText('No se pudo cargar')).toBeVisible();
  await captureScreen(errorPage, 'history-error');
});

test('history with trips', async ({ server, openApp }) => {
  const ride = await createAcceptedRide(server);
  await ride.start();
  await ride.complete();
  const cancelledTrip = await requestTrip(ride.passenger);
  await ride.passenger.api('POST', `/trips/${cancelledTrip.id}/cancel`);
  let network;
  const page = await openHistory(
    openApp,
    ride.passenger,
    async (page) => (network = await createNetworkSwitch(page)),
  );
  await expect(page.getByText('Completado')).toBeVisible();
  await captureScreen(page, 'history-filled');

  await holdRoute(page, `/trips/${ride.trip.id}`);
  await pressButton(page, /Completado/);
  await captureScreen(page, 'history-detail-loading');
  await pressButton(page, 'Atrás');
  await failRoute(page, `/trips/${cancelledTrip.id}`);
  await pressButton(page, /Cancelado/);
  await expect(page.getByText('No se pudo cargar')).toBeVisible();
  await captureScreen(page, 'history-detail-error');
  await pressButton(page, 'Atrás');
  await network.disconnect();
  await expect(page.getByText(/^Sin conexión/).last()).toBeVisible();
  await captureScreen(page, 'history-offline');

  const driverPage = await openHistory(openApp, ride.driver);
  await expect(driverPage.getByText('Completado')).toBeVisible();
  await captureScreen(driverPage, 'history-driver');
});
