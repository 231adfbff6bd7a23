import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export async function checkEligibility(): Promise<ResponseBody<'checkEligibility'>> {
  return (await apiClient.get('/driver/eligibility')).data;
}

export async function setOnline(
  body: RequestBody<'setOnline'>,
): Promise<ResponseBody<'setOnline'>> {
  return (await apiClient.put('/driver/online', body)).data;
}

export async function updateDriverPreferences(
  body: RequestBody<'updateDriverPreferences'>,
): Promise<ResponseBody<'updateDriverPreferences'>> {
  return (await apiClient.patch('/driver/preferences', body)).data;
}

export async function acceptOffer(offerId: string): Promise<ResponseBody<'acceptOffer'>> {
  return (await apiClient.post(`/offers/${offerId}/accept`)).data;
}

export async function declineOffer(offerId: string): Promise<ResponseBody<'declineOffer'>> {
  return (await apiClient.post(`/offers/${offerId}/decline`)).data;
}

export async function postIdlePing(
  body: RequestBody<'postIdlePing'>,
): Promise<ResponseBody<'postIdlePing'>> {
  return (await apiClient.post('/driver/location', body)).data;
}

export async function postTripPings(
  tripId: string,
  body: RequestBody<'postTripPings'>,
): Promise<ResponseBody<'postTripPings'>> {
  return (await apiClient.post(`/trips/${tripId}/pings`, body)).data;
}

export async function postTransition(
  tripId: string,
  body: RequestBody<'postTransition'>,
): Promise<ResponseBody<'postTransition'>> {
  return (await apiClient.post(`/trips/${tripId}/transitions`, body)).data;
}

export async function recordPayment(
  tripId: string,
  body: RequestBody<'recordPayment'>,
): Promise<ResponseBody<'recordPayment'>> {
  return (await apiClient.post(`/trips/${tripId}/payment`, body)).data;
}
