import { formatDate } from '../../ledger/date-format';
import type { IsoDate } from '../../ledger/dates';
import type { CategoryTotal } from '../../ledger/expense-rules';
import { EXPENSE_CATEGORY_LABELS } from '../../ledger/labels';
import type { MinorUnits } from '../../ledger/money';
import type { Totals } from '../../ledger/totals';
import {
  type Cell,
  type Column,
  createAmountColumns,
  type Row,
  type Table,
} from '../layout/content';

interface TotalsEntry {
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

export function createTotalsTable({
  title,
  labelColumns,
  entries,
  createdOn,
}: TotalsTableOptions): Table {
  return {
    type: 'table',
    title,
    caption: `Arrears as of ${formatDate(createdOn)} · Net is collected minus expenses`,
    columns: [
      ...labelColumns,
      ...createAmountColumns('Due', 'Collected', 'Arrears', 'Expenses', 'Net'),
    ],
    rows: entries.flatMap(listTotalsRows),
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

function listTotalsRows({ labels, totals, otherYearsArrearsMinor, variant }: TotalsEntry): Row[] {
  const { dueMinor, collectedMinor, arrearsMinor, expensesMinor, netMinor } = totals;
  const rows: Row[] = [
    {
      variant,
      cells: [...labels, dueMinor, collectedMinor, arrearsMinor, expensesMinor, netMinor],
    },
  ];
  function addDetailRow(label: string, amounts: Cell[]): void {
    rows.push({ variant: 'detail', cells: [label, ...labels.slice(1).fill(''), ...amounts] });
  }

  if (totals.waivedMinor !== 0) addDetailRow('of which waived', [totals.waivedMinor]);
  if (totals.dueNotRentMinor !== 0 || totals.collectedNotRentMinor !== 0) {
    addDetailRow('of which not rent', [totals.dueNotRentMinor, totals.collectedNotRentMinor]);
  }
  if (otherYearsArrearsMinor) {
    addDetailRow('plus arrears of other years', ['', '', otherYearsArrearsMinor]);
  }
  return rows;
}
