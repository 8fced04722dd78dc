import { SqliteAdapter, SqliteDialect } from 'kysely';
import { groupCommits } from './groupCommits.js';
import { connectToSqlite } from './sqliteConnection.js';

// Kysely migrates SQLite outside a transaction by default, where a crash leaves half a schema.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Reads outside a transaction have a connection of their own, which sees only what is committed. */
function createDriver(file) {
  let writer, reader, writes;

  async function executeAlone(text, values) {
    if (reader.onlyReads(text)) return reader.execute(text, values);
    const transaction = await writes.begin();
    try {
      const result = transaction.execute(text, values);
      await transaction.commit();
      return result;
    } finally {
      transaction.rollback();
    }
  }

  async function endTransaction(connection, ending) {
    const { transaction } = connection;
    connection.transaction = null;
    await transaction?.[ending]();
  }

  return {
    async init() {
      [writer, reader] = [connectToSqlite(file), connectToSqlite(file)];
      writes = groupCommits(writer);
    },
    acquireConnection: async () => ({
      transaction: null,
      async executeQuery({ sql, parameters }) {
        return (this.transaction?.execute ?? executeAlone)(sql, parameters);
      },
    }),
    async releaseConnection() {},
    beginTransaction: async (connection) => void (connection.transaction = await writes.begin()),
    commitTransaction: (connection) => endTransaction(connection, 'commit'),
    rollbackTransaction: (connection) => endTransaction(connection, 'rollback'),
    destroy: () =>
      writes.betweenGroups(() => [reader, writer].forEach(({ database }) => database.close())),

    // Waiting for another process that is reading, such as a backup, would stall every request.
    emptyLog: () =>
      writes.betweenGroups(() => {
        const { database } = writer;
        const patience = database.pragma('busy_timeout', { simple: true });
        try {
          database.pragma('busy_timeout = 0');
          return database.pragma('wal_checkpoint(TRUNCATE)')[0].busy === 0;
        } finally {
          database.pragma(`busy_timeout = ${patience}`);
        }
      }),
  };
}

export function sqliteDialect(file) {
  const driver = createDriver(file);
  return Object.assign(new SqliteDialect({}), {
    createDriver: () => driver,
    createAdapter: () => new AtomicMigrationAdapter(),
    emptyLog: driver.emptyLog,
  });
}
