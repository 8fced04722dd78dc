import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDeck } from '../readDeck.js';

/** Guessed languages, for `withLanguages`. */
export const ENGLISH = { promptLang: { tag: 'en' }, answerLang: { tag: 'en' } };

export const ITALIAN_LIST = `il formaggio,the cheese
la famiglia,the family
lo zucchero,the sugar
la stazione,the railway station
gli occhiali,the glasses
il pomeriggio,the afternoon
la spiaggia,the beach
la chiave,the key`;

export const pairsOf = ({ items }) => items.map(({ prompt, answer }) => `${prompt} → ${answer}`);

export const linesOf = (rows = []) => rows.map(({ line }) => line);

export const readPairs = async (text, settings) => pairsOf(await readDeck(text, settings));

export const firstItem = async (text, settings) => (await readDeck(text, settings)).items[0];

/** What the preview says of a deck as a whole, as in `note: Example`. */
export const guessesOf = ({ guesses }) =>
  guesses.map(({ kind, text, columns }) =>
    [kind, text ?? columns?.map(({ name, index }) => name || index + 1).join(', ')]
      .filter(Boolean)
      .join(': '),
  );

/** Tests that each `[text, ...pairs]` gives those pairs, and has no row rejected. */
export function testCleanLists(cases) {
  for (const [name, [text, ...pairs]] of Object.entries(cases)) {
    test(name, async () => {
      const deck = await readDeck(text);
      assert.deepEqual(pairsOf(deck), pairs);
      assert.deepEqual(deck.rejected, []);
    });
  }
}
