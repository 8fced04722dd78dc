import { CamelCasePlugin, Kysely, Migrator } from 'kysely';
import { databaseFile, describeDatabase, prepareDataFolder } from '../dataFolder.js';
import { OperatorError } from '../OperatorError.js';
import { migrations } from './migrations/index.js';

async function chooseDialect({ dataDir, databaseUrl }) {
  if (databaseUrl) return (await import('./postgresDialect.js')).postgresDialect(databaseUrl);
  await prepareDataFolder(dataDir);
  return (await import('./sqliteDialect.js')).sqliteDialect(databaseFile(dataDir));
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
 * Opens PostgreSQL when there is a `databaseUrl`, and SQLite in `dataDir` otherwise, with the schema
 * brought up to date. Names are camelCase in queries and results, and snake_case in the database.
 */
export async function openDatabase({ dataDir, databaseUrl }) {
  const db = new Kysely({
    dialect: await chooseDialect({ dataDir, databaseUrl }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await refuseNewerSchema(db);
    await migrate(db);
    return db;
  } catch (cause) {
    await db.destroy();
    if (cause instanceof OperatorError) throw cause;
    const name = describeDatabase({ dataDir, databaseUrl });
    const reason = cause.message || cause.code;
    throw new OperatorError(`Cannot open ${name}: ${reason}.`, { cause });
  }
}
