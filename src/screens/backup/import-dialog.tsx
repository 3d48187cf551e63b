import { type ReactNode, useEffect, useState } from 'react';

import { formatTimestampDate } from '../../ledger/dates/date-format';
import { SAFETY_COPY_NOTE } from '../../ledger/storage/safety-copies';
import { type ImportPreview, useReplaceLedger } from '../../state/backup';
import { useToast } from '../../state/toast';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Dialog } from '../../ui/overlays/dialog';
import { ProgressBar } from '../../ui/progress-bar';
import { listBackupWarnings } from './backup-warnings';
import { SummaryTable } from './summary-table';

interface ImportDialogProps {
  preview: ImportPreview;
  onDismissed: () => void;
}

export function ImportDialog({ preview, onDismissed }: ImportDialogProps): ReactNode {
  const { backup, fileSummary, phoneSummary } = preview;
  const replaceTask = useReplaceLedger();
  const { showSuccess } = useToast();
  const [isVisible, setIsVisible] = useState(true);
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useEffect(() => () => void backup.release(), [backup]);

  async function replaceLedger(): Promise<void> {
    setErrorMessage(null);
    const outcome = await replaceTask.run(backup, setProgress);
    if (outcome === null) return;
    setProgress(0);
    if (outcome.ok) {
      setIsVisible(false);
      showSuccess('Backup imported');
    } else {
      setErrorMessage(outcome.message);
    }
  }

  return (
    <Dialog
      title="Import this backup?"
      message={`${describeBackup(backup.createdAt)} replaces all the records and settings on this phone. ${SAFETY_COPY_NOTE}`}
      visible={isVisible}
      onClose={() => {
        if (!replaceTask.isRunning) setIsVisible(false);
      }}
      onDismissed={onDismissed}
    >
      <SummaryTable fileSummary={fileSummary} phoneSummary={phoneSummary} />
      {listBackupWarnings(backup).map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {replaceTask.isRunning && <ProgressBar label="Restoring your records…" progress={progress} />}
      <Button
        label="Replace my data"
        variant="destructive"
        busy={replaceTask.isRunning}
        disabled={!isVisible}
        onPress={() => void replaceLedger()}
      />
    </Dialog>
  );
}

function describeBackup(createdAt: string | null): string {
  if (createdAt === null) return 'The backup';
  return `The backup from ${formatTimestampDate(createdAt)}`;
}
