import type { ImagePicker } from 'frontend/services/imagePicker';

export const imagePicker: ImagePicker = {};
