import { formatDate, formatDayAndMonth } from '../dates/date-format';
import { countDaysBetween, getDateParts, type IsoDate } from '../dates/dates';
import { formatCount, PAYMENT_METHOD_LABELS } from '../labels';
import type { AmountFormatter } from '../money/money-format';
import type { Payment } from '../records';
import { type AssessedCharge, getCredit, getWaivedAmount, isOverdue } from './charge-status';

export interface SummarizedCharge extends AssessedCharge {
  /** Kept after the tenancy's end date because it has payments. */
  isFlagged?: boolean;
  /** The latest payment that counts towards the paid sum. */
  lastPayment?: Pick<Payment, 'paidOn' | 'method' | 'kind'>;
}

/** The phrases under a charge's name, such as "£600.00 left" and "37 days late". */
export function listChargeFacts(
  charge: SummarizedCharge,
  today: IsoDate,
  formatAmount: AmountFormatter,
): string[] {
  const facts =
    charge.status === 'paid'
      ? listPaidFacts(charge, formatAmount)
      : listUnpaidFacts(charge, today, formatAmount);
  return charge.isFlagged ? [...facts, 'Flagged: after the tenancy ended'] : facts;
}

function listUnpaidFacts(
  charge: SummarizedCharge,
  today: IsoDate,
  formatAmount: AmountFormatter,
): string[] {
  const timing = isOverdue(charge)
    ? `${formatCount(countDaysBetween(charge.dueDate, today), 'day')} late`
    : `Due ${formatDayAndMonth(charge.dueDate)}`;
  return charge.paidMinor > 0 ? [`${formatAmount(charge.balanceMinor)} left`, timing] : [timing];
}

function listPaidFacts(charge: SummarizedCharge, formatAmount: AmountFormatter): string[] {
  const { lastPayment } = charge;
  const waivedMinor = getWaivedAmount(charge);
  if (waivedMinor > 0) return [`${formatAmount(waivedMinor)} waived`];
  if (lastPayment === undefined) return ['Nothing to pay'];

  const creditMinor = getCredit(charge);
  const { paidOn } = lastPayment;
  const isPaidInDueYear = getDateParts(paidOn).year === getDateParts(charge.dueDate).year;
  const facts = [
    `Paid ${isPaidInDueYear ? formatDayAndMonth(paidOn) : formatDate(paidOn)}`,
    lastPayment.kind === 'deposit'
      ? 'from deposit'
      : PAYMENT_METHOD_LABELS[lastPayment.method].toLowerCase(),
  ];
  return creditMinor > 0 ? [...facts, `${formatAmount(creditMinor)} credit`] : facts;
}
