import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guessLanguages, isOpen, withLanguages } from './deckLanguages.js';
import { readDeck } from './readDeck.js';
import { ITALIAN_LIST } from './testing/decks.js';

/** Each side's language, with a question mark where the preview asks. */
async function languagesOf(text, { settings, usual, loadDetector } = {}) {
  const { items } = await readDeck(text, settings);
  const guessed = await guessLanguages(items, usual, loadDetector);
  const item = withLanguages(items[0], guessed);
  return ['promptLang', 'answerLang']
    .map((field) => item[field] + (isOpen(guessed[field]) ? '?' : ''))
    .join(' ');
}

test("languages are detected, but a header outranks that, and the learner's choice both", async () => {
  assert.equal(await languagesOf(ITALIAN_LIST), 'it en');
  const named = `Latin,Meaning\n${ITALIAN_LIST}`;
  assert.equal(await languagesOf(named), 'la en');
  assert.equal(await languagesOf(named, { settings: { promptLang: 'es' } }), 'es en');
  assert.equal(await languagesOf('水,みず,water'), 'ja en?');
});

test('without the detector it asks, unless the collection has had its languages set', async () => {
  const loadDetector = () => Promise.reject(new Error('offline'));
  const within = (promptLang, answerLang) =>
    languagesOf(ITALIAN_LIST, { loadDetector, usual: { promptLang, answerLang } });
  assert.equal(await within(), 'en? en?');
  assert.equal(await within('en', 'en'), 'en? en?');
  assert.equal(await within('it', 'en'), 'it en');
  assert.equal(await within('ru', 'de'), 'en? de');
});
