import {
  addDays,
  addMonths,
  countDaysBetween,
  type DateRange,
  getMonthRange,
  type IsoDate,
  MONTHS_PER_YEAR,
} from '../../src/ledger/dates/dates';
import { MAX_ACTIVE_UNITS, MAX_DUE_DAY } from '../../src/ledger/limits';
import { CURRENCIES, toMinorUnits } from '../../src/ledger/money/money';
import { EXPENSE_CATEGORIES, type RentFrequency, type Unit } from '../../src/ledger/records';
import { type BillFields, createBill } from '../../src/store/commands/expenses';
import { createRepeatingBill } from '../../src/store/commands/repeating-expenses';
import { archiveUnit, createUnit } from '../../src/store/commands/units';
import { listUnitTenancies } from '../../src/store/queries/tenancies';
import { listUnits } from '../../src/store/queries/units';
import type { CommandContext } from '../../src/store/run-command';
import { units } from '../../src/store/schema';
import { getRow } from '../../src/store/table-statements';
import { generateTenancies } from './generate-tenancies';
import { createRandom, type Random } from './random';

export interface LedgerShape {
  seed: number;
  /** Units beyond the limit of active ones are archived. */
  unitCount: number;
  yearCount: number;
  frequencies?: readonly RentFrequency[];
}

const EXPENSES_PER_YEAR = 18;
const EXPENSE_NOTES = [
  null,
  null,
  null,
  'Boiler service',
  'Café "Zoë", 2 × keys',
  '=SUM(A1) <b>&</b>',
];

/**
 * Fills an empty ledger, through the app's own commands, with every kind of record up to today.
 * The same shape on the same day gives the same figures.
 */
export function generateLedger(context: CommandContext, shape: LedgerShape): void {
  const { seed, unitCount, yearCount, frequencies = ['monthly'] } = shape;
  const random = createRandom(seed);
  const firstMonth = getMonthRange(addMonths(context.today, 6 - yearCount * MONTHS_PER_YEAR));
  const history = { start: firstMonth.start, end: context.today };

  for (let unitNumber = 1; unitNumber <= unitCount; unitNumber += 1) {
    const unit = generateUnit(context, random, unitNumber);
    generateTenancies(context, random, {
      unit,
      firstLeaseStart: pickDate(random, firstMonth),
      frequencies,
    });
    generateExpenses(context, random, {
      unit,
      history,
      expenseCount: yearCount * EXPENSES_PER_YEAR,
    });
    if (unitNumber <= unitCount - MAX_ACTIVE_UNITS) archiveUnitToday(context, unit);
  }
}

function generateUnit(context: CommandContext, random: Random, unitNumber: number): Unit {
  const unitId = createUnit(context, {
    name: `Unit ${String(unitNumber).padStart(3, '0')}`,
    addressLabel: random.pickItem([null, `${unitNumber} Mill Lane`]),
    currency: random.pickItem(CURRENCIES),
    monthlyRentMinor: toMinorUnits(random.nextInteger(50_000, 250_000)),
    dueDay: random.nextInteger(1, MAX_DUE_DAY),
  });
  return getRow(context.store, units, unitId);
}

function generateExpenses(
  context: CommandContext,
  random: Random,
  { unit, history, expenseCount }: { unit: Unit; history: DateRange; expenseCount: number },
): void {
  const partner = listUnits(context).find(
    ({ id, currency }) => id !== unit.id && currency === unit.currency,
  );
  const generateBill = (unitIds: string[]): BillFields => ({
    unitIds,
    date: pickDate(random, history),
    category: random.pickItem(EXPENSE_CATEGORIES),
    amountMinor: toMinorUnits(random.nextInteger(500, 60_000)),
    note: random.pickItem(EXPENSE_NOTES),
    photoFileNames: [],
  });

  createRepeatingBill(context, { ...generateBill([unit.id]), date: history.start }, 'yearly');
  for (let count = 0; count < expenseCount; count += 1) {
    const isShared = random.nextBoolean(0.07) && partner !== undefined;
    createBill(context, generateBill(isShared ? [unit.id, partner.id] : [unit.id]));
  }
}

function archiveUnitToday(context: CommandContext, unit: Unit): void {
  const leaseEnds = listUnitTenancies(context, unit.id).map(
    ({ id }) => [id, context.today] as const,
  );
  archiveUnit(context, unit.id, Object.fromEntries(leaseEnds));
}

function pickDate(random: Random, { start, end }: DateRange): IsoDate {
  return addDays(start, random.nextInteger(0, countDaysBetween(start, end)));
}
