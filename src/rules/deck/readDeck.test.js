import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LIMITS } from '../limits.js';
import { decodeDeck, ENCODINGS } from './decodeDeck.js';
import { readDeck } from './readDeck.js';

const bytes = (text) => Buffer.from(text, 'latin1');
const pairsOf = ({ items }) => items.map(({ prompt, answer }) => `${prompt} → ${answer}`);
const linesOf = (rows) => rows.map(({ line }) => line);

describe('text that reads with nothing rejected', () => {
  const cases = {
    semicolons: [
      'la mela;der Apfel\nperò;aber, jedoch',
      'la mela → der Apfel',
      'però → aber, jedoch',
    ],
    times: ["le nove,9:00\nl'una,1:00\nciao,hi", 'le nove → 9:00', "l'una → 1:00", 'ciao → hi'],
    'a quoted line break': ['essere,"sono\nsei"\navere,ho', 'essere → sono\nsei', 'avere → ho'],
    'quotes in the text': [
      'virgolette\t"Ciao" he said\npollici\t"5\ncane\tdog',
      'virgolette → "Ciao" he said',
      'pollici → "5',
      'cane → dog',
    ],
    'stray quotes that would pair up': ['a\t"5\nb\tx\nc\t12"', 'a → "5', 'b → x', 'c → 12"'],
    'no header': ['uno,one\ndue,two', 'uno → one', 'due → two'],
    'a first item that resembles a header': ['italiano,Italian', 'italiano → Italian'],
    'a first item with one column name': ['question,domanda', 'question → domanda'],
    'a header in another order': ['Back,Front\none,uno', 'uno → one'],
    'a header in German': ['RÜCKSEITE;Vorderseite\neins;uno', 'uno → eins'],
    'a title with a comma': ['Verbs, week 1\n\nFront,Back\nandare,to go', 'andare → to go'],
    'group names above the header': ['Week,One\nItalian,English\nre,king', 're → king'],
    'unknown names after an id': ['id,Country,Capital\n1,Peru,Lima', 'Peru → Lima'],
    'an item that reads "id"': ['id,that\nille,he', 'id → that', 'ille → he'],
    'a source and a target': ['Example,Source,Target\nil re,re,king', 're → king'],
    'a source that is a reference': ['Italian,English,Source\nre,king,Page 4', 're → king'],
    'a source before the question': ['Source,Question,Answer\nPage 4,re,king', 're → king'],
    'uneven spaces under three names': [
      'Italian, English, Notes\nil cigno,the swan, a bird\nil cane, the dog,a pet',
      'il cigno → the swan',
      'il cane → the dog',
    ],
    opposites: ['up,down\nfront,back', 'up → down', 'front → back'],
    'a separator line that is out of date': ['#separator:tab\nre,king', 're → king'],
    'a title and no header': ['Verbs,\n,\nandare,to go', 'andare → to go'],
    'a semicolon in a tabbed answer': [
      'piano\tslowly; floor\nforte\tloud',
      'piano → slowly; floor',
      'forte → loud',
    ],
    'a semicolon in every answer': [
      'piano,slowly; floor\nforte,loud; strong',
      'piano → slowly; floor',
      'forte → loud; strong',
    ],
    'unquoted commas in a Quizlet list': [
      'piano,slowly, softly\nperò, ma,but',
      'piano → slowly, softly',
      'però, ma → but',
    ],
    'a space before a quoted cell': ['però, "but, yet"\nsì, yes', 'però → but, yet', 'sì → yes'],
    dashes: ['cane - dog, hound\nre - king - ruler', 'cane → dog, hound', 're → king - ruler'],
    'a whole Quizlet set on one line': ['uno,one;due,two;', 'uno → one', 'due → two'],
    'numbered rows': ['1,cane,dog\n2,re,king\n3,sì,yes', 'cane → dog', 're → king', 'sì → yes'],
    'empty rows and mixed line ends': ['a,b\r\n,\r\n  \rc,d\n\n', 'a → b', 'c → d'],
    'a prompt that starts with #': ['#1,primo\n# of legs,4', '#1 → primo', '# of legs → 4'],
    "Excel's separator line": ['sep=;\na,b;c', 'a,b → c'],
    'a table copied from a chat': [
      '```\n| Term | Meaning |\n|---|:-:|\n| re | king |\n```',
      're → king',
    ],
    'markup and formulas': ['=1+1,<b>two</b> &amp;', '=1+1 → <b>two</b> &amp;'],
    'decomposed accents': ['citta\u0300,city', 'città → city'],
  };
  for (const [name, [text, ...pairs]] of Object.entries(cases)) {
    test(name, () => {
      const deck = readDeck(text);
      assert.deepEqual(pairsOf(deck), pairs);
      assert.deepEqual(deck.rejected, []);
    });
  }
});

describe('bytes', () => {
  test('a UTF-8 byte-order mark hides no directive', () => {
    const text = decodeDeck(bytes('\xEF\xBB\xBF#separator:tab\nsole\tsun'));
    assert.deepEqual(pairsOf(readDeck(text)), ['sole → sun']);
  });

  test('a UTF-16 byte-order mark is honoured', () => {
    const text = decodeDeck(Buffer.from('\ufeffpiù\tmore\r\n', 'utf16le'));
    assert.deepEqual(pairsOf(readDeck(text)), ['più → more']);
  });

  test('another encoding is refused until it is named', () => {
    const file = bytes('citt\xE0,city\nl\x92acqua,water');
    assert.throws(() => decodeDeck(file), {
      code: 'deckWrongEncoding',
      details: { encoding: 'UTF-8' },
    });
    assert.equal(ENCODINGS[0], 'windows-1252');
    assert.deepEqual(pairsOf(readDeck(decodeDeck(file, ENCODINGS[0]))), [
      'città → city',
      'l’acqua → water',
    ]);
    assert.throws(() => decodeDeck(file, 'klingon'), { code: 'deckUnknownEncoding' });
  });

  test('every offered encoding is known', () => {
    for (const label of ENCODINGS) assert.notEqual(decodeDeck(bytes('ab'), label), '');
  });

  test('workbooks and oversized files are refused', () => {
    assert.throws(() => decodeDeck(bytes('PK\x03\x04a,b')), { code: 'deckNotText' });
    assert.throws(() => decodeDeck(new Uint8Array(LIMITS.importBytes + 1)), {
      code: 'deckTooLarge',
    });
  });
});

describe('columns', () => {
  test('a title and a header give the name and the languages', () => {
    const deck = readDeck('My verbs\n\nItalian,English\nandare,to go');
    assert.deepEqual(pairsOf(deck), ['andare → to go']);
    assert.deepEqual(
      [deck.title, deck.items[0].promptLang, deck.items[0].answerLang],
      ['My verbs', 'it', 'en'],
    );
    assert.deepEqual(deck.remarks.ignored, [{ line: 1, text: 'My verbs' }]);
  });

  test('extra columns are offered and remarked on, and become wrong answers on request', () => {
    const text = 'sì,yes\nno,no,maybe,never,always';
    const deck = readDeck(text);
    assert.equal(deck.layout.columns.length, 5);
    assert.deepEqual(
      deck.items.map((item) => item.distractors),
      [[], []],
    );
    assert.deepEqual(deck.remarks.extra, [{ line: 2, text: 'maybe,never,always' }]);
    const asked = readDeck(text, { wrong: [2, 3, 4] });
    assert.deepEqual(asked.items[1].distractors, ['maybe', 'never', 'always']);
    assert.deepEqual(asked.remarks.extra, []);
  });

  test('wrong answers named by the header go only with their own answer', () => {
    const text = 'Wrong answer 2,wrong_answer_1,Answer,Prompt\nsix,five,one,uno';
    assert.deepEqual(readDeck(text).items[0].distractors, ['five', 'six']);
    const [swapped] = readDeck(text, { prompt: 2 }).items;
    assert.deepEqual([swapped.prompt, swapped.answer, swapped.distractors], ['one', 'uno', []]);
  });

  test('a wrong answer never stands in for a missing answer column', () => {
    const deck = readDeck('Prompt,Wrong answer 1\nuno,two');
    assert.deepEqual([deck.items, deck.rejected[0].field], [[], 'answer']);
  });

  test('a kana reading is how the word is said, on whichever side the word is', () => {
    const text = 'expression,reading,meaning,tags\n水,みず,water,N5';
    const [item] = readDeck(text).items;
    assert.deepEqual([item.answer, item.promptSayAs, item.promptLang], ['water', 'みず', 'ja']);
    const [swapped] = readDeck(text, { prompt: 2, answer: 0 }).items;
    assert.deepEqual(
      [swapped.promptSayAs, swapped.answerSayAs, swapped.answerLang],
      ['', 'みず', 'ja'],
    );
    assert.equal(readDeck(text, { promptSayAs: null }).items[0].promptSayAs, '');
  });

  test("the collection's languages stand unless the script rules them out", () => {
    const languages = { promptLang: 'bg', answerLang: 'de' };
    const [item] = readDeck('вода,Wasser', {}, { languages }).items;
    assert.deepEqual([item.promptLang, item.answerLang], ['bg', 'de']);
    assert.equal(readDeck('물,Wasser', {}, { languages }).items[0].promptLang, 'ko');
  });

  test('a column that is not there, or is chosen twice, is refused', () => {
    assert.throws(() => readDeck('a,b', { answer: 4 }), { code: 'deckNoColumn' });
    assert.throws(() => readDeck('a,b', { prompt: 1, answer: 1 }), { code: 'deckSameColumn' });
  });
});

describe('rows', () => {
  test('a line without a separator joins the answer above', () => {
    const deck = readDeck('andare\tto go\nto leave\nvenire\tto come');
    assert.deepEqual(pairsOf(deck), ['andare → to go\nto leave', 'venire → to come']);
    assert.deepEqual(deck.remarks.joined, [{ line: 2, text: 'to leave' }]);
  });

  test('under a header or after a gap, such a line is rejected instead', () => {
    assert.deepEqual(linesOf(readDeck('Front,Back\na,b\nc\nd,e').rejected), [3]);
    assert.deepEqual(linesOf(readDeck('a,b\n\nNouns\nd,e').rejected), [3]);
  });

  test('settings overrule the guesses', () => {
    const read = (text, settings) => pairsOf(readDeck(text, settings));
    assert.deepEqual(read('uno,one;due,two;', { rowEnd: ';' }), ['uno → one', 'due → two']);
    assert.deepEqual(read('a\nb\n\nc\nd\ne', { separator: '\n', rowEnd: '\n\n' }), [
      'a → b',
      'c → d\ne',
    ]);
    assert.deepEqual(read('front,back', { header: false }), ['front → back']);
    assert.deepEqual(read('Land,City\nPeru,Lima', { header: true }), ['Peru → Lima']);
    assert.deepEqual(read('"Ciao"\thi', { quotes: false }), ['"Ciao" → hi']);
    assert.deepEqual(read('mille,1,000', { twoColumns: true }), ['mille → 1,000']);
  });

  test('an answer of 301 characters is listed with its line, and the rest import', () => {
    const deck = readDeck(`a,"b\nc"\n\nlungo,${'x'.repeat(301)}\nd,${'x'.repeat(300)}`);
    assert.equal(deck.items.length, 2);
    const [{ line, field, code, limit }, ...others] = deck.rejected;
    assert.deepEqual([line, field, code, limit, others], [4, 'answer', 'tooLong', 300, []]);
  });

  test('duplicates ignore case but not accents, in the text and in the collection', () => {
    const deck = readDeck('e,and\nè,and\nE,AND\nre,King', {}, { keys: [['re', 'king']] });
    assert.deepEqual(pairsOf(deck), ['e → and', 'è → and']);
    assert.deepEqual(
      deck.duplicates.map(({ line, firstLine }) => [line, firstLine]),
      [
        [3, 1],
        [4, null],
      ],
    );
  });

  test('more than the collection can hold is refused', () => {
    const keys = Array.from({ length: LIMITS.itemsPerCollection - 1 }, (_, n) => [`${n}`, 'x']);
    assert.equal(readDeck('a,b', {}, { keys }).items.length, 1);
    assert.throws(() => readDeck('a,b\nc,d', {}, { keys }), { code: 'deckTooLong' });
    assert.throws(() => readDeck('a,b\n'.repeat(300_000)), { code: 'deckTooLong' });
  });
});

describe("Anki's text export", () => {
  const top = '#separator:tab\n#html:true\n#guid column:1\n#deck column:2\n#tags column:5\n';

  test('fields are the columns that remain, as plain text', () => {
    const deck = readDeck(
      `${top}"#x1"\tItalian::Food\t<b>pane</b>[sound:p.mp3]\t"<div>bread&nbsp;&amp;</div><img src=""a.png"">1 &lt; 2"\tfood\n` +
        '# a comment\nx2\tItalian::Food\t<img src=b.png>\tapple\t',
    );
    assert.deepEqual(pairsOf(deck), ['pane → bread &\n1 < 2']);
    assert.equal(deck.title, 'Food');
    assert.deepEqual([deck.remarks.media, deck.remarks.ignored, deck.rejected].map(linesOf), [
      [6, 8],
      [7],
      [8],
    ]);
    assert.deepEqual(deck.remarks.extra, []);
  });

  test('a cloze note becomes a gap and its answer', () => {
    const deck = readDeck(`${top}x\tVerbs\tIo {{c1::parlo::parlare}} italiano\t\t`);
    assert.deepEqual(pairsOf(deck), ['Io ___ (parlare) italiano → parlo']);
  });

  test('a file written by hand names its columns, and keeps its tags without #html', () => {
    const deck = readDeck('#separator:Pipe\n#columns:Back|Front\n<b>|grassetto');
    assert.deepEqual(pairsOf(deck), ['grassetto → <b>']);
  });
});
