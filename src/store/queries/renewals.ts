import { and, desc, eq, isNull, lte, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { addDays, ALL_DATES } from '../../ledger/dates/dates';
import type { Tenancy } from '../../ledger/records';
import {
  countUnchargedPeriods,
  isRenewalDue,
  type LastRentCharge,
  RENEWAL_NOTICE_DAYS,
} from '../../ledger/tenancies/renewal';
import { getScheduleTerms } from '../../ledger/tenancies/schedule';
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
    .where(
      and(
        isNull(tenancies.leaseEnd),
        not(units.archived),
        lte(charges.dueDate, sql.placeholder('maxDueDate')),
      ),
    )
    .orderBy(charges.dueDate, units.createdAt, tenancies.id)
    .prepare();
});

/** Ordered by the last charge's due date. */
export function listOpenSchedules({ store }: QueryContext): OpenSchedule[] {
  return selectOpenSchedules(store).all({ maxDueDate: ALL_DATES.end });
}

/** The schedules that have run out or are about to. */
export function listExpiringSchedules({ store, today }: QueryContext): OpenSchedule[] {
  return selectOpenSchedules(store)
    .all({ maxDueDate: addDays(today, RENEWAL_NOTICE_DAYS) })
    .filter(({ lastCharge }) => isRenewalDue(lastCharge, today));
}

export function listRenewals(context: QueryContext): Renewal[] {
  const { store, today } = context;
  return listExpiringSchedules(context).map(({ tenancyId, lastCharge }) => {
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
