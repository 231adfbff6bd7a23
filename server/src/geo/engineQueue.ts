import pLimit from 'p-limit';
import { UnavailableError } from '../errors/AppError.js';
import type { RoutePurpose } from './router.js';

/** Valhalla shares libuv's four threads with `fs`, DNS and sharp. */
const MAX_CONCURRENT_CALLS = 2;

/** A full queue drains in a few seconds, well inside the app's request timeout. */
export const MAX_PENDING_CALLS = 100;

export type EngineQueue = <Result>(
  purpose: RoutePurpose,
  callEngine: () => Promise<Result>,
) => Promise<Result>;

/**
 * Limits calls to the routing engine. Each purpose waits in a bounded queue of its own and only
 * its head competes for the engine, so a burst of one purpose cannot starve another.
 */
export function createEngineQueue(): EngineQueue {
  const engineLimit = pLimit(MAX_CONCURRENT_CALLS);
  const purposeLimits = {
    estimate: pLimit(MAX_CONCURRENT_CALLS),
    navigation: pLimit(MAX_CONCURRENT_CALLS),
    metering: pLimit(MAX_CONCURRENT_CALLS),
  };
  return async (purpose, callEngine) => {
    const purposeLimit = purposeLimits[purpose];
    if (purposeLimit.pendingCount >= MAX_PENDING_CALLS) {
      throw new UnavailableError(
        'service_unavailable',
        `The ${purpose} routing queue is full; MAX_PENDING_CALLS is ${MAX_PENDING_CALLS}`,
        { retryAfterSeconds: 2 },
      );
    }
    return purposeLimit(() => engineLimit(callEngine));
  };
}
