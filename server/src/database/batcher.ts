import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';

const MAX_BATCH_SIZE = 500;

/**
 * Returns a loader that runs one batch at a time. An idle loader starts at once; inputs that arrive
 * during a batch, or within `minIntervalMs` of its start, form the next one. `processBatch` returns
 * one result for each input, in order; an `Error` rejects that input alone.
 */
export function createBatcher<Input, Result>(
  processBatch: (inputs: readonly Input[]) => Promise<(Result | Error)[]>,
  minIntervalMs = 0,
): DataLoader<Input, Result> {
  const runExclusively = pLimit(1);
  let runningBatch: Promise<unknown> | undefined;
  return new DataLoader((inputs) => (runningBatch = processBatch(inputs)), {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatch) =>
      runExclusively(async () => {
        await setImmediate();
        dispatch();
        await Promise.allSettled([runningBatch, minIntervalMs > 0 && setTimeout(minIntervalMs)]);
      }),
  });
}
