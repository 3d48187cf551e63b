import {
  createPhotoFileName,
  getPhotoPath,
  PHOTO_DIRECTORY,
} from '../../ledger/expenses/photo-files';
import type { PhotoPick, PhotoSource } from '../../ports/photo-picker';
import { listReferencedPhotoNames } from '../../store/queries/photos';
import { runQuery } from '../../store/run-query';
import type { Store } from '../../store/store';
import type { TaskContext } from '../task-context';

/** Protects photos that no expense refers to from `deleteUnusedPhotos`, until it is released. */
export interface PhotoRetainer {
  retain: (fileName: string) => void;
  release: () => void;
}

export type PhotoImport =
  { status: 'stored'; fileName: string } | Exclude<PhotoPick, { status: 'picked' }>;

const retainedSetsByStore = new WeakMap<Store, Set<ReadonlySet<string>>>();

export function createPhotoRetainer(store: Store): PhotoRetainer {
  const retainedSets = retainedSetsByStore.get(store) ?? new Set();
  retainedSetsByStore.set(store, retainedSets);
  const fileNames = new Set<string>();
  return {
    retain: (fileName) => {
      fileNames.add(fileName);
      retainedSets.add(fileNames);
    },
    release: () => {
      retainedSets.delete(fileNames);
    },
  };
}

/** Has the user take or choose a photo, and stores it under the protection of `retainer`. */
export async function importPhoto(
  { services }: TaskContext,
  source: PhotoSource,
  retainer: PhotoRetainer,
): Promise<PhotoImport> {
  const pick = await services.photoPicker.pickPhoto(source);
  if (pick.status !== 'picked') return pick;

  const fileName = createPhotoFileName(services.createId());
  retainer.retain(fileName);
  await services.files.writeFile(getPhotoPath(fileName), [pick.jpeg]);
  return { status: 'stored', fileName };
}

/** Deletes each photo that no expense, `PhotoRetainer` or entry of `keptFileNames` refers to. */
export async function deleteUnusedPhotos(
  { services: { files }, store }: TaskContext,
  keptFileNames: Iterable<string>,
): Promise<void> {
  const storedFileNames = await files.listFiles(PHOTO_DIRECTORY);
  // Read after the listing, so that a photo that was added meanwhile counts as used.
  const usedFileNames = new Set([
    ...keptFileNames,
    ...runQuery(store, listReferencedPhotoNames),
    ...listRetainedFileNames(store),
  ]);
  for (const fileName of storedFileNames) {
    if (!usedFileNames.has(fileName)) await files.deleteFile(getPhotoPath(fileName));
  }
}

function listRetainedFileNames(store: Store): string[] {
  return [...(retainedSetsByStore.get(store) ?? [])].flatMap((fileNames) => [...fileNames]);
}
