import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import {
  type ExpenseTarget,
  type ImportLedger,
  type ImportTenancy,
  type LedgerRecord,
  MAX_CHARGE_DISTANCE_DAYS,
  MAX_OCCURRENCE_DISTANCE_DAYS,
  type Occurrence,
} from '../../ledger/bank/bank-import';
import { isUnpaid } from '../../ledger/charges/charge-status';
import { addDays, ALL_DATES, type IsoDate } from '../../ledger/dates/dates';
import { getOccurrenceDate } from '../../ledger/expenses/expense-rules';
import { groupBy } from '../../ledger/group-by';
import { type Currency, negateAmount, sumAmounts } from '../../ledger/money/money';
import type { QueryContext } from '../run-query';
import { charges, deposits, tenancies, units } from '../schema';
import { prepareOnce } from '../store';
import { listLedgerRecords } from './bank-records';
import { listUnderpaidCharges } from './charges';
import { listRepeatingSeries, type RepeatingSeries } from './expenses';
import { listLearnedPayers, listPayeeGroups } from './learned';
import { UNIT_ORDER } from './sql-fragments';
import { listUnits } from './units';

const MARGIN_DAYS = Math.max(
  MAX_CHARGE_DISTANCE_DAYS,
  ...Object.values(MAX_OCCURRENCE_DISTANCE_DAYS),
);

const selectTenancies = prepareOnce(({ db }) => {
  const lastCharge = db
    .select({ id: charges.id })
    .from(charges)
    .where(eq(charges.tenancyId, tenancies.id))
    .orderBy(desc(charges.dueDate))
    .limit(1);
  return db
    .select({
      ...getTableColumns(tenancies),
      unitName: units.name,
      depositId: deposits.id,
      lastChargeId: sql<string | null>`${lastCharge}`,
    })
    .from(tenancies)
    .innerJoin(units, eq(units.id, tenancies.unitId))
    .leftJoin(deposits, eq(deposits.tenancyId, tenancies.id))
    .where(eq(units.currency, sql.placeholder('currency')))
    .orderBy(...UNIT_ORDER, desc(tenancies.leaseStart))
    .prepare();
});

/** What the matcher needs for a statement in `currency` with lines from `start` to `end`. */
export function getImportLedger(
  context: QueryContext,
  currency: Currency,
  start: IsoDate,
  end: IsoDate,
): ImportLedger {
  const range = { start: addDays(start, -MARGIN_DAYS), end: addDays(end, MARGIN_DAYS) };
  const importTenancies = listImportTenancies(context, currency);
  const tenancyIds = new Set(importTenancies.map(({ id }) => id));
  // An omitted tenancy can still have a deposit.
  const records = listLedgerRecords(context, currency, range).filter(
    (record) => record.type === 'expense' || tenancyIds.has(record.tenancyId),
  );
  const currencyUnits = listUnits(context).filter((unit) => unit.currency === currency);
  const activeUnitIds = new Set(currencyUnits.filter((unit) => !unit.archived).map(({ id }) => id));
  const isForActiveUnits = ({ unitIds }: ExpenseTarget): boolean =>
    unitIds.every((unitId) => activeUnitIds.has(unitId));

  return {
    today: context.today,
    currency,
    units: currencyUnits,
    tenancies: importTenancies,
    records,
    occurrences: [
      ...records.map(toGeneratedOccurrence).filter((occurrence) => occurrence !== null),
      ...listRepeatingSeries(context).map(getNextOccurrence).filter(isForActiveUnits),
    ],
    payers: listLearnedPayers(context),
    payees: listPayeeGroups(context).filter(isForActiveUnits),
  };
}

/** A tenancy without charges cannot take a payment, and is omitted. */
function listImportTenancies(context: QueryContext, currency: Currency): ImportTenancy[] {
  const unpaidCharges = listUnderpaidCharges(context, ALL_DATES).filter(isUnpaid);
  const chargesByTenancy = groupBy(unpaidCharges, (charge) => charge.tenancyId);
  return selectTenancies(context.store)
    .all({ currency })
    .flatMap(({ depositId, lastChargeId, ...tenancy }) => {
      if (lastChargeId === null) return [];
      const openCharges = chargesByTenancy.get(tenancy.id) ?? [];
      return [{ ...tenancy, hasDeposit: depositId !== null, lastChargeId, openCharges }];
    });
}

function toGeneratedOccurrence(record: LedgerRecord): Occurrence | null {
  if (record.type !== 'expense' || record.repeatInterval === null || record.bankLineKey !== null) {
    return null;
  }
  const { id, date, unitIds, category, repeatInterval: interval } = record;
  const amountMinor = negateAmount(record.amountMinor);
  return { id, isGenerated: true, date, unitIds, category, interval, amountMinor };
}

function getNextOccurrence(series: RepeatingSeries): Occurrence {
  const [{ seriesId, category, interval, occurrenceCount }] = series;
  return {
    id: seriesId,
    isGenerated: false,
    date: getOccurrenceDate(series[0], occurrenceCount),
    unitIds: series.map((part) => part.unitId),
    category,
    interval,
    amountMinor: sumAmounts(series, (part) => part.amountMinor),
  };
}
