import { generateLedger } from '../../../dev/sample-data/generate-ledger';
import { readTables, renderPacket } from '../../../test/support/documents';
import { US_REGION } from '../../../test/support/regions';
import { createTestLedger, UK_TAX_YEAR } from '../../../test/support/test-ledger';
import { DISCLAIMER } from '../../ledger/labels';
import { createOneOffCharge, setChargeWaived } from '../../store/commands/charges';
import { saveDeposit, settleDeposit } from '../../store/commands/deposits';
import { recordRefund } from '../../store/commands/refunds';
import { extendTenancy } from '../../store/commands/renewals';
import { archiveUnit } from '../../store/commands/units';

async function readPacketTables(ledger, startYear = 2025) {
  return readTables((await renderPacket(ledger, startYear)).html);
}

/** "Flat 1", let from 1 January 2025, with the first `paidCount` rents paid when due. */
async function createOccupiedUnit({
  today = '2026-02-01',
  paidCount = 12,
  rentMinor = 1000_00,
  settings,
} = {}) {
  const ledger = await createTestLedger({ today, settings });
  const unitId = ledger.addUnit({ monthlyRentMinor: rentMinor });
  const tenancyId = ledger.addTenancy({ unitId });
  const charges = ledger.listCharges(tenancyId);
  for (const charge of charges.slice(0, paidCount)) ledger.addPayment(charge);
  return { ledger, unitId, tenancyId, charges };
}

describe('the balance line', () => {
  test('ends below zero when January is paid in December', async () => {
    const { ledger, tenancyId } = await createOccupiedUnit({ rentMinor: 1500_00 });
    ledger.run(extendTenancy, tenancyId);
    ledger.addPayment(ledger.listCharges(tenancyId)[12], { paidOn: '2025-12-30' });

    expect((await readPacketTables(ledger))['Flat 1'].Balance).toEqual([
      ['1 Jan 2025 to 31 Dec 2025', '0.00', '18,000.00', '0.00', '19,500.00', '−1,500.00'],
    ]);
  });

  test('names the part not yet due in an unfinished year', async () => {
    const { ledger } = await createOccupiedUnit({ today: '2025-10-01', paidCount: 9 });

    expect((await readPacketTables(ledger))['Flat 1'].Balance).toEqual([
      ['1 Jan 2025 to 31 Dec 2025', '0.00', '12,000.00', '0.00', '9,000.00', '3,000.00'],
      ['of which not yet due', '', '', '', '', '2,000.00'],
    ]);
  });
});

describe("a unit's totals", () => {
  test('count a waived charge in due, with the waived part beside it', async () => {
    const { ledger, charges } = await createOccupiedUnit({ paidCount: 11 });
    ledger.run(setChargeWaived, charges[11].id, true);

    expect((await readPacketTables(ledger))['Flat 1'].Totals).toEqual([
      ['2025', '12,000.00', '1,000.00', '11,000.00', '0.00', '0.00', '11,000.00'],
    ]);
  });

  test('name the part that is not rent', async () => {
    const { ledger, tenancyId } = await createOccupiedUnit();
    ledger.run(createOneOffCharge, tenancyId, {
      label: 'Late fee',
      amountDueMinor: 45_00,
      dueDate: '2025-03-05',
    });

    const { Totals } = (await readPacketTables(ledger))['Flat 1'];
    expect(Totals[1]).toEqual(['of which not rent', '45.00', '0.00', '', '', '']);
  });

  test('keep the arrears of other years on a separate line', async () => {
    const { ledger } = await createOccupiedUnit({ paidCount: 11 });

    expect((await readPacketTables(ledger, 2026))['Flat 1'].Totals).toEqual([
      ['2026', '0.00', '0.00', '0.00', '0.00', '0.00'],
      ['plus arrears of other years', '', '', '1,000.00', '', ''],
    ]);
  });
});

test('a refund is a negative row in the year of its own date', async () => {
  const { ledger, charges } = await createOccupiedUnit();
  ledger.run(recordRefund, charges[11].id, {
    amountMinor: 800_00,
    paidOn: '2026-01-10',
    method: 'cash',
    note: null,
  });

  expect((await readPacketTables(ledger, 2026))['Flat 1'].Payments).toEqual([
    ['10 Jan 2026', 'Priya Shah', 'Refund: December 2025', 'Cash', '−800.00'],
    ['Collected', '', '', '', '−800.00'],
  ]);
});

test.each([
  ['2025-12-31', undefined],
  ['2026-01-01', [['1 Jan 2025', 'Priya Shah', 'Scheme', '2,000.00']]],
])("a deposit settled on %s is listed at the year's end as %j", async (settledOn, expected) => {
  const { ledger, tenancyId } = await createOccupiedUnit();
  const depositId = ledger.run(saveDeposit, tenancyId, {
    amountMinor: 2000_00,
    receivedOn: '2025-01-01',
    heldAt: 'Scheme',
  });
  ledger.run(settleDeposit, depositId, { settledOn, applied: [] });

  expect((await readPacketTables(ledger))['Flat 1']['Deposits held at 31 Dec 2025']).toEqual(
    expected,
  );
});

test('quarters run from the start of the tax year and accumulate', async () => {
  const { ledger, unitId } = await createOccupiedUnit({ settings: UK_TAX_YEAR });
  ledger.addExpense({ unitIds: [unitId], date: '2025-07-05', amountMinor: 10_00 });
  ledger.addExpense({ unitIds: [unitId], date: '2025-07-06', amountMinor: 20_00 });

  expect((await readPacketTables(ledger))['All GBP units'].Quarters).toEqual([
    ['Q1: 6 Apr 2025 to 5 Jul 2025', '3,000.00', '10.00', '3,000.00', '10.00'],
    ['Q2: 6 Jul 2025 to 5 Oct 2025', '3,000.00', '20.00', '6,000.00', '30.00'],
    ['Q3: 6 Oct 2025 to 5 Jan 2026', '2,000.00', '0.00', '8,000.00', '30.00'],
    ['Q4: 6 Jan 2026 to 5 Apr 2026', '0.00', '0.00', '8,000.00', '30.00'],
  ]);
});

test.each([
  [2025, true],
  [2026, false],
])(
  'with records from March 2025, the %i packet mentions earlier rent: %s',
  async (startYear, expected) => {
    const ledger = await createTestLedger({ today: '2026-02-01' });
    ledger.addTenancy({
      leaseStart: '2021-03-15',
      history: {
        recordsFrom: '2025-03-01',
        paidUpTo: '2026-02-01',
        method: 'cash',
        owedFromBeforeMinor: null,
      },
    });

    const { html } = await renderPacket(ledger, startYear);
    expect(html.includes('earlier rent is not included')).toBe(expected);
  },
);

test.each([
  [2025, ['Empty flat', 'Sold flat']],
  [2026, ['Empty flat']],
])(
  'an archived unit appears only in a year with its data: %i lists %j',
  async (startYear, expected) => {
    const ledger = await createTestLedger({ today: '2026-02-01' });
    ledger.addUnit({ name: 'Empty flat' });
    const unitId = ledger.addUnit({ name: 'Sold flat' });
    ledger.addExpense({ unitIds: [unitId], date: '2025-01-15' });
    ledger.run(archiveUnit, unitId, {});

    const { Summary } = await readPacketTables(ledger, startYear);
    expect(Summary['Totals per unit'].map(([name]) => name)).toEqual([...expected, 'Grand total']);
  },
);

test('page one holds the summary of 20 units in five currencies, also on Letter paper', async () => {
  const ledger = await createTestLedger({ today: '2027-01-07' });
  ledger.run(generateLedger, { seed: 2, unitCount: 20, yearCount: 3 });

  const [firstPage] = (await renderPacket(ledger, 2026, US_REGION)).html.split('Page 2 of');
  expect(firstPage.match(/Grand total/g)).toHaveLength(5);
});

test('each chart has a text alternative in one currency', async () => {
  const { ledger, unitId } = await createOccupiedUnit({ paidCount: 1 });
  ledger.addExpense({ unitIds: [unitId] });

  const { html } = await renderPacket(ledger, 2025);
  expect(Array.from(html.matchAll(/aria-label="(.*?)"/g), ([, label]) => label)).toEqual([
    'Collected and expenses by month. January 2025: collected 1,000.00 GBP, expenses 250.00 GBP.',
    'Expenses by category. Repairs: 250.00 GBP.',
  ]);
});

test('the packet gives no tax advice', async () => {
  const { ledger, unitId } = await createOccupiedUnit();
  ledger.addExpense({ unitIds: [unitId] });

  const { html } = await renderPacket(ledger, 2025);
  expect(html).toContain(DISCLAIMER);
  expect(html).toContain('Net is collected minus expenses');
  expect(html).not.toMatch(/profit|deduct/i);
});
