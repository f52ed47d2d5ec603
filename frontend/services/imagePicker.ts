export type ImagePicker = object;
