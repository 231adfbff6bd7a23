import type { PushService } from './PushService';

export const localPushService: PushService = {};
