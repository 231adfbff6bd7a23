import { apiClient } from './client';
import type { RequestBody, ResponseBody, Schemas } from './types';

export type AuditEntry = Schemas['AuditEntry'];
export type OperatorSettings = Schemas['OperatorSettings'];
export type Person = Schemas['Person'];
export type PersonSummary = Schemas['PersonSummary'];
export type SupportReport = Schemas['SupportReport'];
export type SupportTrip = Schemas['SupportTrip'];
export type SupportTripFilter = Schemas['SupportTripFilter'];
export type SupportTripSummary = Schemas['SupportTripSummary'];

export async function getQueueCounts(): Promise<ResponseBody<'getQueueCounts'>> {
  return (await apiClient.get('/support/queues')).data;
}

export async function listReportQueue(
  status: SupportReport['status'],
  cursor?: string,
): Promise<ResponseBody<'listReportQueue'>> {
  return (await apiClient.get('/support/reports', { params: { status, cursor } })).data;
}

export async function getSupportReport(
  reportId: string,
): Promise<ResponseBody<'getSupportReport'>> {
  return (await apiClient.get(`/support/reports/${reportId}`)).data;
}

export async function resolveReport(
  reportId: string,
  body: RequestBody<'resolveReport'>,
): Promise<ResponseBody<'resolveReport'>> {
  return (await apiClient.post(`/support/reports/${reportId}/resolve`, body)).data;
}

export async function listApplications(cursor?: string): Promise<ResponseBody<'listApplications'>> {
  return (await apiClient.get('/support/applications', { params: { cursor } })).data;
}

export async function decideApplication(
  driverId: string,
  body: RequestBody<'decideApplication'>,
): Promise<ResponseBody<'decideApplication'>> {
  return (await apiClient.post(`/support/applications/${driverId}/decision`, body)).data;
}

export async function searchPeople(
  search: string,
  cursor?: string,
): Promise<ResponseBody<'searchPeople'>> {
  return (await apiClient.get('/support/people', { params: { search, cursor } })).data;
}

export async function getPerson(personId: string): Promise<ResponseBody<'getPerson'>> {
  return (await apiClient.get(`/support/people/${personId}`)).data;
}

export async function suspendPerson(
  personId: string,
  body: RequestBody<'suspendPerson'>,
): Promise<ResponseBody<'suspendPerson'>> {
  return (await apiClient.post(`/support/people/${personId}/suspend`, body)).data;
}

export async function reinstatePerson(personId: string): Promise<ResponseBody<'reinstatePerson'>> {
  return (await apiClient.post(`/support/people/${personId}/reinstate`)).data;
}

export async function changeGender(
  personId: string,
  body: RequestBody<'changeGender'>,
): Promise<ResponseBody<'changeGender'>> {
  return (await apiClient.put(`/support/people/${personId}/gender`, body)).data;
}

export async function listPersonTrips(
  personId: string,
  cursor?: string,
): Promise<ResponseBody<'listPersonTrips'>> {
  return (await apiClient.get(`/support/people/${personId}/trips`, { params: { cursor } })).data;
}

export async function listAuditEntries(
  personId: string | undefined,
  cursor?: string,
): Promise<ResponseBody<'listAuditEntries'>> {
  return (await apiClient.get('/support/audit-entries', { params: { personId, cursor } })).data;
}

export async function listSupportTrips(
  filter: SupportTripFilter,
  cursor?: string,
): Promise<ResponseBody<'listSupportTrips'>> {
  return (await apiClient.get('/support/trips', { params: { filter, cursor } })).data;
}

export async function getSupportTrip(tripId: string): Promise<ResponseBody<'getSupportTrip'>> {
  return (await apiClient.get(`/support/trips/${tripId}`)).data;
}

export async function closeTrip(
  tripId: string,
  body: RequestBody<'closeTrip'>,
): Promise<ResponseBody<'closeTrip'>> {
  return (await apiClient.post(`/support/trips/${tripId}/close`, body)).data;
}

export async function voidTripFare(
  tripId: string,
  body: RequestBody<'voidTripFare'>,
): Promise<ResponseBody<'voidTripFare'>> {
  return (await apiClient.post(`/support/trips/${tripId}/void-fare`, body)).data;
}

export async function getOperations(): Promise<ResponseBody<'getOperations'>> {
  return (await apiClient.get('/support/operations')).data;
}

export async function listOnlineDrivers(
  cursor?: string,
): Promise<ResponseBody<'listOnlineDrivers'>> {
  return (await apiClient.get('/support/online-drivers', { params: { cursor } })).data;
}

export async function getOperatorSettings(): Promise<ResponseBody<'getOperatorSettings'>> {
  return (await apiClient.get('/support/settings')).data;
}

export async function updateOperatorSettings(
  body: RequestBody<'updateOperatorSettings'>,
): Promise<ResponseBody<'updateOperatorSettings'>> {
  return (await apiClient.patch('/support/settings', body)).data;
}
