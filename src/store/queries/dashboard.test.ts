import { createTestLedger } from '../../../test/support/test-ledger';
import { setLeaseEnd } from '../commands/lease-end';
import { archiveUnit } from '../commands/units';
import { listArrears } from './arrears';
import { getDashboard } from './dashboard';

let ledger;
let unitId;
beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-03-10' });
  unitId = ledger.addUnit();
});

const getRow = () => ledger.query(getDashboard, 2025).rows[0];

describe('arrears', () => {
  test('include an ended tenancy in an archived unit, in any year', () => {
    const tenancyId = ledger.addTenancy({ unitId, leaseStart: '2023-01-01', rentMinor: 800_00 });

    ledger.run(archiveUnit, unitId, { [tenancyId]: '2023-01-31' });

    expect(ledger.query(getDashboard, 2025)).toMatchObject({
      arrears: [{ currency: 'GBP', amountMinor: 800_00 }],
      overdueCount: 1,
    });
  });

  test('are not offset by a credit on another charge', () => {
    const [january] = ledger.listCharges(ledger.addTenancy({ unitId }));

    ledger.addPayment(january, { amountMinor: 3000_00 });

    expect(getRow().arrearsMinor).toBe(2000_00);
  });

  test('are listed by tenant, longest overdue first', () => {
    ledger.addTenancy({ tenantName: 'Recent', leaseStart: '2025-03-01', rentMinor: 5000_00 });
    ledger.addTenancy({ tenantName: 'Earlier', leaseStart: '2025-02-01' });

    expect(ledger.query(listArrears)).toMatchObject([
      { tenancy: { tenantName: 'Earlier' }, arrearsMinor: 2000_00 },
      { tenancy: { tenantName: 'Recent' }, arrearsMinor: 5000_00 },
    ]);
  });
});

test.each([
  ['2025-01-31', 'Priya Shah from 1 Feb 2025'],
  ['2025-02-01', 'Priya Shah'],
  ['2025-04-30', 'Priya Shah'],
  ['2025-05-01', 'Vacant'],
])('on %s the unit reads "%s"', (today, occupancy) => {
  const tenancyId = ledger.addTenancy({ unitId, leaseStart: '2025-02-01' });
  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-04-30' });

  ledger.setToday(today);

  expect(getRow().occupancy).toBe(occupancy);
});

test.each([
  [1, { dueDate: '2025-03-14', status: 'due' }],
  [4, { dueDate: '2025-03-28', status: 'paid' }],
])("with %i of four weeks paid, this month's charge is %j", (paidCount, expected) => {
  const charges = ledger.listCharges(
    ledger.addTenancy({ unitId, leaseStart: '2025-03-07', frequency: 'weekly' }),
  );

  for (const charge of charges.slice(0, paidCount)) ledger.addPayment(charge);

  expect(getRow().thisMonthCharge).toMatchObject(expected);
});

test('the strip has a status for each month with a charge', () => {
  const tenancyId = ledger.addTenancy({ unitId, leaseStart: '2025-02-01' });
  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-05-31' });
  const [february, , april] = ledger.listCharges(tenancyId);

  ledger.addPayment(february);
  ledger.addPayment(april, { amountMinor: 1_00 });

  expect(getRow().monthStatuses).toEqual([
    null,
    'paid',
    'overdue',
    'part-paid',
    'due',
    ...Array(7).fill(null),
  ]);
});

describe('the "Mark … paid" button', () => {
  test('names the oldest unpaid charge', () => {
    ledger.addPayment(ledger.listCharges(ledger.addTenancy({ unitId }))[0]);

    expect(getRow().payableCharge).toMatchObject({ shortName: 'Feb', balanceMinor: 1000_00 });
  });

  test.each([
    ['monthly', '2025-01-24', undefined],
    ['monthly', '2025-01-25', 'Feb'],
    ['weekly', '2025-01-05', undefined],
    ['weekly', '2025-01-06', '8 Jan'],
  ])('for paid-up %s rent on %s offers %s', (frequency, today, shortName) => {
    ledger.addPayment(ledger.listCharges(ledger.addTenancy({ unitId, frequency }))[0]);

    ledger.setToday(today);

    expect(getRow().payableCharge?.shortName).toBe(shortName);
  });

  test("does not offer a past tenant's debt", () => {
    ledger.run(setLeaseEnd, ledger.addTenancy({ unitId }), { leaseEnd: '2025-01-31' });

    expect(getRow().payableCharge).toBeNull();
  });
});
