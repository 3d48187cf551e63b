import { generateStatements } from '../../../dev/sample-data/generate-statements';
import { createTestLedger } from '../../../test/support/test-ledger';
import { importTransactions, listStatuses } from '../../../test/support/test-statement';
import { sumAmounts } from '../../ledger/money/money';

const SEEDS = [1, 2, 3, 4, 5];

/** Imports each month as a user would who corrects every line, and returns what was offered. */
async function importYear(seed) {
  const { tenants, statements } = generateStatements({ seed, start: '2025-01-01', monthCount: 12 });
  const ledger = await createTestLedger({ today: '2025-12-31' });
  const tenancyIds = tenants.map((tenant) => ledger.addTenancy(tenant));

  const outcomes = statements.flatMap((transactions, monthIndex) => {
    const findTenantIndex = (line) =>
      transactions.find(({ description }) => description === line.description).tenantIndex;
    const review = importTransactions(ledger, transactions, ({ line }) => {
      const tenancyId = tenancyIds[findTenantIndex(line)];
      return tenancyId === undefined ? null : { type: 'rent', tenancyId };
    });
    return review.lines.map(({ line, verdict, assignment }) => ({
      monthIndex,
      description: line.description,
      isFullRent: line.amountMinor === tenants[findTenantIndex(line)]?.rentMinor,
      isTicked: verdict.status === 'ticked',
      isRight: verdict.assignment?.tenancyId === assignment?.tenancyId,
    }));
  });
  return { ledger, tenancyIds, transactions: statements.flat(), outcomes };
}

describe.each(SEEDS)('a generated year for 20 tenancies, seed %i', (seed) => {
  let year;

  beforeAll(async () => {
    year = await importYear(seed);
  });

  test('no ticked line is wrong', () => {
    expect(year.outcomes.filter(({ isTicked, isRight }) => isTicked && !isRight)).toEqual([]);
  });

  test('from the second month, at least 95% of full rents are ticked', () => {
    const fullRents = year.outcomes.filter(
      ({ monthIndex, isFullRent }) => monthIndex > 0 && isFullRent,
    );
    const tickedCount = fullRents.filter(({ isTicked }) => isTicked).length;
    expect(tickedCount / fullRents.length).toBeGreaterThanOrEqual(0.95);
  });

  test('the ledger holds exactly the rent that was paid', () => {
    const charges = year.tenancyIds.flatMap((tenancyId) => year.ledger.listCharges(tenancyId));
    const rents = year.transactions.filter(({ tenantIndex }) => tenantIndex !== null);
    expect(sumAmounts(charges, (charge) => charge.paidMinor)).toBe(
      sumAmounts(rents, (rent) => rent.amountMinor),
    );
  });

  test('the whole year in another wording is already imported', () => {
    const rents = year.transactions
      .filter(({ tenantIndex }) => tenantIndex !== null)
      .map((rent) => ({ ...rent, description: `BGC ${rent.description.replace(/ REF.*/, '')}` }));
    expect(new Set(listStatuses(year.ledger, rents))).toEqual(new Set(['imported']));
  });
});
