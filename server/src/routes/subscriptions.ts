import { createRouter } from './definitions.js';

export const subscriptionRoutes = createRouter();
