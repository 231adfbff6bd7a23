import type { MiddlewareHandler } from 'hono';
import pLimit from 'p-limit';
import { LIMITS } from '../config/limits.js';
import { defineInstanceState } from '../context.js';
import { UnavailableError } from '../errors/AppError.js';
import type { AppEnvironment } from './environment.js';

const getEstimateQueue = defineInstanceState(() => pLimit(LIMITS.maxConcurrentEstimates));

/** Makes a burst of estimates wait here, not ahead of trips in the database pool and the router. */
export const queueEstimate: MiddlewareHandler<AppEnvironment> = async (c, next) => {
  const queue = getEstimateQueue(c.var.context);
  if (queue.pendingCount >= LIMITS.maxQueuedEstimates) {
    throw new UnavailableError(
      'service_unavailable',
      `The estimate queue holds maxQueuedEstimates ${LIMITS.maxQueuedEstimates}`,
      { retryAfterSeconds: 5 },
    );
  }
  await queue(next);
};
