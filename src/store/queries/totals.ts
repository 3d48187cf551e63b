import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { getWaivedAmount, sumArrears } from '../../ledger/charges/charge-status';
import type { DateRange, IsoDate } from '../../ledger/dates/dates';
import { groupBy } from '../../ledger/group-by';
import {
  type MinorUnits,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from '../../ledger/money/money';
import { type Totals, ZERO_TOTALS } from '../../ledger/reports/totals';
import type { QueryContext } from '../run-query';
import { charges, expenses, payments } from '../schema';
import { prepareOnce } from '../store';
import { listUnderpaidCharges } from './charges';
import { isWithinRange, signedPaymentAmount, sumOrZero } from './sql-fragments';

interface RentSummary extends Pick<Totals, 'dueMinor' | 'collectedMinor'> {
  /** One for each charge, in no particular order. */
  dueDates: IsoDate[];
}

const dueSum = sumOrZero(charges.amountDueMinor);

const selectDueByUnit = prepareOnce(({ db }) =>
  db
    .select({
      unitId: charges.unitId,
      dueMinor: dueSum,
      dueNotRentMinor: sumNotRent(charges.amountDueMinor),
    })
    .from(charges)
    .where(isWithinRange(charges.dueDate))
    .groupBy(charges.unitId)
    .prepare(),
);

// One row for each unit costs far less than one for each charge.
const selectDueDatesByUnit = prepareOnce(({ db }) =>
  db
    .select({
      unitId: charges.unitId,
      dueMinor: dueSum,
      dueDates: sql<string>`group_concat(${charges.dueDate})`,
    })
    .from(charges)
    .where(isWithinRange(charges.dueDate))
    .groupBy(charges.unitId)
    .prepare(),
);

const selectCollectedByUnit = prepareOnce(({ db }) =>
  db
    .select({
      unitId: charges.unitId,
      collectedMinor: sumOrZero(signedPaymentAmount),
      collectedNotRentMinor: sumNotRent(signedPaymentAmount),
    })
    .from(payments)
    .innerJoin(charges, eq(charges.id, payments.chargeId))
    .where(isWithinRange(payments.paidOn))
    .groupBy(charges.unitId)
    .prepare(),
);

const selectExpensesByUnit = prepareOnce(({ db }) =>
  db
    .select({ unitId: expenses.unitId, expensesMinor: sumOrZero(expenses.amountMinor) })
    .from(expenses)
    .where(isWithinRange(expenses.date))
    .groupBy(expenses.unitId)
    .prepare(),
);

/**
 * The totals that screens and documents show for a range, keyed by unit id. A unit is present
 * exactly when it has a due date, a payment or an expense in the range.
 */
export function getTotalsByUnit(
  context: QueryContext,
  { start, end }: DateRange,
): Map<string, Totals> {
  const { store } = context;
  const underpaidByUnit = groupBy(
    listUnderpaidCharges(context, { start, end }),
    (charge) => charge.unitId,
  );
  const partialTotals = [
    ...selectDueByUnit(store).all({ start, end }),
    ...selectCollectedByUnit(store).all({ start, end }),
    ...selectExpensesByUnit(store).all({ start, end }),
    ...[...underpaidByUnit].map(([unitId, underpaid]) => ({
      unitId,
      waivedMinor: sumAmounts(underpaid, getWaivedAmount),
      arrearsMinor: sumArrears(underpaid),
    })),
  ];

  const totalsByUnit = new Map<string, Totals>();
  for (const { unitId, ...fields } of partialTotals) {
    const totals = { ...(totalsByUnit.get(unitId) ?? ZERO_TOTALS), ...fields };
    totals.netMinor = subtractAmounts(totals.collectedMinor, totals.expensesMinor);
    totalsByUnit.set(unitId, totals);
  }
  return totalsByUnit;
}

/** Reads the due and collected figures of `getTotalsByUnit`, without the cost of the others. */
export function createRentSummaryLookup(
  { store }: QueryContext,
  { start, end }: DateRange,
): (unitId: string) => RentSummary {
  const dueRows = selectDueDatesByUnit(store).all({ start, end });
  const collectedRows = selectCollectedByUnit(store).all({ start, end });
  const dueByUnit = new Map(dueRows.map((row) => [row.unitId, row]));
  const collectedByUnit = new Map(collectedRows.map((row) => [row.unitId, row.collectedMinor]));
  return (unitId) => ({
    dueMinor: dueByUnit.get(unitId)?.dueMinor ?? ZERO_AMOUNT,
    dueDates: (dueByUnit.get(unitId)?.dueDates.split(',') ?? []) as IsoDate[],
    collectedMinor: collectedByUnit.get(unitId) ?? ZERO_AMOUNT,
  });
}

function sumNotRent(amount: SQLWrapper): SQL<MinorUnits> {
  return sumOrZero(sql`case when ${charges.kind} = 'one_off' then ${amount} end`);
}
