import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

import { fileSharing } from './fileSharing';

const mockContentsByUri = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => {
  const joinPaths = (paths) => paths.map((path) => path.uri ?? path).join('/');
  class Directory {
    exists = true;
    constructor(...paths) {
      this.uri = joinPaths(paths);
    }
    create() {}
    delete() {
      for (const uri of mockContentsByUri.keys()) {
        if (uri.startsWith(this.uri)) mockContentsByUri.delete(uri);
      }
    }
  }
  class File {
    constructor(...paths) {
      this.uri = joinPaths(paths);
    }
    create() {
      mockContentsByUri.set(this.uri, '');
    }
    write(text, { append } = {}) {
      mockContentsByUri.set(this.uri, append ? mockContentsByUri.get(this.uri) + text : text);
    }
    async move(destination) {
      mockContentsByUri.set(destination.uri, mockContentsByUri.get(this.uri));
      mockContentsByUri.delete(this.uri);
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => {
  mockContentsByUri.clear();
  Share.open.mockResolvedValue({ success: true });
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/Print/1.pdf';
    mockContentsByUri.set(uri, html);
    return { uri };
  });
});

test('a PDF is shared from the cache under its name, and cancelling is no failure', async () => {
  await fileSharing.sharePdf('report.pdf', 'Report');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/report.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a CSV file has its chunks in order', async () => {
  await fileSharing.shareCsv('log.csv', ['a\n', 'b\n']);

  expect(mockContentsByUri.get('file:///cache/exports/log.csv')).toBe('a\nb\n');
});

test('only the latest export stays on the phone', async () => {
  await fileSharing.sharePdf('first.pdf', 'First');

  await fileSharing.sharePdf('second.pdf', 'Second');

  expect([...mockContentsByUri]).toEqual([['file:///cache/exports/second.pdf', 'Second']]);
});

test.each([
  ['export_failed', printToFileAsync],
  ['share_failed', Share.open],
])('a native failure is reported as %s', async (code, nativeFunction) => {
  nativeFunction.mockRejectedValue(new Error('Native failure'));

  await expect(fileSharing.sharePdf('report.pdf', 'Report')).rejects.toMatchObject({ code });
});
