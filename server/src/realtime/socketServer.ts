import type { Server } from 'node:http';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import type { Context } from '../context.js';
import { ClientMessageSchema, type ClientMessage, type ServerEvent } from '../schemas/events.js';
import { findSessionUser, type SessionUser } from '../services/auth/sessions.js';
import { handleClientMessage } from './clientMessages.js';
import { ALL_AGENTS } from './eventBus.js';

const AUTHENTICATION_TIMEOUT_MS = 5000;
const MAX_FRAME_BYTES = 32 * 1024;
const CLOSE_CODES = { invalidMessage: 4400, unauthenticated: 4401 };

function parseMessage(data: RawData): ClientMessage | null {
  try {
    return ClientMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

function sendEvent(socket: WebSocket, event: ServerEvent): void {
  socket.send(JSON.stringify(event));
}

/** Serves `/events`. A client sends `authenticate` first, then receives its user's events. */
export function attachSocketServer(context: Context, httpServer: Server): { close(): void } {
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/events',
    maxPayload: MAX_FRAME_BYTES,
  });
  const socketsByRecipient = new Map<string, Map<WebSocket, SessionUser>>();

  function registerSocket(recipient: string, socket: WebSocket, user: SessionUser): void {
    const sockets = socketsByRecipient.get(recipient) ?? new Map<WebSocket, SessionUser>();
    socketsByRecipient.set(recipient, sockets.set(socket, user));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) socketsByRecipient.delete(recipient);
    });
  }

  async function authenticateSocket(socket: WebSocket, token: string): Promise<SessionUser | null> {
    const user = await findSessionUser(context, token);
    if (!user || socket.readyState !== socket.OPEN) {
      socket.close(CLOSE_CODES.unauthenticated);
      return null;
    }
    registerSocket(user.id, socket, user);
    if (user.role === 'agent') registerSocket(ALL_AGENTS, socket, user);
    sendEvent(socket, { type: 'ready' });
    return user;
  }

  socketServer.on('connection', (socket) => {
    let user: SessionUser | null = null;
    const timer = setTimeout(
      () => user ?? socket.close(CLOSE_CODES.unauthenticated),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on('close', () => clearTimeout(timer));
    socket.on('error', (error) => context.logger.debug({ err: error }, 'Socket failed'));
    socket.on('message', (data) =>
      context.tasks.start('handleSocketMessage', async () => {
        const message = parseMessage(data);
        if (message && user)
          await handleClientMessage(context, user, message, (event) => sendEvent(socket, event));
        else if (message?.type === 'authenticate')
          user = await authenticateSocket(socket, message.token);
        else socket.close(CLOSE_CODES.invalidMessage);
      }),
    );
  });

  context.events.subscribe((recipient, event) => {
    socketsByRecipient.get(recipient)?.forEach((user, socket) => {
      if (event.type !== 'session.ended') sendEvent(socket, event);
      else if (event.sessionId === null || event.sessionId === user.sessionId)
        socket.close(CLOSE_CODES.unauthenticated);
    });
  });

  return {
    close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      socketServer.close();
    },
  };
}
