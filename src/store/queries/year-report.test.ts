import * as fc from 'fast-check';

import { generateLedger } from '../../../dev/sample-data/generate-ledger';
import { createTestLedger, UK_TAX_YEAR } from '../../../test/support/test-ledger';
import { ALL_DATES } from '../../ledger/dates/dates';
import { RENT_FREQUENCIES } from '../../ledger/records';
import { sumTotals } from '../../ledger/reports/totals';
import { createOneOffCharge, setChargeWaived } from '../commands/charges';
import { archiveUnit } from '../commands/units';
import { listTaxYearsWithData } from './tax-years';
import { getTotalsByUnit } from './totals';
import { getYearReport } from './year-report';

test('a waived charge counts in due but not in arrears', async () => {
  const ledger = await createTestLedger({ today: '2026-01-10' });
  const [waivedCharge, ...paidCharges] = ledger.listCharges(ledger.addTenancy());

  for (const charge of paidCharges) ledger.addPayment(charge);
  ledger.run(setChargeWaived, waivedCharge.id, true);

  expect(ledger.getYearTotals(2025)).toMatchObject({
    dueMinor: 12000_00,
    waivedMinor: 1000_00,
    collectedMinor: 11000_00,
    arrearsMinor: 0,
  });
});

test('only the unpaid part of a charge counts as waived', async () => {
  const ledger = await createTestLedger();
  const [charge] = ledger.listCharges(ledger.addTenancy());

  ledger.addPayment(charge, { amountMinor: 400_00 });
  ledger.run(setChargeWaived, charge.id, true);

  expect(ledger.getYearTotals(2025).waivedMinor).toBe(600_00);
});

test('a payment is collected in the year it was made, whenever its charge was due', async () => {
  const ledger = await createTestLedger();
  const [january] = ledger.listCharges(ledger.addTenancy());

  ledger.addPayment(january, { paidOn: '2024-12-30' });

  expect(ledger.getYearTotals(2024)).toMatchObject({ dueMinor: 0, collectedMinor: 1000_00 });
});

test('a one-off charge counts in due and arrears, and is stated as not rent', async () => {
  const ledger = await createTestLedger({ today: '2025-01-20' });

  ledger.run(createOneOffCharge, ledger.addTenancy(), {
    label: 'Late fee',
    amountDueMinor: 25_00,
    dueDate: '2025-01-10',
  });

  expect(ledger.getYearTotals(2025)).toMatchObject({
    dueMinor: 12025_00,
    dueNotRentMinor: 25_00,
    arrearsMinor: 1025_00,
  });
});

test('a report holds every active unit, and an archived one only in years with its data', async () => {
  const ledger = await createTestLedger();
  ledger.addUnit({ name: 'Empty' });
  const soldId = ledger.addUnit({ name: 'Sold' });
  ledger.addExpense({ unitIds: [soldId], date: '2024-06-01' });
  ledger.run(archiveUnit, soldId, {});

  const listUnitNames = (year) =>
    ledger.query(getYearReport, year).units.map(({ unit }) => unit.name);

  expect([listUnitNames(2024), listUnitNames(2025)]).toEqual([['Empty', 'Sold'], ['Empty']]);
});

test('a year has data when a due date, a payment or an expense falls in it', async () => {
  const ledger = await createTestLedger();
  const unitId = ledger.addUnit();
  ledger.addPayment(ledger.listCharges(ledger.addTenancy({ unitId }))[0], { paidOn: '2027-01-01' });
  ledger.addExpense({ unitIds: [unitId], date: '2021-12-31' });

  expect(ledger.query(listTaxYearsWithData).map((year) => year.label)).toEqual([
    '2027',
    '2025',
    '2021',
  ]);
});

test("a unit's yearly totals add up to its all-time totals", async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1 }), async (seed) => {
      const ledger = await createTestLedger({ today: '2027-01-07', settings: UK_TAX_YEAR });
      ledger.run(generateLedger, {
        seed,
        unitCount: 1,
        yearCount: 3,
        frequencies: RENT_FREQUENCIES,
      });

      const yearlyTotals = ledger
        .query(listTaxYearsWithData)
        .map((year) => ledger.getYearTotals(year.startYear));

      expect([sumTotals(yearlyTotals)]).toEqual([
        ...ledger.query(getTotalsByUnit, ALL_DATES).values(),
      ]);
    }),
    { numRuns: 15 },
  );
});
