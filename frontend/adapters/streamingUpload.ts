import { type AxiosAdapter, AxiosError } from 'axios';
import { File, type UploadOptions, UploadType } from 'expo-file-system';

/** Sends the `file` part of a multipart request from disk. On iOS, React Native would hold it in memory. */
export const streamingUploadAdapter: AxiosAdapter = async (config) => {
  const { uri, type } = config.data.get('file') as { uri: string; type: string };
  // The upload task sets its own, with the boundary.
  config.headers.delete('Content-Type');

  const { status, headers, body } = await new File(uri)
    .upload(config.url as string, {
      httpMethod: config.method?.toUpperCase() as UploadOptions['httpMethod'],
      headers: config.headers.toJSON(true),
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: type,
      signal: config.signal as AbortSignal | undefined,
      onProgress: ({ bytesSent: loaded, totalBytes: total }) =>
        config.onUploadProgress?.({
          loaded,
          total,
          progress: loaded / total,
          bytes: 0,
          lengthComputable: true,
        }),
    })
    .catch((error: Error) => {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    });

  const response = { status, statusText: '', headers, data: body, config };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(`upload failed with status ${status}`, undefined, config, undefined, response);
};
