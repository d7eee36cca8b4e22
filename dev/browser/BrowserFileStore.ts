import { del, entries, set } from 'idb-keyval';
import memoize from 'lodash/memoize';

import { FakeFileStore } from '../fakes/FakeFileStore';

/** An undecodable image, which fails to load as a missing file does on a phone. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,AAAA';

const getObjectUrl = memoize((bytes: Uint8Array) =>
  URL.createObjectURL(new Blob([bytes.slice()], { type: 'image/jpeg' })),
);

/** Gives files URIs that a browser can load and, after `loadPersistedFiles`, keeps them in IndexedDB. */
export class BrowserFileStore extends FakeFileStore {
  private isPersistent = false;

  async loadPersistedFiles(): Promise<void> {
    for (const [path, bytes] of await entries<string, Uint8Array>()) this.files.set(path, bytes);
    this.isPersistent = true;
  }

  override getUri(path: string): string {
    const bytes = this.files.get(path);
    return bytes ? getObjectUrl(bytes) : MISSING_FILE_URI;
  }

  override async readUri(uri: string): Promise<Uint8Array> {
    if (uri.startsWith('file:')) return super.readUri(uri);
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }

  override async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await super.writeFile(path, bytes);
    if (this.isPersistent) await set(path, bytes);
  }

  override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    if (this.isPersistent) await del(path);
  }
}
