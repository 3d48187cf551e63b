import { addMonths, countMonthsBetween, type IsoDate } from '../dates/dates';
import type { NonEmptyArray } from '../group-by';
import { type MinorUnits, sumAmounts, toMinorUnits } from '../money/money';
import {
  type Expense,
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
  type RepeatingExpense,
  type RepeatInterval,
} from '../records';

/** An expense as it was paid: one part, or one for each unit that shares it. */
export interface Bill {
  /** The part that took the odd minor units comes first. */
  parts: NonEmptyArray<Expense>;
  amountMinor: MinorUnits;
  photoFileNames: string[];
}

export interface CategoryTotal {
  category: ExpenseCategory;
  amountMinor: MinorUnits;
}

const MONTHS_PER_INTERVAL: Record<RepeatInterval, number> = {
  monthly: 1,
  quarterly: 3,
  yearly: 12,
};

/** An equal share of `amountMinor`. The share at index 0 takes the odd minor units. */
export function getEqualShare(
  amountMinor: MinorUnits,
  shareCount: number,
  index: number,
): MinorUnits {
  const remainder = index === 0 ? amountMinor % shareCount : 0;
  return toMinorUnits(Math.floor(amountMinor / shareCount) + remainder);
}

/** Counted from the first date, so that 31 January is followed by 28 February and 31 March. */
export function getOccurrenceDate(
  { firstDate, interval }: Pick<RepeatingExpense, 'firstDate' | 'interval'>,
  occurrenceIndex: number,
): IsoDate {
  return addMonths(firstDate, occurrenceIndex * MONTHS_PER_INTERVAL[interval]);
}

/** How many occurrences are dated `today` or earlier. */
export function countDueOccurrences(
  schedule: Pick<RepeatingExpense, 'firstDate' | 'interval'>,
  today: IsoDate,
): number {
  const elapsedMonths = countMonthsBetween(schedule.firstDate, today);
  const intervalMonths = MONTHS_PER_INTERVAL[schedule.interval];
  const index = Math.max(0, Math.floor(elapsedMonths / intervalMonths));
  const isInEarlierMonth = index * intervalMonths < elapsedMonths;
  return isInEarlierMonth || getOccurrenceDate(schedule, index) <= today ? index + 1 : index;
}

/** The categories that occur, in the order of `EXPENSE_CATEGORIES`. One currency only. */
export function sumByCategory(
  expenses: readonly Pick<Expense, 'category' | 'amountMinor'>[],
): CategoryTotal[] {
  return EXPENSE_CATEGORIES.map((category) => ({
    category,
    amountMinor: sumAmounts(
      expenses.filter((expense) => expense.category === category),
      (expense) => expense.amountMinor,
    ),
  })).filter((total) => total.amountMinor > 0);
}
