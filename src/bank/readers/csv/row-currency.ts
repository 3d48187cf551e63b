import { parseBankAmount } from '../values/amount';
import { parseCurrency } from '../values/currency';
import { findFilledColumn, type AmountReading } from './amount-readings';
import { filterByRole, type Column } from './profile-columns';
import { findMaxima } from './statistics';

const CURRENCY_CODE = /^[A-Z]{3}$/;
const CURRENCY_AFFIX = /[A-Z£€]/i;

/** Reads a row's currency from its amount cell, that column's header, or a currency column. */
export function createCurrencyReader(
  columns: readonly Column[],
  { columns: amountColumns }: AmountReading,
): (rowIndex: number) => string | null {
  const headerCurrencies = columns.map((column) => findHeaderCurrency(column.header));
  const currencyColumn = findCurrencyColumn(columns, amountColumns[0]?.index ?? 0);

  return (rowIndex) => {
    const amountColumn = findFilledColumn(amountColumns, rowIndex) ?? amountColumns[0];
    const code = currencyColumn?.cells[rowIndex] ?? '';
    return (
      findCellCurrency(amountColumn?.cells[rowIndex] ?? '') ??
      headerCurrencies[amountColumn?.index ?? -1] ??
      (CURRENCY_CODE.test(code) ? code : parseCurrency(code))
    );
  };
}

/** The one nearest to the amounts; of two equally near, the one after them. */
function findCurrencyColumn(columns: readonly Column[], amountIndex: number): Column | undefined {
  const candidates = filterByRole(columns, 'currency', 'unknown', 'amount').filter(
    ({ role, contentType }) =>
      contentType === 'currency' || (role === 'currency' && contentType === 'text'),
  );
  return findMaxima(candidates, (column) => -Math.abs(column.index - amountIndex)).at(-1);
}

function findCellCurrency(cell: string): string | null {
  return CURRENCY_AFFIX.test(cell) ? (parseBankAmount(cell, '.')?.currency ?? null) : null;
}

function findHeaderCurrency(header: string): string | null {
  return (
    header
      .match(/[a-z]+|[£€]/gi)
      ?.map(parseCurrency)
      .find(Boolean) ?? null
  );
}
