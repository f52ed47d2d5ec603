import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { fileExchange } from './fileExchange';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: jest.fn(),
      write: (text) => mockFiles.set(uri, text),
    };
  }),
}));

it('returns null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileExchange.pickFile(['video/mp4'])).toBeNull();
});

it('returns the picked file', async () => {
  const asset = { uri: 'file:///cache/a.mp4', name: 'a.mp4', mimeType: 'video/mp4', size: 12 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await fileExchange.pickFile(['video/mp4'])).toEqual(asset);
});

it('measures a file whose provider gives no size', async () => {
  mockFiles.set('file:///cache/a.csv', 'four');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.csv', name: 'a.csv' }],
  });
  expect((await fileExchange.pickFile(['text/csv'])).size).toBe(4);
});

it('shares a file that holds the text', async () => {
  await fileExchange.shareTextFile({ name: 'log.csv', mimeType: 'text/csv', text: 'Date,Food' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([mockFiles.get(uri), options.mimeType]).toEqual(['Date,Food', 'text/csv']);
});
