import { createRouter } from './definitions.js';

export const ratingRoutes = createRouter();
