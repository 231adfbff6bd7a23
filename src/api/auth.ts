import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export async function requestCode(
  body: RequestBody<'requestCode'>,
): Promise<ResponseBody<'requestCode'>> {
  return (await apiClient.post('/auth/request-code', body)).data;
}

export async function verifyCode(
  body: RequestBody<'verifyCode'>,
): Promise<ResponseBody<'verifyCode'>> {
  return (await apiClient.post('/auth/verify', body)).data;
}

export async function signOut(): Promise<ResponseBody<'signOut'>> {
  return (await apiClient.post('/auth/sign-out')).data;
}
