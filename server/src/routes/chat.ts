import { createRouter } from './definitions.js';

export const chatRoutes = createRouter();
