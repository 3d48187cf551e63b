import { describeInvalidField, UNKNOWN_DIRECTION_CAUSE } from '../refusals';
import type { Sign } from '../values/amount';
import { isNegative, isPositive, type CellValue, type NumberColumn } from './number-columns';
import { describeColumn } from './profile-columns';

/** Signed minor units, or why the row has none. */
export type RowAmount = number | { cause: string };

/** One way to get a signed amount out of each row. */
export interface AmountReading {
  /** What gives the direction: the value's sign, a marker in the row, or which column is filled. */
  kind: 'signed' | 'marked' | 'split';
  label: string;
  columns: NumberColumn[];
  amounts: RowAmount[];
}

/** Of several `columns`, such as one for each currency, each row fills only one. */
export function readSigned(...columns: NumberColumn[]): AmountReading {
  const amounts = (columns[0]?.values ?? []).map((value, rowIndex) =>
    toRowAmount(value || (findFilledColumn(columns, rowIndex)?.values[rowIndex] ?? value)),
  );
  return { kind: 'signed', label: columns.map(describeColumn).join(' or '), columns, amounts };
}

export function readMarked(column: NumberColumn, signs: readonly (Sign | null)[]): AmountReading {
  const debitSign = getUsualSign(column.values.filter((_, index) => signs[index] === -1));
  const creditSign = getUsualSign(column.values.filter((_, index) => signs[index] === 1));

  const amounts = column.values.map((value, index) => {
    if (typeof value !== 'number') return toRowAmount(value);
    if (signs[index] === 1) return value * creditSign;
    if (signs[index] === -1) return -value * debitSign;
    return { cause: UNKNOWN_DIRECTION_CAUSE };
  });
  return { kind: 'marked', label: describeColumn(column), columns: [column], amounts };
}

export function readSplit(debitColumn: NumberColumn, creditColumn: NumberColumn): AmountReading {
  const debitSign = getUsualSign(debitColumn.values);
  const creditSign = getUsualSign(creditColumn.values);

  const amounts = debitColumn.values.map((debit, index) => {
    const credit = creditColumn.values[index] ?? null;
    if (typeof debit === 'string' || (debit === null && credit === null)) return toRowAmount(debit);
    if (typeof credit === 'string') return toRowAmount(credit);
    if (debit && credit) return { cause: 'It has both money out and money in, as a total does.' };
    return (credit ?? 0) * creditSign - (debit ?? 0) * debitSign;
  });
  const columns = [debitColumn, creditColumn];
  return { kind: 'split', label: columns.map(describeColumn).join(' and '), columns, amounts };
}

export function subtractFees(reading: AmountReading, feeColumn: NumberColumn): AmountReading {
  const feeSign = getUsualSign(feeColumn.values);
  return mapAmounts(reading, (amount, rowIndex) => {
    const fee = feeColumn.values[rowIndex];
    return typeof fee === 'number' ? amount - fee * feeSign : amount;
  });
}

export function negateReading(reading: AmountReading): AmountReading {
  return mapAmounts(reading, (amount) => -amount);
}

export function mapAmounts(
  reading: AmountReading,
  transform: (amount: number, rowIndex: number) => number,
): AmountReading {
  const amounts = reading.amounts.map((amount, rowIndex) =>
    typeof amount === 'number' ? transform(amount, rowIndex) : amount,
  );
  return { ...reading, amounts };
}

export function findFilledColumn(
  columns: readonly NumberColumn[],
  rowIndex: number,
): NumberColumn | undefined {
  return columns.find((column) => column.values[rowIndex]);
}

/** Banks write debits with or without a minus. A value with the unusual sign is a reversal. */
function getUsualSign(values: readonly CellValue[]): Sign {
  return values.filter(isNegative).length > values.filter(isPositive).length ? -1 : 1;
}

function toRowAmount(value: CellValue): RowAmount {
  return typeof value === 'number' ? value : { cause: describeInvalidField('amount', value ?? '') };
}
