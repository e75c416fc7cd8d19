import type { FilesAdapter } from '@/adapters/files/FilesAdapter';
import { pickFiles, requestCameraPermission, resizePhoto } from '@/adapters/files/pickers';

function openStorage(): Promise<Cache> {
  return caches.open('dvorik.uploads');
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Stands in for the phone's file system with the browser's Cache Storage. */
export const previewFilesAdapter: FilesAdapter = {
  requestCameraPermission,
  pickFiles,
  resizePhoto,
  getSize: async (uri) => (await readBlob(uri)).size,

  async storeFile(uri, key) {
    await (await openStorage()).put(`/${key}`, new Response(await readBlob(uri)));
  },

  async getStoredUri(key) {
    const response = await (await openStorage()).match(`/${key}`);
    return URL.createObjectURL((await response?.blob()) ?? new Blob());
  },

  async deleteStoredFilesExcept(keys) {
    const storage = await openStorage();
    const requests = await storage.keys();
    const obsoleteRequests = requests.filter(({ url }) => !keys.some((key) => url.endsWith(key)));
    await Promise.all(obsoleteRequests.map((request) => storage.delete(request)));
  },

  async appendToForm(form, fieldName, { uri, name }) {
    form.append(fieldName, await readBlob(uri), name);
  },
};
