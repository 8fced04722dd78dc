import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openDatabase } from '../database/openDatabase.js';
import { onEachEngine } from '../testing/harness.js';
import { findCourse, publishCourse, storeBundledCourse, unpublishCourse } from './catalog.js';
import { courseFile } from './courseFile.js';
import { packedCourses } from './packedCourses.js';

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

  test('compresses each version once, and serves a new one as soon as it is published', async (t) => {
    const { db, request } = await engine.start(t);
    const course = await publishCourse(db, birds('owl'));
    const read = packedCourses(db);
    const together = await Promise.all([read(course), read(course)]);
    assert.equal(new Set([...together, await read(course)].map(({ body }) => body)).size, 1);

    async function fetchAccepting(encodings) {
      const options = { headers: { 'accept-encoding': encodings } };
      const { headers, body } = await request('GET', '/api/courses/birds/items', options);
      return [headers.get('content-encoding'), body.version, body.items[0].answer];
    }
    assert.deepEqual(await fetchAccepting('br, gzip;q=0.5'), ['gzip', 1, 'owl']);
    assert.deepEqual(await fetchAccepting('identity, gzip;q=0'), [null, 1, 'owl']);
    await publishCourse(db, birds('an owl'));
    assert.deepEqual(await fetchAccepting('gzip'), ['gzip', 2, 'an owl']);
  });
});
