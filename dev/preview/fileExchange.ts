import type { FileExchange } from 'frontend/services/fileExchange';

/** Picks with the browser's file chooser, and shares by downloading. */
export const fileExchange: FileExchange = {
  pickFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        resolve({ uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, size: file.size });
      });
      input.click();
    }),

  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
