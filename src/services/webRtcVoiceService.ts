import type { VoiceService } from './VoiceService';

export const webRtcVoiceService: VoiceService = {};
