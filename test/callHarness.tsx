import { act } from '@testing-library/react-native';
import { useFakeVoiceStore } from '../dev/FakeVoiceService';
import { openEventSocket } from '../src/api/eventSocket';
import { AccountNavigator } from '../src/navigation/AccountNavigator';
import { CallOverlay } from '../src/screens/contact/CallOverlay';
import { stubRoute } from './fakeApi';
import { buildPassenger, buildTrip } from './fixtures';
import { pressControl, renderWithProviders } from './renderWithProviders';

export const REMOTE_CALL_ID = 'remote-call';
export const CREDENTIALS_ROUTE = 'POST /trips/trip-1/relay-credentials';

let socket;
let eventSocket;

/** Stands in for the transport alone, so that tests run the real event socket. */
class FakeWebSocket {
  sentMessages = [];
  constructor() {
    socket = this;
  }
  send(data) {
    this.sentMessages.push(JSON.parse(data));
  }
  close() {}
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  useFakeVoiceStore.setState(useFakeVoiceStore.getInitialState());
  global.WebSocket = FakeWebSocket;
});

afterEach(() => {
  eventSocket.close();
  jest.useRealTimers();
});

export function receiveEvent(event) {
  return act(async () => socket.onmessage({ data: JSON.stringify(event) }));
}

export function closeSocket() {
  eventSocket.close();
}

function listCallMessages() {
  return socket.sentMessages.filter(({ type }) => type === 'call.signal');
}

export function listSentSignals() {
  return listCallMessages().map(({ signal }) => signal);
}

export function getLastSentMessage() {
  return listCallMessages().at(-1);
}

/** `callId` defaults to that of the last signal that this phone sent. */
export function receiveSignal(signal, callId = getLastSentMessage()?.callId ?? REMOTE_CALL_ID) {
  return receiveEvent({ type: 'call.signal', tripId: 'trip-1', callId, signal });
}

export async function advanceSeconds(seconds) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    socket.onmessage?.({ data: JSON.stringify({ type: 'heartbeat' }) });
  }
}

export function setConnectionState(state) {
  return act(async () => useFakeVoiceStore.getState().listeners.onStateChange(state));
}

/** Mounts a passenger's live trip with an open socket. */
export async function renderLiveTrip() {
  stubRoute(CREDENTIALS_ROUTE, { urls: ['turn:127.0.0.1'], username: 'u', credential: 'c' });
  await renderWithProviders(
    <>
      <AccountNavigator />
      <CallOverlay />
    </>,
    { account: buildPassenger(), trip: buildTrip() },
  );
  eventSocket = openEventSocket('test-token');
  await receiveEvent({ type: 'ready' });
}

export async function renderOutgoingCall() {
  await renderLiveTrip();
  await pressControl('Call');
}

export async function renderIncomingCall() {
  await renderLiveTrip();
  await receiveSignal({ kind: 'invite' });
}

export async function renderConnectedCall() {
  await renderOutgoingCall();
  await receiveSignal({ kind: 'offer', sdp: 'remote-offer' });
  await setConnectionState('connected');
}
