import { addDays, addMonths, getMonthRange, type IsoDate } from '../../src/ledger/dates/dates';
import { MINOR_UNITS_PER_MAJOR, type MinorUnits, toMinorUnits } from '../../src/ledger/money/money';
import { saveDeposit } from '../../src/store/commands/deposits';
import { createBill } from '../../src/store/commands/expenses';
import { setLeaseEnd } from '../../src/store/commands/lease-end';
import { recordPayment } from '../../src/store/commands/payments';
import { createRepeatingBill } from '../../src/store/commands/repeating-expenses';
import { updateSettings } from '../../src/store/commands/settings';
import { createTenancy } from '../../src/store/commands/tenancies';
import { createUnit } from '../../src/store/commands/units';
import { listTenancyCharges } from '../../src/store/queries/charges';
import type { CommandContext } from '../../src/store/run-command';
import { DEMO_UNITS, type DemoExpense, type DemoTenancy } from './demo-units';

const PAYMENT_DELAYS_IN_DAYS = [0, 0, 1, 0, 2];

/** Fills an empty ledger with a small UK landlord's records, dated relative to today. */
export function seedDemoLedger(context: CommandContext): void {
  updateSettings(context, { taxYearStartMonth: 4, taxYearStartDay: 6, defaultCurrency: 'GBP' });
  for (const [index, { monthlyRent, tenancies, expenses, ...fields }] of DEMO_UNITS.entries()) {
    // Units are listed by creation time, so each needs its own.
    const now = new Date(Date.parse(context.now) - DEMO_UNITS.length + index).toISOString();
    const unitId = createUnit(
      { ...context, now },
      { ...fields, monthlyRentMinor: fromMajorUnits(monthlyRent), dueDay: 1 },
    );
    for (const tenancy of tenancies) seedTenancy(context, unitId, tenancy);
    for (const expense of expenses) seedExpense(context, unitId, expense);
  }
}

function seedTenancy(context: CommandContext, unitId: string, demo: DemoTenancy): void {
  const leaseStart = getMonthStart(context, demo.startMonthsAgo);
  const tenancyId = createTenancy(context, unitId, {
    tenantName: demo.tenantName,
    contactNote: demo.contactNote ?? null,
    leaseStart,
    rentMinor: fromMajorUnits(demo.rent),
    frequency: demo.frequency ?? 'monthly',
    dueDay: null,
    rolling: demo.rolling ?? false,
    firstChargeMinor: null,
    history: null,
  });
  if (demo.endMonthsAgo !== undefined) {
    setLeaseEnd(context, tenancyId, {
      leaseEnd: addDays(getMonthStart(context, demo.endMonthsAgo), -1),
    });
  }
  if (demo.deposit !== undefined) {
    const { amount, heldAt } = demo.deposit;
    saveDeposit(context, tenancyId, {
      amountMinor: fromMajorUnits(amount),
      receivedOn: leaseStart,
      heldAt,
    });
  }
  seedPayments(context, tenancyId, demo);
}

function seedPayments(
  context: CommandContext,
  tenancyId: string,
  { method = 'bank_transfer', latestPayments = [] }: DemoTenancy,
): void {
  const newestFirst = listTenancyCharges(context, tenancyId)
    .filter((charge) => charge.dueDate <= context.today)
    .reverse();
  for (const [index, charge] of newestFirst.entries()) {
    const shortPayment = latestPayments[index];
    if (shortPayment === 0) continue;
    recordPayment(context, charge.id, {
      amountMinor:
        shortPayment === undefined ? charge.amountDueMinor : fromMajorUnits(shortPayment),
      paidOn: addDays(
        charge.dueDate,
        PAYMENT_DELAYS_IN_DAYS[index % PAYMENT_DELAYS_IN_DAYS.length] ?? 0,
      ),
      method,
      note: null,
      excess: 'credit',
    });
  }
}

function seedExpense(
  context: CommandContext,
  unitId: string,
  { monthsAgo, day, amount, category, note, interval }: DemoExpense,
): void {
  const fields = {
    unitIds: [unitId],
    date: addDays(getMonthStart(context, monthsAgo), day - 1),
    category,
    amountMinor: fromMajorUnits(amount),
    note,
    photoFileNames: [],
  };
  if (interval === undefined) createBill(context, fields);
  else createRepeatingBill(context, fields, interval);
}

function getMonthStart({ today }: CommandContext, monthsAgo: number): IsoDate {
  return addMonths(getMonthRange(today).start, -monthsAgo);
}

function fromMajorUnits(amount: number): MinorUnits {
  return toMinorUnits(Math.round(amount * MINOR_UNITS_PER_MAJOR));
}
