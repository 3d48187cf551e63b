import { type } from 'arktype';

import { addDays, type IsoDate } from '../dates';
import {
  createAmountParser,
  createBoundedDateParser,
  createField,
  type FormSchema,
} from '../input-fields';
import type { Lease } from '../lease';
import type { MinorUnits } from '../money';
import type { Region } from '../region';
import { findFirstIndexDueFrom, getPeriod } from '../schedule';

export interface RentChangeInput {
  rentMinor: MinorUnits;
  fromDate: IsoDate;
}

/** The date starts as the next rent date, or empty when the lease ends before it. */
export function getRentChangeValues(
  { terms }: Lease,
  today: IsoDate,
): Record<keyof RentChangeInput, string> {
  const { dueDate } = getPeriod(terms, findFirstIndexDueFrom(terms, addDays(today, 1)));
  const isWithinLease = terms.leaseEnd === null || dueDate <= terms.leaseEnd;
  return { rentMinor: '', fromDate: isWithinLease ? dueDate : '' };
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
