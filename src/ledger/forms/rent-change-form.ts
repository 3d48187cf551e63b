import { type } from 'arktype';

import { addDays, type IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import { formatPlainAmount } from '../money/money-format';
import type { Region } from '../settings/region';
import type { Lease } from '../tenancies/lease';
import { getChargedRent } from '../tenancies/regular-rent';
import { findFirstIndexDueFrom, getPeriod } from '../tenancies/schedule';
import {
  createAmountParser,
  createBoundedDateParser,
  createField,
  type FormSchema,
} from './input-fields';

export interface RentChangeInput {
  rentMinor: MinorUnits;
  fromDate: IsoDate;
}

/**
 * The date starts as the next rent date, or empty when the lease ends before it. The amount starts
 * empty, unless an edit has given the tenancy a rent that no charge has yet.
 */
export function getRentChangeValues(
  lease: Lease,
  today: IsoDate,
  region: Region,
): Record<keyof RentChangeInput, string> {
  const { terms, tenancy } = lease;
  const { dueDate } = getPeriod(terms, findFirstIndexDueFrom(terms, addDays(today, 1)));
  const isWithinLease = terms.leaseEnd === null || dueDate <= terms.leaseEnd;
  const isRentCharged = tenancy.rentMinor === getChargedRent(lease);
  return {
    rentMinor: isRentCharged ? '' : formatPlainAmount(tenancy.rentMinor, region),
    fromDate: isWithinLease ? dueDate : '',
  };
}

export function createRentChangeSchema(
  { unit, tenancy }: Lease,
  region: Region,
): FormSchema<RentChangeInput> {
  return type({
    rentMinor: createField(createAmountParser(unit.currency, region)),
    fromDate: createField(createBoundedDateParser({ max: tenancy.leaseEnd })),
  });
}
