import { apiClient } from './client';
import type { RequestBody, ResponseBody, Schemas } from './types';

export type OwnReport = Schemas['OwnReport'];

export async function listOwnReports(cursor?: string): Promise<ResponseBody<'listOwnReports'>> {
  return (await apiClient.get('/me/reports', { params: { cursor } })).data;
}

export async function getTripReports(tripId: string): Promise<ResponseBody<'getTripReports'>> {
  return (await apiClient.get(`/trips/${tripId}/reports`)).data;
}

export async function submitReport(
  tripId: string,
  body: RequestBody<'submitReport'>,
): Promise<ResponseBody<'submitReport'>> {
  return (await apiClient.post(`/trips/${tripId}/reports`, body)).data;
}

export async function alertSupport(tripId: string): Promise<ResponseBody<'alertSupport'>> {
  return (await apiClient.post(`/trips/${tripId}/safety-alert`)).data;
}

export async function reportStuckTrip(tripId: string): Promise<ResponseBody<'reportStuckTrip'>> {
  return (await apiClient.post(`/trips/${tripId}/stuck-report`)).data;
}
