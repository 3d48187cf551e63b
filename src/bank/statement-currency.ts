import { formatCount } from '../ledger/labels';
import { CURRENCIES, type Currency } from '../ledger/money/money';
import type { Unit } from '../ledger/records';
import { UserError } from '../ledger/user-error';
import type { Statement } from './statement';

/**
 * The currencies that both the file and the ledger leave possible: at least one.
 *
 * @throws UserError when no unit has a currency of the file.
 */
export function listStatementCurrencies(
  { transactions }: Statement,
  units: readonly Unit[],
): Currency[] {
  const statedCurrencies = new Set(transactions.map((transaction) => transaction.currency));
  const statedUnits = units.filter((unit) => statedCurrencies.has(unit.currency));
  // Some banks state a currency only for foreign purchases, which says nothing about the account.
  const possibleUnits = statedCurrencies.has(null)
    ? [...statedUnits, ...preferActiveUnits(units)]
    : statedUnits;

  if (units.length === 0) throw new UserError('Add a unit before you import a statement.');
  if (possibleUnits.length === 0) {
    throw new UserError(
      `This statement is in ${[...statedCurrencies].join(' and ')}, and none of your units is. ` +
        'Download the statement of the account that your rent is paid into.',
    );
  }
  return CURRENCIES.filter((currency) => possibleUnits.some((unit) => unit.currency === currency));
}

/** Removes the transactions in other currencies, with a warning that counts them. */
export function selectCurrency(statement: Statement, currency: Currency): Statement {
  const transactions = statement.transactions.filter(
    (transaction) => transaction.currency === null || transaction.currency === currency,
  );
  const removedCount = statement.transactions.length - transactions.length;
  if (removedCount === 0) return statement;
  const warning = `Left out: ${formatCount(removedCount, 'line')} in a currency other than ${currency}.`;
  return { ...statement, transactions, warnings: [...statement.warnings, warning] };
}

function preferActiveUnits(units: readonly Unit[]): readonly Unit[] {
  const activeUnits = units.filter((unit) => !unit.archived);
  return activeUnits.length > 0 ? activeUnits : units;
}
