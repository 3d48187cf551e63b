import { FileMode, type Directory, type File } from 'expo-file-system';

import type { ReadableFile } from '../ports/files';

const CHUNK_BYTES = 256 * 1024;

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    readRange: (offset, byteCount) => readRange(file, offset, byteCount),
    readChunks: () => readChunks(file),
  };
}

async function readRange(file: File, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export async function* readChunks(file: File): AsyncGenerator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    let chunk = await handle.readBytes(CHUNK_BYTES);
    while (chunk.length > 0) {
      yield chunk;
      chunk = await handle.readBytes(CHUNK_BYTES);
    }
  } finally {
    handle.close();
  }
}

/** `file` must exist and be empty: iOS cannot open a missing file, and this mode never truncates. */
export async function writeChunks(
  file: File,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) await handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Turns an exception of a synchronous native call into a rejection. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
