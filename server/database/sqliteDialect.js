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

const STATEMENTS_KEPT = 64;

/** Kysely prepares each query anew, which for a page of 500 rows is a tenth of the request's work. */
function reusingStatements(database) {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(text) {
      const statement = statements.get(text) ?? database.prepare(text);
      statements.delete(text);
      statements.set(text, statement);
      if (statements.size > STATEMENTS_KEPT) statements.delete(statements.keys().next().value);
      return statement;
    },
  };
}

function connect(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // Devices forget a change once it is acknowledged, so a commit has to survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // A page of rows would otherwise spill its undo log to a temporary file.
  database.pragma('temp_store = MEMORY');
  // The system caches the file too, so the default of 16 MB costs memory and gains no speed.
  database.pragma('cache_size = -4000');
  return reusingStatements(database);
}

export function sqliteDialect(file) {
  const config = { database: async () => connect(file) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}
