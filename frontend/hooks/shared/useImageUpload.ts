import { useMutation } from '@tanstack/react-query';

import { type ImageRead, uploadImage } from '../../api/generated';
import { uploadOptions } from '../../api/uploads';
import { useServices } from '../../context/ServicesContext';
import type { ImageSource } from '../../services/imagePicker';
import type { LocalFile } from '../../services/platform';

export type ImageUpload = {
  addImage: (source: ImageSource) => void;
  /** True from opening the picker until the upload ends. A form disables its submit button meanwhile. */
  isPending: boolean;
  /** The source whose permission the user last refused. */
  deniedSource: ImageSource | null;
  error: Error | null;
  retryUpload: () => void;
};

/** Picks, resizes and uploads a picture. The server deletes it after a day unless a request uses its `url`. */
export function useImageUpload(onUploaded: (image: ImageRead) => void): ImageUpload {
  const { imagePicker, createUploadPart } = useServices();

  const upload = useMutation({
    mutationFn: async (file: LocalFile) =>
      (await uploadImage({ body: { file: await createUploadPart(file) }, ...uploadOptions })).data,
    onSuccess: (image) => onUploaded(image),
  });
  const pick = useMutation({
    mutationFn: (source: ImageSource) => imagePicker.pickImage(source),
    onMutate: () => upload.reset(),
    onSuccess: (result) => {
      if (result.status === 'picked') upload.mutate(result.file);
    },
  });

  function retryUpload(): void {
    if (upload.isError) upload.mutate(upload.variables);
    else if (pick.isError) pick.mutate(pick.variables);
  }

  return {
    addImage: pick.mutate,
    isPending: pick.isPending || upload.isPending,
    deniedSource: pick.isSuccess && pick.data.status === 'denied' ? pick.variables : null,
    error: pick.error ?? upload.error,
    retryUpload,
  };
}
