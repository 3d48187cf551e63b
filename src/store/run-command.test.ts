import { seedDemoLedger } from '../../dev/sample-data/demo-ledger';
import { createTestLedger } from '../../test/support/test-ledger';
import { setLeaseEnd } from './commands/lease-end';

test('a command that throws writes nothing', async () => {
  const ledger = await createTestLedger();
  const tablesBefore = ledger.dumpTables();
  const failAfterWriting = (context) => {
    seedDemoLedger(context);
    throw new Error('late failure');
  };

  expect(() => ledger.run(failAfterWriting)).toThrow('late failure');
  expect(ledger.dumpTables()).toEqual(tablesBefore);
});

test('a full database is reported as such, not as a failed rollback', async () => {
  const ledger = await createTestLedger();
  ledger.store.connection.execSync('PRAGMA max_page_count = 1');

  expect(() => ledger.run(seedDemoLedger)).toThrow('database or disk is full');
});

test('undo reverts inserts, updates and deletes together', async () => {
  const ledger = await createTestLedger();
  const tenancyId = ledger.addTenancy();
  const tablesBefore = ledger.dumpTables();
  const closingCharge = { dueDate: '2025-03-01', amountDueMinor: 10_00 };
  ledger.run(setLeaseEnd, tenancyId, { leaseEnd: '2025-03-10', closingCharge });

  ledger.undoLastCommand();

  expect(ledger.dumpTables()).toEqual(tablesBefore);
});
