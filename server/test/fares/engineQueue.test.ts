import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createEngineQueue, MAX_PENDING_CALLS } from '../../src/geo/engineQueue.js';

function enqueueBurst(enqueueCall, length, callEngine) {
  return Promise.all(Array.from({ length }, () => enqueueCall('estimate', callEngine)));
}

test('refuses a call with service_unavailable when its queue is full', async () => {
  const burst = enqueueBurst(createEngineQueue(), 2 * MAX_PENDING_CALLS, () => setImmediate());

  await assert.rejects(burst, { code: 'service_unavailable' });
});

test('runs a metering call ahead of a queue full of estimates', async () => {
  const enqueueCall = createEngineQueue();
  let startedEstimateCount = 0;
  const burst = enqueueBurst(enqueueCall, MAX_PENDING_CALLS, () =>
    setImmediate(startedEstimateCount++),
  );

  const precedingCount = await enqueueCall('metering', async () => startedEstimateCount);

  await burst;
  assert.ok(precedingCount <= 4, `precedingCount is ${precedingCount}`);
});
