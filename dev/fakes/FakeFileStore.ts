import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { DirectoryInfo, FileStore, TemporaryFileKind } from '@/services/FileStore';

/** Holds files in memory. */
export class FakeFileStore implements FileStore {
  /** Keyed by path. */
  readonly files = new Map<string, Uint8Array>();
  /** Keyed by URI. */
  readonly temporaryFiles = new Map<string, Uint8Array>();
  documentDirectoryUri = 'file:///documents/';
  availableByteCount = 64e9;
  private isDiskFull = false;
  private temporaryFileCount = 0;

  setDiskFull(isDiskFull: boolean): void {
    this.isDiskFull = isDiskFull;
  }

  /** Returns the URI of the new file. */
  createTemporaryFile(
    bytes: Uint8Array,
    kind: TemporaryFileKind = 'sourcePhoto',
    fileName?: string,
  ): string {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${kind}/${fileName ?? this.temporaryFileCount}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  readUri(uri: string): Promise<Uint8Array> {
    const bytes = this.temporaryFiles.get(uri);
    return bytes
      ? Promise.resolve(bytes)
      : this.readFile(uri.replace(this.documentDirectoryUri, ''));
  }

  writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) return Promise.reject(new Error(`ENOSPC: cannot write ${path}`));
    this.files.set(path, bytes);
    return Promise.resolve();
  }

  /** Returns the files at any depth in `directory`, each with its path relative to it. */
  listFiles(directory: string): [string, Uint8Array][] {
    const prefix = directory === '' ? '' : `${directory}/`;
    return [...this.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, bytes]) => [path.slice(prefix.length), bytes]);
  }

  getUri(path: string): string {
    return this.documentDirectoryUri + path;
  }

  getAvailableByteCount(): number {
    return this.isDiskFull ? 0 : this.availableByteCount;
  }

  getDirectoryInfo(path: string): Promise<DirectoryInfo> {
    const files = this.listFiles(path);
    return Promise.resolve({
      childNames: uniq(files.map(([relativePath]) => relativePath.replace(/\/.*/, ''))),
      byteCount: sumBy(files, ([, bytes]) => bytes.length),
    });
  }

  readFile(path: string): Promise<Uint8Array> {
    const bytes = this.files.get(path);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`ENOENT: ${path}`));
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeFile(path, await this.readUri(sourceUri));
    await this.deleteTemporaryFile(sourceUri);
  }

  async moveDirectory(path: string, parentPath: string): Promise<void> {
    const name = path.slice(path.lastIndexOf('/') + 1);
    for (const [relativePath, bytes] of this.listFiles(path)) {
      await this.writeFile(`${parentPath}/${name}/${relativePath}`, bytes);
    }
    await this.deleteFile(path);
  }

  deleteTemporaryFile(uri: string): Promise<void> {
    this.temporaryFiles.delete(uri);
    return Promise.resolve();
  }

  clearTemporaryFiles(kinds: readonly TemporaryFileKind[]): Promise<void> {
    for (const uri of this.temporaryFiles.keys()) {
      if (kinds.some((kind) => uri.includes(`/${kind}/`))) this.temporaryFiles.delete(uri);
    }
    return Promise.resolve();
  }

  async deleteFile(path: string): Promise<void> {
    if (this.files.delete(path)) return;
    for (const [relativePath] of this.listFiles(path)) {
      await this.deleteFile(`${path}/${relativePath}`);
    }
  }

  excludeFromCloudBackup(): Promise<void> {
    return Promise.resolve();
  }
}
