import { formatDateRange } from '../../ledger/dates/date-format';
import type { CurrencySummary, PeriodTotals } from '../../ledger/reports/packet';
import { sumTotals } from '../../ledger/reports/totals';
import type { Region } from '../../ledger/settings/region';
import {
  type ContentElement,
  createAmountColumns,
  type Section,
  type Table,
} from '../layout/content';
import { describeCurrency } from '../wording';
import { createChartsFigure } from './charts';
import { createCategoryTable } from './shared-tables';

export function createCurrencySection(summary: CurrencySummary, region: Region): Section {
  const { currency, totals, months, quarters, categories } = summary;
  const elements: ContentElement[] = [];
  if (months.some((month) => month.collectedMinor !== 0 || month.expensesMinor !== 0)) {
    elements.push(createChartsFigure(summary, region));
  }
  if (categories.length > 0) elements.push(createCategoryTable(categories, totals));
  elements.push(createQuarterTable(quarters));

  return {
    heading: { title: `All ${currency} units`, caption: describeCurrency(currency) },
    elements,
  };
}

function createQuarterTable(quarters: readonly PeriodTotals[]): Table {
  return {
    type: 'table',
    title: 'Quarters',
    caption: '“To date” is cumulative from the start of the tax year',
    columns: [
      { heading: 'Quarter', type: 'text' },
      ...createAmountColumns('Collected', 'Expenses', 'Collected to date', 'Expenses to date'),
    ],
    rows: quarters.map((quarter, index) => {
      const cumulative = sumTotals(quarters.slice(0, index + 1));
      return {
        cells: [
          `Q${index + 1}: ${formatDateRange(quarter)}`,
          quarter.collectedMinor,
          quarter.expensesMinor,
          cumulative.collectedMinor,
          cumulative.expensesMinor,
        ],
      };
    }),
  };
}
