import { baseLanguage } from './languages.js';
import { KANA, SCRIPTS } from './scripts.js';

const SAMPLE_TEXTS = 100;
const MOST_WORDS = 80;
const FEWEST_WORDS = 3;
// The three figures below were tuned on public word lists.
const TELLTALE_WEIGHT = 2;
const HEAD_START = 0.3;
const SURE_LEAD = 0.6;
const MOST_STUDIED = ['en', 'it', 'es', 'fr', 'de', 'pt', 'la', 'ru'];
const DETECTOR_CODES = { nb: 'no', fil: 'tl' };

const IN_BRACKETS = /[([（][^)\]）]*[)\]）]/g;
// An ending, such as the "-a" of "cansado, -a", is no word.
const WORD = /(?<![\p{L}\p{M}']|(?:^|\s)-)[\p{L}\p{M}']{2,}/gu;
const HAS_KANA = new RegExp(`[${KANA}]`);
// Characters that Japanese lacks: those with a simplified radical, and some very common ones.
const ONLY_CHINESE =
  /[纟-缵见-觑讠-谶贝-赣车-辚钅-镶门-阛页-颧风-飚饣-馕马-骧鱼-鳤鸟-鹴你她们这个么吗呢时对还过为东乐习书买爱开关长头电现]/;

function spreadSample(texts) {
  const step = Math.ceil(texts.length / SAMPLE_TEXTS);
  return texts.filter((_, index) => index % step === 0);
}

/** The script of over half the texts that have letters. */
function mainScript(texts) {
  const found = texts.flatMap((text) => SCRIPTS.find(({ letters }) => letters.test(text)) ?? []);
  return SCRIPTS.find(
    (script) => found.filter((each) => each === script).length > found.length / 2,
  );
}

function commonestWords(texts) {
  const counts = new Map();
  for (const word of texts.join('\n').toLowerCase().replaceAll('’', "'").match(WORD) ?? []) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a).slice(0, MOST_WORDS);
}

/**
 * The `languages` with their scores, best first. Each word votes, because on a whole text the
 * detector lets the first telltale run of letters decide.
 */
function vote(words, languages, detectAll) {
  const only = languages.map((tag) => DETECTOR_CODES[tag] ?? tag);
  const votes = only.map(() => 0);
  for (const [word, count] of words) {
    const guesses = detectAll(word, { only });
    for (const { lang, accuracy } of guesses) {
      const share =
        guesses.length > 1 ? Math.sqrt(accuracy / guesses[0].accuracy) : TELLTALE_WEIGHT;
      votes[only.indexOf(lang)] += share * Math.sqrt(count);
    }
  }
  const noise = Math.sqrt(words.reduce((total, [, count]) => total + count, 0));
  const headStart = (tag) => (MOST_STUDIED.includes(tag) ? HEAD_START : 0);
  return languages
    .map((tag, index) => ({ tag, score: votes[index] / noise + headStart(tag) }))
    .sort((a, b) => b.score - a.score);
}

async function detectByWords(texts, { languages }, loadDetector) {
  const words = commonestWords(texts);
  // On the web the detector is fetched at first use, so offline it may be out of reach.
  const detector = words.length >= FEWEST_WORDS && (await loadDetector().catch(() => null));
  if (!detector) return null;
  const [first, second] = vote(words, languages, detector.detectAll);
  // In Latin letters, what the detector calls Serbian is as likely to be Croatian or Slovenian.
  const isAmbiguous = first.tag === 'sr' && languages.includes('hr');
  return first.score - second.score >= SURE_LEAD && !isAmbiguous ? first.tag : null;
}

function detectByCharacters(texts) {
  if (texts.some((text) => HAS_KANA.test(text))) return 'ja';
  return texts.some((text) => ONLY_CHINESE.test(text)) ? 'zh-CN' : null;
}

/**
 * The language of one side of a list, as `{ tag, isSure }`. `usual` is the language that the side
 * would otherwise get. It keeps its region, and stands when unsure unless its script is another.
 */
export async function detectLanguage(texts, usual = 'en', loadDetector = () => import('tinyld')) {
  const sample = spreadSample(texts);
  const bare = sample.map((text) => text.replace(IN_BRACKETS, ' '));
  const script = mainScript(bare);
  if (!script) return { tag: usual, isSure: false };

  const { languages } = script;
  let found = languages[0];
  if (languages.includes('ja')) found = detectByCharacters(sample);
  else if (languages.length > 1) found = await detectByWords(bare, script, loadDetector);
  const possible = found ? [found] : languages;
  const isUsual = possible.some((tag) => baseLanguage(tag) === baseLanguage(usual));
  return { tag: isUsual ? usual : possible[0], isSure: found !== null };
}
