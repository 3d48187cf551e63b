import { formatDateRange } from '../../ledger/dates/date-format';
import { formatCount } from '../../ledger/labels';
import type { PlannedCharge } from '../../ledger/tenancies/lease';
import { getDueDateRange, isUnusuallyLong } from '../../ledger/tenancies/schedule-preview';
import { useConfirm } from '../../ui/overlays/question';

/** Guards against a mistyped year. The promise resolves to whether `added` may be saved. */
export function useConfirmLongSchedule(): (added: readonly PlannedCharge[]) => Promise<boolean> {
  const confirm = useConfirm();
  return async (added) => {
    const dueDates = getDueDateRange(added);
    if (dueDates === null || !isUnusuallyLong(dueDates)) return true;

    const chargeCount = formatCount(added.length, 'charge');
    return confirm({
      title: 'Is the year right?',
      message: `This adds ${chargeCount}, due from ${formatDateRange(dueDates)}.`,
      confirmLabel: `Add ${chargeCount}`,
      cancelLabel: 'Keep editing',
    });
  };
}
