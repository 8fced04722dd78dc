// Each kind of shorthand as rows of `{ cue, find, say?, isNote? }`. What `find` matches is left out
// unless `say` gives text for it, or null to keep it. `cue` is a cheap sign that it may match at all.
import { baseLanguage } from './languages.js';
import { PINYIN_TONES } from './readings.js';
import { HAN, KANA, LATIN, SCRIPTS } from './scripts.js';
import { LABELS, SHORTHAND } from './shorthandTables.js';

const { raw } = String;
const wordsIn = (lists = []) => [lists].flat().flatMap((list) => list.split(' '));
const anyOf = (words) => `(?:${words.join('|').replaceAll('.', '\\.') || '(?!)'})`;
// With a capital, a very short word is something else: "Sb" is antimony, and "F." an initial.
const inBothCases = (lists, shortest = 2) =>
  wordsIn(lists).flatMap((word) =>
    word.length < shortest ? word : [word, word[0].toUpperCase() + word.slice(1)],
  );

const LETTER = raw`[${LATIN}\u0300-\u04ff]`;
const NOT_LATIN = raw`[\u0370-\u1dff\u1f00-\u1fff\u3005-\ud7af]`;
const WORD_END = `(?!${LETTER})`;
const ENTRY_END = raw`(?= *(?:[,;/()[\n]|$))`;
const BRACKET = /[(（[{]/;

const IPA = raw`[\u0250-\u02b8\u02c8-\u02d0]`;
const PHONETIC = [
  // cat /kæt/
  {
    cue: / \/\S/,
    find: raw`(?<=\S) +/(?! )(?:[^/]{3,}(?<! )/${ENTRY_END}|(?=[^/]*(?:${IPA}|æ))[^/]{2,}/)`,
  },
  // chien [ʃjɛ̃]
  { cue: new RegExp(IPA), find: raw` *[([][^()[\]]*${IPA}[^()[\]]*[)\]]` },
];

// jdm. etw. geben
function abbreviations({ abbreviations: table = {} }) {
  const said = new Map(
    Object.entries(table).flatMap(([full, forms]) =>
      inBothCases(forms, 3).map((form) => [form, full]),
    ),
  );
  const form = anyOf([...said.keys()]);
  const find = raw`(?:(?<!${LETTER}|[\d.])|(?=-))(${form})${WORD_END}\.?`;
  return { cue: new RegExp(form), find, say: (match) => said.get(match[1]) };
}

const PLAIN = inBothCases(LABELS.plain);
const IN_BRACKETS = [...PLAIN, ...inBothCases(LABELS.inBrackets)];
const DOTTED_IN_BRACKETS = [...IN_BRACKETS, ...inBothCases(LABELS.dottedInBrackets)];
const LINKS = wordsIn(LABELS.links);

/** Leaves out a match whose first group is all labels: `dotted` ones, or those that need no dot. */
const leaveOutLabels =
  ({ dotted, undotted = [] }) =>
  ([, text]) => {
    const isLabel = (word) =>
      word.endsWith('.')
        ? dotted.includes(word.slice(0, -1)) ||
          word
            .split('.')
            .slice(0, -1)
            .every((part) => dotted.includes(part))
        : undotted.includes(word);
    const words = text.split(/[ ,;/+&]/).filter((word) => word && !LINKS.includes(word));
    return words.length > 0 && words.every(isLabel) ? '' : null;
  };

function labels(table) {
  const genders = wordsIn(table.genders);
  const letters = table.genders ? genders : ['n', 'v'];
  return [
    // chien (m.), ante (Präp. mit Akk.)
    {
      cue: BRACKET,
      find: raw`(?: +|^|(?<=${LETTER}{3}|${NOT_LATIN})(?!..[)）]))[(（{]([^()（）{}]+)[)）}]`,
      say: leaveOutLabels({
        dotted: [...DOTTED_IN_BRACKETS, ...genders],
        undotted: [...IN_BRACKETS, ...letters],
      }),
    },
    // 猫（名）, たべる【食べる】
    {
      cue: /[\u4e00-\u9fff].*[)）】〉]/,
      find: raw` *[(（【〈]${anyOf(wordsIn(LABELS.characters))}[)）】〉]|(?<=[${KANA}]) ?【[^】]*】`,
    },
    // schola f.
    {
      cue: / \S+\. ?(?:[,;/()[\n]|$)/,
      find: raw`(?<=(?:${LETTER}|-)${LETTER}),?(?: [nsv]\.(?= \S+\.))?((?: [^ ,;()]+\.)+)${ENTRY_END}`,
      say: leaveOutLabels({ dotted: [...PLAIN, ...genders] }),
    },
    // warten auf + Akk.
    {
      cue: /\+/,
      find: raw` \+ ?(\S+?)${ENTRY_END}`,
      say: leaveOutLabels({ dotted: IN_BRACKETS, undotted: IN_BRACKETS }),
    },
    // Hund m, run v.; but not after several words, as in "Solve for n."
    {
      cue: / (?:..?|.\/.)(?: ?[,;()[]|$)/,
      find: raw` (?<=(?:(?:^|[,;(]) ?(?:${LETTER}|-)|${LETTER}{4}[,;] )${LETTER}+ )(./.|[^ ,;]{1,2}?)${ENTRY_END}`,
      say: leaveOutLabels({ dotted: ['n', 'v'], undotted: genders }),
    },
    // adj. big
    {
      cue: /\.[^.,a-z]/,
      find: raw`(?<=^|[;；(\n] ?)([^ ;；(]{1,8}\.)(?: (?!Chr)|(?=${NOT_LATIN}))`,
      say: leaveOutLabels({ dotted: [...PLAIN, 'n', 'v', 'vi'] }),
    },
  ].map((row) => ({ ...row, isNote: true }));
}

// A formula, a symbol, a label or initials stay: H2O, Na, f., WHO.
const ROMANISED = raw`(?![A-Z](?:[A-Z\d]|.?[)）])|[a-z]{1,5}\.)(?:[aeiouy]|[ㄅ-ㄯˊˇˋ˙ ]+|[${LATIN}][${LATIN}\u0300-\u036f1-6'’ʹ .,!?-]+)`;
const ROMANISATIONS = [
  // привет (privet), privet (привет)
  {
    cue: BRACKET,
    find: raw`(?<=${NOT_LATIN}[\u0301.!?。！？]?) *[(（[]${ROMANISED}[)）\]]|^${ROMANISED}(?=[(（]${NOT_LATIN})`,
  },
  // 你好 nǐ hǎo
  {
    cue: /[\u4e00-\u9fff][^a-z(（[]*[a-z]/,
    find: raw`(?<=[${HAN}][。！？]?)[ \n/:–-]*(?=[${LATIN}' ]*(?:[${PINYIN_TONES}]|[a-z][1-4]))${ROMANISED}$`,
  },
];

const hasOwnScript = (language) =>
  SCRIPTS.some(
    ({ languages }) => languages[0] !== 'en' && languages.map(baseLanguage).includes(language),
  );

function endings({ endings: table, looseEndings }, language) {
  const listed = `${anyOf(wordsIn(table))}${WORD_END}`;
  const loose = raw`(?:${anyOf(wordsIn(looseEndings))}|(?<=o, |o \()(?=${listed})a)`;
  // English has few endings, and its dashes are more often signs or a program's options.
  const letters =
    language === 'en'
      ? listed
      : raw`(?:(?:\(e\)|(?:äu|[äöü])-)?${LETTER}{1,8}-?(?=[ ,;/)\n]|$)|${ENTRY_END})`;
  const dashed = raw`(?:(?:äu|[äöüÄÖÜ¨"\u0308])?[-–~=]{1,3}["¨]?|¨)${letters}`;
  const afterWord = (length) =>
    raw`(?<=(?:^|[ (/'’]|${LETTER}-)${LETTER}{${length},}(?:\)| [1-4M])?)`;
  return [
    // cansado, -a; der Apfel, ¨-; laudo 1, -avi
    { cue: /[,;/] ?.{0,2}[-–~¨=]/, find: raw`${afterWord(2)}(?: ?[,;/] ?${dashed})+` },
    // dignus, a, um; petit (e); rojo, a
    {
      cue: /[,;(] ?\S{1,4}(?:[ ,;)]|$)/,
      find: raw`${afterWord(4)}(?:(?:[,;] ?${loose}| \(${loose}\))${ENTRY_END})+`,
    },
    // der Hund (-e)
    { cue: /\(.?[-–~¨]/, find: raw`${afterWord(2)} ?\(${dashed}(?:[,;/] ?${dashed})*\)` },
    // bonus -a -um
    { cue: / -\S/, find: raw`${afterWord(4)}(?:,? -${listed})+${ENTRY_END}` },
    // bello/a, Lehrer*innen; not sie/es, rad/s or metres/s
    {
      cue: /\S[/·*:]\S/,
      find: raw`(?:(?<=${LETTER}{4})|(?<=${LETTER}{3})(?=.[^s]${WORD_END}))(?<!s(?=/s))(?:[/·*:]-?${listed})+`,
    },
    // étudiant(e), letzte(r, s)
    { cue: /\S\(/, find: raw`(?<=${LETTER}{2})(?:\(${listed}(?:[,/] ?${listed})*\))+${WORD_END}` },
    // colo(u)r and (er)bitten are said as one word
    {
      cue: /\)[a-zà-ü]/,
      find: raw`(?<=[a-z]{3})\([a-zà-ü]+\)(?=[a-zà-ü])|(?<=^| )\([A-ZÄÖÜ]?[a-zà-ü]+\)(?=[a-zà-ü]{2})`,
      say: ([part]) => part.slice(1, -1),
    },
  ];
}

// ～ながら, to look ~; not ~5 km or a ~ b
const PLACEHOLDER = {
  cue: /[~～〜]/,
  find: raw`(?<![\d０-９] ?)[~～〜](?! ?[\d０-９]| ?[a-zA-Z]$|/)`,
  say: () => ' ',
};

/** The rows for a language, in the order in which they apply. */
export function shorthandPatterns(language) {
  const table = SHORTHAND[language] ?? {};
  return [
    ...PHONETIC,
    abbreviations(table),
    ...labels(table),
    ...(hasOwnScript(language) ? ROMANISATIONS : []),
    ...endings(table, language),
    PLACEHOLDER,
  ];
}
