import {
  adaptPeerConnection,
  createRelayConfiguration,
  rethrowMicrophoneError,
} from '../../src/services/peerConnection';
import type { VoiceService } from '../../src/services/VoiceService';

/** Real calls over the browser's WebRTC. A browser has no earpiece, and the preview plays no tones. */
export const browserVoiceService: VoiceService = {
  async openConnection(relay, listeners) {
    const microphone = await navigator.mediaDevices
      .getUserMedia({ audio: true })
      .catch(rethrowMicrophoneError);
    const peer = new RTCPeerConnection(createRelayConfiguration(relay));
    for (const track of microphone.getTracks()) peer.addTrack(track, microphone);
    const output = new Audio();
    output.autoplay = true;
    peer.addEventListener('track', ({ track }) => (output.srcObject = new MediaStream([track])));
    return { ...adaptPeerConnection(peer, microphone, listeners), setSpeakerOn: () => undefined };
  },
  startTone: () => undefined,
  stopTone: () => undefined,
};
