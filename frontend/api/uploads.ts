/**
 * Spread into a generated call whose body is `{ file }`. The generated serializer would turn React Native's
 * file descriptor into JSON, and an upload can take longer than the default timeout.
 */
export const uploadOptions = {
  timeout: 0,
  headers: { 'Content-Type': 'multipart/form-data' },
  bodySerializer: (body: unknown): FormData => {
    const formData = new FormData();
    formData.append('file', (body as { file: Blob }).file);
    return formData;
  },
};
