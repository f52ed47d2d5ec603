import type { LocalFile } from '../services/platform';

/** React Native's FormData reads a file from `{ uri, name, type }`, where the generated client expects a Blob. */
export async function createUploadPart({ uri, name, mimeType }: LocalFile): Promise<Blob> {
  return { uri, name, type: mimeType } as unknown as Blob;
}
