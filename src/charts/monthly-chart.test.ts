import * as fc from 'fast-check';

import { addMonths } from '../ledger/dates/dates';
import { describeMonthlyChart, layOutMonthlyChart } from './monthly-chart';

const SIZE = { width: 300, height: 100 };
const TOLERANCE = 1e-6;

function createMonths(...amountPairs) {
  return amountPairs.map(([collectedMinor, expensesMinor], index) => ({
    start: addMonths('2026-04-06', index),
    collectedMinor,
    expensesMinor,
  }));
}

describe('layOutMonthlyChart', () => {
  test('scales both series against the largest amount', () => {
    const { columns } = layOutMonthlyChart(createMonths([1000, 250], [500, 2000]), SIZE);

    expect(columns.map((column) => column.collectedBar.height)).toEqual([50, 25]);
    expect(columns.map((column) => column.expensesBar.height)).toEqual([12.5, 100]);
  });

  test('extends a negative month below the baseline', () => {
    const { baselineY, columns } = layOutMonthlyChart(createMonths([750, 0], [-250, 0]), SIZE);

    expect(baselineY).toBe(75);
    expect(columns[1].collectedBar).toMatchObject({ y: 75, height: 25 });
  });

  test('keeps the baseline at the bottom when every amount is zero', () => {
    expect(layOutMonthlyChart(createMonths([0, 0]), SIZE).baselineY).toBe(SIZE.height);
  });

  test('centers each month in an equal share of the width', () => {
    const { columns } = layOutMonthlyChart(createMonths([1, 1], [1, 1], [1, 1]), SIZE);

    expect(columns.map((column) => Math.round(column.centerX))).toEqual([50, 150, 250]);
  });

  test('keeps every bar inside the plot area', async () => {
    const amountPairs = fc.array(fc.tuple(fc.integer(), fc.nat()), { minLength: 1, maxLength: 12 });

    await fc.assert(
      fc.property(amountPairs, (pairs) => {
        const { columns } = layOutMonthlyChart(createMonths(...pairs), SIZE);
        for (const bar of columns.flatMap((column) => [column.collectedBar, column.expensesBar])) {
          expect(Math.min(bar.x, bar.y)).toBeGreaterThan(-TOLERANCE);
          expect(bar.x + bar.width).toBeLessThan(SIZE.width + TOLERANCE);
          expect(bar.y + bar.height).toBeLessThan(SIZE.height + TOLERANCE);
        }
      }),
    );
  });
});

describe('describeMonthlyChart', () => {
  test('lists only the months that have an amount', () => {
    expect(describeMonthlyChart(createMonths([0, 0], [-5, 20]), String)).toBe(
      'Collected and expenses by month. May 2026: collected -5, expenses 20.',
    );
  });

  test('describes a year without amounts', () => {
    expect(describeMonthlyChart(createMonths([0, 0]), String)).toContain('Nothing recorded.');
  });
});
