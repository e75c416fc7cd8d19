import { useEffect } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import type { OfflinePhotosAdapter } from '@/adapters/offlinePhotos/OfflinePhotosAdapter';
import type { Pass } from '@/services/passService';
import { usePassPhotoStore, usePassStore } from '@/stores/passStore';
import { createSerialQueue } from '@/utils/serialQueue';

const enqueueTask = createSerialQueue();

async function syncPhotos(adapter: OfflinePhotosAdapter): Promise<void> {
  const storedUris = await adapter.listUris();
  const photos = usePassStore.getState().passes.flatMap((pass) => pass.photos);
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  usePassPhotoStore.setState(storedUris, true);

  const obsoleteIds = Object.keys(storedUris).filter((photoId) => !photosById.has(photoId));
  await Promise.all(obsoleteIds.map(adapter.deletePhoto));

  const missingPhotos = [...photosById.values()].filter(({ id }) => !(id in storedUris));
  // The next sync repeats a download that fails.
  await Promise.allSettled(
    missingPhotos.map(async (photo) =>
      usePassPhotoStore.setState({ [photo.id]: await adapter.downloadPhoto(photo) })
    )
  );
}

/** Keeps on the phone exactly the photos of the stored passes. */
export function usePassPhotoSync(): void {
  const { offlinePhotos } = useAdapters();

  useEffect(() => {
    const enqueueSync = () => enqueueTask(() => syncPhotos(offlinePhotos));
    enqueueSync();
    return usePassStore.subscribe(enqueueSync);
  }, [offlinePhotos]);
}

/** The photos of the space of a stored pass, each from the phone once it is downloaded. */
export function usePassPhotos(spaceId: string): Pass['photos'] {
  const pass = usePassStore(({ passes }) => passes.find((pass) => pass.spaceId === spaceId));
  const urisById = usePassPhotoStore();

  return (pass?.photos ?? []).map(({ id, url, thumbnailUrl }) => ({
    id,
    url: urisById[id] ?? url,
    thumbnailUrl: urisById[id] ?? thumbnailUrl,
  }));
}
