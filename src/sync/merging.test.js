import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FREE_COURSE } from '../../server/testing/fixtures.js';
import { DAY, MINUTE } from '../rules/time.js';
import { GUEST } from '../storage/library.js';
import { testItem } from '../storage/testing/testLibrary.js';
import { addCourse } from './courses.js';
import { syncLibrary } from './syncLibrary.js';
import { backUpRows } from './testing/backUpRows.js';
import { syncInTurn, testDevice } from './testing/testDevice.js';
import { twoDevices } from './testing/twoDevices.js';

// In each test the tablet is offline, acts later than the phone, and then reconnects.

const PICTURE = { mediaType: 'image', mediaId: 'picture' };

async function answer({ progress }, itemId, ...outcomes) {
  for (const correct of outcomes) await progress.recordAnswer(itemId, correct);
}

async function reconnect(phone, tablet) {
  await syncInTurn(phone, tablet, phone, tablet);
  assert.deepEqual(tablet.rows(), phone.rows());
  return phone.library;
}

async function studyCourse(phone, tablet) {
  const courseId = await addCourse(phone.library, phone.api, FREE_COURSE);
  const [first, second] = (await phone.library.items.list(courseId)).map(({ id }) => id);
  await answer(phone.library, first, true, true);
  await syncInTurn(phone, tablet);
  return { courseId, first, second };
}

const boxesOf = async ({ items }, ids) => (await items.getMany(ids)).map(({ box }) => box);

test('an answer on a device that has the item as new counts after those of the other', async (t) => {
  const { phone, tablet, itemIds, later } = await twoDevices(t);
  await answer(phone.library, itemIds[0], true, true, true, true, true);
  later();
  await answer(tablet.library, itemIds[0], true);
  const { box, correctCount } = await (await reconnect(phone, tablet)).progress.get(itemIds[0]);
  assert.deepEqual([box, correctCount], [5, 6]);
});

test('languages for a whole collection undo no correction, picture or deletion', async (t) => {
  const { phone, tablet, collectionId, itemIds, later } = await twoDevices(t);
  await phone.library.items.update(itemIds[0], { prompt: 'corretto' });
  await phone.library.items.update(itemIds[1], PICTURE);
  await phone.library.items.remove(itemIds[2]);
  later();
  await tablet.library.items.setLanguages(collectionId, { promptLang: 'de', answerLang: 'fr' });
  await tablet.library.items.addTags(collectionId, [itemIds[2]], ['kept?']);
  const items = await (await reconnect(phone, tablet)).items.list(collectionId);
  assert.deepEqual(
    items.map(({ prompt, mediaId, promptLang }) => [prompt, mediaId, promptLang]),
    [
      ['corretto', null, 'de'],
      ['parola 1', 'picture', 'de'],
    ],
  );
});

test('a new language for one side keeps what another device chose for the other', async (t) => {
  const { phone, tablet, collectionId, itemIds, later } = await twoDevices(t);
  await phone.library.items.update(itemIds[0], { promptLang: 'la' });
  later();
  await tablet.library.items.setLanguages(collectionId, { promptLang: 'it', answerLang: 'fr' });
  const { promptLang, answerLang } = await (await reconnect(phone, tablet)).items.get(itemIds[0]);
  assert.deepEqual([promptLang, answerLang], ['la', 'fr']);
});

test('changes to different fields of one row are all kept', async (t) => {
  const { phone, tablet, collectionId, itemIds, later } = await twoDevices(t);
  await phone.library.collections.update(collectionId, { title: 'Renamed' });
  await phone.library.items.update(itemIds[0], PICTURE);
  await phone.library.progress.setAside([itemIds[0]], true);
  await phone.library.preferences.update({ dailyGoal: 20 });
  later();
  await tablet.library.collections.update(collectionId, { description: 'Described' });
  await tablet.library.collections.setChoices(collectionId, { inToday: false });
  await tablet.library.items.update(itemIds[0], { answer: 'mended' });
  await tablet.library.preferences.update({ dailyGoal: 80 });
  await answer(tablet.library, itemIds[0], true);

  const library = await reconnect(phone, tablet);
  const { title, description, inToday } = await library.collections.get(collectionId);
  assert.deepEqual([title, description, inToday], ['Renamed', 'Described', false]);
  const item = await library.items.get(itemIds[0]);
  assert.deepEqual(
    [item.answer, item.mediaId, item.setAside, item.box],
    ['mended', 'picture', true, 1],
  );
  assert.equal((await library.preferences.get()).dailyGoal, 80);
});

test('a later save from the editor brings a deleted item back whole, with its answers', async (t) => {
  const { phone, tablet, itemIds, later } = await twoDevices(t);
  const [offline, open] = itemIds;
  for (const id of [offline, open]) {
    await answer(phone.library, id, true);
    await phone.library.items.remove(id);
  }
  later();
  await tablet.library.items.update(offline, { note: 'wanted' });
  await syncInTurn(phone, tablet);
  await tablet.library.items.update(open, {}, testItem('aperto', 'open'));
  const items = await (await reconnect(tablet, phone)).items.getMany([offline, open]);
  assert.deepEqual(
    items.map(({ prompt, box }) => `${prompt} ${box}`),
    ['parola 0 1', 'aperto 1'],
  );
});

test('studying a course that was removed elsewhere brings it back', async (t) => {
  const { phone, tablet, later } = await twoDevices(t);
  const { courseId, first, second } = await studyCourse(phone, tablet);
  await phone.library.collections.remove(courseId);
  later();
  await answer(tablet.library, second, true);
  assert.deepEqual(await boxesOf(await reconnect(phone, tablet), [first, second]), [2, 1]);
});

test('a course studied only before its removal stays removed', async (t) => {
  const { phone, tablet, later } = await twoDevices(t);
  const { courseId, second } = await studyCourse(phone, tablet);
  await answer(tablet.library, second, true);
  later();
  await phone.library.collections.remove(courseId);
  later();
  await tablet.library.collections.setChoices(courseId, { reverse: true });
  assert.equal(await (await reconnect(phone, tablet)).collections.get(courseId), null);
});

test('a course added afresh takes only the answers given since its removal', async (t) => {
  const { phone, tablet, later } = await twoDevices(t);
  const { courseId, first, second } = await studyCourse(phone, tablet);
  await phone.library.collections.remove(courseId);
  later();
  await answer(tablet.library, second, true);
  later();
  await addCourse(phone.library, phone.api, FREE_COURSE);
  assert.deepEqual(await boxesOf(await reconnect(phone, tablet), [first, second]), [0, 1]);
});

test('a guest’s history of a course joins the account’s in time order', async (t) => {
  const { phone, tablet, later } = await twoDevices(t);
  const { first } = await studyCourse(phone, tablet);
  await answer(phone.library, first, false);
  later();
  const guest = await tablet.open(GUEST);
  await addCourse(guest, tablet.api, FREE_COURSE);
  await answer(guest, first, true, true, true);
  await tablet.library.adopt();
  const { box, correctCount, wrongCount } = await (
    await reconnect(phone, tablet)
  ).progress.get(first);
  assert.deepEqual([box, correctCount, wrongCount], [3, 5, 1]);
});

test('answers under a clock that ran ahead move back, and keep their order and gaps', async (t) => {
  const { server, user } = await twoDevices(t);
  const early = await testDevice(server, user, { now: () => server.clock.now() + 30 * DAY });
  const collectionId = await early.library.collections.create({ title: 'Ahead' });
  const id = await early.library.items.add(collectionId, testItem('domani', 'tomorrow'));
  await answer(early.library, id, true, false);
  server.clock.advance(DAY);
  await answer(early.library, id, true);
  await early.sync();
  const { box, firstSeenAt, dueAt } = await early.library.progress.get(id);
  const minutesFromNow = (time) => Math.round((time - server.clock.now()) / MINUTE);
  assert.deepEqual([box, minutesFromNow(firstSeenAt), minutesFromNow(dueAt)], [1, -1440, 1440]);
});

test('a new device has its boxes, and can answer and undo, before the history comes', async (t) => {
  const { phone, itemIds, newDevice } = await twoDevices(t);
  await answer(phone.library, itemIds[0], ...Array(600).fill(false), true, true);
  await phone.sync();
  const fresh = await newDevice();
  await syncLibrary({ ...fresh.context, mayContinue: () => fresh.requests.length === 0 });
  assert.equal(await fresh.library.sync.isPartial(), false);
  assert.ok(fresh.rows().answers.length < 600);

  const { progress } = fresh.library;
  await progress.cancelAnswer((await progress.recordAnswer(itemIds[0], false)).answerId);
  assert.equal((await progress.recordAnswer(itemIds[0], true)).after.box, 3);
  assert.equal((await (await reconnect(fresh, phone)).progress.get(itemIds[0])).wrongCount, 600);
});

test('an answer that is undone on its way to the server stays undone when the reply comes', async (t) => {
  const { phone, itemIds } = await twoDevices(t);
  const { progress } = phone.library;
  await answer(phone.library, itemIds[0], true, true);
  const slip = await progress.recordAnswer(itemIds[0], false);
  phone.requests.length = 0;
  phone.network = (body, send) => send().finally(() => progress.cancelAnswer(slip.answerId));
  await syncLibrary({ ...phone.context, mayContinue: () => phone.requests.length === 0 });
  assert.equal((await progress.recordAnswer(itemIds[0], true)).after.box, 3);
});

test('devices heal a server that was put back by hand, though its counter has passed them', async (t) => {
  const { server, user, phone, tablet, collectionId } = await twoDevices(t);
  const restore = await backUpRows(server, user);
  await phone.library.items.add(collectionId, testItem('perso', 'lost'));
  await phone.sync();
  await restore({ isByHand: true });
  for (const word of ['uno', 'due'])
    await tablet.library.items.add(collectionId, testItem(word, 'n'));
  await tablet.sync();
  assert.equal((await (await reconnect(phone, tablet)).items.list(collectionId)).length, 6);
});

test('a reply without a protocol version settles nothing', async (t) => {
  const { phone, tablet, itemIds } = await twoDevices(t);
  await answer(phone.library, itemIds[0], true);
  const [usual, position] = [phone.network, await phone.library.sync.position()];
  phone.network = async ({ epoch }) => ({ epoch, cursor: 99, latest: 99, now: Date.now() });
  await assert.rejects(phone.sync(), { code: 'serverBehind' });
  assert.deepEqual(await phone.library.sync.position(), position);
  phone.network = usual;
  await reconnect(phone, tablet);
  assert.deepEqual(await boxesOf(tablet.library, itemIds), [1, 0, 0]);
});
