import { languageNamed } from '../../speech/languages.js';
import { HAN, KANA } from '../../speech/scripts.js';
import { searchKey } from '../../text.js';
import { areMost, shareOf } from '../rows.js';
import { isNumberedGroup } from './columnNames.js';

// What a column without a name holds, going by its first `texts`.

const HAS_HAN = new RegExp(`[${HAN}]`);
const HAS_KANA = new RegExp(`[${KANA}]`);
const PHONETIC = /^(\/.+\/|\[.+\])$/;
const PINYIN_SYLLABLE =
  /(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?(?:[iu]?(?:a[io]?|ei?|ou?)|iu?|ui?|ve?)(?:(?:ng?|r)(?![aeiouv]))?[0-5]?/g;
const TONE = /[a-z][1-5]|[āēīōūǎěǐǒǔǖǘǚǜàèìòùáéíóú]/i;
const ROMAJI_SYLLABLE = /(?:([kstp])(?=\1|ch))?(?:sh|ch|ts|[kgnhbpmr]y?|[sztdfjwy])?[aeiou]|n/g;
const MAX_LENGTH = 300;
const MAX_STEP = 5;

const isMadeOf = (syllable) => (text) =>
  text.length <= MAX_LENGTH &&
  /\p{L}/u.test(text) &&
  !/\p{L}/u.test(searchKey(text).replace(syllable, ''));

const isPinyin = isMadeOf(PINYIN_SYLLABLE);
const isRomaji = isMadeOf(ROMAJI_SYLLABLE);

/** Deleted rows leave small gaps. Numbers that start higher could be years, and may have none. */
export function numbersTheRows(texts) {
  const steps = texts.slice(1).map((text, row) => Number(text) - Number(texts[row]));
  const isNext = (step) => step === 1;
  if (Number(texts[0]) > 1) return steps.length >= 2 && steps.every(isNext);
  return areMost(steps, isNext) && steps.every((step) => step >= 1 && step <= MAX_STEP);
}

export const withoutNumbers = (text) => text.replace(/\d+/g, '#');

/** In their words, and so unlike `Unit 1` and `Unit 2`. */
export const differInEachRow = (texts) =>
  texts.length > 1 && new Set(texts.map(withoutNumbers)).size === texts.length;

/** As in `Lesson 1,cane,dog` and `Italian,English,cane,dog`, but not in a list of languages. */
export const labelsTheRows = (texts) =>
  texts.length > 0 &&
  texts.every((text) => text.length <= MAX_LENGTH) &&
  (texts.every(isNumberedGroup) || (texts.every(languageNamed) && !differInEachRow(texts)));

export const isKana = (texts) =>
  areMost(texts, (text) => HAS_KANA.test(text) && !HAS_HAN.test(text));

/** Whether `texts` say how `words` are pronounced: in phonetic script, kana, romaji or pinyin. */
export function isTranscription(texts, words) {
  if (areMost(texts, (text) => PHONETIC.test(text))) return true;
  if (!areMost(words, (word) => HAS_HAN.test(word) || HAS_KANA.test(word))) return false;
  if (isKana(texts)) return true;
  if (texts.some((text) => TONE.test(text)) && areMost(texts, isPinyin)) return true;
  // "man" and "song" are pinyin too, so without tones it takes several words to tell.
  const distinct = [...new Set(texts)];
  return (
    (distinct.length >= 4 && shareOf(distinct, isPinyin) > 0.8) ||
    (distinct.length >= 2 && shareOf(distinct, isRomaji) > 0.8)
  );
}
