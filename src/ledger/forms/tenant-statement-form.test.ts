import { createStatementSchema, getDefaultStatementValues } from './tenant-statement-form';

const validateValues = (values) => createStatementSchema(values)['~standard'].validate(values);

test('a single day is a valid span', () => {
  const values = { start: '2025-03-15', end: '2025-03-15' };
  expect(validateValues(values)).toEqual({ value: values });
});

test('an end before the start is rejected', () => {
  const { issues } = validateValues({ start: '2025-03-15', end: '2025-03-14' });
  expect(issues[0].message).toBe('Choose a date on or after the first one.');
});

test('the default span starts at a payment made before the first due date', () => {
  const lease = { charges: [{ dueDate: '2025-01-01' }], payments: [{ paidOn: '2024-12-20' }] };
  expect(getDefaultStatementValues(lease, '2025-03-15')).toEqual({
    start: '2024-12-20',
    end: '2025-03-15',
  });
});
