export function toReadableFile(bytes) {
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

/** `canSaveToDirectory` is true on Android. */
export function createFakeFiles({ canSaveToDirectory = false } = {}) {
  const snapshots = new Map();
  const files = {
    /** The content of the file that the user picks. Null cancels the picker. */
    pickedBytes: null,
    /** The `fileName` and `bytes` of each file that reached the share sheet. */
    sharedFiles: [],
    temporaryFileCount: 0,
    async pickFile() {
      if (files.pickedBytes === null) return null;
      files.temporaryFileCount++;
      return toReadableFile(files.pickedBytes);
    },
    async shareZip(fileName, bytes) {
      files.temporaryFileCount++;
      files.sharedFiles.push({ fileName, bytes });
    },
    saveZipToDirectory: canSaveToDirectory ? jest.fn(async () => true) : null,
    async deleteTemporaryFiles() {
      files.temporaryFileCount = 0;
    },
    snapshotDirectory: {
      listFileNames: async () => [...snapshots.keys()],
      openFile: async (fileName) => toReadableFile(snapshots.get(fileName)),
      writeFile: async (fileName, bytes) => void snapshots.set(fileName, bytes),
      deleteFile: async (fileName) => void snapshots.delete(fileName),
    },
  };
  return files;
}
