import { createTestDevice } from '../../../tests/support/createTestDevice';
import { buildSession, buildSubject } from '../../../tests/support/records';
import { replaceEntitlement } from '../entitlementRepository';
import { finishSession, insertSessions } from '../sessionRepository';
import { insertDefaultSettings, updateSettings } from '../settingsRepository';
import { deleteSubject, insertSubject } from '../subjectRepository';

let device;
let database;

beforeEach(async () => {
  device = await createTestDevice({ subjects: [buildSubject()] });
  database = device.database;
});

describe('subjects', () => {
  it.each([
    ['an empty name', { name: '' }, 'CHECK'],
    ['a name of 31 characters', { name: 'a'.repeat(31) }, 'CHECK'],
    ['a colour that is not hexadecimal', { colorHex: 'blue' }, 'CHECK'],
    ['a negative sortIndex', { sortIndex: -1 }, 'CHECK'],
    ['a stored id', { id: 'math' }, 'UNIQUE'],
    ['an active name in another case', { name: 'MATH' }, 'UNIQUE'],
  ])('refuses %s', (_name, overrides, expectedConstraint) => {
    const subject = buildSubject({ id: 'art', name: 'Art', ...overrides });

    expect(() => insertSubject(database, subject)).toThrow(expectedConstraint);
  });

  it('lets an archived subject share an active name', () => {
    insertSubject(database, buildSubject({ id: 'old-math', archived: true }));

    expect(device.getSubjects()).toHaveLength(2);
  });

  it('refuses to delete a subject that has a session', () => {
    insertSessions(database, [buildSession()]);

    expect(() => deleteSubject(database, 'math')).toThrow('FOREIGN KEY');
  });
});

describe('sessions', () => {
  it.each([
    ['an unknown subject', { subjectId: 'art' }, 'FOREIGN KEY'],
    ['a length of 0', { plannedSeconds: 0 }, 'CHECK'],
    ['a length of 241 minutes', { plannedSeconds: 14_460 }, 'CHECK'],
    ['a length that is not whole minutes', { plannedSeconds: 90 }, 'CHECK'],
    ['an end that does not fit the length', { endsAt: 60_000, endedAt: 60_000 }, 'CHECK'],
    ['an unknown status', { status: 'paused', endedAt: 0 }, 'CHECK'],
    ['a running session with endedAt', { status: 'running', endedAt: 0 }, 'CHECK'],
    ['a block without endedAt', { endedAt: null }, 'CHECK'],
    ['a block that ended early', { endedAt: 1_499_999 }, 'CHECK'],
    ['a block with a failReason', { failReason: 'killed' }, 'CHECK'],
    ['a gap without a failReason', { status: 'abandoned', failReason: null }, 'CHECK'],
    ['an unknown failReason', { status: 'abandoned', failReason: 'bored' }, 'CHECK'],
    ['a gap that ended before its start', { status: 'abandoned', endedAt: -1 }, 'CHECK'],
    ['a gap that ended after its end', { status: 'abandoned', endedAt: 1_500_001 }, 'CHECK'],
    ['month 13', { monthKey: '2026-13' }, 'CHECK'],
    ['an unknown material', { material: 'gold' }, 'CHECK'],
    ['text as a time', { lastBackgroundedAt: 'noon' }, 'cannot store TEXT'],
  ])('refuses %s', (_name, overrides, expectedConstraint) => {
    const session = buildSession({ startedAt: 0, ...overrides });

    expect(() => insertSessions(database, [session])).toThrow(expectedConstraint);
  });

  it('refuses a second running session', () => {
    insertSessions(database, [buildSession({ id: 'first', status: 'running' })]);
    const secondSession = buildSession({ id: 'second', status: 'running' });

    expect(() => insertSessions(database, [secondSession])).toThrow('UNIQUE');
  });

  it.each(['completed', 'abandoned'])('refuses to change a row that is %s', (status) => {
    insertSessions(database, [buildSession({ status })]);

    expect(() => database.run("UPDATE sessions SET material = 'glass'")).toThrow('cannot change');
  });

  it('ignores a second outcome', () => {
    const session = buildSession();
    insertSessions(database, [session]);

    finishSession(database, session.id, { status: 'abandoned', failReason: 'gave_up', endedAt: 0 });

    expect(device.getSessions()).toEqual([session]);
  });
});

describe('settings', () => {
  it.each([
    [{ material: 'gold' }, 'CHECK'],
    [{ appearance: 'sepia' }, 'CHECK'],
    [{ lastLengthSeconds: 14_460 }, 'CHECK'],
    [{ breakEndsAt: 1000 }, 'CHECK'],
    [{ lastSubjectId: 'art' }, 'FOREIGN KEY'],
  ])('refuses %j', (changes, expectedConstraint) => {
    expect(() => updateSettings(database, changes)).toThrow(expectedConstraint);
  });

  it('refuses a second row', () => {
    expect(() => insertDefaultSettings(database, 'second-install')).toThrow('UNIQUE');
  });
});

describe('entitlement_cache', () => {
  it.each([
    { isPro: true, plan: null, expiresAt: 1000 },
    { isPro: true, plan: 'weekly', expiresAt: null },
    { isPro: true, plan: 'lifetime', expiresAt: 1000 },
    { isPro: false, plan: 'weekly', expiresAt: 1000 },
  ])('refuses %j', (entitlement) => {
    expect(() => replaceEntitlement(database, entitlement, 0)).toThrow('CHECK');
  });
});
