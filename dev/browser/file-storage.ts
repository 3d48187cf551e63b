import type { FileStorage } from '../../src/ports/files';
import { toReadableFile } from './readable-file';

/** Stores files in the browser's origin private file system, where they survive a reload. */
export function createFileStorage(dataDirectoryName: string): FileStorage {
  const resolvePath = (path: string): string => `${dataDirectoryName}/${path}`;
  return {
    writeFile: async (path, chunks) => {
      // Collected first, so that a failing source does not leave an empty file behind.
      const parts: Blob[] = [];
      for await (const chunk of chunks) parts.push(new Blob([chunk.slice()]));
      await writeBlob(resolvePath(path), new Blob(parts));
    },
    openFile: (path) => catchNotFound(readFile(resolvePath(path)).then(toReadableFile), null),
    listFiles: (directory) => catchNotFound(listFileNames(resolvePath(directory)), []),
    deleteFile: (path) => catchNotFound(removeFile(resolvePath(path)), undefined),
    deleteAllExcept: async (fileName) => {
      const directory = await openDirectory(dataDirectoryName, { create: true });
      for (const name of await Array.fromAsync(directory.keys())) {
        if (name !== fileName) await directory.removeEntry(name, { recursive: true });
      }
    },
    getImageUri: async (path) => URL.createObjectURL(await readFile(resolvePath(path))),
    clearCache: () => Promise.resolve(),
  };
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const { directory, name } = await openParentDirectory(path, { create: true });
  const handle = await directory.getFileHandle(name, { create: true });
  // A writable stream replaces the file's content atomically when it closes.
  await blob.stream().pipeTo(await handle.createWritable());
}

async function readFile(path: string): Promise<File> {
  const { directory, name } = await openParentDirectory(path);
  const handle = await directory.getFileHandle(name);
  return handle.getFile();
}

async function removeFile(path: string): Promise<void> {
  const { directory, name } = await openParentDirectory(path);
  await directory.removeEntry(name);
}

async function listFileNames(path: string): Promise<string[]> {
  const directory = await openDirectory(path);
  const entries = await Array.fromAsync(directory.values());
  return entries.filter((entry) => entry.kind === 'file').map((entry) => entry.name);
}

async function openParentDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directory: await openDirectory(path.slice(0, separatorIndex), options),
    name: path.slice(separatorIndex + 1),
  };
}

async function openDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

async function catchNotFound<Result>(promise: Promise<Result>, fallback: Result): Promise<Result> {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return fallback;
    throw error;
  }
}
