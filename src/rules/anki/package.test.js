import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import { zipSync } from 'fflate';
import { memoryFile } from '../archive/testing/memoryFile.js';
import { NOW, openBytes, openFile } from '../archive/testing/openBytes.js';
import { readDeck } from '../deck/readDeck.js';
import { DAY, HOUR } from '../time.js';
import { listPackage } from './listPackage.js';
import { buildPackage, CLOZE, CREATED_AT, packageEntries } from './testing/buildPackage.js';

async function list(notes, { settings = {}, ...options } = {}) {
  const source = await openBytes(buildPackage(notes, options));
  const remarks = {};
  const remark = (kind, line, text) => (remarks[kind] ??= []).push(`${line} ${text}`);
  const { drafts, ...rest } = await listPackage(source, settings, remark);
  const items = [...drafts];
  const pairs = items.map(({ prompt, answer }) => `${prompt} → ${answer}`);
  return { ...rest, source, items, pairs, remarks };
}

const notesOf = (fields, front, back, rows) => {
  const type = { name: 'Own', fields, front, back };
  return rows.map((row) => ({ type, fields: row.split('|') }));
};

const PICTURE = Uint8Array.of(1, 2, 3);

for (const generation of [1, 2, 3]) {
  test(`generation ${generation} gives its notes, tags and pictures, and no decoy`, async () => {
    const { title, pairs, items, remarks, source } = await list(
      [
        { fields: ['<b>cane</b>[sound:c.mp3]', 'dog<img src="d%20g.png">'], deck: 'It::One::Pets' },
        { fields: ['più', 'more'], deck: 'It::Two', tags: ' a1 word::short ', cards: [{}, {}] },
      ],
      { generation, media: { 'c.mp3': Uint8Array.of(9), 'd g.png': PICTURE } },
    );
    assert.equal(title, 'It');
    assert.deepEqual(pairs, ['cane → dog', 'più → more']);
    assert.deepEqual(items[0].tags, ['One', 'Pets']);
    assert.deepEqual(items[1].tags, ['Two', 'a1', 'word::short']);
    assert.deepEqual([items[0].sourceId, items[0].mediaSide], ['guid0', 'answer']);
    assert.deepEqual(await (await source.openPictures(['d g.png']))(items[0].picture), PICTURE);
    assert.deepEqual(remarks, { sound: ['1 c.mp3'], otherCard: ['2 più'] });
  });
}

describe('sides', () => {
  const words = notesOf(
    ['Rank', 'Audio', 'Word', 'Reading', 'Kind', 'Meaning', 'Source'],
    '{{Rank}} {{Audio}} <a href="https://example.org/{{Meaning}}">{{Word}}</a> {{tts ja_JP:Word}}',
    '{{FrontSide}}<script>{{Source}}</script>{{furigana:Reading}} {{#Kind}}{{Kind}}{{/Kind}} {{Meaning}}',
    ['1|[sound:a.mp3]|猫|ねこ|noun|cat|book', '2|[sound:b.mp3]|犬|いぬ|noun|dog|book'],
  );

  test('come from the template, past numbers, sounds, readings and links', async () => {
    const { pairs, items, remarks } = await list(words);
    assert.deepEqual(pairs, ['猫 → cat', '犬 → dog']);
    assert.equal(items[0].note, 'Rank: 1\nReading: ねこ\nKind: noun');
    assert.equal(items[0].promptLang, 'ja');
    assert.deepEqual(remarks.unusedField, ['1 Source: book']);
  });

  test('can be changed, and a language follows its field', async () => {
    const swapped = await list(words, { settings: { prompt: 5 } });
    assert.deepEqual([swapped.pairs[0], swapped.items[0].answerLang], ['cat → 猫', 'ja']);
    const { pairs, items } = await list(words, { settings: { sides: { 1: { answer: 3 } } } });
    assert.deepEqual([pairs[0], items[0].note], ['猫 → ねこ', 'Rank: 1\nKind: noun\nMeaning: cat']);
    await assert.rejects(list(words, { settings: { answer: 7 } }), { code: 'deckNoColumn' });
  });

  test('keep a typed answer and a hint off the prompt', async () => {
    const notes = notesOf(['ro', 'Clue', 'de'], '{{hint:Clue}}{{type:ro}}{{de}}', '{{Clue}}', [
      'a începe|a î…|anfangen',
    ]);
    const { pairs, items } = await list(notes);
    assert.deepEqual([pairs, items[0].note], [['anfangen → a începe'], 'a î…']);
    assert.deepEqual([items[0].promptLang, items[0].answerLang], ['de', 'ro']);
  });

  test('join the front’s fields when none is a question alone', async () => {
    const rows = ['ser|yo|soy', 'ser|tú|eres', 'ir|yo|voy', 'ir|tú|vas'];
    const { pairs } = await list(notesOf(['V', 'Who', 'Form'], '{{V}} {{Who}}', '{{Form}}', rows));
    assert.equal(pairs[1], 'ser\ntú → eres');
  });
});

test('a side that is only a picture gets a text, and pictures left out are counted', async () => {
  const notes = [
    { fields: ['<img src="a.png">', 'Peru <img src="b.png">'] },
    { fields: ['Chile <img src="a.png">', '<img src="b.png">'] },
    { fields: ['<img src="c.svg"><img src="gone.png"><img src="huge.png">', 'Cuba'] },
  ];
  const huge = new Uint8Array(10 * 2 ** 20 + 1);
  const media = { 'a.png': PICTURE, 'b.png': PICTURE, 'c.svg': PICTURE, 'huge.png': huge };
  const settings = { picturePrompt: 'Whose flag?' };
  const { pairs, items, remarks } = await list(notes, { media, settings });
  assert.deepEqual(pairs, ['Whose flag? → Peru', 'Chile → See the picture', ' → Cuba']);
  assert.deepEqual(
    items.map(({ picture, mediaSide }) => picture && `${picture} ${mediaSide}`),
    ['a.png prompt', 'b.png answer', undefined],
  );
  assert.deepEqual(remarks.picture, ['1 b.png', '2 a.png', '3 c.svg', '3 gone.png', '3 huge.png']);
});

test('importing again keeps the words that the learner gave a picture', async () => {
  const notes = [{ fields: ['<img src="a.png">', 'Perù'] }];
  const source = await openBytes(buildPackage(notes, { media: { 'a.png': PICTURE } }));
  const settings = { picturePrompt: 'Quale paese?', promptLang: 'it', answerLang: 'it' };
  const [item] = (await readDeck(source, settings)).items;
  const existing = [{ ...item, answer: 'Peru', mediaType: 'image' }];
  const { match } = await readDeck(source, {}, { existing });
  assert.deepEqual(match.rows[0].changes, { answer: 'Perù' });
});

describe('progress', () => {
  const review = (ivl, rest) => ({ type: 2, queue: 2, due: 100, ivl, reps: 9, lapses: 2, ...rest });
  const withCards = async (cards, settings) =>
    (
      await list(
        cards.map((card) => ({ fields: ['a', 'b'], cards: [card, review(1)] })),
        { settings },
      )
    ).items;
  const dayStart = (day) => CREATED_AT + day * DAY + HOUR;

  test('puts a card in the highest box whose wait its interval covers', async () => {
    const items = await withCards([1, 2, 3, 4, 7, 8, 15, 16, 90].map((days) => review(days)));
    assert.deepEqual(
      items.map(({ start }) => start.box),
      [1, 2, 2, 3, 3, 4, 4, 5, 5],
    );
    assert.deepEqual(items[8].start, {
      box: 5,
      correctCount: 7,
      wrongCount: 2,
      lastSeenAt: dayStart(10),
      dueAt: dayStart(100),
      restUntil: dayStart(100),
    });
  });

  test('reads new, learning, suspended, filtered and postponed cards', async () => {
    const [fresh, learning, lapsed, suspended, filtered, postponed] = await withCards([
      { due: 7896 },
      { type: 1, queue: 1, due: NOW / 1000 - 600 },
      review(30, { type: 3, queue: 3, due: 101 }),
      review(4, { queue: -1 }),
      review(4, { due: -100_000, odue: 103, odid: 1, did: 77 }),
      review(1, { due: 300 }),
    ]);
    assert.deepEqual([fresh.start, fresh.setAside], [undefined, false]);
    assert.deepEqual([learning.start.box, learning.start.dueAt], [0, NOW - 600_000]);
    assert.deepEqual([lapsed.start.box, lapsed.start.dueAt], [0, dayStart(101)]);
    assert.deepEqual([suspended.start.box, suspended.setAside], [3, true]);
    assert.equal(filtered.start.dueAt, dayStart(103));
    assert.deepEqual([postponed.start.lastSeenAt, postponed.start.dueAt], [NOW, dayStart(300)]);
  });

  test('stays behind for a learner who starts afresh', async () => {
    const [item] = await withCards([review(30, { queue: -1 })], { afresh: true });
    assert.deepEqual([item.start, item.setAside], [undefined, undefined]);
  });

  test('of a cloze note goes to each gap from its own card', async () => {
    const cards = [review(20, { ord: 2 }), { ord: 0 }];
    const { pairs, items, remarks } = await list([
      { type: CLOZE, fields: ['{{c1::Lima}} is in {{c3::Peru}}', 'Since 1535'], cards },
      { type: CLOZE, fields: ['{{c1::image-occlusion:rect:left=.2:top=.3}}', 'Heart'] },
    ]);
    assert.deepEqual(pairs, ['___ is in Peru → Lima', 'Lima is in ___ → Peru']);
    assert.deepEqual(
      items.map(({ start, note, sourceId }) => [start?.box, note, sourceId]),
      [
        [undefined, 'Since 1535', 'guid0 c1'],
        [5, 'Since 1535', 'guid0 c3'],
      ],
    );
    assert.deepEqual(remarks, { occlusion: ['2 Heart'] });
  });
});

test('equal notes give one item, with the progress of the one that was studied', async () => {
  const studied = { type: 2, queue: 2, ivl: 20, due: 110 };
  for (const cards of [
    [{}, studied],
    [{ type: 2, queue: -1, ivl: 1 }, studied],
    [studied, { queue: -1 }],
  ]) {
    const notes = cards.map((card) => ({ fields: ['via', 'road'], cards: [card] }));
    const { items } = await readDeck(await openBytes(buildPackage(notes)));
    assert.deepEqual(
      items.map(({ start, setAside }) => [start.box, setAside]),
      [[5, false]],
    );
  }
});

test('no sound is read from the file', async () => {
  const media = { 'a.mp3': randomBytes(2 ** 21), 'a.png': PICTURE };
  const file = memoryFile('deck.apkg', buildPackage([{ fields: ['a', 'b'] }], { media }));
  const source = await openFile(file);
  await (
    await source.openPictures(['a.png'])
  )('a.png');
  assert.ok(file.bytesRead < file.size / 4, `${file.bytesRead} bytes were read`);
});

test('the decoy is refused when the real database is missing or unknown', async () => {
  const { 'collection.anki21b': real, meta, ...rest } = packageEntries([{ fields: ['a', 'b'] }]);
  await assert.rejects(openBytes(zipSync({ ...rest, meta })), { code: 'fileDamaged' });
  await assert.rejects(openBytes(zipSync(rest)), { code: 'fileDamaged' });
  const future = { ...rest, meta: Uint8Array.of(8, 4), 'collection.anki30': real };
  await assert.rejects(openBytes(zipSync(future)), { code: 'packageTooNew' });
});
