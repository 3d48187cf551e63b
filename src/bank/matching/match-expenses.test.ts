import { createTestLedger } from '../../../test/support/test-ledger';
import {
  createExpenseAssignment,
  createTransaction,
  getVerdict,
  importTransactions,
} from '../../../test/support/test-statement';
import { archiveUnit } from '../../store/commands/units';

let ledger;
let unitId;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-03-31' });
  unitId = ledger.addUnit();
});

function confirmExpense(
  description,
  amountMinor,
  assignment = createExpenseAssignment([unitId]),
  date = '2025-01-05',
) {
  importTransactions(ledger, [createTransaction(date, amountMinor, description)], () => assignment);
}

test('a confirmed payee is ticked at the same amount', () => {
  confirmExpense('DD AVIVA 05JAN25', -30_00);
  expect(getVerdict(ledger, '2025-02-05', -30_00, 'DD AVIVA 05FEB25')).toMatchObject({
    status: 'ticked',
    assignment: { type: 'expense', unitIds: [unitId], category: 'insurance' },
  });
});

test('a confirmed payee is suggested at another amount', () => {
  confirmExpense('AVIVA', -30_00);
  expect(getVerdict(ledger, '2025-02-05', -32_00, 'AVIVA').status).toBe('suggested');
});

test('the latest confirmed amount is the one that is ticked', () => {
  confirmExpense('AVIVA', -32_00, createExpenseAssignment([unitId]), '2025-02-05');
  confirmExpense('AVIVA', -30_00);
  expect(getVerdict(ledger, '2025-03-05', -32_00, 'AVIVA').status).toBe('ticked');
});

test('mortgage interest is never ticked, and its interest part is not carried over', () => {
  const fields = { category: 'mortgage_interest', interestMinor: 280_00 };
  confirmExpense('HALIFAX MORTGAGE', -700_00, createExpenseAssignment([unitId], fields));
  expect(getVerdict(ledger, '2025-02-05', -700_00, 'HALIFAX MORTGAGE')).toMatchObject({
    status: 'suggested',
    assignment: { category: 'mortgage_interest', interestMinor: null },
  });
});

test('a shared bill is offered for the same units', () => {
  const unitIds = [unitId, ledger.addUnit()];
  confirmExpense('AVIVA', -30_00, createExpenseAssignment(unitIds));
  expect(getVerdict(ledger, '2025-02-05', -30_00, 'AVIVA').assignment.unitIds).toEqual(unitIds);
});

describe('a payee with a bill for each of two units', () => {
  test.each([
    ['its amount', 'AVIVA', -45_00],
    ['its policy number', 'AVIVA 55120', -30_00],
  ])('is told apart by %s', (_, description, amountMinor) => {
    const unitIds = [ledger.addUnit()];
    confirmExpense(description, amountMinor, createExpenseAssignment(unitIds));
    confirmExpense('AVIVA 77410', -30_00, createExpenseAssignment([unitId]), '2025-01-06');
    expect(getVerdict(ledger, '2025-02-05', amountMinor, description)).toMatchObject({
      status: 'ticked',
      assignment: { unitIds },
    });
  });

  test('is not ticked where nothing tells the bills apart', () => {
    confirmExpense('AVIVA', -30_00);
    confirmExpense('AVIVA', -30_00, createExpenseAssignment([ledger.addUnit()]), '2025-01-06');
    expect(getVerdict(ledger, '2025-02-05', -30_00, 'AVIVA').status).toBe('suggested');
  });
});

test.each([
  ['money out to an unknown payee', -30_00, 'TESCO'],
  ['money in from a confirmed payee', 30_00, 'AVIVA'],
])('%s is left out', (_, amountMinor, description) => {
  confirmExpense('AVIVA', -30_00);
  expect(getVerdict(ledger, '2025-02-05', amountMinor, description).status).toBe('unmatched');
});

test("an archived unit's payee is left out", () => {
  confirmExpense('AVIVA', -30_00);
  ledger.run(archiveUnit, unitId, []);
  expect(getVerdict(ledger, '2025-02-05', -30_00, 'AVIVA').status).toBe('unmatched');
});
