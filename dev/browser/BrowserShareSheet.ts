import { FakeShareSheet, type SharedFile } from '../fakes/FakeShareSheet';

/** Delivers each shared file as a download. */
export class BrowserShareSheet extends FakeShareSheet {
  protected override deliverFile({ name, bytes }: SharedFile): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/zip' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  }
}
