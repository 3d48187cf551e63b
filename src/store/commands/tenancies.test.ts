import { createTestLedger, UK_TAX_YEAR } from '../../../test/support/test-ledger';
import { isOverdue } from '../../ledger/charges/charge-status';
import { listTenancyPayments } from '../queries/payments';
import { listRenewals } from '../queries/renewals';
import { findLease } from '../queries/tenancies';
import { setLeaseEnd } from './lease-end';
import { extendTenancy } from './renewals';
import { updateTenancy } from './tenancies';

describe('a tenant who is already there', () => {
  async function addSittingTenant(historyFields = {}) {
    const ledger = await createTestLedger({ today: '2027-01-07', settings: UK_TAX_YEAR });
    const tenancyId = ledger.addTenancy({
      leaseStart: '2021-03-15',
      rentMinor: 1200_00,
      history: {
        recordsFrom: '2026-04-06',
        paidUpTo: '2027-01-07',
        method: 'bank_transfer',
        owedFromBeforeMinor: null,
        ...historyFields,
      },
    });
    return { ledger, tenancyId };
  }

  test('is charged from the start of the records to the end of the current lease year', async () => {
    const { ledger, tenancyId } = await addSittingTenant();

    const dueDates = ledger.listCharges(tenancyId).map((charge) => charge.dueDate);

    expect([dueDates.length, dueDates[0], dueDates.at(-1)]).toEqual([
      10,
      '2026-05-01',
      '2027-02-01',
    ]);
  });

  test('has paid each charge so far on its due date', async () => {
    const { ledger, tenancyId } = await addSittingTenant();

    const paidDates = ledger.query(listTenancyPayments, tenancyId).map((payment) => payment.paidOn);

    expect(paidDates).toEqual(
      ledger
        .listCharges(tenancyId)
        .slice(0, 9)
        .map((charge) => charge.dueDate),
    );
  });

  test('starts with true figures', async () => {
    const { ledger } = await addSittingTenant();

    expect(ledger.getYearTotals(2026)).toMatchObject({
      dueMinor: 12000_00,
      collectedMinor: 10800_00,
      arrearsMinor: 0,
    });
  });

  test('gets the renewal prompt when the lease year is nearly over', async () => {
    const { ledger } = await addSittingTenant();

    expect(ledger.query(listRenewals)).toHaveLength(1);
  });

  test('owes earlier arrears as rent due the day before the records begin', async () => {
    const { ledger, tenancyId } = await addSittingTenant({ owedFromBeforeMinor: 300_00 });

    expect(ledger.listCharges(tenancyId)[0].dueDate).toBe('2026-04-05');
    expect(ledger.getYearTotals(2025)).toMatchObject({ arrearsMinor: 300_00, dueNotRentMinor: 0 });
  });
});

describe('a payment history added to a saved tenancy', () => {
  let ledger;
  let tenancyId;
  beforeEach(async () => {
    ledger = await createTestLedger({ today: '2027-01-07', settings: UK_TAX_YEAR });
    tenancyId = ledger.addTenancy({ leaseStart: '2021-03-15' });
    ledger.run(updateTenancy, tenancyId, ledger.query(findLease, tenancyId).tenancy, {
      recordsFrom: '2026-11-06',
      paidUpTo: '2027-01-07',
      method: 'cash',
      owedFromBeforeMinor: 400_00,
    });
  });

  test('replaces the unpaid schedule', () => {
    expect(ledger.listCharges(tenancyId).map(({ dueDate, status }) => [dueDate, status])).toEqual([
      ['2026-11-05', 'overdue'],
      ['2026-12-01', 'paid'],
      ['2027-01-01', 'paid'],
      ['2027-02-01', 'due'],
    ]);
  });

  test('stores where the records begin', () => {
    expect(ledger.query(findLease, tenancyId).tenancy.recordsFrom).toBe('2026-11-06');
  });
});

describe('rent terms', () => {
  test("a tenancy's own due day overrides the unit's", async () => {
    const ledger = await createTestLedger();

    const [charge] = ledger.listCharges(ledger.addTenancy({ dueDay: 20 }));

    expect(charge.dueDate).toBe('2025-01-20');
  });

  test('a lease year at 500 a week comes to 26,500', async () => {
    const ledger = await createTestLedger({ settings: { taxYearStartMonth: 7 } });

    ledger.addTenancy({ leaseStart: '2026-07-01', frequency: 'weekly', rentMinor: 500_00 });

    expect(ledger.getYearTotals(2026).dueMinor).toBe(26500_00);
  });

  test('a weekly tenant who pays on each due date is never overdue', async () => {
    const ledger = await createTestLedger();
    const tenancyId = ledger.addTenancy({ leaseStart: '2026-07-01', frequency: 'weekly' });

    for (const charge of ledger.listCharges(tenancyId)) {
      ledger.setToday(charge.dueDate);
      expect(ledger.listCharges(tenancyId).filter(isOverdue)).toEqual([]);
      ledger.addPayment(charge);
    }
  });
});

describe('changing the lease start', () => {
  let ledger;
  let tenancyId;
  beforeEach(async () => {
    ledger = await createTestLedger();
    tenancyId = ledger.addTenancy();
  });

  const moveLeaseStart = (leaseStart) =>
    ledger.run(updateTenancy, tenancyId, {
      ...ledger.query(findLease, tenancyId).tenancy,
      leaseStart,
    });

  test('rebuilds the schedule, extensions included', () => {
    ledger.run(extendTenancy, tenancyId);

    moveLeaseStart('2025-03-15');

    const dueDates = ledger.listCharges(tenancyId).map((charge) => charge.dueDate);
    expect([dueDates.length, dueDates[0], dueDates.at(-1)]).toEqual([
      24,
      '2025-03-15',
      '2027-02-01',
    ]);
  });

  test('removes a closing charge that belonged to the old periods', () => {
    const closingCharge = { dueDate: '2025-06-01', amountDueMinor: 300_00 };
    ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-06-10', closingCharge });

    moveLeaseStart('2025-02-01');

    expect(ledger.listCharges(tenancyId).map((charge) => charge.kind)).not.toContain(
      'closing_rent',
    );
  });

  test('to a date within the records makes them cover the whole lease', () => {
    const history = {
      recordsFrom: '2025-01-01',
      paidUpTo: '2024-12-31',
      owedFromBeforeMinor: null,
    };
    tenancyId = ledger.addTenancy({ leaseStart: '2021-03-15', history });

    moveLeaseStart('2025-03-15');

    expect(ledger.query(findLease, tenancyId).tenancy.recordsFrom).toBeNull();
  });

  test('is refused once rent has been paid', () => {
    ledger.addPayment(ledger.listCharges(tenancyId)[0]);

    expect(() => moveLeaseStart('2025-03-15')).toThrow("can't change once rent has been recorded");
  });
});
