import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { getEarnings, type EarningsQuery, type EarningsSummary } from '../api/earnings';
import { queryClient } from '../api/queryClient';

/** No event marks midnight, when today's total starts again on a phone that stays open. */
const REFETCH_INTERVAL_MS = 300_000;

function getQueryOptions(query: EarningsQuery): FetchQueryOptions<EarningsSummary> {
  return { queryKey: ['earnings', 'summary', query], queryFn: () => getEarnings(query) };
}

export function useEarnings(query: EarningsQuery): UseQueryResult<EarningsSummary> {
  return useQuery({ ...getQueryOptions(query), refetchInterval: REFETCH_INTERVAL_MS });
}

/** Loads the summary again, or joins a load that is under way. Rejects on failure. */
export function refreshEarnings(query: EarningsQuery): Promise<EarningsSummary> {
  return queryClient.fetchQuery(getQueryOptions(query));
}
