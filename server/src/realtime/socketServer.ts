import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import { LIMITS } from '../config/limits.js';
import type { Context } from '../context.js';
import { findSessionUser, type SessionUser } from '../services/auth/sessions.js';
import { enforceRequestRate, findClientAddress } from '../services/requestRates.js';
import { handleClientMessage } from './clientMessages.js';
import { createConnection, type Connection } from './connection.js';
import { ALL_AGENTS } from './eventBus.js';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000;

/** After lost events clients reconnect at 200 a second, so that their refetches do not pile up. */
const RECONNECT_SPACING_MS = 5;

/** Serves `/events`. A client sends `authenticate` first, then receives its user's events. */
export function attachSocketServer(context: Context, httpServer: Server): { close(): void } {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/events',
    maxPayload: LIMITS.maxFrameBytes,
    verifyClient({ req }: { req: IncomingMessage }, respond) {
      enforceRequestRate(context, 'requestsPerAddress', findClientAddress(context, req)).then(
        () => respond(true),
        () => respond(false, 429),
      );
    },
  });
  const connections = new Set<Connection>();
  const connectionsByRecipient = new Map<string, Map<Connection, SessionUser>>();

  function registerConnection(recipient: string, connection: Connection, user: SessionUser): void {
    const registered = connectionsByRecipient.get(recipient) ?? new Map<Connection, SessionUser>();
    connectionsByRecipient.set(recipient, registered.set(connection, user));
    connection.onClose(() => {
      registered.delete(connection);
      if (registered.size === 0) connectionsByRecipient.delete(recipient);
    });
  }

  /** The oldest sockets make way, because a phone that changes networks leaves dead ones behind. */
  function closeExcessConnections(userId: string): void {
    const oldestFirst = [...(connectionsByRecipient.get(userId)?.keys() ?? [])];
    for (const connection of oldestFirst.slice(0, -LIMITS.maxSocketsPerUser)) {
      connection.close('too_many_sockets');
    }
  }

  async function authenticateConnection(
    connection: Connection,
    token: string,
  ): Promise<SessionUser | null> {
    const user = await findSessionUser(context, token).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Socket authentication failed');
      connection.close('service_unavailable');
    });
    if (!user || !connection.isOpen()) {
      connection.close('unauthenticated');
      return null;
    }
    registerConnection(user.id, connection, user);
    if (user.role === 'agent') registerConnection(ALL_AGENTS, connection, user);
    closeExcessConnections(user.id);
    connection.send({ type: 'ready' });
    return user;
  }

  function acceptSocket(socket: WebSocket): void {
    let user: SessionUser | null = null;
    const connection: Connection = createConnection(context, socket, async (message) => {
      if (user) return handleClientMessage(context, user, message, connection.send);
      if (message.type !== 'authenticate') return connection.close('invalid_message');
      clearTimeout(authenticationTimer);
      if (connection.isOpen()) user = await authenticateConnection(connection, message.token);
    });
    const authenticationTimer = setTimeout(
      () => connection.close('unauthenticated'),
      AUTHENTICATION_TIMEOUT_MS,
    );
    connections.add(connection);
    connection.onClose(() => {
      clearTimeout(authenticationTimer);
      connections.delete(connection);
    });
  }

  socketServer.on('connection', acceptSocket);
  // `ws` repeats the HTTP server's errors here; without a listener a busy port would throw twice.
  socketServer.on('error', (error) => context.logger.error({ err: error }, 'HTTP server failed'));

  context.events.subscribe((recipient, event) => {
    connectionsByRecipient.get(recipient)?.forEach((user, connection) => {
      if (event.type !== 'session.ended') connection.send(event);
      else if (event.sessionId === null || event.sessionId === user.sessionId) {
        connection.close('unauthenticated');
      }
    });
  });

  // Reconnecting makes a client refetch, and checks its session in case the lost event ended it.
  context.events.subscribeToLoss(() =>
    [...connections].forEach((connection, index) =>
      setTimeout(() => connection.close('events_lost'), index * RECONNECT_SPACING_MS).unref(),
    ),
  );

  return {
    close() {
      socketServer.close();
      connections.forEach((connection) => connection.close('shutdown'));
      setTimeout(
        () => socketServer.clients.forEach((socket) => socket.terminate()),
        CLOSE_HANDSHAKE_TIMEOUT_MS,
      ).unref();
    },
  };
}
