import { type } from 'arktype';

import { getLaterDate, type IsoDate, isIsoDate } from '../dates/dates';
import { formatPlainAmount } from '../money/money-format';
import type { Region } from '../settings/region';
import type { Lease } from '../tenancies/lease';
import type { LeaseEndFields } from '../tenancies/lease-end';
import { type LeaseEndPreview, previewLeaseEnd } from '../tenancies/lease-end-preview';
import { prorateRent } from '../tenancies/part-period';
import {
  createAmountParser,
  createBoundedDateParser,
  createField,
  createOptionalField,
  type FormSchema,
  IGNORED_FIELD,
  parseDate,
} from './input-fields';

export interface LeaseEndValues {
  leaseEnd: string;
  waiveFlagged: boolean;
  lastChargeMinor: string;
  hasClosingCharge: boolean;
  closingCharge: { dueDate: string; amountDueMinor: string };
}

export function getLeaseEndValues(lease: Lease, today: IsoDate, region: Region): LeaseEndValues {
  const leaseEnd = lease.tenancy.leaseEnd ?? getLaterDate(today, lease.tenancy.leaseStart);
  return {
    leaseEnd,
    waiveFlagged: false,
    lastChargeMinor: '',
    hasClosingCharge: false,
    closingCharge: suggestClosingCharge(lease, leaseEnd, region),
  };
}

/** Null while `leaseEnd` is not a valid end date. */
export function findLeaseEndPreview(lease: Lease, leaseEnd: string): LeaseEndPreview | null {
  const isValid = isIsoDate(leaseEnd) && leaseEnd >= lease.tenancy.leaseStart;
  return isValid ? previewLeaseEnd(lease, leaseEnd) : null;
}

/** The prorated rent for the days before `leaseEnd` that no charge covers; empty without any. */
export function suggestClosingCharge(
  lease: Lease,
  leaseEnd: string,
  region: Region,
): LeaseEndValues['closingCharge'] {
  const uncovered = findLeaseEndPreview(lease, leaseEnd)?.uncovered;
  if (!uncovered) return { dueDate: '', amountDueMinor: '' };

  const { fullRentMinor, range } = uncovered;
  const amountMinor = prorateRent(fullRentMinor, lease.tenancy.frequency, range);
  return { dueDate: range.start, amountDueMinor: formatPlainAmount(amountMinor, region) };
}

export function createLeaseEndSchema(
  { hasClosingCharge }: LeaseEndValues,
  { unit, tenancy }: Lease,
  region: Region,
): FormSchema<LeaseEndFields> {
  const closingChargeSchema = type({
    dueDate: createField(parseDate),
    amountDueMinor: createField(createAmountParser(unit.currency, region)),
  });
  return type({
    '+': 'delete',
    leaseEnd: createField(createBoundedDateParser({ min: tenancy.leaseStart })),
    waiveFlagged: 'boolean',
    lastChargeMinor: createOptionalField(
      createAmountParser(unit.currency, region, { allowZero: true }),
    ),
    closingCharge: hasClosingCharge ? closingChargeSchema : IGNORED_FIELD,
  });
}
