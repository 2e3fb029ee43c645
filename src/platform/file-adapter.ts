import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, ReadableFile } from '../services/file-service';

const ZIP_MIME_TYPE = 'application/zip';

const getSnapshotDirectory = (): Directory => new Directory(Paths.document, 'snapshots');
const getOutputDirectory = (): Directory => new Directory(Paths.cache, 'exports');

export const fileAdapter: FileService = {
  async pickFile() {
    // Providers disagree on the MIME type of a zip file, so any file can be picked.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? toReadableFile(new File(assets[0].uri)) : null;
  },
  async shareZip(fileName, bytes) {
    // The file stays, because on Android the receiving app can read it after `shareAsync` resolves.
    const { uri } = writeTemporaryFile(fileName, bytes);
    await shareAsync(uri, { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' });
  },
  saveZipToDirectory: Platform.OS === 'android' ? saveZipToDirectory : null,
  async deleteTemporaryFiles() {
    for (const directory of [getOutputDirectory(), ...listPickerDirectories()]) {
      if (directory.exists) directory.delete();
    }
  },
  snapshotDirectory: {
    async listFileNames() {
      const directory = getSnapshotDirectory();
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    openFile: async (fileName) => toReadableFile(new File(getSnapshotDirectory(), fileName)),
    async writeFile(fileName, bytes) {
      const directory = getSnapshotDirectory();
      directory.create({ idempotent: true });
      await writeTemporaryFile(fileName, bytes).move(directory);
    },
    deleteFile: async (fileName) => new File(getSnapshotDirectory(), fileName).delete(),
  },
};

function toReadableFile(file: File): ReadableFile {
  return { byteCount: file.size, readBytes: () => file.bytes() };
}

/** expo-document-picker copies to the cache, after iOS has made its own copy in `tmp/<bundle id>-Inbox`. */
function listPickerDirectories(): (Directory | File)[] {
  const systemEntries =
    Platform.OS === 'ios' ? new Directory(Paths.document.parentDirectory, 'tmp').list() : [];
  return [
    new Directory(Paths.cache, 'DocumentPicker'),
    ...systemEntries.filter(({ name }) => name.endsWith('-Inbox')),
  ];
}

function writeTemporaryFile(fileName: string, bytes: Uint8Array): File {
  const file = new File(getOutputDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  // Android's `write` ignores the short write of a full disk.
  if (file.size !== bytes.length)
    throw new Error(`File "${fileName}" has ${file.size} bytes; expected ${bytes.length}`);
  return file;
}

async function saveZipToDirectory(fileName: string, bytes: Uint8Array): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  const file = directory.createFile(fileName, ZIP_MIME_TYPE);
  try {
    file.write(bytes);
  } catch (error) {
    file.delete();
    throw error;
  }
  return true;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
