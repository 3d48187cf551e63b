import { useEffect, useState } from 'react';

import { getPhotoPath } from '../ledger/expenses/photo-files';
import { listYearPhotos } from '../store/queries/photos';
import { createPhotoRetainer, importPhoto, type PhotoRetainer } from '../tasks/photos/photos';
import { shareYearPhotos } from '../tasks/photos/share-year-photos';
import { createQueryHook } from './runtime/query-hook';
import { useRuntime } from './runtime/runtime';
import { createTaskHook } from './runtime/task-hook';
import { runWhenUndoExpires } from './runtime/undo-expiry';

export const useYearPhotos = createQueryHook(listYearPhotos);

export const useImportPhoto = createTaskHook(importPhoto, "Couldn't add the photo. Try again.");
export const useShareYearPhotos = createTaskHook(
  shareYearPhotos,
  "Couldn't share the photos. Try again.",
);

export function useCanUseCamera(): boolean {
  return useRuntime().services.photoPicker.canUseCamera;
}

/**
 * Retains every photo that a form has held, while the form is open and then for as long as its
 * save can be undone: an Undo may bring back a removed photo.
 */
export function usePhotoRetainer(fileNames: readonly string[]): PhotoRetainer {
  const { store, state } = useRuntime();
  const [retainer] = useState(() => createPhotoRetainer(store));
  useEffect(() => fileNames.forEach(retainer.retain), [fileNames, retainer]);
  useEffect(() => () => runWhenUndoExpires(state, retainer.release), [state, retainer]);
  return retainer;
}

/** Undefined while the URI resolves, and null when it cannot. */
export function usePhotoUri(fileName: string): string | null | undefined {
  const { files } = useRuntime().services;
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    files.getImageUri(getPhotoPath(fileName)).then(setUri, () => setUri(null));
  }, [files, fileName]);
  return uri;
}
