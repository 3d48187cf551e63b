import { UK_REGION } from '../../../test/support/regions';
import { createSettlementSchema } from './deposit-form';

const damage = { id: 'damage', balanceMinor: 300_00 };
const rent = { id: 'rent', balanceMinor: 1000_00 };

function validateSettlement(unpaidCharges, applied) {
  const deposit = { amountMinor: 2000_00, receivedOn: '2025-01-01' };
  const schema = createSettlementSchema({
    deposit,
    unpaidCharges,
    currency: 'GBP',
    region: UK_REGION,
  });
  return schema['~standard'].validate({ settledOn: '2025-12-31', applied });
}

test('a charge whose field is empty gets no part of the deposit', () => {
  const { value } = validateSettlement([damage, rent], { damage: '300', rent: '' });

  expect(value.applied).toEqual([{ chargeId: 'damage', amountMinor: 300_00 }]);
});

test('a deposit can be settled when no charge is unpaid', () => {
  expect(validateSettlement([], {}).value.applied).toEqual([]);
});

test("an amount above a charge's balance is refused", () => {
  const { issues } = validateSettlement([damage], { damage: '300.01' });

  expect(issues[0].message).toBe('Enter at most £300.00.');
});
