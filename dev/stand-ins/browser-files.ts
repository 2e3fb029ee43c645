import { browserDialogs } from './browser-dialogs';
import type { FileService, ReadableFile } from '../../src/services/file-service';

const downloadUrls: string[] = [];

/** Downloads and uploads stand in for the system's sheets. Snapshots are in the origin-private file system. */
export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => resolve(input.files?.[0] ? toReadableFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
  async shareZip(fileName, bytes) {
    const choice = await browserDialogs.showDialog({
      title: 'Share',
      message: fileName,
      actions: [{ value: 'download', label: 'Download' }],
      cancelLabel: 'Cancel',
    });
    if (choice) downloadZip(fileName, bytes);
  },
  async saveZipToDirectory(fileName, bytes) {
    downloadZip(fileName, bytes);
    return true;
  },
  async deleteTemporaryFiles() {
    for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
  },
  snapshotDirectory: {
    listFileNames: async () => Array.fromAsync((await openSnapshotDirectory()).keys()),
    async openFile(fileName) {
      const handle = await (await openSnapshotDirectory()).getFileHandle(fileName);
      return toReadableFile(await handle.getFile());
    },
    async writeFile(fileName, bytes) {
      const handle = await (await openSnapshotDirectory()).getFileHandle(fileName, { create: true });
      await toZipBlob(bytes)
        .stream()
        .pipeTo(await handle.createWritable());
    },
    deleteFile: async (fileName) => (await openSnapshotDirectory()).removeEntry(fileName),
  },
};

async function openSnapshotDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('snapshots', { create: true });
}

function toReadableFile(file: File): ReadableFile {
  return { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

function toZipBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes.slice()], { type: 'application/zip' });
}

function downloadZip(fileName: string, bytes: Uint8Array): void {
  const url = URL.createObjectURL(toZipBlob(bytes));
  downloadUrls.push(url);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}
