import type { DocumentPicker, PickedDocument } from '@/services/DocumentPicker';

import type { FakeFileStore } from './FakeFileStore';

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the user selects; null cancels. */
  selectedBytes: Uint8Array | null = null;
  private readonly fileStore: FakeFileStore;

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore;
  }

  createDocument(bytes: Uint8Array): PickedDocument {
    const uri = this.fileStore.createTemporaryFile(bytes, 'pickedDocument');
    return { uri, byteCount: bytes.length };
  }

  pickArchive(): Promise<PickedDocument | null> {
    return Promise.resolve(this.selectedBytes && this.createDocument(this.selectedBytes));
  }
}
