import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEarnings, type EarningsQuery, type EarningsSummary } from '../api/earnings';

/** No event marks midnight, when today's total starts again on a phone that stays open. */
const REFETCH_INTERVAL_MS = 300_000;

export function useEarnings(query: EarningsQuery): UseQueryResult<EarningsSummary> {
  return useQuery({
    queryKey: ['earnings', 'summary', query],
    queryFn: () => getEarnings(query),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
