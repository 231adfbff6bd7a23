import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export async function getLiveState(knownTripId?: string): Promise<ResponseBody<'getLiveState'>> {
  return (await apiClient.get('/me/live', { params: { knownTripId } })).data;
}

export async function listTrips(cursor?: string): Promise<ResponseBody<'listTrips'>> {
  return (await apiClient.get('/trips', { params: { cursor } })).data;
}

export async function getTrip(tripId: string): Promise<ResponseBody<'getTrip'>> {
  return (await apiClient.get(`/trips/${tripId}`)).data;
}

export async function requestTrip(
  body: RequestBody<'requestTrip'>,
): Promise<ResponseBody<'requestTrip'>> {
  return (await apiClient.post('/trips', body)).data;
}

export async function rebookTrip(
  tripId: string,
  body: RequestBody<'rebookTrip'>,
): Promise<ResponseBody<'rebookTrip'>> {
  return (await apiClient.post(`/trips/${tripId}/rebook`, body)).data;
}

export async function cancelTrip(tripId: string): Promise<ResponseBody<'cancelTrip'>> {
  return (await apiClient.post(`/trips/${tripId}/cancel`)).data;
}

export async function waiveStartPin(tripId: string): Promise<ResponseBody<'waiveStartPin'>> {
  return (await apiClient.delete(`/trips/${tripId}/start-pin`)).data;
}

export async function estimateNewDestination(
  tripId: string,
  body: RequestBody<'estimateNewDestination'>,
): Promise<ResponseBody<'estimateNewDestination'>> {
  return (await apiClient.post(`/trips/${tripId}/destination-estimate`, body)).data;
}

export async function changeDestination(
  tripId: string,
  body: RequestBody<'changeDestination'>,
): Promise<ResponseBody<'changeDestination'>> {
  return (await apiClient.put(`/trips/${tripId}/destination`, body)).data;
}
