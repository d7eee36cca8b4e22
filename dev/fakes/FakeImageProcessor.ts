import type { EncodeOptions, ImageProcessor } from '@/services/ImageProcessor';

import type { FakeFileStore } from './FakeFileStore';

/** Copies the source bytes unchanged and records the options of each call. */
export class FakeImageProcessor implements ImageProcessor {
  readonly requestedOptions: EncodeOptions[] = [];
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  async encodeJpeg(sourceUri: string, options: EncodeOptions): Promise<string> {
    this.requestedOptions.push(options);
    return this.fileStore.createTemporaryFile(await this.fileStore.readUri(sourceUri));
  }
}
