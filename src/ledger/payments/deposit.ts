import type { IsoDate } from '../dates/dates';
import { type MinorUnits, subtractAmounts, ZERO_AMOUNT } from '../money/money';
import type { Deposit, Payment } from '../records';
import type { Allocation } from './allocation';
import { groupIntoReceipts, type Receipt } from './receipt';

export type DepositFields = Pick<Deposit, 'amountMinor' | 'receivedOn' | 'heldAt'>;

export interface DepositSettlement {
  settledOn: IsoDate;
  /** Becomes payments dated `settledOn`. The rest of the deposit is returned. */
  applied: readonly Allocation[];
}

export interface DepositSplit {
  appliedMinor: MinorUnits;
  returnedMinor: MinorUnits;
}

/** The payments that settling the deposit made, among those of its tenancy. */
export function findDepositReceipt(tenancyPayments: readonly Payment[]): Receipt | undefined {
  return groupIntoReceipts(tenancyPayments.filter((payment) => payment.kind === 'deposit'))[0];
}

/** How a settled deposit was divided. */
export function getDepositSplit(
  deposit: Deposit,
  tenancyPayments: readonly Payment[],
): DepositSplit {
  const appliedMinor = findDepositReceipt(tenancyPayments)?.amountMinor ?? ZERO_AMOUNT;
  return { appliedMinor, returnedMinor: subtractAmounts(deposit.amountMinor, appliedMinor) };
}

/** Whether the deposit was held at the end of `date`. */
export function isDepositHeld({ receivedOn, settledOn }: Deposit, date: IsoDate): boolean {
  return receivedOn <= date && (settledOn === null || settledOn > date);
}
