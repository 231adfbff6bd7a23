import { advanceDueSearches } from '../services/dispatch/sweep.js';
import type { Job } from './scheduler.js';

export const JOBS: Job[] = [
  { name: 'advanceDueSearches', intervalMs: 250, run: advanceDueSearches },
];
