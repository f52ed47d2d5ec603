import { imagePicker as expoImagePicker } from 'frontend/adapters/imagePicker';
import type { ImagePicker } from 'frontend/services/imagePicker';

/** The library is the browser's file chooser. The camera is always refused, which shows the settings hint. */
export const imagePicker: ImagePicker = {
  pickImage: async (source) =>
    source === 'camera' ? { status: 'denied' } : expoImagePicker.pickImage(source),
};
