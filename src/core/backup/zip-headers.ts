// Signatures, sizes and field offsets of the ZIP format's records.
const END_RECORD = { signature: 0x06054b50, size: 22, directoryOffset: 16 };
const ZIP64_LOCATOR = { size: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = { directoryOffset: 48 };
const HEADER = {
  signature: 0x02014b50,
  size: 46,
  crc32: 16,
  byteCount: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
};
const EXTRA_FIELD = { zip64Id: 1, dataLength: 2, data: 4 };
/** Stands in a 32-bit field whose value is in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;

export interface ZipHeader {
  crc32: number;
  /** The inflated size. */
  byteCount: number;
}

/**
 * Returns what the central directory declares for each entry. JSZip keeps these values private, and checks
 * them only after it has inflated everything without a pause. Throws a `RangeError` for a malformed file.
 */
export function readZipHeaders(bytes: Uint8Array): ZipHeader[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const headers: ZipHeader[] = [];
  let offset = findCentralDirectory(view);
  while (view.getUint32(offset, true) === HEADER.signature) {
    const extraOffset = offset + HEADER.size + view.getUint16(offset + HEADER.nameLength, true);
    const byteCount = view.getUint32(offset + HEADER.byteCount, true);
    headers.push({
      crc32: view.getUint32(offset + HEADER.crc32, true),
      byteCount: byteCount === ZIP64_MARKER ? readZip64ByteCount(view, extraOffset) : byteCount,
    });
    offset =
      extraOffset +
      view.getUint16(offset + HEADER.extraLength, true) +
      view.getUint16(offset + HEADER.commentLength, true);
  }
  return headers;
}

function findCentralDirectory(view: DataView): number {
  let endOffset = view.byteLength - END_RECORD.size;
  while (view.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  const directoryOffset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  if (directoryOffset !== ZIP64_MARKER) return directoryOffset;

  const zip64EndOffset = readUint64(view, endOffset - ZIP64_LOCATOR.size + ZIP64_LOCATOR.endRecordOffset);
  return readUint64(view, zip64EndOffset + ZIP64_END_RECORD.directoryOffset);
}

function readZip64ByteCount(view: DataView, extraOffset: number): number {
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== EXTRA_FIELD.zip64Id) {
    offset += EXTRA_FIELD.data + view.getUint16(offset + EXTRA_FIELD.dataLength, true);
  }
  return readUint64(view, offset + EXTRA_FIELD.data);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
