import * as fc from 'fast-check';

import { addDays } from '../../src/ledger/dates/dates';

/** Any day from 2015 to 2035. */
export const arbitraryDate = fc
  .integer({ min: 0, max: 7669 })
  .map((days) => addDays('2015-01-01', days));
