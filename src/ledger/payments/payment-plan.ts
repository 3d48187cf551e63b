import { type AssessedCharge, getBalance, getCredit, isUnpaid } from '../charges/charge-status';
import { getExcess, type MinorUnits, subtractAmounts, sumAmounts } from '../money/money';
import { type Allocation, type ChargeBalance, spreadPayment } from './allocation';
import type { Receipt } from './receipt';

/** How a sum would be divided over a tenancy's charges. */
export interface Spread {
  allocations: Allocation[];
  /** The part of the last allocation that exceeds every balance. */
  creditMinor: MinorUnits;
}

export interface PaymentPlan {
  /** The balance of the charge after the payment. */
  remainingMinor: MinorUnits;
  /** The part of the payment that exceeds the balance of the charge. */
  excessMinor: MinorUnits;
  spread: Spread;
}

interface PaymentTarget {
  charge: AssessedCharge;
  /** Oldest first. */
  tenancyCharges: readonly AssessedCharge[];
  /** The parts of a stored receipt that the payment replaces. */
  replacedParts?: readonly Allocation[];
}

/** What paying `amountMinor` towards a charge would do. The form and the command share it. */
export function planPayment(
  amountMinor: MinorUnits,
  { charge, tenancyCharges, replacedParts = [] }: PaymentTarget,
): PaymentPlan {
  // Money paid towards a waived charge reduces the waived part; it is not an overpayment.
  const firstCharge = getBalanceWithout({ ...charge, waived: false }, replacedParts);
  const otherCharges = tenancyCharges
    .filter(({ id }) => id !== charge.id)
    .map((otherCharge) => getBalanceWithout(otherCharge, replacedParts));
  return {
    remainingMinor: getExcess(firstCharge.balanceMinor, amountMinor),
    excessMinor: getExcess(amountMinor, firstCharge.balanceMinor),
    spread: planSpread(amountMinor, firstCharge, otherCharges),
  };
}

/**
 * The charge that an edited receipt pays first. If the receipt only prepaid `openedCharge`, that is
 * its oldest charge: otherwise a lower amount would stay paid ahead and leave older rent overdue.
 */
export function getFirstChargeForEdit(
  { paidOn, parts }: Pick<Receipt, 'paidOn' | 'parts'>,
  openedCharge: AssessedCharge,
  tenancyCharges: readonly AssessedCharge[],
): AssessedCharge {
  if (openedCharge.dueDate <= paidOn) return openedCharge;
  const paidChargeIds = parts.map((part) => part.chargeId);
  return tenancyCharges.find(({ id }) => paidChargeIds.includes(id)) ?? openedCharge;
}

/** Where "Move credit" would put the credit of `charge`. Null when no charge is unpaid. */
export function planCreditMove(
  charge: AssessedCharge,
  tenancyCharges: readonly AssessedCharge[],
): Spread | null {
  const [oldestUnpaid, ...otherUnpaid] = tenancyCharges.filter(isUnpaid);
  return oldestUnpaid ? planSpread(getCredit(charge), oldestUnpaid, otherUnpaid) : null;
}

function planSpread(
  amountMinor: MinorUnits,
  firstCharge: ChargeBalance,
  otherCharges: readonly ChargeBalance[],
): Spread {
  const owedMinor = sumAmounts([firstCharge, ...otherCharges], (charge) => charge.balanceMinor);
  return {
    allocations: spreadPayment(amountMinor, firstCharge, otherCharges),
    creditMinor: getExcess(amountMinor, owedMinor),
  };
}

function getBalanceWithout(charge: AssessedCharge, parts: readonly Allocation[]): ChargeBalance {
  const chargeParts = parts.filter((part) => part.chargeId === charge.id);
  const excludedMinor = sumAmounts(chargeParts, (part) => part.amountMinor);
  const paidMinor = subtractAmounts(charge.paidMinor, excludedMinor);
  return { id: charge.id, balanceMinor: getBalance({ ...charge, paidMinor }) };
}
