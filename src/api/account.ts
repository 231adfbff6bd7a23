import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';
import { uploadImage, type LocalImage } from './upload';

export async function getAccount(): Promise<ResponseBody<'getAccount'>> {
  return (await apiClient.get('/me')).data;
}

export async function setUpProfile(
  body: RequestBody<'setUpProfile'>,
): Promise<ResponseBody<'setUpProfile'>> {
  return (await apiClient.post('/me/profile', body)).data;
}

export function setProfilePhoto(image: LocalImage): Promise<ResponseBody<'setProfilePhoto'>> {
  return uploadImage('/me/photo', image);
}
