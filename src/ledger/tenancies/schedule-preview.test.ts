import * as fc from 'fast-check';

import { createTestLedger } from '../../../test/support/test-ledger';
import { setChargeWaived } from '../../store/commands/charges';
import { findLease } from '../../store/queries/tenancies';
import { sumArrears } from '../charges/charge-status';
import { addDays } from '../dates/dates';
import { RENT_FREQUENCIES } from '../records';
import { previewNewSchedule, previewScheduleEdit } from './schedule-preview';

const today = '2025-03-15';
const context = { today, settings: { graceDays: 0 } };

const nearbyDate = fc.integer({ min: -900, max: 90 }).map((days) => addDays(today, days));
const newSchedule = fc.record({
  leaseStart: nearbyDate,
  rentMinor: fc.constant(1000_00),
  frequency: fc.constantFrom(...RENT_FREQUENCIES),
  dueDay: fc.option(fc.integer({ min: 1, max: 28 })),
  rolling: fc.boolean(),
  firstChargeMinor: fc.constantFrom(null, 0, 400_00),
  history: fc.option(
    fc.record({
      recordsFrom: nearbyDate,
      paidUpTo: nearbyDate,
      method: fc.constant('cash'),
      owedFromBeforeMinor: fc.constantFrom(null, 250_00),
    }),
    { freq: 2 },
  ),
});

const listAmountsDue = (charges) =>
  charges.map((charge) => [charge.dueDate, charge.amountDueMinor]);

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger({ today });
});

test('the preview of a new schedule equals what is saved', async () => {
  const unitId = ledger.addUnit({ dueDay: 1 });

  await fc.assert(
    fc.property(newSchedule, (schedule) => {
      const preview = previewNewSchedule(schedule, { dueDay: 1 }, context);

      const charges = ledger.listCharges(ledger.addTenancy({ unitId, ...schedule }));

      const rentCharges = charges.filter((charge) => charge.kind === 'rent');
      expect(listAmountsDue(preview.added)).toEqual(listAmountsDue(rentCharges));
      expect(preview.arrearsMinor).toBe(sumArrears(charges));
    }),
    { numRuns: 50 },
  );
});

describe('the preview of an edit', () => {
  function previewEdit(tenancyId, fields) {
    const lease = ledger.query(findLease, tenancyId);
    return previewScheduleEdit(lease, { ...lease.tenancy, history: null, ...fields }, context);
  }

  test('is empty while the terms are unchanged', () => {
    expect(previewEdit(ledger.addTenancy(), {})).toMatchObject({
      added: [],
      replacedCount: 0,
      affectsLaterChargesOnly: false,
    });
  });

  test('counts the waivers and edited amounts that a rebuild discards', () => {
    const tenancyId = ledger.addTenancy({ firstChargeMinor: 400_00 });
    ledger.run(setChargeWaived, ledger.listCharges(tenancyId)[5].id, true);

    expect(previewEdit(tenancyId, { leaseStart: '2025-02-01' }).adjustedCount).toBe(2);
  });

  test('keeps the existing charges once rent has been paid', () => {
    const tenancyId = ledger.addTenancy();
    ledger.addPayment(ledger.listCharges(tenancyId)[0]);

    expect(previewEdit(tenancyId, { rentMinor: 1100_00 })).toMatchObject({
      replacedCount: 0,
      affectsLaterChargesOnly: true,
    });
  });
});
