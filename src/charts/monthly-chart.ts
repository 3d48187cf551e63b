import { scaleBand, scaleLinear } from 'd3-scale';

import { formatMonthAndYear } from '../ledger/dates/date-format';
import type { IsoDate } from '../ledger/dates/dates';
import type { MinorUnits } from '../ledger/money/money';
import type { AmountFormatter } from '../ledger/money/money-format';

/** The part of each month's width that is left empty. */
const MONTH_PADDING_RATIO = 0.26;
const BAR_GAP = 2;

export interface MonthTotals {
  /** The first day of the month's range. */
  start: IsoDate;
  /** Negative when refunds exceed payments. */
  collectedMinor: MinorUnits;
  expensesMinor: MinorUnits;
}

interface Size {
  width: number;
  height: number;
}

/** In SVG coordinates: y grows downwards. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

interface MonthlyChartLayout {
  /** The y of the zero line. Bars of negative amounts extend below it. */
  baselineY: number;
  columns: { start: IsoDate; centerX: number; collectedBar: Rectangle; expensesBar: Rectangle }[];
}

/** Lays out a pair of bars for each month within a plot area, which excludes the labels. */
export function layOutMonthlyChart(
  months: readonly MonthTotals[],
  { width, height }: Size,
): MonthlyChartLayout {
  const amounts = months.flatMap((month) => [month.collectedMinor, month.expensesMinor]);
  // The upper bound of at least 1 keeps the baseline at the bottom when every amount is zero.
  const scaleY = scaleLinear([Math.min(0, ...amounts), Math.max(1, ...amounts)], [height, 0]);
  const scaleX = scaleBand(
    months.map((month) => month.start),
    [0, width],
  )
    .paddingInner(MONTH_PADDING_RATIO)
    .paddingOuter(MONTH_PADDING_RATIO / 2);
  const baselineY = scaleY(0);
  const barWidth = Math.max(0, (scaleX.bandwidth() - BAR_GAP) / 2);

  function createBar(x: number, amount: MinorUnits): Rectangle {
    const endY = scaleY(amount);
    return { x, y: Math.min(endY, baselineY), width: barWidth, height: Math.abs(endY - baselineY) };
  }

  const columns = months.map(({ start, collectedMinor, expensesMinor }) => {
    const left = scaleX(start) ?? 0;
    return {
      start,
      centerX: left + scaleX.bandwidth() / 2,
      collectedBar: createBar(left, collectedMinor),
      expensesBar: createBar(left + barWidth + BAR_GAP, expensesMinor),
    };
  });
  return { baselineY, columns };
}

/** The chart's text alternative. It omits months without an amount. */
export function describeMonthlyChart(
  months: readonly MonthTotals[],
  formatAmount: AmountFormatter,
): string {
  const sentences = months
    .filter((month) => month.collectedMinor !== 0 || month.expensesMinor !== 0)
    .map(
      ({ start, collectedMinor, expensesMinor }) =>
        `${formatMonthAndYear(start)}: collected ${formatAmount(collectedMinor)}, expenses ${formatAmount(expensesMinor)}.`,
    );
  return `Collected and expenses by month. ${sentences.join(' ') || 'Nothing recorded.'}`;
}
