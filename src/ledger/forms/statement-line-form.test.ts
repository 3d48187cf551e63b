import { UK_REGION } from '../../../test/support/regions';
import { createMoneyInSchema, createMoneyOutSchema } from './statement-line-form';

function validateMoneyOut(fields) {
  const values = {
    unitIds: ['unit'],
    category: 'mortgage_interest',
    interestMinor: '280',
    replacesOccurrence: true,
    ...fields,
  };
  const paid = { amountMinor: 700_00, currency: 'GBP' };
  return createMoneyOutSchema(values, paid, UK_REGION)['~standard'].validate(values);
}

test.each([
  [{ unitIds: [] }, 'Choose a unit.'],
  [{ interestMinor: '' }, 'Enter an amount.'],
  [{ interestMinor: '700.01' }, 'Enter at most the £700.00 that was paid.'],
])('money out with %j is refused', (fields, message) => {
  expect(validateMoneyOut(fields).issues[0].message).toBe(message);
});

test('a typed interest part is ignored for another category', () => {
  expect(validateMoneyOut({ category: 'repairs' }).value.interestMinor).toBeNull();
});

test('a deposit is refused for a tenancy that has one', () => {
  const values = { type: 'deposit', tenancyId: 'tenancy' };
  const schema = createMoneyInSchema(values, [{ id: 'tenancy', hasDeposit: true }]);
  expect(schema['~standard'].validate(values).issues[0].message).toBe(
    'This tenant already has a deposit.',
  );
});
