import { getTableColumns } from 'drizzle-orm';

import { createTestLedger } from '../../test/support/test-ledger';
import { setChargeWaived } from './commands/charges';
import { prepareSelect } from './prepare-select';
import { chargePaidSum } from './queries/sql-fragments';
import { charges } from './schema';

test('decodes booleans, nulls and expressions as drizzle does', async () => {
  const ledger = await createTestLedger();
  const [firstCharge, secondCharge] = ledger.listCharges(ledger.addTenancy());
  ledger.addPayment(firstCharge);
  ledger.run(setChargeWaived, secondCharge.id, true);
  const fields = { ...getTableColumns(charges), paidMinor: chargePaidSum };

  const selectCharges = prepareSelect(fields, (select) => select.from(charges));

  const expected = ledger.store.db.select(fields).from(charges).all();
  expect(selectCharges(ledger.store)).toStrictEqual(expected);
});
