import { createTestDevice } from '../../../tests/support/createTestDevice';
import { buildSession, buildSubject } from '../../../tests/support/records';
import {
  hasBlockBetween,
  hasSubjectSessions,
  selectFirstActivityAt,
  selectLatestSession,
  selectMonthSessions,
  selectRunningSession,
} from '../sessionRepository';

async function createDatabase(...sessions) {
  const subjects = [buildSubject({ createdAt: 5000 })];
  return (await createTestDevice({ subjects, sessions })).database;
}

it('lists the blocks and gaps of a month by start time', async () => {
  const database = await createDatabase(
    buildSession({ id: 'second', monthKey: '2026-09', startedAt: 2000, status: 'abandoned' }),
    buildSession({ id: 'first', monthKey: '2026-09', startedAt: 1000 }),
    buildSession({ id: 'running', status: 'running' }),
    buildSession({ id: 'august', monthKey: '2026-08' }),
  );

  expect(selectMonthSessions(database, '2026-09').map(({ id }) => id)).toEqual(['first', 'second']);
});

it('finds the latest session although an older one has a later month', async () => {
  const database = await createDatabase(
    buildSession({ id: 'before-flight', monthKey: '2026-10' }),
    buildSession({ id: 'after-flight', monthKey: '2026-09' }),
  );

  expect(selectLatestSession(database).id).toBe('after-flight');
});

it.each([
  [999, 'completed', false],
  [1000, 'completed', true],
  [2000, 'completed', false],
  [1000, 'abandoned', false],
])('hasBlockBetween 1000 and 2000, for one at %i that is %s, is %s', async (...testCase) => {
  const [startedAt, status, expected] = testCase;
  const database = await createDatabase(buildSession({ startedAt, status, monthKey: '2026-09' }));

  expect(hasBlockBetween(database, '2026-09', 1000, 2000)).toBe(expected);
});

it.each([
  [9000, 5000],
  [1000, 1000],
])('the first activity, with a subject at 5000 and a session at %i, is %i', async (...testCase) => {
  const [startedAt, expected] = testCase;

  expect(selectFirstActivityAt(await createDatabase(buildSession({ startedAt })))).toBe(expected);
});

describe('query plans', () => {
  async function explainQuery(runQuery) {
    const database = await createDatabase();
    const query = jest.spyOn(database, 'query');
    runQuery(database);
    const [sql, parameters] = query.mock.calls[0];
    const steps = database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    return steps.map((step) => step.detail).join('\n');
  }

  it.each([
    ['selectRunningSession', 'sessions_running', selectRunningSession],
    ['selectMonthSessions', 'sessions_month', (database) => selectMonthSessions(database, '')],
    ['hasBlockBetween', 'sessions_month', (database) => hasBlockBetween(database, '', 0, 1)],
    ['selectFirstActivityAt', 'sessions_month', selectFirstActivityAt],
    ['hasSubjectSessions', 'sessions_subject', (database) => hasSubjectSessions(database, '')],
  ])('%s uses the index %s, with no table scan or sort', async (_name, indexName, runQuery) => {
    const plan = await explainQuery(runQuery);

    expect(plan).toContain(`INDEX ${indexName}`);
    expect(plan).not.toMatch(/SCAN sessions$|TEMP B-TREE/m);
  });

  it('selectLatestSession needs no sort', async () => {
    expect(await explainQuery(selectLatestSession)).not.toContain('TEMP B-TREE');
  });
});
