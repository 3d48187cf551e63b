import { eq } from 'drizzle-orm';

import { isInRange } from '../../ledger/dates/dates';
import { listQuarters, listTaxMonths } from '../../ledger/dates/tax-year';
import { sumByCategory } from '../../ledger/expenses/expense-rules';
import { groupByCurrency } from '../../ledger/money/money';
import type { YearSummary } from '../../ledger/reports/packet';
import { sumTotals, ZERO_TOTALS } from '../../ledger/reports/totals';
import type { QueryContext } from '../run-query';
import { expenses, units } from '../schema';
import { prepareOnce } from '../store';
import { isWithinRange, sumOrZero } from './sql-fragments';
import { getTotalsByUnit } from './totals';
import { getYearReport } from './year-report';

const selectCategorySums = prepareOnce(({ db }) =>
  db
    .select({
      currency: units.currency,
      category: expenses.category,
      amountMinor: sumOrZero(expenses.amountMinor),
    })
    .from(expenses)
    .innerJoin(units, eq(units.id, expenses.unitId))
    .where(isWithinRange(expenses.date))
    .groupBy(units.currency, expenses.category)
    .prepare(),
);

/** The year report, with each currency broken down by month, quarter and expense category. */
export function getYearSummary(context: QueryContext, startYear: number): YearSummary {
  const report = getYearReport(context, startYear);
  const { start, end } = report.taxYear;
  const categorySums = selectCategorySums(context.store).all({ start, end });
  const quarterRanges = listQuarters(report.taxYear);
  const monthReports = listTaxMonths(report.taxYear).map((range) => ({
    range,
    totalsByUnit: getTotalsByUnit(context, range),
  }));

  const currencies = report.currencies.map(({ currency, totals }) => {
    const currencyUnits = report.units.filter(({ unit }) => unit.currency === currency);
    const months = monthReports.map(({ range, totalsByUnit }) => ({
      ...range,
      ...sumTotals(currencyUnits.map(({ unit }) => totalsByUnit.get(unit.id) ?? ZERO_TOTALS)),
    }));
    const quarters = quarterRanges.map((range) => ({
      ...range,
      ...sumTotals(months.filter((month) => isInRange(month.start, range))),
    }));
    const categories = sumByCategory(categorySums.filter((sum) => sum.currency === currency));
    return { currency, totals, months, quarters, categories };
  });
  const unitGroups = groupByCurrency(report.units, ({ unit }) => unit.currency);
  return { ...report, currencies, units: unitGroups.flatMap((group) => group.items) };
}
