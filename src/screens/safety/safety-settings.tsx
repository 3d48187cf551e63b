import { type ReactNode, useState } from 'react';

import { useDeleteAllData } from '../../state/deletion';
import { useToast } from '../../state/toast';
import { CardList } from '../../ui/card';
import { ChevronRightIcon, HistoryIcon, TrashIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useAppNavigation } from '../routes';
import { DeleteAllDialog } from './delete-all-dialog';

export function SafetySettings(): ReactNode {
  const navigation = useAppNavigation();
  const deleteTask = useDeleteAllData();
  const { showFailure } = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function finishDialog(isConfirmed: boolean): Promise<void> {
    setIsDialogOpen(false);
    if (isConfirmed) showFailure(await deleteTask.run());
  }

  return (
    <Section title="Stored on this phone">
      <CardList>
        <ListRow
          title="Safety copies"
          subtitle="Go back to an earlier day"
          icon={HistoryIcon}
          trailingIcon={ChevronRightIcon}
          onPress={() => navigation.navigate('SafetyCopies')}
        />
        <ListRow
          title="Delete all data"
          titleTone="danger"
          icon={TrashIcon}
          onPress={() => setIsDialogOpen(true)}
        />
      </CardList>
      {isDialogOpen && (
        <DeleteAllDialog onDismissed={(isConfirmed) => void finishDialog(isConfirmed)} />
      )}
    </Section>
  );
}
