import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';

// A transaction that reads first and writes later fails at once if the command line wrote in
// between. One that takes the write lock as it begins waits its turn instead.
class WriteLockDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// Kysely migrates SQLite outside a transaction by default, where a crash leaves half a schema.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function connect(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // Devices forget a change once it is acknowledged, so a commit has to survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return database;
}

export function sqliteDialect(file) {
  const config = { database: async () => connect(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
