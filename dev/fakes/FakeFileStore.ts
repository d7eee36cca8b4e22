import type { FileStore } from '@/services/FileStore';

/** Holds files in memory. */
export class FakeFileStore implements FileStore {
  /** Keyed by path. */
  readonly files = new Map<string, Uint8Array>();
  /** Keyed by URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();
  documentDirectoryUri = 'file:///documents/';
  private isDiskFull = false;
  private temporaryFileCount = 0;

  setDiskFull(isDiskFull: boolean): void {
    this.isDiskFull = isDiskFull;
  }

  /** Returns the URI of the new file. */
  createTemporaryFile(bytes: Uint8Array): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  readUri(uri: string): Promise<Uint8Array> {
    const path = uri.replace(this.documentDirectoryUri, '');
    const bytes = this.temporaryFiles.get(uri) ?? this.files.get(path);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: ${uri}`));
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) return Promise.reject(new Error(`ENOSPC: cannot write ${path}`));
    this.files.set(path, bytes);
    return Promise.resolve();
  }

  getUri(path: string): string {
    return this.documentDirectoryUri + path;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeFile(path, await this.readUri(sourceUri));
    await this.deleteTemporaryFile(sourceUri);
  }

  deleteTemporaryFile(uri: string): Promise<void> {
    this.temporaryFiles.delete(uri);
    return Promise.resolve();
  }

  deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    return Promise.resolve();
  }
}
