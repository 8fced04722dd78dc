import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { Refusal } from '../Refusal.js';
import { comparisonKey } from '../text.js';
import { itemContent, validate } from '../validation.js';
import { decodeDeck } from './decodeDeck.js';
import { readDeck } from './readDeck.js';
import { writeCsv } from './writeCsv.js';

const RUNS = { seed: 20270106, numRuns: 400 };
const AWKWARD = [
  ...`"',;|\t\n\r #=+-@\\\0\ufeff\ufffd\u2028aè水😀`,
  ...['```', '---', 'sep=', '#html:true\n', '<b>', '&amp;', 'Front', 'Back', '{{c1::x}}', ', '],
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
  })
  .map((input) => validate(itemContent, input).value)
  .filter(Boolean);
const distinctItems = fc.uniqueArray(validItem, {
  selector: ({ prompt, answer }) => JSON.stringify([prompt, answer].map(comparisonKey)),
});

test('export then import gives back any set of distinct valid items', () => {
  fc.assert(
    fc.property(distinctItems, (items) => {
      assert.deepEqual(readDeck(decodeDeck(Buffer.from(writeCsv(items)))).items, items);
    }),
    RUNS,
  );
});

test('no exported cell starts a formula', () => {
  const [item] = readDeck('=1+1\t<b>two</b>\t-2\t@x', { wrong: [2, 3] }).items;
  assert.equal(writeCsv([item]).split('\r\n')[1], `"'=1+1",<b>two</b>,"'-2","'@x",,en,en,,`);
  assert.deepEqual(readDeck(writeCsv([item])).items, [item]);
});

test('any bytes give valid items or a refusal', () => {
  const anyBytes = fc.oneof(
    fc.uint8Array({ maxLength: 200, size: 'max' }),
    awkwardText(80).map((source) => Buffer.from(source)),
  );
  const mark = fc.option(awkwardText(2).filter(Boolean), { nil: undefined, freq: 2 });
  const encoding = fc.constantFrom('utf-8', 'windows-1252', 'utf-16le');
  fc.assert(
    fc.property(anyBytes, encoding, mark, mark, (bytes, label, separator, rowEnd) => {
      try {
        const { items } = readDeck(decodeDeck(bytes, label), { separator, rowEnd });
        for (const item of items) assert.deepEqual(validate(itemContent, item), { value: item });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }),
    { ...RUNS, numRuns: 1500 },
  );
});

test('each line of a list is an item or is accounted for', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ab ,;#"'), maxLength: 4 });
  const lines = fc.array(fc.array(cell, { maxLength: 3 }).map((cells) => `x${cells.join('\t')}`));
  fc.assert(
    fc.property(lines, (source) => {
      const deck = readDeck(source.join('\n'), { separator: '\t', rowEnd: '\n', quotes: false });
      const { items, rejected, duplicates, remarks } = deck;
      const accounted = [items, rejected, duplicates, remarks.joined, remarks.ignored].flat();
      assert.equal(accounted.length, source.length);
    }),
    RUNS,
  );
});

// Work that grew with the square of the length would take these hours.
test('a megabyte of any one awkward piece is read to the end', { timeout: 60_000 }, () => {
  for (const piece of ['"', '"a,', ' ', ',', '<', '<style>', '[sound:', '{{c1::', '\n"', "'"]) {
    for (const top of ['a,', '#html:true\na\t']) {
      const source = top + piece.repeat(piece.includes('\n') ? 50_000 : 1e6 / piece.length);
      assert.ok(readDeck(source).items.length <= 1);
    }
  }
});
