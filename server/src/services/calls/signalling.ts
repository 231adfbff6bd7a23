import type { Context } from '../../context.js';
import { ForbiddenError } from '../../errors/AppError.js';
import type { CallMessage, CallSignal } from '../../schemas/calls.js';
import { getTripContact } from '../trips/contact.js';
import { filterCandidate, removeAddressesFromSdp } from './addressFilter.js';

/** Returns what the recipient may see of `signal`, or null when that is nothing. */
function filterSignal(signal: CallSignal): CallSignal | null {
  if ('sdp' in signal) return { ...signal, sdp: removeAddressesFromSdp(signal.sdp) };
  if (signal.kind !== 'candidate') return signal;
  const candidate = filterCandidate(signal.candidate);
  return candidate === null ? null : { ...signal, candidate };
}

/**
 * Forwards a signal to the other party of an active trip, on whichever instance they are connected.
 * Nothing is stored. Statuses are read for each signal, because a socket outlasts a suspension.
 */
export async function forwardCallSignal(
  context: Context,
  senderId: string,
  message: CallMessage,
): Promise<void> {
  const { database, events } = context;
  const { counterpartId } = await getTripContact(context, senderId, message.tripId);
  const activeUsers = await database.User.findAll({
    attributes: ['id'],
    where: { id: [senderId, counterpartId], status: 'active' },
  });
  const activeUserIds = new Set(activeUsers.map((user) => user.id));
  const { kind } = message.signal;

  // A call that began before a suspension can still be ended.
  if (kind !== 'end') {
    if (!activeUserIds.has(senderId)) {
      throw new ForbiddenError('account_suspended', 'Sender status is not active');
    }
    // The sender times out as for an unreachable phone, which does not disclose the suspension.
    if (!activeUserIds.has(counterpartId)) return;
  }

  const signal = filterSignal(message.signal);
  if (signal) events.publish(counterpartId, { ...message, signal });
  if (kind === 'accept' || kind === 'end') {
    events.publish(senderId, { type: 'call.handled', callId: message.callId });
  }
}
