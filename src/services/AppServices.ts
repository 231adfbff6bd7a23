import { createContext, useContext } from 'react';
import type { FileSharingService } from './FileSharingService';
import type { LocationService } from './LocationService';
import type { MapComponents } from './MapComponents';
import type { NotificationService } from './NotificationService';
import type { PushService } from './PushService';
import type { SubscriptionService } from './SubscriptionService';
import type { VoiceService } from './VoiceService';

/** The device and vendor implementations that an entry point hands to `App`. */
export interface AppServices {
  location: LocationService;
  map: MapComponents;
  voice: VoiceService;
  notifications: NotificationService;
  push: PushService;
  subscription: SubscriptionService;
  fileSharing: FileSharingService;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
