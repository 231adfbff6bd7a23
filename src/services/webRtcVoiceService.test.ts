import { NativeModules } from 'react-native';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { MicrophoneDeniedError } from './VoiceService';
import { webRtcVoiceService } from './webRtcVoiceService';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));

// The package's own JavaScript runs, over a mock of its native module.
jest.mock('react-native-incall-manager', () => {
  const methodNames = [
    'start',
    'stop',
    'setForceSpeakerphoneOn',
    'startRingtone',
    'stopRingtone',
    'startRingback',
    'stopRingback',
  ];
  require('react-native').NativeModules.InCallManager = Object.fromEntries(
    methodNames.map((name) => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-incall-manager');
});

const RELAY = { urls: ['turn:127.0.0.1:3478'], username: 'username', credential: 'credential' };
const listeners = { onCandidate: jest.fn(), onStateChange: jest.fn() };
const { InCallManager } = NativeModules;

let peer, peerListeners, track, microphone;

beforeEach(() => {
  track = { enabled: true, stop: jest.fn() };
  microphone = { getTracks: () => [track], release: jest.fn() };
  peerListeners = {};
  peer = {
    addEventListener: (type, listener) => (peerListeners[type] = listener),
    addTrack: jest.fn(),
    createOffer: async () => ({ sdp: 'local-offer' }),
    createAnswer: async () => ({ sdp: 'local-answer' }),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
    close: jest.fn(),
  };
  RTCPeerConnection.mockImplementation(() => peer);
  mediaDevices.getUserMedia.mockResolvedValue(microphone);
});

function openConnection() {
  return webRtcVoiceService.openConnection(RELAY, listeners);
}

test('restricts the connection to the relay', async () => {
  await openConnection();

  expect(RTCPeerConnection).toHaveBeenCalledWith({
    iceServers: [RELAY],
    iceTransportPolicy: 'relay',
  });
});

test('sends the microphone in an audio session', async () => {
  await openConnection();

  expect(peer.addTrack).toHaveBeenCalledWith(track, microphone);
  expect(InCallManager.start).toHaveBeenCalledWith('audio', true, '');
});

test('rejects with MicrophoneDeniedError and closes the connection when permission is denied', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });

  await expect(openConnection()).rejects.toBeInstanceOf(MicrophoneDeniedError);
  expect(peer.close).toHaveBeenCalled();
});

test('passes on any other microphone error', async () => {
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'AbortError' });

  await expect(openConnection()).rejects.toEqual({ name: 'AbortError' });
});

test('answers an offer', async () => {
  const connection = await openConnection();

  expect(await connection.acceptOffer('remote-offer')).toBe('local-answer');
  expect(peer.setRemoteDescription).toHaveBeenCalledWith({ type: 'offer', sdp: 'remote-offer' });
  expect(peer.setLocalDescription).toHaveBeenCalledWith({ type: 'answer', sdp: 'local-answer' });
});

test('reports candidates but not the end-of-candidates marker', async () => {
  await openConnection();

  peerListeners.icecandidate({ candidate: { candidate: 'local-candidate' } });
  peerListeners.icecandidate({ candidate: null });

  expect(listeners.onCandidate.mock.calls).toEqual([['local-candidate']]);
});

test('disables the track when muted', async () => {
  (await openConnection()).setMuted(true);

  expect(track.enabled).toBe(false);
});

test('restores the default audio route, not the earpiece, when the speaker is turned off', async () => {
  const connection = await openConnection();

  connection.setSpeakerOn(true);
  connection.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [0]]);
});

test('releases the microphone, connection and audio session on close', async () => {
  (await openConnection()).close();

  for (const release of [track.stop, microphone.release, peer.close, InCallManager.stop]) {
    expect(release).toHaveBeenCalledTimes(1);
  }
});

test.each([
  ['ringtone', 'startRingtone', 'stopRingtone'],
  ['ringback', 'startRingback', 'stopRingback'],
])('starts and stops the %s', (tone, startMethod, stopMethod) => {
  webRtcVoiceService.startTone(tone);
  webRtcVoiceService.stopTone(tone);

  expect(InCallManager[startMethod]).toHaveBeenCalledTimes(1);
  expect(InCallManager[stopMethod]).toHaveBeenCalledTimes(1);
});
