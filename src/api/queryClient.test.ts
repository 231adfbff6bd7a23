import { QueryObserver } from '@tanstack/react-query';
import { ApiError } from './ApiError';
import { queryClient } from './queryClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['timeout', 2],
  ['service_unavailable', 2],
  ['not_found', 1],
])('fetches a query that fails with %s %i times in 15 s', async (code, expectedCallCount) => {
  const queryFn = jest.fn().mockRejectedValue(new ApiError(code, code));
  const unsubscribe = new QueryObserver(queryClient, { queryKey: [code], queryFn }).subscribe(
    jest.fn(),
  );

  await jest.advanceTimersByTimeAsync(15_000);
  unsubscribe();

  expect(queryFn).toHaveBeenCalledTimes(expectedCallCount);
});
