import type { ReactNode } from 'react';

import { DISCLAIMER } from '../../ledger/labels';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { BackupSettings } from '../backup/backup-settings';
import { BankSettings } from '../bank/bank-settings';
import { SafetySettings } from '../safety/safety-settings';
import { LedgerSettings } from './ledger-settings';
import { ReminderSettings } from './reminder-settings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <LedgerSettings />
      <ReminderSettings />
      <BankSettings />
      <BackupSettings />
      <SafetySettings />
      <Text variant="caption" tone="muted">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}
