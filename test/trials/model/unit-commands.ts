import { findById, listTenancies, refuseIf } from './state';
import { setLeaseEnd } from './tenancy-commands';

function checkUnitLimit({ units }) {
  refuseIf(units.filter(({ archived }) => !archived).length > 20, 'too many units');
}

/** Takes a unit's share out of each bill or series, and drops those with no share left. */
function removeShares(records, unit) {
  return records
    .map((record) => ({ ...record, shares: record.shares.filter((share) => share.unit !== unit) }))
    .filter(({ shares }) => shares.length > 0);
}

export function createUnit(model, fields) {
  model.units.push({ ...fields, archived: false });
  checkUnitLimit(model);
}

export function updateUnit(model, unitId, fields) {
  const unit = findById(model.units, unitId);
  const tenancies = listTenancies(model, unit);
  const hasMoney =
    tenancies.some(({ receipts, deposit }) => receipts.length > 0 || deposit !== null) ||
    [...model.bills, ...model.series].some(({ shares }) =>
      shares.some((share) => share.unit === unit),
    );
  refuseIf(hasMoney && fields.currency !== unit.currency, 'the currency is in use');

  for (const tenancy of tenancies) {
    const followsUnit =
      tenancy.frequency === 'monthly' && tenancy.rentMinor === unit.monthlyRentMinor;
    if (followsUnit && tenancy.leaseEnd === null) tenancy.rentMinor = fields.monthlyRentMinor;
  }
  Object.assign(unit, fields);
}

export function archiveUnit(model, unitId, leaseEnds) {
  const unit = findById(model.units, unitId);
  for (const { id, leaseEnd } of listTenancies(model, unit)) {
    if (leaseEnd === null) setLeaseEnd(model, id, { leaseEnd: leaseEnds[id] });
  }
  unit.archived = true;
  model.series = removeShares(model.series, unit);
}

export function unarchiveUnit(model, unitId) {
  findById(model.units, unitId).archived = false;
  checkUnitLimit(model);
}

export function deleteUnit(model, unitId) {
  const unit = findById(model.units, unitId);
  model.units = model.units.filter((other) => other !== unit);
  model.tenancies = model.tenancies.filter((tenancy) => tenancy.unit !== unit);
  model.bills = removeShares(model.bills, unit);
  model.series = removeShares(model.series, unit);
}
