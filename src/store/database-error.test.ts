import { getDatabaseProblem } from './database-error';

test.each([
  ['Error code 11: database disk image is malformed', 'damaged'],
  ['file is not a database', 'damaged'],
  ['malformed database schema (units)', 'damaged'],
  ['Error code 13: database or disk is full', 'unavailable'],
  ['database is locked', 'unavailable'],
  ['disk I/O error', 'unavailable'],
])('"%s" means that the database is %s', (message, expectedProblem) => {
  expect(getDatabaseProblem(new Error(message))).toBe(expectedProblem);
});

test('finds corruption in the cause of an error', () => {
  const cause = new Error('database disk image is malformed');

  expect(getDatabaseProblem(new Error('Failed to run the query', { cause }))).toBe('damaged');
});
