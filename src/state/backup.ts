import { type LedgerSummary, summarizeLedger } from '../ledger/storage/ledger-summary';
import { recordBackup } from '../store/change-dates';
import { readSnapshot } from '../store/snapshot';
import { saveBackupToDirectory, shareBackup } from '../tasks/backup/export-backup';
import { pickBackup, type PickedBackup, restoreBackup } from '../tasks/backup/import-backup';
import { runWithSafetyCopy } from '../tasks/storage/safety-copies';
import type { ProgressListener } from '../tasks/task-context';
import { publishLedgerChange } from './runtime/command-hook';
import { SAVE_FAILED_MESSAGE } from './runtime/failure';
import { publishLedgerReplacement } from './runtime/refresh-ledger';
import type { Runtime } from './runtime/runtime';
import { createTaskHook } from './runtime/task-hook';

export interface ImportPreview {
  backup: PickedBackup;
  fileSummary: LedgerSummary;
  phoneSummary: LedgerSummary;
}

export const useShareBackup = createTaskHook(
  shareBackup,
  "Couldn't make the backup. Check that the phone has free space, then try again.",
);
export const useConfirmBackup = createTaskHook(confirmBackup, SAVE_FAILED_MESSAGE);
export const useSaveBackup = createTaskHook(
  saveBackup,
  "Couldn't save the backup. Check that there is free space, or try another folder.",
);
export const usePreviewImport = createTaskHook(
  previewImport,
  "Couldn't read that file. Save it on this phone, then try again.",
);
export const useReplaceLedger = createTaskHook(
  replaceLedger,
  "Couldn't import the backup. Your data hasn't changed. Check that the phone has free space, then try again.",
);

function confirmBackup(runtime: Runtime, createdAt: string): Promise<void> {
  recordBackup(runtime.store, createdAt);
  publishLedgerChange(runtime);
  return Promise.resolve();
}

async function saveBackup(
  runtime: Runtime,
  onProgress: ProgressListener,
): Promise<'saved' | 'cancelled'> {
  const outcome = await saveBackupToDirectory(runtime, onProgress);
  if (outcome === 'saved') publishLedgerChange(runtime);
  return outcome;
}

export async function previewImport(
  { services, store }: Runtime,
  onProgress: ProgressListener,
): Promise<ImportPreview | null> {
  // Read first, so that the two ledgers are never in memory together.
  const phoneSummary = summarizeLedger(readSnapshot(store));
  const backup = await pickBackup(services, onProgress);
  return backup && { backup, fileSummary: summarizeLedger(backup.snapshot), phoneSummary };
}

export async function replaceLedger(
  runtime: Runtime,
  backup: PickedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  await runWithSafetyCopy(runtime, 'restore', () => restoreBackup(runtime, backup, onProgress));
  publishLedgerReplacement(runtime);
}
