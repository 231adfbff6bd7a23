import { supportRoutes } from './support/index.js';
import { callRoutes } from './calls.js';
import { chatRoutes } from './chat.js';
import { sharingRoutes } from './sharing.js';
import { reportRoutes } from './reports.js';
import { ratingRoutes } from './ratings.js';
import { earningsRoutes } from './earnings.js';
import { subscriptionRoutes } from './subscriptions.js';
import { applicationRoutes } from './applications.js';
import { ClientMessageSchema, ServerEventSchema } from '../schemas/events.js';
import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { createRouter } from './definitions.js';
import { drivingRoutes } from './driving.js';
import { healthRoutes } from './health.js';
import { pingRoutes } from './pings.js';
import { placeRoutes } from './places.js';
import { tripRoutes } from './trips.js';

export const apiRoutes = createRouter();

for (const routes of [
  healthRoutes,
  authRoutes,
  accountRoutes,
  placeRoutes,
  tripRoutes,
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
