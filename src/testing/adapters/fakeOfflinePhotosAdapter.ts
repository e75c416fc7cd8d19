const urisById = new Map();

afterEach(() => urisById.clear());

export const fakeOfflinePhotosAdapter = {
  listUris: async () => Object.fromEntries(urisById),
  downloadPhoto: jest.fn(async ({ id }) => urisById.set(id, `file:///photos/${id}`).get(id)),
  deletePhoto: async (photoId) => void urisById.delete(photoId),
};
