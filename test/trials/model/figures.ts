import { addDays, formatDate } from './calendar';
import { ALL_TIME, getBalance, getPaidAmount, getShortfall, listTenancies, sumBy } from './state';

const isWithin = (date, { start, end }) => start <= date && date <= end;

export function getTaxYearRange({ settings }, startYear) {
  const getStart = (year) => formatDate(year, settings.taxYearStartMonth, settings.taxYearStartDay);
  return { start: getStart(startYear), end: addDays(getStart(startYear + 1), -1) };
}

export function getStatus({ today, settings }, charge) {
  if (getBalance(charge) === 0) return 'paid';
  if (today > addDays(charge.dueDate, settings.graceDays)) return 'overdue';
  return getPaidAmount(charge) > 0 ? 'part-paid' : 'due';
}

export function listUnitCharges(model, unit) {
  return listTenancies(model, unit).flatMap(({ charges }) => charges);
}

function listExpenses(model, unit, range) {
  return model.bills
    .filter(({ date }) => isWithin(date, range))
    .flatMap(({ shares }) => shares.filter((share) => share.unit === unit));
}

export function getTotals(model, units, range) {
  const charges = units.flatMap((unit) => listUnitCharges(model, unit));
  const expenses = units.flatMap((unit) => listExpenses(model, unit, range));
  const due = charges.filter(({ dueDate }) => isWithin(dueDate, range));
  const overdue = due.filter((charge) => getStatus(model, charge) === 'overdue');
  const isOneOff = ({ kind }) => kind === 'one_off';
  const getCollected = (charge) => getPaidAmount(charge, range);
  const collectedMinor = sumBy(charges, getCollected);
  const expensesMinor = sumBy(expenses, (expense) => expense.amountMinor);
  return {
    dueMinor: sumBy(due, (charge) => charge.amountDueMinor),
    dueNotRentMinor: sumBy(due.filter(isOneOff), (charge) => charge.amountDueMinor),
    waivedMinor: sumBy(due, getWaivedAmount),
    collectedMinor,
    collectedNotRentMinor: sumBy(charges.filter(isOneOff), getCollected),
    arrearsMinor: sumBy(overdue, getBalance),
    expensesMinor,
    netMinor: collectedMinor - expensesMinor,
  };
}

function getWaivedAmount(charge) {
  return charge.waived ? getShortfall(charge) : 0;
}

/** What is owed on `charges` at the end of `date`. Negative for rent paid ahead. */
export function getBalanceOn(charges, date) {
  return sumBy(charges, (charge) => {
    const chargedMinor =
      charge.dueDate <= date ? charge.amountDueMinor - getWaivedAmount(charge) : 0;
    return chargedMinor - getPaidAmount(charge, { ...ALL_TIME, end: date });
  });
}

/** Every active unit, and each archived one with data in `range`. */
export function listReportedUnits(model, range) {
  const hasRecords = ({ charges, receipts }) =>
    charges.some(({ dueDate }) => isWithin(dueDate, range)) ||
    receipts.some(({ paidOn }) => isWithin(paidOn, range));
  return model.units.filter(
    (unit) =>
      !unit.archived ||
      listTenancies(model, unit).some(hasRecords) ||
      listExpenses(model, unit, range).length > 0,
  );
}
