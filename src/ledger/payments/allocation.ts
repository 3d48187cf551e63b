import type { AssessedCharge } from '../charges/charge-status';
import { getSmallerAmount, type MinorUnits, subtractAmounts, sumAmounts } from '../money/money';

export interface Allocation {
  chargeId: string;
  amountMinor: MinorUnits;
}

/** What to do with the part of a payment that exceeds its charge's balance. */
export type ExcessHandling = 'credit' | 'spread';

export type ChargeBalance = Pick<AssessedCharge, 'id' | 'balanceMinor'>;

/** Pays `charges` in order, each up to its balance. Any excess stays unallocated. */
export function allocateToBalances(
  amountMinor: MinorUnits,
  charges: readonly ChargeBalance[],
): Allocation[] {
  const allocations: Allocation[] = [];
  let remaining = amountMinor;
  for (const charge of charges) {
    const share = getSmallerAmount(remaining, charge.balanceMinor);
    if (share > 0) allocations.push({ chargeId: charge.id, amountMinor: share });
    remaining = subtractAmounts(remaining, share);
  }
  return allocations;
}

/**
 * Pays `firstCharge`, then the tenancy's other charges in the given order. Any excess becomes
 * credit on the last charge paid.
 */
export function spreadPayment(
  amountMinor: MinorUnits,
  firstCharge: ChargeBalance,
  tenancyCharges: readonly ChargeBalance[],
): Allocation[] {
  const otherCharges = tenancyCharges.filter((charge) => charge.id !== firstCharge.id);
  const allocations = allocateToBalances(amountMinor, [firstCharge, ...otherCharges]);
  const last = allocations.pop();
  const allocatedBeforeLast = sumAmounts(allocations, (allocation) => allocation.amountMinor);
  return [
    ...allocations,
    {
      chargeId: last?.chargeId ?? firstCharge.id,
      amountMinor: subtractAmounts(amountMinor, allocatedBeforeLast),
    },
  ];
}
