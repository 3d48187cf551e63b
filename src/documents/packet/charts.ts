import { html } from 'hono/html';

import { layOutCategoryChart } from '../../charts/category-chart';
import {
  describeMonthlyChart,
  layOutMonthlyChart,
  type Rectangle,
} from '../../charts/monthly-chart';
import { formatShortMonth } from '../../ledger/dates/date-format';
import { getDateParts } from '../../ledger/dates/dates';
import { toMinorUnits } from '../../ledger/money/money';
import { type AmountFormatter, formatAmount } from '../../ledger/money/money-format';
import type { CurrencySummary } from '../../ledger/reports/packet';
import type { Region } from '../../ledger/settings/region';
import type { Figure, Html } from '../layout/content';
import { COLORS, TEXT_STYLES } from '../layout/stylesheet';

// In SVG user units, which are close to points on both paper sizes.
const FIGURE_WIDTH = 515;
const FIGURE_HEIGHT = 124;
const TITLE_Y = 21;
const LEGEND_Y = 36;
const PLOT = { y: 40, width: 315, height: 70 };
const CATEGORY_CHART_WIDTH = 175;
const CATEGORY_LABEL_WIDTH = 74;
const CATEGORY_ROW_HEIGHT = 12;
const BAR_THICKNESS = 6;
const LEGEND_ENTRY_WIDTH = 48;
const LABEL_FONT_SIZE = 7;

/** Solid against outlined, so that the series stay distinct in black and white. */
const SERIES_STYLES = {
  Collected: `fill: ${COLORS.accent}`,
  Expenses: `fill: ${COLORS.rule}; stroke: ${COLORS.text}; stroke-width: 0.5`,
};
type Series = keyof typeof SERIES_STYLES;

export function createChartsFigure(summary: CurrencySummary, region: Region): Figure {
  const formatMoney: AmountFormatter = (amount) =>
    `${formatAmount(amount, region)} ${summary.currency}`;
  const charts = [renderMonthlyChart(summary, formatMoney)];
  if (summary.categories.length > 0) charts.push(renderCategoryChart(summary, formatMoney));
  return { type: 'figure', height: FIGURE_HEIGHT, markup: html`${charts}` };
}

function renderMonthlyChart({ months }: CurrencySummary, formatMoney: AmountFormatter): Html {
  const { baselineY, columns } = layOutMonthlyChart(months, PLOT);
  const startDay = Math.max(...months.map((month) => getDateParts(month.start).day));
  const maxAmount = toMinorUnits(
    Math.max(...months.flatMap((month) => [month.collectedMinor, month.expensesMinor])),
  );
  const plot = [
    renderGridLine(0, COLORS.rule),
    ...columns.flatMap(({ start, centerX, collectedBar, expensesBar }) => [
      renderBar(collectedBar, 'Collected'),
      renderBar(expensesBar, 'Expenses'),
      renderLabel(formatShortMonth(start), centerX, PLOT.height + 1.5 * LABEL_FONT_SIZE, 'middle'),
    ]),
    renderGridLine(baselineY, COLORS.text),
  ];
  return renderChart({
    title: `Collected and expenses by month${startDay === 1 ? '' : `, each from day ${startDay}`}`,
    description: describeMonthlyChart(months, formatMoney),
    width: PLOT.width,
    children: [
      renderLabel(formatMoney(maxAmount), 0, LEGEND_Y),
      ...renderLegendEntry('Collected', PLOT.width - 2 * LEGEND_ENTRY_WIDTH),
      ...renderLegendEntry('Expenses', PLOT.width - LEGEND_ENTRY_WIDTH),
      html`<g transform="translate(0 ${PLOT.y})">${plot}</g>`,
    ],
  });
}

function renderCategoryChart({ categories }: CurrencySummary, formatMoney: AmountFormatter): Html {
  // One unit is left for the longest bar's outline.
  const bars = layOutCategoryChart(categories, CATEGORY_CHART_WIDTH - CATEGORY_LABEL_WIDTH - 1);
  const sentences = bars.map(({ label, amountMinor }) => `${label}: ${formatMoney(amountMinor)}.`);
  return renderChart({
    title: 'Expense categories by size',
    description: `Expenses by category. ${sentences.join(' ')}`,
    width: CATEGORY_CHART_WIDTH,
    children: bars.flatMap(({ label, width }, index) => {
      const y = LEGEND_Y + index * CATEGORY_ROW_HEIGHT;
      const bar = { x: CATEGORY_LABEL_WIDTH, y: y - BAR_THICKNESS, width, height: BAR_THICKNESS };
      return [renderLabel(label, 0, y), renderBar(bar, 'Expenses')];
    }),
  });
}

function renderChart({
  title,
  description,
  width,
  children,
}: {
  title: string;
  description: string;
  width: number;
  children: Html[];
}): Html {
  return html`
    <svg
      role="img"
      aria-label="${description}"
      width="${((100 * width) / FIGURE_WIDTH).toFixed(2)}%"
      height="100%"
      viewBox="0 0 ${width} ${FIGURE_HEIGHT}"
      preserveAspectRatio="xMinYMin"
      font-size="${LABEL_FONT_SIZE}"
      fill="${COLORS.text}"
    >
      <text y="${TITLE_Y}" font-size="${TEXT_STYLES.tableTitle.fontSize}" font-weight="700">
        ${title}
      </text>
      ${children}
    </svg>
  `;
}

function renderLegendEntry(series: Series, x: number): Html[] {
  const swatch = { x, y: LEGEND_Y - BAR_THICKNESS, width: BAR_THICKNESS, height: BAR_THICKNESS };
  return [renderBar(swatch, series), renderLabel(series, x + 1.5 * BAR_THICKNESS, LEGEND_Y)];
}

function renderBar({ x, y, width, height }: Rectangle, series: Series): Html {
  const style = SERIES_STYLES[series];
  return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" style="${style}" />`;
}

function renderGridLine(y: number, color: string): Html {
  return html`<path d="M0 ${y}H${PLOT.width}" stroke="${color}" stroke-width="0.5" />`;
}

function renderLabel(text: string, x: number, y: number, anchor = 'start'): Html {
  return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}
