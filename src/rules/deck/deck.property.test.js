import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { Refusal } from '../Refusal.js';
import { collectionContent, itemContent, validate } from '../validation.js';
import { withLanguages } from './deckLanguages.js';
import { readDeck } from './readDeck.js';
import { ENGLISH } from './testing/decks.js';
import { writeCsv } from './writeCsv.js';

const RUNS = { seed: 20270106, numRuns: 80 };
const AWKWARD = [
  ...`"',;|\t\n\r #=+-@\\\0\ufeff\ufffd\u2028aè水😀`,
  ...['```', '---', 'sep=', '#html:true\n', '<b>', '&amp;', 'Front', 'Back', '{{c1::x}}', ', '],
  ...['\n- ', '\n1. ', '**', '\nQ: ', '\nA: ', '\n|---|\n', ' -> ', '[sound:x]', '<sup>', 'A'],
];
const awkwardText = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength, size: 'max' });
const text = fc.oneof(awkwardText(6), fc.string({ unit: 'binary' }));
const language = fc.constantFrom('en', 'it', 'pt-BR', 'zh-Hant-TW', 'haw');
const validItem = fc
  .record({
    prompt: text,
    answer: text,
    distractors: fc.array(text, { maxLength: 3 }),
    promptLang: language,
    answerLang: language,
    promptSayAs: text,
    answerSayAs: text,
    note: text,
    tags: fc.array(text, { maxLength: 3 }),
  })
  .map((input) => validate(itemContent, input).value)
  .filter(Boolean);
const distinctItems = fc.uniqueArray(validItem, { minLength: 1, selector: JSON.stringify });
const title = text
  .map((typed) => validate(collectionContent, { title: typed }).value?.title)
  .filter(Boolean);

const asFile = (content) => ({ kind: 'text', bytes: Buffer.from(content) });

test('export then import gives back any title and any distinct items', () =>
  fc.assert(
    fc.asyncProperty(distinctItems, title, async (items, named) => {
      const deck = await readDeck(asFile(writeCsv(items, named)));
      assert.deepEqual([deck.title, deck.items], [named, items]);
    }),
    RUNS,
  ));

test('an export starts no formula, and keeps texts that differ only in letter case', async () => {
  const { items } = await readDeck('=1+1\t<b>two</b>\t-2\t@x\nδ\tdelta', {
    uses: { 2: 'wrong', 3: 'tags' },
  });
  const all = [...items, { ...items[1], prompt: 'Δ' }].map((item) => withLanguages(item, ENGLISH));
  const csv = writeCsv(all, '+Sums');
  assert.equal(csv.split('\r\n')[1], `"'=1+1",<b>two</b>,"'-2",,,en,en,,,,"'@x","'+Sums"`);
  assert.deepEqual((await readDeck(csv)).items, all);
});

async function assertReadOrRefused(source, settings) {
  try {
    for (const read of (await readDeck(source, settings)).items) {
      const { sourceId, ...item } = withLanguages(read, ENGLISH);
      assert.deepEqual(validate(itemContent, item), { value: item });
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

test('any bytes give valid items or a refusal', () => {
  const content = fc.oneof(fc.uint8Array({ maxLength: 200, size: 'max' }), awkwardText(80));
  const mark = fc.option(awkwardText(2).filter(Boolean), { nil: undefined, freq: 2 });
  const settings = fc.record({
    encoding: fc.constantFrom('utf-8', 'windows-1252', 'utf-16le'),
    separator: mark,
    rowEnd: mark,
    header: fc.option(fc.boolean(), { nil: undefined }),
  });
  return fc.assert(fc.asyncProperty(content.map(asFile), settings, assertReadOrRefused), {
    ...RUNS,
    numRuns: 400,
  });
});

test('a list that is cut short or has bytes flipped gives valid items or a refusal', () => {
  const list = fc.constantFrom(
    '#separator:tab\n#html:true\n#guid column:1\n#deck column:2\ng\tA::B\t"<ruby>猫<rt>ねこ</rt></ruby>"\t{{c1::x}}<sup>2</sup>',
    'No.,Question,A,B,C,Correct answer,Notes,Tags\n1,"Peru, then?",Quito,Lima,3,B,"a\nb",x y',
    '# Pets\n\n| Term | Meaning |\n|---|---|\n| **cane** | dog |',
    '1. **Q:** Peru?\n   **A:** Lima\n\n2. **Q:** Chile?\n   **A:** Santiago',
    '• 你好 – nǐ hǎo – hello\n• 狗 – gǒu – dog',
  );
  const flips = fc.array(fc.tuple(fc.nat(), fc.nat(127)), { maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(list, flips, fc.nat(40), (whole, flipped, cut) => {
      const { bytes } = asFile(whole);
      for (const [at, bits] of flipped) bytes[at % bytes.length] ^= bits;
      return assertReadOrRefused(asFile(bytes.subarray(0, bytes.length - cut)));
    }),
    { ...RUNS, numRuns: 250 },
  );
});

test('whatever is guessed, each line is in an item or is reported', () => {
  const opening = fc.constantFrom('', '', '', '- ', '1. ', '# ', 'Q: ', 'A: ', '| ', '\n', '"');
  const ending = fc.constantFrom(
    '',
    '',
    '\tb',
    ',b',
    ', b, c',
    ' - b',
    ': b',
    ' | b |',
    '\n|---|',
    '"',
  );
  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(opening, ending), { maxLength: 6 }), async (lines) => {
      const source = lines.map(([before, after], n) => `${before}x${n}x${after}`).join('\n');
      const { items, rejected, duplicates, remarks, guesses } = await readDeck(source);
      const told = JSON.stringify([items, rejected, duplicates, remarks, guesses]);
      const hasUnusedColumn = guesses.some(({ kind }) => kind === 'none');
      lines.forEach((_, n) => assert.ok(told.includes(`x${n}x`) || hasUnusedColumn, source));
    }),
    { ...RUNS, numRuns: 400 },
  );
});

// Work that grew with the square of the length would take these many minutes.
test('a long line of any one awkward piece is read to the end', { timeout: 60_000 }, async () => {
  const pieces = [
    '"',
    '"a,',
    ' ',
    ',',
    '<',
    '<a ',
    '<style>',
    '[sound:',
    '{{c1::',
    "'",
    '*a',
    '\\(',
    '|-',
  ];
  for (const piece of pieces) {
    for (const top of ['a,', '- a: ', '#html:true\na\t']) {
      const { items } = await readDeck(`${top}${piece.repeat(150_000 / piece.length)}z`);
      assert.ok(items.length <= 1);
    }
  }
});
