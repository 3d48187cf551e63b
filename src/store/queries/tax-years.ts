import { lt, max, type SQL, sql } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { IsoDate } from '../../ledger/dates/dates';
import { getTaxYearContaining, type TaxYear } from '../../ledger/dates/tax-year';
import type { QueryContext } from '../run-query';
import { charges, expenses, payments } from '../schema';
import { prepareOnce } from '../store';

/** Sorts after every date. */
const NO_UPPER_BOUND = '9999';

const selectLatestDate = prepareOnce(({ db }) => {
  const selectLatestIn = (column: AnySQLiteColumn): SQL =>
    sql`select ${max(column)} as latest from ${column.table} where ${lt(column, sql.placeholder('before'))}`;
  const candidates = sql.join(
    [charges.dueDate, payments.paidOn, expenses.date].map(selectLatestIn),
    sql` union all `,
  );
  return db
    .select({ date: sql<IsoDate | null>`max(latest)` })
    .from(sql`(${candidates})`)
    .prepare();
});

/** The tax years that contain a due date, a payment or an expense, newest first. */
export function listTaxYearsWithData({ store, settings }: QueryContext): TaxYear[] {
  const findLatestDate = (before: string): IsoDate | null =>
    selectLatestDate(store).get({ before })?.date ?? null;

  const taxYears: TaxYear[] = [];
  let date = findLatestDate(NO_UPPER_BOUND);
  while (date !== null) {
    const taxYear = getTaxYearContaining(date, settings);
    taxYears.push(taxYear);
    date = findLatestDate(taxYear.start);
  }
  return taxYears;
}
