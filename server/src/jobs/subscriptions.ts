import type { Job } from './scheduler.js';

export const SUBSCRIPTION_JOBS: Job[] = [];
