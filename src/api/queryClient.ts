import { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './ApiError';

const RECOVERY_INTERVAL_MS = 10_000;

/** These failures do not mark the app as offline, so no reconnection follows to refetch them. */
function getRecoveryIntervalMs(error: unknown): number | false {
  const isRecoverable =
    hasErrorCode(error, 'timeout') || hasErrorCode(error, 'service_unavailable');
  return isRecoverable && RECOVERY_INTERVAL_MS;
}

/**
 * The first element of a query key is a server `Resource` name where one applies, so that a
 * `resource.changed` event refetches it. A failure is shown at once instead of retried silently.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      refetchInterval: (query) => getRecoveryIntervalMs(query.state.error),
    },
  },
});
