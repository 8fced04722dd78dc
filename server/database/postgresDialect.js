import { CompiledQuery, PostgresDialect } from 'kysely';
import pg from 'pg';

// An API process that freezes in a transaction holds its accounts' locks. The others give up on
// those accounts before their connections run out, and PostgreSQL soon ends the frozen one's.
const TIMEOUTS = CompiledQuery.raw(`
  SET lock_timeout = '2s';
  SET idle_in_transaction_session_timeout = '5s';
  SET tcp_user_timeout = '10s'`);

const ignore = () => {};

export function postgresDialect(connectionString) {
  // Times, counters and sums all fit a JavaScript number, which is how SQLite returns them.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  const onCreateConnection = (connection) => connection.executeQuery(TIMEOUTS);
  // PostgreSQL recycles its own log.
  const emptyLog = async () => true;
  return Object.assign(new PostgresDialect({ pool, onCreateConnection }), { emptyLog });
}
