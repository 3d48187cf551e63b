import * as fc from 'fast-check';

import { createTestLedger } from '../../../test/support/test-ledger';
import {
  createTransaction,
  getVerdict,
  importTransactions,
  listStatuses,
} from '../../../test/support/test-statement';
import { deletePayer } from '../../store/commands/learned';
import { listLearnedPayers } from '../../store/queries/learned';

let ledger;
let tenancyId;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-03-31' });
  tenancyId = ledger.addTenancy({ tenantName: 'John Smith' });
});

function confirmRent(description, payingTenancyId = tenancyId, fields = {}) {
  const transaction = createTransaction('2025-01-01', 1000_00, description, fields);
  importTransactions(ledger, [transaction], () => ({ type: 'rent', tenancyId: payingTenancyId }));
}

/** The tenancy for which March's rent is ticked, or null. */
function findTickedTenancyId(description, fields) {
  const verdict = getVerdict(ledger, '2025-03-01', 1000_00, description, fields);
  return verdict.status === 'ticked' ? verdict.assignment.tenancyId : null;
}

test.each([
  ['FP 01/01/25 HELEN CARTER 77AC01', 'FP 01/03/25 HELEN CARTER 90BD44'],
  ['H CARTER JANUARY RENT', 'MRS H CARTER RENT FOR MARCH AND PARKING'],
  ['Jobcenter Miete Januar 2025', 'Jobcenter Miete März 2025'],
  ['ROBERT SMITH', 'SMITH ROBERT'],
])('a payer confirmed as "%s" is ticked as "%s"', (confirmed, description) => {
  confirmRent(confirmed);
  expect(findTickedTenancyId(description)).toBe(tenancyId);
});

test.each([
  ['H CARTER', 'J CARTER'],
  ['CARTER', 'JAMES CARTER'],
  ['CASH DEPOSIT 0101', 'CASH DEPOSIT 0103'],
  ['TELLER DEPOSIT', 'TELLER DEPOSIT'],
  ['CITY HOUSING NORTH', 'CITY HOUSING SOUTH'],
])('a payer confirmed as "%s" is not ticked as "%s"', (confirmed, description) => {
  confirmRent(confirmed);
  expect(findTickedTenancyId(description)).toBeNull();
});

test('a payer in a field of its own is known whatever the memo says', () => {
  const fields = { counterparty: 'Helen Carter' };
  confirmRent('Helen Carter happy new year', tenancyId, fields);
  expect(findTickedTenancyId('Helen Carter sorry', fields)).toBe(tenancyId);
});

test('a reference of letters alone is dropped once it has changed', () => {
  confirmRent('HELEN CARTER XKQPT');
  confirmRent('HELEN CARTER BWNZA', tenancyId, { date: '2025-02-01' });
  expect(ledger.query(listLearnedPayers)).toMatchObject([{ nameWords: 'helen carter' }]);
});

test('a removed payer is unknown again', () => {
  confirmRent('HELEN CARTER');
  ledger.run(deletePayer, ledger.query(listLearnedPayers)[0].id);
  expect(findTickedTenancyId('HELEN CARTER')).toBeNull();
});

test("a confirmed payer's rent is not taken for another tenant's cash payment", () => {
  confirmRent('HELEN CARTER');
  ledger.addPayment(ledger.listCharges(ledger.addTenancy())[2], { method: 'cash' });
  expect(findTickedTenancyId('HELEN CARTER')).toBe(tenancyId);
});

describe('a housing office that pays for two tenants', () => {
  let otherTenancyId;

  beforeEach(() => {
    otherTenancyId = ledger.addTenancy({ tenantName: 'Priya Shah' });
    confirmRent('CITY HOUSING CLAIM 447120 JAN25');
  });

  test("is told apart by a tenant's name", () => {
    expect(findTickedTenancyId('CITY HOUSING CLAIM 882301 P SHAH')).toBe(otherTenancyId);
  });

  test("is not ticked for one tenant beside the other's surname", () => {
    expect(findTickedTenancyId('CITY HOUSING CLAIM 882301 SHAH')).not.toBe(tenancyId);
  });

  test('is told apart by a claim number', () => {
    confirmRent('CITY HOUSING BENEFIT AWARD CLAIM 882301 MAR25', otherTenancyId, {
      date: '2025-02-01',
    });
    expect(findTickedTenancyId('CITY HOUSING BENEFIT AWARD CLAIM 447120 MAR25')).toBe(tenancyId);
  });

  test('is not ticked with a new claim number beside the known one', () => {
    const statuses = listStatuses(ledger, [
      createTransaction('2025-03-01', 1000_00, 'CITY HOUSING CLAIM 882301'),
      createTransaction('2025-03-02', 1000_00, 'CITY HOUSING CLAIM 447120'),
    ]);
    expect(statuses).toEqual(['ambiguous', 'ticked']);
  });

  test('asks which tenancy without either', () => {
    confirmRent('CITY HOUSING CLAIM 882301', otherTenancyId, { date: '2025-02-01' });
    expect(getVerdict(ledger, '2025-03-01', 1000_00, 'CITY HOUSING CLAIM').status).toBe(
      'ambiguous',
    );
  });
});

describe('a name that two tenants share', () => {
  test('is ticked for the tenant for whom it was confirmed', () => {
    ledger.addTenancy({ tenantName: 'Jane Smith' });
    confirmRent('J SMITH');
    expect(findTickedTenancyId('J SMITH')).toBe(tenancyId);
  });

  test('is told apart by the flat number', () => {
    const janeTenancyId = ledger.addTenancy({ tenantName: 'Jane Smith' });
    confirmRent('J SMITH FLAT 1');
    confirmRent('J SMITH FLAT 2', janeTenancyId, { date: '2025-01-02' });
    expect(findTickedTenancyId('J SMITH FLAT 2 1 MAR')).toBe(janeTenancyId);
  });

  test('is learned where the surname is also a month', () => {
    ledger.addTenancy({ tenantName: 'Tom May' });
    const theresaTenancyId = ledger.addTenancy({ tenantName: 'Theresa May' });
    confirmRent('T MAY', theresaTenancyId);
    expect(findTickedTenancyId('T MAY')).toBe(theresaTenancyId);
  });

  test('asks again once a namesake has moved in', () => {
    confirmRent('J SMITH');
    ledger.addTenancy({ tenantName: 'Jane Smith', leaseStart: '2025-03-01' });
    expect(getVerdict(ledger, '2025-03-01', 1000_00, 'J SMITH').status).toBe('ambiguous');
  });
});

describe('a line that was already recorded', () => {
  const transactions = [createTransaction('2025-01-01', 1000_00, 'HELEN CARTER')];

  beforeEach(() => {
    ledger.addPayment(ledger.listCharges(tenancyId)[0]);
  });

  test('teaches its payer', () => {
    importTransactions(ledger, transactions);
    expect(findTickedTenancyId('HELEN CARTER')).toBe(tenancyId);
  });

  test("teaches nothing where it could be another tenant's payment", () => {
    ledger.addPayment(ledger.listCharges(ledger.addTenancy())[0]);
    importTransactions(ledger, transactions);
    expect(ledger.query(listLearnedPayers)).toEqual([]);
  });
});

test('a line with any description can be confirmed, and is then imported', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 700, size: 'max' }), (description) => {
      confirmRent(description);
      expect(getVerdict(ledger, '2025-01-01', 1000_00, description)).toMatchObject({
        status: 'imported',
        isSameText: true,
      });
      ledger.undoLastCommand();
    }),
    { numRuns: 30, endOnFailure: true },
  );
});
