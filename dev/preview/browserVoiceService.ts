import type { VoiceService } from '../../src/services/VoiceService';

export const browserVoiceService: VoiceService = {};
