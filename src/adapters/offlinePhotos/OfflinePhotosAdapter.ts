/** Copies of photos that, unlike the image cache, the system never evicts. */
export type OfflinePhotosAdapter = {
  /** Resolve to the URI of each copy by photo ID. A URI is valid until the app restarts. */
  listUris: () => Promise<Record<string, string>>;
  /** Resolve to the URI of the new copy. A failed download leaves none. */
  downloadPhoto: (photo: { id: string; url: string }) => Promise<string>;
  deletePhoto: (photoId: string) => Promise<void>;
};
