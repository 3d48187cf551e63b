import type { ReactNode } from 'react';

import { formatDate } from '../../ledger/dates/date-format';
import { useOverdueChangeDate } from '../../state/backup-reminder';
import { Notice } from '../../ui/notice';
import { useAppNavigation } from '../routes';

export function BackupNotice(): ReactNode {
  const navigation = useAppNavigation();
  const changeDate = useOverdueChangeDate();
  if (changeDate === null) return null;
  return (
    <Notice
      message={`Changes since ${formatDate(changeDate)} aren't backed up`}
      actions={[{ label: 'Back up', onPress: () => navigation.navigate('Settings') }]}
    />
  );
}
