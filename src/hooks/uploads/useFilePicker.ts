import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/Adapters';
import type { FileSource, PickedFile } from '@/adapters/files/FilesAdapter';
import type { UploadPurpose } from '@/services/uploadService';
import type { UploadFile } from '@/utils/uploadFile';

const MAX_PHOTO_SIDE = 2048;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Picks files, resizes photos, checks the size and keeps a copy of each file on the phone. */
export function useFilePicker(purpose: UploadPurpose, onPicked: (file: UploadFile) => void) {
  const { t } = useTranslation();
  const { files: adapter } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [pickErrors, setPickErrors] = useState<string[]>([]);
  const isDocument = purpose === 'spaceDocument';
  const maxMegabytes = isDocument ? 15 : 10;

  function addPickError(message: string) {
    setPickErrors((messages) => [...messages, message]);
  }

  async function prepareFile(pickedFile: PickedFile) {
    const { name } = pickedFile;
    try {
      const file = isDocument ? pickedFile : await adapter.resizePhoto(pickedFile, MAX_PHOTO_SIDE);
      if ((await adapter.getSize(file.uri)) > maxMegabytes * BYTES_PER_MEGABYTE) {
        addPickError(t('uploads.tooLarge', { name, maxMegabytes }));
        return;
      }
      const key = randomUUID();
      await adapter.storeFile(file.uri, key);
      onPicked({ key, name, mime: file.mime, uploadId: null });
    } catch {
      addPickError(t('uploads.unreadable', { name }));
    }
  }

  async function pickAndPrepareFiles(source: FileSource, limit: number) {
    const isDenied = source === 'camera' && !(await adapter.requestCameraPermission());
    setIsCameraDenied(isDenied);
    const pickedFiles = isDenied ? [] : await adapter.pickFiles(source, limit);
    if (pickedFiles.length > limit) {
      addPickError(t('uploads.overLimit', { count: pickedFiles.length - limit }));
    }
    // One at a time: a decoded 48-megapixel photo takes about 200 MB.
    for (const pickedFile of pickedFiles.slice(0, limit)) {
      await prepareFile(pickedFile);
    }
  }

  async function pickFiles(source: FileSource, limit: number) {
    setPickErrors([]);
    setIsPicking(true);
    await pickAndPrepareFiles(source, limit).catch(() => addPickError(t('uploads.pickerFailed')));
    setIsPicking(false);
  }

  return { pickFiles, isPicking, isCameraDenied, pickErrors };
}
