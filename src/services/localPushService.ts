import type { PushService } from './PushService';

/**
 * The service for an operator without a push vendor: there is nobody to register with and no
 * message arrives. Offers come by socket or ping response, and raise a local notification.
 */
export const localPushService: PushService = {
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,
};
