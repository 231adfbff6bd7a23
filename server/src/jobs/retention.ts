import type { Job } from './scheduler.js';

export const RETENTION_JOBS: Job[] = [];
