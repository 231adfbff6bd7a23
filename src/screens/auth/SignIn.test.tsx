import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { useSessionStore } from '../../store/session';
import { createNetworkError, createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildPassenger } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';

jest.mock('expo-linking');

const PHONE = '+525512345678';
const SESSION = { token: 'new-token', account: buildPassenger({ role: null, name: null }) };

async function submitPhone() {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Phone number'), '55 1234 5678');
  await pressControl('Send code');
}

async function openCodeScreen(resendAfterSeconds = 30) {
  const requestCode = stubRoute('POST /auth/request-code', { phone: PHONE, resendAfterSeconds });
  await submitPhone();
  return requestCode;
}

async function typeCode(text) {
  const input = await screen.findByLabelText('6-digit code');
  await act(async () => fireEvent.changeText(input, text));
}

test('opens the privacy notice from the sign-in screen', async () => {
  await renderApp();

  await pressControl(/privacy notice/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('http://127.0.0.1/privacy-notice');
});

test('shows why a phone number was refused', async () => {
  stubFailure('POST /auth/request-code', createRefusal(422, 'invalid_phone'));

  await submitPhone();

  expect(await screen.findByText(/Enter the 10 digits/)).toBeOnTheScreen();
});

test('verifies a pasted code without its separators', async () => {
  const verify = stubRoute('POST /auth/verify', SESSION);
  await openCodeScreen();

  await typeCode('123 456');

  expect(await screen.findByText('How will you use Parejo?')).toBeOnTheScreen();
  expect(verify.mock.calls).toEqual([[{ phone: PHONE, code: '123456' }]]);
});

test('clears an incorrect code and shows the attempts left', async () => {
  stubFailure(
    'POST /auth/verify',
    createRefusal(422, 'code_incorrect', { remainingAttemptCount: 4 }),
  );
  await openCodeScreen();

  await typeCode('000000');

  expect(await screen.findByText('That is not the code. Attempts left: 4.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('sends the same code again after a timeout', async () => {
  stubFailure('POST /auth/verify', createNetworkError('ETIMEDOUT'));
  await openCodeScreen();
  await typeCode('123456');
  await screen.findByText('The connection is slow. Try again.');
  stubRoute('POST /auth/verify', SESSION);

  await pressControl('Sign in');

  expect(useSessionStore.getState().token).toBe('new-token');
});

test('offers no resend during its countdown', async () => {
  await openCodeScreen();

  expect(await screen.findByText(/^Resend in 0:/)).toBeOnTheScreen();
  expect(screen.queryByText('Resend code')).toBeNull();
});

test('requests a new code once the countdown is over', async () => {
  const requestCode = await openCodeScreen(0);

  await pressControl('Resend code');

  expect(requestCode).toHaveBeenCalledTimes(2);
});

test('switches language before sign-in', async () => {
  await renderApp();

  await pressControl('English');
  await pressControl('Español');

  expect(await screen.findByText('Enviar código')).toBeOnTheScreen();
});
