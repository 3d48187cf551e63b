import { createBillFields, createTestLedger } from '../../../test/support/test-ledger';
import {
  createExpenseAssignment,
  createTransaction,
  importTransactions,
  listStatuses,
  reviewTransactions,
} from '../../../test/support/test-statement';
import { catchUpLedger } from '../../store/commands/catch-up';
import { saveDeposit } from '../../store/commands/deposits';
import { setLeaseEnd } from '../../store/commands/lease-end';
import { createRepeatingBill } from '../../store/commands/repeating-expenses';
import { deleteUnit } from '../../store/commands/units';
import { listUnitExpenses } from '../../store/queries/expenses';
import { listTenancyPayments } from '../../store/queries/payments';
import { findDeposit } from '../../store/queries/tenancies';

const RENT = createTransaction('2025-01-02', 1000_00, 'PRIYA SHAH');
const PREMIUM = createTransaction('2025-02-26', -32_00, 'AVIVA');

let ledger;
let unitId;
let tenancyId;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-02-27' });
  unitId = ledger.addUnit();
  tenancyId = ledger.addTenancy({ unitId });
});

/** Assigns each line of money out as an expense, and accepts the other verdicts. */
function importWithExpenses(transactions, fields) {
  importTransactions(ledger, transactions, ({ line }) =>
    line.amountMinor < 0 ? createExpenseAssignment([unitId], fields) : undefined,
  );
}

function listExpenseAmounts() {
  return ledger
    .query(listUnitExpenses, unitId, 2025)
    .map(({ date, amountMinor }) => [date, amountMinor])
    .reverse();
}

test('a payment is dated by its line and pays the oldest charge first', () => {
  const [january, february] = ledger.listCharges(tenancyId);
  const transactions = [createTransaction('2025-02-03', 1500_00, 'PRIYA SHAH')];
  importTransactions(ledger, transactions, () => ({ type: 'rent', tenancyId }));

  const shared = { paidOn: '2025-02-03', method: 'bank_transfer' };
  expect(ledger.query(listTenancyPayments, tenancyId)).toMatchObject([
    { ...shared, chargeId: january.id, amountMinor: 1000_00 },
    { ...shared, chargeId: february.id, amountMinor: 500_00 },
  ]);
});

test('a payment beyond the whole schedule is credit on the last charge', () => {
  const transactions = [12_000_00, 50_00].map((amountMinor) => ({ ...RENT, amountMinor }));
  importTransactions(ledger, transactions, () => ({ type: 'rent', tenancyId }));
  expect(ledger.listCharges(tenancyId).at(-1).paidMinor).toBe(1050_00);
});

test('reviewing writes nothing', () => {
  const tables = ledger.dumpTables();
  reviewTransactions(ledger, [RENT]);
  expect(ledger.dumpTables()).toEqual(tables);
});

test('lines that are left out or only suggested are not stored', () => {
  const tables = ledger.dumpTables();
  importTransactions(ledger, [PREMIUM, { ...RENT, amountMinor: 400_00 }]);
  expect(ledger.dumpTables()).toEqual(tables);
});

test('one Undo takes back payments, expenses, links and what was learned', () => {
  ledger.addPayment(ledger.listCharges(tenancyId)[1]);
  const tables = ledger.dumpTables();
  importWithExpenses([RENT, { ...RENT, date: '2025-02-01' }, PREMIUM]);
  ledger.undoLastCommand();
  expect(ledger.dumpTables()).toEqual(tables);
});

test('the review names who has still not paid', () => {
  ledger.addTenancy({ tenantName: 'Tom Okafor' });
  const { unpaidTenancies } = reviewTransactions(ledger, [
    createTransaction('2025-02-01', 2000_00, 'PRIYA SHAH'),
    createTransaction('2025-02-01', 1000_00, 'TOM OKAFOR'),
  ]);
  expect(unpaidTenancies).toMatchObject([
    { tenancy: { tenantName: 'Tom Okafor' }, balanceMinor: 1000_00 },
  ]);
});

test('deleting a unit deletes its payers and payees', () => {
  importWithExpenses([RENT, PREMIUM]);
  ledger.run(deleteUnit, unitId);
  expect(ledger.dumpTables()).toMatchObject({ learned_payers: [], learned_payees: [] });
});

describe('a line assigned as a deposit', () => {
  const assignDeposit = () => ({ type: 'deposit', tenancyId });

  test("becomes the tenancy's deposit", () => {
    importTransactions(ledger, [RENT], assignDeposit);
    expect(ledger.query(findDeposit, tenancyId)).toMatchObject({
      amountMinor: 1000_00,
      receivedOn: RENT.date,
    });
  });

  test('is not offered again', () => {
    importTransactions(ledger, [RENT], assignDeposit);
    expect(listStatuses(ledger, [RENT])).toEqual(['imported']);
  });

  test('is refused as a second deposit, and then nothing is saved', () => {
    const tables = ledger.dumpTables();
    expect(() => importTransactions(ledger, [RENT, RENT], assignDeposit)).toThrow(
      'only one deposit',
    );
    expect(ledger.dumpTables()).toEqual(tables);
  });
});

describe('a mortgage payment', () => {
  const mortgage = createTransaction('2025-02-10', -700_00, 'HALIFAX');

  test('records only the interest part', () => {
    importWithExpenses([mortgage], { category: 'mortgage_interest', interestMinor: 280_00 });
    expect(listExpenseAmounts()).toEqual([['2025-02-10', 280_00]]);
  });

  test('is not offered again, although its record has another amount', () => {
    importWithExpenses([mortgage], { category: 'mortgage_interest', interestMinor: 280_00 });
    expect(listStatuses(ledger, [{ ...mortgage, description: 'DD HALIFAX PLC' }])).toEqual([
      'imported',
    ]);
  });

  test('records nothing without the interest part', () => {
    importWithExpenses([mortgage], { category: 'mortgage_interest' });
    expect(listExpenseAmounts()).toEqual([]);
  });
});

describe('an expense that also repeats', () => {
  function addMonthlyPremium(date, amountMinor = 30_00) {
    const fields = createBillFields({
      unitIds: [unitId],
      category: 'insurance',
      date,
      amountMinor,
    });
    ledger.run(createRepeatingBill, fields, 'monthly');
  }

  function advanceTo(date) {
    ledger.setToday(date);
    ledger.run(catchUpLedger);
  }

  test('replaces a generated occurrence', () => {
    addMonthlyPremium('2025-01-20');
    importWithExpenses([PREMIUM]);
    expect(listExpenseAmounts()).toEqual([
      ['2025-01-20', 30_00],
      ['2025-02-26', 32_00],
    ]);
  });

  test('replaces an occurrence that is still to come', () => {
    addMonthlyPremium('2025-03-01');
    importWithExpenses([PREMIUM]);
    advanceTo('2025-04-01');
    expect(listExpenseAmounts()).toEqual([
      ['2025-02-26', 32_00],
      ['2025-04-01', 30_00],
    ]);
  });

  test('replaces the occurrence that is closest in amount', () => {
    addMonthlyPremium('2025-02-20');
    addMonthlyPremium('2025-02-25', 200_00);
    importWithExpenses([PREMIUM]);
    expect(listExpenseAmounts()).toEqual([
      ['2025-02-25', 200_00],
      ['2025-02-26', 32_00],
    ]);
  });

  test('leaves an occurrence that another line is linked to', () => {
    addMonthlyPremium('2025-02-20');
    importTransactions(
      ledger,
      [createTransaction('2025-02-21', -30_00, 'AXA'), PREMIUM],
      ({ verdict }) =>
        verdict.status === 'recorded' ? undefined : createExpenseAssignment([unitId]),
    );
    expect(listExpenseAmounts()).toEqual([
      ['2025-02-20', 30_00],
      ['2025-02-26', 32_00],
    ]);
  });

  test('stays a separate bill in later months once the user has said so', () => {
    addMonthlyPremium('2025-02-20');
    importWithExpenses([PREMIUM], { replacesOccurrence: false });
    advanceTo('2025-03-27');
    importTransactions(ledger, [{ ...PREMIUM, date: '2025-03-26' }]);
    expect(listExpenseAmounts().map(([, amountMinor]) => amountMinor)).toEqual([
      30_00, 32_00, 30_00, 32_00,
    ]);
  });
});

test('a line that fits the deposit of a tenancy without charges does not stop the import', () => {
  const history = {
    recordsFrom: '2025-02-01',
    paidUpTo: '2025-01-31',
    method: 'cash',
    owedFromBeforeMinor: null,
  };
  const unchargedId = ledger.addTenancy({ tenantName: 'Tom Okafor', history });
  ledger.run(setLeaseEnd, unchargedId, { leaseEnd: '2025-01-31' });
  ledger.run(saveDeposit, unchargedId, {
    amountMinor: 750_00,
    receivedOn: '2025-01-02',
    heldAt: null,
  });

  importTransactions(ledger, [RENT, createTransaction('2025-01-02', 750_00, 'TRANSFER')]);

  expect(ledger.query(listTenancyPayments, tenancyId)).toHaveLength(1);
});
