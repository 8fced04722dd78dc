import { SqliteAdapter, SqliteDialect } from 'kysely';
import { connectToSqlite } from './sqliteConnection.js';
import { openWriter } from './sqliteWriter.js';
import { openWriterThread } from './writerThread.js';

// Kysely migrates SQLite outside a transaction by default, where a crash leaves half a schema.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Reads outside a transaction have a connection of their own, which sees only what is committed. */
export function sqliteDialect(file, { writesOnThread }) {
  let reader, writer;

  async function endTransaction(connection, ending) {
    if (!connection.inTransaction) return;
    connection.inTransaction = false;
    await writer.end(ending);
  }

  const driver = {
    async init() {
      reader = connectToSqlite(file);
      writer = writesOnThread ? openWriterThread(file) : openWriter(file);
    },
    acquireConnection: async () => ({
      inTransaction: false,
      async executeQuery({ sql, parameters }) {
        if (this.inTransaction) return writer.execute({ sql, parameters });
        if (reader.onlyReads(sql)) return reader.execute(sql, parameters);
        return writer.writeAll([{ sql, parameters }]);
      },
    }),
    async releaseConnection() {},
    async beginTransaction(connection) {
      await writer.begin();
      connection.inTransaction = true;
    },
    commitTransaction: (connection) => endTransaction(connection, 'commit'),
    rollbackTransaction: (connection) => endTransaction(connection, 'rollback'),
    async destroy() {
      await writer.close();
      reader.database.close();
    },
  };

  return {
    dialect: Object.assign(new SqliteDialect({}), {
      createDriver: () => driver,
      createAdapter: () => new AtomicMigrationAdapter(),
    }),
    engine: 'sqlite',
    emptyLog: () => writer.emptyLog(),
    writeAll: (queries) => writer.writeAll(queries),
  };
}
