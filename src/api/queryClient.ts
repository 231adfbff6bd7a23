import { QueryClient } from '@tanstack/react-query';

/**
 * The first element of a query key is a server `Resource` name where one applies, so that a
 * `resource.changed` event refetches it. Failures show a retry button instead of retrying silently.
 */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnReconnect: true } },
});
