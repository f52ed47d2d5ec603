import { ImageManipulator } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

/** Makes the library return a picture of this size. Returns the mock of the resize operation. */
function stubPicture(width, height) {
  const resize = jest.fn();
  const image = {
    saveAsync: async ({ format }) => ({ uri: `file:///resized.${format}` }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => image, release: jest.fn() });
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original.heic', width, height }],
  });
  return resize;
}

it('does not open the camera when its permission is refused', async () => {
  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  expect(ExpoImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a cancelled picker', async () => {
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickImage('library')).toEqual({ status: 'cancelled' });
});

it('converts the picture to JPEG', async () => {
  stubPicture(800, 600);
  const { file } = await imagePicker.pickImage('library');
  expect(file).toMatchObject({ uri: 'file:///resized.jpeg', mimeType: 'image/jpeg' });
});

it.each([
  [4032, 3024, [{ width: 1600 }]],
  [3024, 4032, [{ height: 1600 }]],
  [800, 600, []],
])('limits the longest side of a %d by %d picture', async (width, height, expectedSizes) => {
  const resize = stubPicture(width, height);
  await imagePicker.pickImage('library');
  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});
