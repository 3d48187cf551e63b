import { createTestServices } from '../../../dev/node/test-services';
import { readTables } from '../../../test/support/documents';
import { createTestLedger } from '../../../test/support/test-ledger';
import { setChargeWaived } from '../../store/commands/charges';
import { setPaymentBounced } from '../../store/commands/payments';
import { shareReceipt, shareReminder, shareStatement } from './share-tenant-documents';

let ledger, recorded, context, tenancyId, charges;
beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-03-15' });
  tenancyId = ledger.addTenancy({ tenantName: 'Zoë Shah' });
  charges = ledger.listCharges(tenancyId);
  context = { services: createTestServices(), store: ledger.store };
  recorded = context.services.recorded;
});

const readPrintedTable = (title) => readTables(recorded.printJobs[0].html)[''][title];

describe('a statement', () => {
  test('runs from the balance before the span to the balance at its end', async () => {
    ledger.addPayment(charges[0], { amountMinor: 400_00, paidOn: '2025-02-10' });
    ledger.run(setChargeWaived, charges[2].id, true);
    await shareStatement(context, tenancyId, { start: '2025-02-01', end: '2025-03-15' });

    expect(readPrintedTable('Charges and payments')).toEqual([
      ['1 Feb 2025', 'Balance at start', '', '', '1,000.00'],
      ['1 Feb 2025', 'February 2025', '1,000.00', '', '2,000.00'],
      ['10 Feb 2025', 'Payment, bank transfer', '', '400.00', '1,600.00'],
      ['1 Mar 2025', 'March 2025', '1,000.00', '', '2,600.00'],
      ['1 Mar 2025', 'Waived: March 2025', '−1,000.00', '', '1,600.00'],
      ['15 Mar 2025', 'Balance at end', '1,000.00', '400.00', '1,600.00'],
    ]);
  });

  test('that ends in the future names the part not yet due', async () => {
    await shareStatement(context, tenancyId, { start: '2025-01-01', end: '2025-05-31' });

    expect(readPrintedTable('Charges and payments').at(-1)).toEqual([
      '',
      'of which not yet due',
      '',
      '',
      '2,000.00',
    ]);
  });

  test('that reaches back before the records says so', async () => {
    const history = {
      recordsFrom: '2025-01-01',
      paidUpTo: '2025-03-15',
      method: 'cash',
      owedFromBeforeMinor: null,
    };
    const olderTenancyId = ledger.addTenancy({ leaseStart: '2021-03-15', history });
    await shareStatement(context, olderTenancyId, { start: '2024-12-31', end: '2025-03-15' });

    expect(recorded.printJobs[0].html).toContain(
      'Records begin on 1 Jan 2025; earlier rent is not included.',
    );
  });
});

describe('a receipt', () => {
  test('is named by tenant and date', async () => {
    await shareReceipt(context, ledger.addPayment(charges[0]));

    expect(recorded.sharedPaths).toEqual(['temporary/receipt-zoë-shah-20250101.pdf']);
  });

  test('lists each charge that a spread payment went to', async () => {
    await shareReceipt(
      context,
      ledger.addPayment(charges[0], { amountMinor: 1500_00, excess: 'spread' }),
    );

    expect(readPrintedTable('What it was for')).toEqual([
      ['January 2025', '1 Jan 2025', '1,000.00', '1,000.00', '0.00'],
      ['February 2025', '1 Feb 2025', '1,000.00', '500.00', '500.00'],
      ['Total', '', '', '1,500.00', ''],
    ]);
  });

  test("omits the landlord's note", async () => {
    await shareReceipt(context, ledger.addPayment(charges[0], { note: 'Late again' }));

    expect(recorded.printJobs[0].html).not.toContain('Late again');
  });

  test('is refused for a bounced payment', async () => {
    const receiptId = ledger.addPayment(charges[0]);
    ledger.run(setPaymentBounced, receiptId, true);

    await expect(shareReceipt(context, receiptId)).rejects.toThrow(
      'A bounced payment has no receipt.',
    );
  });
});

test('a reminder gives the amount and date of each overdue charge, and their total', async () => {
  ledger.addPayment(charges[0]);
  ledger.addPayment(charges[1], { amountMinor: 400_00 });
  await shareReminder(context, tenancyId);

  expect(recorded.sharedTexts[0]).toContain(
    'my records show £1,600.00 still to pay for Flat 1:\n\n' +
      '• Rent, February 2025: £600.00 left of £1,000.00, due 1 Feb 2025\n' +
      '• Rent, March 2025: £1,000.00, due 1 Mar 2025\n\n',
  );
});

test('a reminder names the credit that its total leaves out', async () => {
  ledger.addPayment(charges[0], { amountMinor: 1050_00 });
  await shareReminder(context, tenancyId);

  expect(recorded.sharedTexts[0]).toContain('You also have a credit of £50.00');
});
