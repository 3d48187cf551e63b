import { formatChargeName } from '../../ledger/charges/charge-name';
import {
  type AssessedCharge,
  getCredit,
  isOverdue,
  sumArrears,
} from '../../ledger/charges/charge-status';
import { formatDate } from '../../ledger/dates/date-format';
import { sumAmounts } from '../../ledger/money/money';
import { formatMoney } from '../../ledger/money/money-format';
import type { Region } from '../../ledger/settings/region';
import { isScheduledRent, type Lease } from '../../ledger/tenancies/lease';

/** Lists every overdue charge of the tenancy, so that the tenant is asked once for the whole sum. */
export function createReminderText(lease: Lease, region: Region): string {
  const { unit, tenancy, charges } = lease;
  const total = formatMoney(sumArrears(charges), unit.currency, region);
  const lines = charges
    .filter(isOverdue)
    .map((charge) => describeOverdueCharge(charge, lease, region));
  const creditMinor = sumAmounts(charges, getCredit);
  const credit = formatMoney(creditMinor, unit.currency, region);
  return [
    `Hello ${tenancy.tenantName},`,
    `This is a friendly reminder that my records show ${total} still to pay for ${unit.name}:`,
    lines.join('\n'),
    ...(creditMinor > 0 ? [`You also have a credit of ${credit}, not yet taken off this.`] : []),
    'If you have already paid, please let me know the date so that I can update my records. ' +
      'Otherwise, could you tell me when to expect it?',
    'Thank you.',
  ].join('\n\n');
}

function describeOverdueCharge(
  charge: AssessedCharge,
  { unit, tenancy }: Lease,
  region: Region,
): string {
  const name = formatChargeName(charge, tenancy.frequency);
  const balance = formatMoney(charge.balanceMinor, unit.currency, region);
  const amountDue = formatMoney(charge.amountDueMinor, unit.currency, region);
  const amount = charge.paidMinor > 0 ? `${balance} left of ${amountDue}` : balance;
  return `• ${isScheduledRent(charge) ? `Rent, ${name}` : name}: ${amount}, due ${formatDate(charge.dueDate)}`;
}
