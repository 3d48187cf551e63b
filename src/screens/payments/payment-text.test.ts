import { UK_REGION } from '../../../test/support/regions';
import { describePaymentDate, describeSpread } from './payment-text';

function describeEqualParts(chargeCount, creditMinor = 0) {
  const charges = Array.from({ length: chargeCount }, (_, index) => ({
    id: String(index),
    label: `Fee ${index + 1}`,
  }));
  const lease = { charges, unit: { currency: 'GBP' }, tenancy: { frequency: 'monthly' } };
  const allocations = charges.map(({ id }) => ({ chargeId: id, amountMinor: 10_00 }));
  return describeSpread({ allocations, creditMinor }, lease, UK_REGION).split('\n');
}

test('names each charge, then the credit that is left', () => {
  expect(describeEqualParts(2, 3_00)).toEqual([
    'Fee 1: £10.00',
    'Fee 2: £10.00',
    'The last one keeps £3.00 as credit.',
  ]);
});

test('sums the end of a long list in one line', () => {
  expect(describeEqualParts(12).slice(4)).toEqual(['Fee 5: £10.00', '7 more charges: £70.00']);
});

test.each([
  ['2027-04-05', 'This counts as collected in tax year 2026-27.'],
  ['2027-04-06', undefined],
  ['2027-04-11', 'This date is in the future. The payment counts now.'],
  ['', undefined],
])('on 10 April 2027 the hint for the date "%s" is %j', (paidOn, expected) => {
  const taxYearStart = { taxYearStartMonth: 4, taxYearStartDay: 6 };

  expect(describePaymentDate(paidOn, '2027-04-10', taxYearStart)).toBe(expected);
});
