import { type } from 'arktype';

import { formatDate } from '../date-format';
import type { IsoDate } from '../dates';
import { createField, type FormSchema, type InputField, parseDate } from '../input-fields';
import type { Tenancy } from '../records';

/** One end date for each tenancy, keyed by tenancy id. */
export function createLeaseEndsSchema(
  tenancies: readonly Tenancy[],
): FormSchema<Record<string, IsoDate>> {
  const fields = tenancies.map((tenancy) => [tenancy.id, createLeaseEndField(tenancy)] as const);
  return type.raw(Object.fromEntries(fields)).as<Record<string, IsoDate>>();
}

function createLeaseEndField({ leaseStart }: Tenancy): InputField<IsoDate> {
  return createField((text) =>
    text !== '' && text < leaseStart
      ? { message: `Choose a date on or after the lease start, ${formatDate(leaseStart)}.` }
      : parseDate(text),
  );
}
