export type FilesAdapter = Record<string, never>;
