export type FileSource = 'camera' | 'gallery' | 'files';

export type PickedFile = { uri: string; name: string; mime: string };

export type FilesAdapter = {
  requestCameraPermission: () => Promise<boolean>;
  /** Resolves to no files when the user cancels. Not every picker enforces `limit`. */
  pickFiles: (source: FileSource, limit: number) => Promise<PickedFile[]>;
  /** Rejects when the image cannot be decoded. */
  resizePhoto: (photo: PickedFile, maxSide: number) => Promise<PickedFile>;
  /** In bytes; 0 for an unreadable file. */
  getSize: (uri: string) => Promise<number>;
  /** Copy a picked file to storage that outlasts a restart. */
  storeFile: (uri: string, key: string) => Promise<void>;
  /** The URI of a stored file changes when iOS updates the app, so persist only `key`. */
  getStoredUri: (key: string) => Promise<string>;
  deleteStoredFilesExcept: (keys: string[]) => Promise<void>;
  appendToForm: (form: FormData, fieldName: string, file: PickedFile) => Promise<void>;
};
