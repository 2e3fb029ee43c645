const POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** Extends `crc`, the unsigned CRC-32 of the preceding bytes or 0, over `bytes`. */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  let state = ~crc;
  for (let index = 0; index < bytes.length; index++) {
    state = (state >>> 8) ^ (CRC_TABLE[(state ^ (bytes[index] ?? 0)) & 0xff] ?? 0);
  }
  return ~state >>> 0;
}
