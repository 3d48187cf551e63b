import { layOutCategoryChart } from './category-chart';

function layOutAmounts(amountsByCategory) {
  const categories = Object.entries(amountsByCategory).map(([category, amountMinor]) => ({
    category,
    amountMinor,
  }));
  return layOutCategoryChart(categories, 200);
}

test('orders the bars from the largest amount to the smallest', () => {
  const bars = layOutAmounts({ repairs: 100, insurance: 400, other: 200 });

  expect(bars.map((bar) => bar.category)).toEqual(['insurance', 'other', 'repairs']);
});

test('scales the bars against the largest amount', () => {
  const bars = layOutAmounts({ repairs: 400, insurance: 100 });

  expect(bars.map((bar) => bar.width)).toEqual([200, 50]);
});

test('omits a category without expenses', () => {
  expect(layOutAmounts({ repairs: 0 })).toEqual([]);
});

test('gives a very small amount a minimum width', () => {
  expect(layOutAmounts({ repairs: 999_999_999, other: 1 })[1].width).toBe(2);
});
