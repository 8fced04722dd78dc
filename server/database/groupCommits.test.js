import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { databaseFile } from '../dataFolder.js';
import { temporaryFolder } from '../testing/harness.js';
import { connectToDatabase } from './openDatabase.js';
import Sqlite from './Sqlite.js';

/** `onDisk` reads through a connection of its own, as a process that starts after a crash would. */
async function setUp(t) {
  const dataDir = temporaryFolder();
  const db = await connectToDatabase({ dataDir });
  await sql`CREATE TABLE notes (
    id INTEGER PRIMARY KEY,
    text TEXT,
    parent INTEGER REFERENCES notes DEFERRABLE INITIALLY DEFERRED
  )`.execute(db);
  const outside = new Sqlite(databaseFile(dataDir));
  t.after(() => Promise.all([outside.close(), db.destroy()]));
  return { db, outside, onDisk: () => outside.prepare('SELECT id FROM notes').pluck().all() };
}

const add = (db, id, fields) =>
  db
    .insertInto('notes')
    .values({ id, ...fields })
    .execute();

const codesOf = async (writes) =>
  (await Promise.allSettled(writes)).map(({ reason }) => reason?.code);

test('writes that arrive together share one commit', async (t) => {
  const { db, outside } = await setUp(t);
  await db.emptyLog();
  await Promise.all([1, 2, 3, 4, 5].map((id) => add(db, id)));
  assert.equal(outside.pragma('wal_checkpoint')[0].log, 1);
});

test('no write is acknowledged or read before its commit, and a failed one harms no other', async (t) => {
  const { db, onDisk } = await setUp(t);
  const write = fc.record({ turnsBefore: fc.nat(6), turnsInside: fc.nat(3), fails: fc.boolean() });
  async function wait(turns) {
    for (let turn = 0; turn < turns; turn++) await new Promise(setImmediate);
  }

  async function perform({ turnsBefore, turnsInside, fails }, id) {
    await wait(turnsBefore);
    const transaction = db.transaction().execute(async (trx) => {
      await add(trx, id);
      await wait(turnsInside);
      const seen = await db.selectFrom('notes').select('id').execute();
      assert.equal(seen.length, onDisk().length);
      if (fails) await add(trx, id);
    });
    const [code] = await codesOf([transaction]);
    assert.equal(code, fails ? 'SQLITE_CONSTRAINT_PRIMARYKEY' : undefined);
    assert.equal(onDisk().includes(id), !fails);
  }

  const property = fc.asyncProperty(fc.array(write, { minLength: 2 }), async (writes) => {
    await db.deleteFrom('notes').execute();
    await Promise.all(writes.map(perform));
    assert.deepEqual(
      onDisk(),
      [...writes.keys()].filter((id) => !writes[id].fails),
    );
  });
  await fc.assert(property, { seed: 16, numRuns: 30 });
});

test('a commit that fails acknowledges none of its writes', async (t) => {
  const { db, onDisk } = await setUp(t);
  const codes = await codesOf([add(db, 1), add(db, 2, { parent: 99 })]);
  assert.deepEqual(codes, Array(2).fill('SQLITE_CONSTRAINT_FOREIGNKEY'));
  await add(db, 3);
  assert.deepEqual(onDisk(), [3]);
});

test('a full disk fails every write that it undoes, under its own name', async (t) => {
  const { db, onDisk } = await setUp(t);
  await db.transaction().execute((trx) => sql`PRAGMA max_page_count = 5`.execute(trx));
  const codes = await codesOf([add(db, 1), add(db, 2, { text: 'x'.repeat(50_000) }), add(db, 3)]);
  assert.deepEqual(codes, ['SQLITE_FULL', 'SQLITE_FULL', undefined]);
  assert.deepEqual(onDisk(), [3]);
});
