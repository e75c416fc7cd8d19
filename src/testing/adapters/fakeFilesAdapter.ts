export const fakeFilesAdapter = {};
