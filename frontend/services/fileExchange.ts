import type { LocalFile } from './platform';

/** `size` is in bytes. */
export type PickedFile = LocalFile & { size: number };
export type TextFile = { name: string; mimeType: string; text: string };

/** Moves files between the app and the rest of the phone. */
export type FileExchange = {
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  /** Opens the system's share sheet with a UTF-8 file. */
  shareTextFile: (file: TextFile) => Promise<void>;
};
