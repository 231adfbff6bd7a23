import { getAbsoluteUrl } from './client';
import type { Schemas, ServerEvent } from './types';

const HEARTBEAT_INTERVAL_MS = 20_000;
const VERIFICATION_TIMEOUT_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type Listener = (event: ServerEvent) => void;

const listeners = new Set<Listener>();
let readySocket: WebSocket | null = null;

/** Exponential backoff with jitter, so that phones do not reconnect together after an outage. */
export function getReconnectDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return ceilingMs * (0.5 + Math.random() / 2);
}

export function isSocketReady(): boolean {
  return readySocket !== null;
}

export function subscribeToEvents(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns false when the socket is down and `message` was not sent. */
export function sendSocketMessage(message: Schemas['ClientMessage']): boolean {
  readySocket?.send(JSON.stringify(message));
  return isSocketReady();
}

export interface EventSocket {
  /**
   * For when the app resumes or the network returns: skips the remaining backoff, or replaces an
   * open connection that does not answer a heartbeat within `VERIFICATION_TIMEOUT_MS`.
   */
  verifyConnection(): void;
  close(): void;
}

/** Keeps a socket open for `token`. Each connection starts with a `ready` event. */
export function openEventSocket(token: string): EventSocket {
  let socket: WebSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let verificationTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasRecentMessage = false;

  function disconnect(): void {
    clearTimeout(reconnectTimer);
    clearTimeout(verificationTimer);
    if (!socket) return;
    socket.onclose = socket.onmessage = socket.onopen = null;
    socket.close();
    socket = readySocket = null;
  }

  function scheduleReconnect(): void {
    disconnect();
    reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount++));
  }

  function connect(): void {
    disconnect();
    hasRecentMessage = true;
    socket = new WebSocket(getAbsoluteUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onclose = scheduleReconnect;
    socket.onmessage = ({ data }) => {
      const event: ServerEvent = JSON.parse(data);
      hasRecentMessage = true;
      clearTimeout(verificationTimer);
      if (event.type === 'ready') {
        readySocket = socket;
        failureCount = 0;
      }
      listeners.forEach((listener) => listener(event));
    };
  }

  // A connection that is half-open never fires `onclose`; an unanswered heartbeat reveals it.
  const heartbeatTimer = setInterval(() => {
    if (socket && !hasRecentMessage) return scheduleReconnect();
    hasRecentMessage = false;
    sendSocketMessage({ type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
  connect();

  return {
    verifyConnection() {
      if (!socket) return connect();
      if (!sendSocketMessage({ type: 'heartbeat' })) return;
      clearTimeout(verificationTimer);
      verificationTimer = setTimeout(connect, VERIFICATION_TIMEOUT_MS);
    },
    close() {
      clearInterval(heartbeatTimer);
      disconnect();
    },
  };
}
