import { UK_REGION } from '../../../test/support/regions';
import { UK_TAX_YEAR } from '../../../test/support/test-ledger';
import { getDefaultRecordsFrom, getTenantValues, parseSchedule } from './tenant-form';

const unit = { currency: 'GBP', monthlyRentMinor: 1200_00, dueDay: 1 };
const context = { unit, region: UK_REGION, today: '2027-01-07' };

function parseValues({ history = {}, ...values }) {
  const defaults = getTenantValues(context, UK_TAX_YEAR).schedule;
  return parseSchedule(
    {
      ...defaults,
      leaseStart: '2021-03-15',
      ...values,
      history: { ...defaults.history, ...history },
    },
    context,
  );
}

test("a lease start alone gives a monthly schedule at the unit's rent", () => {
  expect(parseValues({})).toEqual({
    leaseStart: '2021-03-15',
    rentMinor: 1200_00,
    frequency: 'monthly',
    dueDay: null,
    rolling: false,
    firstChargeMinor: null,
    history: null,
  });
});

test("weekly rent does not default to the unit's rent", () => {
  expect(parseValues({ frequency: 'weekly' })).toBeNull();
});

test('a due day is dropped for weekly rent', () => {
  expect(parseValues({ frequency: 'weekly', rentMinor: '300', dueDay: '99' }).dueDay).toBeNull();
});

test('the history is dropped when the lease start moves into the future', () => {
  expect(parseValues({ leaseStart: '2027-02-01', isPaidSoFar: true }).history).toBeNull();
});

test('records cannot begin before the lease', () => {
  expect(parseValues({ isPaidSoFar: true, history: { recordsFrom: '2021-03-14' } })).toBeNull();
});

test.each([
  ['2021-03-15', '2026-04-06'],
  ['2026-09-01', '2026-09-01'],
])('a lease from %s keeps records from %s by default', (leaseStart, expected) => {
  expect(getDefaultRecordsFrom(leaseStart, '2027-01-07', UK_TAX_YEAR)).toBe(expected);
});

test("a weekly rent that equals the unit's monthly rent is shown for editing", () => {
  const tenancy = { frequency: 'weekly', rentMinor: unit.monthlyRentMinor };

  expect(getTenantValues({ ...context, tenancy }, UK_TAX_YEAR).schedule.rentMinor).toBe('1200.00');
});
