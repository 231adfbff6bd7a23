import { ClientMessageSchema, ServerEventSchema } from '../schemas/events.js';
import { accountRoutes } from './account.js';
import { applicationRoutes } from './applications.js';
import { authRoutes } from './auth.js';
import { callRoutes } from './calls.js';
import { chatRoutes } from './chat.js';
import { createRouter } from './definitions.js';
import { destinationRoutes } from './destination.js';
import { drivingRoutes } from './driving.js';
import { earningsRoutes } from './earnings.js';
import { healthRoutes } from './health.js';
import { nearbyRoutes } from './nearby.js';
import { pingRoutes } from './pings.js';
import { placeRoutes } from './places.js';
import { ratingRoutes } from './ratings.js';
import { reportRoutes } from './reports.js';
import { sharingRoutes } from './sharing.js';
import { shortcutRoutes } from './shortcuts.js';
import { subscriptionRoutes } from './subscriptions.js';
import { supportRoutes } from './support/index.js';
import { tripRoutes } from './trips.js';

export const apiRoutes = createRouter();

for (const routes of [
  healthRoutes,
  authRoutes,
  accountRoutes,
  placeRoutes,
  shortcutRoutes,
  nearbyRoutes,
  tripRoutes,
  destinationRoutes,
  drivingRoutes,
  pingRoutes,
  applicationRoutes,
  subscriptionRoutes,
  earningsRoutes,
  ratingRoutes,
  reportRoutes,
  sharingRoutes,
  chatRoutes,
  callRoutes,
  supportRoutes,
]) {
  apiRoutes.route('/', routes);
}

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
  type: 'http',
  scheme: 'bearer',
});
apiRoutes.openAPIRegistry.register('ServerEvent', ServerEventSchema);
apiRoutes.openAPIRegistry.register('ClientMessage', ClientMessageSchema);
