import { join } from 'node:path';
import { createNetworkSwitch } from '../support/drivers';
import { expect, pressButton, test } from '../support/fixtures';
import { createAcceptedRide, DRIVER, PASSENGER } from '../support/rides';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'María Guadalupe Hernández de la Fuente';

async function openAccount(openApp, session, prepare?) {
  const page = await openApp({ session, language: 'es', prepare });
  await page.getByRole('tab', { name: 'Cuenta' }).click();
  await expect(page.getByText('Aviso de privacidad')).toBeVisible();
  return page;
}

test('sign-in and profile setup', async ({ server, openApp }) => {
  const page = await openApp({ language: 'es' });
  await expect(page.getByText('Enviar código')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-empty');
  await page.getByLabel('Número de celular').fill('55 1234');
  await pressButton(page, 'Enviar código');
  await expect(page.getByText(/Escribe los 10 dígitos/)).toBeVisible();
  await captureScreen(page, 'auth-sign-in-error');

  await page.getByLabel('Número de celular').fill('55 1234 5678');
  await pressButton(page, 'Enviar código');
  const codeInput = page.getByLabel('Código de 6 dígitos');
  await codeInput.fill('482');
  await captureScreen(page, 'auth-code-typing');
  const { code } = await server.api('GET', '/dev/codes/+525512345678');
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(/Ese no es el código/)).toBeVisible();
  await captureScreen(page, 'auth-code-error');

  await codeInput.fill(code);
  await page.getByRole('radio', { name: /^Quiero conducir/ }).click();
  await captureScreen(page, 'auth-role');
  await pressButton(page, 'Continuar');
  await expect(page.getByText('Tu perfil')).toBeVisible();
  await pressButton(page, 'Continuar');
  await captureScreen(page, 'auth-profile-error');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Agregar foto');
  await (await fileChooser).setFiles(join(__dirname, '../../assets/images/icon.png'));
  await page.getByLabel('Nombre completo').fill(LONG_NAME);
  await page.getByRole('radio', { name: 'Mujer' }).click();
  await captureScreen(page, 'auth-profile-filled');
});

test('sign-in offline', async ({ openApp }) => {
  const page = await openApp({
    language: 'es',
    prepare: async (page) => (await createNetworkSwitch(page)).disconnect(),
  });
  await page.getByLabel('Número de celular').fill('55 1234 5678');
  await page.getByLabel('Número de celular').press('Enter');
  await expect(page.getByText(/^Sin conexión/)).toBeVisible();
  await captureScreen(page, 'auth-sign-in-offline');
});

test("a passenger's account", async ({ server, openApp }) => {
  const passenger = await server.createAccount({ ...PASSENGER, name: LONG_NAME });
  const ride = await createAcceptedRide(server, { passenger });
  await ride.start();
  await ride.complete();
  await ride.driver.api('POST', `/trips/${ride.trip.id}/ratings`, { stars: 5 });
  let network;
  const page = await openAccount(openApp, passenger, async (page) => {
    network = await createNetworkSwitch(page);
  });
  await captureScreen(page, 'account-passenger');
  await pressButton(page, 'Cerrar sesión');
  await captureScreen(page, 'account-sign-out');
  await pressButton(page, 'Volver');

  await pressButton(page, 'Editar perfil');
  await page.getByLabel('Nombre completo').fill('Guadalupe Hernández');
  await captureScreen(page, 'account-edit-gender-locked');
  await pressButton(page, 'Atrás');
  await captureScreen(page, 'account-edit-discard');
  await pressButton(page, 'Salir sin guardar');

  await network.disconnect();
  await expect(page.getByText(/^Sin conexión/).last()).toBeVisible();
  await captureScreen(page, 'account-offline');
});

test("a driver's account", async ({ server, openApp }) => {
  const page = await openAccount(openApp, await server.createAccount(DRIVER));
  await captureScreen(page, 'account-driver');
  await pressButton(page, 'Editar perfil');
  await page.getByLabel('Nombre completo').fill(LONG_NAME);
  await captureScreen(page, 'account-edit-driver');
  await pressButton(page, 'Guardar');
  await captureScreen(page, 'account-edit-review');
  await pressButton(page, 'Volver');
  await pressButton(page, 'Atrás');
  await pressButton(page, 'Salir sin guardar');

  await pressButton(page, 'Eliminar cuenta');
  await captureScreen(page, 'account-delete');
  await pressButton(page, 'Eliminar mi cuenta');
  await captureScreen(page, 'account-delete-confirm');
});

test('a suspended account', async ({ server, openApp }) => {
  const passenger = await server.createAccount(PASSENGER);
  const agent = await server.createAccount({ role: 'agent' });
  const page = await openApp({ session: passenger, language: 'es' });
  await agent.api('POST', `/support/people/${passenger.account.id}/suspend`, {
    reason: 'Tres conductores reportaron que no pagaste el viaje durante la última semana.',
  });
  await expect(page.getByText('Motivo')).toBeVisible();
  await captureScreen(page, 'account-suspended');
});
