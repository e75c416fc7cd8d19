import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { useFilePicker } from './useFilePicker';

import { useAdapters } from '@/adapters/Adapters';
import type { FileSource } from '@/adapters/files/FilesAdapter';
import { createUpload, type UploadPurpose } from '@/services/uploadService';
import { getUploadIds, isUploaded, type UploadFile } from '@/utils/uploadFile';

export type UploadItem = {
  file: UploadFile;
  /** A `waiting` file is sent when the connection returns. */
  status: 'waiting' | 'uploading' | 'failed' | 'uploaded';
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  retry: () => void;
  remove: () => void;
};

type UploadsOptions = {
  purpose: UploadPurpose;
  limit: number;
  files: UploadFile[];
  setFiles: (update: (files: UploadFile[]) => UploadFile[]) => void;
  onUploaded?: (uploadId: string) => void;
};

export type Uploads = ReturnType<typeof useUploads>;

function getStatus(
  file: UploadFile,
  query: { isPaused: boolean; isFetching: boolean; isError: boolean }
): UploadItem['status'] {
  if (isUploaded(file)) {
    return 'uploaded';
  }
  if (query.isPaused) {
    return 'waiting';
  }
  return query.isError && !query.isFetching ? 'failed' : 'uploading';
}

/** Picks files and uploads each one that has no `uploadId`. The caller stores `files`. */
export function useUploads({ purpose, limit, files, setFiles, onUploaded }: UploadsOptions) {
  const { files: adapter } = useAdapters();
  const [progressByKey, setProgressByKey] = useState<Record<string, number>>({});
  const picker = useFilePicker(purpose, (file) => setFiles((current) => [...current, file]));

  async function sendFile({ key, name, mime }: UploadFile, signal: AbortSignal) {
    const onProgress = (progress: number) =>
      setProgressByKey((current) => ({ ...current, [key]: progress }));
    const form = new FormData();
    form.append('purpose', purpose);
    await adapter.appendToForm(form, 'file', { uri: await adapter.getStoredUri(key), name, mime });
    onProgress(0);
    const { id: uploadId } = await createUpload(form, { signal, onProgress });
    setFiles((current) => current.map((file) => (file.key === key ? { ...file, uploadId } : file)));
    onUploaded?.(uploadId);
    return uploadId;
  }

  // As a query, an upload waits while offline, restarts on reconnect and is aborted on removal.
  const queries = useQueries({
    queries: files.map((file) => ({
      queryKey: ['uploads', file.key],
      queryFn: ({ signal }: { signal: AbortSignal }) => sendFile(file, signal),
      enabled: !isUploaded(file),
      staleTime: 0,
      gcTime: 0,
      retry: false,
      refetchOnWindowFocus: false,
    })),
  });

  const items = queries.map((query, index): UploadItem => {
    const file = files[index]!;
    return {
      file,
      status: getStatus(file, query),
      progress: progressByKey[file.key] ?? 0,
      error: query.error,
      retry: () => void query.refetch(),
      remove: () => setFiles((current) => current.filter(({ key }) => key !== file.key)),
    };
  });

  return {
    ...picker,
    items,
    uploadIds: getUploadIds(files),
    isComplete: !picker.isPicking && files.every(isUploaded),
    isFull: files.length >= limit,
    pickFiles: (source: FileSource) => void picker.pickFiles(source, limit - files.length),
    clear: () => setFiles(() => []),
  };
}

/** `useUploads` for files that last as long as the calling component. */
export function useTemporaryUploads(options: Omit<UploadsOptions, 'files' | 'setFiles'>): Uploads {
  const [files, setFiles] = useState<UploadFile[]>([]);
  return useUploads({ ...options, files, setFiles });
}
