import { PostgresDialect } from 'kysely';
import pg from 'pg';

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
  return new PostgresDialect({ pool });
}
