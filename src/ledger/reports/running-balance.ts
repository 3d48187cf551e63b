import { formatChargeName } from '../charges/charge-name';
import { getWaivedAmount } from '../charges/charge-status';
import { compareDates, type DateRange, isInRange, type IsoDate } from '../dates/dates';
import { PAYMENT_METHOD_LABELS } from '../labels';
import { addAmounts, type MinorUnits, negateAmount, sumAmounts } from '../money/money';
import { getSignedAmount, groupIntoReceipts, type Receipt } from '../payments/receipt';
import type { Lease } from '../tenancies/lease';

interface BalanceChange {
  /** Unique within a running balance. */
  key: string;
  type: 'charge' | 'waiver' | 'receipt';
  /** For a receipt that was spread, its first charge. */
  chargeId: string;
  date: IsoDate;
  description: string;
  /** Positive when the tenant owes more. */
  changeMinor: MinorUnits;
}

export interface BalanceEntry extends BalanceChange {
  balanceMinor: MinorUnits;
}

/** A negative balance is rent paid ahead. */
export interface RunningBalance {
  openingMinor: MinorUnits;
  /** Oldest first. */
  entries: BalanceEntry[];
  closingMinor: MinorUnits;
}

export function getRunningBalance(lease: Lease, range: DateRange): RunningBalance {
  // The sort is stable, so on one day charges precede receipts.
  const changes = [
    ...listChargeChanges(lease),
    ...groupIntoReceipts(lease.payments).map(toReceiptChange),
  ].sort((first, second) => compareDates(first.date, second.date));
  const openingMinor = sumAmounts(
    changes.filter((change) => change.date < range.start),
    (change) => change.changeMinor,
  );

  const entries: BalanceEntry[] = [];
  let balanceMinor = openingMinor;
  for (const change of changes.filter(({ date }) => isInRange(date, range))) {
    balanceMinor = addAmounts(balanceMinor, change.changeMinor);
    entries.push({ ...change, balanceMinor });
  }
  return { openingMinor, entries, closingMinor: balanceMinor };
}

function describeReceipt({
  kind,
  bounced,
  method,
}: Pick<Receipt, 'kind' | 'bounced' | 'method'>): string {
  if (kind === 'deposit') return 'Paid from deposit';
  const methodLabel = PAYMENT_METHOD_LABELS[method].toLowerCase();
  if (kind === 'refund') return `Refund, ${methodLabel}`;
  return bounced ? `Bounced payment, ${methodLabel}` : `Payment, ${methodLabel}`;
}

function listChargeChanges({ tenancy, charges }: Lease): BalanceChange[] {
  return charges.flatMap((charge) => {
    const name = formatChargeName(charge, tenancy.frequency);
    const charged: BalanceChange = {
      key: `charge:${charge.id}`,
      type: 'charge',
      chargeId: charge.id,
      date: charge.dueDate,
      description: name,
      changeMinor: charge.amountDueMinor,
    };
    const waivedMinor = getWaivedAmount(charge);
    if (waivedMinor === 0) return [charged];

    const waiver: BalanceChange = {
      ...charged,
      key: `waiver:${charge.id}`,
      type: 'waiver',
      description: `Waived: ${name}`,
      changeMinor: negateAmount(waivedMinor),
    };
    return [charged, waiver];
  });
}

function toReceiptChange(receipt: Receipt): BalanceChange {
  return {
    key: `receipt:${receipt.receiptId}`,
    type: 'receipt',
    chargeId: receipt.parts[0].chargeId,
    date: receipt.paidOn,
    description: describeReceipt(receipt),
    changeMinor: negateAmount(getSignedAmount(receipt)),
  };
}
