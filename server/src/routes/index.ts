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
]) {
  apiRoutes.route('/', routes);
}

apiRoutes.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
  type: 'http',
  scheme: 'bearer',
});
apiRoutes.openAPIRegistry.register('ServerEvent', ServerEventSchema);
apiRoutes.openAPIRegistry.register('ClientMessage', ClientMessageSchema);
