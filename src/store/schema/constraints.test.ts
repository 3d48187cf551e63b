import { seedDemoLedger } from '../../../dev/sample-data/demo-ledger';
import { createTestLedger } from '../../../test/support/test-ledger';

let ledger;
beforeAll(async () => {
  ledger = await createTestLedger();
  ledger.run(seedDemoLedger);
});

test.each([
  ['units', "name = ''"],
  ['units', "currency = 'JPY'"],
  ['units', 'due_day = 29'],
  ['units', 'archived = 2'],
  ['tenancies', "lease_end = '1990-01-01', status = 'ended'"],
  ['tenancies', "status = 'ended'"],
  ['charges', "due_date = '2025-02-30'"],
  ['charges', "due_date = 'soon'"],
  ['charges', 'amount_due_minor = -1'],
  ['charges', "period_start = '2025-01-01'"],
  ['charges', 'unit_id = (SELECT min(id) FROM units)'],
  ['charges', "kind = 'one_off'"],
  ['payments', 'amount_minor = 0'],
  ['payments', 'amount_minor = 12.5'],
  ['payments', "charge_id = 'missing'"],
  ['payments', "kind = 'refund', bounced = 1"],
  ['deposits', "settled_on = '1990-01-01'"],
  ['expenses', 'amount_minor = 1000000000'],
  ['expenses', "category = 'holiday'"],
  ['settings', 'tax_year_start_month = 2, tax_year_start_day = 29'],
  ['settings', 'grace_days = 16'],
])('the database refuses %s with %s', (table, assignment) => {
  expect(() => ledger.store.connection.execSync(`UPDATE ${table} SET ${assignment}`)).toThrow(
    'constraint failed',
  );
});
