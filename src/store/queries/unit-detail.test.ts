import { createTestLedger } from '../../../test/support/test-ledger';
import { changeRent } from '../commands/rent-change';
import { findUnitDetail } from './unit-detail';

async function getDetail({ today, leaseStart }) {
  const ledger = await createTestLedger({ today });
  const unitId = ledger.addUnit();
  ledger.addTenancy({ unitId, leaseStart });
  return ledger.query(findUnitDetail, unitId, 2025);
}

test('the ledger is newest first, with the charges after the next one folded', async () => {
  const { ledger } = await getDetail({ today: '2025-02-10', leaseStart: '2025-01-01' });

  expect(ledger.visible.map((row) => row.name)).toEqual([
    'March 2025',
    'February 2025',
    'January 2025',
  ]);
  expect(ledger.later).toHaveLength(9);
});

test("other years' arrears are stated apart from the selected year's", async () => {
  const detail = await getDetail({ today: '2025-01-10', leaseStart: '2024-11-01' });

  expect(detail).toMatchObject({
    totals: { arrearsMinor: 1000_00 },
    otherYearsArrearsMinor: 2000_00,
  });
});

test('the current rent ignores a change that is still to come', async () => {
  const ledger = await createTestLedger({ today: '2025-03-10' });
  const unitId = ledger.addUnit();
  const change = {
    rentMinor: 1050_00,
    fromDate: '2025-12-01',
    selectedPeriodStarts: ['2025-12-01'],
  };

  ledger.run(changeRent, ledger.addTenancy({ unitId }), change);

  expect(ledger.query(findUnitDetail, unitId, 2025).tenancies[0].currentRentMinor).toBe(1000_00);
});

test('the occupant of an empty unit is the tenant to come, at their own rent', async () => {
  const ledger = await createTestLedger({ today: '2025-02-10' });
  const unitId = ledger.addUnit();
  ledger.addTenancy({ unitId, leaseStart: '2025-03-14', rentMinor: 1150_00 });

  const { occupants } = ledger.query(findUnitDetail, unitId, 2025);

  expect(occupants).toMatchObject([{ currentRentMinor: 1150_00 }]);
});
