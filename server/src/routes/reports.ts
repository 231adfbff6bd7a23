import { createRouter } from './definitions.js';

export const reportRoutes = createRouter();
