import type { ImagePicker } from '../services/imagePicker';

export const imagePicker: ImagePicker = {};
