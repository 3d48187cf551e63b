// The model is a second, naive implementation of the money rules. It imports nothing from `src/`.
// Records refer to each other directly. A new record has no `id` until the trial copies it from
// the stored record with the same content.

export const ALL_TIME = { start: '0000-01-01', end: '9999-12-31' };

export class RefusalError extends Error {}

export function refuseIf(condition, reason) {
  if (condition) throw new RefusalError(reason);
}

export function createModel(today) {
  const settings = { taxYearStartMonth: 1, taxYearStartDay: 1, graceDays: 0 };
  return { today, settings, units: [], tenancies: [], bills: [], series: [] };
}

export const sumBy = (items, getAmount) => items.reduce((sum, item) => sum + getAmount(item), 0);
export const findById = (records, id) => records.find((record) => record.id === id);

export function sortBy(items, getKey) {
  return items.toSorted((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

export const listTenancies = (model, unit) =>
  model.tenancies.filter((tenancy) => tenancy.unit === unit);
export const listCharges = (model) => model.tenancies.flatMap(({ charges }) => charges);
export const listReceipts = (model) => model.tenancies.flatMap(({ receipts }) => receipts);
export const listDeposits = (model) => model.tenancies.flatMap(({ deposit }) => deposit ?? []);

/** Payments less refunds on `charge`, dated from `start` to `end`. */
export function getPaidAmount(charge, { start, end } = ALL_TIME) {
  let paidMinor = 0;
  for (const { kind, paidOn, bounced, parts } of charge.tenancy.receipts) {
    const amountMinor = parts.find((part) => part.charge === charge)?.amountMinor ?? 0;
    if (amountMinor === 0 || bounced || paidOn < start || paidOn > end) continue;
    paidMinor += kind === 'refund' ? -amountMinor : amountMinor;
  }
  return paidMinor;
}

export const getShortfall = (charge) => Math.max(0, charge.amountDueMinor - getPaidAmount(charge));
export const getBalance = (charge) => (charge.waived ? 0 : getShortfall(charge));

export function hasPayments(charge) {
  return charge.tenancy.receipts.some(({ parts }) => parts.some((part) => part.charge === charge));
}

export function addCharge(tenancy, { kind, dueDate, periodStart = dueDate, amountDueMinor }) {
  tenancy.charges.push({ tenancy, kind, periodStart, dueDate, amountDueMinor, waived: false });
}

/** A charge with payments is never removed. */
export function removeCharges(tenancy, isRemoved) {
  tenancy.charges = tenancy.charges.filter((charge) => !isRemoved(charge) || hasPayments(charge));
}

export function isAfterLeaseEnd({ kind, periodStart, tenancy: { leaseEnd } }) {
  return ['rent', 'closing_rent'].includes(kind) && leaseEnd !== null && periodStart > leaseEnd;
}
