import { apiClient } from './client';
import type { ResponseBody, Schemas } from './types';

export type EarningsPeriod = Schemas['EarningsPeriod'];
export type EarningsSummary = Schemas['EarningsSummary'];
export type EarningsTrip = Schemas['EarningsTrip'];

export interface EarningsQuery {
  period: EarningsPeriod;
  /** Any date in the period, as YYYY-MM-DD in the operator's time zone. The default is today. */
  date?: string;
}

export async function getEarnings(params: EarningsQuery): Promise<ResponseBody<'getEarnings'>> {
  return (await apiClient.get('/driver/earnings', { params })).data;
}

export async function listEarningsTrips(
  query: EarningsQuery,
  cursor?: string,
): Promise<ResponseBody<'listEarningsTrips'>> {
  return (await apiClient.get('/driver/earnings/trips', { params: { ...query, cursor } })).data;
}

export async function exportEarnings(
  date: string,
  language: string,
): Promise<ResponseBody<'exportEarnings'>> {
  return (await apiClient.get('/driver/earnings/export', { params: { date, language } })).data;
}
