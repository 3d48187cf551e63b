import { getTaxYear, type TaxYear } from '../../ledger/dates/tax-year';
import { type Currency, groupByCurrency } from '../../ledger/money/money';
import type { UnitTotals } from '../../ledger/reports/packet';
import { sumTotals, type Totals, ZERO_TOTALS } from '../../ledger/reports/totals';
import type { QueryContext } from '../run-query';
import { getTotalsByUnit } from './totals';
import { listUnits } from './units';

export interface YearReport {
  taxYear: TaxYear;
  /** Every active unit, and each archived one with data in the year. */
  units: UnitTotals[];
  currencies: { currency: Currency; totals: Totals }[];
}

export function getYearReport(context: QueryContext, startYear: number): YearReport {
  const taxYear = getTaxYear(startYear, context.settings);
  const totalsByUnit = getTotalsByUnit(context, taxYear);
  const units = listUnits(context)
    .filter((unit) => !unit.archived || totalsByUnit.has(unit.id))
    .map((unit) => ({ unit, totals: totalsByUnit.get(unit.id) ?? ZERO_TOTALS }));
  const currencies = groupByCurrency(units, ({ unit }) => unit.currency).map(
    ({ currency, items }) => ({
      currency,
      totals: sumTotals(items.map(({ totals }) => totals)),
    }),
  );
  return { taxYear, units, currencies };
}
