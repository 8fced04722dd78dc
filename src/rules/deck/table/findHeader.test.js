import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDeck } from '../readDeck.js';
import { firstItem, guessesOf, linesOf, pairsOf } from '../testing/decks.js';

test('a header is known by its names or by what stands under it, and is reported', async () => {
  for (const [header, rows, first] of [
    ['Country,Capital', 'Peru,Lima', 'Peru → Lima'],
    ['No.,Country,Capital', '1,Peru,Lima', 'Peru → Lima'],
    ['Pos,Bone,Limb', '1,Ulna,Arm\n2,Femur,Leg', 'Ulna → Arm'],
    ['Bone,Limb,Notes', 'Ulna,Arm,Long', 'Ulna → Arm'],
    [
      'Bone,Definition',
      'ulna,an arm bone\nfemur,a leg bone\nrib,a side bone',
      'ulna → an arm bone',
    ],
    ['Peak,Height', 'Everest,8849\nK2,8611\nLhotse,8516', 'Everest → 8849'],
    ['Front,Back,Wrong 1', 'a,b,Wrong 7', 'a → b'],
    ['Number,Italian', '1,uno\n2,due', '1 → uno'],
    ['Character,Pinyin,English', '狗,gǒu,dog', '狗 → dog'],
    ['Hiragana,Romaji', 'あ,a', 'あ → a'],
    ['Topic,Summary,Notes', 'Ion,An atom,p. 3\nCell,A unit,p. 4', 'Ion → An atom'],
    ['Lesson,Word,Example', '1,re,Il re\n2,via,La via', 're → Il re'],
    ['Sentence,Translation,Speaker', 'Ciao,Hi,Ada', 'Ciao → Hi'],
  ]) {
    const deck = await readDeck(`${header}\n${rows}`);
    assert.equal(pairsOf(deck)[0], first);
    assert.equal(guessesOf(deck)[0], `header: ${header.replaceAll(',', ', ')}`);
  }
});

test('a first row that only resembles a header is an item', async () => {
  for (const text of [
    'el perro,dog,Spanish,Lesson 1\nle chat,cat,French,Lesson 2',
    'El perro,Dog,Spanish,Lesson 1\nEl gato,Cat,Spanish,Lesson 1',
    'la parola,word,Italian,noun\nle chat,cat,French,noun',
    'Question 1,Answer 1\nQuestion 2,Answer 2',
    'Italian,English,cane,dog\nItalian,English,re,king',
    'country,paese\ncapital,capitale',
    'Land,Country\nStadt,Town',
    'remark,mot\ndog,chien',
    'tedesco,German\ncane,dog',
    'es,it\ncane,dog',
    'word,palabra,noun\nrun,correr,verb',
    'parola inglese,English word\ncane,dog',
    'French toast,German bread\ncane,dog',
  ]) {
    assert.equal((await readDeck(text)).items.length, 2, text);
  }
});

test("no note of Anki's export is taken for a header or a title", async () => {
  const countOf = async (text) => (await readDeck(`#separator:comma\n${text}`)).items.length;
  for (const text of [
    'Country,Capital\nup,down\nin,out',
    'Hund,dog\nWort,Translation\nup,down',
    '#notetype column:1\nBasic,Front,Back\nBasic,up,down\nBasic,in,out',
  ]) {
    assert.equal(await countOf(text), 3, text);
  }
  assert.equal(await countOf('Front,Back\nup,down'), 1);
});

test('languages are known by their names in each other, by code, and beside a role', async () => {
  for (const header of ['Italiano,Inglese', 'IT,EN', 'Italian word,English meaning']) {
    const { prompt, promptLang, answerLang } = await firstItem(`${header}\ncane,dog`);
    assert.deepEqual([prompt, promptLang, answerLang], ['cane', 'it', 'en']);
  }
});

test('a title names the deck, and a repeated header is left out', async () => {
  const deck = await readDeck(
    'My verbs\n\nItalian,English\nandare,to go\nItalian,English\ndire,to say',
  );
  assert.deepEqual(pairsOf(deck), ['andare → to go', 'dire → to say']);
  assert.deepEqual([deck.title, linesOf(deck.remarks.ignored)], ['My verbs', [1, 5]]);
});
