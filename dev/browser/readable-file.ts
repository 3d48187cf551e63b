import type { ReadableFile } from '../../src/ports/files';

const CHUNK_BYTES = 256 * 1024;

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: () => readBlob(file),
    readRange: (offset, byteCount) => readBlob(file.slice(offset, offset + byteCount)),
    async *readChunks() {
      for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
        yield await readBlob(file.slice(offset, offset + CHUNK_BYTES));
      }
    },
  };
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
