import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addCollection, testLibrary } from '../../storage/testing/testLibrary.js';
import { withLanguages } from './deckLanguages.js';
import { matchItems } from './matchItems.js';
import { planImport, writesOf } from './planImport.js';
import { readDeck } from './readDeck.js';
import { ENGLISH, pairsOf } from './testing/decks.js';

/** A real collection, made by importing `first`. */
async function collectionOf(first, library) {
  library ??= (await testLibrary()).library;
  const collectionId = await addCollection(library, []);
  const items = () => library.items.list(collectionId);
  async function bring(text, choices) {
    const deck = await readDeck(text, {}, { existing: await items() });
    const plan = planImport(deck.match, choices);
    const { added, ...rest } = writesOf(plan);
    const contents = added.map((item) => withLanguages(item, ENGLISH));
    await library.items.addMany({ collectionId }, contents, rest);
    return plan;
  }
  await bring(first);
  return { library, items, bring, pairs: async () => pairsOf({ items: await items() }) };
}

const countsOf = ({ added, changed, same, missing }) =>
  [added, changed, same, missing].map((rows) => rows.length);
const STEADY = 'uno,one\ndue,two\ntre,three\nsei,six\notto,eight';

test('a corrected list changes its items in place, with their progress and pictures', async () => {
  const top = 'Front,Back,Wrong answer';
  const { library, items, bring } = await collectionOf(
    `${top}\ncane,dgo\ngato,cat\nroma,Rome\nre,king,quen\nvia,street\n${STEADY}`,
  );
  const [cane] = await items();
  await library.progress.recordAnswer(cane.id, true);
  await library.items.update(cane.id, { mediaType: 'image', mediaId: cane.id, note: 'Mine' });

  const plan = await bring(
    `${top}\ncane,dog\ngatto,cat\nRoma,Rome\nre,king,queen\n${STEADY}\nsole,sun`,
  );
  assert.deepEqual([plan.isUpdating, countsOf(plan)], [true, [1, 4, 5, 1]]);
  const after = await items();
  assert.deepEqual(pairsOf({ items: after.slice(0, 5) }), [
    'cane → dog',
    'gatto → cat',
    'Roma → Rome',
    're → king',
    'via → street',
  ]);
  const { id, box, mediaId, note } = after[0];
  assert.deepEqual([id, box, mediaId, note], [cane.id, 1, cane.id, 'Mine']);
  assert.deepEqual([after[3].distractors, after.length], [['queen'], 11]);
});

test("a list's tags join the item's own, as far as there is room", async () => {
  const tagged = (tags) => `Front,Back,Tags\nre,king,${tags}`;
  const { items, bring } = await collectionOf(tagged('mine a1'));
  assert.ok((await bring(tagged('A1'))).isEmpty);
  await bring(tagged(Array.from({ length: 20 }, (_, n) => `t${n}`).join(' ')));
  const [{ tags }] = await items();
  assert.deepEqual([tags.slice(0, 3), tags.length], [['mine', 'a1', 't0'], 20]);
});

test('another lesson is added, and updating is only offered', async () => {
  const { bring, pairs } = await collectionOf('grande,big\nre,king');
  const plan = await bring('grosso,big\nre,king');
  assert.deepEqual([plan.isUpdating, plan.mayUpdate, plan.skipped.length], [false, true, 1]);
  assert.deepEqual(await pairs(), ['grande → big', 're → king', 'grosso → big']);
});

test('a side that either list has twice matches nothing', async () => {
  const { bring, pairs } = await collectionOf('piano,slowly\npiano,floor\nre,king');
  await bring('piano,plan\nre,monarch\nre,ruler', { update: true });
  assert.equal((await pairs()).length, 6);
});

test('items go only when asked, and a change taken as new keeps the old item', async () => {
  const { items, bring, pairs } = await collectionOf('piano,slowly\nvia,street');
  const asNew = [(await items())[0].id];
  await bring('piano,floor', { update: true, asNew, removeMissing: true });
  assert.deepEqual(await pairs(), ['piano → slowly', 'piano → floor']);
});

test('a guid matches whatever the text, also one that an earlier import brought', async () => {
  const withGuids = (rows) => `#separator:comma\n#guid column:1\n${rows}`;
  const { items, bring, pairs } = await collectionOf('a,b\nc,d');
  await bring(withGuids('g1,a,b\ng2,c,d'));
  await bring(withGuids('g2,a,b\ng1,x,y'));
  assert.deepEqual(await pairs(), ['x → y', 'a → b']);

  await bring(withGuids('g1,x,z'), { asNew: [(await items())[0].id] });
  assert.ok((await bring(withGuids('g1,x,z'))).isEmpty);
});

test('what a correction would make wrong goes with the old text', async () => {
  const { items, bring } = await collectionOf(
    'Front,Back,Wrong 1,Wrong 2,Answer say it as\nre,queen,king,jack,kween',
  );
  await bring('re,King', { update: true });
  const [{ distractors, answerSayAs }] = await items();
  assert.deepEqual([distractors, answerSayAs], [['jack'], '']);
});

test("a package's picture and progress go only to an item that has none", async () => {
  const { library, items } = await collectionOf('a,b\nc,d');
  const [, studied] = await items();
  await library.progress.recordAnswer(studied.id, true);
  await library.items.update(studied.id, { mediaType: 'image', mediaId: studied.id });
  const deck = await readDeck('a,b\nc,d');
  for (const item of deck.items) Object.assign(item, { picture: 'a.png', start: { box: 3 } });
  const { rows } = matchItems(deck, await items());
  assert.deepEqual(
    rows.map(({ changes }) => [changes.picture, changes.start?.box]),
    [
      ['a.png', 3],
      [undefined, undefined],
    ],
  );
});

test('any import holds the whole list, loses nothing unasked, and is the same done twice', async () => {
  const { library } = await testLibrary();
  const word = fc.constantFrom('a', 'A', 'b', 'c', 'd', 'è');
  const list = fc
    .array(fc.tuple(word, word), { minLength: 1, maxLength: 6 })
    .map((rows) => rows.join('\n'));
  const choices = fc.record({
    update: fc.constantFrom(undefined, true, false),
    removeMissing: fc.boolean(),
  });
  const folded = (pairs) => pairs.map((pair) => pair.toLowerCase());
  await fc.assert(
    fc.asyncProperty(list, list, choices, async (first, second, chosen) => {
      const { items, bring, pairs } = await collectionOf(first, library);
      const before = await items();
      const plan = await bring(second, chosen);
      const [wanted, held] = [pairsOf(await readDeck(second)), await pairs()];
      assert.ok(folded(wanted).every((pair) => folded(held).includes(pair)));
      if (!plan.isUpdating) assert.deepEqual((await items()).slice(0, before.length), before);
      else if (chosen.removeMissing) assert.deepEqual(held.sort(), wanted.sort());
      else assert.equal(held.length, before.length + plan.added.length);
      assert.ok((await bring(second, { ...chosen, update: plan.isUpdating })).isEmpty);
    }),
    { seed: 20270109, numRuns: 60 },
  );
});
