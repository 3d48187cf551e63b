import { type } from 'arktype';

import type { IsoDate } from '../dates/dates';
import { type Bill, countDueOccurrences, getOccurrenceDate } from '../expenses/expense-rules';
import type { Currency } from '../money/money';
import { formatPlainAmount } from '../money/money-format';
import {
  type Expense,
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
  REPEAT_INTERVALS,
  type RepeatInterval,
  type Unit,
} from '../records';
import type { Region } from '../settings/region';
import {
  createAmountParser,
  createField,
  createOptionalField,
  type FormSchema,
  parseDate,
  parseNote,
} from './input-fields';

export interface ExpenseFormValues {
  unitId: string;
  date: string;
  category: ExpenseCategory;
  amountMinor: string;
  note: string;
  photoFileNames: string[];
  repeat: RepeatInterval | 'never';
  /** May hold units that no longer apply after `unitId` changed; see `listSharingUnitIds`. */
  sharedUnitIds: string[];
}

export type RepeatingExpenseInput = Pick<Expense, 'category' | 'amountMinor' | 'note'>;

export interface ExpenseInput
  extends
    Pick<Expense, 'unitId' | 'date' | 'category' | 'amountMinor' | 'note'>,
    Pick<ExpenseFormValues, 'photoFileNames' | 'repeat'> {
  /** `unitId`, then the units that share the expense with it. */
  unitIds: string[];
}

const category = type.enumerated(...EXPENSE_CATEGORIES);
const note = createOptionalField(parseNote);

export function createExpenseSchema(
  unitId: string,
  units: readonly Unit[],
  region: Region,
): FormSchema<ExpenseInput> {
  const unit = getChosenUnit(unitId, units);
  return type({
    unitId: 'string',
    date: createField(parseDate),
    category,
    amountMinor: createField(createAmountParser(unit.currency, region)),
    note,
    photoFileNames: 'string[]',
    repeat: type.enumerated('never', ...REPEAT_INTERVALS),
    sharedUnitIds: 'string[]',
  }).pipe(({ sharedUnitIds, ...fields }) => ({
    ...fields,
    unitIds: listSharingUnitIds(unit, units, sharedUnitIds),
  }));
}

export function createRepeatingExpenseSchema(
  currency: Currency,
  region: Region,
): FormSchema<RepeatingExpenseInput> {
  return type({ category, amountMinor: createField(createAmountParser(currency, region)), note });
}

export function getChosenUnit(unitId: string, units: readonly Unit[]): Unit {
  const unit = units.find(({ id }) => id === unitId);
  if (unit === undefined) throw new Error(`unitId "${unitId}" is not among the offered units`);
  return unit;
}

/** The other units that may share an expense of `unit`: those with the same currency. */
export function listShareCandidates(unit: Unit, units: readonly Unit[]): Unit[] {
  return units.filter(({ id, currency }) => id !== unit.id && currency === unit.currency);
}

/** `unit` comes first, since it takes the odd minor units. */
export function listSharingUnitIds(
  unit: Unit,
  units: readonly Unit[],
  checkedUnitIds: readonly string[],
): string[] {
  const candidateIds = listShareCandidates(unit, units).map(({ id }) => id);
  return [unit.id, ...candidateIds.filter((id) => checkedUnitIds.includes(id))];
}

/** Null for a repeating expense whose first occurrence is still to come. */
export function getLatestRecordedDate(
  { date, repeat }: ExpenseInput,
  today: IsoDate,
): IsoDate | null {
  if (repeat === 'never') return date;
  const schedule = { firstDate: date, interval: repeat };
  const dueCount = countDueOccurrences(schedule, today);
  return dueCount === 0 ? null : getOccurrenceDate(schedule, dueCount - 1);
}

export function getNewExpenseValues(unitId: string, today: IsoDate): ExpenseFormValues {
  return {
    unitId,
    date: today,
    category: 'repairs',
    amountMinor: '',
    note: '',
    photoFileNames: [],
    repeat: 'never',
    sharedUnitIds: [],
  };
}

export function getBillValues(bill: Bill, region: Region): ExpenseFormValues {
  const [{ unitId, date, category, note }, ...otherParts] = bill.parts;
  return {
    unitId,
    date,
    category,
    amountMinor: formatPlainAmount(bill.amountMinor, region),
    note: note ?? '',
    photoFileNames: bill.photoFileNames,
    repeat: 'never',
    sharedUnitIds: otherParts.map((part) => part.unitId),
  };
}
