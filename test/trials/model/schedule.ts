import { addDays, addMonths } from './calendar';
import { addCharge, sortBy } from './state';

const PERIOD_DAYS = { weekly: 7, fortnightly: 14, four_weekly: 28 };

function getPeriod({ leaseStart, frequency, dueDay, unit }, index) {
  if (frequency !== 'monthly') {
    const periodStart = addDays(leaseStart, index * PERIOD_DAYS[frequency]);
    return { periodStart, dueDate: periodStart };
  }
  const periodStart = addMonths(leaseStart, index);
  const dueDate = periodStart.slice(0, 8) + String(dueDay ?? unit.dueDay).padStart(2, '0');
  return { periodStart, dueDate: dueDate < leaseStart ? leaseStart : dueDate };
}

export function listRentCharges(tenancy) {
  const rentCharges = tenancy.charges.filter(({ kind }) => kind === 'rent');
  return sortBy(rentCharges, (charge) => charge.periodStart);
}

export const getLastRentCharge = (tenancy) => listRentCharges(tenancy).at(-1);

export function findPastRent(tenancy, dueDate) {
  return tenancy.pastRents.find(({ lastDate }) => dueDate <= lastDate)?.rentMinor;
}

/** Charges each period that starts on or before `date` and has no charge. */
export function chargeThrough(tenancy, date, latestRentMinor = tenancy.rentMinor) {
  const chargedStarts = listRentCharges(tenancy).map((charge) => charge.periodStart);
  for (let index = tenancy.firstIndex; ; index += 1) {
    const period = getPeriod(tenancy, index);
    if (period.periodStart > date) return;
    if (chargedStarts.includes(period.periodStart)) continue;
    const amountDueMinor = findPastRent(tenancy, period.dueDate) ?? latestRentMinor;
    addCharge(tenancy, { kind: 'rent', ...period, amountDueMinor });
  }
}

/** The number of the lease year that the schedule has reached, counted from 1. */
export function getLeaseYear(tenancy) {
  const { periodStart } = getLastRentCharge(tenancy) ?? getPeriod(tenancy, tenancy.firstIndex);
  let leaseYear = 1;
  while (addMonths(tenancy.leaseStart, leaseYear * 12) <= periodStart) leaseYear += 1;
  return leaseYear;
}

export function chargeThroughLeaseYear(tenancy, leaseYear, amountDueMinor) {
  chargeThrough(
    tenancy,
    addDays(addMonths(tenancy.leaseStart, leaseYear * 12), -1),
    amountDueMinor,
  );
}

export function extendSchedule(tenancy, amountDueMinor) {
  chargeThroughLeaseYear(tenancy, getLeaseYear(tenancy) + 1, amountDueMinor);
}

/** The schedule starts at the first period due on or after the date that records begin. */
export function resetFirstIndex(tenancy) {
  tenancy.firstIndex = 0;
  while (getPeriod(tenancy, tenancy.firstIndex).dueDate < (tenancy.recordsFrom ?? '')) {
    tenancy.firstIndex += 1;
  }
}

export function buildSchedule(tenancy, today, leaseYearCount) {
  resetFirstIndex(tenancy);
  if (tenancy.leaseEnd !== null) {
    chargeThrough(tenancy, tenancy.leaseEnd);
  } else if (tenancy.recordsFrom === null) {
    chargeThroughLeaseYear(tenancy, leaseYearCount);
  } else {
    chargeThroughLeaseYear(tenancy, getLeaseYear(tenancy));
    while (getLastRentCharge(tenancy).dueDate < today) extendSchedule(tenancy);
  }
  if (tenancy.firstIndex === 0) tenancy.recordsFrom = null;
}

export function isRenewalDue(tenancy, today) {
  return tenancy.leaseEnd === null && getLastRentCharge(tenancy).dueDate <= addDays(today, 30);
}

export function extendRollingSchedules({ tenancies, today }) {
  for (const tenancy of tenancies) {
    while (tenancy.rolling && isRenewalDue(tenancy, today)) extendSchedule(tenancy);
  }
}
