import type { FileStorage } from '../../ports/files';

/**
 * A boolean that is stored as an empty file of this name. Unlike a row, it can be read while the
 * database is closed or damaged, and it outlives a recovery that replaces the database.
 */
export type Marker = 'damage-detected' | 'deletion-requested' | 'reminders-enabled';

export async function hasMarker(files: FileStorage, marker: Marker): Promise<boolean> {
  return (await files.openFile(marker)) !== null;
}

export function setMarker(files: FileStorage, marker: Marker): Promise<void> {
  return files.writeFile(marker, []);
}

export function clearMarker(files: FileStorage, marker: Marker): Promise<void> {
  return files.deleteFile(marker);
}
