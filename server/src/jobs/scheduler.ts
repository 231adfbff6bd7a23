import { setTimeout } from 'node:timers/promises';
import type { Context } from '../context.js';
import { getMetrics } from '../monitoring/metrics.js';

/** Periodic work. Every instance runs every job, so a job must be safe to run concurrently. */
export interface Job {
  name: string;
  intervalMs: number;
  run(context: Context): Promise<void>;
}

/** Runs each job in a loop. The returned function stops them after their current run. */
export function startJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map(async (job) => {
    while (!controller.signal.aborted) {
      await job.run(context).catch((error: unknown) => {
        getMetrics(context).jobFailures.inc({ name: job.name });
        context.logger.error({ err: error, jobName: job.name }, 'Job failed');
      });
      await setTimeout(job.intervalMs, undefined, { signal: controller.signal }).catch(
        () => undefined,
      );
    }
  });
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
