import { Directory, File, Paths } from 'expo-file-system';

import type { OfflinePhotosAdapter } from './OfflinePhotosAdapter';

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeOfflinePhotosAdapter: OfflinePhotosAdapter = {
  async listUris() {
    const files = openPhotoDirectory().list();
    return Object.fromEntries(files.map(({ name, uri }) => [name, uri]));
  },

  async downloadPhoto({ id, url }) {
    // On Android, an interrupted download leaves a partial file at its destination.
    const download = new File(Paths.cache, id);
    await File.downloadFileAsync(url, download, { idempotent: true });
    const copy = new File(openPhotoDirectory(), id);
    await download.move(copy);
    return copy.uri;
  },

  deletePhoto: async (photoId) => new File(openPhotoDirectory(), photoId).delete(),
};
