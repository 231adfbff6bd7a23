import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../api/queryClient';
import { getTripReports, type OwnReport } from '../../api/reports';
import type { ResponseBody } from '../../api/types';

type TripReports = ResponseBody<'getTripReports'>;

export function useTripReports(tripId: string): UseQueryResult<TripReports> {
  return useQuery({
    queryKey: ['reports', 'trip', tripId],
    queryFn: () => getTripReports(tripId),
  });
}

export function useHasOpenReport(tripId: string, source: OwnReport['source']): boolean {
  const reports = useTripReports(tripId).data?.reports ?? [];
  return reports.some((report) => report.source === source && report.status === 'open');
}

/** Shows a report that the server has just accepted, without waiting for a second request. */
export function cacheReport(report: OwnReport): void {
  queryClient.setQueryData<TripReports>(['reports', 'trip', report.tripId], (cached) => ({
    canReport: true,
    reports: [report, ...(cached?.reports ?? []).filter(({ id }) => id !== report.id)],
  }));
}
