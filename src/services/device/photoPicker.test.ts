import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const URI = 'file:///cache/ImagePicker/1.jpg';
const SELECTION: ImagePickerResult = {
  canceled: false,
  assets: [{ uri: URI, width: 4, height: 3 }],
};
const CANCELLATION: ImagePickerResult = { canceled: true, assets: null };

describe('pickPhoto', () => {
  it.each([
    ['the URI of a selection', SELECTION, URI],
    ['null on cancellation', CANCELLATION, null],
  ])('returns %s', async (_, result, expectedUri) => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);

    expect(await createPhotoPicker().pickPhoto({ cropToSquare: false })).toBe(expectedUri);
  });

  it.each([true, false])('passes cropToSquare %s as allowsEditing', async (cropToSquare) => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLATION);

    await createPhotoPicker().pickPhoto({ cropToSquare });

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: 'images',
      allowsEditing: cropToSquare,
      aspect: [1, 1],
    });
  });
});

describe('getPendingPhoto', () => {
  it.each([
    ['the URI of a selection', SELECTION, URI],
    ['null on cancellation', CANCELLATION, null],
    ['null for an error result', { code: 'ERR_PICKER', message: 'cannot read the file' }, null],
    ['null when nothing is pending', null, null],
  ])('returns %s', async (_, result, expectedUri) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await createPhotoPicker().getPendingPhoto()).toBe(expectedUri);
  });
});
