import { advanceDueSearches } from '../services/dispatch/sweep.js';
import { ON_CALL_MAIL_JOBS } from './onCallMail.js';
import { RETENTION_JOBS } from './retention.js';
import type { Job } from './scheduler.js';
import { SUBSCRIPTION_JOBS } from './subscriptions.js';
import { TRAVEL_TIME_JOBS } from './travelTimes.js';

export const JOBS: Job[] = [
  { name: 'advanceDueSearches', intervalMs: 250, run: advanceDueSearches },
  ...SUBSCRIPTION_JOBS,
  ...RETENTION_JOBS,
  ...ON_CALL_MAIL_JOBS,
  ...TRAVEL_TIME_JOBS,
];
