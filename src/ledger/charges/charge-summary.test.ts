import { listChargeFacts } from './charge-summary';

function listFactsOfChargePaidOn(paidOn) {
  const charge = {
    status: 'paid',
    dueDate: '2027-01-01',
    amountDueMinor: 1000_00,
    paidMinor: 1000_00,
    lastPayment: { kind: 'payment', method: 'cash', paidOn },
  };
  return listChargeFacts(charge, '2027-01-08', String);
}

test("a date paid in the due date's year omits the year", () => {
  expect(listFactsOfChargePaidOn('2027-01-08')).toEqual(['Paid 8 Jan', 'cash']);
});

test('a date paid in another year includes the year', () => {
  expect(listFactsOfChargePaidOn('2026-01-08')).toEqual(['Paid 8 Jan 2026', 'cash']);
});
