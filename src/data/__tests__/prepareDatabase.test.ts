import { createTestDatabase } from '../../../tests/support/createTestDatabase';
import { buildSubject } from '../../../tests/support/records';
import { NewerDatabaseError, prepareDatabase } from '../prepareDatabase';
import { selectSettings } from '../settingsRepository';
import { insertSubject, selectSubjects } from '../subjectRepository';

const createUuid = () => 'first-install';

function queryTableNames(database) {
  return database
    .query("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name")
    .map((row) => row.name);
}

describe('prepareDatabase', () => {
  it('migrates an empty database to the current schema', async () => {
    const database = await createTestDatabase();

    prepareDatabase(database, createUuid);

    expect(database.query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
    expect(queryTableNames(database)).toEqual([
      'entitlement_cache',
      'month_totals',
      'sessions',
      'settings',
      'subjects',
    ]);
  });

  it('creates the default settings', async () => {
    const database = await createTestDatabase();

    prepareDatabase(database, createUuid);

    expect(selectSettings(database)).toEqual({
      installId: 'first-install',
      material: 'plain',
      lastLengthSeconds: 1500,
      lastSubjectId: null,
      appearance: 'system',
      isBreakOfferEnabled: true,
      isEndSoundEnabled: true,
      isKeepAwakeEnabled: true,
      hasStartedSession: false,
      hasDetectedScreenLock: false,
      lastBreakSessionId: null,
      breakEndsAt: null,
      breakSeconds: null,
    });
  });

  it('keeps the data of a current database', async () => {
    const database = await createTestDatabase();
    prepareDatabase(database, createUuid);
    insertSubject(database, buildSubject());

    prepareDatabase(database, () => 'second-install');

    expect(selectSubjects(database)).toEqual([buildSubject()]);
    expect(selectSettings(database).installId).toBe('first-install');
  });

  it('refuses a newer user_version without writing', async () => {
    const database = await createTestDatabase();
    database.execute('PRAGMA user_version = 999');
    const initialWriteCount = database.getWriteCount();

    expect(() => prepareDatabase(database, createUuid)).toThrow(NewerDatabaseError);
    expect(database.getWriteCount()).toBe(initialWriteCount);
  });

  it('leaves stored data as it was when a migration fails part-way', async () => {
    const database = await createTestDatabase();
    database.execute("CREATE TABLE settings (note TEXT); INSERT INTO settings VALUES ('kept')");

    expect(() => prepareDatabase(database, createUuid)).toThrow('settings already exists');
    expect(queryTableNames(database)).toEqual(['settings']);
    expect(database.query('SELECT * FROM settings')).toEqual([{ note: 'kept' }]);
  });

  it.each([1, 2, 3, 4, 5])('succeeds on retry after write %i fails', async (ordinal) => {
    const database = await createTestDatabase();
    database.failWrites({ ordinal, count: 1 });
    expect(() => prepareDatabase(database, createUuid)).toThrow('disk is full');

    prepareDatabase(database, createUuid);

    expect(selectSettings(database).installId).toBe('first-install');
  });
});
