import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePicker, PickedFile } from '../ports/files';
import { getContentType } from './content-types';
import { deleteIfExists, readChunks, toReadableFile, writeChunks } from './file-io';

/** The directory picker reports a cancellation as an error; iOS's code comes first. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export function createFilePicker(dataDirectory: Directory): FilePicker {
  return {
    pickFile,
    saveToDirectory: async (path) => {
      const directory = await pickDirectory();
      if (directory === null) return 'cancelled';
      await copyAndVerify(new File(dataDirectory, path), directory);
      return 'saved';
    },
  };
}

async function pickFile(): Promise<PickedFile | null> {
  // Android's document providers mislabel CSV files, so every type is offered.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return null;

  const cachedCopy = new File(asset.uri);
  return {
    ...toReadableFile(cachedCopy),
    // The cached copy has a random name.
    name: asset.name,
    release: () => Promise.resolve(cachedCopy).then(deleteIfExists),
  };
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

// `File.copy` cannot be used: into a content:// directory it can neither rename nor return the copy.
async function copyAndVerify(source: File, directory: Directory): Promise<void> {
  const name = findUnusedName(directory, source);
  const copy = directory.createFile(name, getContentType(source).mimeType);
  try {
    await writeChunks(copy, readChunks(source));
    if ((await copy.digest('SHA-256')) !== (await source.digest('SHA-256'))) {
      throw new Error(`The SHA-256 digest of the copy of ${source.name} does not match`);
    }
  } catch (error) {
    deleteIfExists(copy);
    throw error;
  }
}

function findUnusedName(directory: Directory, source: File): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name: stem, ext: extension } = Paths.parse(source);
  let name = source.name;
  for (let copyNumber = 2; usedNames.has(name); copyNumber += 1) {
    name = `${stem}-${copyNumber}${extension}`;
  }
  return name;
}
