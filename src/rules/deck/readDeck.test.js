import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { LIMITS } from '../limits.js';
import { decodeDeck, ENCODINGS } from './decodeDeck.js';
import { readDeck } from './readDeck.js';
import { linesOf, pairsOf, readPairs, testCleanLists } from './testing/decks.js';

const bytes = (text) => Buffer.from(text, 'latin1');

describe('text that reads with nothing rejected', () => {
  testCleanLists({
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
  });
});

describe('bytes', () => {
  test('a UTF-8 byte-order mark hides no directive', async () => {
    const text = decodeDeck(bytes('\xEF\xBB\xBF#separator:tab\nsole\tsun'));
    assert.deepEqual(await readPairs(text), ['sole → sun']);
  });

  test('a UTF-16 byte-order mark is honoured', async () => {
    const text = decodeDeck(Buffer.from('\ufeffpiù\tmore\r\n', 'utf16le'));
    assert.deepEqual(await readPairs(text), ['più → more']);
  });

  test('another encoding is refused until it is named', async () => {
    const file = bytes('citt\xE0,city\nl\x92acqua,water');
    assert.throws(() => decodeDeck(file), {
      code: 'deckWrongEncoding',
      details: { encoding: 'UTF-8' },
    });
    assert.equal(ENCODINGS[0], 'windows-1252');
    assert.deepEqual(await readPairs({ kind: 'text', bytes: file }, { encoding: ENCODINGS[0] }), [
      'città → city',
      'l’acqua → water',
    ]);
    assert.throws(() => decodeDeck(file, 'klingon'), { code: 'deckUnknownEncoding' });
  });

  test('every offered encoding is known', () => {
    for (const label of ENCODINGS) assert.notEqual(decodeDeck(bytes('ab'), label), '');
  });

  test('oversized files are refused', () => {
    assert.throws(() => decodeDeck(new Uint8Array(LIMITS.importBytes + 1)), {
      code: 'deckTooLarge',
    });
  });
});

describe('rows', () => {
  test('a line without a separator joins the answer above', async () => {
    const deck = await readDeck('andare\tto go\nto leave\nvenire\tto come');
    assert.deepEqual(pairsOf(deck), ['andare → to go\nto leave', 'venire → to come']);
    assert.deepEqual(deck.remarks.joined, [{ line: 2, text: 'to leave' }]);
  });

  test('under a header or after a gap, such a line is rejected instead', async () => {
    assert.deepEqual(linesOf((await readDeck('Front,Back\na,b\nc\nd,e')).rejected), [3]);
    assert.deepEqual(linesOf((await readDeck('a,b\n\nNouns\nd,e')).rejected), [3]);
  });

  test('settings overrule the guesses', async () => {
    for (const [text, settings, ...pairs] of [
      ['uno,one;due,two;', { rowEnd: ';' }, 'uno → one', 'due → two'],
      ['a\nb\n\nc\nd\ne', { separator: '\n', rowEnd: '\n\n' }, 'a → b', 'c → d\ne'],
      ['front,back', { header: false }, 'front → back'],
      ['up,down\nFront,Back', { header: false }, 'up → down', 'Front → Back'],
      ['Bone,Limb\nUlna,Arm', { header: true }, 'Ulna → Arm'],
      ['"Ciao",hi', { quotes: false }, '"Ciao" → hi'],
      ['"Ciao"\thi', { quotes: true }, 'Ciao → hi'],
      ['mille,1,000', { twoColumns: true }, 'mille → 1,000'],
      ['1. a - b', { tidy: false }, '1. a → b'],
      ['H<sub>2</sub>O,water', { html: true }, 'H₂O → water'],
    ]) {
      assert.deepEqual(await readPairs(text, settings), pairs);
    }
  });

  test('an answer of 301 characters is listed with its line, and the rest import', async () => {
    const deck = await readDeck(`a,"b\nc"\n\nlungo,${'x'.repeat(301)}\nd,${'x'.repeat(300)}`);
    assert.equal(deck.items.length, 2);
    const [{ line, field, code, limit }, ...others] = deck.rejected;
    assert.deepEqual([line, field, code, limit, others], [4, 'answer', 'tooLong', 300, []]);
  });

  test('a line of many megabytes is rejected as too long, and the rest import', async () => {
    for (const piece of ['word ', '"']) {
      const deck = await readDeck(`a,b\n${piece.repeat(2e6)}\nc,d`);
      assert.deepEqual(pairsOf(deck), ['a → b', 'c → d']);
      assert.deepEqual(
        deck.rejected.map(({ line, code }) => [line, code]),
        [[2, 'lineTooLong']],
      );
    }
  });

  test('a note or tags past their limits cost a remark, and not the item', async () => {
    const tags = [...Array.from({ length: 21 }, (_, n) => `t${n}`), 'x'.repeat(81)].join(' ');
    const { items, remarks } = await readDeck(
      `Front,Back,Note,Tags\na,b,${'n'.repeat(999)}end,${tags}`,
    );
    assert.deepEqual([items[0].note, items[0].tags.length], [`${'n'.repeat(999)}…`, 20]);
    assert.deepEqual(remarks, {
      shortNote: [{ line: 2, text: '…end' }],
      fewerTags: [{ line: 2, text: `t20, ${'x'.repeat(81)}` }],
    });
  });

  test('duplicates ignore case but not accents', async () => {
    const deck = await readDeck('e,and\nè,and\nE,AND');
    assert.deepEqual(pairsOf(deck), ['e → and', 'è → and']);
    assert.deepEqual(deck.duplicates, [{ line: 3, text: 'E → AND', firstLine: 1 }]);
  });

  test('what no collection could hold is refused', async () => {
    await assert.rejects(readDeck('a,b\n'.repeat(200_001)), { code: 'deckTooLong' });
    await assert.rejects(readDeck('\n'.repeat(2e6)), { code: 'deckTooLong' });
    await assert.rejects(readDeck('"'.repeat(4e6)), { code: 'deckNotAList' });
  });

  test('a long reading tells its progress, and stops when its step throws', async () => {
    const shares = [];
    function onStep(share) {
      if (shares.push(share) === 3) throw new Error('stopped');
    }
    await assert.rejects(readDeck('a,b\n'.repeat(1000), {}, { onStep }), /stopped/);
    assert.deepEqual(shares, [0, 0.2, 0.4]);
  });
});

describe("Anki's text export", () => {
  const top = '#separator:tab\n#html:true\n#guid column:1\n#deck column:2\n#tags column:5\n';

  test('fields are the columns that remain, as plain text', async () => {
    const deck = await readDeck(
      `${top}"#<x1"\tItalian::Food\t<b>pane</b>[sound:p.mp3]\t"<div>bread&nbsp;&amp;</div><img src=""a.png"">1 &lt; 2"\tfood a1\n` +
        '# a comment\nx2\tItalian::Food\t<img src=b.png>\tapple\t',
    );
    assert.deepEqual(pairsOf(deck), ['pane → bread &\n1 < 2']);
    assert.deepEqual(
      [deck.title, deck.items[0].sourceId, deck.items[0].tags],
      ['Food', '#<x1', ['food', 'a1']],
    );
    const { picture, sound, ignored, extra } = deck.remarks;
    assert.deepEqual([picture, sound, ignored, extra, deck.rejected].map(linesOf), [
      [6, 8],
      [6],
      [7],
      [],
      [8],
    ]);
  });

  test('subdecks become tags', async () => {
    const deck = await readDeck(`${top}a\tItalian::Food\tpane\tbread\t\nb\tItalian\tre\tking\t`);
    assert.deepEqual(
      [deck.title, ...deck.items.map(({ tags }) => tags)],
      ['Italian', ['Food'], []],
    );
  });

  test('a cloze note gives an item for each gap number', async () => {
    const deck = await readDeck(`${top}x\tPlaces\t{{c1::Lima}} is in {{c2::Peru}}\tOn the coast\t`);
    assert.deepEqual(pairsOf(deck), ['___ is in Peru → Lima', 'Lima is in ___ → Peru']);
    assert.deepEqual(
      deck.items.map(({ sourceId, note }) => `${sourceId}: ${note}`),
      ['x c1: On the coast', 'x c2: On the coast'],
    );
  });

  test('a formula stays text, with a remark', async () => {
    const deck = await readDeck('#html:true\n10<sup>3</sup>\t1000\nsquare\t\\(x^2\\)');
    assert.deepEqual(pairsOf(deck), ['10³ → 1000', 'square → \\(x^2\\)']);
    assert.deepEqual(linesOf(deck.remarks.formula), [3]);
  });

  test('a file written by hand names its columns, and keeps its tags without #html', async () => {
    const deck = await readDeck('#separator:Pipe\n#tags:a b\n#columns:Back|Front\n<b>|grassetto');
    assert.deepEqual([pairsOf(deck), deck.items[0].tags], [['grassetto → <b>'], ['a', 'b']]);
  });
});
