import type { Charge, Tenancy } from '../../ledger/records';
import { hasRentPayments, type Lease } from '../../ledger/tenancies/lease';
import { getScheduleTerms } from '../../ledger/tenancies/schedule';
import {
  isPaidByHistory,
  listReplacedCharges,
  type NewTenancy,
  normalizeRecordsFrom,
  type PaymentHistory,
  planNewSchedule,
  planOpeningArrears,
  planRebuiltSchedule,
  type RentTerms,
  type TenancyFields,
} from '../../ledger/tenancies/schedule-plan';
import { UserError } from '../../ledger/user-error';
import { getLease } from '../queries/tenancies';
import type { CommandContext } from '../run-command';
import { charges, pastRents, tenancies, units } from '../schema';
import { getRow } from '../table-statements';
import { insertCharge, insertRentCharges } from './charges';
import { recordPayment } from './payments';
import { extendRollingTenancies } from './renewals';

/** Returns the new tenancy's id. */
export function createTenancy(
  context: CommandContext,
  unitId: string,
  { firstChargeMinor, history, ...fields }: NewTenancy,
): string {
  const unit = getRow(context.store, units, unitId);
  if (unit.archived) throw new UserError('Bring this unit back from the archive to add a tenant.');

  const terms = getScheduleTerms({ ...fields, leaseEnd: null }, unit);
  const tenancy: Tenancy = {
    ...fields,
    id: context.createId(),
    unitId,
    leaseEnd: null,
    status: 'active',
    recordsFrom: normalizeRecordsFrom(terms, history?.recordsFrom ?? null),
  };
  context.rows.insert(tenancies, tenancy);

  const planned = planNewSchedule({ ...fields, history, firstChargeMinor }, unit, context.today);
  const rentCharges = insertRentCharges(context, tenancy, planned);
  if (history !== null) recordHistory(context, tenancy, rentCharges, history);
  extendRollingTenancies(context);
  return tenancy.id;
}

/**
 * While no rent has been paid, changed terms or a `history` rebuild the schedule. After that, the
 * lease start and frequency are fixed, and a new rent or due day reaches only later charges.
 */
export function updateTenancy(
  context: CommandContext,
  tenancyId: string,
  fields: TenancyFields,
  history: PaymentHistory | null = null,
): void {
  const lease = getLease(context, tenancyId);
  assertTermsCanChange(lease, fields);
  context.rows.update(tenancies, tenancyId, fields);

  const rebuilt = planRebuiltSchedule(lease, fields, history, context.today);
  if (rebuilt !== null) {
    const terms = getScheduleTerms({ ...lease.tenancy, ...fields }, lease.unit);
    const recordsFrom = normalizeRecordsFrom(
      terms,
      history?.recordsFrom ?? lease.tenancy.recordsFrom,
    );
    context.rows.update(tenancies, tenancyId, { recordsFrom });
    for (const charge of listReplacedCharges(lease)) context.rows.delete(charges, charge.id);
    for (const pastRent of lease.pastRents) context.rows.delete(pastRents, pastRent.id);
    const rentCharges = insertRentCharges(context, lease.tenancy, rebuilt);
    if (history !== null) recordHistory(context, lease.tenancy, rentCharges, history);
  }
  extendRollingTenancies(context);
}

/** Cascades to the tenancy's charges, payments and deposit. It cannot be undone. */
export function deleteTenancy({ rows }: CommandContext, tenancyId: string): void {
  rows.delete(tenancies, tenancyId);
}

function recordHistory(
  context: CommandContext,
  tenancy: Tenancy,
  rentCharges: readonly Charge[],
  history: PaymentHistory,
): void {
  const paidCharges = rentCharges.filter((charge) => isPaidByHistory(charge, history));
  for (const { id, amountDueMinor, dueDate } of paidCharges) {
    recordPayment(context, id, {
      amountMinor: amountDueMinor,
      paidOn: dueDate,
      method: history.method,
      note: null,
      excess: 'credit',
    });
  }
  const openingArrears = planOpeningArrears(history);
  if (openingArrears !== null) {
    insertCharge(context, tenancy, { ...openingArrears, kind: 'opening_arrears' });
  }
}

function assertTermsCanChange(lease: Lease, { leaseStart, frequency }: RentTerms): void {
  const { tenancy } = lease;
  if (tenancy.leaseEnd !== null && leaseStart > tenancy.leaseEnd) {
    throw new UserError("The lease can't start after its end date.");
  }
  const movesPeriods = leaseStart !== tenancy.leaseStart || frequency !== tenancy.frequency;
  if (movesPeriods && hasRentPayments(lease)) {
    throw new UserError("The lease start and frequency can't change once rent has been recorded.");
  }
}
