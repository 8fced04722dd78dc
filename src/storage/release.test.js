import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY } from '../rules/time.js';
import { openDatabase } from './database.js';
import { GUEST, openLibrary } from './library.js';
import { nodeConnection } from './testing/nodeConnection.js';

const STORED_AT = Date.UTC(2027, 0, 1);

test('a database of release 1.0 opens whole, and takes new answers', async () => {
  const connection = nodeConnection();
  connection.raw.exec(readFileSync(new URL('testing/release-1.0.sql', import.meta.url), 'utf8'));
  const database = await openDatabase(connection);
  const open = (owner) => openLibrary(database, owner, { now: () => STORED_AT });
  const [guest, ada] = [await open(GUEST), await open('ada')];
  const shelf = async (library) =>
    (await library.collections.list()).map(({ title, figures }) => [
      title,
      figures.itemCount,
      figures.mastery,
    ]);

  assert.deepEqual(await shelf(guest), [['Animals', 1, 0]]);
  assert.deepEqual(await shelf(ada), [
    ['Italian numbers', 2, 0],
    ['Verbs', 2, 30],
  ]);
  const [, verbs] = await ada.collections.list();
  const [andare, perche] = await ada.items.list(verbs.id);
  assert.deepEqual(
    [andare.answer, andare.distractors, andare.promptLang, andare.promptSayAs, andare.dueAt],
    ['to go', ['to come'], 'it', 'andàre', STORED_AT + 4 * DAY],
  );
  assert.deepEqual(await ada.items.list(verbs.id, { search: 'perche' }), [perche]);
  const file = await database.read((sql) =>
    sql.first('SELECT name FROM media_files WHERE id = ?', [perche.mediaId]),
  );
  assert.equal(file.name, 'picture-1.png');

  const [{ score, report }] = await ada.sessions.toSubmit();
  assert.deepEqual([score, (await ada.items.getMany(report.missed)).length], [900, 1]);
  assert.deepEqual(await ada.sync.position(), {
    epoch: 'first',
    cursor: 7,
  });
  assert.equal((await ada.sync.standing()).pending, 6);
  assert.ok(!(await ada.sync.isPartial()));

  await ada.progress.recordAnswer(andare.id, true);
  assert.equal((await ada.items.get(andare.id)).box, 4);
});
