import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { LANGUAGES } from './languages.js';
import { readingMs, speechPieces } from './speechPieces.js';
import { spokenText } from './spokenText.js';

const said = (text, lang = 'it', settings) => spokenText({ text, lang }, settings).text;

const CHANGED = [
  ['correre [intr.]', 'correre'],
  ['correre[intr.], saltare [tr.].', 'correre, saltare.'],
  ['[intr.]', 'intr.'],
  ['Io ___ italiano', 'Io spazio italiano'],
  ['Io _ italiano', 'Io spazio italiano'],
  ['Io [...] italiano', 'Io spazio italiano'],
  ['___', 'spazio'],
  ['andare / venire', 'andare, venire'],
  ['lui/lei/Lei', 'lui, lei, Lei'],
  ['il / la', 'il, la'],
  ['io / l’altro', 'io, l’altro'],
  ['犬／猫', '犬, 猫'],
  ['il gatto 🐱', 'il gatto'],
  ['👩‍👩‍👧 la famiglia 🇮🇹 ❤️ 👍🏽', 'la famiglia'],
  ['uno\ndue.\ntre', 'uno, due. tre'],
  ['  ?! … ', ''],
];
const UNCHANGED = [
  ...['🐱', '🍎 + 🍎', '3/4', '10 / 2', 'km/h', 'm/s', 'km / h', 'mg/kg', 'kcal/mol', '7 × 8'],
  ...['f(x)', 'a < b', 'a / b', 'v = spazio / tempo', 'a[i]', '[0, 1]', 'snake_case', '+'],
];

for (const [shown, expected] of [...CHANGED, ...UNCHANGED.map((text) => [text, text])]) {
  test(`${JSON.stringify(shown)} is said as "${expected}"`, () =>
    assert.equal(said(shown), expected));
}

test('a setting reads the notes', () => {
  assert.equal(said('correre [intr.]', 'it', { readNotes: true }), 'correre intr.');
});

test('every listed language has a word for the gap, and any other gets a pause', () => {
  for (const { tag } of LANGUAGES) assert.match(said('1 ___ 2', tag), /^1 \p{L}.* 2$/u, tag);
  assert.equal(said('a ___ b', 'xx'), 'a … b');
});

test('"Say it as" stands in for the text, so no word is highlighted', () => {
  const script = spokenText({ text: '今日', lang: 'ja', sayAs: 'きょう' });
  assert.deepEqual([script.text, script.shownRange(0, 3)], ['きょう', null]);
  assert.equal(spokenText({ text: 'ciao', lang: 'it', sayAs: ' ' }).text, 'ciao');
});

const awkwardText = fc.string({
  unit: fc.constantFrom(...'ab7猫 \n_[]/.,🐱', '___', 'parola', '[nota]'),
  maxLength: 80,
  size: 'max',
});

test('whatever is said maps into the shown text, and no gap is left as underscores', () => {
  const property = fc.property(awkwardText, (text) => {
    const script = spokenText({ text, lang: 'it' });
    assert.doesNotMatch(script.text, /__/);
    for (const word of script.text.matchAll(/parola/g)) {
      const { start, end } = script.shownRange(word.index, word.index + word[0].length);
      assert.equal(text.slice(start, end), 'parola');
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('pieces hold the whole text, within the limit and in whole characters', () => {
  const property = fc.property(awkwardText, fc.constantFrom(0.3, 1, 2), (text, rate) => {
    const pieces = speechPieces(text, { rate, limitMs: 3000 });
    const bare = (value) => value.replace(/\s/g, '');
    assert.equal(bare(pieces.map((piece) => piece.text).join('')), bare(text));
    for (const piece of pieces) {
      assert.ok(text.startsWith(piece.text, piece.offset));
      assert.ok(piece.text.isWellFormed() && readingMs(piece.text, rate) <= 3000);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('pieces end at a sentence where they can', () => {
  const pieces = speechPieces('Uno, due. Tre, quattro e cinque.', { rate: 1, limitMs: 1800 });
  assert.deepEqual(
    pieces.map((piece) => piece.text),
    ['Uno, due. ', 'Tre, quattro e cinque.'],
  );
});
