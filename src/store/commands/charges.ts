import type { OneOffChargeInput } from '../../ledger/forms/charge-form';
import type { MinorUnits } from '../../ledger/money/money';
import type { Charge, Tenancy } from '../../ledger/records';
import { isAfterLeaseEnd, isScheduledRent, type PlannedCharge } from '../../ledger/tenancies/lease';
import { UserError } from '../../ledger/user-error';
import { listChargePayments } from '../queries/payments';
import type { CommandContext } from '../run-command';
import { charges, tenancies } from '../schema';
import { getRow } from '../table-statements';

type NewCharge = Pick<Charge, 'kind' | 'dueDate' | 'amountDueMinor'> &
  Partial<Pick<Charge, 'periodStart' | 'label'>>;

export function insertCharge(
  { rows, createId }: CommandContext,
  tenancy: Pick<Tenancy, 'id' | 'unitId'>,
  { kind, dueDate, amountDueMinor, periodStart = dueDate, label = null }: NewCharge,
): Charge {
  const charge: Charge = {
    id: createId(),
    tenancyId: tenancy.id,
    unitId: tenancy.unitId,
    periodStart,
    dueDate,
    amountDueMinor,
    waived: false,
    kind,
    label,
  };
  rows.insert(charges, charge);
  return charge;
}

export function insertRentCharges(
  context: CommandContext,
  tenancy: Tenancy,
  planned: readonly PlannedCharge[],
): Charge[] {
  return planned.map((charge) => insertCharge(context, tenancy, { ...charge, kind: 'rent' }));
}

/** Returns the new charge's id. */
export function createOneOffCharge(
  context: CommandContext,
  tenancyId: string,
  fields: OneOffChargeInput,
): string {
  const tenancy = getRow(context.store, tenancies, tenancyId);
  return insertCharge(context, tenancy, { ...fields, kind: 'one_off' }).id;
}

export function updateOneOffCharge(
  { rows }: CommandContext,
  chargeId: string,
  fields: OneOffChargeInput,
): void {
  rows.update(charges, chargeId, { ...fields, periodStart: fields.dueDate });
}

export function setAmountDue(
  { rows }: CommandContext,
  chargeId: string,
  amountDueMinor: MinorUnits,
): void {
  rows.update(charges, chargeId, { amountDueMinor });
}

export function setChargeWaived({ rows }: CommandContext, chargeId: string, waived: boolean): void {
  rows.update(charges, chargeId, { waived });
}

/** Only a charge that is outside the schedule and has no payments can be deleted. */
export function deleteCharge(context: CommandContext, chargeId: string): void {
  if (isScheduledRent(getRow(context.store, charges, chargeId))) {
    throw new UserError("Scheduled rent can't be deleted. Waive it, or end the tenancy.");
  }
  if (listChargePayments(context, chargeId).length > 0) {
    throw new UserError('Delete the payments on this charge first.');
  }
  context.rows.delete(charges, chargeId);
}

/**
 * Call after taking a payment off a charge. Rent for time after the lease end is kept only for its
 * payments; without them it would count as arrears.
 */
export function deleteChargeIfObsolete(context: CommandContext, chargeId: string): void {
  const charge = getRow(context.store, charges, chargeId);
  const tenancy = getRow(context.store, tenancies, charge.tenancyId);
  if (isAfterLeaseEnd(charge, tenancy) && listChargePayments(context, chargeId).length === 0) {
    context.rows.delete(charges, chargeId);
  }
}
