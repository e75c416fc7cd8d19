import type { OfflinePhotosAdapter } from '@/adapters/offlinePhotos/OfflinePhotosAdapter';

function openStorage(): Promise<Cache> {
  return caches.open('dvorik.photos');
}

async function createPhotoUri(photoId: string): Promise<string> {
  const response = await (await openStorage()).match(`/${photoId}`);
  return URL.createObjectURL((await response?.blob()) ?? new Blob());
}

/** Stands in for the phone's file system with the browser's Cache Storage. */
export const previewOfflinePhotosAdapter: OfflinePhotosAdapter = {
  async listUris() {
    const requests = await (await openStorage()).keys();
    const photoIds = requests.map(({ url }) => new URL(url).pathname.slice(1));
    return Object.fromEntries(
      await Promise.all(photoIds.map(async (id) => [id, await createPhotoUri(id)]))
    );
  },

  async downloadPhoto({ id, url }) {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`GET ${url} returned status=${response.status}.`);
    }
    await (await openStorage()).put(`/${id}`, response);
    return createPhotoUri(id);
  },

  async deletePhoto(photoId) {
    await (await openStorage()).delete(`/${photoId}`);
  },
};
