import { createPosterLegend } from '../posterLegend';

const buildTotals = (length, name = 'Math') =>
  Array.from({ length }, (_, index) => ({
    subjectId: `subject-${index}`,
    name,
    colorHex: '#5B9BFF',
    completedSeconds: 900,
  }));

it.each([
  [0, 0],
  [6, 6],
  [7, 7],
  [12, 7],
])('%i subjects make %i entries', (subjectCount, expected) => {
  expect(createPosterLegend(buildTotals(subjectCount)).entries).toHaveLength(expected);
});

it('the subjects after the sixth are summed as "Other"', () => {
  expect(createPosterLegend(buildTotals(12)).entries.at(-1)).toMatchObject({
    name: 'Other',
    completedSeconds: 5400,
  });
});

it.each([
  { subjectCount: 3, nameLength: 11, expected: 3 },
  { subjectCount: 3, nameLength: 12, expected: 1 },
  { subjectCount: 4, nameLength: 30, expected: 2 },
])('$subjectCount names of $nameLength characters take $expected columns', (row) => {
  const legend = createPosterLegend(buildTotals(row.subjectCount, 'x'.repeat(row.nameLength)));

  expect(legend.columnCount).toBe(row.expected);
});
