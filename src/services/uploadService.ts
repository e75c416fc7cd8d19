import type { Schemas } from './apiTypes';
import { buildServerUrl, getAuthorizationHeader, httpClient } from './httpClient';

import { MINUTE_MS } from '@/utils/time';

export type UploadPurpose = Schemas['UploadInputRequest']['purpose'];

const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

type UploadOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** `form` holds `file` and `purpose`. Content-Type stays unset, so that it gets the boundary. */
export async function createUpload(
  form: FormData,
  { signal, onProgress }: UploadOptions
): Promise<Schemas['Upload']> {
  const response = await httpClient.post<Schemas['Upload']>('/media', form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

/** Return the request with which an image view loads one of the user's own documents. */
export function buildDocumentSource(uploadId: string): {
  url: string;
  headers: Record<string, string>;
} {
  return {
    url: buildServerUrl(`/media/${uploadId}`),
    headers: { Authorization: getAuthorizationHeader() ?? '' },
  };
}
