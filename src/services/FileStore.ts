/** The app's private files. Each `path` is relative to the document directory. */
export interface FileStore {
  getUri(path: string): string;
  /** Moves the temporary file at `sourceUri` to `path`, creating parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes a temporary file that the camera, picker or image processor wrote, if it exists. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes the file at `path`, if it exists. */
  deleteFile(path: string): Promise<void>;
}
