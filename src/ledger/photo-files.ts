/** Holds the receipt photos. Relative to the data directory. */
export const PHOTO_DIRECTORY = 'photos';

export function createPhotoFileName(uuid: string): string {
  return `${uuid}.jpg`;
}

/** The `FileStorage` path for the `fileName` of an `ExpensePhoto`. */
export function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/** Accepts no separator and no leading dot, so the name cannot leave the photo directory. */
export function isPhotoFileName(text: string): boolean {
  return /^[\w-]{1,64}\.jpg$/.test(text);
}
