import { create } from 'zustand';
import {
  MicrophoneDeniedError,
  type CallTone,
  type VoiceConnectionListeners,
  type VoiceService,
} from '../src/services/VoiceService';

interface FakeVoiceState {
  isMicrophoneDenied: boolean;
  /** Those of the open connection, through which a test emits its events. Null when none is open. */
  listeners: VoiceConnectionListeners | null;
  remoteSdp: string | null;
  remoteCandidates: string[];
  isMuted: boolean;
  isSpeakerOn: boolean;
  tone: CallTone | null;
}

export const useFakeVoiceStore = create<FakeVoiceState>(() => ({
  isMicrophoneDenied: false,
  listeners: null,
  remoteSdp: null,
  remoteCandidates: [],
  isMuted: false,
  isSpeakerOn: false,
  tone: null,
}));

const { getState, setState } = useFakeVoiceStore;

/** Carries no audio. It records what the call logic asks for in `useFakeVoiceStore`. */
export const FakeVoiceService: VoiceService = {
  async openConnection(_relay, listeners) {
    if (getState().isMicrophoneDenied) throw new MicrophoneDeniedError();
    setState({ listeners, remoteSdp: null, remoteCandidates: [] });
    return {
      createOffer: async () => 'local-offer',
      async acceptOffer(remoteSdp) {
        setState({ remoteSdp });
        return 'local-answer';
      },
      acceptAnswer: async (remoteSdp) => setState({ remoteSdp }),
      async addCandidate(candidate) {
        const { remoteSdp, remoteCandidates } = getState();
        if (remoteSdp === null) throw new Error('addCandidate requires a remote description');
        setState({ remoteCandidates: [...remoteCandidates, candidate] });
      },
      setMuted: (isMuted) => setState({ isMuted }),
      setSpeakerOn: (isSpeakerOn) => setState({ isSpeakerOn }),
      close() {
        if (getState().listeners === listeners) setState({ listeners: null });
      },
    };
  },
  startTone: (tone) => setState({ tone }),
  stopTone: () => setState({ tone: null }),
};
