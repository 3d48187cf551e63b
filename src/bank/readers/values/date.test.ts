import { parseBankDate } from './date';
import { listDateOrders } from './date-order';

test.each([
  '2025-03-04',
  '2025/3/4',
  '20250304',
  '04032025',
  '4/3/25',
  '04.03.2025',
  "4/ 3'25",
  '04-Mar-25',
  '4th March 2025',
  'Mar 4, 2025',
  'Tue, 4 Mar 2025',
  '4. März 2025',
  '4 mrt 2025',
  '4 de marzo de 2025',
  '2025-03-04T23:59:59.000-08:00',
  '04/03/2025 11:59 PM',
  '23:59 04-03-25',
  '20250304235959[-5:EST]',
])('parses %s without converting zones', (text) => {
  expect(parseBankDate(text, 'day-first')).toBe('2025-03-04');
});

test.each(['', '31/02/2025', '4 March', '04/03', '1,200.00', '12345678'])('rejects %j', (text) => {
  expect(parseBankDate(text, 'day-first')).toBeNull();
});

test.each([
  ['a day over 12', ['01/02/2025', '13/02/2025'], ['day-first']],
  ['a day over 12 in second position', ['02/01/2025', '02/13/2025'], ['month-first']],
  ['dates that read alike', ['03/03/2025'], ['day-first']],
  ['dots', ['01.02.2025'], ['day-first']],
  ['a long sequence', ['6/1/25', '6/2/25', '6/9/25', '7/1/25', '7/2/25'], ['month-first']],
  ['no evidence', ['01/06/2025', '02/06/2025'], ['day-first', 'month-first']],
  ['conflicting evidence', ['13/02/2025', '02/14/2025'], ['day-first', 'month-first']],
  ['a possible leading year', ['25/03/01', '25/03/28'], ['day-first', 'year-first']],
])('lists the possible orders given %s', (_evidence, texts, expected) => {
  expect(listDateOrders(texts).map((choice) => choice.value)).toEqual(expected);
});
