import { randomUUID } from 'node:crypto';
import { createNetworkSwitch, openOnlineDriver } from '../support/drivers';
import { expect, pressButton, setLocation, test } from '../support/fixtures';
import { DRIVER, DRIVER_START, DROPOFF, PASSENGER, PICKUP } from '../support/rides';
import { captureScreen } from './captureScreen';

const LONG_PICKUP = { ...PICKUP, address: 'Avenida Benjamín Franklin 1520, Hipódromo Condesa' };

async function requestLongTrip(server, { startPinEnabled = false } = {}) {
  const passenger = await server.createAccount({ ...PASSENGER, name: 'Guadalupe Hernández' });
  if (startPinEnabled) await passenger.api('PATCH', '/me', { startPinEnabled });
  const estimate = await passenger.api('POST', '/estimates', {
    pickup: LONG_PICKUP,
    dropoff: DROPOFF,
  });
  const trip = await passenger.api('POST', '/trips', {
    requestKey: randomUUID(),
    estimateId: estimate.id,
    womenOnly: true,
    banknoteMxn: 200,
    pickupNote: 'Portón verde, junto a la farmacia',
  });
  return { passenger, trip };
}

async function openDriver(server, openApp) {
  let network;
  const opened = await openOnlineDriver(server, openApp, {
    language: 'es',
    prepare: async (page) => (network = await createNetworkSwitch(page)),
  });
  return { ...opened, network };
}

/** Accepts through the API, since capturing an offer can outlast it. */
async function openAcceptedTrip(server, openApp, options = {}) {
  const opened = await openDriver(server, openApp);
  const requested = await requestLongTrip(server, options);
  const { offer } = await opened.driver.api('GET', '/me/live');
  await opened.driver.api('POST', `/offers/${offer.id}/accept`);
  return { ...opened, ...requested };
}

async function captureWhenEnabled(page, buttonName, screenName) {
  await expect(page.getByRole('button', { name: buttonName, exact: true }).last()).toBeEnabled();
  await captureScreen(page, `driver-${screenName}`);
}

test('home and location permission', async ({ server, openApp }) => {
  const page = await openApp({
    session: await server.createAccount(DRIVER),
    language: 'es',
    location: { location: DRIVER_START, backgroundPermission: 'undetermined' },
  });
  await captureWhenEnabled(page, 'Centrar el mapa', 'home-offline');
  await page.getByRole('switch').click();
  await captureWhenEnabled(page, 'Aceptar y continuar', 'disclosure-initial');
  await page.evaluate(() => window.fakeLocationStore.setState({ backgroundPermission: 'denied' }));
  await pressButton(page, 'Aceptar y continuar');
  await captureWhenEnabled(page, 'Abrir ajustes', 'disclosure-denied');
  await pressButton(page, 'Ahora no');
  await captureWhenEnabled(page, 'Centrar el mapa', 'home-denied');
});

test('online and offer', async ({ server, openApp }) => {
  const { page, network } = await openDriver(server, openApp);
  await captureWhenEnabled(page, 'Centrar el mapa', 'home-online');
  await network.disconnect();
  await expect(page.getByText('Sin señal no te llegan viajes')).toBeVisible();
  await captureScreen(page, 'driver-home-disconnected');
  network.reconnect();
  await expect(page.getByText('Buscando viajes cerca de ti')).toBeVisible();
  await requestLongTrip(server);
  await captureWhenEnabled(page, 'Aceptar', 'offer-pending');
});

test('live trip and collection', async ({ server, openApp }) => {
  const { page, trip } = await openAcceptedTrip(server, openApp);
  await captureWhenEnabled(page, 'Ya llegué', 'trip-arriving');
  // The browser cannot refuse a scheme, so the link is made to fail as it does without the app.
  await page.evaluate(() => {
    window.URL = class extends URL {
      constructor(url, base) {
        super(String(url).startsWith('comgooglemaps') ? 'http://' : url, base);
      }
    };
  });
  await pressButton(page, 'Navegar');
  await captureWhenEnabled(page, 'Abrir Waze', 'trip-missing-app');
  await pressButton(page, 'Usar el mapa de Parejo');
  await setLocation(page, trip.pickup.location);
  await pressButton(page, 'Ya llegué');
  await captureWhenEnabled(page, 'Iniciar viaje', 'trip-waiting');
  await pressButton(page, 'Cancelar viaje');
  await captureWhenEnabled(page, 'Seguir con el viaje', 'trip-cancel');
  await pressButton(page, 'Seguir con el viaje');
  await pressButton(page, 'Iniciar viaje');
  await captureWhenEnabled(page, 'Terminar viaje', 'trip-driving');
  await pressButton(page, 'Terminar viaje');
  await captureWhenEnabled(page, 'Terminar aquí', 'trip-early-end');
  await pressButton(page, 'Seguir con el viaje');
  // Without fixes meanwhile, the server routes the gap instead of discarding a jump.
  await setLocation(page, null);
  await server.advanceClock(trip.estimateDurationSeconds);
  await setLocation(page, trip.dropoff.location);
  await pressButton(page, 'Terminar viaje');
  await captureWhenEnabled(page, 'Ya cobré', 'collect-final');
  await pressButton(page, 'No pagó');
  await captureWhenEnabled(page, 'Reportar que no pagó', 'collect-unpaid');
});

test('offline trip that was cancelled meanwhile', async ({ server, openApp }) => {
  const { page, passenger, trip, network } = await openAcceptedTrip(server, openApp);
  await expect(page.getByText('Ya llegué')).toBeVisible();
  await network.disconnect();
  await passenger.api('POST', `/trips/${trip.id}/cancel`);
  await setLocation(page, trip.pickup.location);
  await pressButton(page, 'Ya llegué');
  await pressButton(page, 'Iniciar viaje');
  await captureWhenEnabled(page, 'Terminar viaje', 'trip-offline');
  await setLocation(page, trip.dropoff.location);
  await pressButton(page, 'Terminar viaje');
  await captureWhenEnabled(page, 'Ya cobré', 'collect-provisional');
  network.reconnect();
  await captureWhenEnabled(page, 'Listo', 'trip-cancelled');
});

test('changed destination, and a stay there', async ({ server, openApp }) => {
  const { page, passenger, trip } = await openAcceptedTrip(server, openApp);
  await setLocation(page, trip.pickup.location);
  await pressButton(page, 'Ya llegué');
  await pressButton(page, 'Iniciar viaje');
  const dropoff = {
    address: 'Álvaro Obregón 214, Roma Norte',
    location: { lat: 19.4188, lng: -99.1606 },
  };
  const changedTrip = await passenger.api('PUT', `/trips/${trip.id}/destination`, dropoff);
  await captureWhenEnabled(page, 'Entendido', 'trip-new-destination');
  await pressButton(page, 'Entendido');
  await setLocation(page, changedTrip.dropoff.location);
  await expect(page.getByText('Estás en el destino')).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'driver-trip-at-destination');
});

test('start PIN', async ({ server, openApp }) => {
  const { page, trip, network } = await openAcceptedTrip(server, openApp, {
    startPinEnabled: true,
  });
  await setLocation(page, trip.pickup.location);
  await pressButton(page, 'Ya llegué');
  await pressButton(page, 'Iniciar viaje');
  await page.getByLabel('PIN de inicio').fill(trip.startPin === '0000' ? '1111' : '0000');
  await pressButton(page, 'Iniciar viaje');
  await expect(page.getByText('Ese no es el PIN')).toBeVisible();
  await captureScreen(page, 'driver-pin-incorrect');
  await pressButton(page, 'Cerrar');
  await network.disconnect();
  await expect(page.getByText('necesitas conexión para comprobarlo')).toBeVisible();
  await captureScreen(page, 'driver-pin-offline');
});
