import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorResponse } from '../../api/errors';
import { type DateOrder, importFile, type ImportSummary, previewImport } from '../../api/generated';
import { uploadOptions } from '../../api/uploads';
import { useServices } from '../../context/ServicesContext';
import { playSaveHaptic } from '../../services/feedback';
import type { LocalFile } from '../../services/platform';

const MAX_FILE_BYTES = 20_000_000;
// Android's file providers give a CSV file any of these types.
const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

type ImportRequest = { file: LocalFile; dateOrder?: DateOrder; isPreview: boolean };

type ImportStep =
  | { name: 'start'; error: unknown }
  | { name: 'sending'; fileName: string; isPreview: boolean; uploadProgress: number }
  | { name: 'dateOrder'; exampleDate: string }
  | { name: 'preview' | 'finished'; fileName: string; summary: ImportSummary };

type ImportFlow = {
  step: ImportStep;
  pickFile: () => Promise<void>;
  selectDateOrder: (dateOrder: DateOrder) => void;
  confirmImport: () => void;
  retryRequest: () => void;
};

export function useImportFlow(): ImportFlow {
  const { createUploadPart, fileExchange } = useServices();
  const queryClient = useQueryClient();
  const [uploadProgress, setUploadProgress] = useState(0);
  const [pickErrorCode, setPickErrorCode] = useState<string | null>(null);

  const {
    mutate,
    reset,
    variables: request,
    data: summary,
    error,
    isPending,
  } = useMutation({
    mutationFn: async ({ file, dateOrder, isPreview }: ImportRequest) => {
      setUploadProgress(0);
      const sendFile = isPreview ? previewImport : importFile;
      const response = await sendFile({
        ...uploadOptions,
        body: { file: await createUploadPart(file) },
        query: { dateOrder },
        onUploadProgress: (event) => setUploadProgress(event.progress ?? 0),
      });
      return response.data;
    },
    onSuccess: (_summary, { isPreview }) => {
      if (isPreview) return;
      playSaveHaptic();
      // An import can change the log, the weights and, through them, the profile and targets.
      void queryClient.invalidateQueries();
    },
  });

  function showPickError(errorCode: string): void {
    reset();
    setPickErrorCode(errorCode);
  }

  async function pickFile(): Promise<void> {
    const file = await fileExchange.pickFile(CSV_MIME_TYPES).catch(() => showPickError('unexpected'));
    if (!file) return;
    if (file.size > MAX_FILE_BYTES) showPickError('import_too_large');
    else mutate({ file, isPreview: true });
  }

  function resendRequest(changes: Partial<ImportRequest>): void {
    if (request) mutate({ ...request, ...changes });
  }

  function getStep(): ImportStep {
    if (!request) return { name: 'start', error: pickErrorCode };
    const { file, isPreview } = request;
    if (isPending) return { name: 'sending', fileName: file.name, isPreview, uploadProgress };
    if (summary) return { name: isPreview ? 'preview' : 'finished', fileName: file.name, summary };
    const exampleDate = getErrorResponse(error)?.fields?.dateOrder;
    return exampleDate ? { name: 'dateOrder', exampleDate } : { name: 'start', error };
  }

  return {
    step: getStep(),
    pickFile,
    selectDateOrder: (dateOrder) => resendRequest({ dateOrder }),
    confirmImport: () => resendRequest({ isPreview: false }),
    retryRequest: () => resendRequest({}),
  };
}
