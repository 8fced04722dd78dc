import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purchasesKey } from '../billing/localBilling.js';
import { readEntitlements, readStored } from '../rules/storedValues.js';
import { START_POSITION } from '../rules/sync/syncRows.js';
import { DAY } from '../rules/time.js';
import { GUEST } from './library.js';
import { createMediaStore } from './media.js';
import { takeOverStudyChoices } from './owners.js';
import { openRelease, STORED_AT, STORED_VALUES } from './testing/releases.js';

const ADA = STORED_VALUES.token.userId;

const shelf = async (library) =>
  (await library.collections.list()).map(({ title, figures }) => [
    title,
    figures.itemCount,
    figures.mastery,
  ]);

const boxes = async (library, collectionId) =>
  (await library.items.list(collectionId)).map(({ answer, box }) => `${answer} ${box}`);

test('a database of release 1.0 opens whole, and takes new answers', async () => {
  const { database, open } = await openRelease('1.0');
  const [guest, ada] = [await open(GUEST), await open('ada')];

  assert.deepEqual(await shelf(guest), [['Animals', 1, 0]]);
  assert.deepEqual(await shelf(ada), [
    ['Italian numbers', 2, 0],
    ['Verbs', 2, 30],
  ]);
  const [, verbs] = await ada.collections.list();
  const [andare, perche] = await ada.items.list(verbs.id);
  assert.deepEqual(
    [andare.answer, andare.distractors, andare.promptLang, andare.promptSayAs, andare.dueAt],
    ['to go', ['to come'], 'it', 'andàre', STORED_AT['1.0'] + 4 * DAY],
  );
  assert.deepEqual(await ada.items.list(verbs.id, { search: 'perche' }), [perche]);
  const file = await database.read((sql) =>
    sql.first('SELECT name FROM media_files WHERE id = ?', [perche.mediaId]),
  );
  assert.equal(file.name, 'picture-1.png');

  const [{ score, report }] = await ada.sessions.toSubmit();
  assert.deepEqual([score, (await ada.items.getMany(report.missed)).length], [900, 1]);
  assert.deepEqual(await ada.sync.position(), {
    ...START_POSITION,
    epoch: 'first',
    cursor: 7,
  });
  assert.equal((await ada.sync.standing()).pending, 6);
  assert.ok(!(await ada.sync.isPartial()));

  await ada.progress.recordAnswer(andare.id, true);
  assert.equal((await ada.items.get(andare.id)).box, 4);
});

test("the guest's library of release 1.1 opens whole", async () => {
  const guest = await (await openRelease('1.1')).open(GUEST);

  assert.deepEqual(await shelf(guest), [
    ['Colours', 2, 10],
    ['Animals', 1, 20],
  ]);
  assert.deepEqual(await boxes(guest, 'animals'), ['the cow 1']);
  assert.deepEqual(await boxes(guest, 'course-colours'), ['red 0', 'green 1']);
  assert.equal((await guest.sessions.get('guest-session')).score, 100);
  assert.equal((await guest.sync.standing()).pending, 0);
});

test("an account's library of release 1.1 opens whole, and takes new answers", async () => {
  const { database, open } = await openRelease('1.1');
  const ada = await open(ADA);

  assert.deepEqual(await shelf(ada), [
    ['Food', 1, 0],
    ['Colours', 2, 10],
    ['Numbers', 4, 10],
    ['Verbs', 5, 12],
  ]);
  assert.deepEqual(await boxes(ada, 'verbs'), [
    'to go 3',
    'why 0',
    'to be 0',
    'to have 0',
    'to do 0',
  ]);
  assert.deepEqual(await boxes(ada, 'course-colours'), ['red 1', 'green 0']);
  const [andare, missed, undone] = await ada.items.list('verbs');
  assert.deepEqual(
    [andare.distractors, andare.promptLang, andare.promptSayAs],
    [['to come'], 'it', 'andàre'],
  );
  assert.deepEqual(
    [andare.dueAt, missed.dueAt, undone.dueAt],
    [STORED_AT['1.1'] + 4 * DAY, STORED_AT['1.1'], null],
  );
  const added = (await ada.courses.added()).map(({ id, version }) => `${id} ${version}`);
  assert.deepEqual(added.sort(), ['colours 1', 'numbers 1']);

  const mediaIds = [missed.mediaId, (await ada.items.get('pane')).mediaId];
  const files = await createMediaStore({ database }).openFor(ADA).find(mediaIds);
  assert.deepEqual(
    files.map(({ name }) => name),
    ['picture.gif', 'clip.mp4'],
  );

  assert.deepEqual(
    (await ada.sessions.toSubmit()).map(({ id }) => id),
    ['unsent-session'],
  );
  assert.deepEqual((await ada.sessions.get('sent-session')).report.missed, ['course-numbers~two']);
  assert.deepEqual(await ada.sync.position(), {
    ...START_POSITION,
    epoch: 'e1c28ee7-735b',
    cursor: 26,
  });
  const { pending, refused } = await ada.sync.standing();
  assert.equal(pending, 6);
  assert.deepEqual(
    refused.map(({ id, code }) => [id, code]),
    [['fare', 'collectionFull']],
  );

  await ada.progress.recordAnswer(undone.id, true);
  assert.equal((await ada.items.get(undone.id)).box, 1);
});

test('the settings, account, course list and purchases of release 1.1 are read whole', () => {
  for (const name of ['settings', 'account', 'courses']) {
    const { state } = STORED_VALUES[name];
    const read = readStored(name, state);
    assert.deepEqual(read, { ...read, ...state });
  }
  const purchases = STORED_VALUES[purchasesKey(ADA)];
  assert.deepEqual(readEntitlements(purchases), purchases);
});

test('released progress is a starting point: an answer and its undo leave it as it was', async () => {
  const { progress } = await (await openRelease('1.1')).open(ADA);
  const released = await progress.get('andare');
  assert.deepEqual([released.box, released.correctCount], [3, 3]);
  await progress.cancelAnswer((await progress.recordAnswer('andare', false)).answerId);
  assert.deepEqual(await progress.get('andare'), released);
});

test('an answer that was undone in release 1.1 erases no progress made elsewhere', async () => {
  const undone = `INSERT INTO progress VALUES ('guest', 'course-colours~red', 'course-colours',
    0, 0, 0, NULL, NULL, ${STORED_AT['1.1']}, 'local', NULL, NULL)`;
  const ada = await (await openRelease('1.1', undone)).open(ADA);
  await ada.adopt();
  assert.deepEqual(await boxes(ada, 'course-colours'), ['red 1', 'green 1']);
});

test('each owner starts from the study choices that the device had', async () => {
  const { database, open } = await openRelease('1.1');
  const [guest, ada] = [await open(GUEST), await open(ADA)];
  await ada.collections.setChoices('course-colours', { mode: 'flappy' });
  await takeOverStudyChoices(database, { 'course-colours': { mode: 'multiple', reverse: true } });
  const choicesOf = ({ collections }) =>
    collections.get('course-colours').then(({ mode, reverse }) => [mode, reverse]);
  assert.deepEqual(await choicesOf(guest), ['multiple', true]);
  assert.deepEqual(await choicesOf(ada), ['flappy', true]);
});
