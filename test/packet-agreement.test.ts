import * as fc from 'fast-check';

import { generateLedger } from '../dev/sample-data/generate-ledger';
import { renderPacketCsv } from '../src/documents/packet/packet-csv';
import { sumAmounts } from '../src/ledger/money/money';
import { RENT_FREQUENCIES } from '../src/ledger/records';
import { getRunningBalance } from '../src/ledger/reports/running-balance';
import { getPacket } from '../src/store/queries/packet';
import { listTaxYearsWithData } from '../src/store/queries/tax-years';
import { getLease, listUnitTenancies } from '../src/store/queries/tenancies';
import { getYearSummary } from '../src/store/queries/year-summary';
import { parseMinorUnits, readCsv, readTables, renderPacket } from './support/documents';
import { GERMAN_REGION, UK_REGION, US_REGION } from './support/regions';
import { createTestLedger } from './support/test-ledger';

const LEDGER_COUNT = 8;

const anyScenario = fc.record({
  seed: fc.nat(),
  unitCount: fc.integer({ min: 1, max: 4 }),
  region: fc.constantFrom(UK_REGION, US_REGION, GERMAN_REGION),
  taxYearStart: fc.constantFrom([1, 1], [4, 6], [7, 1], [8, 31]),
});

/** For each year with data, oldest first: the screen's query, the PDF's tables and the CSV's rows. */
async function exportAllYears({ seed, unitCount, region, taxYearStart: [month, day] }) {
  const settings = { taxYearStartMonth: month, taxYearStartDay: day };
  const ledger = await createTestLedger({ today: '2027-01-07', settings });
  ledger.run(generateLedger, { seed, unitCount, yearCount: 3, frequencies: RENT_FREQUENCIES });

  const taxYears = ledger.query(listTaxYearsWithData).reverse();
  return Promise.all(
    taxYears.map(async ({ startYear }) => ({
      ledger,
      screen: ledger.query(getYearSummary, startYear),
      pdf: readTables((await renderPacket(ledger, startYear, region)).html),
      csv: readCsv(renderPacketCsv(ledger.query(getPacket, startYear), region)),
    })),
  );
}

const sumColumn = (rows, column) => sumAmounts(rows, (row) => parseMinorUnits(row[column]));
const listDatedRows = (rows = [], column = 0) => rows.filter((row) => /\d{4}$/.test(row[column]));
const readLastAmounts = (row) => row.slice(-5).map(parseMinorUnits);
/** The waived column is absent from a table without waivers. */
const readTotals = (cells) =>
  (cells.length === 5 ? cells.toSpliced(1, 0, '0') : cells).map(parseMinorUnits);
const listTotals = (totals) => [
  totals.dueMinor,
  totals.waivedMinor,
  totals.collectedMinor,
  totals.arrearsMinor,
  totals.expensesMinor,
  totals.netMinor,
];

let yearsByLedger, years, unitYears, currencyYears;
beforeAll(async () => {
  const scenarios = await fc.sample(anyScenario, LEDGER_COUNT);
  yearsByLedger = await Promise.all(scenarios.map(exportAllYears));
  years = yearsByLedger.flat();
  unitYears = years.flatMap((year) => year.screen.units.map((entry) => ({ ...year, ...entry })));
  currencyYears = years.flatMap((year) =>
    year.screen.currencies.map((entry) => ({ ...year, ...entry })),
  );
}, 120_000);

test("the PDF prints each unit's totals as the screen has them", () => {
  for (const { pdf, unit, totals } of unitYears) {
    const summaryRow = pdf.Summary['Totals per unit'].find(([name]) => name === unit.name);
    expect(readTotals(summaryRow.slice(2))).toEqual(listTotals(totals));
    expect(readTotals(pdf[unit.name].Totals[0].slice(1))).toEqual(listTotals(totals));
  }
});

test("the PDF prints each currency's totals as the screen has them", () => {
  for (const { pdf, currency, totals } of currencyYears) {
    const row = pdf.Summary['Totals per unit'].find(
      ([label, code]) => label === 'Grand total' && code === currency,
    );
    expect(readTotals(row.slice(2))).toEqual(listTotals(totals));
  }
});

test("the rows of a unit's tables sum to its totals", () => {
  for (const { pdf, unit, totals } of unitYears) {
    const tables = pdf[unit.name];
    expect(sumColumn(listDatedRows(tables['Rent ledger'], 1), 2)).toBe(totals.dueMinor);
    expect(sumColumn(listDatedRows(tables.Payments), 4)).toBe(totals.collectedMinor);
    expect(sumColumn(listDatedRows(tables.Expenses), 3)).toBe(totals.expensesMinor);
  }
});

test("quarters and categories sum to their currency's totals", () => {
  for (const { pdf, currency, totals } of currencyYears) {
    const { Quarters, 'Expenses by category': categoryRows = [] } = pdf[`All ${currency} units`];
    expect(sumColumn(Quarters, 1)).toBe(totals.collectedMinor);
    expect(sumColumn(Quarters, 2)).toBe(totals.expensesMinor);
    expect(sumColumn(categoryRows.slice(0, -1), 1)).toBe(totals.expensesMinor);
  }
});

test("the CSV's rows sum to each unit's totals", () => {
  for (const { csv, unit, totals } of unitYears) {
    const rows = csv.filter((row) => row.Unit === unit.name && row.Currency === unit.currency);
    const paymentRows = rows.filter((row) => row.Type !== 'Expense');
    const expenseRows = rows.filter((row) => row.Type === 'Expense');
    expect(sumColumn(paymentRows, 'Amount')).toBe(totals.collectedMinor);
    expect(sumColumn(expenseRows, 'Amount')).toBe(totals.expensesMinor);
  }
});

test('the balance line adds up', () => {
  for (const { pdf, unit } of unitYears) {
    const [start, due, waived, collected, end] = readLastAmounts(pdf[unit.name].Balance[0]);
    expect(start + due - waived - collected).toBe(end);
  }
});

test("each year's balance at start is the previous year's balance at end", () => {
  for (const ledgerYears of yearsByLedger) {
    for (const { unit } of ledgerYears[0].screen.units) {
      const lines = ledgerYears.map(({ pdf }) => readLastAmounts(pdf[unit.name].Balance[0]));
      const endBalances = lines.map((line) => line.at(-1));
      expect(lines.map(([start]) => start)).toEqual([0, ...endBalances.slice(0, -1)]);
    }
  }
});

test("the balance at end equals the sum of the tenants' statements", () => {
  for (const { ledger, screen, pdf, unit } of unitYears) {
    const leases = ledger
      .query(listUnitTenancies, unit.id)
      .map(({ id }) => ledger.query(getLease, id));
    const expected = sumAmounts(
      leases,
      (lease) => getRunningBalance(lease, screen.taxYear).closingMinor,
    );
    expect(readLastAmounts(pdf[unit.name].Balance[0]).at(-1)).toBe(expected);
  }
});
