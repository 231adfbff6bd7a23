import type { Logger } from 'pino';

/** Work that continues after its request has been answered. Failures are logged. */
export interface BackgroundTasks {
  start(taskName: string, task: () => Promise<unknown>): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    start(taskName, task) {
      const promise = task()
        .catch((error: unknown) => logger.error({ err: error, taskName }, 'Background task failed'))
        .finally(() => runningTasks.delete(promise));
      runningTasks.add(promise);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.all(runningTasks);
    },
  };
}
