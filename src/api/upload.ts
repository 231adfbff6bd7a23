import { apiClient } from './client';

/** A photo of several megabytes needs longer than other calls on mobile data. */
const UPLOAD_TIMEOUT_MS = 60_000;

export interface LocalImage {
  uri: string;
  /** The image as a `Blob`, where the picker provides one. */
  file?: Blob;
}

export async function uploadImage<Response>(path: string, image: LocalImage): Promise<Response> {
  const form = new FormData();
  // React Native's FormData takes a file reference, which the DOM's types do not describe.
  form.append(
    'file',
    image.file ?? ({ uri: image.uri, name: 'image.jpg', type: 'image/jpeg' } as unknown as Blob),
  );
  return (await apiClient.put<Response>(path, form, { timeout: UPLOAD_TIMEOUT_MS })).data;
}
