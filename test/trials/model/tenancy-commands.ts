import { addDays } from './calendar';
import {
  buildSchedule,
  chargeThrough,
  chargeThroughLeaseYear,
  extendRollingSchedules,
  extendSchedule,
  findPastRent,
  getLastRentCharge,
  getLeaseYear,
  listRentCharges,
  resetFirstIndex,
} from './schedule';
import {
  addCharge,
  findById,
  getBalance,
  hasPayments,
  isAfterLeaseEnd,
  listCharges,
  refuseIf,
  removeCharges,
} from './state';

export function createTenancy(model, unitId, { history, firstChargeMinor, ...fields }) {
  const tenancy = {
    ...fields,
    unit: findById(model.units, unitId),
    leaseEnd: null,
    recordsFrom: history?.recordsFrom ?? null,
    pastRents: [],
    charges: [],
    receipts: [],
    deposit: null,
  };
  refuseIf(tenancy.unit.archived, 'the unit is archived');
  model.tenancies.push(tenancy);
  buildSchedule(tenancy, model.today, 1);
  tenancy.charges[0].amountDueMinor = firstChargeMinor ?? tenancy.rentMinor;
  if (history !== null) recordHistory(tenancy, history);
  extendRollingSchedules(model);
}

function recordHistory(tenancy, { recordsFrom, paidUpTo, owedFromBeforeMinor }) {
  for (const charge of tenancy.charges) {
    if (charge.dueDate > paidUpTo || charge.amountDueMinor === 0) continue;
    const parts = [{ charge, amountMinor: charge.amountDueMinor }];
    tenancy.receipts.push({
      tenancy,
      kind: 'payment',
      paidOn: charge.dueDate,
      bounced: false,
      parts,
    });
  }
  if (owedFromBeforeMinor === null) return;
  const dueDate = addDays(recordsFrom, -1);
  addCharge(tenancy, { kind: 'opening_arrears', dueDate, amountDueMinor: owedFromBeforeMinor });
}

export function updateTenancy(model, tenancyId, fields) {
  const tenancy = findById(model.tenancies, tenancyId);
  const isChanged = (name) => fields[name] !== tenancy[name];
  const isPaid = listRentCharges(tenancy).some(hasPayments);
  refuseIf(isPaid && ['leaseStart', 'frequency'].some(isChanged), 'rent has been paid');
  refuseIf(
    tenancy.leaseEnd !== null && fields.leaseStart > tenancy.leaseEnd,
    'starts after its end',
  );

  const isRebuilt = !isPaid && ['leaseStart', 'frequency', 'rentMinor', 'dueDay'].some(isChanged);
  const leaseYearCount = getLeaseYear(tenancy);
  Object.assign(tenancy, fields);
  if (isRebuilt) {
    tenancy.pastRents = [];
    removeCharges(tenancy, ({ kind }) => ['rent', 'closing_rent'].includes(kind));
    buildSchedule(tenancy, model.today, leaseYearCount);
  }
  extendRollingSchedules(model);
}

export function deleteTenancy(model, tenancyId) {
  model.tenancies = model.tenancies.filter(({ id }) => id !== tenancyId);
}

export function extendTenancy(model, tenancyId) {
  const tenancy = findById(model.tenancies, tenancyId);
  if (tenancy.leaseEnd === null) extendSchedule(tenancy);
}

export function setTenancyRolling(model, tenancyId, rolling) {
  findById(model.tenancies, tenancyId).rolling = rolling;
  extendRollingSchedules(model);
}

export function setLeaseEnd(
  model,
  tenancyId,
  { leaseEnd, waiveFlagged, lastChargeMinor, closingCharge },
) {
  const tenancy = findById(model.tenancies, tenancyId);
  refuseIf(leaseEnd === null && tenancy.unit.archived, 'the unit is archived');
  refuseIf(leaseEnd !== null && leaseEnd < tenancy.leaseStart, 'ends before its start');

  if (listRentCharges(tenancy).every(isAfterLeaseEnd)) resetFirstIndex(tenancy);
  if (leaseEnd !== tenancy.leaseEnd) removeCharges(tenancy, ({ kind }) => kind === 'closing_rent');
  tenancy.leaseEnd = leaseEnd;
  removeCharges(tenancy, isAfterLeaseEnd);
  if (leaseEnd === null) chargeThroughLeaseYear(tenancy, getLeaseYear(tenancy));
  else chargeThrough(tenancy, leaseEnd);
  extendRollingSchedules(model);

  for (const charge of tenancy.charges.filter(isAfterLeaseEnd)) {
    if (waiveFlagged && getBalance(charge) > 0) charge.waived = true;
  }
  const lastCharge = listRentCharges(tenancy).findLast((charge) => !isAfterLeaseEnd(charge));
  if (lastCharge) lastCharge.amountDueMinor = lastChargeMinor ?? lastCharge.amountDueMinor;
  if (closingCharge) addCharge(tenancy, { kind: 'closing_rent', ...closingCharge });
}

/** The latest amount that is the tenancy's rent or was charged twice in a row. */
function getRentChargedSoFar(tenancy) {
  const amounts = listRentCharges(tenancy)
    .map((charge) => charge.amountDueMinor)
    .filter(Boolean);
  const isRegular = (amount, index) => [tenancy.rentMinor, amounts[index - 1]].includes(amount);
  return amounts.findLast(isRegular) ?? amounts.at(-1) ?? tenancy.rentMinor;
}

export function changeRent(model, tenancyId, { rentMinor, fromDate, selectedPeriodStarts }) {
  const tenancy = findById(model.tenancies, tenancyId);
  const previousRentMinor = getRentChargedSoFar(tenancy);
  while (tenancy.leaseEnd === null && getLastRentCharge(tenancy).dueDate < fromDate) {
    extendSchedule(tenancy, previousRentMinor);
  }
  for (const charge of listRentCharges(tenancy)) {
    if (selectedPeriodStarts.includes(charge.periodStart)) charge.amountDueMinor = rentMinor;
  }
  const lastDate = addDays(fromDate, -1);
  tenancy.pastRents = [
    ...tenancy.pastRents.filter((pastRent) => pastRent.lastDate < lastDate),
    { lastDate, rentMinor: findPastRent(tenancy, lastDate) ?? previousRentMinor },
  ];
  tenancy.rentMinor = rentMinor;
}

export function createOneOffCharge(model, tenancyId, fields) {
  addCharge(findById(model.tenancies, tenancyId), { kind: 'one_off', ...fields });
}

export function updateOneOffCharge(model, chargeId, fields) {
  Object.assign(findById(listCharges(model), chargeId), fields, { periodStart: fields.dueDate });
}

export function setAmountDue(model, chargeId, amountDueMinor) {
  findById(listCharges(model), chargeId).amountDueMinor = amountDueMinor;
}

export function setChargeWaived(model, chargeId, waived) {
  findById(listCharges(model), chargeId).waived = waived;
}

export function deleteCharge(model, chargeId) {
  const charge = findById(listCharges(model), chargeId);
  refuseIf(charge.kind === 'rent', 'the charge is part of the schedule');
  refuseIf(hasPayments(charge), 'the charge has payments');
  removeCharges(charge.tenancy, (candidate) => candidate === charge);
}
