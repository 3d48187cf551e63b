import type { ReactNode } from 'react';

import {
  COPY_RETENTION_DAYS,
  DAILY_COPY_COUNT,
  type SafetyCopy,
} from '../../ledger/storage/safety-copies';
import { useRestoreSafetyCopy, useSafetyCopies, useShareCopyFile } from '../../state/safety-copies';
import { useToast } from '../../state/toast';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../routes';
import { SafetyCopyList } from './safety-copy-list';

const RETENTION_NOTE =
  `The last ${DAILY_COPY_COUNT} daily copies are kept. A copy made before a deletion, ` +
  `a restore or an app update is kept for ${COPY_RETENTION_DAYS} days.`;

export function SafetyCopiesScreen({ navigation }: ScreenProps<'SafetyCopies'>): ReactNode {
  const listing = useSafetyCopies();
  const restoreTask = useRestoreSafetyCopy();
  const shareTask = useShareCopyFile();
  const { showFailure, showSuccess } = useToast();

  async function restoreCopy(copy: SafetyCopy): Promise<void> {
    const outcome = await restoreTask.run(copy);
    showFailure(outcome);
    if (!outcome?.ok) return;
    navigation.popToTop();
    showSuccess('Safety copy restored');
  }

  return (
    <Screen>
      <ScreenTitle
        title="Safety copies"
        subtitle="Go back to an earlier day, or take back a deletion. These copies stay on this phone, so you still need a backup."
      />
      {restoreTask.isRunning ? (
        <Notice tone="info" message="Restoring your records…" />
      ) : (
        <SafetyCopyList
          listing={listing}
          emptyMessage="No safety copies yet. The first is made when you record something."
          restoreNote={`What you have now is kept as a safety copy for ${COPY_RETENTION_DAYS} days.`}
          onRestore={(copy) => void restoreCopy(copy)}
          onShare={(copy) => void shareTask.run(copy).then(showFailure)}
        />
      )}
      <Text variant="caption" tone="muted">
        {RETENTION_NOTE}
      </Text>
    </Screen>
  );
}
