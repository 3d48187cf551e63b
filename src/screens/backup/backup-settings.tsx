import { type ReactNode, useState } from 'react';

import { formatTimestampDate } from '../../ledger/dates/date-format';
import {
  type ImportPreview,
  useConfirmBackup,
  usePreviewImport,
  useSaveBackup,
  useShareBackup,
} from '../../state/backup';
import type { TaskRunner } from '../../state/runtime/task-hook';
import { useSettings } from '../../state/settings';
import { useToast } from '../../state/toast';
import type { ProgressListener } from '../../tasks/task-context';
import { CardList } from '../../ui/card';
import { DownloadIcon, FolderIcon, ShareIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/overlays/question';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { useAppNavigation } from '../routes';
import { ImportDialog } from './import-dialog';

export function BackupSettings(): ReactNode {
  const navigation = useAppNavigation();
  const shareTask = useShareBackup();
  const confirmTask = useConfirmBackup();
  const saveTask = useSaveBackup();
  const previewTask = usePreviewImport();
  const confirm = useConfirm();
  const { showSuccess, dismissToast } = useToast();
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const isRunning = shareTask.isRunning || saveTask.isRunning || previewTask.isRunning;

  /** Resolves to null when the task fails, or when another one is running. */
  async function runTask<Result>(
    task: TaskRunner<[ProgressListener], Result>,
  ): Promise<Result | null> {
    if (isRunning) return null;
    dismissToast();
    setProgress(0);
    setErrorMessage(null);
    const outcome = await task.run(setProgress);
    if (outcome?.ok === false) setErrorMessage(outcome.message);
    return outcome?.ok ? outcome.result : null;
  }

  async function exportBackup(): Promise<void> {
    const backupFile = await runTask(shareTask);
    if (backupFile === null) return;
    const isSaved = await confirm({
      title: 'Did you save the backup?',
      message: 'It counts once the file is safe, such as in your e-mail or on a computer.',
      confirmLabel: 'Yes, I saved it',
      cancelLabel: 'No',
    });
    if (!isSaved) return;
    const outcome = await confirmTask.run(backupFile.createdAt);
    if (outcome?.ok === false) setErrorMessage(outcome.message);
    else showSuccess('Backup saved');
  }

  async function saveBackup(): Promise<void> {
    if ((await runTask(saveTask)) === 'saved') {
      showSuccess('Backup saved. Keep a copy somewhere other than this phone.');
    }
  }

  async function importBackup(): Promise<void> {
    // A dialog that is still fading out would otherwise close the new preview.
    setPreview(null);
    const newPreview = await runTask(previewTask);
    if (newPreview === null) return;
    if (navigation.isFocused()) setPreview(newPreview);
    else await newPreview.backup.release();
  }

  const actions = [
    { title: 'Export backup', icon: ShareIcon, run: exportBackup },
    { title: 'Save backup to a folder', icon: FolderIcon, run: saveBackup },
    { title: 'Import backup', icon: DownloadIcon, run: importBackup },
  ];

  return (
    <Section title="Backup">
      <CardList>
        <LastBackupRow />
        {actions.map(({ run, ...action }) => (
          <ListRow key={action.title} {...action} titleTone="accent" onPress={() => void run()} />
        ))}
      </CardList>
      {isRunning && (
        <ProgressBar
          label={previewTask.isRunning ? 'Checking the backup…' : 'Making the backup…'}
          progress={progress}
        />
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {preview !== null && <ImportDialog preview={preview} onDismissed={() => setPreview(null)} />}
    </Section>
  );
}

function LastBackupRow(): ReactNode {
  const { lastBackupAt } = useSettings();
  return lastBackupAt === null ? (
    <ListRow
      title="No backup yet"
      subtitle="Your records are only on this phone. If it is lost, you lose everything."
    />
  ) : (
    <ListRow
      title={`Last backup: ${formatTimestampDate(lastBackupAt)}`}
      subtitle="If this phone is lost, you lose everything recorded since then."
    />
  );
}
