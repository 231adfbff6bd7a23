import { apiClient } from './client';
import type { RequestBody, ResponseBody, Schemas } from './types';
import { uploadImage, type LocalImage } from './upload';

export type Application = Schemas['Application'];
export type ApplicationDetails = Schemas['ApplicationDetails'];
export type DocumentKind = Schemas['DocumentKind'];

export async function getOwnApplication(): Promise<ResponseBody<'getOwnApplication'>> {
  return (await apiClient.get('/driver/application')).data;
}

export async function submitApplication(
  body: RequestBody<'submitApplication'>,
): Promise<ResponseBody<'submitApplication'>> {
  return (await apiClient.put('/driver/application', body)).data;
}

export function uploadDraftDocument(
  kind: DocumentKind,
  image: LocalImage,
): Promise<ResponseBody<'uploadDraftDocument'>> {
  return uploadImage(`/driver/application/drafts/${kind}`, image);
}

export async function discardDraftDocuments(): Promise<ResponseBody<'discardDraftDocuments'>> {
  return (await apiClient.delete('/driver/application/drafts')).data;
}
