import type { FilesAdapter } from './FilesAdapter';

export const nativeFilesAdapter: FilesAdapter = {};
