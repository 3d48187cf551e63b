import { getDashboard } from '../../src/store/queries/dashboard';
import { listActiveUnits } from '../../src/store/queries/units';
import { getYearReport } from '../../src/store/queries/year-report';
import { createTestLedger } from '../../test/support/test-ledger';
import { seedDemoLedger } from './demo-ledger';
import { generateLedger } from './generate-ledger';

async function createGeneratedLedger(shape) {
  const ledger = await createTestLedger({ today: '2027-01-07' });
  ledger.run(generateLedger, shape);
  return ledger;
}

test.each(['2027-01-07', '2028-02-29', '2030-12-31'])(
  'the demo ledger has the same arrears on %s',
  async (today) => {
    const ledger = await createTestLedger({ today });

    ledger.run(seedDemoLedger);

    expect(ledger.query(getDashboard, 2026).arrears).toEqual([
      { currency: 'GBP', amountMinor: 1800_00 },
      { currency: 'EUR', amountMinor: 950_00 },
    ]);
  },
);

test('a seed determines the figures of a generated ledger', async () => {
  const shape = { seed: 7, unitCount: 3, yearCount: 2 };
  const first = await createGeneratedLedger(shape);
  const second = await createGeneratedLedger(shape);

  expect(second.query(getYearReport, 2026).currencies).toEqual(
    first.query(getYearReport, 2026).currencies,
  );
});

test('generated units beyond the limit are archived', async () => {
  const ledger = await createGeneratedLedger({ seed: 1, unitCount: 22, yearCount: 1 });

  expect(ledger.query(listActiveUnits)).toHaveLength(20);
});
