import { getAccount } from '../api/account';
import { apiClient } from '../api/client';
import { createNetworkError, createRefusal, stubFailure, stubRoute } from '../../test/fakeApi';
import { buildPassenger } from '../../test/fixtures';
import { getErrorMessage } from '../utils/errorMessage';
import { setConnected, useConnectionStore } from './connection';
import { startSession, useSessionStore } from './session';

function failRequest(failure) {
  stubFailure('GET /me', failure);
  return getAccount().catch((error) => error);
}

beforeEach(() => startSession({ token: 'first-token', account: buildPassenger() }));

test('sends the bearer token', async () => {
  stubRoute('GET /me', {});

  expect((await apiClient.get('/me')).config.headers.Authorization).toBe('Bearer first-token');
});

test('gives a request 10 s', async () => {
  stubRoute('GET /me', {});

  expect((await apiClient.get('/me')).config.timeout).toBe(10_000);
});

test('signs out on a 401', async () => {
  await failRequest(createRefusal(401, 'unauthenticated'));

  expect(useSessionStore.getState().token).toBeNull();
});

test('ignores a late 401 for a previous token', async () => {
  stubRoute('GET /me', () => {
    startSession({ token: 'second-token', account: buildPassenger() });
    throw createRefusal(401, 'unauthenticated');
  });

  await getAccount().catch(() => undefined);

  expect(useSessionStore.getState().token).toBe('second-token');
});

test('translates a 403 into its refusal message', async () => {
  const error = await failRequest(createRefusal(403, 'account_suspended'));

  expect(getErrorMessage(error)).toBe('Your account is suspended.');
});

test('marks the app offline when the server is unreachable', async () => {
  await failRequest(createNetworkError());

  expect(useConnectionStore.getState().isConnected).toBe(false);
});

test("marks the app offline on a proxy's error page", async () => {
  await failRequest({ status: 502, data: '<html>Bad Gateway</html>' });

  expect(useConnectionStore.getState().isConnected).toBe(false);
});

test('marks the app online on the next response', async () => {
  setConnected(false);
  stubRoute('GET /me', {});

  await getAccount();

  expect(useConnectionStore.getState().isConnected).toBe(true);
});
