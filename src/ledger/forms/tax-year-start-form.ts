import { type } from 'arktype';

import { MONTHS_PER_YEAR } from '../dates/dates';
import { getMaxStartDay, type TaxYearStart } from '../dates/tax-year';
import { createField, createIntegerParser, type FormSchema } from './input-fields';

export function createTaxYearStartSchema(month: number): FormSchema<TaxYearStart> {
  const maxDay = getMaxStartDay(month);
  return type({
    taxYearStartMonth: createField(createIntegerParser(1, MONTHS_PER_YEAR)),
    taxYearStartDay: createField((text) => {
      const parsed = createIntegerParser(1, maxDay)(text);
      return 'value' in parsed
        ? parsed
        : { message: `Enter a day that every year has: 1 to ${maxDay}.` };
    }),
  });
}
