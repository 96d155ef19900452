import type { Database } from './Database';
import { MIGRATIONS } from './migrations';
import { insertDefaultSettings } from './settingsRepository';

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} is above the supported version ${MIGRATIONS.length}`);
  }
}

/** Configures the connection and migrates the schema. A failure leaves the stored data as it was. */
export function prepareDatabase(database: Database, createUuid: () => string): void {
  const version = database.query<{ user_version: number }>('PRAGMA user_version')[0]?.user_version;
  if (version === undefined) throw new Error('PRAGMA user_version returned no row');
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  database.execute(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  if (version === MIGRATIONS.length) return;

  database.runTransaction(() => {
    MIGRATIONS.slice(version).forEach((migration) => database.execute(migration));
    if (version === 0) insertDefaultSettings(database, createUuid());
    database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
