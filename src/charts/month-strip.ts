import type { ChargeStatus } from '../ledger/charges/charge-status';
import { formatCount } from '../ledger/labels';

const STATUS_ORDER: readonly ChargeStatus[] = ['paid', 'part-paid', 'overdue', 'due'];

/** The strip's text alternative, such as "8 months paid, 1 month overdue". */
export function describeMonthStrip(statuses: readonly (ChargeStatus | null)[]): string {
  const phrases = STATUS_ORDER.flatMap((status) => {
    const monthCount = statuses.filter((monthStatus) => monthStatus === status).length;
    return monthCount > 0 ? [`${formatCount(monthCount, 'month')} ${status}`] : [];
  });
  return phrases.join(', ') || 'No charges in this tax year';
}
