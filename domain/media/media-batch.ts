// The body of a download: for each file, its length as a big-endian uint32 and then its bytes. Length 0 means no file.

export const MAX_MEDIA_BATCH_SIZE = 50;

const LENGTH_BYTE_COUNT = 4;

export function encodeMediaBatch(files: readonly Uint8Array[]): Uint8Array {
  const body = new Uint8Array(files.reduce((byteCount, file) => byteCount + LENGTH_BYTE_COUNT + file.length, 0));
  let offset = 0;
  for (const file of files) {
    new DataView(body.buffer).setUint32(offset, file.length);
    body.set(file, offset + LENGTH_BYTE_COUNT);
    offset += LENGTH_BYTE_COUNT + file.length;
  }
  return body;
}

/** Omits a truncated last file. */
export function decodeMediaBatch(body: ArrayBuffer): Uint8Array[] {
  const files: Uint8Array[] = [];
  let offset = 0;
  while (offset + LENGTH_BYTE_COUNT <= body.byteLength) {
    const start = offset + LENGTH_BYTE_COUNT;
    offset = start + new DataView(body).getUint32(offset);
    if (offset <= body.byteLength) files.push(new Uint8Array(body.slice(start, offset)));
  }
  return files;
}
