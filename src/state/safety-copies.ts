import { useEffect, useState } from 'react';

import type { SafetyCopy } from '../ledger/storage/safety-copies';
import type { FileStorage } from '../ports/files';
import { shareCopyFile } from '../tasks/storage/recover-ledger';
import { restoreSafetyCopy } from '../tasks/storage/safety-copies';
import { listCopiesWithCounts, type ListedCopy } from '../tasks/storage/safety-copy-files';
import { toFailure } from './runtime/failure';
import { useFocusedState } from './runtime/focused-state';
import { publishLedgerReplacement } from './runtime/refresh-ledger';
import { type Runtime, useRuntime } from './runtime/runtime';
import { createTaskHook, type TaskOutcome } from './runtime/task-hook';

const RESTORE_FAILED_MESSAGE =
  "Couldn't restore your records. Check that the phone has free space, then try again.";
const SHARE_FAILED_MESSAGE =
  "Couldn't share the file. Check that the phone has free space, then try again.";

/** Null until the first listing completes. */
export type CopyListing = TaskOutcome<ListedCopy[]> | null;

export const useRestoreSafetyCopy = createTaskHook(async (runtime: Runtime, copy: SafetyCopy) => {
  await restoreSafetyCopy(runtime, copy);
  publishLedgerReplacement(runtime);
}, RESTORE_FAILED_MESSAGE);

export const useShareCopyFile = createTaskHook(
  ({ services }: Runtime, copy: SafetyCopy) => shareCopyFile(services, copy),
  SHARE_FAILED_MESSAGE,
);

export function useSafetyCopies(): CopyListing {
  return useCopyListing(useRuntime().services.files, useFocusedState('safetyCopyRevision'));
}

/** Lists the copies again whenever `revision` changes. */
export function useCopyListing(files: FileStorage, revision: unknown): CopyListing {
  const [listing, setListing] = useState<CopyListing>(null);
  useEffect(() => {
    listCopiesWithCounts(files).then(
      (result) => setListing({ ok: true, result }),
      (error: unknown) => setListing(toFailure(error, "Couldn't list the safety copies.")),
    );
  }, [files, revision]);
  return listing;
}
