import { countDueOccurrences, getOccurrenceDate } from '../../ledger/expenses/expense-rules';
import type { RepeatingExpenseInput } from '../../ledger/forms/expense-form';
import type { RepeatInterval } from '../../ledger/records';
import { UserError } from '../../ledger/user-error';
import { getRepeatingSeries, listRepeatingSeries, type RepeatingSeries } from '../queries/expenses';
import { findUnit } from '../queries/units';
import type { CommandContext } from '../run-command';
import { expenses, repeatingExpenses } from '../schema';
import { type BillFields, saveBill, splitOverUnits } from './expenses';

/** `fields.date` is the first occurrence, which takes the photos. Returns the `seriesId`. */
export function createRepeatingBill(
  context: CommandContext,
  fields: BillFields,
  interval: RepeatInterval,
): string {
  const { date: firstDate, category, note } = fields;
  const hasBegun = firstDate <= context.today;
  if (!hasBegun && fields.photoFileNames.length > 0) {
    throw new UserError(
      'This repeating expense starts in the future. Add the photo once its date has come.',
    );
  }
  if (fields.unitIds.some((unitId) => findUnit(context, unitId)?.archived)) {
    throw new UserError("An archived unit can't have a repeating expense.");
  }

  const seriesId = context.createId();
  for (const share of splitOverUnits(context, fields.amountMinor, fields.unitIds)) {
    context.rows.insert(repeatingExpenses, {
      ...share,
      id: context.createId(),
      seriesId,
      category,
      note,
      interval,
      firstDate,
      occurrenceCount: 0,
      stopped: false,
    });
  }
  if (hasBegun) saveBill(context, recordNextOccurrence(context, seriesId), fields);
  recordDueOccurrences(context);
  return seriesId;
}

/** Changes the occurrences still to come. */
export function updateRepeatingBill(
  context: CommandContext,
  seriesId: string,
  changes: RepeatingExpenseInput,
): void {
  const series = getRepeatingSeries(context, seriesId);
  const shares = splitOverUnits(
    context,
    changes.amountMinor,
    series.map((repeat) => repeat.unitId),
  );
  for (const repeat of series) {
    const share = shares.find(({ unitId }) => unitId === repeat.unitId);
    context.rows.update(repeatingExpenses, repeat.id, {
      category: changes.category,
      note: changes.note,
      ...share,
    });
  }
}

export function stopRepeatingBill(context: CommandContext, seriesId: string): void {
  for (const repeat of getRepeatingSeries(context, seriesId)) {
    context.rows.update(repeatingExpenses, repeat.id, { stopped: true });
  }
}

/** Turns every occurrence whose date has arrived into an ordinary expense. */
export function recordDueOccurrences(context: CommandContext): void {
  for (const series of listRepeatingSeries(context)) {
    const dueCount = countDueOccurrences(series[0], context.today);
    for (let index = series[0].occurrenceCount; index < dueCount; index += 1) {
      insertOccurrence(context, series, index);
    }
  }
}

/** Records the next occurrence whether or not its date has arrived. Returns its `billId`. */
export function recordNextOccurrence(context: CommandContext, seriesId: string): string {
  const series = getRepeatingSeries(context, seriesId);
  return insertOccurrence(context, series, series[0].occurrenceCount);
}

function insertOccurrence(
  { rows, createId }: CommandContext,
  series: RepeatingSeries,
  occurrenceIndex: number,
): string {
  const billId = createId();
  const date = getOccurrenceDate(series[0], occurrenceIndex);
  for (const { id, unitId, category, amountMinor, note } of series) {
    rows.insert(expenses, {
      id: createId(),
      unitId,
      date,
      category,
      amountMinor,
      note,
      billId,
      repeatingExpenseId: id,
      bankLineKey: null,
    });
    rows.update(repeatingExpenses, id, { occurrenceCount: occurrenceIndex + 1 });
  }
  return billId;
}
