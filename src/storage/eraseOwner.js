import { deleteRowsOf, tablesWith } from './owners.js';

// The file is rewritten in no time when it keeps only this many items.
const FEW_ITEMS = 5000;

// Unlike `!=`, this reads only the other owners' part of the key.
const OF_OTHERS = 'WHERE owner_id < $owner OR owner_id > $owner';

async function leavesLittle(sql, ownerId) {
  const { own, others } = await sql.first(
    `SELECT (SELECT count(*) FROM items WHERE owner_id = $owner) AS own,
      (SELECT count(*) FROM items ${OF_OTHERS}) AS others`,
    { $owner: ownerId },
  );
  return others <= Math.max(own, FEW_ITEMS);
}

async function remakeTableWithout(sql, table, ownerId) {
  const [{ text: create }, ...indexesAndTriggers] = await sql.all(
    `SELECT sql AS text FROM sqlite_schema WHERE tbl_name = ? AND sql IS NOT NULL
    ORDER BY type != 'table', rowid`,
    [table],
  );
  const kept = `SELECT * FROM ${table} ${OF_OTHERS} ORDER BY +rowid`;
  await sql.run(`CREATE TEMP TABLE kept AS ${kept}`, { $owner: ownerId });
  await sql.exec(`DROP TABLE ${table}; ${create};
    INSERT INTO ${table} SELECT * FROM kept; DROP TABLE kept;
    ${indexesAndTriggers.map(({ text }) => text).join(';')}`);
}

/**
 * Removes every row of an owner, and their text from the file. Stop that owner's sync engine first.
 * Copying the few rows that stay is many times quicker than deleting and overwriting the many.
 */
export async function eraseOwner({ read, write }, ownerId) {
  if (!(await read((sql) => leavesLittle(sql, ownerId)))) {
    return write((sql) => deleteRowsOf(sql, ownerId));
  }
  await write(async (sql) => {
    await sql.exec('PRAGMA secure_delete = OFF');
    try {
      for (const table of await tablesWith(sql, 'owner_id')) {
        await remakeTableWithout(sql, table, ownerId);
      }
    } finally {
      await sql.exec('PRAGMA secure_delete = ON');
    }
  });
  return read((sql) => sql.exec('VACUUM'));
}
