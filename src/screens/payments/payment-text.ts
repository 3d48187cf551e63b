import { formatChargeName } from '../../ledger/charges/charge-name';
import { type IsoDate, isIsoDate } from '../../ledger/dates/dates';
import { getTaxYearContaining, type TaxYearStart } from '../../ledger/dates/tax-year';
import { formatCount } from '../../ledger/labels';
import { type MinorUnits, sumAmounts } from '../../ledger/money/money';
import { formatMoney } from '../../ledger/money/money-format';
import type { Allocation } from '../../ledger/payments/allocation';
import type { PaymentPlan, Spread } from '../../ledger/payments/payment-plan';
import type { Region } from '../../ledger/settings/region';
import type { Lease } from '../../ledger/tenancies/lease';

const MAX_SPREAD_LINES = 6;

/** "£400.00 leaves £600.00 to pay" */
export function describePayment(
  amountMinor: MinorUnits,
  { remainingMinor, excessMinor }: PaymentPlan,
  formatAmount: (amountMinor: MinorUnits) => string,
): string {
  if (excessMinor > 0) return `${formatAmount(excessMinor)} more than the balance`;
  const effect =
    remainingMinor > 0 ? `leaves ${formatAmount(remainingMinor)} to pay` : 'settles this charge';
  return `${formatAmount(amountMinor)} ${effect}`;
}

/** A hint for a typed date in the future or in an earlier tax year, which may be a mistake. */
export function describePaymentDate(
  paidOn: string,
  today: IsoDate,
  taxYearStart: TaxYearStart,
): string | undefined {
  if (!isIsoDate(paidOn)) return undefined;
  if (paidOn > today) return 'This date is in the future. The payment counts now.';
  const taxYear = getTaxYearContaining(paidOn, taxYearStart);
  return taxYear.end < today ? `This counts as collected in tax year ${taxYear.label}.` : undefined;
}

/** One line for each charge that `spread` pays. A long list ends in one line for the rest. */
export function describeSpread(
  { allocations, creditMinor }: Spread,
  lease: Lease,
  region: Region,
): string {
  const formatAmount = (amountMinor: MinorUnits): string =>
    formatMoney(amountMinor, lease.unit.currency, region);
  const listedCount =
    allocations.length > MAX_SPREAD_LINES ? MAX_SPREAD_LINES - 1 : allocations.length;

  const lines = allocations
    .slice(0, listedCount)
    .map((part) => `${getAllocationName(part, lease)}: ${formatAmount(part.amountMinor)}`);
  const unlisted = allocations.slice(listedCount);
  if (unlisted.length > 0) {
    const unlistedMinor = sumAmounts(unlisted, (part) => part.amountMinor);
    lines.push(`${formatCount(unlisted.length, 'more charge')}: ${formatAmount(unlistedMinor)}`);
  }
  if (creditMinor > 0) lines.push(`The last one keeps ${formatAmount(creditMinor)} as credit.`);
  return lines.join('\n');
}

export function getAllocationName({ chargeId }: Allocation, { charges, tenancy }: Lease): string {
  const charge = charges.find(({ id }) => id === chargeId);
  if (charge === undefined) {
    throw new Error(`Charge "${chargeId}" does not belong to tenancy "${tenancy.id}"`);
  }
  return formatChargeName(charge, tenancy.frequency);
}
