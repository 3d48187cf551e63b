import { createTestLedger } from '../../test/support/test-ledger';
import { findChangeDates, recordBackup } from './change-dates';
import { catchUpLedger } from './commands/catch-up';
import { findOverdueChangeDate } from './queries/backup-reminder';
import { packetExports } from './schema';

const BACKUP_TIME = '2025-01-01T18:00:00.000Z';

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-01-01' });
});

test('a command that writes nothing is not a change', () => {
  ledger.run(catchUpLedger);
  expect(findChangeDates(ledger.store)).toBeUndefined();
});

test('a write to a local table is not a change', () => {
  ledger.run(({ rows, now }) =>
    rows.insert(packetExports, {
      id: 'export',
      taxYearLabel: '2024',
      rangeStart: '2024-01-01',
      rangeEnd: '2024-12-31',
      createdAt: now,
      fileUri: 'packet.pdf',
    }),
  );
  expect(findChangeDates(ledger.store)).toBeUndefined();
});

test('a later change moves only the latest date', () => {
  ledger.addUnit();
  ledger.setToday('2025-01-10');
  ledger.addUnit();
  expect(findChangeDates(ledger.store)).toMatchObject({
    firstSinceBackup: '2025-01-01',
    latest: '2025-01-10',
  });
});

test('a change after a backup on the same day is recorded', () => {
  ledger.addUnit();
  recordBackup(ledger.store, BACKUP_TIME);
  ledger.addUnit();
  expect(findChangeDates(ledger.store).firstSinceBackup).toBe('2025-01-01');
});

test.each([
  ['2025-01-30', null],
  ['2025-01-31', '2025-01-01'],
])('on %s, the overdue change date is %s', (today, expected) => {
  ledger.addUnit();
  ledger.setToday(today);
  expect(ledger.query(findOverdueChangeDate)).toBe(expected);
});

test('an old backup needs no reminder while nothing has changed', () => {
  ledger.addUnit();
  recordBackup(ledger.store, BACKUP_TIME);
  ledger.setToday('2026-01-01');
  expect(ledger.query(findOverdueChangeDate)).toBeNull();
});
