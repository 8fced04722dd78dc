import { groupCommits } from './groupCommits.js';
import { connectToSqlite } from './sqliteConnection.js';

const overtaken = () =>
  Object.assign(new Error('Another process changed these rows first.'), { code: 'SQLITE_BUSY' });

/** The one connection that writes. `execute` and `end` belong to whoever's `begin` last resolved. */
export function openWriter(file) {
  const connection = connectToSqlite(file);
  const { database } = connection;
  // With a longer log, a page that changes again and again is copied to the database only once.
  database.pragma('wal_autocheckpoint = 8000');
  const writes = groupCommits(connection);
  let current;

  return {
    begin: async () => void (current = await writes.begin()),
    execute: ({ sql, parameters }) => current.execute(sql, parameters),
    end: (ending) => current[ending](),

    /** A whole transaction. It fails if a query that `mustChange` a row changes none. */
    async writeAll(queries) {
      const transaction = await writes.begin();
      try {
        const results = queries.map(({ sql, parameters, mustChange }) => {
          const result = transaction.execute(sql, parameters);
          if (mustChange && !result.numAffectedRows) throw overtaken();
          return result;
        });
        await transaction.commit();
        return results.at(-1);
      } finally {
        transaction.rollback();
      }
    },

    // Waiting for another process that is reading, such as a backup, would hold up every write.
    emptyLog: () =>
      writes.betweenGroups(() => {
        const patience = database.pragma('busy_timeout', { simple: true });
        try {
          database.pragma('busy_timeout = 50');
          return database.pragma('wal_checkpoint(TRUNCATE)')[0].busy === 0;
        } finally {
          database.pragma(`busy_timeout = ${patience}`);
        }
      }),

    close: () => writes.betweenGroups(() => void database.close()),
  };
}
