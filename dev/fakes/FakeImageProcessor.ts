import { ImageDecodeError } from '@/services/ImageDecodeError';
import type { EncodeOptions, ImageProcessor } from '@/services/ImageProcessor';

import type { FakeFileStore } from './FakeFileStore';

/** Copies the source bytes and records the options of each call. An empty file is undecodable. */
export class FakeImageProcessor implements ImageProcessor {
  readonly requestedOptions: EncodeOptions[] = [];
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  async encodeJpeg(sourceUri: string, options: EncodeOptions): Promise<string> {
    this.requestedOptions.push(options);
    const bytes = await this.fileStore.readUri(sourceUri);
    if (bytes.length === 0) throw new ImageDecodeError(sourceUri, 'file is empty');
    return this.fileStore.createTemporaryFile(bytes, 'encodedPhoto');
  }
}
