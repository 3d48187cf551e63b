import { formatDate } from '../../ledger/dates/date-format';
import type { IsoDate } from '../../ledger/dates/dates';
import type { CategoryTotal } from '../../ledger/expenses/expense-rules';
import { EXPENSE_CATEGORY_LABELS } from '../../ledger/labels';
import type { MinorUnits } from '../../ledger/money/money';
import type { Totals } from '../../ledger/reports/totals';
import { type Column, createAmountColumns, type Table } from '../layout/content';

export interface TotalsEntry {
  /** One for each label column. */
  labels: string[];
  totals: Totals;
  otherYearsArrearsMinor?: MinorUnits;
  variant?: 'total';
}

interface TotalsTableOptions {
  title: string;
  labelColumns: Column[];
  entries: TotalsEntry[];
  createdOn: IsoDate;
}

interface DetailLine {
  labels: [string];
  totals: Partial<Totals>;
  variant: 'detail';
}

const TOTALS_COLUMNS: { key: keyof Totals; heading: string }[] = [
  { key: 'dueMinor', heading: 'Due' },
  { key: 'waivedMinor', heading: 'of which waived' },
  { key: 'collectedMinor', heading: 'Collected' },
  { key: 'arrearsMinor', heading: 'Arrears' },
  { key: 'expensesMinor', heading: 'Expenses' },
  { key: 'netMinor', heading: 'Net' },
];

export function createTotalsTable({
  title,
  labelColumns,
  entries,
  createdOn,
}: TotalsTableOptions): Table {
  const hasWaivers = entries.some(({ totals }) => totals.waivedMinor !== 0);
  const columns = TOTALS_COLUMNS.filter(({ key }) => hasWaivers || key !== 'waivedMinor');
  return {
    type: 'table',
    title,
    caption: `Arrears as of ${formatDate(createdOn)} · Net is collected minus expenses`,
    columns: [...labelColumns, ...createAmountColumns(...columns.map(({ heading }) => heading))],
    rows: entries
      .flatMap((entry) => [entry, ...listDetailLines(entry)])
      .map(({ variant, labels, totals }) => ({
        variant,
        cells: [
          ...labelColumns.map((_, index) => labels[index] ?? ''),
          ...columns.map(({ key }) => totals[key] ?? ''),
        ],
      })),
  };
}

export function createCategoryTable(categories: readonly CategoryTotal[], totals: Totals): Table {
  return {
    type: 'table',
    title: 'Expenses by category',
    columns: [{ heading: 'Category', type: 'text' }, ...createAmountColumns('Amount')],
    rows: [
      ...categories.map(({ category, amountMinor }) => ({
        cells: [EXPENSE_CATEGORY_LABELS[category], amountMinor],
      })),
      { variant: 'total', cells: ['Total expenses', totals.expensesMinor] },
    ],
  };
}

/** Only a total has them, so that the summary of 20 units in five currencies fits one page. */
function listDetailLines({ totals, otherYearsArrearsMinor, variant }: TotalsEntry): DetailLine[] {
  if (variant !== 'total') return [];
  const lines: DetailLine[] = [
    {
      variant: 'detail',
      labels: ['of which not rent'],
      totals: { dueMinor: totals.dueNotRentMinor, collectedMinor: totals.collectedNotRentMinor },
    },
    {
      variant: 'detail',
      labels: ['plus arrears of other years'],
      totals: { arrearsMinor: otherYearsArrearsMinor },
    },
  ];
  return lines.filter((line) => Object.values(line.totals).some(Boolean));
}
