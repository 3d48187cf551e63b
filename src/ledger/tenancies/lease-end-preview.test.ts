import { createTestLedger } from '../../../test/support/test-ledger';
import { setLeaseEnd } from '../../store/commands/lease-end';
import { changeRent } from '../../store/commands/rent-change';
import { updateUnit } from '../../store/commands/units';
import { findLease } from '../../store/queries/tenancies';
import { previewLeaseEnd } from './lease-end-preview';

let ledger;
let tenancyId;
beforeEach(async () => {
  ledger = await createTestLedger();
});

const previewEnd = (leaseEnd) => previewLeaseEnd(ledger.query(findLease, tenancyId), leaseEnd);

describe('after a full first charge', () => {
  beforeEach(() => {
    tenancyId = ledger.addTenancy({ leaseStart: '2025-03-14' });
  });

  test('the last charge pays from the start of its period', () => {
    expect(previewEnd('2025-06-20').lastCharge.range).toEqual({
      start: '2025-06-14',
      end: '2025-06-20',
    });
  });

  test('a later rent change does not raise the rent that is prorated', () => {
    ledger.run(changeRent, tenancyId, {
      rentMinor: 1050_00,
      fromDate: '2026-02-01',
      selectedPeriodStarts: ['2026-02-14'],
    });

    expect(previewEnd('2025-06-20').lastCharge.fullRentMinor).toBe(1000_00);
  });

  test('a reduced last charge is prorated from the full rent again', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-06-20', lastChargeMinor: 233_33 });

    expect(previewEnd('2025-06-25').lastCharge.fullRentMinor).toBe(1000_00);
  });

  test('a charge reduced for the previous end date is reported', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-06-20', lastChargeMinor: 233_33 });

    expect(previewEnd('2025-09-13').outdated).toMatchObject([{ periodStart: '2025-06-14' }]);
  });
});

describe('after a reduced first charge', () => {
  beforeEach(() => {
    tenancyId = ledger.addTenancy({ leaseStart: '2025-03-14', firstChargeMinor: 580_65 });
  });

  test('the last charge pays from its due date', () => {
    expect(previewEnd('2025-06-20').lastCharge.range).toEqual({
      start: '2025-06-01',
      end: '2025-06-20',
    });
  });

  test('the last charge ends where the uncovered days begin', () => {
    const { lastCharge, uncovered } = previewEnd('2025-06-10');

    expect([lastCharge.range, uncovered.range]).toEqual([
      { start: '2025-05-01', end: '2025-05-31' },
      { start: '2025-06-01', end: '2025-06-10' },
    ]);
  });

  test('a paid closing charge does not cover the final days of a later month', () => {
    const closingCharge = { dueDate: '2025-06-01', amountDueMinor: 333_33 };
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-06-10', closingCharge });
    ledger.addPayment(ledger.listCharges(tenancyId).at(-1));

    expect(previewEnd('2025-08-10').uncovered.range.start).toBe('2025-08-01');
  });
});

describe('when a later end date brings a period back', () => {
  beforeEach(() => {
    tenancyId = ledger.addTenancy();
  });

  test('at a new rent from the unit, the previous rent is reported', () => {
    const { unit } = ledger.query(findLease, tenancyId);
    ledger.run(updateUnit, unit.id, { ...unit, monthlyRentMinor: 1050_00 });
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-05-31' });

    expect(previewEnd('2025-06-30').previousRentMinor).toBe(1000_00);
  });

  test('at the same rent, none is reported', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-05-31' });

    expect(previewEnd('2025-06-30').previousRentMinor).toBeNull();
  });
});
