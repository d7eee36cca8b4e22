import { unzipSync, zipSync } from 'fflate';
import noop from 'lodash/noop';

import type {
  ArchiveEntry,
  Archiver,
  ArchiveRequest,
  ExtractionRequest,
  ProgressListener,
} from '@/services/Archiver';

import type { FakeFileStore } from './FakeFileStore';

/** Reads and writes real zip files, in memory. */
export class FakeArchiver implements Archiver {
  private readonly fileStore: FakeFileStore;
  private resumption = Promise.resolve();
  private resolveResumption: () => void = noop;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  /** While paused, an operation that reports progress waits at one half. */
  setPaused(isPaused: boolean): void {
    this.resolveResumption();
    if (isPaused) this.resumption = new Promise((resolve) => (this.resolveResumption = resolve));
  }

  async createArchive({
    archiveName,
    file,
    directory,
    onProgress,
  }: ArchiveRequest): Promise<string> {
    const files = Object.fromEntries([
      [file.name, file.bytes],
      ...this.fileStore.listFiles(directory),
    ]);
    await this.reportProgress(onProgress, 0.5);
    if (this.fileStore.getAvailableByteCount() === 0) throw new Error(`ENOSPC: ${archiveName}`);
    const bytes = zipSync(files, { level: 0 });
    await this.reportProgress(onProgress, 1);
    return this.fileStore.createTemporaryFile(bytes, 'exportedArchive', archiveName);
  }

  async listEntries(archiveUri: string): Promise<ArchiveEntry[]> {
    const entries: ArchiveEntry[] = [];
    unzipSync(await this.fileStore.readUri(archiveUri), {
      filter({ name, originalSize }) {
        entries.push({ path: name, size: originalSize, isEncrypted: false });
        return false;
      },
    });
    return entries;
  }

  async extractEntry(request: ExtractionRequest): Promise<void> {
    const { archiveUri, entryPath, outputDirectory, onProgress } = request;
    const entries = Object.entries(
      unzipSync(await this.fileStore.readUri(archiveUri), {
        filter: ({ name }) => name === entryPath || name.startsWith(`${entryPath}/`),
      }),
    );
    if (entries.length === 0) throw new Error(`ERR_INVALID_ARGS: no entry matches ${entryPath}`);

    for (const [index, [path, bytes]] of entries.entries()) {
      if (path.split('/').includes('..')) throw new Error(`ERR_UNSAFE_PATH: ${path}`);
      if (!path.endsWith('/')) await this.fileStore.writeFile(`${outputDirectory}/${path}`, bytes);
      if (onProgress) await this.reportProgress(onProgress, (index + 1) / entries.length);
    }
  }

  private async reportProgress(onProgress: ProgressListener, progress: number): Promise<void> {
    onProgress(progress);
    if (progress >= 0.5) await this.resumption;
  }
}
