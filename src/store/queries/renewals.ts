import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Tenancy } from '../../ledger/records';
import { countUnchargedPeriods, isRenewalDue, type LastRentCharge } from '../../ledger/renewal';
import { getScheduleTerms } from '../../ledger/schedule';
import type { QueryContext } from '../run-query';
import { charges, tenancies, units } from '../schema';
import { prepareOnce } from '../store';
import { getRow } from '../table-statements';

/** The schedule of a tenancy that has no end date, in a unit that is not archived. */
export interface OpenSchedule {
  tenancyId: string;
  rolling: boolean;
  lastCharge: LastRentCharge;
}

export interface Renewal {
  tenancy: Tenancy;
  unitName: string;
  lastCharge: LastRentCharge;
  /** Rent dates that have passed without a charge. */
  unchargedCount: number;
}

const selectOpenSchedules = prepareOnce(({ db }) => {
  const rent = alias(charges, 'rent');
  const lastChargeId = db
    .select({ id: rent.id })
    .from(rent)
    .where(and(eq(rent.tenancyId, tenancies.id), sql`${rent.kind} = 'rent'`))
    .orderBy(desc(rent.periodStart))
    .limit(1);
  return db
    .select({
      tenancyId: tenancies.id,
      rolling: tenancies.rolling,
      lastCharge: { periodStart: charges.periodStart, dueDate: charges.dueDate },
    })
    .from(tenancies)
    .innerJoin(units, eq(units.id, tenancies.unitId))
    .innerJoin(charges, eq(charges.id, lastChargeId))
    .where(and(isNull(tenancies.leaseEnd), not(units.archived)))
    .orderBy(charges.dueDate, units.createdAt, tenancies.id)
    .prepare();
});

/** Ordered by the last charge's due date. */
export function listOpenSchedules({ store }: QueryContext): OpenSchedule[] {
  return selectOpenSchedules(store).all();
}

/** The schedules that have run out or are about to. */
export function listRenewals(context: QueryContext): Renewal[] {
  const { store, today } = context;
  return listOpenSchedules(context)
    .filter(({ lastCharge }) => isRenewalDue(lastCharge, today))
    .map(({ tenancyId, lastCharge }) => {
      const tenancy = getRow(store, tenancies, tenancyId);
      const unit = getRow(store, units, tenancy.unitId);
      const unchargedCount = countUnchargedPeriods(
        getScheduleTerms(tenancy, unit),
        lastCharge,
        today,
      );
      return { tenancy, unitName: unit.name, lastCharge, unchargedCount };
    });
}
