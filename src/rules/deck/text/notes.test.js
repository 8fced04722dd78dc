import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readDeck } from '../readDeck.js';
import { guessesOf, linesOf, pairsOf, readPairs, testCleanLists } from '../testing/decks.js';

const PETS = ['cane → dog', 'gatto → cat'];

test('any bullet goes with any mark', async () => {
  const bullets = [
    ['', ''],
    ['•\t', '•\t'],
    ['- ', '- '],
    ['* ', '* '],
    ['  - [ ] ', '  - [x] '],
    ['\uf0b7\t', 'o\t'],
    ['1. ', '2. '],
    ['1.', '1.'],
    ['9)\t', '10)\t'],
    ['(a) ', '(b) '],
    ['A. ', 'B. '],
    ['1.- ', '2- '],
    ['９．', '１０．'],
    ['١. ', '٢. '],
    ['⑨', '⑩ '],
  ];
  const marks = [
    ' – ',
    ' - ',
    '—',
    ': ',
    ' : ',
    ':',
    ' -> ',
    '->',
    ' => ',
    ' → ',
    '::',
    ':::',
    ' :: ',
    ' = ',
    '=',
    '：',
    '，',
    '، ',
    '      ',
    ', ',
    '\t',
  ];
  for (const [first, second] of bullets) {
    for (const mark of marks) {
      const text = `${first}cane${mark}dog\n${second}gatto${mark}cat`;
      const deck = await readDeck(text);
      assert.deepEqual([pairsOf(deck), guessesOf(deck)], [PETS, first ? ['bullets'] : []], text);
    }
  }
});

describe('lists as people write them', () => {
  testCleanLists({
    'dashes of several kinds': ['cane - dog\ngatto – cat\nre- king', ...PETS, 're → king'],
    'marks of several kinds': ['cane -> dog\ngatto => cat\nre::king', ...PETS, 're → king'],
    'a space between two scripts': ['狗 dog\n猫 a cat', '狗 → dog', '猫 → a cat'],
    'a question and then its answer': [
      'Peru? Lima\nAnd Chile? Santiago',
      'Peru? → Lima',
      'And Chile? → Santiago',
    ],
    'plain headings': ['Pets\ncane - dog\nsmaller pets:\ngatto - cat', ...PETS],
    'numbers that have a column': ['No.\tWord\tMeaning\n1.\tcane\tdog\n2.\tgatto\tcat', ...PETS],
    'a space after a last comma': ['cane,dog, \ngatto,cat, ', ...PETS],
    'bare hyphens': ['cane-dog\ngatto-cat', ...PETS],
    'two and three colons': ['cane::dog\ngatto:::cat', ...PETS],
    'full-width marks': ['你好，世界：hello\n狗：dog', '你好，世界 → hello', '狗 → dog'],
    'columns of spaces': [
      'il cane      the dog, a hound\nil gatto     the cat',
      'il cane → the dog, a hound',
      'il gatto → the cat',
    ],
    'columns of tabs': ['cane\t\tdog\ngatto\tcat', ...PETS],
    'row numbers before a dash': ['1 - cane - dog\n2 - gatto - cat', ...PETS],
    'bold terms': [
      '* **Osmosis**: water crosses a *membrane*, slowly\n* **Ion:** a charged atom',
      'Osmosis → water crosses a membrane, slowly',
      'Ion → a charged atom',
    ],
    'bold terms with no bullets': ['**cane** - dog\n**gatto** - cat', ...PETS],
    'a title and headings': [
      'Words: week 3\n## Part 1: pets\n- cane: dog\n\n---\n## More\n- gatto: cat',
      ...PETS,
    ],
    'a title like an item': ['Unit 3 - Pets\n\ncane - dog\ngatto - cat', ...PETS],
    'a first bullet that was not copied': [
      're - king\n• cane - dog\n• gatto - cat',
      're → king',
      ...PETS,
    ],
    'a closing remark': ['1. cane: dog\n2. gatto: cat\n\nTip: say them aloud', ...PETS],
    'a question and its answer': ['Q: Capital of Peru?\nA: Lima', 'Capital of Peru? → Lima'],
    'labels in other forms': [
      '1. **Question:** Red, or not?\n   **Answer:** Yes, red\n\n2. **Question:** Time: when?\n   **Answer:** 9:00',
      'Red, or not? → Yes, red',
      'Time: when? → 9:00',
    ],
    'labelled sides of several lines': [
      'Q1. Name\nthis\nA1. one\ntwo\nQ2. And?\nA2. three',
      'Name\nthis → one\ntwo',
      'And? → three',
    ],
    'labels with two kinds of mark': ['Q1. cane\nAns: dog\nQ2. gatto\nAns: cat', ...PETS],
    'any labels that take turns': ['Вопрос: cane\nОтвет: dog\nВопрос: gatto\nОтвет: cat', ...PETS],
    'labels before a dash': ['Q - cane\nA - dog\n\nQ - gatto\nA - cat', ...PETS],
    'numbered cards': ['Card 1\nQ: cane\nA: dog\n**Card 2:**\nQ: gatto\nA: cat', ...PETS],
    'labels on one line': ['Q: cane A: dog\nQ: gatto A: cat', ...PETS],
    'labels on the answers only': ['1. cane\nAnswer: dog\n2. gatto\nAnswer: cat', ...PETS],
    'answers under their prompts': ['Pets\n\ncane\ndog\n \n\ngatto\ncat\n', ...PETS],
    'stacked answers with commas': [
      'cane\ndog, hound\n\nre\nking, ruler',
      'cane → dog, hound',
      're → king, ruler',
    ],
    'rows in groups of two': ['cane,dog\ngatto,cat\n\na,b\nc,d', ...PETS, 'a → b', 'c → d'],
    'sentences with gaps': [
      '{{c1::Lima}}, the capital\nIo {{c1::parlo}}',
      '___, the capital → Lima',
      'Io ___ → parlo',
    ],
    'every cell in quotes': ['"cane"\t"dog"\n"gatto"\t"cat"', ...PETS],
    "Excel's quotes around commas": ['però\t"but, yet"\ncane\tdog', 'però → but, yet', PETS[0]],
  });
});

describe('what only looks like markup stays', () => {
  const asWritten = (mark, ...pairs) => [pairs.join('\n').replaceAll(' → ', mark), ...pairs];
  testCleanLists({
    dates: asWritten(' - ', '1. Mai → May Day', '2. Juni → Republic Day'),
    'numbers out of order': asWritten('\t', '3. Stock → third floor', '19. Jahrhundert → 1800s'),
    ordinals: asWritten('\t', '1. → erste', '2. → zweite'),
    'prompts that differ by their number': asWritten(',', '1. Person → ich', '2. Person → du'),
    initials: asWritten(' - ', 'A. Lincoln → president', 'B. Franklin → printer'),
    decimals: asWritten(' = ', '1.5 → 3/2', '2.5 → 5/2'),
    suffixes: asWritten(' - ', '-ing → gerund', '-ed → past', 'pre- → before'),
    'one bullet among plain rows': asWritten('\t', 'più → plus', '- 5 → minus five', 're → king'),
    signs: asWritten('\t', '- → minus, dash', '* → times, star', '+ → plus, and'),
    formulas: asWritten(': ', 'Force → F = ma', 'Energy → E = mc²'),
    'an instruction': asWritten(' = ', 'Solve: 2 + 2 → 4', 'Solve: 3 + 3 → 6'),
    'French spacing': asWritten('\t', 'Ça va\u00a0? → All right?'),
    sums: asWritten(' = ', '5 - 3 → 2', '7 - 4 → 3'),
    code: asWritten(
      ' - ',
      '**kwargs → named',
      'std::cout → prints',
      'p->x → member',
      '2**3**2 → 512',
      '__init__ → sets up',
    ),
    'code beside a tab': asWritten('\t', 'x => x → identity', '**bold** → strong', 'a::b → scope'),
    'code under bullets': [
      '- `a ** b ** c`: powers\n- *args, **kwargs: the rest',
      'a ** b ** c → powers',
      '*args, **kwargs → the rest',
    ],
    'a count': asWritten(
      '\t',
      '# of protons → atomic number',
      'ion → charged atom',
      '# of legs → 4',
    ),
    'letters as prompts': asWritten(': ', 'A → alfa', 'D → delta', 'Q → quebec', 'R → romeo'),
    quotations: asWritten(
      '\t',
      '"Veni, vidi, vici" → Caesar',
      'cane → dog',
      '"Eureka" → Archimedes',
    ),
    'one quotation': asWritten('\t', '"Veni, vidi, vici" → Caesar', 'cane → dog'),
    'a quotation before a dash': asWritten(' - ', '"To be - or not" → Hamlet', 'cane → dog'),
    'bullets inside answers': [
      'a,"x\n- one\n- two"\nb,"y\n- three"',
      'a → x\n- one\n- two',
      'b → y\n- three',
    ],
  });
});

test('of a Markdown document, only the tables give items', async () => {
  const deck = await readDeck(
    '# Pets\n\nLearn these, please: all of them.\n\n| Beast | Sense |\n|:--|--:|\n| **cane** | dog |\n' +
      '\n## More\n\nBeast | Sense\n--- | ---\ngatto | cat\no | a \\| b<br>or',
  );
  assert.deepEqual(pairsOf(deck), [...PETS, 'o → a | b\nor']);
  assert.deepEqual(guessesOf(deck), ['markdown', 'header: Beast, Sense']);
  assert.deepEqual([deck.title, linesOf(deck.remarks.ignored)], ['Pets', [1, 3, 9, 11]]);
});

test('lines with nothing between them are paired only on request', async () => {
  const text = 'cane\ndog\ngatto\ncat\nre';
  const deck = await readDeck(text);
  assert.deepEqual([deck.items, guessesOf(deck)], [[], ['unpaired']]);
  const paired = await readDeck(text, { separator: '\n', rowEnd: '\n' });
  assert.deepEqual([pairsOf(paired), linesOf(paired.rejected)], [PETS, [5]]);
});

test('a sentence with a comma loses its quotes in a file that Excel saved', async () => {
  const bytes = Buffer.from('"Sì, grazie"\t"Yes, thanks"\r\ncane\tdog\r\n');
  assert.deepEqual(await readPairs({ kind: 'text', bytes }), ['Sì, grazie → Yes, thanks', PETS[0]]);
});
