import { createTestLedger } from '../../../test/support/test-ledger';
import { getCurrentRent } from '../../ledger/tenancies/regular-rent';
import { findUpcomingRentChangeDate, planRentChange } from '../../ledger/tenancies/rent-change';
import { findLease } from '../queries/tenancies';
import { setAmountDue, setChargeWaived } from './charges';
import { setLeaseEnd } from './lease-end';
import { changeRent } from './rent-change';
import { updateUnit } from './units';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

function raiseRentFromJuly(tenancyId) {
  const fromDate = '2025-07-01';
  const { candidates } = planRentChange(ledger.query(findLease, tenancyId), fromDate);
  const selectedPeriodStarts = candidates
    .filter((charge) => charge.isPreselected)
    .map((charge) => charge.periodStart);
  ledger.run(changeRent, tenancyId, { rentMinor: 1050_00, fromDate, selectedPeriodStarts });
}

describe.each([
  ['runs to December', '2025-01-01'],
  ['stopped in February', '2024-03-01'],
])('when the schedule %s', (_, leaseStart) => {
  test("1,000 rising to 1,050 from July makes the year's due 12,300", () => {
    raiseRentFromJuly(ledger.addTenancy({ leaseStart }));

    expect(ledger.getYearTotals(2025).dueMinor).toBe(12300_00);
  });

  test("editing the unit's rent first makes no difference", () => {
    const tenancyId = ledger.addTenancy({ leaseStart });
    const { unit } = ledger.query(findLease, tenancyId);
    ledger.run(updateUnit, unit.id, { ...unit, monthlyRentMinor: 1050_00 });

    raiseRentFromJuly(tenancyId);

    expect(ledger.getYearTotals(2025).dueMinor).toBe(12300_00);
  });
});

test('a waived charge and one that differs from the rest are not preselected', () => {
  const tenancyId = ledger.addTenancy();
  const [august, september] = ledger.listCharges(tenancyId).slice(7);
  ledger.run(setChargeWaived, august.id, true);
  ledger.run(setAmountDue, september.id, 700_00);

  raiseRentFromJuly(tenancyId);

  const amountsFromJune = ledger
    .listCharges(tenancyId)
    .slice(5, 10)
    .map((charge) => charge.amountDueMinor);
  expect(amountsFromJune).toEqual([1000_00, 1050_00, 1000_00, 700_00, 1050_00]);
});

describe('before a rent change takes effect', () => {
  const today = '2025-03-15';
  let tenancyId;
  beforeEach(() => {
    tenancyId = ledger.addTenancy();
    raiseRentFromJuly(tenancyId);
  });

  test('the current rent is the old one', () => {
    expect(getCurrentRent(ledger.query(findLease, tenancyId), today)).toBe(1000_00);
  });

  test('its date is reported as upcoming', () => {
    expect(findUpcomingRentChangeDate(ledger.query(findLease, tenancyId), today)).toBe(
      '2025-07-01',
    );
  });

  test('an earlier end date leaves no change upcoming', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-05-31' });

    expect(findUpcomingRentChangeDate(ledger.query(findLease, tenancyId), today)).toBeNull();
  });
});

test('a rise that is brought forward ticks the charges that are still at the old rent', () => {
  const tenancyId = ledger.addTenancy();
  raiseRentFromJuly(tenancyId);

  const { candidates } = planRentChange(ledger.query(findLease, tenancyId), '2025-05-01');

  expect(candidates.filter((charge) => !charge.isPreselected)).toEqual([]);
});

test('periods that an end date removed come back at the rent of their own date', () => {
  const tenancyId = ledger.addTenancy();
  raiseRentFromJuly(tenancyId);
  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-04-30' });

  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: null });

  expect(ledger.getYearTotals(2025).dueMinor).toBe(12300_00);
});
