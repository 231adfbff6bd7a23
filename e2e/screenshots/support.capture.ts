import { randomUUID } from 'node:crypto';
import { expect, failRoute, holdRoute, pressButton, test } from '../support/fixtures';
import { createAcceptedRide, DRIVER, DROPOFF, PASSENGER, setOnline } from '../support/rides';
import { captureScreen } from './captureScreen';

const AGENT = { role: 'agent', name: 'Sofía Vargas', gender: 'woman' };
const LONG_NAME = 'María Guadalupe Villaseñor de la Barquera';
const APPLICANT = {
  ...DRIVER,
  name: LONG_NAME,
  applicationStatus: 'submitted',
  hasDocuments: true,
};

async function openConsole(server, openApp, prepare?) {
  return openApp({ session: await server.createAccount(AGENT), language: 'es', prepare });
}

function pressTab(page, name) {
  return page.getByRole('tab', { name }).last().click();
}

/** Scrolls to `text`, which shows that the screen is ready, and captures it. */
async function captureAt(page, text, screenName) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `support-${screenName}`);
}

function fileReport(person, trip, category, text) {
  return person.api('POST', `/trips/${trip.id}/reports`, {
    requestKey: randomUUID(),
    category,
    text,
  });
}

/** A completed ride that took an hour longer than its estimate. */
async function createHighFareRide(server) {
  const ride = await createAcceptedRide(server, {
    passenger: await server.createAccount({ role: 'passenger', name: 'Diego Ramírez' }),
    driver: await server.createAccount({
      role: 'driver',
      name: 'Jorge Medina',
      vehicle: { plate: 'B45-KLM' },
    }),
  });
  await ride.start();
  await server.advanceClock(3600);
  await ride.complete();
  await ride.driver.api('PUT', '/driver/online', { online: false });
  return ride;
}

test('empty, loading, error and offline states', async ({ server, openApp }) => {
  const page = await openConsole(server, openApp);
  await captureAt(page, 'No hay reportes abiertos', 'reports-empty');
  await holdRoute(page, '/support/reports');
  await pressTab(page, 'Resueltos');
  await captureScreen(page, 'support-reports-loading');
  await pressTab(page, 'Solicitudes');
  await captureAt(page, 'No hay solicitudes pendientes', 'applications-empty');
  await pressTab(page, 'Personas');
  await page.getByRole('textbox').fill('Zzyzx');
  await captureAt(page, 'No encontramos a nadie', 'people-empty');
  await pressTab(page, 'Operación');
  await pressButton(page, /Viajes en curso/);
  await captureAt(page, 'No hay viajes en curso', 'trips-empty');
  await pressButton(page, 'Atrás');
  await failRoute(page, '/support/audit-entries');
  await pressButton(page, /^Bitácora/);
  await captureAt(page, 'No se pudo cargar', 'audit-error');
  await pressButton(page, 'Atrás');
  await page.context().setOffline(true);
  await captureAt(page, /^Sin conexión/, 'operations-offline');
});

test('reports', async ({ server, openApp }) => {
  const endedRide = await createHighFareRide(server);
  await fileReport(
    endedRide.passenger,
    endedRide.trip,
    'fare',
    'Me pidió $190 y la app decía $87.',
  );
  await endedRide.driver.api('POST', `/trips/${endedRide.trip.id}/payment`, { status: 'unpaid' });
  const passenger = await server.createAccount({ ...PASSENGER, name: LONG_NAME });
  const { driver, trip, path, start, postPings } = await createAcceptedRide(server, { passenger });
  await driver.api('POST', `/trips/${trip.id}/messages`, { id: randomUUID(), text: 'Ya llegué' });
  await passenger.api('POST', `/trips/${trip.id}/messages`, {
    id: randomUUID(),
    text: 'Bajo en un minuto, traigo una maleta grande.',
  });
  await start();
  await postPings([path[Math.floor(path.length / 2)]]);
  await fileReport(passenger, trip, 'safety', 'Se desvió de la ruta y no me dice por qué.');

  const page = await openConsole(server, openApp);
  await captureAt(page, 'Ver viaje en vivo', 'reports-open');
  await pressButton(page, 'Ver viaje en vivo');
  await expect(page.getByText('Última ubicación')).toBeVisible();
  await captureScreen(page, 'support-report-live');
  await captureAt(page, 'Chat', 'report-people');
  await pressButton(page, 'Suspender cuenta');
  await captureAt(page, 'Motivo', 'report-suspend');
  await pressButton(page, 'Cerrar');
  await pressButton(page, 'Resolver reporte');
  await page.getByRole('textbox').fill('Hablamos con ambas: había una calle cerrada por obras.');
  await captureScreen(page, 'support-report-resolve');
  await pressButton(page, 'Cerrar');
  await captureAt(page, 'Seguir editando', 'report-discard');
  await pressButton(page, 'Seguir editando');
  await pressButton(page, 'Marcar como resuelto');
  await pressTab(page, 'Resueltos');
  await captureAt(page, /^Hablamos/, 'reports-resolved');
});

test('applications', async ({ server, openApp }) => {
  const applicant = await server.createAccount(APPLICANT);
  await server.createAccount({
    role: 'driver',
    name: 'Jorge Medina',
    applicationStatus: 'submitted',
  });
  const page = await openConsole(server, openApp);
  await pressTab(page, 'Solicitudes');
  await captureAt(page, LONG_NAME, 'applications-filled');
  await pressButton(page, new RegExp(LONG_NAME));
  await captureAt(page, 'Placas', 'application-submitted');
  await pressButton(page, 'Licencia de conducir');
  await captureAt(page, 'Acercar', 'document-fitted');
  await pressButton(page, 'Girar');
  await pressButton(page, 'Acercar');
  await captureScreen(page, 'support-document-zoomed');
  await pressButton(page, 'Atrás');
  await applicant.api('PATCH', '/me', { name: 'María Guadalupe Villaseñor' });
  await expect(page.getByText('Ya la revisé')).toBeVisible();
  await captureAt(page, 'Foto de perfil', 'application-changed');
  await pressButton(page, 'Ya la revisé');
  await pressButton(page, 'Aprobar');
  await captureAt(page, /^¿Aprobar/, 'application-approve');
  await pressButton(page, 'Volver');
  await pressButton(page, 'Rechazar');
  await pressButton(page, 'Rechazar solicitud');
  await captureAt(page, 'Falta este dato.', 'application-reject');
});

test('people', async ({ server, openApp }) => {
  const { passenger } = await createHighFareRide(server);
  await passenger.api('DELETE', '/me');
  const driver = await server.createAccount({ ...DRIVER, name: LONG_NAME });
  const agent = await server.createAccount({ role: 'agent', name: 'Raúl Ortega' });
  await agent.api('POST', `/support/drivers/${driver.account.id}/payments`, {
    requestKey: randomUUID(),
  });
  await agent.api('POST', `/support/people/${driver.account.id}/suspend`, {
    reason: 'El auto no coincide con el registrado.',
  });

  const page = await openConsole(server, openApp);
  await pressTab(page, 'Personas');
  await captureAt(page, 'Raúl Ortega', 'people-filled');
  await pressButton(page, new RegExp(LONG_NAME));
  await captureAt(page, 'Teléfono', 'person-suspended');
  await captureAt(page, 'Pago registrado', 'person-audit');
  await pressButton(page, /^Género/);
  await captureAt(page, 'Cambiar género', 'person-gender');
  await pressButton(page, 'Cerrar');
  await pressButton(page, 'Atrás');
  await pressButton(page, /Cuenta eliminada/);
  await captureAt(page, /eliminó su cuenta/, 'person-deleted');
  await pressButton(page, 'Viajes');
  await captureAt(page, /^Tarifa alta/, 'person-trips');
  await pressButton(page, /Tarifa alta/);
  await captureAt(page, 'Anular tarifa', 'trip-high-fare');
  await captureAt(page, 'Cómo se midió la distancia', 'trip-fare');
});

test('operations', async ({ server, openApp }) => {
  await createHighFareRide(server);
  await (await createAcceptedRide(server)).start();
  await server.advanceClock(1200);
  await setOnline(await server.createAccount({ role: 'driver', name: LONG_NAME, gender: 'woman' }));
  await setOnline(await server.createAccount({ role: 'driver' }), DROPOFF.location);

  const page = await openConsole(server, openApp);
  await pressTab(page, 'Operación');
  await captureAt(page, 'Revisar', 'operations-filled');
  await pressButton(page, /Autos en línea/);
  await captureAt(page, LONG_NAME, 'online-drivers');
  await pressButton(page, 'Atrás');
  await pressButton(page, 'Revisar');
  await captureAt(page, /^Sin señal desde/, 'trips-stuck');
  await pressButton(page, /Sin señal desde/);
  await pressButton(page, 'Cerrar viaje');
  await captureAt(page, 'Anular tarifa', 'trip-close');
  await pressButton(page, 'Cerrar');
  await pressButton(page, 'Atrás');
  await pressButton(page, 'Atrás');
  await captureAt(page, 'Bitácora', 'operations-settings');
  await pressButton(page, /^Tarifa,/);
  await page.getByLabel('Por kilómetro').fill('7.555');
  await pressButton(page, 'Guardar');
  await captureAt(page, /^Escribe un número/, 'tariff-invalid');
  await page.getByLabel('Por kilómetro').fill('8');
  await pressButton(page, 'Guardar');
  await pressButton(page, /^Plan mensual/);
  await page
    .getByRole('textbox', { name: 'Instrucciones de pago' })
    .fill('Transfiere a Parejo SA de CV y usa tu referencia.');
  await captureScreen(page, 'support-plan');
  await pressButton(page, 'Guardar');
  await pressButton(page, /^Tiempo de viaje/);
  await captureAt(page, 'Factor de tráfico', 'travel-time');
  await pressButton(page, 'Atrás');
  await pressButton(page, /^Bitácora/);
  await captureAt(page, /Por kilómetro/, 'audit-filled');
});
