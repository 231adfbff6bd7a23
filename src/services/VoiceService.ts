import type { Schemas } from '../api/types';

export class MicrophoneDeniedError extends Error {
  constructor() {
    super('Microphone permission is denied');
  }
}

export interface VoiceConnectionListeners {
  /** `candidate` is a local ICE candidate to send to the other party. */
  onCandidate(candidate: string): void;
  onStateChange(state: RTCPeerConnectionState): void;
}

/** The audio of one call. One side creates the offer and accepts the answer; the other accepts the offer. */
export interface VoiceConnection {
  /** Returns the offer's SDP. */
  createOffer(): Promise<string>;
  /** Returns the answer's SDP. */
  acceptOffer(sdp: string): Promise<string>;
  acceptAnswer(sdp: string): Promise<void>;
  /** Requires an accepted offer or answer. */
  addCandidate(candidate: string): Promise<void>;
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Releases the microphone. */
  close(): void;
}

/** `ringtone` announces an incoming call; `ringback` plays to the caller meanwhile. */
export type CallTone = 'ringtone' | 'ringback';

export interface VoiceService {
  /** Opens the microphone and a connection that uses `relay` alone. Rejects with `MicrophoneDeniedError`. */
  openConnection(
    relay: Schemas['RelayCredentials'],
    listeners: VoiceConnectionListeners,
  ): Promise<VoiceConnection>;
  startTone(tone: CallTone): void;
  stopTone(tone: CallTone): void;
}
