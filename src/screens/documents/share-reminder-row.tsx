import type { ReactNode } from 'react';

import { useShareReminder } from '../../state/documents';
import { useToast } from '../../state/toast';
import { ShareIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';

/** For a tenancy that has at least one overdue charge. */
export function ShareReminderRow({ tenancyId }: { tenancyId: string }): ReactNode {
  const shareReminder = useShareReminder();
  const { showFailure } = useToast();

  return (
    <ListRow
      title="Share reminder"
      icon={ShareIcon}
      onPress={() => void shareReminder.run(tenancyId).then(showFailure)}
    />
  );
}
