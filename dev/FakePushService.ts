import type { PushService } from '../src/services/PushService';

export const FakePushService: PushService = {};
