import { apiClient } from './client';
import type { Coordinates, RequestBody, ResponseBody } from './types';

export async function searchPlaces(
  query: string,
  origin: Coordinates | null,
): Promise<ResponseBody<'searchPlaces'>> {
  return (await apiClient.get('/places/search', { params: { query, ...origin } })).data;
}

export async function reverseGeocode(
  location: Coordinates,
): Promise<ResponseBody<'reverseGeocode'>> {
  return (await apiClient.get('/places/reverse', { params: location })).data;
}

export async function createEstimate(
  body: RequestBody<'createEstimate'>,
): Promise<ResponseBody<'createEstimate'>> {
  return (await apiClient.post('/estimates', body)).data;
}
