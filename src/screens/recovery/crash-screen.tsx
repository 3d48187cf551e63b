import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useShareBackup } from '../../state/backup';
import { useToast } from '../../state/toast';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/section';
import { Text } from '../../ui/text';

/** Replaces the navigator after a screen throws. The backup helps when the Dashboard itself does. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const backupTask = useShareBackup();
  const { showFailure } = useToast();

  return (
    <Screen>
      <ScreenTitle title="Something went wrong" />
      <Text tone="muted">
        That screen stopped working. Everything you had saved is still there.
      </Text>
      <Button label="Back to Dashboard" onPress={() => resetErrorBoundary()} />
      <Button
        label="Export backup"
        variant="outline"
        busy={backupTask.isRunning}
        onPress={() => void backupTask.run().then(showFailure)}
      />
    </Screen>
  );
}
