import type { IsoDate } from '../../ledger/dates/dates';
import type { UnitFields } from '../../ledger/forms/unit-form';
import { MAX_ACTIVE_UNITS, UNIT_LIMIT_MESSAGE } from '../../ledger/limits';
import { UserError } from '../../ledger/user-error';
import { listUnitRepeats } from '../queries/expenses';
import { listUnitTenancies } from '../queries/tenancies';
import { isCurrencyLocked, listActiveUnits } from '../queries/units';
import type { CommandContext } from '../run-command';
import { repeatingExpenses, tenancies, units } from '../schema';
import { getRow } from '../table-statements';
import { setLeaseEnd } from './lease-end';

/** Returns the new unit's id. */
export function createUnit(context: CommandContext, fields: UnitFields): string {
  assertBelowUnitLimit(context);
  const id = context.createId();
  context.rows.insert(units, { ...fields, id, archived: false, createdAt: context.now });
  return id;
}

/** A new rent or due day reaches only the charges that are generated later. */
export function updateUnit(context: CommandContext, unitId: string, fields: UnitFields): void {
  const unit = getRow(context.store, units, unitId);
  if (fields.currency !== unit.currency && isCurrencyLocked(context, unitId)) {
    throw new UserError("The currency can't change once a unit has payments or expenses.");
  }
  context.rows.update(units, unitId, fields);

  const tenanciesAtUnitRent = listUnitTenancies(context, unitId).filter(
    ({ status, frequency, rentMinor }) =>
      status === 'active' && frequency === 'monthly' && rentMinor === unit.monthlyRentMinor,
  );
  for (const tenancy of tenanciesAtUnitRent) {
    context.rows.update(tenancies, tenancy.id, { rentMinor: fields.monthlyRentMinor });
  }
}

/** `leaseEnds` holds an end date for each tenancy that has none, keyed by tenancy id. */
export function archiveUnit(
  context: CommandContext,
  unitId: string,
  leaseEnds: Readonly<Record<string, IsoDate>>,
): void {
  const openTenancies = listUnitTenancies(context, unitId).filter(
    ({ status }) => status === 'active',
  );
  for (const tenancy of openTenancies) {
    const leaseEnd = leaseEnds[tenancy.id];
    if (leaseEnd === undefined) {
      throw new UserError(`Choose an end date for ${tenancy.tenantName}.`);
    }
    setLeaseEnd(context, tenancy.id, { leaseEnd });
  }

  for (const repeat of listUnitRepeats(context, unitId)) {
    context.rows.update(repeatingExpenses, repeat.id, { stopped: true });
  }

  context.rows.update(units, unitId, { archived: true });
}

export function unarchiveUnit(context: CommandContext, unitId: string): void {
  assertBelowUnitLimit(context);
  context.rows.update(units, unitId, { archived: false });
}

/** Cascades to all of the unit's records. It cannot be undone. */
export function deleteUnit({ rows }: CommandContext, unitId: string): void {
  rows.delete(units, unitId);
}

function assertBelowUnitLimit(context: CommandContext): void {
  if (listActiveUnits(context).length >= MAX_ACTIVE_UNITS) throw new UserError(UNIT_LIMIT_MESSAGE);
}
