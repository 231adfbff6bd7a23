import type { Router } from './router.js';

/** Returns a router whose calls, pending or new, reject once `signal` aborts. */
export function withAbortSignal(router: Router, signal: AbortSignal): Router {
  function callUntilAborted<Result>(call: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const rejectCall = (): void => reject(signal.reason);
      signal.addEventListener('abort', rejectCall);
      call()
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', rejectCall));
    });
  }
  return {
    findRoute: (...routeArguments) => callUntilAborted(() => router.findRoute(...routeArguments)),
    matchTrace: (trace) => callUntilAborted(() => router.matchTrace(trace)),
  };
}
