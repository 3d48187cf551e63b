import { addMonths } from './calendar';
import { findById, refuseIf } from './state';

const INTERVAL_MONTHS = { monthly: 1, quarterly: 3, yearly: 12 };

/** Splits equally; the odd minor units go to the first unit. */
function splitAmount(amountMinor, units) {
  refuseIf(
    units.some(({ currency }) => currency !== units[0].currency),
    'mixed currencies',
  );
  refuseIf(amountMinor < units.length, 'a share would be zero');
  const oddMinor = amountMinor % units.length;
  const shareMinor = (amountMinor - oddMinor) / units.length;
  return units.map((unit, index) => ({
    unit,
    amountMinor: shareMinor + (index === 0 ? oddMinor : 0),
  }));
}

function toBill(model, { date, category, amountMinor, unitIds }) {
  const units = unitIds.map((id) => findById(model.units, id));
  return { date, category, shares: splitAmount(amountMinor, units) };
}

export function createBill(model, fields) {
  model.bills.push(toBill(model, fields));
}

export function saveBill(model, billId, fields) {
  Object.assign(findById(model.bills, billId), toBill(model, fields));
}

export function deleteBill(model, billId) {
  model.bills = model.bills.filter(({ id }) => id !== billId);
}

export function recordOccurrences(model, series) {
  for (; ; series.occurrenceCount += 1) {
    const date = addMonths(series.date, series.occurrenceCount * INTERVAL_MONTHS[series.interval]);
    if (date > model.today) return;
    model.bills.push({ date, category: series.category, shares: series.shares });
  }
}

export function createRepeatingBill(model, fields, interval) {
  const series = { ...toBill(model, fields), interval, occurrenceCount: 0 };
  refuseIf(
    series.shares.some(({ unit }) => unit.archived),
    'a unit is archived',
  );
  model.series.push(series);
  recordOccurrences(model, series);
}

export function updateRepeatingBill(model, seriesId, { category, amountMinor }) {
  const series = findById(model.series, seriesId);
  series.category = category;
  // The unit with the largest share stays first; among equals, the oldest unit is.
  const shares = model.units
    .flatMap((unit) => series.shares.filter((share) => share.unit === unit))
    .sort((first, second) => second.amountMinor - first.amountMinor);
  series.shares = splitAmount(
    amountMinor,
    shares.map(({ unit }) => unit),
  );
}

export function stopRepeatingBill(model, seriesId) {
  model.series = model.series.filter(({ id }) => id !== seriesId);
}
