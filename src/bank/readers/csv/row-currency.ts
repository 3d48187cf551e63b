import { findCurrency, parseCurrency } from '../values/currency';
import { findFilledColumn, type AmountReading } from './amount-readings';
import { filterByRole, type Column } from './profile-columns';
import { findMaxima } from './statistics';

const CURRENCY_CODE = /^[A-Z]{3}$/;

/** Reads a row's currency from its amount cell, that column's header, or a currency column. */
export function createCurrencyReader(
  columns: readonly Column[],
  { columns: amountColumns }: AmountReading,
): (rowIndex: number) => string | null {
  const headerCurrencies = columns.map((column) => findCurrency(column.header));
  const currencyColumn = findCurrencyColumn(columns, amountColumns[0]?.index ?? 0);

  return (rowIndex) => {
    const amountColumn = findFilledColumn(amountColumns, rowIndex) ?? amountColumns[0];
    const code = currencyColumn?.cells[rowIndex] ?? '';
    return (
      findCurrency(amountColumn?.cells[rowIndex] ?? '') ??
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
