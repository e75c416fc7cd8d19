import { Directory, File, Paths } from 'expo-file-system';

import type { FilesAdapter } from './FilesAdapter';
import { pickFiles, requestCameraPermission, resizePhoto } from './pickers';

/** Pickers write to the cache directory, which the system may empty at any time. */
function openStorageDirectory(): Directory {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFilesAdapter: FilesAdapter = {
  requestCameraPermission,
  pickFiles,
  resizePhoto,
  getSize: async (uri) => new File(uri).size,
  storeFile: (uri, key) => new File(uri).copy(new File(openStorageDirectory(), key)),
  getStoredUri: async (key) => new File(openStorageDirectory(), key).uri,

  async deleteStoredFilesExcept(keys) {
    const entries = openStorageDirectory().list();
    entries.filter(({ name }) => !keys.includes(name)).forEach((entry) => entry.delete());
  },

  async appendToForm(form, fieldName, { uri, name, mime }) {
    // React Native's FormData streams a file from this object; the DOM types know only Blob.
    form.append(fieldName, { uri, name, type: mime } as unknown as Blob);
  },
};
