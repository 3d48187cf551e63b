import { type ReactNode, useState } from 'react';

import { summarizeLedger } from '../../ledger/storage/ledger-summary';
import { type Recovery, type RecoveryOutcome, useRecovery } from '../../state/recovery';
import type { Session } from '../../state/runtime/session';
import type { DatabaseProblem } from '../../store/database-error';
import type { PickedBackup } from '../../tasks/backup/import-backup';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { DownloadIcon, PlusIcon, ShareIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useConfirm } from '../../ui/overlays/question';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { ScreenTitle, Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { listBackupWarnings } from '../backup/backup-warnings';
import { formatRecordCounts, SafetyCopyList } from '../safety/safety-copy-list';
import { PROBLEM_TEXT } from './problem-text';

const QUARANTINE_NOTE = 'Whatever is in the old file is kept, under Safety copies in Settings.';

interface RecoveryScreenProps {
  session: Session;
  problem: DatabaseProblem;
}

/** Replaces the whole app while its database cannot be used. */
export function RecoveryScreen({ session, problem }: RecoveryScreenProps): ReactNode {
  const recovery = useRecovery(session);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { title, message } = PROBLEM_TEXT[problem];
  const isTransient = problem === 'unavailable';
  // After a transient error the records are presumably intact, so the options start collapsed.
  const [areOptionsVisible, setAreOptionsVisible] = useState(!isTransient);

  function showOutcome(pendingOutcome: RecoveryOutcome): void {
    setErrorMessage(null);
    void pendingOutcome.then((outcome) => {
      if (outcome?.ok === false) setErrorMessage(outcome.message);
    });
  }

  return (
    <Screen
      footer={
        <>
          {recovery.importProgress && <ProgressBar {...recovery.importProgress} />}
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          <Button
            label="Try again"
            variant={isTransient ? 'primary' : 'outline'}
            busy={recovery.isRunning}
            onPress={() => showOutcome(recovery.retryOpening())}
          />
        </>
      }
    >
      <ScreenTitle title={title} />
      <Text tone="muted">{message}</Text>
      {isTransient && (
        <Disclosure
          label="If it keeps happening"
          variant="link"
          isExpanded={areOptionsVisible}
          onChange={setAreOptionsVisible}
        />
      )}
      {areOptionsVisible && (
        <RecoveryOptions
          recovery={recovery}
          hasFile={problem !== 'missing'}
          showOutcome={showOutcome}
        />
      )}
    </Screen>
  );
}

interface RecoveryOptionsProps {
  recovery: Recovery;
  hasFile: boolean;
  showOutcome: (pendingOutcome: RecoveryOutcome) => void;
}

function RecoveryOptions({ recovery, hasFile, showOutcome }: RecoveryOptionsProps): ReactNode {
  const confirm = useConfirm();

  function confirmBackup(backup: PickedBackup): Promise<boolean> {
    const contents = `It holds ${formatRecordCounts(summarizeLedger(backup.snapshot))}.`;
    return confirm({
      title: 'Import this backup?',
      message: [contents, ...listBackupWarnings(backup), QUARANTINE_NOTE].join(' '),
      confirmLabel: 'Replace my data',
    });
  }

  async function confirmEmptyLedger(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Start an empty ledger?',
      message: `You start again with no records. ${QUARANTINE_NOTE}`,
      confirmLabel: 'Start again',
      isDestructive: true,
    });
    if (isConfirmed) showOutcome(recovery.startEmptyLedger());
  }

  return (
    <>
      <Section title="Safety copies">
        <SafetyCopyList
          listing={recovery.copies}
          emptyMessage="There are no safety copies on this phone."
          restoreNote={QUARANTINE_NOTE}
          onRestore={(copy) => showOutcome(recovery.restoreCopy(copy))}
          onShare={(copy) => showOutcome(recovery.shareCopy(copy))}
        />
      </Section>
      <Section title="Other options">
        <CardList>
          <ListRow
            title="Import a backup file"
            icon={DownloadIcon}
            onPress={() => showOutcome(recovery.importBackup(confirmBackup))}
          />
          {hasFile && (
            <ListRow
              title="Share the file as it is"
              subtitle="For someone you trust to repair"
              icon={ShareIcon}
              onPress={() => showOutcome(recovery.shareDatabase())}
            />
          )}
          <ListRow
            title="Start an empty ledger"
            icon={PlusIcon}
            onPress={() => void confirmEmptyLedger()}
          />
        </CardList>
      </Section>
    </>
  );
}
