import pLimit from 'p-limit';
import { Refusal } from '../rules/Refusal.js';
import { MIGRATIONS } from './migrations/index.js';

// Long enough for a screen that an action has opened to start its reads.
const LULL_MS = 25;

function statementsOn(connection) {
  return {
    exec: (text) => connection.execAsync(text),
    run: (text, values = []) => connection.runAsync(text, values),
    all: (text, values = []) => connection.getAllAsync(text, values),
    first: (text, values = []) => connection.getFirstAsync(text, values),
  };
}

/**
 * Migrates an expo-sqlite connection and puts all access to it through one queue, because
 * overlapping transactions on one connection would commit or roll back each other's work.
 */
export async function openDatabase(connection, migrations = MIGRATIONS) {
  const sql = statementsOn(connection);
  const queue = pLimit(1);
  const read = (work) => queue(work, sql);

  const write = (work) =>
    read(async () => {
      await sql.exec('BEGIN IMMEDIATE');
      try {
        const result = await work(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back by itself, and a second rollback fails.
        await sql.exec('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  /** Lets background work wait for a whole chain of calls, where it would slip in between each two. */
  async function whenIdle() {
    while (queue.activeCount + queue.pendingCount > 0) {
      await read(() => {});
      await new Promise((resolve) => setTimeout(resolve, LULL_MS));
    }
  }

  const { user_version: version } = await sql.first('PRAGMA user_version');
  if (version > migrations.length) throw new Refusal('databaseTooNew');
  // 32 MB keeps a large collection's indexes in memory; deleted text is overwritten on disk.
  await sql.exec(
    'PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON',
  );
  if (version < migrations.length) {
    const steps = migrations.slice(version).join(';\n');
    await write(() => sql.exec(`${steps};\nPRAGMA user_version = ${migrations.length}`));
  }
  return { read, write, whenIdle };
}
