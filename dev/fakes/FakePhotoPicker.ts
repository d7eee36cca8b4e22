import type { PhotoPicker } from '@/services/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  selectedUri: string | null = null;
  pendingUri: string | null = null;

  pickPhoto(): Promise<string | null> {
    return Promise.resolve(this.selectedUri);
  }

  getPendingPhoto(): Promise<string | null> {
    return Promise.resolve(this.pendingUri);
  }
}
