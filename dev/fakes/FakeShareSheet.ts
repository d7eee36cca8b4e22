import type { ShareResult, ShareSheet } from '@/services/ShareSheet';

import type { FakeFileStore } from './FakeFileStore';

export interface SharedFile {
  name: string;
  bytes: Uint8Array;
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  /** True behaves as iOS does, and false as Android does. */
  canDeleteFile = true;
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  async shareArchive(uri: string): Promise<ShareResult> {
    const name = uri.slice(uri.lastIndexOf('/') + 1);
    this.deliverFile({ name, bytes: await this.fileStore.readUri(uri) });
    return { canDeleteFile: this.canDeleteFile };
  }

  protected deliverFile(file: SharedFile): void {
    this.sharedFiles.push(file);
  }
}
