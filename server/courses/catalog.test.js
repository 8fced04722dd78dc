import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../database/openDatabase.js';
import { onEachEngine } from '../testing/harness.js';
import { findCourse, publishCourse, storeBundledCourse, unpublishCourse } from './catalog.js';
import { courseFile } from './courseFile.js';

const birds = (answer) =>
  courseFile.parse({
    ...{ id: 'birds', title: 'Birds', subject: 'Nature', promptLang: 'it', answerLang: 'en' },
    items: [{ id: 'owl', prompt: 'il gufo', answer }],
  });

onEachEngine('the catalog', (engine) => {
  test('takes a newer bundled course, but undoes nothing that staff did', async (t) => {
    const db = await openDatabase(await engine.createStorage());
    t.after(() => db.destroy());
    async function stateAfter(change) {
      await change;
      const { version, published, items } = await findCourse(db, 'birds', ['items']);
      return [version, published, JSON.parse(items)[0].answer];
    }

    assert.deepEqual(await stateAfter(storeBundledCourse(db, birds('owl'))), [1, true, 'owl']);
    assert.deepEqual(await stateAfter(storeBundledCourse(db, birds('owl'))), [1, true, 'owl']);
    assert.deepEqual(await stateAfter(unpublishCourse(db, 'birds')), [1, false, 'owl']);
    assert.deepEqual(await stateAfter(storeBundledCourse(db, birds('an owl'))), [
      2,
      false,
      'an owl',
    ]);
    assert.deepEqual(await stateAfter(publishCourse(db, birds('an owl'))), [2, true, 'an owl']);
    assert.deepEqual(await stateAfter(publishCourse(db, birds('the owl'))), [3, true, 'the owl']);
    assert.deepEqual(await stateAfter(storeBundledCourse(db, birds('owls'))), [3, true, 'the owl']);
  });
});
