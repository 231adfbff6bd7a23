import { createRouter } from '../definitions.js';

export const supportRoutes = createRouter();
