const SAMPLE_SIZE = 60;

/** Evenly spaced items, so that inference costs the same for any length of file. */
export function takeSample<Item>(items: readonly Item[]): Item[] {
  const step = Math.ceil(items.length / SAMPLE_SIZE);
  return items.filter((_, index) => index % step === 0);
}

/** The fraction of `items` that satisfy `predicate`; 0 for no items. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Every item with the highest score, in their given order. */
export function findMaxima<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  const scores = items.map(getScore);
  const maxScore = Math.max(...scores);
  return items.filter((_, index) => scores[index] === maxScore);
}

/** The most frequent value; of several, the smallest. */
export function findMode(values: readonly number[]): number | undefined {
  const distinctValues = [...new Set(values)].sort((a, b) => a - b);
  return findMaxima(distinctValues, (value) => getShare(values, (other) => other === value))[0];
}
