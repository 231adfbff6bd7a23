import { randomUUID } from 'expo-crypto';
import { subscribeToEvents } from '../../api/eventSocket';
import type { Schemas, ServerEvent } from '../../api/types';
import type { VoiceService } from '../../services/VoiceService';
import { getContactTrip, type ContactTrip } from '../contactTrip';
import { onSessionEnd } from '../session';
import { useTripStore } from '../trip';
import { CallSession, getEndReasonForCode } from './CallSession';
import { updateCall, useCallStore } from './callState';

let session: CallSession | null = null;

/** An invite can be delivered after the end of its call, and must not ring then. */
const endedCallIds = new Set<string>();

function getOpenSession(): CallSession | null {
  return session?.phase === 'ended' ? null : session;
}

/** Removes the call from the screen, and ends it without a signal if it is under way. */
export function dismissCall(): void {
  if (session) endedCallIds.add(session.callId);
  useCallStore.setState({ call: null });
  session?.end('hung_up');
  session = null;
}

function openSession(voice: VoiceService, trip: ContactTrip, callId: string): CallSession {
  dismissCall();
  useCallStore.setState({
    call: {
      counterpart: trip.counterpart,
      phase: 'preparing',
      endReason: null,
      connectedAt: null,
      isMuted: false,
      isSpeakerOn: false,
      isMinimized: false,
    },
  });
  session = new CallSession(voice, trip.id, callId);
  return session;
}

/** Calls the other party of the active trip, or returns to the call that is under way. */
export function startCall(voice: VoiceService): void {
  const trip = getContactTrip();
  if (getOpenSession()) updateCall({ isMinimized: false });
  else if (trip) openSession(voice, trip, randomUUID()).dial();
}

export function answerCall(): void {
  if (session?.phase === 'incoming') session.accept(session.callId);
}

/**
 * Declines, cancels or ends the call. Its screen stays until `dismissCall`, so that a double tap
 * does not reach the trip's buttons underneath.
 */
export function hangUpCall(): void {
  session?.end('hung_up', session.phase === 'incoming' ? 'declined' : 'hung_up');
}

export function setCallMuted(isMuted: boolean): void {
  updateCall({ isMuted });
  void getOpenSession()?.runWithConnection((connection) => connection.setMuted(isMuted));
}

export function setCallSpeakerOn(isSpeakerOn: boolean): void {
  updateCall({ isSpeakerOn });
  void getOpenSession()?.runWithConnection((connection) => connection.setSpeakerOn(isSpeakerOn));
}

function receiveInvite(voice: VoiceService, { tripId, callId }: Schemas['CallMessage']): void {
  const trip = getContactTrip();
  if (trip?.id !== tripId || endedCallIds.has(callId)) return;
  switch (session?.phase) {
    case 'preparing':
    case 'ringing':
      return session.accept(callId);
    case 'dialing':
      // Both parties dialed at once. Each phone keeps the call with the lower id.
      if (callId < session.callId) session.accept(callId);
      return;
    case 'connecting':
      // A late invite of the call that lost that comparison.
      return;
    default: {
      // Staying minimized keeps repeated calls from covering the trip's safety button.
      const isMinimized = useCallStore.getState().call?.isMinimized ?? false;
      // A new invite during a call means that the other party's app restarted.
      openSession(voice, trip, callId).ring();
      updateCall({ isMinimized });
    }
  }
}

function receiveCallMessage(voice: VoiceService, message: Schemas['CallMessage']): void {
  if (message.callId === session?.callId) session.receiveSignal(message.signal);
  else if (message.signal.kind === 'invite') receiveInvite(voice, message);
  else if (message.signal.kind === 'end') endedCallIds.add(message.callId);
}

function handleServerEvent(voice: VoiceService, event: ServerEvent): void {
  switch (event.type) {
    case 'call.signal':
      return receiveCallMessage(voice, event);
    case 'call.refused':
      if (event.callId === session?.callId) session.end(getEndReasonForCode(event.code), 'failed');
      return;
    case 'call.handled':
      if (event.callId === session?.callId && session.phase === 'incoming') dismissCall();
  }
}

function endCallWithTrip(): void {
  if (!session || session.tripId === getContactTrip()?.id) return;
  if (session.phase !== 'ended') session.end('trip_ended');
  else if (useCallStore.getState().call?.endReason !== 'trip_ended') dismissCall();
}

/** Receives calls until the returned function is called. */
export function listenForCalls(voice: VoiceService): () => void {
  const unsubscribers = [
    subscribeToEvents((event) => handleServerEvent(voice, event)),
    useTripStore.subscribe(endCallWithTrip),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

onSessionEnd(() => {
  dismissCall();
  endedCallIds.clear();
});
