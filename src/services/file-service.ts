export interface ReadableFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

/** A directory that only the app can read and that the system never empties. */
export interface PrivateDirectory {
  listFileNames: () => Promise<string[]>;
  openFile: (fileName: string) => Promise<ReadableFile>;
  /** The file appears whole or not at all. */
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
}

export interface FileService {
  /** Resolves to null on cancellation. The file is readable until `deleteTemporaryFiles`. */
  pickFile: () => Promise<ReadableFile | null>;
  /** Opens the share sheet, which does not report cancellation. */
  shareZip: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Asks for a directory, and resolves to false on cancellation. Null where the share sheet offers this. */
  saveZipToDirectory: ((fileName: string, bytes: Uint8Array) => Promise<boolean>) | null;
  /** Deletes the copies that `pickFile` and `shareZip` leave behind. */
  deleteTemporaryFiles: () => Promise<void>;
  snapshotDirectory: PrivateDirectory;
}
