import { apiClient } from './client';
import type { ResponseBody } from './types';

export async function createRelayCredentials(
  tripId: string,
): Promise<ResponseBody<'createRelayCredentials'>> {
  return (await apiClient.post(`/trips/${tripId}/relay-credentials`)).data;
}
