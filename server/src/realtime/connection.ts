import type { RawData, WebSocket } from 'ws';
import { LIMITS } from '../config/limits.js';
import type { Context } from '../context.js';
import { getMetrics } from '../monitoring/metrics.js';
import { ClientMessageSchema, type ClientMessage, type ServerEvent } from '../schemas/events.js';

const KEEPALIVE_INTERVAL_MS = 60_000;

/** The app reconnects and refetches after any of these. */
const CLOSE_CODES = {
  shutdown: 1001,
  events_lost: 1012,
  service_unavailable: 1013,
  invalid_message: 4400,
  unauthenticated: 4401,
  too_many_sockets: 4409,
  rate_limited: 4429,
};

/** One client's WebSocket, with its limits applied. */
export interface Connection {
  send(event: ServerEvent): void;
  close(reason: keyof typeof CLOSE_CODES): void;
  isOpen(): boolean;
  onClose(listener: () => void): void;
}

function parseMessage(data: RawData): ClientMessage | null {
  try {
    return ClientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** Wraps `socket`, and passes its valid messages to `handleMessage` one at a time, in order. */
export function createConnection(
  context: Context,
  socket: WebSocket,
  handleMessage: (message: ClientMessage) => Promise<void>,
): Connection {
  const { openSockets, droppedSockets } = getMetrics(context);
  let frameCount = 0;
  let isAwaitingPong = false;
  let previousHandling: Promise<unknown> = Promise.resolve();

  function terminateSocket(reason: 'slow' | 'unresponsive'): void {
    droppedSockets.inc({ reason });
    socket.terminate();
  }

  const connection: Connection = {
    send(event) {
      if (!connection.isOpen()) return;
      if (socket.bufferedAmount > LIMITS.maxSocketBufferBytes) terminateSocket('slow');
      else socket.send(JSON.stringify(event));
    },
    close(reason) {
      if (!connection.isOpen()) return;
      droppedSockets.inc({ reason });
      socket.close(CLOSE_CODES[reason], reason);
    },
    isOpen: () => socket.readyState === socket.OPEN,
    onClose: (listener) => void socket.once('close', listener),
  };

  function countFrame(): void {
    if (++frameCount > LIMITS.maxFramesPerMinute) connection.close('rate_limited');
  }

  const keepaliveTimer = setInterval(() => {
    if (isAwaitingPong) return terminateSocket('unresponsive');
    frameCount = 0;
    isAwaitingPong = true;
    socket.ping();
  }, KEEPALIVE_INTERVAL_MS);

  openSockets.inc();
  socket.on('close', () => {
    openSockets.dec();
    clearInterval(keepaliveTimer);
  });
  socket.on('error', (error) => context.logger.debug({ err: error }, 'Socket failed'));
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('ping', countFrame);
  socket.on('message', (data) => {
    countFrame();
    if (!connection.isOpen()) return;
    const message = parseMessage(data);
    if (!message) return connection.close('invalid_message');
    const handling = previousHandling.then(() => handleMessage(message));
    previousHandling = Promise.allSettled([handling]);
    context.tasks.start('handleSocketMessage', () => handling);
  });
  return connection;
}
