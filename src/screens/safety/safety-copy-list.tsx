import type { ReactNode } from 'react';

import { formatDateAndTime } from '../../ledger/dates/date-format';
import { formatCount } from '../../ledger/labels';
import {
  COPY_REASON_LABELS,
  type RecordCounts,
  type SafetyCopy,
} from '../../ledger/storage/safety-copies';
import type { CopyListing } from '../../state/safety-copies';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useAskQuestion } from '../../ui/overlays/question';
import { Text } from '../../ui/text';

const RESTORE_CHOICE = { value: 'restore', label: 'Restore' } as const;
const SHARE_CHOICE = { value: 'share', label: 'Share the file as it is' } as const;

interface SafetyCopyListProps {
  listing: CopyListing;
  emptyMessage: string;
  /** Tells the user what becomes of the present records. */
  restoreNote: string;
  onRestore: (copy: SafetyCopy) => void;
  onShare: (copy: SafetyCopy) => void;
}

/** Each row asks for confirmation before it calls `onRestore`. */
export function SafetyCopyList({
  listing,
  emptyMessage,
  restoreNote,
  onRestore,
  onShare,
}: SafetyCopyListProps): ReactNode {
  const askQuestion = useAskQuestion();

  async function confirmRestore(copy: SafetyCopy): Promise<void> {
    const choice = await askQuestion({
      title: 'Restore this copy?',
      message: `Your records and settings go back to how they were on ${formatCopyTime(copy)}. ${restoreNote}`,
      choices: copy.reason === 'quarantine' ? [RESTORE_CHOICE, SHARE_CHOICE] : [RESTORE_CHOICE],
    });
    if (choice === 'restore') onRestore(copy);
    if (choice === 'share') onShare(copy);
  }

  if (listing === null) return null;
  if (!listing.ok) return <Notice tone="danger" message={listing.message} />;
  if (listing.result.length === 0) return <Notice message={emptyMessage} />;
  return (
    <CardList>
      {listing.result.map((copy) => (
        <ListRow
          key={copy.sequenceNumber}
          title={formatCopyTime(copy)}
          subtitle={COPY_REASON_LABELS[copy.reason]}
          value="Restore"
          valueTone="accent"
          onPress={() => void confirmRestore(copy)}
        >
          {copy.counts && (
            <Text variant="small" tone="muted">
              {formatRecordCounts(copy.counts)}
            </Text>
          )}
        </ListRow>
      ))}
    </CardList>
  );
}

export function formatRecordCounts({
  unitCount,
  paymentCount,
  expenseCount,
}: RecordCounts): string {
  return `${formatCount(unitCount, 'unit')}, ${formatCount(paymentCount, 'payment')} and ${formatCount(expenseCount, 'expense')}`;
}

function formatCopyTime(copy: SafetyCopy): string {
  return formatDateAndTime(new Date(copy.createdAtMs));
}
