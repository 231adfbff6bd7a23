import { createRouter } from './definitions.js';

export const sharingRoutes = createRouter();
