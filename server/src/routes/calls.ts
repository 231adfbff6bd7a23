import { createRouter } from './definitions.js';

export const callRoutes = createRouter();
