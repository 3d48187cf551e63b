import { readBackupJson } from '../../test/support/backup-files';
import { createFilledPhone } from '../../test/support/test-phone';
import { parseDocument } from './parse-document';

let validJson;
let json;

beforeAll(async () => {
  validJson = readBackupJson((await createFilledPhone()).store);
});

beforeEach(() => {
  json = JSON.parse(JSON.stringify(validJson));
});

describe('the header', () => {
  test.each([
    [{ format: 'other' }, "isn't a Rent Ledger backup"],
    [{ version: 2, newList: [] }, 'made by a newer version'],
    [{ version: '1' }, 'version number is missing'],
    [{ createdAt: 'yesterday' }, 'the creation time is "yesterday"'],
    [{ settings: undefined }, 'settings are missing'],
    [{ payments: undefined }, 'list "payments" is missing'],
    [{ deposits: {} }, 'list "deposits" is missing or can\'t be read'],
  ])('%j is refused', (fields, expected) => {
    expect(() => parseDocument({ ...json, ...fields })).toThrow(expected);
  });

  test('a tax year cannot start on 29 February', () => {
    Object.assign(json.settings, { taxYearStartMonth: 2, taxYearStartDay: 29 });
    expect(() => parseDocument(json)).toThrow("a day that some years don't have");
  });
});

describe('optional content', () => {
  test('an omitted optional list is empty', () => {
    delete json.expensePhotos;
    expect(parseDocument(json).snapshot.expensePhotos).toEqual([]);
  });

  test('a payment with only its required fields is an ordinary receipt of its own', () => {
    const { id, chargeId, amountMinor, paidOn, method, createdAt } = json.payments[0];
    json.payments = [{ id, chargeId, amountMinor, paidOn, method, createdAt }];

    expect(parseDocument(json).snapshot.payments).toMatchObject([
      { kind: 'payment', receiptId: id, bounced: false, note: null, bankLineKey: null },
    ]);
  });

  test('an empty note is null', () => {
    json.payments[2].note = '';
    expect(parseDocument(json).snapshot.payments[2].note).toBeNull();
  });

  test('a timestamp with an offset is converted to UTC', () => {
    json.units[0].createdAt = '2025-01-01T14:30:00+05:30';
    expect(parseDocument(json).snapshot.units[0].createdAt).toBe('2025-01-01T09:00:00.000Z');
  });

  test('length counts code points, as the database does', () => {
    json.units[0].name = '🏠'.repeat(60);
    expect(parseDocument(json).snapshot.units[0].name).toBe('🏠'.repeat(60));
  });
});

describe('unknown content', () => {
  test('each unknown list and field is reported once', () => {
    json.depositz = [];
    json.settings.theme = 'dark';
    for (const payment of json.payments) payment.bouncee = true;

    expect(parseDocument(json).unknownKeys).toEqual(['depositz', 'theme', 'bouncee']);
  });

  test("another phone's packet exports and cached flags are omitted without a report", () => {
    const localLists = { packetExports: [{ fileUri: 'a.pdf' }], cachedFlags: [{ key: 'a' }] };

    expect(parseDocument({ ...json, ...localLists }).unknownKeys).toEqual([]);
  });
});

describe('a record at fault', () => {
  test('is named by its position, date, tenant and unit', () => {
    json.payments[2].amountMinor = -5;
    expect(() => parseDocument(json)).toThrow(
      'Payment 3 (10 Feb 2025, due 1 Feb 2025, Priya Shah, Flat 1): the amount is -5',
    );
  });

  test('need not be an object', () => {
    json.charges[1] = null;
    expect(() => parseDocument(json)).toThrow("Charge 2: null isn't a record");
  });

  test.each([
    ['units', 0, { name: undefined }, 'the name is missing'],
    ['units', 0, { name: 'x'.repeat(61) }, 'must be text of 1 to 60 characters'],
    ['units', 0, { currency: 'JPY' }, 'the currency is "JPY"'],
    ['units', 0, { dueDay: 29 }, 'from 1 to 28'],
    ['units', 0, { archived: 0 }, 'must be true or false'],
    ['units', 0, { createdAt: '2025-02-30T09:00:00.000Z' }, 'must be a real date and time'],
    ['units', 0, { archived: true }, 'it still repeats, but its unit is archived'],
    ['tenancies', 0, { unitId: 'unknown' }, "its unit isn't in the backup"],
    ['tenancies', 0, { leaseStart: '2025-02-29' }, 'must be a real date'],
    ['tenancies', 0, { status: 'ended' }, 'has no end date'],
    ['tenancies', 0, { leaseEnd: '2025-12-31' }, "isn't marked as ended"],
    ['tenancies', 0, { leaseEnd: '2024-12-31', status: 'ended' }, 'it ends before it starts'],
    ['charges', 0, { periodStart: '2025-02-01' }, 'charged twice'],
    ['charges', 0, { kind: 'one_off' }, 'without a label'],
    ['charges', 0, { label: 'Late fee' }, "isn't a one-off charge"],
    ['payments', 0, { amountMinor: 10.5 }, 'must be a whole number'],
    ['payments', 0, { amountMinor: 1_000_000_000 }, 'from 1 to 999999999'],
    ['payments', 0, { chargeId: 'unknown' }, "its charge isn't in the backup"],
    ['payments', 0, { paidOn: '2025-01-02' }, 'other parts of the same payment'],
    ['payments', 2, { bounced: true }, "can't bounce"],
    ['payments', 2, { amountMinor: 1000_01 }, 'refunds more than was paid'],
    ['payments', 4, { receiptId: 'other' }, 'settled more than once'],
    ['deposits', 0, { settledOn: null }, 'none was settled that day'],
    ['deposits', 0, { receivedOn: '2025-03-13' }, 'settled before it was received'],
    ['deposits', 0, { amountMinor: 599_99 }, 'more than its amount was applied'],
    ['expenses', 0, { date: '2025-01-16' }, 'other parts of the same shared expense'],
    ['expenses', 0, { repeatingExpenseId: 'unknown' }, "repeating expense isn't in the backup"],
    ['repeatingExpenses', 0, { occurrenceCount: 2 }, 'other parts of the same shared expense'],
    ['expensePhotos', 0, { fileName: '../ledger.jpg' }, 'must be a plain name'],
  ])('%s[%i] with %j is refused', (listName, index, fields, expected) => {
    Object.assign(json[listName][index], fields);
    expect(() => parseDocument(json)).toThrow(expected);
  });

  test.each([
    ['charges', 'unitId', 'units', 1, "isn't the unit of its tenancy"],
    ['payments', 'chargeId', 'charges', 12, 'charges of different tenancies'],
    ['expenses', 'unitId', 'units', 2, 'units with different currencies'],
    ['expenses', 'unitId', 'units', 1, 'two shares of the same expense'],
    ['expenses', 'repeatingExpenseId', 'repeatingExpenses', 1, 'unit of its repeating expense'],
    ['repeatingExpenses', 'unitId', 'units', 2, 'units with different currencies'],
  ])('%s[0].%s cannot refer to %s[%i]', (listName, key, targetList, targetIndex, expected) => {
    json[listName][0][key] = json[targetList][targetIndex].id;
    expect(() => parseDocument(json)).toThrow(expected);
  });

  test.each([
    ['units', {}, 'Unit 4 (Flat 1): it has the same id as an earlier one'],
    ['deposits', { id: 'other' }, 'its tenancy already has a deposit'],
    ['layoutAnswers', { id: 'other' }, 'answers the same question'],
  ])('a copy of %s[0] with %j is refused', (listName, fields, expected) => {
    json[listName].push({ ...json[listName][0], ...fields });
    expect(() => parseDocument(json)).toThrow(expected);
  });
});

describe('the unit limit', () => {
  beforeEach(() => {
    while (json.units.length < 21) {
      json.units.push({ ...json.units[0], id: `u${json.units.length}` });
    }
  });

  test('21 active units are refused', () => {
    expect(() => parseDocument(json)).toThrow('Unit 21 (Flat 1): it is over the limit of 20 units');
  });

  test('an archived unit does not count', () => {
    json.units[20].archived = true;
    expect(parseDocument(json).snapshot.units).toHaveLength(21);
  });
});
