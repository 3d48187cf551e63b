import { type } from 'arktype';

import type { IsoDate } from '../dates/dates';
import type { Tenancy } from '../records';
import { createBoundedDateParser, createField, type FormSchema } from './input-fields';

/** One end date for each tenancy, keyed by tenancy id. */
export function createLeaseEndsSchema(
  tenancies: readonly Tenancy[],
): FormSchema<Record<string, IsoDate>> {
  const fields = tenancies.map(
    ({ id, leaseStart }) =>
      [id, createField(createBoundedDateParser({ min: leaseStart }))] as const,
  );
  return type.raw(Object.fromEntries(fields)).as<Record<string, IsoDate>>();
}
