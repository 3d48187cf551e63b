import { formatCopyName, parseCopyFileName, selectRetainedCopies } from './safety-copies';

function createCopy(reason, date) {
  const changeDate = reason === 'daily' ? date : null;
  return { sequenceNumber: 1, reason, createdAtMs: Date.parse(`${date}T12:00`), changeDate };
}

test.each(['daily', 'unit-deletion'])('the name of a %s copy parses back', (reason) => {
  const copy = createCopy(reason, '2025-03-15');

  expect(parseCopyFileName(`${formatCopyName(copy)}.db`)).toEqual(copy);
});

test.each(['notes.txt', '1_weekly_1742040000000.db'])('%s is not a copy', (fileName) => {
  expect(parseCopyFileName(fileName)).toBeNull();
});

describe('selectRetainedCopies', () => {
  test('retains the last seven daily copies at any age', () => {
    const copies = [9, 8, 7, 6, 5, 4, 3, 2, 1].map((day) => createCopy('daily', `2020-01-0${day}`));

    expect(selectRetainedCopies(copies, '2025-03-15')).toEqual(copies.slice(0, 7));
  });

  test('retains the newest daily copy after the clock was set back', () => {
    const copies = [1, 9, 8, 7, 6, 5, 4, 3].map((day) => createCopy('daily', `2025-01-0${day}`));

    expect(selectRetainedCopies(copies, '2025-01-01')).toContain(copies[0]);
  });

  test.each([
    ['2025-03-31', 1],
    ['2025-04-01', 0],
  ])('on %s, retains %i copy made before a deletion on 1 March', (today, expectedCount) => {
    const copies = [createCopy('unit-deletion', '2025-03-01')];

    expect(selectRetainedCopies(copies, today)).toHaveLength(expectedCount);
  });

  test('a quarantined database never expires', () => {
    const copies = [createCopy('quarantine', '2020-01-01')];

    expect(selectRetainedCopies(copies, '2025-03-15')).toEqual(copies);
  });
});
