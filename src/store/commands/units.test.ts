import { createTestLedger } from '../../../test/support/test-ledger';
import { findLease } from '../queries/tenancies';
import { countUnitRecords, findUnit } from '../queries/units';
import { extendTenancy } from './renewals';
import { archiveUnit, deleteUnit, unarchiveUnit, updateUnit } from './units';

let ledger;
let unitId;
beforeEach(async () => {
  ledger = await createTestLedger();
  unitId = ledger.addUnit();
});

const editUnit = (fields) =>
  ledger.run(updateUnit, unitId, { ...ledger.query(findUnit, unitId), ...fields });
const addUnits = (count) => Array.from({ length: count }, () => ledger.addUnit());

describe('the unit limit', () => {
  test('refuses a 21st active unit', () => {
    addUnits(19);

    expect(() => ledger.addUnit()).toThrow('Limit of 20 units reached.');
  });

  test('applies to bringing an archived unit back', () => {
    ledger.run(archiveUnit, unitId, {});
    addUnits(20);

    expect(() => ledger.run(unarchiveUnit, unitId)).toThrow('Limit of 20 units reached.');
  });
});

describe('editing a unit', () => {
  test('a new rent and due day reach only the charges generated later', () => {
    const tenancyId = ledger.addTenancy({ unitId });

    editUnit({ monthlyRentMinor: 1100_00, dueDay: 5 });
    ledger.run(extendTenancy, tenancyId);

    expect(ledger.listCharges(tenancyId).slice(11, 13)).toMatchObject([
      { dueDate: '2025-12-01', amountDueMinor: 1000_00 },
      { dueDate: '2026-01-05', amountDueMinor: 1100_00 },
    ]);
  });

  test.each([{ rentMinor: 900_00 }, { rentMinor: 1000_00, frequency: 'four_weekly' }])(
    'a new rent leaves a tenancy with %j alone',
    (fields) => {
      const tenancyId = ledger.addTenancy({ unitId, ...fields });

      editUnit({ monthlyRentMinor: 1100_00 });

      expect(ledger.query(findLease, tenancyId).tenancy.rentMinor).toBe(fields.rentMinor);
    },
  );

  test('the currency can change while there are only charges', () => {
    ledger.addTenancy({ unitId });

    editUnit({ currency: 'EUR' });

    expect(ledger.query(findUnit, unitId).currency).toBe('EUR');
  });

  test('the currency is fixed by a payment', () => {
    ledger.addPayment(ledger.listCharges(ledger.addTenancy({ unitId }))[0]);

    expect(() => editUnit({ currency: 'EUR' })).toThrow("currency can't change");
  });

  test('the currency is fixed by an expense', () => {
    ledger.addExpense({ unitIds: [unitId] });

    expect(() => editUnit({ currency: 'EUR' })).toThrow("currency can't change");
  });
});

describe('archiving a unit', () => {
  test('needs an end date for each open tenancy', () => {
    ledger.addTenancy({ unitId });

    expect(() => ledger.run(archiveUnit, unitId, {})).toThrow('Choose an end date for Priya Shah.');
  });

  test('ends the open tenancies', () => {
    const tenancyId = ledger.addTenancy({ unitId });

    ledger.run(archiveUnit, unitId, { [tenancyId]: '2025-03-31' });

    expect(ledger.listCharges(tenancyId)).toHaveLength(3);
  });
});

describe('deleting a unit', () => {
  function addUnitWithRecords() {
    const id = ledger.addUnit();
    ledger.addPayment(ledger.listCharges(ledger.addTenancy({ unitId: id }))[0]);
    ledger.addExpense({ unitIds: [id] });
    return id;
  }

  test('counts only its own records', () => {
    addUnitWithRecords();

    expect(ledger.query(countUnitRecords, addUnitWithRecords())).toMatchObject({
      tenancyCount: 1,
      chargeCount: 12,
      paymentCount: 1,
      expenseCount: 1,
    });
  });

  test('counts a spread payment once', () => {
    const [charge] = ledger.listCharges(ledger.addTenancy({ unitId }));

    ledger.addPayment(charge, { amountMinor: 3000_00, excess: 'spread' });

    expect(ledger.query(countUnitRecords, unitId).paymentCount).toBe(1);
  });

  test("removes its records and no other unit's", () => {
    addUnitWithRecords();
    const tablesBefore = ledger.dumpTables();

    ledger.run(deleteUnit, addUnitWithRecords());

    expect(ledger.dumpTables()).toEqual(tablesBefore);
  });
});
