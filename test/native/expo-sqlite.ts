import { openNodeConnection, openNodeImage } from '../../dev/node/sqlite-connection';
import { File } from './expo-file-system';

export async function openDatabaseAsync(name: string, _options: object, directoryUri: string) {
  const file = new File(directoryUri, name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return openNodeConnection(file.path);
}

export async function deserializeDatabaseAsync(image: Uint8Array) {
  return openNodeImage(image);
}
