import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { seededRandom } from '../rules/random.js';
import { testSpeaker } from '../speech/testing/testSpeaker.js';
import { virtualTime } from '../speech/testing/virtualTime.js';
import { addCollection, numberedItems, testLibrary } from '../storage/testing/testLibrary.js';
import { createListenPlayer, dealListening } from './listenPlayer.js';

let time;
beforeEach(() => (time = virtualTime()));
afterEach(() => time.restore());

async function playing(options) {
  const { library } = await testLibrary();
  const collectionId = await addCollection(library, numberedItems(3));
  const questions = await dealListening(library, { collectionId }, seededRandom(1));
  const rig = testSpeaker('ios', options);
  const player = createListenPlayer({ ...rig, questions });
  const pairs = questions.map(({ prompt, answer }) => [prompt.text, answer.text]);
  player.play();
  return { ...rig, library, collectionId, player, pairs, state: player.store.getState };
}

test('plays every item to the end, and grades nothing', async () => {
  const { texts, pairs, state, library, collectionId } = await playing();
  const before = await library.items.list(collectionId);
  await time.pass(60_000);
  assert.deepEqual(texts(), pairs.flat());
  assert.deepEqual([state().step, state().playing], ['finished', false]);
  assert.deepEqual(await library.items.list(collectionId), before);
});

test('holds the answer back for the chosen time', async () => {
  const { texts, pairs, state } = await playing({ settings: { listenPauseSeconds: 8 } });
  await time.pass(8000);
  assert.deepEqual([state().step, texts()], ['thinking', [pairs[0][0]]]);
  await time.pass(600);
  assert.deepEqual([state().step, texts()], ['answer', pairs[0]]);
});

test('a pause holds everything, and play starts the item over', async () => {
  const { player, texts, pairs } = await playing();
  await time.pass(1000);
  player.pause();
  await time.pass(60_000);
  player.play();
  await time.pass(4000);
  assert.deepEqual(texts(), [pairs[0][0], ...pairs[0]]);
});

test('forward and back leave no answer of the last item behind', async () => {
  const { player, texts, pairs } = await playing();
  for (const move of [player.forward, player.back, player.back]) {
    await time.pass(3000);
    move();
  }
  await time.pass(3000);
  assert.deepEqual(
    texts(),
    [0, 1, 0, 0].map((position) => pairs[position][0]),
  );
});

test('repeat stays on the item until it is switched off', async () => {
  const { player, texts, pairs, state } = await playing();
  player.toggleRepeat();
  await time.pass(60_000);
  assert.deepEqual([...new Set(texts())], pairs[0]);
  player.toggleRepeat();
  await time.pass(60_000);
  assert.equal(state().step, 'finished');
});

test('pauses when nothing can be heard', async () => {
  const { state } = await playing({ voices: [] });
  await time.pass(60_000);
  assert.deepEqual([state().playing, state().position, state().step], [false, 0, 'prompt']);
});

test('an item in the lowest box comes first about six times as often as a mastered one', async () => {
  const { library } = await testLibrary();
  const collectionId = await addCollection(library, numberedItems(2));
  const [weak, mastered] = await library.items.list(collectionId);
  for (let box = 0; box < 5; box += 1) await library.progress.recordAnswer(mastered.id, true);
  const random = seededRandom(1);
  let weakFirst = 0;
  for (let round = 0; round < 350; round += 1) {
    const [first] = await dealListening(library, { collectionId }, random);
    if (first.itemId === weak.id) weakFirst += 1;
  }
  assert.ok(Math.abs(weakFirst - 300) < 20, `${weakFirst} of 350`);
});
