import { apiClient, getAbsoluteUrl } from './client';
import type { RequestBody, ResponseBody } from './types';
import { uploadImage, type LocalImage } from './upload';

/** An export holds every trip and image of the account. */
const EXPORT_TIMEOUT_MS = 60_000;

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

export async function updateAccount(
  body: RequestBody<'updateAccount'>,
): Promise<ResponseBody<'updateAccount'>> {
  return (await apiClient.patch('/me', body)).data;
}

export async function deleteAccount(): Promise<ResponseBody<'deleteAccount'>> {
  return (await apiClient.delete('/me')).data;
}

export async function exportAccount(): Promise<ResponseBody<'exportAccount'>> {
  return (await apiClient.get('/me/export', { timeout: EXPORT_TIMEOUT_MS })).data;
}

export function getPrivacyNoticeUrl(): string {
  return getAbsoluteUrl('/privacy-notice');
}
