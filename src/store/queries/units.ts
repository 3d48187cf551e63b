import { countDistinct, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Unit } from '../../ledger/records';
import { prepareSelect } from '../prepare-select';
import type { QueryContext } from '../run-query';
import {
  charges,
  deposits,
  expenses,
  payments,
  repeatingExpenses,
  tenancies,
  units,
} from '../schema';
import { prepareOnce } from '../store';
import { findRow } from '../table-statements';
import { UNIT_ORDER } from './sql-fragments';

export interface UnitRecordCounts {
  tenancyCount: number;
  chargeCount: number;
  paymentCount: number;
  depositCount: number;
  expenseCount: number;
  repeatingExpenseCount: number;
}

const selectUnits = prepareSelect(getTableColumns(units), (select) =>
  select.from(units).orderBy(...UNIT_ORDER),
);

const selectRecordCounts = prepareOnce(({ db }) => {
  const unitId = sql.placeholder('unitId');
  const countRows = (table: SQLiteTable, condition: SQL): SQL<number> =>
    sql`(select count(*) from ${table} where ${condition})`;
  const chargeIds = db.select({ id: charges.id }).from(charges).where(eq(charges.unitId, unitId));
  const tenancyIds = db
    .select({ id: tenancies.id })
    .from(tenancies)
    .where(eq(tenancies.unitId, unitId));
  return db
    .select({
      tenancyCount: countRows(tenancies, eq(tenancies.unitId, unitId)),
      chargeCount: countRows(charges, eq(charges.unitId, unitId)),
      paymentCount: sql<number>`(select ${countDistinct(payments.receiptId)} from ${payments} where ${inArray(payments.chargeId, chargeIds)})`,
      depositCount: countRows(deposits, inArray(deposits.tenancyId, tenancyIds)),
      expenseCount: countRows(expenses, eq(expenses.unitId, unitId)),
      repeatingExpenseCount: countRows(
        repeatingExpenses,
        sql`${repeatingExpenses.unitId} = ${unitId} and not ${repeatingExpenses.stopped}`,
      ),
    })
    .from(units)
    .where(eq(units.id, unitId))
    .prepare();
});

/** Archived units included, in the order they were added. */
export function listUnits({ store }: QueryContext): Unit[] {
  return selectUnits(store);
}

export function listActiveUnits(context: QueryContext): Unit[] {
  return listUnits(context).filter((unit) => !unit.archived);
}

export function findUnit({ store }: QueryContext, unitId: string): Unit | undefined {
  return findRow(store, units, unitId);
}

export function countUnitRecords(
  { store }: QueryContext,
  unitId: string,
): UnitRecordCounts | undefined {
  return selectRecordCounts(store).get({ unitId });
}

/** Once money is recorded in a currency, changing it would relabel that money. */
export function isCurrencyLocked(context: QueryContext, unitId: string): boolean {
  const counts = countUnitRecords(context, unitId);
  if (counts === undefined) return false;
  return (
    counts.paymentCount + counts.depositCount + counts.expenseCount + counts.repeatingExpenseCount >
    0
  );
}
