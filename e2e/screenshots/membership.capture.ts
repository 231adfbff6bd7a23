import { drawSampleDocument } from '../../server/dev/sampleDocuments';
import { expect, pressButton, test } from '../support/fixtures';
import {
  changeSettings,
  choosePhoto,
  continueTo,
  createAgent,
  decideApplication,
  fillFields,
  NEW_DRIVER,
  UNSUBSCRIBED_DRIVER,
  uploadPhoto,
} from '../support/membership';
import { DRIVER } from '../support/rides';
import { captureScreen } from './captureScreen';

const PAYMENT_INSTRUCTIONS =
  'Transfiere por SPEI a la cuenta de Parejo con tu referencia, o paga en efectivo en Avenida Insurgentes Sur 300, de lunes a sábado de 9:00 a 18:00.';

async function captureWithText(page, text, screenName) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, screenName);
}

test('application form', async ({ server, openApp }) => {
  await server.createAccount({ role: 'driver', vehicle: { plate: 'ABC-123-A' } });
  const page = await openApp({ session: await server.createAccount(NEW_DRIVER), language: 'es' });
  await captureWithText(page, 'Ten a la mano', 'application-intro');

  await pressButton(page, 'Empezar solicitud');
  await fillFields(page, { Marca: 'Volkswagen', Modelo: 'Virtus Comfortline', Placas: 'ab' });
  await pressButton(page, 'Continuar');
  await captureWithText(page, 'Falta este dato.', 'application-vehicle-invalid');
  await fillFields(page, { Color: 'Azul marino', Placas: 'abc 123 a' });
  await continueTo(page, 'Tu licencia', 'Continuar');
  await fillFields(page, { 'Número de licencia': 'N12345678' });
  await uploadPhoto(page, 'Licencia de conducir', await drawSampleDocument('licence'));
  await captureScreen(page, 'application-licence-filled');

  await continueTo(page, 'Tus documentos', 'Continuar');
  await page.route('**/drafts/ine', (route) => route.abort('timedout'), { times: 1 });
  await choosePhoto(page, 'INE', await drawSampleDocument('ine'));
  await captureWithText(page, 'Reintentar', 'application-documents-error');
  await pressButton(page, 'Reintentar');
  await uploadPhoto(page, 'Tarjeta de circulación', await drawSampleDocument('registration'));
  await uploadPhoto(page, 'Póliza de seguro', await drawSampleDocument('insurance'));
  await captureScreen(page, 'application-documents-filled');

  await continueTo(page, 'Revisa y envía', 'Continuar');
  await captureScreen(page, 'application-review');
  await pressButton(page, 'Enviar a revisión');
  await captureWithText(page, 'ya están registradas', 'application-vehicle-plate-taken');
});

test('application status', async ({ server, openApp }) => {
  const driver = await server.createAccount({
    ...DRIVER,
    applicationStatus: 'submitted',
    hasDocuments: true,
  });
  const agent = await createAgent(server);
  const page = await openApp({ session: driver, language: 'es' });
  await captureWithText(page, 'Foto enviada', 'application-status-submitted');

  const reason = 'La foto de tu licencia sale borrosa y no se lee la vigencia.';
  await decideApplication(agent, driver, { status: 'rejected', reason });
  await captureWithText(page, reason, 'application-status-rejected');

  const { submission } = await driver.api('GET', '/driver/application');
  await driver.api('PUT', '/driver/application', submission.details);
  await decideApplication(agent, driver, { status: 'approved' });
  await page.getByRole('tab', { name: 'Cuenta' }).click();
  await pressButton(page, /A12-BCD/);
  await pressButton(page, 'Cambiar de auto');
  await fillFields(page, { Color: 'Rojo' });
  await pressButton(page, 'Atrás');
  await captureWithText(page, 'cambios sin enviar', 'application-status-approved');
  await pressButton(page, 'Descartar');
  await captureWithText(page, '¿Descartar tus cambios?', 'application-discard-sheet');
});

test('subscription', async ({ server, openApp }) => {
  await changeSettings(await createAgent(server), () => ({
    paymentInstructions: PAYMENT_INSTRUCTIONS,
  }));
  const driver = await server.createAccount(UNSUBSCRIBED_DRIVER);
  const setStatus = (status) => driver.api('PUT', '/dev/billing/status', { status });
  const page = await openApp({ session: driver, language: 'es' });
  await captureWithText(page, 'Sin suscripción', 'subscription-home-none');
  await pressButton(page, /^Sin suscripción/);
  await captureWithText(page, 'Sin comisiones', 'subscription-none');

  await page.route('**/billing/payments', (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await pressButton(page, 'Suscribirme');
  await captureWithText(page, 'Inténtalo', 'subscription-payment-failed');
  await setStatus('active');
  await captureWithText(page, 'Próxima renovación', 'subscription-active');
  await pressButton(page, 'Administrar pago');
  await captureWithText(page, 'Cómo pagar', 'subscription-payment-sheet');
  await pressButton(page, 'Listo');
  await pressButton(page, 'Cancelar suscripción');
  await captureWithText(page, 'Sí, cancelar', 'subscription-cancel-sheet');
  await pressButton(page, 'Sí, cancelar');
  await captureWithText(page, 'Termina el', 'subscription-cancelled');
  await setStatus('past_due');
  await captureWithText(page, 'Venció el', 'subscription-past-due');
  await server.advanceClock(4 * 86_400);
  await captureWithText(page, 'Paga un mes', 'subscription-expired');
});

test('subscription loading and error', async ({ server, openApp }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const page = await openApp({
    session: await server.createAccount(DRIVER),
    language: 'es',
    prepare: (page) =>
      page.route('**/driver/subscription', async (route) => {
        await failure;
        await route.fulfill({ status: 500, json: { code: 'internal_error' } });
      }),
  });
  await pressButton(page, /^Suscripción/);
  await captureScreen(page, 'subscription-loading');
  failRequests();
  await captureWithText(page, 'Reintentar', 'subscription-error');
});

test('recording a payment', async ({ server, openApp }) => {
  await server.createAccount(DRIVER);
  const page = await openApp({ session: await createAgent(server), language: 'es' });
  await page.getByRole('tab', { name: 'Personas' }).click();
  await page.getByRole('textbox').fill('Mariana');
  await pressButton(page, /Mariana Torres/);
  await page.getByText('Registrar un pago').scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscription-agent-card');
  await pressButton(page, 'Registrar un pago');
  await captureWithText(page, '¿Registrar el pago?', 'subscription-agent-sheet');
});
