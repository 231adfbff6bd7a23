import { createRouter } from './definitions.js';

export const applicationRoutes = createRouter();
