export function buildPickedFile(name = 'IMG_2041.jpg') {
  const mime = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  return { uri: `file:///cache/${name}`, name, mime };
}

/** Every picker returns one photo unless a test calls `pickFiles.mockResolvedValueOnce()`. */
export const fakeFilesAdapter = {
  requestCameraPermission: jest.fn(async () => true),
  pickFiles: jest.fn(async () => [buildPickedFile()]),
  resizePhoto: jest.fn(async (photo) => photo),
  getSize: jest.fn(async () => 1024),
  storeFile: jest.fn(async () => {}),
  getStoredUri: jest.fn(async (key) => `file:///documents/${key}`),
  deleteStoredFilesExcept: jest.fn(async () => {}),
  appendToForm: jest.fn(async (form, fieldName, file) => form.append(fieldName, file.name)),
};
