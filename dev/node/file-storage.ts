import { createReadStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStorage, ReadableFile } from '../../src/ports/files';

export function createNodeFileStorage(dataDirectory: string): FileStorage {
  const resolvePath = (path: string): string => join(dataDirectory, path);
  return {
    writeFile: (path, chunks) => writeAtomically(resolvePath(path), chunks),
    openFile: async (path) =>
      existsSync(resolvePath(path)) ? openNodeFile(resolvePath(path)) : null,
    listFiles: (directory) => listFileNames(resolvePath(directory)),
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    deleteAllExcept: async (fileName) => {
      for (const name of await readdir(dataDirectory)) {
        if (name !== fileName) await rm(resolvePath(name), { recursive: true });
      }
    },
    getImageUri: (path) => Promise.resolve(pathToFileURL(resolvePath(path)).href),
    clearCache: () => Promise.resolve(),
  };
}

async function openNodeFile(path: string): Promise<ReadableFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    sizeBytes: size,
    readBytes: async () => new Uint8Array(await readFile(path)),
    readRange: (offset, byteCount) => readRange(path, offset, byteCount),
    readChunks: () => createReadStream(path),
  };
}

async function readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = await open(path);
  try {
    const { buffer } = await handle.read(new Uint8Array(byteCount), { position: offset });
    return buffer;
  } finally {
    await handle.close();
  }
}

async function writeAtomically(
  path: string,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, chunks);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function listFileNames(directory: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const entries = await readdir(directory, { withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
