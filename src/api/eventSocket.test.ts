import { isSocketReady, openEventSocket } from './eventSocket';

let sockets;
let eventSocket;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }
}

function completeHandshake() {
  sockets.at(-1).onopen();
  sockets.at(-1).onmessage({ data: '{"type":"ready"}' });
}

/** Closes the newest socket and returns how long the next one took to open. */
function measureReconnectDelayMs() {
  const [socketCount, closedAt] = [sockets.length, Date.now()];
  sockets.at(-1).onclose();
  while (sockets.length === socketCount) jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  eventSocket = openEventSocket('test-token');
});

afterEach(() => {
  eventSocket.close();
  jest.useRealTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

test('authenticates in its first message', () => {
  completeHandshake();

  expect(JSON.parse(sockets[0].send.mock.calls[0][0])).toEqual({
    type: 'authenticate',
    token: 'test-token',
  });
});

test('doubles the reconnect delay up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(Array.from({ length: 7 }, measureReconnectDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('shortens the reconnect delay by a random part of up to half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(measureReconnectDelayMs()).toBe(500);
});

test('drops a connection that does not answer a heartbeat', () => {
  completeHandshake();

  jest.advanceTimersByTime(40_000);

  expect(isSocketReady()).toBe(false);
});

test('replaces a connection that stays silent for 5 s after the app resumes', () => {
  completeHandshake();

  eventSocket.verifyConnection();
  jest.advanceTimersByTime(5000);

  expect(sockets).toHaveLength(2);
});

test('keeps a connection that answers after the app resumes', () => {
  completeHandshake();

  eventSocket.verifyConnection();
  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });
  jest.advanceTimersByTime(5000);

  expect(sockets).toHaveLength(1);
});
