import { createTestLedger } from '../../../test/support/test-ledger';
import { getChargeRange } from '../../ledger/tenancies/lease';
import { suggestPartPeriod } from '../../ledger/tenancies/part-period';
import { setLeaseEnd } from '../commands/lease-end';
import { updatePayment } from '../commands/payments';
import { findChargeDetail } from './charge-detail';

let ledger, january, february;

beforeEach(async () => {
  ledger = await createTestLedger();
  [january, february] = ledger.listCharges(ledger.addTenancy({ leaseStart: '2025-01-31' }));
});

const getDetail = (charge) => ledger.query(findChargeDetail, charge.id);

test('lists a spread receipt whole on each charge that it pays', () => {
  ledger.addPayment(january, { amountMinor: 1500_00, excess: 'spread' });

  expect(getDetail(february).receipts).toMatchObject([
    { amountMinor: 1500_00, parts: [{ amountMinor: 1000_00 }, { amountMinor: 500_00 }] },
  ]);
});

test('omits the receipts of other charges', () => {
  ledger.addPayment(january);

  expect(getDetail(february).receipts).toEqual([]);
});

test('a spread receipt that is lowered from a later charge stays on that charge', () => {
  const receiptId = ledger.addPayment(february, { amountMinor: 1100_00, excess: 'spread' });
  const fields = { paidOn: '2025-02-01', method: 'cash', note: null, excess: 'credit' };

  ledger.run(updatePayment, receiptId, { ...fields, amountMinor: 1000_00 }, february.id);

  expect(getDetail(february).charge.paidMinor).toBe(1000_00);
  expect(getDetail(january).charge.paidMinor).toBe(0);
});

test("a rent charge's period ends the day before the next one starts", () => {
  const { charge, lease } = getDetail(february);

  expect(getChargeRange(charge, lease)).toEqual({ start: '2025-02-28', end: '2025-03-30' });
});

test("the last rent charge's period ends with the lease", () => {
  ledger.run(setLeaseEnd, february.tenancyId, { leaseEnd: '2025-03-10' });

  const { charge, lease } = getDetail(february);

  expect(getChargeRange(charge, lease)).toEqual({ start: '2025-02-28', end: '2025-03-10' });
});

test("the first rent charge's suggested part period ends before the second due date", () => {
  const [march] = ledger.listCharges(ledger.addTenancy({ leaseStart: '2025-03-14' }));

  const { charge, lease } = getDetail(march);

  expect(suggestPartPeriod(charge, lease)).toEqual({ start: '2025-03-14', end: '2025-03-31' });
});
