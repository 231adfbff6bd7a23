import { getDistanceMeters } from '../../src/geo/coordinates.js';
import type { Router } from '../../src/geo/router.js';

const SECONDS_PER_KM = 120;

/** Routes in a straight line at 30 km/h, so that 10 km take 20 minutes. */
export function createStraightLineRouter(): Router {
  return {
    async findRoute(origin, destination) {
      const distanceMeters = Math.round(getDistanceMeters(origin, destination));
      const durationSeconds = Math.round((distanceMeters / 1000) * SECONDS_PER_KM);
      return {
        origin,
        destination,
        path: [origin, destination],
        distanceMeters,
        durationSeconds,
        freeFlowSeconds: Math.round(durationSeconds / 2.5),
      };
    },
    matchTrace: async (trace) => trace,
  };
}
