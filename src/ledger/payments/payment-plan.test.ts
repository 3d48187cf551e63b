import { assessCharge } from '../charges/charge-status';
import { getFirstChargeForEdit, planCreditMove, planPayment } from './payment-plan';

function createCharge(id, fields = {}) {
  const figures = { id, dueDate: '2025-01-01', amountDueMinor: 500, paidMinor: 0, waived: false };
  return assessCharge(
    { ...figures, ...fields },
    { today: '2025-03-15', settings: { graceDays: 0 } },
  );
}

const january = createCharge('january');
const february = createCharge('february');

describe('planPayment', () => {
  const target = { charge: february, tenancyCharges: [january, february] };

  test.each([
    { amountMinor: 400, remainingMinor: 100, excessMinor: 0 },
    { amountMinor: 500, remainingMinor: 0, excessMinor: 0 },
    { amountMinor: 600, remainingMinor: 0, excessMinor: 100 },
  ])('compares $amountMinor with a balance of 500', ({ amountMinor, ...expected }) => {
    expect(planPayment(amountMinor, target)).toMatchObject(expected);
  });

  test('spreads from its own charge, and leaves the rest as credit on the last one', () => {
    expect(planPayment(1100, target).spread).toEqual({
      allocations: [
        { chargeId: 'february', amountMinor: 500 },
        { chargeId: 'january', amountMinor: 600 },
      ],
      creditMinor: 100,
    });
  });

  test('ignores what the replaced receipt had paid', () => {
    const tenancyCharges = [
      createCharge('january', { paidMinor: 500 }),
      createCharge('february', { paidMinor: 500 }),
    ];
    const replacedParts = tenancyCharges.map(({ id }) => ({ chargeId: id, amountMinor: 500 }));

    const plan = planPayment(900, { charge: tenancyCharges[0], tenancyCharges, replacedParts });

    expect(plan.spread.allocations).toEqual([
      { chargeId: 'january', amountMinor: 500 },
      { chargeId: 'february', amountMinor: 400 },
    ]);
  });

  test('does not count money for the waived part of its own charge as excess', () => {
    const charge = createCharge('february', { waived: true });

    expect(planPayment(450, { charge, tenancyCharges: [january, charge] }).excessMinor).toBe(0);
  });

  test('never spreads to another charge that is waived', () => {
    const tenancyCharges = [createCharge('january', { waived: true }), february];

    const plan = planPayment(600, { charge: february, tenancyCharges });

    expect(plan.spread.allocations).toEqual([{ chargeId: 'february', amountMinor: 600 }]);
  });
});

describe('planCreditMove', () => {
  const overpaid = createCharge('march', { paidMinor: 1100 });

  test('pays the oldest unpaid charge first', () => {
    expect(planCreditMove(overpaid, [january, february, overpaid]).allocations).toEqual([
      { chargeId: 'january', amountMinor: 500 },
      { chargeId: 'february', amountMinor: 100 },
    ]);
  });

  test('is null when no charge is unpaid', () => {
    expect(planCreditMove(overpaid, [overpaid])).toBeNull();
  });
});

describe('getFirstChargeForEdit', () => {
  const march = createCharge('march', { dueDate: '2025-03-01' });
  const parts = [{ chargeId: 'february' }, { chargeId: 'march' }];
  const editFromMarch = (paidOn) =>
    getFirstChargeForEdit({ paidOn, parts }, march, [january, february, march]);

  test('starts at the opened charge if that was due when the money came', () => {
    expect(editFromMarch('2025-03-01')).toBe(march);
  });

  test("starts at the receipt's oldest charge if the opened one was prepaid", () => {
    expect(editFromMarch('2025-02-01')).toBe(february);
  });
});
