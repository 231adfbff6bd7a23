import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export async function getTripRatings(tripId: string): Promise<ResponseBody<'getTripRatings'>> {
  return (await apiClient.get(`/trips/${tripId}/ratings`)).data;
}

export async function rateTrip(
  tripId: string,
  body: RequestBody<'rateTrip'>,
): Promise<ResponseBody<'rateTrip'>> {
  return (await apiClient.post(`/trips/${tripId}/ratings`, body)).data;
}
