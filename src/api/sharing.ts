import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export async function getShareLink(tripId: string): Promise<ResponseBody<'getShareLink'>> {
  return (await apiClient.get(`/trips/${tripId}/share-link`)).data;
}

export async function createShareLink(tripId: string): Promise<ResponseBody<'createShareLink'>> {
  return (await apiClient.post(`/trips/${tripId}/share-link`)).data;
}

export async function stopSharing(tripId: string): Promise<void> {
  await apiClient.delete(`/trips/${tripId}/share-link`);
}

export async function putPassengerPosition(
  tripId: string,
  body: RequestBody<'putPassengerPosition'>,
): Promise<void> {
  await apiClient.put(`/trips/${tripId}/passenger-position`, body);
}
