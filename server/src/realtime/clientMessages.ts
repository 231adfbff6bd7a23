import type { Context } from '../context.js';
import { AppError } from '../errors/AppError.js';
import type { ClientMessage, ServerEvent } from '../schemas/events.js';
import type { SessionUser } from '../services/auth/sessions.js';
import { forwardCallSignal } from '../services/calls/signalling.js';

/** Handles a message from an authenticated socket. `reply` writes to that socket alone. */
export async function handleClientMessage(
  context: Context,
  user: SessionUser,
  message: ClientMessage,
  reply: (event: ServerEvent) => void,
): Promise<void> {
  if (message.type === 'heartbeat') {
    reply({ type: 'heartbeat', serverTime: context.clock.now().toISOString() });
  }
  if (message.type === 'call.signal') {
    try {
      await forwardCallSignal(context, user.id, message);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      reply({ type: 'call.refused', callId: message.callId, code: error.code });
    }
  }
}
