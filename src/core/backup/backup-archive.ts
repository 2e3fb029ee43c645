import JSZip from 'jszip';

import { BackupError } from './backup-error';
import { readZipHeaders, type ZipHeader } from './zip-headers';
import { consumeZipStream } from './zip-stream';
import { concatenateBytes } from '../../lib/bytes';
import { updateCrc32 } from '../../lib/crc32';
import type { ProgressListener } from '../../lib/progress';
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
export async function createArchive(
  manifest: string,
  data: Uint8Array,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const zip = new JSZip().file(MANIFEST_NAME, manifest).file(DATA_NAME, data);
  // Only with `streamFiles` can the calculation of the CRCs be paused.
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true });
  const chunks: Uint8Array[] = [];
  await consumeZipStream(stream, (chunk, fraction) => {
    chunks.push(chunk);
    onProgress(fraction);
  });
  return concatenateBytes(chunks);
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
    const headers = readZipHeaders(bytes);
    validateByteCount(sumByteCounts(headers));
    await verifyEntry(entries.manifestEntry, headers);
    await verifyEntry(entries.dataEntry, headers, onProgress);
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

/** Keeps none of the bytes, and stops at the declared size, because a header can understate it. */
async function verifyEntry(
  entry: JSZip.JSZipObject,
  headers: ZipHeader[],
  onProgress?: ProgressListener,
): Promise<void> {
  const maxByteCount = sumByteCounts(headers);
  let byteCount = 0;
  let crc32 = 0;
  await consumeZipStream(entry.internalStream('uint8array'), (chunk, fraction) => {
    byteCount += chunk.length;
    if (byteCount > maxByteCount)
      throw new Error(`"${entry.name}" exceeds the declared ${maxByteCount} bytes`);
    crc32 = updateCrc32(crc32, chunk);
    onProgress?.(fraction);
  });
  if (!headers.some((header) => header.byteCount === byteCount && header.crc32 === crc32)) {
    throw new Error(`No header declares the ${byteCount} bytes and CRC ${crc32} of "${entry.name}"`);
  }
}

function sumByteCounts(headers: ZipHeader[]): number {
  return headers.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

function validateByteCount(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `Backup has at least ${byteCount} bytes; expected at most ${MAX_BACKUP_BYTES}`,
    );
  }
}
