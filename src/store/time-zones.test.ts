/** @jest-environment <rootDir>/test/jest/time-zone-environment.js */
import { createTestLedger } from '../../test/support/test-ledger';
import { markChargePaid } from './commands/payments';
import { findReceipt } from './queries/payments';

describe.each([
  {
    timeZone: 'Australia/Sydney',
    instant: '2025-06-30T22:00:00Z',
    localDate: '2025-07-01',
    taxYearStartMonth: 7,
  },
  {
    timeZone: 'America/Los_Angeles',
    instant: '2026-01-01T06:00:00Z',
    localDate: '2025-12-31',
    taxYearStartMonth: 1,
  },
])('in $timeZone', ({ timeZone, instant, localDate, taxYearStartMonth }) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test('a payment keeps the local day and its tax year', async () => {
    const ledger = await createTestLedger({ settings: { taxYearStartMonth } });
    const [charge] = ledger.listCharges(ledger.addTenancy());
    ledger.store.getCurrentTime = () => new Date(instant);

    const receiptId = ledger.run(markChargePaid, charge.id);

    expect(ledger.query(findReceipt, receiptId).paidOn).toBe(localDate);
    expect(ledger.getYearTotals(2025).collectedMinor).toBe(1000_00);
  });

  test('weekly rent keeps its weekday across both clock changes', async () => {
    const ledger = await createTestLedger();

    const charges = ledger.listCharges(
      ledger.addTenancy({ leaseStart: '2025-01-05', frequency: 'weekly' }),
    );

    expect(new Set(charges.map((charge) => new Date(charge.dueDate).getUTCDay()))).toEqual(
      new Set([0]),
    );
  });
});
