import { expect, failRoute, holdRoute, pressButton, test } from '../support/fixtures';
import {
  createAcceptedRide,
  DRIVER,
  DROPOFF,
  PASSENGER,
  PICKUP,
  requestTrip,
  setOnline,
} from '../support/rides';
import { captureScreen } from './captureScreen';

const LONG_STOP = {
  ...DROPOFF,
  address:
    'Prolongación Paseo de la Reforma 1236 Interior 14, Santa María la Ribera Segunda Sección',
};

async function captureWhenVisible(page, text, screenName) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `passenger-${screenName}`);
}

async function createRegularPassenger(server) {
  const session = await server.createAccount(PASSENGER);
  for (const dropoff of [LONG_STOP, DROPOFF]) {
    const estimate = await session.api('POST', '/estimates', { pickup: PICKUP, dropoff });
    const trip = await requestTrip(session, { estimateId: estimate.id });
    await session.api('POST', `/trips/${trip.id}/cancel`);
  }
  await session.api('POST', '/places/saved', {
    kind: 'home',
    stop: { ...PICKUP, address: 'Orizaba 152, Roma Norte' },
  });
  return session;
}

test('home and places', async ({ server, openApp }) => {
  const session = await createRegularPassenger(server);
  await setOnline(await server.createAccount(DRIVER), { lat: 19.4102, lng: -99.1712 });
  await setOnline(await server.createAccount({ role: 'driver' }), { lat: 19.4128, lng: -99.1668 });
  const page = await openApp({ session, language: 'es' });
  await captureWhenVisible(page, /Tu punto de partida ·/, 'home');

  await pressButton(page, '¿A dónde vas?');
  await captureWhenVisible(page, 'Recientes', 'search-shortcuts');
  await page.getByRole('textbox').fill('orizaba 9');
  await expect(page.getByRole('button', { name: /^Orizaba 9/ }).first()).toBeVisible();
  await captureScreen(page, 'passenger-search-results');
  await page.getByRole('textbox').fill('xyzzyq');
  await captureWhenVisible(page, 'Sin resultados', 'search-empty');
  await failRoute(page, '/places/search');
  await page.getByRole('textbox').fill('reforma');
  await captureWhenVisible(page, 'No se pudo cargar', 'search-error');
  await pressButton(page, 'Elegir en el mapa');
  await captureWhenVisible(page, 'Confirmar punto', 'pin');

  await page.unrouteAll();
  await page.reload();
  await pressButton(page, 'Agregar');
  await captureWhenVisible(page, 'Agregar dirección', 'saved-places');
  await pressButton(page, 'Quitar Casa');
  await captureWhenVisible(page, '¿Quitar Casa?', 'saved-places-delete');
  await pressButton(page, 'Volver');
  await pressButton(page, 'Agregar otro lugar');
  await pressButton(page, /^Prolongación/);
  await captureWhenVisible(page, 'Nombre del lugar', 'name-place');

  const deniedPage = await openApp({ session, language: 'es', location: { permission: 'denied' } });
  await captureWhenVisible(deniedPage, 'Abrir ajustes', 'home-denied');
  await deniedPage.context().setOffline(true);
  await pressButton(deniedPage, '¿A dónde vas?');
  await deniedPage.getByRole('textbox').fill('zocalo');
  await captureWhenVisible(deniedPage, /^Sin conexión/, 'search-offline');
});

test('estimate and search for a driver', async ({ server, openApp }) => {
  const session = await createRegularPassenger(server);
  const page = await openApp({ session, language: 'es' });
  await expect(page.getByText(/Tu punto de partida/)).toBeVisible();
  await holdRoute(page, '/estimates');
  await pressButton(page, /^Prolongación/);
  await captureWhenVisible(page, 'Pedir viaje', 'estimate-loading');
  await pressButton(page, 'Atrás');
  await failRoute(page, '/estimates', 422, 'outside_coverage');
  await pressButton(page, /^Palacio/);
  await captureWhenVisible(page, /fuera de nuestra zona/, 'estimate-error');
  await pressButton(page, 'Atrás');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await pressButton(page, /^Palacio/);
  await page.getByRole('switch').click();
  await pressButton(page, 'Billete');
  await captureWhenVisible(page, 'Llevo cambio', 'estimate-banknote');
  await page.getByRole('radio', { name: '$200' }).click();
  await captureWhenVisible(page, 'Pago con $200', 'estimate');
  await pressButton(page, 'Referencias');
  await page.getByRole('textbox').fill('Portón verde, junto a la farmacia');
  await captureWhenVisible(page, '¿Cómo te encuentran?', 'estimate-note');
  await pressButton(page, 'Listo');
  await pressButton(page, 'Pedir viaje');
  await captureWhenVisible(page, 'Buscando conductora', 'searching');
  await server.advanceClock(90);
  await captureWhenVisible(page, 'No hay conductoras disponibles', 'no-driver');
});

test('live trip', async ({ server, openApp }) => {
  const passenger = await server.createAccount(PASSENGER);
  await passenger.api('PATCH', '/me', { startPinEnabled: true });
  const ride = await createAcceptedRide(server, { passenger });
  const page = await openApp({ session: passenger, language: 'es' });
  await captureWhenVisible(page, 'Mariana va en camino', 'live-accepted');
  await pressButton(page, /^Tu PIN/);
  await captureWhenVisible(page, 'Conservar el PIN', 'live-pin');
  await pressButton(page, 'Iniciar sin PIN');

  await ride.postPings([ride.trip.pickup.location]);
  await ride.postTransition('arrived', { location: ride.trip.pickup.location });
  await captureWhenVisible(page, 'Mariana ya llegó', 'live-arrived');
  await pressButton(page, 'Cancelar viaje');
  await captureWhenVisible(page, '¿Cancelar el viaje?', 'live-cancel');
  await pressButton(page, 'Seguir con el viaje');

  await ride.postTransition('in_progress');
  await ride.postPings([ride.path[Math.floor(ride.path.length / 3)]]);
  await captureWhenVisible(page, 'Viaje en curso', 'live-in-progress');
  await server.advanceClock(70);
  await page.reload();
  await captureWhenVisible(page, /viene con retraso/, 'live-delayed');
  await pressButton(page, /^Cambiar destino/);
  await page.getByRole('textbox').fill('hospital general');
  await pressButton(page, /^Hospital General/);
  await captureWhenVisible(page, 'Nueva tarifa estimada', 'new-destination');
});

test('driver cancelled', async ({ server, openApp }) => {
  const ride = await createAcceptedRide(server);
  const page = await openApp({ session: ride.passenger, language: 'es' });
  await expect(page.getByText('Mariana va en camino')).toBeVisible();
  await ride.postTransition('cancelled_driver', { reason: 'vehicle_problem' });
  await captureWhenVisible(page, 'Mariana canceló el viaje', 'driver-cancelled');
});
