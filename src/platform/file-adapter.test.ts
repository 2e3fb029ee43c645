import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileAdapter } from './file-adapter';

// jest-expo backs expo-file-system with that package's own in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

function createFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

beforeAll(() => new Directory(Paths.document.parentDirectory, 'tmp').create({ intermediates: true }));
afterEach(() => jest.restoreAllMocks());

test('reads the picked file', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: createFile(Paths.cache, 'DocumentPicker/a.zip').uri }],
  });

  const file = await fileAdapter.pickFile();

  expect([file.byteCount, await file.readBytes()]).toEqual([3, BYTES]);
});

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileAdapter.pickFile()).toBeNull();
});

test('shares a file with the given name and content', async () => {
  await fileAdapter.shareZip('backup.zip', BYTES);

  const file = new File(shareAsync.mock.lastCall[0]);
  expect([file.name, await file.bytes()]).toEqual(['backup.zip', BYTES]);
});

test('deletes shared files and picker copies', async () => {
  createFile(Paths.cache, 'DocumentPicker/a.zip');
  await fileAdapter.shareZip('backup.zip', BYTES);

  await fileAdapter.deleteTemporaryFiles();

  expect(Paths.cache.list()).toEqual([]);
});

test('keeps a snapshot when temporary files are deleted', async () => {
  await fileAdapter.snapshotDirectory.writeFile('kept.zip', BYTES);

  await fileAdapter.deleteTemporaryFiles();

  expect(await (await fileAdapter.snapshotDirectory.openFile('kept.zip')).readBytes()).toEqual(BYTES);
});

test('does not list a snapshot that was written incompletely', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {});

  await expect(fileAdapter.snapshotDirectory.writeFile('partial.zip', BYTES)).rejects.toThrow('expected 3');
  expect(await fileAdapter.snapshotDirectory.listFileNames()).not.toContain('partial.zip');
});

if (Platform.OS === 'ios') {
  test('deletes the copy that the system picker made', async () => {
    const file = createFile(Paths.document.parentDirectory, 'tmp/app.christianlifeplanner-Inbox/a.zip');

    await fileAdapter.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });
} else {
  test('saves to the picked directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

    expect(await fileAdapter.saveZipToDirectory('backup.zip', BYTES)).toBe(true);
    expect(await new File(Paths.document, 'backup.zip').bytes()).toEqual(BYTES);
  });

  test('resolves to false when the directory picker is cancelled', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await fileAdapter.saveZipToDirectory('backup.zip', BYTES)).toBe(false);
  });
}
