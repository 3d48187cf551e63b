import { describeMonthStrip } from './month-strip';

test('counts the months of each status that occurs', () => {
  expect(describeMonthStrip([null, 'overdue', 'paid', 'paid', 'due'])).toBe(
    '2 months paid, 1 month overdue, 1 month due',
  );
});

test('describes a year without charges', () => {
  expect(describeMonthStrip([null, null])).toBe('No charges in this tax year');
});
