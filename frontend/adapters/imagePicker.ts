import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker } from '../services/imagePicker';
import type { LocalFile } from '../services/platform';

/** The longest side of the largest size that the server keeps. */
const MAX_SIDE = 1600;
const JPEG_QUALITY = 0.85;

const SOURCES = {
  camera: { requestPermission: requestCameraPermissionsAsync, launchPicker: launchCameraAsync },
  library: { requestPermission: requestMediaLibraryPermissionsAsync, launchPicker: launchImageLibraryAsync },
};

/** Also converts HEIC, which the server does not read, to JPEG. */
async function resizeImage({ uri, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE) {
    context.resize(width >= height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const { requestPermission, launchPicker } = SOURCES[source];
    if (!(await requestPermission()).granted) return { status: 'denied' };
    const result = await launchPicker({ mediaTypes: ['images'] });
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', file: await resizeImage(result.assets[0]) };
  },
};
