import type { Job } from './scheduler.js';

export const TRAVEL_TIME_JOBS: Job[] = [];
