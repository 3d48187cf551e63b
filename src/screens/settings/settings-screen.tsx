import type { ReactNode } from 'react';

import { DISCLAIMER } from '../../ledger/labels';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { BackupSection } from '../backup/backup-section';
import { BankSettings } from '../bank/bank-settings';
import { SafetySection } from '../safety/safety-section';
import { LedgerSettings } from './ledger-settings';
import { ReminderSettings } from './reminder-settings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <LedgerSettings />
      <ReminderSettings />
      <BankSettings />
      <BackupSection />
      <SafetySection />
      <Text variant="caption" tone="muted">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}
