import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../services/fileExchange';

export const fileExchange: FileExchange = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes });
    if (result.canceled) return null;
    const [{ uri, name, mimeType, size }] = result.assets;
    // A document provider can omit the type and the size.
    return { uri, name, mimeType: mimeType ?? 'application/octet-stream', size: size ?? new File(uri).size };
  },

  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
