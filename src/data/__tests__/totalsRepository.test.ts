import { createDataset } from '../../../dev/datasets/createDataset';
import { createTestDevice } from '../../../tests/support/createTestDevice';
import { buildSession, buildSubjects, NOW_MS } from '../../../tests/support/records';
import { finishSession, insertSessions } from '../sessionRepository';
import {
  selectMonthColorTotals,
  selectMonthTotals,
  selectSubjectTotals,
} from '../totalsRepository';

describe('month_totals equals the sums of the session rows', () => {
  let database;

  function expectTotalsToMatchRows() {
    const expectedTotals = database.query(
      `SELECT month_key, subject_id,
         total(planned_seconds) FILTER (WHERE status = 'completed') AS completed_seconds,
         count(*) FILTER (WHERE status = 'completed') AS block_count,
         count(*) FILTER (WHERE status = 'abandoned') AS gap_count
       FROM sessions WHERE status <> 'running' GROUP BY 1, 2 ORDER BY 1, 2`,
    );
    expect(expectedTotals).not.toEqual([]);
    expect(database.query('SELECT * FROM month_totals ORDER BY 1, 2')).toEqual(expectedTotals);
  }

  beforeEach(async () => {
    const dataset = createDataset('two-years', NOW_MS);
    const subjectId = dataset.subjects[0].id;
    ({ database } = await createTestDevice(dataset));
    insertSessions(database, [
      buildSession({ id: 'current', subjectId, startedAt: NOW_MS, status: 'running' }),
    ]);
  });

  it('after inserts', () => {
    expectTotalsToMatchRows();
  });

  it.each([
    { status: 'completed', failReason: null, endedAt: NOW_MS + 1_500_000 },
    { status: 'abandoned', failReason: 'gave_up', endedAt: NOW_MS },
  ])('after a session becomes $status', (outcome) => {
    finishSession(database, 'current', outcome);

    expectTotalsToMatchRows();
  });

  it('after deletes', () => {
    database.run("DELETE FROM sessions WHERE month_key = '2026-01' OR rowid % 3 = 0");

    expectTotalsToMatchRows();
  });
});

describe('the totals queries', () => {
  const SEPTEMBER = { first: '2026-09', last: '2026-09' };
  let database;

  beforeEach(async () => {
    const [math, art, law] = buildSubjects('Math', 'Art', 'Law');
    ({ database } = await createTestDevice({
      subjects: [math, { ...art, colorHex: '#FF8573' }, law],
      sessions: [
        buildSession({ id: 'august', monthKey: '2026-08', plannedSeconds: 3600 }),
        buildSession({ id: 'math', plannedSeconds: 900 }),
        buildSession({ id: 'art', subjectId: 'art' }),
        buildSession({ id: 'gap', subjectId: 'law', status: 'abandoned' }),
      ],
    }));
  });

  it('total each month', () => {
    expect(selectMonthTotals(database)).toEqual([
      { monthKey: '2026-08', completedSeconds: 3600, blockCount: 1, gapCount: 0 },
      { monthKey: '2026-09', completedSeconds: 2400, blockCount: 2, gapCount: 1 },
    ]);
  });

  it('rank the subjects that have a block in the range', () => {
    expect(selectSubjectTotals(database, SEPTEMBER)).toMatchObject([
      { name: 'Art', completedSeconds: 1500 },
      { name: 'Math', completedSeconds: 900 },
    ]);
  });

  it('rank subjects by their sum over several months', () => {
    expect(selectSubjectTotals(database, { first: '2026-08', last: '2026-09' })).toMatchObject([
      { name: 'Math', completedSeconds: 4500 },
      { name: 'Art', completedSeconds: 1500 },
    ]);
  });

  it('list the colours of a month in subject order', () => {
    expect(selectMonthColorTotals(database, SEPTEMBER)).toEqual([
      { monthKey: '2026-09', colorHex: '#5B9BFF', completedSeconds: 900 },
      { monthKey: '2026-09', colorHex: '#FF8573', completedSeconds: 1500 },
    ]);
  });
});
