import { INITIAL_MIGRATION } from './migrations/001_initial';

// The database version (`user_version`) is the number of migrations applied.
const MIGRATIONS = [INITIAL_MIGRATION];

export class NewerDatabaseError extends Error {}

/** Configures the connection and applies pending migrations. It never resets a database. */
export function initializeDatabase(database) {
  const { user_version: version } = database.getFirstSync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds ${MIGRATIONS.length}`);
  }

  // Both default to off. The rollback journal stays: a write-ahead log retains deleted text.
  database.execSync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');

  for (let index = version; index < MIGRATIONS.length; index += 1) {
    database.withTransactionSync(() => {
      database.execSync(MIGRATIONS[index]);
      database.execSync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
