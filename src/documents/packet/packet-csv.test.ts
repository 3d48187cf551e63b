import { readCsv } from '../../../test/support/documents';
import { GERMAN_REGION, UK_REGION } from '../../../test/support/regions';
import { createTestLedger } from '../../../test/support/test-ledger';
import { setPaymentBounced } from '../../store/commands/payments';
import { recordRefund } from '../../store/commands/refunds';
import { getPacket } from '../../store/queries/packet';
import { renderPacketCsv } from './packet-csv';

let ledger, unitId, charge;
beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-06-01' });
  unitId = ledger.addUnit({ name: 'Café flat' });
  [charge] = ledger.listCharges(ledger.addTenancy({ unitId }));
});

const renderCsv = (region = UK_REGION) => renderPacketCsv(ledger.query(getPacket, 2025), region);

test('payments and expenses are listed by date after a byte order mark', () => {
  ledger.addPayment(charge, { paidOn: '2025-01-20' });
  ledger.addExpense({ unitIds: [unitId], note: 'Tap, "hot"' });

  expect(renderCsv()).toBe(
    '\ufeffDate,Unit,Tenant,Type,Category,Amount,Currency,Method,Note\r\n' +
      '2025-01-15,Café flat,,Expense,Repairs,250.00,GBP,,"Tap, ""hot"""\r\n' +
      '2025-01-20,Café flat,Priya Shah,Payment,Rent,1000.00,GBP,Bank transfer,\r\n',
  );
});

test('a decimal-comma region gets semicolons', () => {
  ledger.addExpense({ unitIds: [unitId], amountMinor: 1250_50 });
  expect(renderCsv(GERMAN_REGION)).toContain(';Expense;Repairs;1250,50;GBP;');
});

test.each([
  [UK_REGION, ',Refund,Rent,-250.00,'],
  [GERMAN_REGION, ';Refund;Rent;-250,00;'],
])('a refund is a plain negative number in %j', (region, expected) => {
  ledger.addPayment(charge);
  ledger.run(recordRefund, charge.id, {
    amountMinor: 250_00,
    paidOn: '2025-02-01',
    method: 'cash',
    note: null,
  });
  expect(renderCsv(region)).toContain(expected);
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '=1\n+2', '-1.00\n+2', ' =1', '\t1'])(
  'the note %j is marked as text',
  (note) => {
    ledger.addExpense({ unitIds: [unitId], note });
    expect(readCsv(renderCsv())[0].Note).toBe(`'${note}`);
  },
);

test('a payment spread over several rents is one row', () => {
  ledger.addPayment(charge, { amountMinor: 3000_00, excess: 'spread' });
  expect(readCsv(renderCsv()).map((row) => row.Amount)).toEqual(['3000.00']);
});

test('a bounced payment has no row', () => {
  ledger.run(setPaymentBounced, ledger.addPayment(charge), true);
  expect(readCsv(renderCsv())).toEqual([]);
});
