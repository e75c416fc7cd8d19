import { usePreviewUrl } from './usePreviewUrl';

import { buildDocumentSource } from '@/services/uploadService';
import type { UploadFile } from '@/utils/uploadFile';

/** The full-size image of a document, or `null` for a PDF. The phone's copy needs no connection. */
export function useDocumentImage(file: UploadFile) {
  const storedUrl = usePreviewUrl(file);

  if (file.remote && file.uploadId && file.mime.startsWith('image/')) {
    return buildDocumentSource(file.uploadId);
  }
  return storedUrl ? { url: storedUrl } : null;
}
