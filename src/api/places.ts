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

export async function getPlaceShortcuts(): Promise<ResponseBody<'getPlaceShortcuts'>> {
  return (await apiClient.get('/places/shortcuts')).data;
}

export async function savePlace(
  body: RequestBody<'savePlace'>,
): Promise<ResponseBody<'savePlace'>> {
  return (await apiClient.post('/places/saved', body)).data;
}

export async function deleteSavedPlace(placeId: string): Promise<ResponseBody<'deleteSavedPlace'>> {
  return (await apiClient.delete(`/places/saved/${placeId}`)).data;
}

export async function getNearbyCars(location: Coordinates): Promise<ResponseBody<'getNearbyCars'>> {
  return (await apiClient.get('/nearby/cars', { params: location })).data;
}

export async function checkWomenDrivers(
  location: Coordinates,
): Promise<ResponseBody<'checkWomenDrivers'>> {
  return (await apiClient.get('/nearby/women-drivers', { params: location })).data;
}
