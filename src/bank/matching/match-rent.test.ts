import { createTestLedger } from '../../../test/support/test-ledger';
import {
  createTransaction,
  getVerdict,
  listStatuses,
  listVerdicts,
} from '../../../test/support/test-statement';

let ledger;
let tenancyId;

beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-03-31' });
  tenancyId = ledger.addTenancy({ tenantName: 'John Smith' });
});

function addTenant(tenantName, monthlyRentMinor = 1000_00) {
  return ledger.addTenancy({ tenantName, unitId: ledger.addUnit({ monthlyRentMinor }) });
}

describe("a line with one tenant's name", () => {
  test.each([
    ['the rent', 1000_00],
    ['a balance', 600_00],
    ['the oldest charges together', 1600_00],
  ])('is ticked for %s', (_, amountMinor) => {
    ledger.addPayment(ledger.listCharges(tenancyId)[0], { amountMinor: 400_00 });
    expect(getVerdict(ledger, '2025-03-01', amountMinor, 'JOHN SMITH')).toEqual({
      status: 'ticked',
      assignment: { type: 'rent', tenancyId },
      reason: 'name_and_amount',
    });
  });

  test('is suggested as the deposit where it says so, even for the amount of the rent', () => {
    expect(getVerdict(ledger, '2025-01-01', 1000_00, 'JOHN SMITH SECURITY DEPOSIT')).toMatchObject({
      status: 'suggested',
      assignment: { type: 'deposit', tenancyId },
    });
  });

  test.each(['JO SMITH', 'PETER JONES FLAT J SMITH ROAD'])(
    'is not assumed in %s',
    (description) => {
      expect(getVerdict(ledger, '2025-01-01', 1000_00, description).status).toBe('suggested');
    },
  );

  test('is suggested for another amount', () => {
    expect(getVerdict(ledger, '2025-01-01', 999_99, 'JOHN SMITH')).toEqual({
      status: 'suggested',
      assignment: { type: 'rent', tenancyId },
      reason: 'name_only',
    });
  });

  test.each([
    [7, '2024-12-25', 'ticked'],
    [8, '2024-12-24', 'suggested'],
  ])('%i days before the due date, on %s, is %s', (_, date, status) => {
    expect(getVerdict(ledger, date, 1000_00, 'JOHN SMITH').status).toBe(status);
  });

  test('is not ticked where part of it would pay a charge due more than 7 days later', () => {
    ledger.addPayment(ledger.listCharges(tenancyId)[0], { amountMinor: 400_00 });
    expect(getVerdict(ledger, '2025-01-20', 1000_00, 'JOHN SMITH').status).toBe('suggested');
  });

  test('is not ticked for a charge that an earlier line pays', () => {
    const transaction = createTransaction('2025-01-01', 1000_00, 'JOHN SMITH');
    expect(listStatuses(ledger, [transaction, transaction])).toEqual(['ticked', 'suggested']);
  });

  test('is matched in date order when the file is newest first', () => {
    const transactions = ['2025-02-01', '2025-01-01'].map((date) =>
      createTransaction(date, 1000_00, 'JOHN SMITH'),
    );
    expect(listStatuses(ledger, transactions)).toEqual(['ticked', 'ticked']);
  });

  test("is ticked for the one of that tenant's two tenancies that the amount fits", () => {
    const garageTenancyId = addTenant('John Smith', 80_00);
    expect(getVerdict(ledger, '2025-01-01', 80_00, 'JOHN SMITH')).toMatchObject({
      status: 'ticked',
      assignment: { tenancyId: garageTenancyId },
    });
  });

  test.each([
    ['money out', -1000_00],
    ['a zero amount', 0],
    ['an amount that no record can hold', 10_000_000_00],
  ])('is left out for %s', (_, amountMinor) => {
    expect(getVerdict(ledger, '2025-01-01', amountMinor, 'JOHN SMITH').status).toBe('unmatched');
  });

  test('is left out where the tenancy has another currency', () => {
    const unitId = ledger.addUnit({ currency: 'EUR', monthlyRentMinor: 950_00 });
    ledger.addTenancy({ unitId, tenantName: 'Jonas Müller' });
    expect(getVerdict(ledger, '2025-01-01', 950_00, 'JONAS MUELLER').status).toBe('unmatched');
  });
});

describe('a line from an unknown payer', () => {
  test('is suggested where the amount fits one tenancy', () => {
    addTenant('Tom Okafor', 900_00);
    expect(getVerdict(ledger, '2025-01-01', 1000_00, 'HELEN CARTER')).toEqual({
      status: 'suggested',
      assignment: { type: 'rent', tenancyId },
      reason: 'amount_only',
    });
  });

  test('asks which tenancy where the amount fits several', () => {
    const tenancyIds = [tenancyId, addTenant('Tom Okafor')];
    expect(getVerdict(ledger, '2025-01-01', 1000_00, 'HELEN CARTER')).toEqual({
      status: 'ambiguous',
      tenancyIds,
    });
  });

  test('is suggested for the tenancy that no named line pays', () => {
    addTenant('Tom Okafor');
    const [verdict] = listVerdicts(ledger, [
      createTransaction('2025-01-01', 1000_00, 'HELEN CARTER'),
      createTransaction('2025-01-03', 1000_00, 'T OKAFOR'),
    ]);
    expect(verdict).toMatchObject({ status: 'suggested', assignment: { tenancyId } });
  });

  test("is still suggested where the tenant pays the next month's rent", () => {
    const statuses = listStatuses(ledger, [
      createTransaction('2025-01-01', 1000_00, 'HELEN CARTER'),
      createTransaction('2025-02-01', 1000_00, 'JOHN SMITH'),
    ]);
    expect(statuses).toEqual(['suggested', 'ticked']);
  });

  test('is suggested for the tenant who shares its surname', () => {
    addTenant('Tom Okafor');
    expect(getVerdict(ledger, '2025-01-01', 1000_00, 'ROBERT SMITH')).toMatchObject({
      status: 'suggested',
      assignment: { tenancyId },
    });
  });

  test('is left out where the amount fits nothing', () => {
    expect(getVerdict(ledger, '2025-01-01', 2450_00, 'ACME PAYROLL').status).toBe('unmatched');
  });
});

describe('a line with a name that two tenants share', () => {
  test('asks which tenancy where the amount fits both', () => {
    const tenancyIds = [tenancyId, addTenant('Jane Smith')];
    expect(getVerdict(ledger, '2025-01-01', 1000_00, 'J SMITH')).toEqual({
      status: 'ambiguous',
      tenancyIds,
    });
  });

  test('is only suggested where the amount fits one', () => {
    addTenant('Jane Smith', 1200_00);
    expect(getVerdict(ledger, '2025-01-01', 1000_00, 'J SMITH')).toMatchObject({
      status: 'suggested',
      assignment: { tenancyId },
    });
  });

  test('yields to a later line with the full name', () => {
    const janeTenancyId = addTenant('Jane Smith');
    const verdicts = listVerdicts(ledger, [
      createTransaction('2025-01-01', 1000_00, 'J SMITH'),
      createTransaction('2025-01-02', 1000_00, 'JOHN SMITH'),
    ]);
    expect(verdicts.map(({ assignment }) => assignment.tenancyId)).toEqual([
      janeTenancyId,
      tenancyId,
    ]);
  });
});
