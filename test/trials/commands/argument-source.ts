import { addDays } from '../model/calendar';

/** Thrown when the ledger has no record for a command to act on. */
export class NoCandidateError extends Error {}

/** A few values recur, so that payments often equal balances, and rents equal each other. */
const COMMON_AMOUNTS = [250_00, 500_00, 500_00, 1000_00, 1000_00, 1500_00, 3000_00];
const EXTREME_AMOUNTS = [1, 2, 9_999_999_99];

/** What generators draw their arguments from: random values, and the records of `snapshot`. */
export function createArgumentSource(random, context, snapshot) {
  function pickItem(items) {
    if (items.length === 0) throw new NoCandidateError();
    return random.pickItem(items);
  }

  /** Mostly an item that `isSuitable`; any other one tests a refusal. */
  function pickLikely(items, isSuitable) {
    return pickItem(random.nextBoolean(0.9) ? items.filter(isSuitable) : items);
  }

  function nextAmount() {
    if (random.nextBoolean(0.04)) return random.pickItem(EXTREME_AMOUNTS);
    return random.nextBoolean(0.6)
      ? random.pickItem(COMMON_AMOUNTS)
      : random.nextInteger(1, 2500_00);
  }

  /** Around today. One date in three is at a month's edge, or that of the UK tax year. */
  function nextDate(minDays = -200, maxDays = 60) {
    const date = addDays(context.today, random.nextInteger(minDays, maxDays));
    if (random.nextBoolean(2 / 3)) return date;
    return addDays(`${date.slice(0, 8)}01`, random.pickItem([-2, -1, 0, 4, 5]));
  }

  return {
    ...random,
    ...snapshot,
    context,
    pickItem,
    pickLikely,
    nextAmount,
    nextDate,
    pickOrNull: (value, probability = 0.3) => (random.nextBoolean(probability) ? value : null),
  };
}
