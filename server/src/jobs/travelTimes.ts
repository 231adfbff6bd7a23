import { learnTravelTimeFactors } from '../geo/travelTimeFactors.js';
import type { Job } from './scheduler.js';

export const TRAVEL_TIME_JOBS: Job[] = [
  {
    name: 'learnTravelTimeFactors',
    intervalMs: 3_600_000,
    run: ({ database, clock, settings }) =>
      learnTravelTimeFactors(database, clock.now(), settings.TIME_ZONE),
  },
];
