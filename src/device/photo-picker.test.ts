import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createPhotoPicker } from './photo-picker';

jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 36 } }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The manipulator's successive outputs have the sizes in `encodedSizes`. */
function setUpPicker({ width = 3000, height = 4000, encodedSizes = [200_000] } = {}) {
  const sizesByUri = new Map([['original', 4_000_000]]);
  const remainingSizes = [...encodedSizes];
  const saveAsync = jest.fn(async () => {
    const uri = `copy-${remainingSizes.length}`;
    sizesByUri.set(uri, remainingSizes.shift());
    return { uri };
  });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'original', width, height }],
  });
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
  const picker = createPhotoPicker({
    readBytes: async (uri) => new Uint8Array(sizesByUri.get(uri)),
    deleteFile: (uri) => sizesByUri.delete(uri),
  });
  return { picker, saveAsync, listTemporaryFiles: () => [...sizesByUri.keys()] };
}

beforeEach(() => jest.resetAllMocks());

test('returns the first encoding that is small enough', async () => {
  const { picker } = setUpPicker({ encodedSizes: [500_000, 210_000, 100_000] });

  expect((await picker.pickPhoto('library')).jpeg).toHaveLength(210_000);
});

test('keeps a long till receipt at least 600 pixels wide', async () => {
  const { picker } = setUpPicker({ width: 1500, height: 12_000 });

  await picker.pickPhoto('library');

  const [, { maxHeight }] = ImageManipulator.manipulate.mock.lastCall;
  expect(maxHeight / 8).toBeGreaterThanOrEqual(600);
});

test('deletes the original and every encoded copy', async () => {
  const { picker, listTemporaryFiles } = setUpPicker({ encodedSizes: [500_000, 210_000] });

  await picker.pickPhoto('library');

  expect(listTemporaryFiles()).toEqual([]);
});

test('deletes the original when encoding fails', async () => {
  const { picker, saveAsync, listTemporaryFiles } = setUpPicker();
  saveAsync.mockRejectedValue(new Error('Write failed'));

  await expect(picker.pickPhoto('library')).rejects.toThrow('Write failed');
  expect(listTemporaryFiles()).toEqual([]);
});

test('reports a cancelled picker', async () => {
  const { picker } = setUpPicker();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('reports a denied permission without launching the camera', async () => {
  const { picker } = setUpPicker();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await picker.pickPhoto('camera')).toEqual({ status: 'permission_denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [28, false],
  [29, true],
])('at Android API level %d, canUseCamera is %s', (apiLevel, expected) => {
  Platform.Version = apiLevel;

  expect(setUpPicker().picker.canUseCamera).toBe(expected);
});
