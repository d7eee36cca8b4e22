/** `sourcePhoto` comes from the camera or the gallery, and `encodedPhoto` from `ImageProcessor`. */
export const TEMPORARY_FILE_KINDS = [
  'sourcePhoto',
  'encodedPhoto',
  'pickedDocument',
  'exportedArchive',
] as const;

export type TemporaryFileKind = (typeof TEMPORARY_FILE_KINDS)[number];

export interface DirectoryInfo {
  /** The names of the files and directories directly inside. */
  childNames: string[];
  /** The total size, including subdirectories. */
  byteCount: number;
}

/** The app's private files. Each `path` is relative to one root in the document directory. */
export interface FileStore {
  getUri(path: string): string;
  getAvailableByteCount(): number;
  /** A directory that does not exist is reported as empty. */
  getDirectoryInfo(path: string): Promise<DirectoryInfo>;
  readFile(path: string): Promise<Uint8Array>;
  /** Moves the temporary file at `sourceUri` to `path`, creating parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Moves the directory at `path`, if it exists, into `parentPath`, which it creates. */
  moveDirectory(path: string, parentPath: string): Promise<void>;
  /** Deletes a temporary file that the camera, picker or image processor wrote, if it exists. */
  deleteTemporaryFile(uri: string): Promise<void>;
  clearTemporaryFiles(kinds: readonly TemporaryFileKind[]): Promise<void>;
  /** Deletes the file, or the directory with its contents, at `path`, if it exists. */
  deleteFile(path: string): Promise<void>;
  /** Keeps these files and the database out of the OS's cloud backup. */
  excludeFromCloudBackup(): Promise<void>;
}
