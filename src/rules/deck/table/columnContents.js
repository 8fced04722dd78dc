import { languageNamed } from '../../speech/languages.js';
import { searchKey } from '../../text.js';
import { areMost, shareOf } from '../rows.js';
import { isNumberedGroup } from './columnNames.js';

// What a column without a name holds, going by its first `texts`.

const HAN = /[\u3400-\u9fff]/;
const JAPANESE = /[\u3041-\u30ff\u3400-\u9fff]/;
const KANA = /[\u3041-\u30ff]/;
const PHONETIC = /^(\/.+\/|\[.+\])$/;
const PINYIN_SYLLABLE =
  /(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?(?:[iu]?(?:a[io]?|ei?|ou?)|iu?|ui?|ve?)(?:(?:ng?|r)(?![aeiouv]))?[0-5]?/g;
const TONE = /[a-z][1-5]|[āēīōūǎěǐǒǔǖǘǚǜàèìòùáéíóú]/i;
const ROMAJI_SYLLABLE = /(?:([kstp])(?=\1|ch))?(?:sh|ch|ts|[kgnhbpmr]y?|[sztdfjwy])?[aeiou]|n/g;
const MAX_LENGTH = 300;

const isMadeOf = (syllable) => (text) =>
  text.length <= MAX_LENGTH &&
  /\p{L}/u.test(text) &&
  !/\p{L}/u.test(searchKey(text).replace(syllable, ''));

export const numbersTheRows = (texts) =>
  texts.length >= (Number(texts[0]) === 1 ? 2 : 3) &&
  texts.every((text, row) => Number(text) === Number(texts[0]) + row);

/** As in `Lesson 1,cane,dog` and `Italian,English,cane,dog`. */
export const labelsTheRows = (texts) =>
  texts.length > 0 &&
  texts.every(
    (text) => text.length <= MAX_LENGTH && (isNumberedGroup(text) || languageNamed(text)),
  );

export const isKana = (texts) => areMost(texts, (text) => KANA.test(text) && !HAN.test(text));

/** Whether `texts` say how `words` are pronounced: in phonetic script, kana, romaji or pinyin. */
export function isTranscription(texts, words) {
  if (areMost(texts, (text) => PHONETIC.test(text))) return true;
  if (!areMost(words, (word) => JAPANESE.test(word))) return false;
  const isPinyin =
    shareOf(texts, isMadeOf(PINYIN_SYLLABLE)) > (texts.some((text) => TONE.test(text)) ? 0.5 : 0.8);
  return isKana(texts) || isPinyin || shareOf(texts, isMadeOf(ROMAJI_SYLLABLE)) > 0.8;
}
