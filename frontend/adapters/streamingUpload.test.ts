import '../tests/nativeFormData';

import { streamingUploadAdapter } from './streamingUpload';
import { createUploadPart } from './uploadPart';
import { configureApiClient, setSessionToken } from '../api/client';
import { getErrorCode } from '../api/errors';
import { uploadLessonVideo } from '../api/generated';
import { uploadOptions } from '../api/uploads';

const mockUpload = jest.fn();

jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: jest.fn((uri) => ({ upload: (url, options) => mockUpload({ uri, url, ...options }) })),
}));

async function uploadVideo(options = {}) {
  const file = await createUploadPart({ uri: 'file:///a.mp4', name: 'a.mp4', mimeType: 'video/mp4' });
  return uploadLessonVideo({
    path: { lesson_id: 'lesson-1' },
    body: { file },
    adapter: streamingUploadAdapter,
    ...uploadOptions,
    ...options,
  });
}

beforeEach(() => {
  configureApiClient('http://localhost');
  setSessionToken('token');
  mockUpload.mockResolvedValue({ status: 200, headers: {}, body: '{"seconds": 90}' });
});

it('sends the file as the multipart field that the route expects', async () => {
  await uploadVideo();

  expect(mockUpload.mock.lastCall[0]).toMatchObject({
    uri: 'file:///a.mp4',
    url: expect.stringMatching(/^http:\/\/localhost\/.*lesson-1\/video$/),
    httpMethod: 'PUT',
    uploadType: 1,
    fieldName: 'file',
    mimeType: 'video/mp4',
  });
});

it('sends the token and leaves the content type to the upload task', async () => {
  await uploadVideo();

  const { headers } = mockUpload.mock.lastCall[0];
  expect(headers.Authorization).toBe('Bearer token');
  expect(headers).not.toHaveProperty('Content-Type');
});

it('parses the response', async () => {
  expect((await uploadVideo()).data).toEqual({ seconds: 90 });
});

it('reports progress', async () => {
  const onUploadProgress = jest.fn();
  await uploadVideo({ onUploadProgress });

  mockUpload.mock.lastCall[0].onProgress({ bytesSent: 25, totalBytes: 100 });

  expect(onUploadProgress).toHaveBeenCalledWith(expect.objectContaining({ loaded: 25, progress: 0.25 }));
});

it('hands the abort signal to the upload task', async () => {
  const { signal } = new AbortController();

  await uploadVideo({ signal });

  expect(mockUpload.mock.lastCall[0].signal).toBe(signal);
});

it("rejects with the server's error code", async () => {
  mockUpload.mockResolvedValue({ status: 422, headers: {}, body: '{"code": "invalid_video"}' });

  expect(await uploadVideo().catch(getErrorCode)).toBe('invalid_video');
});

it('rejects with a network error when the transfer fails', async () => {
  mockUpload.mockRejectedValue(new Error('connection lost'));

  expect(await uploadVideo().catch(getErrorCode)).toBe('network');
});
