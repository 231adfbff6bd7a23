import { createRouter } from './definitions.js';

export const earningsRoutes = createRouter();
