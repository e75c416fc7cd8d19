import type { FilesAdapter } from '@/adapters/files/FilesAdapter';

export const previewFilesAdapter: FilesAdapter = {};
