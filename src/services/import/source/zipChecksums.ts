const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_LENGTH = 46;
const CRC_OFFSET = 16;

/** The CRC-32 values in the central directory at the end of `zipBytes`. fflate never reads them. */
export function listStoredChecksums(zipBytes: Uint8Array, entryCount: number): number[] {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const checksums: number[] = [];
  let offset = zipBytes.length - CENTRAL_HEADER_LENGTH;
  for (; offset >= 0 && checksums.length < entryCount; offset -= 1) {
    if (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) {
      checksums.push(view.getUint32(offset + CRC_OFFSET, true));
    }
  }
  return checksums;
}
