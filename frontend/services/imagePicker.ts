import type { LocalFile } from './platform';

export type ImageSource = 'camera' | 'library';

export type ImagePickResult = { status: 'picked'; file: LocalFile } | { status: 'cancelled' | 'denied' };

export type ImagePicker = {
  /** Requests the permission for `source`, lets the user pick a picture, and resizes it for upload. */
  pickImage: (source: ImageSource) => Promise<ImagePickResult>;
};
