import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { publishCourse, unpublishCourse } from '../../server/courses/catalog.js';
import { startTestServer } from '../../server/testing/harness.js';
import { cannedCourses } from '../api/testing/cannedCourses.js';
import { createApi } from '../api/createApi.js';
import { addCollection, numberedItems, testLibrary } from '../storage/testing/testLibrary.js';
import { addCourse, refreshCourses } from './courses.js';
import { syncInTurn, testDevice } from './testing/testDevice.js';

const [, course] = cannedCourses();
const ID = 'course-italian-numbers';

async function setUp(t) {
  const server = await startTestServer(t);
  await publishCourse(server.db, course);
  const user = await server.signUp();
  const device = () => testDevice(server, user, { now: server.clock.now });
  return { server, device, phone: await device(), tablet: await device() };
}

const add = ({ library, api }) => addCourse(library, api, course.id);

async function learn({ library }, prompt) {
  const [item] = await library.items.list(ID, { search: prompt });
  await library.progress.recordAnswer(item.id, true);
}

async function learned({ library }) {
  const items = await library.items.list(ID);
  assert.ok(items.length > 0);
  return items.filter(({ box }) => box > 0).map(({ prompt }) => prompt);
}

test('a guest adds a free course as a read-only collection, but not a premium one', async (t) => {
  const { server } = await setUp(t);
  const guest = { ...(await testLibrary()), api: createApi({ baseUrl: server.url }) };
  assert.equal(await add(guest), ID);
  await learn(guest, 'uno');
  await add(guest);
  assert.deepEqual(await learned(guest), ['uno']);
  await assert.rejects(guest.library.collections.update(ID, { title: 'x' }), { code: 'readOnly' });

  await publishCourse(server.db, { ...course, id: 'paid', premium: true });
  await assert.rejects(addCourse(guest.library, guest.api, 'paid'), { code: 'premiumRequired' });
  assert.equal((await guest.library.collections.list()).length, 1);
});

test('notes and tags that a course gains reach its learners, who keep their progress', async (t) => {
  const { server, phone } = await setUp(t);
  const publishWith = (first) => {
    const items = course.items.map((item) => ({ ...item, note: '', tags: [] }));
    return publishCourse(server.db, { ...course, items: items.with(0, { ...items[0], ...first }) });
  };
  const extras = async () =>
    (await phone.library.items.list(ID, { limit: 2 })).map(({ note, tags }) => ({ note, tags }));
  const none = { note: '', tags: [] };
  await add(phone);
  await learn(phone, 'uno');
  assert.deepEqual(await extras(), [none, none]);
  assert.equal((await publishWith(none)).version, 1);

  const gained = { note: 'Also “a”.', tags: ['Odd', 'Week 1'] };
  assert.equal((await publishWith(gained)).version, 2);
  await refreshCourses(phone.library, phone.api);
  assert.deepEqual([await extras(), await learned(phone)], [[gained, none], ['uno']]);
});

test('a course added on two devices is one collection, and only progress is pushed', async (t) => {
  const { phone, tablet, device } = await setUp(t);
  await Promise.all([add(phone), add(tablet)]);
  await learn(phone, 'uno');
  await learn(tablet, 'tre');
  const laptop = await device();
  await syncInTurn(phone, tablet, phone, laptop);
  for (const each of [phone, tablet, laptop]) {
    assert.equal((await each.library.collections.list()).length, 1);
    assert.deepEqual(await learned(each), ['uno', 'tre']);
    assert.ok(each.requests.every((body) => !body.items));
  }
});

test('a new version changes the items and details, and keeps progress', async (t) => {
  const { server, phone } = await setUp(t);
  await add(phone);
  await learn(phone, 'uno');
  await learn(phone, 'tre');
  await phone.sync();
  const [one, two] = course.items;
  const items = [{ ...two, id: 'zero', prompt: 'zero' }, two, { ...one, prompt: 'uno, una' }];
  await publishCourse(server.db, { ...course, title: 'Counting', description: 'Shorter.', items });
  await refreshCourses(phone.library, phone.api);

  const { title, description, courseVersion, syncState } = await phone.library.collections.get(ID);
  assert.deepEqual(
    [title, description, courseVersion, syncState],
    ['Counting', 'Shorter.', 2, 'synced'],
  );
  assert.deepEqual(
    (await phone.library.items.list(ID)).map(({ prompt, box }) => `${prompt} ${box}`),
    ['zero 0', 'due 0', 'uno, una 1'],
  );
});

test('a version number that a restored server uses again is fetched again, once', async (t) => {
  const { server, phone } = await setUp(t);
  await add(phone);
  await learn(phone, 'uno');
  await server.db.deleteFrom('courses').where('id', '=', course.id).execute();
  const items = [{ ...course.items[0], prompt: 'uno, una' }];
  assert.equal((await publishCourse(server.db, { ...course, items })).version, 1);

  const fetches = t.mock.method(phone.api, 'getCourseItems').mock;
  for (let round = 0; round < 2; round += 1) await refreshCourses(phone.library, phone.api);
  assert.deepEqual([await learned(phone), fetches.callCount()], [['uno, una'], 1]);
});

test('a removed course starts afresh, even on a device that missed the removal', async (t) => {
  const { phone, tablet } = await setUp(t);
  await add(phone);
  await learn(phone, 'uno');
  await syncInTurn(phone, tablet);
  await learn(tablet, 'tre');
  await sleep(20);
  await phone.library.collections.remove(ID);
  await add(phone);
  await sleep(20);
  await learn(phone, 'otto');
  await syncInTurn(phone, tablet, phone);
  assert.deepEqual(await learned(phone), ['otto']);
  assert.deepEqual(phone.rows(), tablet.rows());
});

test('a new device can add a course before it hears of an earlier removal', async (t) => {
  const { server, phone, tablet } = await setUp(t);
  await add(phone);
  await learn(phone, 'uno');
  await phone.library.collections.remove(ID);
  await phone.sync();
  server.clock.advance(1000);
  await add(tablet);
  await learn(tablet, 'tre');
  await syncInTurn(tablet, phone);
  assert.deepEqual(await learned(phone), ['tre']);
  assert.deepEqual(phone.rows(), tablet.rows());
});

test('a premium course waits without blocking sync, and comes once the plan allows', async (t) => {
  const { server, phone, tablet } = await setUp(t);
  await add(phone);
  await learn(phone, 'uno');
  await publishCourse(server.db, { ...course, premium: true });
  const ownId = await addCollection(phone.library, numberedItems(2));
  await syncInTurn(phone, tablet);
  for (const { library, api } of [phone, tablet]) await refreshCourses(library, api);

  assert.deepEqual(await learned(phone), ['uno']);
  assert.equal((await phone.library.collections.get(ID)).premium, true);
  const waiting = await tablet.library.collections.get(ID);
  assert.deepEqual([waiting.premium, waiting.courseVersion], [true, null]);
  assert.equal((await tablet.library.items.list(ownId)).length, 2);

  await tablet.api.reportPurchase({ id: 'purchase', productId: 'premium.monthly' });
  await refreshCourses(tablet.library, tablet.api);
  assert.deepEqual(await learned(tablet), ['uno']);
});

test('an unpublished course stays, and reaches the account’s other devices', async (t) => {
  const { server, phone, tablet } = await setUp(t);
  await add(phone);
  await learn(phone, 'uno');
  await unpublishCourse(server.db, course.id);
  await refreshCourses(phone.library, phone.api);
  await syncInTurn(phone, tablet);
  assert.deepEqual(await learned(tablet), ['uno']);
});
