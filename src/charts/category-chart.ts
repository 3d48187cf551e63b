import { scaleLinear } from 'd3-scale';

import type { CategoryTotal } from '../ledger/expenses/expense-rules';
import { EXPENSE_CATEGORY_LABELS } from '../ledger/labels';

/** Keeps the bar of a very small amount visible. */
const MIN_BAR_RATIO = 0.01;

interface CategoryBar extends CategoryTotal {
  label: string;
  width: number;
}

/** One horizontal bar for each category with expenses, largest first and `maxWidth` wide. */
export function layOutCategoryChart(
  categories: readonly CategoryTotal[],
  maxWidth: number,
): CategoryBar[] {
  const sorted = categories
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
  const scaleWidth = scaleLinear([0, sorted[0]?.amountMinor ?? 0], [0, maxWidth]);

  return sorted.map(({ category, amountMinor }) => ({
    category,
    amountMinor,
    label: EXPENSE_CATEGORY_LABELS[category],
    width: Math.max(scaleWidth(amountMinor), maxWidth * MIN_BAR_RATIO),
  }));
}
