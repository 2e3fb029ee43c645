import { BIBLE_SCHEMA } from './schema/bible-schema';
import { HABIT_SCHEMA } from './schema/habit-schema';
import { JOURNAL_SCHEMA } from './schema/journal-schema';
import { PLANNER_SCHEMA } from './schema/planner-schema';
import { PRAYER_SCHEMA } from './schema/prayer-schema';
import { READING_SCHEMA } from './schema/reading-schema';
import { SEARCH_SCHEMA } from './schema/search-schema';
import { SETTINGS_SCHEMA } from './schema/settings-schema';
import type { SqlDriver } from './sql-driver';

/** The script at index N upgrades a database from `user_version` N to N + 1. */
const MIGRATIONS = [
  [
    SETTINGS_SCHEMA,
    BIBLE_SCHEMA,
    READING_SCHEMA,
    PLANNER_SCHEMA,
    HABIT_SCHEMA,
    JOURNAL_SCHEMA,
    PRAYER_SCHEMA,
    SEARCH_SCHEMA,
  ].join(''),
];

const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Database has schema version ${storedVersion}; expected at most ${SCHEMA_VERSION}`);
  }
}

/** Returns 0 for a new database. Throws `NewerSchemaError` for one that a later release wrote. */
export async function readSchemaVersion(driver: SqlDriver): Promise<number> {
  const { rows } = await driver.executeStatement<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = rows[0]?.user_version ?? 0;
  if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaError(storedVersion);
  return storedVersion;
}

/** The caller provides the transaction. */
export async function applyMigrations(driver: SqlDriver, storedVersion: number): Promise<void> {
  for (let version = storedVersion; version < SCHEMA_VERSION; version++) {
    await driver.executeScript(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`);
  }
}
