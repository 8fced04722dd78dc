import { CamelCasePlugin, Kysely, Migrator } from 'kysely';
import { databaseFile, describeDatabase, prepareDataFolder } from '../dataFolder.js';
import { OperatorError } from '../OperatorError.js';
import { migrations } from './migrations/index.js';

async function chooseDialect({ dataDir, databaseUrl, ...options }) {
  if (databaseUrl) return (await import('./postgresDialect.js')).postgresDialect(databaseUrl);
  await prepareDataFolder(dataDir);
  return (await import('./sqliteDialect.js')).sqliteDialect(databaseFile(dataDir), options);
}

async function refuseNewerSchema(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return;
  const applied = await db.selectFrom('kyselyMigration').select('name').execute();
  if (applied.some(({ name }) => !(name in migrations))) {
    throw new OperatorError(
      'The database was written by a newer version of flashcard-study. Upgrade to open it.',
    );
  }
}

async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/**
 * Gives Kysely on PostgreSQL when there is a `databaseUrl`, and on SQLite in `dataDir` otherwise.
 * Names are camelCase in queries and results, and snake_case in the database. It also has:
 * - `engine`: 'sqlite' or 'postgres'.
 * - `writeAll(queries, trx)`: runs prepared queries as one change.
 * - `emptyLog()`: erases the copies of deleted rows from the write-ahead log, or gives false while
 *   another process is reading it.
 */
export async function connectToDatabase(storage) {
  const { dialect, ...extras } = await chooseDialect(storage);
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  return Object.assign(new Kysely({ dialect, plugins }), extras);
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(storage) {
  const db = await connectToDatabase(storage);
  try {
    await refuseNewerSchema(db);
    await migrate(db);
    return db;
  } catch (cause) {
    await db.destroy();
    if (cause instanceof OperatorError) throw cause;
    const name = describeDatabase(storage);
    const reason = cause.message || cause.code;
    throw new OperatorError(`Cannot open ${name}: ${reason}.`, { cause });
  }
}
