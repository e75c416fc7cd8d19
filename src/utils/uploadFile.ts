/** A file of a form. It is plain data, so a draft can persist it. */
export type UploadFile = {
  /** Identifies the file in its form, and names its copy in the files adapter's storage. */
  key: string;
  name: string;
  mime: string;
  /** `null` until the server has the file. */
  uploadId: string | null;
  /** Present for a file that came from the server and has no copy on the phone. */
  remote?: { thumbnailUrl: string | null };
};

export function getUploadIds(files: UploadFile[]): string[] {
  return files.flatMap(({ uploadId }) => uploadId ?? []);
}

export function isUploaded(file: UploadFile): boolean {
  return file.uploadId !== null;
}
