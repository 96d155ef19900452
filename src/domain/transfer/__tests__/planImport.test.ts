import { buildSession, buildSubject, buildSubjects } from '../../../../tests/support/records';
import { planImport } from '../planImport';
import { summarizeData } from '../summarizeData';

const FILE = { subjects: [buildSubject()], sessions: [buildSession({ id: 'block' })] };

function buildStoredData(subjects, sessionIds = []) {
  return { subjects, sessionIds: new Set(sessionIds) };
}

describe('planImport', () => {
  it.each([
    ['its id, though renamed', buildSubject({ id: 'math', name: 'Algebra' })],
    ['its id, though archived', buildSubject({ archived: true })],
    ['its active name in another case', buildSubject({ id: 'local', name: 'MATH' })],
  ])('matches a subject by %s', (_name, storedSubject) => {
    expect(planImport(FILE, buildStoredData([storedSubject]))).toMatchObject({
      subjects: [],
      sessions: [{ subjectId: storedSubject.id }],
    });
  });

  it('prefers the id to the name', () => {
    const subjects = [buildSubject({ id: 'local' }), buildSubject({ id: 'math', name: 'Algebra' })];

    expect(planImport(FILE, buildStoredData(subjects)).sessions).toMatchObject([
      { subjectId: 'math' },
    ]);
  });

  it.each([
    ['stored', false, true],
    ['imported', true, false],
  ])('does not match by name when the %s subject is archived', (_name, inFile, onDevice) => {
    const file = { subjects: [buildSubject({ archived: inFile })], sessions: [] };
    const stored = buildStoredData([buildSubject({ id: 'local', archived: onDevice })]);

    expect(planImport(file, stored).subjects).toMatchObject([{ id: 'math' }]);
  });

  it('appends new subjects after the stored ones, in their own order', () => {
    const file = { subjects: buildSubjects('Art', 'Law').toReversed(), sessions: [] };

    const { subjects } = planImport(file, buildStoredData([buildSubject({ sortIndex: 4 })]));

    expect(subjects).toMatchObject([
      { name: 'Law', sortIndex: 6 },
      { name: 'Art', sortIndex: 5 },
    ]);
  });

  it('skips stored and running sessions', () => {
    const sessions = [
      buildSession({ id: 'stored' }),
      buildSession({ id: 'running', status: 'running' }),
      buildSession({ id: 'new' }),
    ];

    const plan = planImport({ ...FILE, sessions }, buildStoredData([], ['stored']));

    expect(plan.sessions).toMatchObject([{ id: 'new' }]);
  });

  it('skips a subject whose sessions are all stored under a renamed one', () => {
    const stored = buildStoredData([buildSubject({ name: 'Algebra' })], ['block']);

    expect(planImport(FILE, stored)).toEqual({ subjects: [], sessions: [] });
  });
});

describe('summarizeData', () => {
  it('counts finished sessions and their months', () => {
    const sessions = [
      buildSession({ monthKey: '2026-07' }),
      buildSession({ monthKey: '2026-07' }),
      buildSession({ monthKey: '2026-08', status: 'abandoned' }),
      buildSession({ monthKey: '2026-09', status: 'running' }),
    ];

    expect(summarizeData({ ...FILE, sessions })).toEqual({
      subjectCount: 1,
      blockCount: 2,
      gapCount: 1,
      monthCount: 2,
    });
  });
});
