import { createRouter } from '../definitions.js';
import { supportApplicationRoutes } from './applications.js';
import { supportOperationRoutes } from './operations.js';
import { supportPeopleRoutes } from './people.js';
import { supportReportRoutes } from './reports.js';
import { supportTripRoutes } from './trips.js';

export const supportRoutes = createRouter();

for (const routes of [
  supportApplicationRoutes,
  supportOperationRoutes,
  supportPeopleRoutes,
  supportReportRoutes,
  supportTripRoutes,
]) {
  supportRoutes.route('/', routes);
}
