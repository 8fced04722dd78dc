import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readDeck } from '../readDeck.js';
import { firstItem, guessesOf, linesOf, pairsOf } from '../testing/decks.js';

test('extra columns are offered and remarked on, and become wrong answers on request', async () => {
  const text = 'sì,yes\nno,no,maybe,never,always';
  const deck = await readDeck(text);
  assert.deepEqual([deck.layout.columns.length, deck.items[1].distractors], [5, []]);
  assert.deepEqual(deck.remarks.extra, [{ line: 2, text: 'maybe,never,always' }]);
  const asked = await readDeck(text, { uses: { 2: 'wrong', 3: 'wrong', 4: 'wrong' } });
  assert.deepEqual([asked.items[1].distractors, asked.remarks], [['maybe', 'never', 'always'], {}]);
});

test('wrong answers named by the header go only with their own answer', async () => {
  const text = 'Wrong answer 2,wrong_answer_1,Answer,Prompt\nsix,five,one,uno';
  assert.deepEqual((await firstItem(text)).distractors, ['five', 'six']);
  const swapped = await firstItem(text, { prompt: 2 });
  assert.deepEqual([swapped.prompt, swapped.answer, swapped.distractors], ['one', 'uno', []]);
});

test('a wrong answer never stands in for a missing answer column', async () => {
  const deck = await readDeck('Prompt,Wrong answer 1\nuno,two');
  assert.deepEqual([deck.items, deck.rejected[0].field], [[], 'answer']);
});

test('named columns fill the note and the tags, and the unused ones are reported', async () => {
  const deck = await readDeck(
    'Front,Back,Notes,Example,Unit,Category,Tags,Page,Empty\ncane,dog,m.,Il cane.,3,Small pets,a1 Week 2,12,',
  );
  const [{ note, tags }] = deck.items;
  assert.deepEqual([note, tags], ['m.\nIl cane.', ['Unit 3', 'Small pets', 'a1', 'Week 2']]);
  assert.deepEqual(guessesOf(deck).slice(1), [
    'note: Notes, Example',
    'tags: Unit, Category, Tags',
    'none: Page',
  ]);
  assert.deepEqual((await firstItem('Front;Back;Tags\na;b;strong verbs, a1')).tags, [
    'strong verbs',
    'a1',
  ]);
});

test('row numbers may have gaps, and other leading columns are prompts', async () => {
  for (const [text, pair] of [
    ['1,cane,dog\n2,re,king\n4,via,road\n5,zio,uncle', 'cane → dog'],
    ['1,uno,m\n2,due,m\n3,tre,m\n10,dieci,m', '1 → uno'],
    ['English,inglés,m\nGerman,alemán,m', 'English → inglés'],
  ]) {
    assert.equal(pairsOf(await readDeck(text))[0], pair);
  }
});

test('a transcription between the sides becomes the note', async () => {
  for (const [text, pair, note] of [
    ['你好\tni3hao3\thello\n谢谢\txie4xie5\tthanks', '你好 → hello', 'ni3hao3'],
    ['你好 - nǐ hǎo - hello\n女人 - nǚrén - woman', '你好 → hello', 'nǐ hǎo'],
    ['爱,愛,ài,love\n八,八,bā,eight', '爱 → love', 'ài'],
    ['男人\tman\tnánrén\n狗\tdog\tgǒu', '男人 → man', 'nánrén'],
    ['猫\tneko\tcat\n学校\tgakkō\tschool', '猫 → cat', 'neko'],
    ['男\tman\tnoun\n歌\tsong\tnoun', '男 → man', ''],
    ['chien\t/ʃjɛ̃/\tdog', 'chien → dog', '/ʃjɛ̃/'],
  ]) {
    const deck = await readDeck(text);
    assert.deepEqual([pairsOf(deck)[0], deck.items[0].note], [pair, note]);
  }
});

test('a kana reading is how the word is said, on whichever side the word is', async () => {
  for (const header of ['expression,reading,meaning\n', '']) {
    const text = `${header}水,みず,water`;
    const item = await firstItem(text);
    assert.deepEqual([item.answer, item.promptSayAs], ['water', 'みず']);
    const swapped = await firstItem(text, { prompt: 2, answer: 0 });
    assert.deepEqual([swapped.promptSayAs, swapped.answerSayAs], ['', 'みず']);
    assert.equal((await firstItem(text, { uses: { 1: 'none' } })).promptSayAs, '');
  }
});

test('a column that is not there, or is chosen twice, is refused', async () => {
  await assert.rejects(readDeck('a,b', { answer: 4 }), { code: 'deckNoColumn' });
  await assert.rejects(readDeck('a,b', { prompt: 1, answer: 1 }), { code: 'deckSameColumn' });
});

test('a workbook gives its first sheet or the chosen one, and names the others', async () => {
  const sheet = (name, cells) => ({ name, rows: [{ line: 3, cells }] });
  const book = {
    kind: 'workbook',
    sheets: [sheet('Pets', ['cane', 'dog']), sheet('Food', ['pane', 'bread'])],
  };
  assert.deepEqual(guessesOf(await readDeck(book)), ['otherSheets: Food']);
  const deck = await readDeck(book, { sheet: 1 });
  assert.deepEqual([deck.title, pairsOf(deck)], ['Food', ['pane → bread']]);
  assert.deepEqual((await readDeck({ kind: 'workbook', sheets: [] })).items, []);
});

describe('a quiz sheet', () => {
  const HEADER = 'Question,Answer 1,Answer 2,Answer 3,Answer 4,Correct answer';
  const answersOf = ({ items }) => items.map((item) => `${item.answer} / ${item.distractors}`);
  const readQuiz = async (...lines) => answersOf(await readDeck(lines.join('\n')));

  test('names its answer by number, letter or text', async () => {
    for (const key of ['2', '２', 'b', 'B)', 'Answer 2', 'lima', 'Lima.', 'B) Lima', '2. Lima']) {
      assert.deepEqual(await readQuiz(HEADER, `Peru?,Quito,Lima,Bern,Oslo,${key}`), [
        'Lima / Quito,Bern,Oslo',
      ]);
    }
    const mixed = ['1', 'B', 'Bern'].map((key) => `${key}?,Quito,Lima,Bern,,${key}`);
    assert.deepEqual(await readQuiz(HEADER, ...mixed), [
      'Quito / Lima,Bern',
      'Lima / Quito,Bern',
      'Bern / Quito,Lima',
    ]);
  });

  test('may name its columns in other ways', async () => {
    for (const header of [
      'Question,A,B,Answer',
      'Question,Option 1,Option 2,Key',
      'Item,Answer option 1,Answer option 2,Correct answer number',
      'Frage,Antwort A,Antwort B,Richtig',
      'Question,Choix 1,Choix 2,Réponse correcte',
      'Вопрос,Вариант 1,Вариант 2,Правильный ответ',
      'question_text,option_a,option_b,correct',
      'Question - max 120 characters,Answer 1 - max 75 characters,Answer 2 (Optional),Correct answer(s) - choose at least one',
    ]) {
      assert.deepEqual(await readQuiz(header, 'Peru?,Quito,Lima,2'), ['Lima / Quito'], header);
    }
  });

  test('may have a worked solution, and questions without options', async () => {
    assert.deepEqual(
      await readQuiz(
        'Question,A,B,Answer,Solution',
        'Peru?,Quito,Lima,B,See map',
        'Cuba?,,,Havana',
      ),
      ['Lima / Quito', 'Havana / '],
    );
  });

  test('counts its options by their names, in whatever order they stand', async () => {
    assert.deepEqual(await readQuiz('Answer,B,A,Question', '2,Lima,Quito,Peru?'), ['Lima / Quito']);
  });

  test('of numbers is read as all its rows allow, and a doubt is reported', async () => {
    const sum = '2+2,3,4,5,6';
    assert.deepEqual(await readQuiz(HEADER, `${sum},4`, '5+5,9,10,11,12,10'), [
      '4 / 3,5,6',
      '10 / 9,11,12',
    ]);
    assert.deepEqual(await readQuiz(HEADER, '3+3,3,4,5,6,4', '5+5,9,10,11,12,2'), [
      '6 / 3,4,5',
      '10 / 9,11,12',
    ]);
    assert.deepEqual(linesOf((await readDeck(`${HEADER}\n${sum},4`)).remarks.doubtfulKey), [2]);
  });

  test('never offers a right option as wrong, and rejects a key that names none', async () => {
    const deck = await readDeck(`${HEADER}\nEven?,one,two,three,four,"2,4"\nOdd?,one,two,,,7`);
    assert.deepEqual(answersOf(deck), ['two, four / one,three']);
    assert.deepEqual(
      deck.rejected.map(({ line, code }) => [line, code]),
      [[3, 'noSuchOption']],
    );
  });

  test('whose keys all miss gives no item', async () => {
    assert.deepEqual(await readQuiz(HEADER, 'Peru?,Quito,Lima,Bern,Oslo,5'), []);
  });

  test('may list only the wrong options', async () => {
    assert.deepEqual(await readQuiz('Question,Answer,Option 1,Option 2', 'Peru?,Lima,Quito,Bern'), [
      'Lima / Quito,Bern',
    ]);
  });
});
