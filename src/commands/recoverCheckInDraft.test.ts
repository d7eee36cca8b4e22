import { createTestServices, type TestServices } from '@dev/testing/createTestServices';

import type { CheckInDraft } from '@/lib/checkIns/draft';

import { pickCheckInPhoto } from './pickCheckInPhoto';
import { recoverCheckInDraft } from './recoverCheckInDraft';

let services: TestServices;
let draft: CheckInDraft;

beforeEach(async () => {
  services = await createTestServices();
  const photoUri = services.fileStore.createTemporaryFile(new Uint8Array(1));
  draft = { occurrenceId: '2027-02-01_a', reflection: 'Chapter 2', photoUri, cropToSquare: true };
});

/** Resolves once the gallery is open. Its result never arrives, as after activity destruction. */
function interruptGallery() {
  return new Promise<void>((resolve) => {
    jest.spyOn(services.photoPicker, 'pickPhoto').mockImplementation(() => {
      resolve();
      return new Promise(() => undefined);
    });
    void pickCheckInPhoto(services, draft);
  });
}

it('replaces the photo of the draft with the pending selection', async () => {
  await interruptGallery();
  const pendingUri = services.fileStore.createTemporaryFile(new Uint8Array(1));
  services.photoPicker.pendingUri = pendingUri;

  expect(await recoverCheckInDraft(services)).toEqual({ ...draft, photoUri: pendingUri });
  expect([...services.fileStore.temporaryFiles.keys()]).toEqual([pendingUri]);
});

it('returns the draft unchanged when nothing was selected', async () => {
  await interruptGallery();

  expect(await recoverCheckInDraft(services)).toEqual(draft);
});

it('returns the draft unchanged when the selection cannot be read', async () => {
  await interruptGallery();
  jest.spyOn(services.photoPicker, 'getPendingPhoto').mockRejectedValue(new Error('EIO'));

  expect(await recoverCheckInDraft(services)).toEqual(draft);
});

it('returns null on the second call', async () => {
  await interruptGallery();
  await recoverCheckInDraft(services);

  expect(await recoverCheckInDraft(services)).toBeNull();
});

it('returns null after the gallery closed normally', async () => {
  await pickCheckInPhoto(services, draft);

  expect(await recoverCheckInDraft(services)).toBeNull();
});

it('returns null after the gallery failed', async () => {
  jest.spyOn(services.photoPicker, 'pickPhoto').mockRejectedValue(new Error('EIO'));
  await expect(pickCheckInPhoto(services, draft)).rejects.toThrow('EIO');

  expect(await recoverCheckInDraft(services)).toBeNull();
});
