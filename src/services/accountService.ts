import type { Schemas } from './apiTypes';
import { buildServerUrl, httpClient } from './httpClient';

type DeletionPreview = Schemas['DeletionPreview'];
export type PublicPage = 'terms' | 'privacy' | 'delete-account';

export async function fetchDeletionPreview(signal: AbortSignal): Promise<DeletionPreview> {
  const response = await httpClient.get<DeletionPreview>('/me/deletion-preview', { signal });
  return response.data;
}

export async function deleteAccount(deletionToken: string): Promise<void> {
  await httpClient.delete('/me', { headers: { Authorization: `Bearer ${deletionToken}` } });
}

export function buildPublicPageUrl(page: PublicPage, language: string): string {
  return buildServerUrl(`/${page}?lang=${language}`);
}
