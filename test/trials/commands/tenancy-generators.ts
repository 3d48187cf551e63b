import { CURRENCIES } from '../../../src/ledger/money/money';
import { RENT_FREQUENCIES } from '../../../src/ledger/records';
import { findUncoveredDays } from '../../../src/ledger/tenancies/lease-end';
import { planRentChange } from '../../../src/ledger/tenancies/rent-change';
import { setLeaseEnd } from '../../../src/store/commands/lease-end';
import { extendTenancy, setTenancyRolling } from '../../../src/store/commands/renewals';
import { changeRent } from '../../../src/store/commands/rent-change';
import { createTenancy, deleteTenancy, updateTenancy } from '../../../src/store/commands/tenancies';
import {
  archiveUnit,
  createUnit,
  deleteUnit,
  unarchiveUnit,
  updateUnit,
} from '../../../src/store/commands/units';
import { getLease } from '../../../src/store/queries/tenancies';
import { addDays } from '../model/calendar';

const TENANT_NAMES = ['Priya Shah', 'Jonas Müller', 'Tom Okafor', "Aoife O'Byrne", '王芳'];

const isOpen = (tenancy) => tenancy.leaseEnd === null;

function generateUnitFields(source) {
  return {
    name: `Flat ${source.nextInteger(1, 99)}`,
    addressLabel: source.pickOrNull('14 Mill Lane'),
    currency: source.nextBoolean(0.6) ? 'GBP' : source.pickItem(CURRENCIES),
    monthlyRentMinor: source.nextAmount(),
    dueDay: source.nextBoolean(0.5) ? 1 : source.nextInteger(1, 28),
  };
}

function generateTenancyFields(source, unit) {
  return {
    tenantName: source.pickItem(TENANT_NAMES),
    contactNote: source.pickOrNull('07700 900123'),
    leaseStart: source.nextDate(-500, 60),
    rentMinor: source.nextBoolean(0.7) ? unit.monthlyRentMinor : source.nextAmount(),
    frequency: source.nextBoolean(0.75) ? 'monthly' : source.pickItem(RENT_FREQUENCIES),
    dueDay: source.pickOrNull(source.nextInteger(1, 28)),
    rolling: source.nextBoolean(0.3),
  };
}

/** Only monthly rent has a due day. */
function clearUnusedDueDay(fields) {
  return fields.frequency === 'monthly' ? fields : { ...fields, dueDay: null };
}

/** An edit: each of `fields` mostly keeps the value that `record` has. */
function keepMostFields(source, fields, record) {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [
      key,
      source.nextBoolean(0.3) ? value : record[key],
    ]),
  );
}

function generateNewTenancy(source) {
  const unit = source.pickLikely(source.units, ({ archived }) => !archived);
  const fields = clearUnusedDueDay(generateTenancyFields(source, unit));
  const history = {
    recordsFrom: addDays(fields.leaseStart, source.pickItem([0, source.nextInteger(0, 400)])),
    paidUpTo: source.nextDate(-90, 0),
    method: 'bank_transfer',
    owedFromBeforeMinor: source.pickOrNull(source.nextAmount()),
  };
  const options = {
    firstChargeMinor: source.pickOrNull(source.pickItem([0, 100_00, source.nextAmount()])),
    history: fields.leaseStart < source.context.today ? source.pickOrNull(history) : null,
  };
  return [unit.id, { ...fields, ...options }];
}

function generateTenancyEdit(source) {
  const tenancy = source.pickItem(source.tenancies);
  const unit = source.units.find(({ id }) => id === tenancy.unitId);
  const fields = keepMostFields(source, generateTenancyFields(source, unit), tenancy);
  return [tenancy.id, clearUnusedDueDay(fields)];
}

function generateUnitEdit(source) {
  const unit = source.pickItem(source.units);
  return [unit.id, keepMostFields(source, generateUnitFields(source), unit)];
}

function generateArchiving(source) {
  const unit = source.pickItem(source.units.filter(({ archived }) => !archived));
  const tenancies = source.tenancies.filter(isOpen).filter(({ unitId }) => unitId === unit.id);
  return [unit.id, Object.fromEntries(tenancies.map(({ id }) => [id, source.nextDate(-90, 90)]))];
}

function generateLeaseEnd(source) {
  const tenancy = source.pickItem(source.tenancies);
  if (!isOpen(tenancy) && source.nextBoolean(0.5)) return [tenancy.id, { leaseEnd: null }];

  const leaseEnd = source.nextDate(-200, 300);
  const uncovered = findUncoveredDays(getLease(source.context, tenancy.id), leaseEnd);
  const options = {
    waiveFlagged: source.nextBoolean(0.5),
    lastChargeMinor: source.pickOrNull(source.nextAmount()),
    closingCharge: uncovered && { dueDate: uncovered.start, amountDueMinor: source.nextAmount() },
  };
  return [tenancy.id, { leaseEnd, ...options }];
}

function generateRentChange(source) {
  const { id } = source.pickItem(source.tenancies);
  const fromDate = source.nextDate(-100, 400);
  const selectedPeriodStarts = planRentChange(getLease(source.context, id), fromDate)
    .candidates.filter(({ isPreselected }) => isPreselected === source.nextBoolean(0.95))
    .map(({ periodStart }) => periodStart);
  return [id, { rentMinor: source.nextAmount(), fromDate, selectedPeriodStarts }];
}

export const TENANCY_GENERATORS = [
  [createUnit, 2, (source) => [generateUnitFields(source)]],
  [updateUnit, 3, generateUnitEdit],
  [archiveUnit, 1.5, generateArchiving],
  [unarchiveUnit, 3, ({ pickItem, units }) => [pickItem(units.filter((unit) => unit.archived)).id]],
  [deleteUnit, 0.5, ({ pickItem, units }) => [pickItem(units).id]],
  [createTenancy, 5, generateNewTenancy],
  [updateTenancy, 3, generateTenancyEdit],
  [deleteTenancy, 1, ({ pickItem, tenancies }) => [pickItem(tenancies).id]],
  [extendTenancy, 1.5, ({ pickLikely, tenancies }) => [pickLikely(tenancies, isOpen).id]],
  [
    setTenancyRolling,
    1.5,
    (source) => [source.pickItem(source.tenancies).id, source.nextBoolean(0.7)],
  ],
  [setLeaseEnd, 5, generateLeaseEnd],
  [changeRent, 3, generateRentChange],
];
