import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { useServices } from '../services/AppServices';
import type { LocationService, TrackingPermission } from '../services/LocationService';

const QUERY_KEY = ['trackingPermission'];
const POLL_INTERVAL_MS = 5000;

type TrackingProblem = Exclude<TrackingPermission, 'granted' | 'undetermined'>;

/** Undefined until read. It is read again whenever the app resumes, as it does from Settings. */
export function useTrackingPermission(): TrackingPermission | undefined {
  const { location } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getTrackingPermission(),
    // Android's quick settings switch location on and off without pausing the app.
    refetchInterval: ({ state: { data } }) =>
      (data === 'granted' || data === 'services_off') && POLL_INTERVAL_MS,
  }).data;
}

export function getTrackingProblem(permission?: TrackingPermission): TrackingProblem | null {
  return !permission || permission === 'granted' || permission === 'undetermined'
    ? null
    : permission;
}

export function refreshTrackingPermission(location: LocationService): Promise<TrackingPermission> {
  return queryClient.fetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => location.getTrackingPermission(),
  });
}

export async function requestTrackingPermission(
  location: LocationService,
): Promise<TrackingPermission> {
  const permission = await location.requestTrackingPermission();
  // Closing the system prompt resumes the app, which may have started an older read.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData(QUERY_KEY, permission);
  return permission;
}
