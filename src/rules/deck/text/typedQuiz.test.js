import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDeck } from '../readDeck.js';
import { guessesOf, linesOf, readPairs } from '../testing/decks.js';

const questionsOf = ({ items }) =>
  items.map(({ prompt, answer, distractors }) => `${prompt} ${answer} / ${distractors}`);

test('a typed quiz gives its right option as the answer, and the others as wrong', async () => {
  for (const text of [
    '1. Peru?\na) Quito\nb) Lima\nc) Bern\nAnswer: b',
    'Peru?\r\nA. Quito\r\nB. Lima\r\nC. Bern\r\nANSWER: B\r\n\r\n',
    'Q1. Peru?\n\n(a)\tQuito\n(b)\tLima\n(c)\tBern\n\nAns. (b)',
    '### Question 1\n**Peru?**\n- A) Quito\n- B) Lima\n- C) Bern\n**Correct answer:** B) Lima\n---',
    '1) Peru? a) Quito b) Lima c) Bern Answer: b',
    'Peru?\na. Quito    b. Lima\nc. Bern\nRespuesta correcta: Lima.',
    'Peru?\na) Quito\n*b) Lima\nc) Bern',
    'Peru?\na) Quito\nb) Lima ✓\nc) Bern',
  ]) {
    const deck = await readDeck(text);
    assert.deepEqual(questionsOf(deck), ['Peru? Lima / Quito,Bern'], text);
    assert.deepEqual([guessesOf(deck), deck.remarks], [['option: A, B, C'], {}], text);
  }
});

test('every line of a typed quiz is used or reported', async () => {
  const deck = await readDeck(
    [
      'Capitals',
      '1. Peru?\na) Quito\nb) Lima\nAnswer: b\nExplanation: On the coast',
      '2. Cuba?\nAnswer: Havana',
      '3. Bolivia?\na) both a) and b)\nb) La Paz, or\nSucre\nAnswer: b',
      '4. Chile?\na) Santiago\nb) Lima',
      '5. Norway?\na) Oslo\nb) Bern\nAnswer: d',
      'Good luck!',
    ].join('\n'),
  );
  assert.deepEqual(questionsOf(deck), [
    'Peru? Lima / Quito',
    'Cuba? Havana / ',
    'Bolivia? La Paz, or Sucre / both a) and b)',
  ]);
  assert.deepEqual([deck.title, deck.items[0].note], ['Capitals', 'On the coast']);
  assert.deepEqual(linesOf(deck.rejected), [14, 17]);
  assert.deepEqual(linesOf(deck.remarks.ignored), [1, 21]);
});

test('letters without a key are no quiz', async () => {
  assert.deepEqual(await readPairs('Pets\na) cane - dog\nb) re - king'), [
    'cane → dog',
    're → king',
  ]);
  assert.deepEqual(await readPairs('Q: Pets?\nAnswer: two\na) dog\nb) cat\nQ: Re?\nAnswer: king'), [
    'Pets? → two\na) dog\nb) cat',
    'Re? → king',
  ]);
  assert.deepEqual(
    await readPairs('Q: Say\na) re\nb) via\nAnswer: king, road\nQ: Zio?\nAnswer: uncle'),
    ['Say\na) re\nb) via → king, road', 'Zio? → uncle'],
  );
});
