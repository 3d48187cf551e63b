import { and, eq, getTableColumns, lt, lte, or, type SQL, sql } from 'drizzle-orm';

import { assessCharge, type AssessedCharge } from '../../ledger/charges/charge-status';
import type { DateRange, IsoDate } from '../../ledger/dates/dates';
import { prepareSelect } from '../prepare-select';
import type { QueryContext } from '../run-query';
import { charges } from '../schema';
import { chargePaidSum, isWithinRange } from './sql-fragments';

type ChargeQuery = (context: QueryContext, parameters: Record<string, string>) => AssessedCharge[];

const isUnderpaid = lt(chargePaidSum, charges.amountDueMinor);

const selectById = createChargeQuery(eq(charges.id, sql.placeholder('chargeId')));
const selectByTenancy = createChargeQuery(eq(charges.tenancyId, sql.placeholder('tenancyId')));
const selectByUnit = createChargeQuery(eq(charges.unitId, sql.placeholder('unitId')));
const selectByUnitAndDueDate = createChargeQuery(
  and(eq(charges.unitId, sql.placeholder('unitId')), isWithinRange(charges.dueDate)),
);
const selectUnderpaid = createChargeQuery(and(isWithinRange(charges.dueDate), isUnderpaid));
const selectUnderpaidOrDueIn = createChargeQuery(
  and(
    lte(charges.dueDate, sql.placeholder('maxDueDate')),
    or(isUnderpaid, isWithinRange(charges.dueDate)),
  ),
);

export function findCharge(context: QueryContext, chargeId: string): AssessedCharge | undefined {
  return selectById(context, { chargeId })[0];
}

export function getCharge(context: QueryContext, chargeId: string): AssessedCharge {
  const charge = findCharge(context, chargeId);
  if (charge === undefined) throw new Error(`No charge with id "${chargeId}"`);
  return charge;
}

export function listTenancyCharges(context: QueryContext, tenancyId: string): AssessedCharge[] {
  return selectByTenancy(context, { tenancyId });
}

export function listUnitCharges(context: QueryContext, unitId: string): AssessedCharge[] {
  return selectByUnit(context, { unitId });
}

export function listUnitChargesDueIn(
  context: QueryContext,
  unitId: string,
  { start, end }: DateRange,
): AssessedCharge[] {
  return selectByUnitAndDueDate(context, { unitId, start, end });
}

/** Charges whose payments fall short, waived ones included: the only ones that can be in arrears. */
export function listUnderpaidCharges(
  context: QueryContext,
  { start, end }: DateRange,
): AssessedCharge[] {
  return selectUnderpaid(context, { start, end });
}

/** Of the charges due by `maxDueDate`: the underpaid ones, and all that are due in the range. */
export function listUnderpaidOrDueIn(
  context: QueryContext,
  { start, end }: DateRange,
  maxDueDate: IsoDate,
): AssessedCharge[] {
  return selectUnderpaidOrDueIn(context, { start, end, maxDueDate });
}

/** The charges that match `condition`, oldest first, each with its status. */
function createChargeQuery(condition: SQL | undefined): ChargeQuery {
  const selectRows = prepareSelect(
    { ...getTableColumns(charges), paidMinor: chargePaidSum },
    (select) =>
      select
        .from(charges)
        .where(condition)
        .orderBy(charges.dueDate, charges.periodStart, charges.id),
  );
  return (context, parameters) =>
    selectRows(context.store, parameters).map((charge) => assessCharge(charge, context));
}
