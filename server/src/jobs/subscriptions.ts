import {
  advanceSubscriptionStatuses,
  setLapsedDriversOffline,
} from '../services/subscriptions/lapses.js';
import type { Job } from './scheduler.js';

const INTERVAL_MS = 5000;

export const SUBSCRIPTION_JOBS: Job[] = [
  {
    name: 'advanceSubscriptionStatuses',
    intervalMs: INTERVAL_MS,
    run: advanceSubscriptionStatuses,
  },
  { name: 'setLapsedDriversOffline', intervalMs: INTERVAL_MS, run: setLapsedDriversOffline },
];
