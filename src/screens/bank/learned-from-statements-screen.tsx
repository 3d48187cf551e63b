import type { ReactNode } from 'react';

import { EXPENSE_CATEGORY_LABELS } from '../../ledger/labels';
import {
  useDeleteLayoutAnswer,
  useDeletePayeeGroup,
  useDeletePayer,
  useLayoutAnswers,
  useLearnedPayers,
  usePayeeGroups,
} from '../../state/bank';
import type { CommandOutcome } from '../../state/runtime/command-hook';
import { useToast } from '../../state/toast';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LandmarkIcon, TrashIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { ScreenTitle, Section } from '../../ui/section';
import { useTapGuard } from '../../ui/use-tap-guard';

interface LearnedItem {
  id: string;
  title: string;
  subtitle: string;
  deleteItem: (id: string) => CommandOutcome<unknown>;
}

/** A string is a section heading. */
type ListItem = LearnedItem | string;

export function LearnedFromStatementsScreen(): ReactNode {
  const items = useListItems();
  const { showUndoable } = useToast();
  const { runOnce } = useTapGuard();

  function renderItem(item: ListItem): ReactNode {
    if (isHeading(item)) return <Section title={item} />;
    const { id, title, subtitle, deleteItem } = item;
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        control={
          <IconButton
            label={`Remove ${title}`}
            icon={TrashIcon}
            tone="muted"
            onPress={() => runOnce(() => showUndoable(deleteItem(id), `${title} removed`))}
          />
        }
      />
    );
  }

  return (
    <ListScreen
      items={items}
      getKey={(item) => (isHeading(item) ? item : item.id)}
      renderItem={renderItem}
      isOutsideCard={isHeading}
      header={
        <ScreenTitle
          title="Learned from statements"
          subtitle="Used to match your next statement. Removing one changes no payment or expense."
        />
      }
      empty={
        <EmptyState
          icon={LandmarkIcon}
          title="Nothing learned yet"
          message="Import a statement from the Dashboard. The payers and payees that you confirm will be listed here."
        />
      }
    />
  );
}

function useListItems(): ListItem[] {
  const deletePayer = useDeletePayer();
  const deletePayeeGroup = useDeletePayeeGroup();
  const deleteLayoutAnswer = useDeleteLayoutAnswer();

  const itemsByHeading: Record<string, LearnedItem[]> = {
    Payers: useLearnedPayers().map(({ id, nameWords, tenantName, unitName }) => ({
      id,
      title: nameWords.toUpperCase(),
      subtitle: `Pays for ${tenantName} · ${unitName}`,
      deleteItem: deletePayer,
    })),
    Payees: usePayeeGroups().map(({ groupId, nameWords, category, unitNames }) => ({
      id: groupId,
      title: nameWords.toUpperCase(),
      subtitle: [EXPENSE_CATEGORY_LABELS[category], ...unitNames].join(' · '),
      deleteItem: deletePayeeGroup,
    })),
    'File layouts': useLayoutAnswers().map(({ id, label, fileName }) => ({
      id,
      title: label,
      subtitle: `For files like ${fileName}`,
      deleteItem: deleteLayoutAnswer,
    })),
  };
  return Object.entries(itemsByHeading).flatMap(([heading, items]) =>
    items.length === 0 ? [] : [heading, ...items],
  );
}

function isHeading(item: ListItem): item is string {
  return typeof item === 'string';
}
