import { launchNewDevice } from '../../../tests/support/launchApp';
import { buildSession, buildSubject, buildSubjects, NOW_MS } from '../../../tests/support/records';

const THREE_SUBJECTS = buildSubjects('Math', 'Art', 'Law');
const FIVE_SUBJECTS = buildSubjects('Math', 'Art', 'Law', 'Music', 'Latin');
const ARCHIVED_SUBJECT = buildSubject({ id: 'archived', name: 'Drama', archived: true });

const buildDraft = (name) => ({ name, colorHex: '#FF8573' });

function getActiveNames(device) {
  return device
    .getSubjects()
    .filter((subject) => !subject.archived)
    .map((subject) => subject.name);
}

describe('addSubject', () => {
  it('appends the subject under its normalized name', async () => {
    const { device, app } = await launchNewDevice();

    app.addSubject(buildDraft(' O\u0308konomie '));

    expect(device.getSubjects()[1]).toEqual({
      id: expect.any(String),
      name: 'Ökonomie',
      colorHex: '#FF8573',
      sortIndex: 1,
      archived: false,
      createdAt: NOW_MS,
    });
  });

  it('selects the new subject', async () => {
    const { device, app } = await launchNewDevice();

    app.addSubject(buildDraft('Art'));

    expect(app.getSettings().lastSubjectId).toBe(device.getSubjects()[1].id);
  });

  it.each(['📚'.repeat(30), 'رياضيات', `"It's"`, "'); DROP TABLE subjects;--"])(
    'stores %s as ordinary text',
    async (name) => {
      const { device, app } = await launchNewDevice();

      app.addSubject(buildDraft(name));

      expect(getActiveNames(device)).toEqual(['Math', name]);
    },
  );

  it.each([
    [' ', 'empty'],
    ['a'.repeat(31), 'too_long'],
    ['MATH', 'duplicate'],
  ])('refuses "%s" as %s', async (name, expected) => {
    const { device, app } = await launchNewDevice();

    expect(app.addSubject(buildDraft(name))).toBe(expected);
    expect(getActiveNames(device)).toEqual(['Math']);
  });

  it.each([
    ['a third subject', buildSubjects('Math', 'Art'), false, 'saved'],
    ['a fourth subject', THREE_SUBJECTS, false, 'needs_pro'],
    ['a fourth subject with Pro', THREE_SUBJECTS, true, 'saved'],
    [
      'a third beside an archived one',
      [...buildSubjects('A', 'B'), ARCHIVED_SUBJECT],
      false,
      'saved',
    ],
  ])('applies the free cap to %s', async (_name, subjects, isPro, expected) => {
    const { app } = await launchNewDevice({ subjects, isPro });

    expect(app.addSubject(buildDraft('Drama'))).toBe(expected);
  });

  it.each([1, 2, 3])('stores nothing when write %i fails', async (ordinal) => {
    const { device, app } = await launchNewDevice();
    device.database.failWrites({ ordinal });

    expect(() => app.addSubject(buildDraft('Art'))).toThrow('disk is full');
    expect(getActiveNames(device)).toEqual(['Math']);
  });
});

describe('editSubject', () => {
  it('changes the name and colour', async () => {
    const { device, app } = await launchNewDevice();

    app.editSubject(buildSubject(), buildDraft('Algebra'));

    expect(device.getSubjects()).toMatchObject([{ name: 'Algebra', colorHex: '#FF8573' }]);
  });

  it.each([
    ['its own name in another case', FIVE_SUBJECTS[0], 'MATH', 'saved'],
    ['the name of an active subject', FIVE_SUBJECTS[0], 'art', 'duplicate'],
    ['an active name for an archived subject', ARCHIVED_SUBJECT, 'Art', 'saved'],
    ['the third subject without Pro', FIVE_SUBJECTS[2], 'Civil law', 'saved'],
    ['the fourth subject without Pro', FIVE_SUBJECTS[3], 'Piano', 'needs_pro'],
  ])('judges %s', async (_name, subject, name, expected) => {
    const { app } = await launchNewDevice({ subjects: [...FIVE_SUBJECTS, ARCHIVED_SUBJECT] });

    expect(app.editSubject(subject, buildDraft(name))).toBe(expected);
  });
});

describe('archiving', () => {
  it('makes the first read-only subject usable', async () => {
    const { app } = await launchNewDevice({ subjects: FIVE_SUBJECTS });

    app.archiveSubject(FIVE_SUBJECTS[0]);

    expect(app.editSubject(FIVE_SUBJECTS[3], buildDraft('Piano'))).toBe('saved');
  });

  it('puts an unarchived subject last', async () => {
    const { device, app } = await launchNewDevice({ subjects: [ARCHIVED_SUBJECT, buildSubject()] });

    app.unarchiveSubject(ARCHIVED_SUBJECT);

    expect(getActiveNames(device)).toEqual(['Math', 'Drama']);
  });

  it.each([
    ['needs_pro', THREE_SUBJECTS],
    ['duplicate', buildSubjects('DRAMA')],
  ])('refuses to unarchive with the result %s', async (expected, activeSubjects) => {
    const { app } = await launchNewDevice({ subjects: [...activeSubjects, ARCHIVED_SUBJECT] });

    expect(app.unarchiveSubject(ARCHIVED_SUBJECT)).toBe(expected);
  });
});

describe('moveSubject', () => {
  it.each([
    [0, 2, false, 'Art Law Math Music Latin'],
    [2, 0, false, 'Law Math Art Music Latin'],
    [4, 0, true, 'Latin Math Art Law Music'],
    [3, 0, false, 'Math Art Law Music Latin'],
    [0, 3, false, 'Math Art Law Music Latin'],
    [0, -1, true, 'Math Art Law Music Latin'],
  ])('from %i to %i with isPro %s gives %s', async (fromIndex, toIndex, isPro, expected) => {
    const subjects = [ARCHIVED_SUBJECT, ...FIVE_SUBJECTS];
    const { device, app } = await launchNewDevice({ subjects, isPro });

    app.moveSubject(fromIndex, toIndex);

    expect(getActiveNames(device).join(' ')).toBe(expected);
  });
});

describe('removeSubject', () => {
  it('deletes the selected subject and clears the selection', async () => {
    const { device, app } = await launchNewDevice();
    app.savePreferences({ lastSubjectId: 'math' });

    app.removeSubject(buildSubject());

    expect(device.getSubjects()).toEqual([]);
    expect(app.getSettings().lastSubjectId).toBeNull();
  });

  it('keeps a subject that has only a gap', async () => {
    const sessions = [buildSession({ status: 'abandoned' })];
    const { device, app } = await launchNewDevice({ sessions });

    expect(() => app.removeSubject(buildSubject())).toThrow('FOREIGN KEY');
    expect(getActiveNames(device)).toEqual(['Math']);
  });
});
