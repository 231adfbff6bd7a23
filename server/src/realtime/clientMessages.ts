import type { Context } from '../context.js';
import type { ClientMessage, ServerEvent } from '../schemas/events.js';
import type { SessionUser } from '../services/auth/sessions.js';

/** Handles a message from an authenticated socket. `reply` writes to that socket alone. */
export async function handleClientMessage(
  context: Context,
  user: SessionUser,
  message: ClientMessage,
  reply: (event: ServerEvent) => void,
): Promise<void> {
  if (message.type === 'heartbeat')
    reply({ type: 'heartbeat', serverTime: context.clock.now().toISOString() });
}
