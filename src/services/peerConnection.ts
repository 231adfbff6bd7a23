import type { Schemas } from '../api/types';
import {
  MicrophoneDeniedError,
  type VoiceConnection,
  type VoiceConnectionListeners,
} from './VoiceService';

// These types are the part of the WebRTC API that react-native-webrtc and browsers have in common.

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

interface PeerConnection {
  connectionState: RTCPeerConnectionState;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: { candidate: string } | null }) => void,
  ): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: { candidate: string; sdpMLineIndex: number }): Promise<void>;
  close(): void;
}

interface MicrophoneStream {
  getTracks(): { enabled: boolean; stop(): void }[];
}

/** react-native-webrtc reports a refusal as `SecurityError`; the standard name is `NotAllowedError`. */
const PERMISSION_ERROR_NAMES = ['SecurityError', 'NotAllowedError'];

export function rethrowMicrophoneError(error: { name: string }): never {
  throw PERMISSION_ERROR_NAMES.includes(error.name) ? new MicrophoneDeniedError() : error;
}

/** The `relay` policy makes the phone gather no candidate of its own and send to the relay alone. */
export function createRelayConfiguration(relay: Schemas['RelayCredentials']): {
  iceServers: Schemas['RelayCredentials'][];
  iceTransportPolicy: 'relay';
} {
  return { iceServers: [relay], iceTransportPolicy: 'relay' };
}

/** Adapts a peer connection that already sends `microphone`. Audio routing is left to the platform. */
export function adaptPeerConnection(
  peer: PeerConnection,
  microphone: MicrophoneStream,
  listeners: VoiceConnectionListeners,
): Omit<VoiceConnection, 'setSpeakerOn'> {
  peer.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate?.candidate) listeners.onCandidate(candidate.candidate);
  });
  peer.addEventListener('connectionstatechange', () =>
    listeners.onStateChange(peer.connectionState),
  );

  async function createLocalDescription(type: SessionDescription['type']): Promise<string> {
    const { sdp = '' } = await (type === 'offer' ? peer.createOffer() : peer.createAnswer());
    await peer.setLocalDescription({ type, sdp });
    return sdp;
  }

  return {
    createOffer: () => createLocalDescription('offer'),
    async acceptOffer(sdp) {
      await peer.setRemoteDescription({ type: 'offer', sdp });
      return createLocalDescription('answer');
    },
    acceptAnswer: (sdp) => peer.setRemoteDescription({ type: 'answer', sdp }),
    addCandidate: (candidate) => peer.addIceCandidate({ candidate, sdpMLineIndex: 0 }),
    setMuted(isMuted) {
      for (const track of microphone.getTracks()) track.enabled = !isMuted;
    },
    close() {
      for (const track of microphone.getTracks()) track.stop();
      peer.close();
    },
  };
}
