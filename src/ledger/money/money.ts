export const CURRENCIES = ['USD', 'GBP', 'EUR', 'CAD', 'AUD'] as const;
export type Currency = (typeof CURRENCIES)[number];

/** An integer count of cents or pence. */
export type MinorUnits = number & { readonly brand: 'MinorUnits' };

export interface Money {
  amountMinor: MinorUnits;
  currency: Currency;
}

export const MINOR_UNITS_PER_MAJOR = 100;
export const ZERO_AMOUNT = toMinorUnits(0);
/** The largest amount of one record: 9,999,999.99. Totals may exceed it. */
export const MAX_AMOUNT = toMinorUnits(999_999_999);

export function toMinorUnits(value: number): MinorUnits {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`Minor units must be a safe integer, received ${value}`);
  }
  return value as MinorUnits;
}

export function addAmounts(first: MinorUnits, second: MinorUnits): MinorUnits {
  return (first + second) as MinorUnits;
}

export function subtractAmounts(minuend: MinorUnits, subtrahend: MinorUnits): MinorUnits {
  return (minuend - subtrahend) as MinorUnits;
}

export function negateAmount(amount: MinorUnits): MinorUnits {
  return subtractAmounts(ZERO_AMOUNT, amount);
}

export function getAbsoluteAmount(amount: MinorUnits): MinorUnits {
  return Math.abs(amount) as MinorUnits;
}

/** How far `amount` exceeds `limit`, or zero. */
export function getExcess(amount: MinorUnits, limit: MinorUnits): MinorUnits {
  return amount > limit ? subtractAmounts(amount, limit) : ZERO_AMOUNT;
}

export function getSmallerAmount(first: MinorUnits, second: MinorUnits): MinorUnits {
  return first < second ? first : second;
}

/** The items must share one currency; see `groupByCurrency`. */
export function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item) => MinorUnits,
): MinorUnits {
  let total = 0;
  for (const item of items) total += getAmount(item);
  return total as MinorUnits;
}

/** One group for each currency that occurs, in the order of `CURRENCIES`. */
export function groupByCurrency<Item>(
  items: readonly Item[],
  getCurrency: (item: Item) => Currency,
): { currency: Currency; items: Item[] }[] {
  return CURRENCIES.map((currency) => ({
    currency,
    items: items.filter((item) => getCurrency(item) === currency),
  })).filter((group) => group.items.length > 0);
}

/** One total for each currency that occurs. Currencies are never added together. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  return groupByCurrency(amounts, (money) => money.currency).map(({ currency, items }) => ({
    currency,
    amountMinor: sumAmounts(items, (money) => money.amountMinor),
  }));
}
