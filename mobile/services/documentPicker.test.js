import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const ASSET = { uri: 'file:///cache/1.csv', name: 'clarity.csv' };

function mockFile(overrides) {
  const file = { exists: true, size: 12, text: async () => 'a,b', delete: jest.fn(), ...overrides };
  File.mockImplementation(() => file);
  return file;
}

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('a document has a size even if its provider reports none', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  mockFile();

  expect(await documentPicker.pickDocument()).toEqual({ ...ASSET, sizeBytes: 12 });
});

test('reading returns the text and deletes the copy', async () => {
  const file = mockFile();

  expect(await documentPicker.readText(ASSET)).toBe('a,b');
  expect(file.delete).toHaveBeenCalled();
});

test('a file that cannot be decoded is reported as import_file_unreadable', async () => {
  mockFile({ text: () => Promise.reject(new Error('Unknown encoding')) });

  await expect(documentPicker.readText(ASSET)).rejects.toMatchObject({
    code: 'import_file_unreadable',
  });
});
