import { createMapboxMap } from './components/map/MapboxMap';
import { MAPBOX_TOKEN } from './config/environment';
import type { AppServices } from './services/AppServices';
import { expoFileSharingService } from './services/expoFileSharingService';
import { expoLocationService } from './services/expoLocationService';
import { expoNotificationService } from './services/expoNotificationService';
import { localPushService } from './services/localPushService';
import { operatorSubscriptionService } from './services/operatorSubscriptionService';
import { webRtcVoiceService } from './services/webRtcVoiceService';

export const productionServices: AppServices = {
  fileSharing: expoFileSharingService,
  subscription: operatorSubscriptionService,
  push: localPushService,
  notifications: expoNotificationService,
  voice: webRtcVoiceService,
  location: expoLocationService,
  map: createMapboxMap(MAPBOX_TOKEN),
};
