import { type AssessedCharge, isOverdue, sumArrears } from '../../ledger/charges/charge-status';
import { ALL_DATES } from '../../ledger/dates/dates';
import { groupBy, type NonEmptyArray } from '../../ledger/group-by';
import type { MinorUnits } from '../../ledger/money/money';
import type { Tenancy, Unit } from '../../ledger/records';
import type { QueryContext } from '../run-query';
import { tenancies, units } from '../schema';
import { getRow } from '../table-statements';
import { listUnderpaidCharges } from './charges';

export interface TenancyArrears {
  unit: Unit;
  tenancy: Tenancy;
  /** Oldest first. */
  overdueCharges: NonEmptyArray<AssessedCharge>;
  arrearsMinor: MinorUnits;
}

/** Who owes what, past tenants and archived units included, longest overdue first. */
export function listArrears(context: QueryContext): TenancyArrears[] {
  const { store, today } = context;
  const overdue = listUnderpaidCharges(context, { start: ALL_DATES.start, end: today }).filter(
    isOverdue,
  );
  return [...groupBy(overdue, (charge) => charge.tenancyId)].map(([tenancyId, overdueCharges]) => ({
    unit: getRow(store, units, overdueCharges[0].unitId),
    tenancy: getRow(store, tenancies, tenancyId),
    overdueCharges,
    arrearsMinor: sumArrears(overdueCharges),
  }));
}
