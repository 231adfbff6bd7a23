import { randomUUID } from 'node:crypto';
import { createNetworkSwitch } from '../support/drivers';
import { expect, failRoute, holdRoute, pressButton, test } from '../support/fixtures';
import { createAcceptedRide, PASSENGER } from '../support/rides';
import { captureScreen } from './captureScreen';

const REPORT_TEXT =
  'Se salió de la ruta en Insurgentes y dio varias vueltas aunque le pedí que siguiera el mapa.';

async function openLiveTrip(server, openApp, party = 'passenger', pageOptions = {}) {
  const ride = await createAcceptedRide(server);
  await ride.start();
  let network;
  const page = await openApp({
    session: ride[party],
    language: 'es',
    prepare: async (page) => (network = await createNetworkSwitch(page)),
    ...pageOptions,
  });
  await expect(page.getByRole('button', { name: 'Seguridad' })).toBeVisible();
  return { ride, page, network };
}

test('safety sheet', async ({ server, openApp }) => {
  const { page, network } = await openLiveTrip(server, openApp);
  await network.disconnect();
  await pressButton(page, 'Seguridad');
  await expect(page.getByText(/El 911 funciona sin datos/)).toBeVisible();
  await captureScreen(page, 'safety-sheet-offline');
  network.reconnect();
  await expect(page.getByText('La otra persona no se entera.')).toBeVisible();
  await captureScreen(page, 'safety-sheet');
  await pressButton(page, /^Alertar a soporte/);
  await expect(page.getByText('Soporte recibió tu alerta')).toBeVisible();
  await captureScreen(page, 'safety-sheet-alerted');
});

test('stuck trip, without location permission', async ({ server, openApp }) => {
  const location = { location: null, permission: 'denied' };
  const { page } = await openLiveTrip(server, openApp, 'passenger', { location });
  await server.advanceClock(960);
  await page.reload();
  await expect(page.getByText('Pedir cierre')).toBeVisible();
  await captureScreen(page, 'safety-stuck');
  await pressButton(page, 'Pedir cierre');
  await expect(page.getByText(/^Pedimos a soporte/)).toBeVisible();
  await captureScreen(page, 'safety-stuck-requested');
  await pressButton(page, 'Seguridad');
  await captureScreen(page, 'safety-sheet-denied');
});

test('report form', async ({ server, openApp }) => {
  const { ride, page } = await openLiveTrip(server, openApp);
  await pressButton(page, 'Reportar');
  await pressButton(page, 'Enviar reporte');
  await captureScreen(page, 'safety-report-missing');
  await page.getByRole('radio', { name: 'Seguridad' }).click();
  await page.getByLabel('¿Qué pasó?').fill(REPORT_TEXT);
  await failRoute(page, `/trips/${ride.trip.id}/reports`);
  await pressButton(page, 'Enviar reporte');
  await expect(page.getByText(/Tu texto sigue aquí/)).toBeVisible();
  await captureScreen(page, 'safety-report-error');
  await page.unrouteAll();
  await pressButton(page, 'Enviar reporte');
  await expect(page.getByText('Recibimos tu reporte')).toBeVisible();
  await captureScreen(page, 'safety-report-sent');
});

test("the passenger's rating and trip detail", async ({ server, openApp }) => {
  const { ride, page } = await openLiveTrip(server, openApp);
  const tripPath = `/trips/${ride.trip.id}`;
  await ride.complete();
  await page.getByRole('radio', { name: '4 estrellas' }).click();
  await captureScreen(page, 'safety-fare-rating');
  await pressButton(page, 'Omitir');

  await page.getByRole('tab', { name: 'Mis viajes' }).click();
  await pressButton(page, /Completado/);
  await page.getByText('Reportar un problema').scrollIntoViewIfNeeded();
  await captureScreen(page, 'safety-detail-unrated');
  await ride.driver.api('POST', `${tripPath}/ratings`, { stars: 5, comment: 'Muy puntual.' });
  await pressButton(page, /^Calificar este viaje/);
  await page.getByRole('radio', { name: '1 estrella' }).click();
  await page.getByLabel('Deja un comentario (opcional)').fill('Manejó muy rápido.');
  await captureScreen(page, 'safety-detail-rating-sheet');
  await pressButton(page, 'Enviar calificación');
  const form = { requestKey: randomUUID(), category: 'route', text: REPORT_TEXT };
  const report = await ride.passenger.api('POST', `${tripPath}/reports`, form);
  const agent = await server.createAccount({ role: 'agent' });
  await agent.api('POST', `/support/reports/${report.id}/resolve`, {
    note: 'Revisamos el recorrido y hablamos con la conductora. Gracias por avisarnos.',
  });
  await expect(page.getByText('Resuelto')).toBeVisible();
  await expect(page.getByText('Gracias por calificar.')).toBeHidden();
  await page.getByText('Reportar un problema').scrollIntoViewIfNeeded();
  await captureScreen(page, 'safety-detail-rated');

  await ride.passenger.api('POST', `${tripPath}/safety-alert`);
  await pressButton(page, 'Atrás');
  await page.getByRole('tab', { name: 'Cuenta' }).click();
  await pressButton(page, 'Mis reportes');
  await expect(page.getByText('En revisión')).toBeVisible();
  await captureScreen(page, 'safety-reports-filled');
});

test("the driver's safety sheet and rating", async ({ server, openApp }) => {
  const { ride, page } = await openLiveTrip(server, openApp, 'driver');
  await pressButton(page, 'Seguridad');
  await captureScreen(page, 'safety-sheet-driver');
  await pressButton(page, 'Cerrar');
  await pressButton(page, 'Terminar viaje');
  await pressButton(page, 'Terminar aquí');
  await expect.poll(() => ride.driver.api('GET', '/me/live')).toMatchObject({ trip: null });
  await ride.driver.api('POST', `/trips/${ride.trip.id}/payment`, {
    status: 'collected',
    cashCollectedMxn: 45,
  });
  await page.getByRole('radio', { name: '5 estrellas' }).click();
  await captureScreen(page, 'safety-rate-passenger');
});

test('report list states', async ({ server, openApp }) => {
  const session = await server.createAccount(PASSENGER);
  for (const [state, prepare] of Object.entries({
    empty: undefined,
    loading: (page) => holdRoute(page, '/me/reports'),
    error: (page) => failRoute(page, '/me/reports'),
  })) {
    const page = await openApp({ session, language: 'es', prepare });
    await page.getByRole('tab', { name: 'Cuenta' }).click();
    await pressButton(page, 'Mis reportes');
    await captureScreen(page, `safety-reports-${state}`);
  }
});
