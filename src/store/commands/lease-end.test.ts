import { createTestLedger } from '../../../test/support/test-ledger';
import { findUncoveredDays, planLeaseEnd } from '../../ledger/tenancies/lease-end';
import { findLease } from '../queries/tenancies';
import { createOneOffCharge, setAmountDue } from './charges';
import { setLeaseEnd } from './lease-end';
import { moveCredit } from './move-credit';
import { deleteReceipt, updatePayment } from './payments';
import { extendTenancy } from './renewals';

let ledger;
beforeEach(async () => {
  ledger = await createTestLedger();
});

const listDueMonths = (charges) => charges.map((charge) => charge.dueDate.slice(0, 7));

test('later charges without payments are removed', () => {
  const tenancyId = ledger.addTenancy();

  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-02-01' });

  expect(listDueMonths(ledger.listCharges(tenancyId))).toEqual(['2025-01', '2025-02']);
});

test('a one-off charge after the end date stays', () => {
  const tenancyId = ledger.addTenancy();
  ledger.run(createOneOffCharge, tenancyId, {
    label: 'Damage',
    amountDueMinor: 300_00,
    dueDate: '2025-06-01',
  });

  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-01-31' });

  expect(ledger.listCharges(tenancyId).at(-1).label).toBe('Damage');
});

test('an end date past the schedule adds the missing periods', () => {
  const tenancyId = ledger.addTenancy({ leaseStart: '2025-03-15' });
  const { added } = planLeaseEnd(ledger.query(findLease, tenancyId), '2026-06-30');

  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2026-06-30' });

  expect(listDueMonths(added)).toEqual(['2026-03', '2026-04', '2026-05', '2026-06']);
  expect(ledger.listCharges(tenancyId)).toHaveLength(16);
});

test('nothing extends past the end date', () => {
  const tenancyId = ledger.addTenancy();
  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-06-30' });

  ledger.run(extendTenancy, tenancyId);

  expect(ledger.listCharges(tenancyId)).toHaveLength(6);
});

describe('with a part-paid charge after the end date', () => {
  let tenancyId;
  beforeEach(() => {
    tenancyId = ledger.addTenancy();
    ledger.addPayment(ledger.listCharges(tenancyId)[5], { amountMinor: 100_00 });
  });

  test('the charge is flagged', () => {
    const { flagged } = planLeaseEnd(ledger.query(findLease, tenancyId), '2025-01-31');

    expect(listDueMonths(flagged)).toEqual(['2025-06']);
  });

  test('what is left on it can be waived', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-01-31', waiveFlagged: true });

    expect(ledger.getYearTotals(2025)).toMatchObject({
      waivedMinor: 900_00,
      collectedMinor: 100_00,
    });
  });

  test('moving the end date later fills the gap before it', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-01-31' });

    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-03-31' });

    expect(listDueMonths(ledger.listCharges(tenancyId))).toEqual([
      '2025-01',
      '2025-02',
      '2025-03',
      '2025-06',
    ]);
  });

  test('removing the end date restores the lease year', () => {
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-01-31' });

    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: null });

    expect(ledger.listCharges(tenancyId)).toHaveLength(12);
  });
});

describe('closing rent', () => {
  test.each([
    [580_65, '2025-06-10', { start: '2025-06-01', end: '2025-06-10' }],
    [580_65, '2025-06-20', null],
    [null, '2025-06-10', null],
  ])(
    'with a first charge of %s and an end on %s, the uncovered days are %j',
    (firstChargeMinor, leaseEnd, expected) => {
      const tenancyId = ledger.addTenancy({ leaseStart: '2025-03-14', firstChargeMinor });

      expect(findUncoveredDays(ledger.query(findLease, tenancyId), leaseEnd)).toEqual(expected);
    },
  );

  test('is removed when the end date moves', () => {
    const tenancyId = ledger.addTenancy({ leaseStart: '2025-03-14', firstChargeMinor: 580_65 });
    const closingCharge = { dueDate: '2025-06-01', amountDueMinor: 333_33 };
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-06-10', closingCharge });

    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-06-30' });

    expect(ledger.getYearTotals(2025).dueMinor).toBe(3580_65);
  });
});

describe('a charge that was kept for its payment is removed', () => {
  let tenancyId, january, february, receiptId;
  beforeEach(() => {
    tenancyId = ledger.addTenancy();
    [january, february] = ledger.listCharges(tenancyId);
    receiptId = ledger.addPayment(february);
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-01-31' });
  });

  test('when the payment is deleted', () => {
    ledger.run(deleteReceipt, receiptId);

    expect(listDueMonths(ledger.listCharges(tenancyId))).toEqual(['2025-01']);
  });

  test('when an edit takes the payment to another charge', () => {
    const fields = { amountMinor: 900_00, paidOn: '2025-01-01', method: 'cash', note: null };

    ledger.run(updatePayment, receiptId, { ...fields, excess: 'spread' }, january.id);

    expect(listDueMonths(ledger.listCharges(tenancyId))).toEqual(['2025-01']);
  });

  test('when the whole payment is moved as credit', () => {
    ledger.run(setAmountDue, february.id, 0);

    ledger.run(moveCredit, february.id);

    expect(listDueMonths(ledger.listCharges(tenancyId))).toEqual(['2025-01']);
  });
});
