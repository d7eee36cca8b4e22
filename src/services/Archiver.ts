/** `progress` is from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size in bytes, as the archive declares it. */
  size: number;
  isEncrypted: boolean;
}

export interface ArchiveRequest {
  archiveName: string;
  /** Stored at the archive's root. */
  file: { name: string; bytes: Uint8Array };
  /** A `FileStore` path. Its contents are stored at the archive's root. */
  directory: string;
  onProgress: ProgressListener;
}

export interface ExtractionRequest {
  archiveUri: string;
  /** A file, or a directory with its contents. It must match at least one entry. */
  entryPath: string;
  /** A `FileStore` path. Each entry keeps its full path inside it. */
  outputDirectory: string;
  onProgress?: ProgressListener;
}

/** Reads and writes zip files, one operation at a time, without loading them into JavaScript. */
export interface Archiver {
  /** Returns the URI of a temporary file of kind `exportedArchive`. */
  createArchive(request: ArchiveRequest): Promise<string>;
  /** Reads the central directory only. Rejects if the file is not a complete zip. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  extractEntry(request: ExtractionRequest): Promise<void>;
}
