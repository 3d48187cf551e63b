import { createTestLedger } from '../../../test/support/test-ledger';
import { listRenewals } from '../queries/renewals';
import { catchUpLedger } from './catch-up';
import { createOneOffCharge } from './charges';
import { setLeaseEnd } from './lease-end';
import { extendTenancy, setTenancyRolling } from './renewals';

// The tenancy's last charge is due on 1 December 2025.
let ledger;
let tenancyId;
beforeEach(async () => {
  ledger = await createTestLedger();
  tenancyId = ledger.addTenancy({ leaseStart: '2025-01-01' });
});

function listRenewalsOn(today) {
  ledger.setToday(today);
  return ledger.query(listRenewals);
}

test('the prompt appears 30 days before the last due date', () => {
  expect(listRenewalsOn('2025-10-31')).toEqual([]);
  expect(listRenewalsOn('2025-11-01')).toMatchObject([
    { lastCharge: { dueDate: '2025-12-01' }, unchargedCount: 0 },
  ]);
});

test('the prompt counts the rent dates that passed uncharged', () => {
  expect(listRenewalsOn('2026-03-10')).toMatchObject([{ unchargedCount: 3 }]);
});

test('an end date removes the prompt', () => {
  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-12-31' });

  expect(listRenewalsOn('2025-11-15')).toEqual([]);
});

test('an extension follows the last rent charge, whatever one-off charges exist', () => {
  ledger.run(createOneOffCharge, tenancyId, {
    label: 'Keys',
    amountDueMinor: 20_00,
    dueDate: '2025-12-20',
  });

  ledger.run(extendTenancy, tenancyId);

  const dueDates = ledger
    .listCharges(tenancyId)
    .slice(13)
    .map((charge) => charge.dueDate);
  expect([dueDates.length, dueDates[0], dueDates.at(-1)]).toEqual([12, '2026-01-01', '2026-12-01']);
});

test('a rolling tenancy extends as many times as needed', () => {
  ledger.run(setTenancyRolling, tenancyId, true);
  ledger.setToday('2027-11-01');

  ledger.run(catchUpLedger);

  expect(ledger.listCharges(tenancyId)).toHaveLength(48);
});

test('catching up twice adds nothing more', () => {
  ledger.setToday('2025-11-01');
  ledger.run(setTenancyRolling, tenancyId, true);

  ledger.run(catchUpLedger);

  expect(ledger.listCharges(tenancyId)).toHaveLength(24);
});
