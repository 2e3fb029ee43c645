import { unzipSync } from 'fflate';
import JSZip from 'jszip';

import { BackupError } from './backup-error';
import type { ProgressListener } from '../../lib/progress';
import { consumeZipStream } from '../../lib/zip-stream';
import type { ReadableFile } from '../../services/file-service';

export const MAX_BACKUP_MEGABYTES = 128;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const MANIFEST_NAME = 'manifest.json';
const DATA_NAME = 'data.json';
const ZIP_SIGNATURE = 'PK';

interface ArchiveEntries {
  manifestEntry: JSZip.JSZipObject;
  dataEntry: JSZip.JSZipObject;
}

/** Stores the entries without compression, which would take several times as long on a phone. */
export async function createArchive(manifest: string, data: Uint8Array): Promise<Uint8Array> {
  const bytes = await new JSZip()
    .file(MANIFEST_NAME, manifest)
    .file(DATA_NAME, data)
    .generateAsync({ type: 'uint8array', compression: 'STORE' });
  // A larger file could not be imported.
  validateByteCount(bytes.length);
  return bytes;
}

/** Verifies the packed size, the inflated size and the CRCs of `file`, and finds its two entries. */
export async function openArchive(file: ReadableFile, onProgress: ProgressListener): Promise<ArchiveEntries> {
  if (file.byteCount === 0) throw new BackupError('empty', 'File has 0 bytes');
  validateByteCount(file.byteCount);
  const bytes = await file.readBytes();
  if (String.fromCharCode(...bytes.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
    throw new BackupError('notZip', `File does not start with "${ZIP_SIGNATURE}"`);
  }

  const zip = await JSZip.loadAsync(bytes).catch((cause: unknown) => {
    throw new BackupError('truncated', 'Zip directory is missing or unreadable', { cause });
  });
  const entries = findEntries(zip);
  try {
    const declaredByteCount = sumDeclaredByteCounts(bytes);
    validateByteCount(declaredByteCount);
    await verifyInflatedSize(zip, declaredByteCount, onProgress);
    await JSZip.loadAsync(bytes, { checkCRC32: true });
  } catch (cause) {
    throw cause instanceof BackupError
      ? cause
      : new BackupError('corrupt', 'Zip entry differs from its size or CRC', { cause });
  }
  return entries;
}

export async function readJsonEntry(
  entry: JSZip.JSZipObject,
  onProgress?: ProgressListener,
): Promise<unknown> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  try {
    await consumeZipStream(entry.internalStream('uint8array'), (chunk, fraction) => {
      text += decoder.decode(chunk, { stream: true });
      onProgress?.(fraction);
    });
    return JSON.parse(text + decoder.decode());
  } catch (cause) {
    throw new BackupError('invalidJson', 'Expected JSON in UTF-8', { cause, location: entry.name });
  }
}

/** The entries can be in any one directory, because zipping on a computer adds an enclosing one. */
function findEntries(zip: JSZip): ArchiveEntries {
  const [entries, ...otherEntries] = zip
    .filter((path) => path.split(/[/\\]/).at(-1) === MANIFEST_NAME)
    .flatMap((manifestEntry) => {
      const dataEntry = zip.file(manifestEntry.name.slice(0, -MANIFEST_NAME.length) + DATA_NAME);
      return dataEntry ? { manifestEntry, dataEntry } : [];
    });
  if (!entries)
    throw new BackupError('notBackup', `Zip has no directory with ${MANIFEST_NAME} and ${DATA_NAME}`);
  if (otherEntries.length > 0)
    throw new BackupError('multipleBackups', `Zip has ${otherEntries.length + 1} backups; expected 1`);
  return entries;
}

/** Returns the inflated size that the headers declare. JSZip does not expose it. */
function sumDeclaredByteCounts(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

/** Counts the inflated bytes without keeping them, because a header can understate the size. */
async function verifyInflatedSize(
  zip: JSZip,
  declaredByteCount: number,
  onProgress: ProgressListener,
): Promise<void> {
  let byteCount = 0;
  for (const entry of zip.filter((_path, { dir }) => !dir)) {
    await consumeZipStream(entry.internalStream('uint8array'), (chunk) => {
      byteCount += chunk.length;
      if (byteCount > declaredByteCount)
        throw new Error(`"${entry.name}" exceeds the declared ${declaredByteCount} bytes`);
      onProgress(byteCount / declaredByteCount);
    });
  }
}

function validateByteCount(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `Backup has at least ${byteCount} bytes; expected at most ${MAX_BACKUP_BYTES}`,
    );
  }
}
