import { listSharingUnitIds } from './expense-form';

const UNITS = [
  { id: 'flat', currency: 'GBP' },
  { id: 'house', currency: 'GBP' },
  { id: 'villa', currency: 'EUR' },
];
const [, HOUSE, VILLA] = UNITS;

test('the chosen unit comes first, and once, even when it was also checked', () => {
  expect(listSharingUnitIds(HOUSE, UNITS, ['flat', 'house'])).toEqual(['house', 'flat']);
});

test('checked units are ignored once a unit of another currency is chosen', () => {
  expect(listSharingUnitIds(VILLA, UNITS, ['house'])).toEqual(['villa']);
});
