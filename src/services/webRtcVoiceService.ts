import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import {
  adaptPeerConnection,
  createRelayConfiguration,
  rethrowMicrophoneError,
} from './peerConnection';
import type { VoiceService } from './VoiceService';

/** Android pauses JavaScript timers in the background, so the ringtone has a native limit too. */
const MAX_RINGTONE_SECONDS = 40;

/** Pause and pulse lengths in milliseconds. The pattern does not repeat, so it spans the ringtone. */
const VIBRATION_PATTERN = Array.from({ length: MAX_RINGTONE_SECONDS }, () => 1000);

export const webRtcVoiceService: VoiceService = {
  async openConnection(relay, listeners) {
    // Created first, so that a rejected configuration does not leave the microphone open.
    const peer = new RTCPeerConnection(createRelayConfiguration(relay));
    const microphone = await mediaDevices.getUserMedia({ audio: true }).catch((error) => {
      peer.close();
      return rethrowMicrophoneError(error);
    });
    for (const track of microphone.getTracks()) peer.addTrack(track, microphone);
    const connection = adaptPeerConnection(peer, microphone, listeners);
    InCallManager.start({ media: 'audio' });
    return {
      ...connection,
      setSpeakerOn(isSpeakerOn) {
        // @ts-expect-error The typings omit the documented null, which restores the default route. False would force the earpiece over a headset or the car's Bluetooth.
        InCallManager.setForceSpeakerphoneOn(isSpeakerOn || null);
      },
      close() {
        connection.close();
        microphone.release();
        InCallManager.stop();
      },
    };
  },
  startTone(tone) {
    if (tone === 'ringback') InCallManager.startRingback('_DTMF_');
    else {
      InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN, 'default', MAX_RINGTONE_SECONDS);
    }
  },
  stopTone(tone) {
    if (tone === 'ringback') InCallManager.stopRingback();
    else InCallManager.stopRingtone();
  },
};
