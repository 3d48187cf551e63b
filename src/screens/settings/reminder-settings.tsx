import { type ReactNode, useState } from 'react';

import { REMINDER_HOUR } from '../../ledger/charges/reminders';
import {
  useOpenSystemSettings,
  useReminderStatus,
  useSetRemindersEnabled,
} from '../../state/reminders';
import { useToast } from '../../state/toast';
import { Card } from '../../ui/card';
import { SwitchInput } from '../../ui/forms/switch-field';
import { Notice } from '../../ui/notice';

export function ReminderSettings(): ReactNode {
  const status = useReminderStatus();
  const setEnabledTask = useSetRemindersEnabled();
  const { showError } = useToast();
  const [wasRefused, setWasRefused] = useState(false);

  async function setEnabled(isEnabled: boolean): Promise<void> {
    const outcome = await setEnabledTask.run(isEnabled);
    if (outcome === null) return;
    if (outcome.ok) setWasRefused(isEnabled && outcome.result === 'off');
    else showError(outcome.message);
  }

  return (
    <>
      <Card>
        <SwitchInput
          label="Reminders"
          hint={`At ${REMINDER_HOUR} am when rent falls due, turns overdue or a schedule is about to run out. They show no names or amounts.`}
          value={status !== 'off'}
          onChange={(isEnabled) => void setEnabled(isEnabled)}
        />
      </Card>
      {wasRefused && (
        <PermissionNotice message="Rent Ledger isn't allowed to send notifications. Allow them in your phone's settings, then switch Reminders on." />
      )}
      {status === 'blocked' && (
        <PermissionNotice message="Reminders can't reach you, because notifications are turned off for Rent Ledger. Allow them in your phone's settings." />
      )}
    </>
  );
}

function PermissionNotice({ message }: { message: string }): ReactNode {
  const openSettingsTask = useOpenSystemSettings();
  const { showFailure } = useToast();

  return (
    <Notice
      tone="danger"
      message={message}
      actions={[
        {
          label: 'Open phone settings',
          onPress: () => void openSettingsTask.run().then(showFailure),
        },
      ]}
    />
  );
}
