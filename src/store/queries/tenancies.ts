import { eq, gte, isNull, or, sql } from 'drizzle-orm';

import type { Deposit, Tenancy } from '../../ledger/records';
import type { Lease } from '../../ledger/tenancies/lease';
import { getScheduleTerms } from '../../ledger/tenancies/schedule';
import { prepareSelect } from '../prepare-select';
import type { QueryContext } from '../run-query';
import { deposits, pastRents, tenancies, units } from '../schema';
import { prepareOnce } from '../store';
import { findRow, getRow } from '../table-statements';
import { listTenancyCharges } from './charges';
import { listTenancyPayments } from './payments';

export type TenancySummary = ReturnType<typeof selectUnexpired>[number];

const TENANCY_ORDER = [tenancies.leaseStart, tenancies.tenantName, tenancies.id];

const selectByUnit = prepareOnce(({ db }) =>
  db
    .select()
    .from(tenancies)
    .where(eq(tenancies.unitId, sql.placeholder('unitId')))
    .orderBy(...TENANCY_ORDER)
    .prepare(),
);

const selectUnexpired = prepareSelect(
  {
    id: tenancies.id,
    unitId: tenancies.unitId,
    tenantName: tenancies.tenantName,
    leaseStart: tenancies.leaseStart,
    leaseEnd: tenancies.leaseEnd,
    frequency: tenancies.frequency,
  },
  (select) =>
    select
      .from(tenancies)
      .where(or(isNull(tenancies.leaseEnd), gte(tenancies.leaseEnd, sql.placeholder('today'))))
      .orderBy(...TENANCY_ORDER),
);

const selectPastRents = prepareOnce(({ db }) =>
  db
    .select()
    .from(pastRents)
    .where(eq(pastRents.tenancyId, sql.placeholder('tenancyId')))
    .orderBy(pastRents.replacedOn)
    .prepare(),
);

const selectDeposit = prepareOnce(({ db }) =>
  db
    .select()
    .from(deposits)
    .where(eq(deposits.tenancyId, sql.placeholder('tenancyId')))
    .prepare(),
);

/** Ordered by lease start. */
export function listUnitTenancies({ store }: QueryContext, unitId: string): Tenancy[] {
  return selectByUnit(store).all({ unitId });
}

/** Every unit's current and future tenancies, ordered by lease start. */
export function listUnexpiredTenancies({ store, today }: QueryContext): TenancySummary[] {
  return selectUnexpired(store, { today });
}

export function findDeposit({ store }: QueryContext, tenancyId: string): Deposit | undefined {
  return selectDeposit(store).get({ tenancyId });
}

export function findLease(context: QueryContext, tenancyId: string): Lease | undefined {
  const tenancy = findRow(context.store, tenancies, tenancyId);
  return tenancy && loadLease(context, tenancy);
}

export function getLease(context: QueryContext, tenancyId: string): Lease {
  return loadLease(context, getRow(context.store, tenancies, tenancyId));
}

/** The unit's tenancies that have no end date. */
export function listOpenLeases(context: QueryContext, unitId: string): Lease[] {
  return listUnitTenancies(context, unitId)
    .filter((tenancy) => tenancy.leaseEnd === null)
    .map((tenancy) => loadLease(context, tenancy));
}

function loadLease(context: QueryContext, tenancy: Tenancy): Lease {
  const unit = getRow(context.store, units, tenancy.unitId);
  return {
    unit,
    tenancy,
    terms: getScheduleTerms(tenancy, unit),
    pastRents: selectPastRents(context.store).all({ tenancyId: tenancy.id }),
    charges: listTenancyCharges(context, tenancy.id),
    payments: listTenancyPayments(context, tenancy.id),
  };
}
