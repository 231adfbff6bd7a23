import { create } from 'zustand';
import type { Schemas } from '../../api/types';

/**
 * Outgoing: preparing → dialing → ringing → connecting. Incoming: incoming → connecting.
 * Both continue to connected ⇄ reconnecting, and any phase can lead to ended.
 */
export type CallPhase =
  | 'preparing'
  | 'dialing'
  | 'ringing'
  | 'incoming'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'ended';

export type CallEndReason =
  | 'hung_up'
  | 'declined'
  | 'no_answer'
  | 'missed'
  | 'unreachable'
  | 'offline'
  | 'relay_not_configured'
  | 'microphone_denied'
  | 'account_suspended'
  | 'trip_ended'
  | 'failed';

export interface Call {
  counterpart: Schemas['Counterpart'];
  phase: CallPhase;
  endReason: CallEndReason | null;
  /** On the server's clock, in milliseconds. */
  connectedAt: number | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
}

/** The call on screen: under way, or ended and not yet dismissed. */
export const useCallStore = create<{ call: Call | null }>(() => ({ call: null }));

export function updateCall(changes: Partial<Call>): void {
  useCallStore.setState(({ call }) => ({ call: call && { ...call, ...changes } }));
}
