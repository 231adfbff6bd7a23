import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useFakeNotificationStore } from '../../../dev/FakeNotificationService';
import { setConnected } from '../../store/connection';
import { applyServerEvent } from '../../store/liveState';
import { endSession } from '../../store/session';
import { applyTrip } from '../../store/trip';
import { createNetworkError, createRefusal, stubFailure, stubRoute } from '../../../test/fakeApi';
import { buildDriver, buildPassenger, buildTrip, getTimestamp } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderWithProviders';

const SEND_ROUTE = 'POST /trips/trip-1/messages';
const initialAppState = AppState.currentState;

let messages;

function buildMessage(overrides) {
  return {
    id: `message-${messages.length}`,
    isOwn: false,
    isRead: false,
    createdAt: getTimestamp(),
    ...overrides,
  };
}

function stubSendRoute() {
  return stubRoute(SEND_ROUTE, (body) => {
    messages.push(buildMessage({ ...body, isOwn: true }));
    return messages.at(-1);
  });
}

function receiveMessage(text) {
  messages.push(buildMessage({ text }));
  return act(async () => applyServerEvent({ type: 'resource.changed', resource: 'chat' }));
}

function renderLiveTrip(account = buildPassenger()) {
  return renderApp({ account, trip: buildTrip() });
}

async function renderChat(account?) {
  await renderLiveTrip(account);
  await pressControl(/^Message/);
}

function typeDraft(text) {
  fireEvent.changeText(screen.getByLabelText('Write a message'), text);
}

async function sendText(text) {
  typeDraft(text);
  await pressControl('Send');
}

beforeEach(() => {
  messages = [];
  AppState.currentState = initialAppState;
  stubRoute('GET /trips/trip-1/messages', () => ({ items: [...messages] }));
});

test('sends trimmed text and clears the field', async () => {
  stubSendRoute();
  await renderChat();

  await sendText('  Estoy en la esquina ');

  expect(await screen.findByLabelText(/^You: Estoy en la esquina · .* · Sent$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test("sends a driver's quick reply once for a double tap", async () => {
  const sendRoute = stubSendRoute();
  await renderChat(buildDriver());
  const reply = screen.getByRole('button', { name: 'There is traffic' });

  await act(async () => {
    fireEvent.press(reply);
    fireEvent.press(reply);
  });

  expect(sendRoute.mock.calls).toEqual([[{ id: expect.any(String), text: 'There is traffic' }]]);
});

test('keeps overlong text in the field and says by how much it is too long', async () => {
  await renderChat();

  typeDraft('a'.repeat(503));

  expect(screen.getByText('Too long by 3 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('delivers queued messages in order and with their original ids after reconnecting', async () => {
  const failingRoute = stubFailure(SEND_ROUTE, createNetworkError());
  await renderChat();
  await sendText('Primero');
  await sendText('Segundo');
  expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
  stubSendRoute();

  await act(async () => setConnected(true));

  await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());
  expect(messages.map(({ text }) => text)).toEqual(['Primero', 'Segundo']);
  expect(messages[0].id).toBe(failingRoute.mock.calls[0][0].id);
});

test('shows a message once when it was stored but its response was lost', async () => {
  stubRoute(SEND_ROUTE, (body) => {
    messages = [buildMessage({ ...body, isOwn: true })];
    throw createNetworkError('ETIMEDOUT');
  });
  await renderChat();
  await sendText('Ya voy bajando');

  await receiveMessage('Va');

  await screen.findByText('Va');
  expect(screen.getAllByText('Ya voy bajando')).toHaveLength(1);
});

test('keeps a refused message with its cause until a retry succeeds', async () => {
  stubFailure(SEND_ROUTE, createRefusal(403, 'account_suspended'));
  await renderChat();
  await sendText('Hola');
  expect(screen.getByText('Your account is suspended.')).toBeOnTheScreen();
  stubSendRoute();

  await pressControl('Retry');

  expect(await screen.findByLabelText(/^You: Hola · .* · Sent$/)).toBeOnTheScreen();
});

test('keeps the draft after leaving the chat', async () => {
  await renderChat();
  typeDraft('Estoy junto a');

  await pressControl('Back');
  await pressControl(/^Message/);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Estoy junto a');
});

test('shows the unread count and a preview on the live screen', async () => {
  await renderLiveTrip();

  await receiveMessage('Hay tráfico');
  await receiveMessage('Ya llegué');

  expect(await screen.findByText('Mariana: Ya llegué')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message · 2 unread' })).toHaveTextContent(/2/);
});

test('posts a notification for a message received in the background', async () => {
  await renderLiveTrip();
  AppState.currentState = 'background';

  await receiveMessage('Ya llegué');

  await waitFor(() =>
    expect(useFakeNotificationStore.getState().notifications).toEqual([
      { id: 'chat', title: 'Mariana', body: 'Ya llegué' },
    ]),
  );
});

test('marks received messages as read while the chat is open', async () => {
  const readRoute = stubRoute('POST /trips/trip-1/messages/read', {});
  await renderChat();

  await receiveMessage('Ya llegué');

  await waitFor(() => expect(readRoute).toHaveBeenCalledWith({ lastMessageId: 'message-0' }));
});

test('closes when the trip ends', async () => {
  await renderChat();

  await act(async () => applyTrip(buildTrip({ status: 'cancelled_driver', version: 2 })));

  expect(screen.getByText('This chat is closed')).toBeOnTheScreen();
});

test.each([
  ['the trip ends', () => applyTrip(buildTrip({ status: 'cancelled_driver', version: 2 }))],
  ['the session ends', () => endSession('chosen')],
])('erases the stored draft and outbox when %s', async (_description, endChat) => {
  stubFailure(SEND_ROUTE, createNetworkError());
  await renderChat();
  await sendText('Portón negro');
  typeDraft('Portón azul');
  expect(await AsyncStorage.getItem('parejo.chat')).toMatch(/Portón azul.*Portón negro/);

  await act(async () => endChat());

  expect(await AsyncStorage.getItem('parejo.chat')).not.toContain('Portón');
});
