import type { Context } from '../context.js';
import {
  eraseDeletedAccountImages,
  eraseOldSignInCodes,
  purgeOldTrips,
} from '../services/accounts/retention.js';
import type { Job } from './scheduler.js';

const INTERVAL_MS = 60_000;
const MAX_BATCH_COUNT = 20;

/** Erases up to `batchSize` items in one statement and returns how many it erased. */
type EraseBatch = (context: Context, batchSize: number) => Promise<number>;

/** A run is bounded, so that a backlog is worked off over several runs instead of stalling rides. */
function defineRetentionJob(eraseBatch: EraseBatch, batchSize: number): Job {
  return {
    name: eraseBatch.name,
    intervalMs: INTERVAL_MS,
    async run(context) {
      for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
        if ((await eraseBatch(context, batchSize)) < batchSize) return;
      }
    },
  };
}

export const RETENTION_JOBS: Job[] = [
  defineRetentionJob(purgeOldTrips, 50),
  defineRetentionJob(eraseDeletedAccountImages, 20),
  defineRetentionJob(eraseOldSignInCodes, 1000),
];
