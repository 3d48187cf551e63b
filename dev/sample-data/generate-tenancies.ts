import type { AssessedCharge } from '../../src/ledger/charges/charge-status';
import { addDays, addMonths, type IsoDate, MONTHS_PER_YEAR } from '../../src/ledger/dates/dates';
import {
  addAmounts,
  type MinorUnits,
  subtractAmounts,
  toMinorUnits,
} from '../../src/ledger/money/money';
import { allocateToBalances, type ExcessHandling } from '../../src/ledger/payments/allocation';
import { PAYMENT_METHODS, type RentFrequency, type Unit } from '../../src/ledger/records';
import { createOneOffCharge, setChargeWaived } from '../../src/store/commands/charges';
import { saveDeposit, settleDeposit } from '../../src/store/commands/deposits';
import { setLeaseEnd } from '../../src/store/commands/lease-end';
import { recordPayment, setPaymentBounced } from '../../src/store/commands/payments';
import { recordRefund } from '../../src/store/commands/refunds';
import { setTenancyRolling } from '../../src/store/commands/renewals';
import { createTenancy } from '../../src/store/commands/tenancies';
import { getCharge, listTenancyCharges } from '../../src/store/queries/charges';
import type { CommandContext } from '../../src/store/run-command';
import type { Random } from './random';

interface TenancyShape {
  unit: Unit;
  leaseStart: IsoDate;
  leaseEnd: IsoDate | null;
  frequency: RentFrequency;
}

const GIVEN_NAMES = [
  'Priya',
  'Jonas',
  'Tom',
  'Amélie',
  'Siobhán',
  'Wei',
  'Fatima',
  'José',
  'Grace',
];
const FAMILY_NAMES = [
  'Shah',
  'Müller',
  'Okafor',
  "O'Brien",
  'Nguyen',
  'García',
  'Smith',
  'Kowalski',
];

/** Consecutive tenancies of one to three years; the last one is still running. */
export function generateTenancies(
  context: CommandContext,
  random: Random,
  {
    unit,
    firstLeaseStart,
    frequencies,
  }: { unit: Unit; firstLeaseStart: IsoDate; frequencies: readonly RentFrequency[] },
): void {
  let leaseStart = firstLeaseStart;
  while (leaseStart <= context.today) {
    const nextLeaseStart = addMonths(leaseStart, random.nextInteger(1, 3) * MONTHS_PER_YEAR);
    const leaseEnd = nextLeaseStart <= context.today ? addDays(nextLeaseStart, -1) : null;
    generateTenancy(context, random, {
      unit,
      leaseStart,
      leaseEnd,
      frequency: random.pickItem(frequencies),
    });
    leaseStart = nextLeaseStart;
  }
}

function generateTenancy(
  context: CommandContext,
  random: Random,
  { unit, leaseStart, leaseEnd, frequency }: TenancyShape,
): void {
  const rentMinor = unit.monthlyRentMinor;
  const tenancyId = createTenancy(context, unit.id, {
    tenantName: `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(FAMILY_NAMES)}`,
    contactNote: random.pickItem([null, 'tenant@example.com']),
    leaseStart,
    rentMinor,
    frequency,
    dueDay: null,
    // Rolling generates the charges up to today.
    rolling: leaseEnd === null,
    firstChargeMinor: null,
    history: null,
  });
  if (leaseEnd === null) setTenancyRolling(context, tenancyId, random.nextBoolean(0.5));
  else setLeaseEnd(context, tenancyId, { leaseEnd });

  if (random.nextBoolean(0.3)) {
    createOneOffCharge(context, tenancyId, {
      label: 'Lost keys',
      amountDueMinor: toMinorUnits(4_500),
      dueDate: addDays(leaseStart, 45),
    });
  }
  const dueCharges = listTenancyCharges(context, tenancyId).filter(
    (charge) => charge.dueDate <= context.today,
  );
  for (const charge of dueCharges) generatePayments(context, random, charge);

  const depositId = saveDeposit(context, tenancyId, {
    amountMinor: rentMinor,
    receivedOn: leaseStart,
    heldAt: 'Deposit scheme',
  });
  if (leaseEnd !== null) {
    const applied = allocateToBalances(rentMinor, listTenancyCharges(context, tenancyId));
    settleDeposit(context, depositId, { settledOn: leaseEnd, applied });
  }
}

/** Most charges are paid in full; the rest are split, bounced, refunded, waived or left owing. */
function generatePayments(context: CommandContext, random: Random, charge: AssessedCharge): void {
  const lateDate = addDays(charge.dueDate, random.nextInteger(-3, 6));
  const details = {
    paidOn: lateDate < context.today ? lateDate : context.today,
    method: random.pickItem(PAYMENT_METHODS),
    note: null,
  };
  const payCharge = (amountMinor: MinorUnits, excess: ExcessHandling = 'credit'): string =>
    recordPayment(context, charge.id, { ...details, amountMinor, excess });
  const fullMinor = getCharge(context, charge.id).balanceMinor;
  if (fullMinor < 2) return;
  const partMinor = toMinorUnits(random.nextInteger(1, fullMinor - 1));

  const percentile = random.nextInteger(1, 100);
  if (percentile <= 76) {
    payCharge(fullMinor);
  } else if (percentile <= 90) {
    payCharge(partMinor);
    payCharge(subtractAmounts(fullMinor, partMinor));
  } else if (percentile <= 93) {
    payCharge(addAmounts(fullMinor, partMinor), 'spread');
  } else if (percentile <= 95) {
    setPaymentBounced(context, payCharge(fullMinor), true);
    payCharge(fullMinor);
  } else if (percentile === 96) {
    payCharge(addAmounts(fullMinor, fullMinor));
    recordRefund(context, charge.id, { ...details, amountMinor: partMinor, lowerAmountDue: false });
  } else if (percentile === 97) {
    setChargeWaived(context, charge.id, true);
  } else if (percentile <= 99) {
    payCharge(partMinor);
  }
}
