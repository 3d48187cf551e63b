import { useCallback, useState } from 'react';

import type { SafetyCopy } from '../ledger/storage/safety-copies';
import type { Services } from '../ports/services';
import { pickBackup, type PickedBackup } from '../tasks/backup/import-backup';
import {
  recoverFromBackup,
  recoverFromSafetyCopy,
  shareCopyFile,
  shareDatabaseFile,
  startEmptyLedger,
} from '../tasks/storage/recover-ledger';
import type { Session } from './runtime/session';
import { type TaskOutcome, useTaskRunner } from './runtime/task-hook';
import { type CopyListing, useCopyListing } from './safety-copies';
import { createToastControls } from './toast';

type RecoveryTask = (services: Services) => Promise<void>;
export type RecoveryOutcome = Promise<TaskOutcome<void> | null>;

/** The actions of the recovery screen. While one is running, the others do nothing. */
export interface Recovery {
  copies: CopyListing;
  isRunning: boolean;
  importProgress: { label: string; progress: number } | null;
  retryOpening: () => RecoveryOutcome;
  restoreCopy: (copy: SafetyCopy) => RecoveryOutcome;
  importBackup: (confirmBackup: (backup: PickedBackup) => Promise<boolean>) => RecoveryOutcome;
  startEmptyLedger: () => RecoveryOutcome;
  shareDatabase: () => RecoveryOutcome;
  shareCopy: (copy: SafetyCopy) => RecoveryOutcome;
}

export function useRecovery(session: Session): Recovery {
  const { run, isRunning } = useTaskRunner(
    session,
    useCallback((task: RecoveryTask) => task(session.services), [session]),
    "That didn't work. Check that the phone has free space, then try again.",
  );
  const [importProgress, setImportProgress] = useState<Recovery['importProgress']>(null);

  async function reopenLedger(message?: string): Promise<void> {
    const runtime = await session.restart();
    if (runtime && message) createToastControls(runtime.state).showSuccess(message);
  }

  return {
    // A failed recovery may have added the quarantined database to the list.
    copies: useCopyListing(session.services.files, isRunning),
    isRunning,
    importProgress,
    retryOpening: () => run(() => reopenLedger()),
    restoreCopy: (copy) =>
      run(async (services) => {
        await recoverFromSafetyCopy(services, copy);
        await reopenLedger('Safety copy restored');
      }),
    importBackup: (confirmBackup) =>
      run(async (services) => {
        const backup = await pickBackup(services, (progress) =>
          setImportProgress({ label: 'Checking the backup…', progress }),
        );
        if (backup === null) return;
        try {
          if (!(await confirmBackup(backup))) return;
          await recoverFromBackup(services, backup, (progress) =>
            setImportProgress({ label: 'Restoring your records…', progress }),
          );
        } finally {
          await backup.release();
        }
        await reopenLedger('Backup imported');
      }).finally(() => setImportProgress(null)),
    startEmptyLedger: () =>
      run(async (services) => {
        await startEmptyLedger(services);
        await reopenLedger();
      }),
    shareDatabase: () => run(shareDatabaseFile),
    shareCopy: (copy) => run((services) => shareCopyFile(services, copy)),
  };
}
