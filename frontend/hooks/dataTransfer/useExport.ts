import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { exportAccount, exportLog, exportWeights } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { useToday } from '../shared/useClock';

const REQUEST_OPTIONS = { responseType: 'text', timeout: 120_000 } as const;

const EXPORTS = {
  log: { fetchFile: exportLog, extension: 'csv', mimeType: 'text/csv' },
  weights: { fetchFile: exportWeights, extension: 'csv', mimeType: 'text/csv' },
  account: { fetchFile: exportAccount, extension: 'json', mimeType: 'application/json' },
};

type ExportName = keyof typeof EXPORTS;

/** Decoding a response can drop the byte order mark, without which Excel misreads UTF-8. */
function restoreByteOrderMark(text: string): string {
  return text.replace(/^\uFEFF?/, '\uFEFF');
}

/** Downloads an export and opens the share sheet with it. */
export function useExportMutation(): UseMutationResult<void, Error, ExportName> {
  const { fileExchange } = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: async (exportName) => {
      const { fetchFile, extension, mimeType } = EXPORTS[exportName];
      const text = String((await fetchFile(REQUEST_OPTIONS)).data);
      await fileExchange.shareTextFile({
        name: `sorrel-${exportName}-${today}.${extension}`,
        mimeType,
        text: extension === 'csv' ? restoreByteOrderMark(text) : text,
      });
    },
  });
}
