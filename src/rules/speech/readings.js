import { HAN, KANA } from './scripts.js';

export const PINYIN_TONES = 'āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ';

const HAS_HAN = new RegExp(`[${HAN}]`);
const CHARACTERS = new RegExp(`[${HAN}0-9０-９ヶ]+`, 'g');
const WITH_KANA = `([${HAN}${KANA}0-9０-９]+) ?([[［【(（《])([${KANA}]+)[\\]］】)）》]`;
const WITH_PINYIN_OR_ZHUYIN = `([${HAN}]+)\\[([a-zü${PINYIN_TONES}][a-zü${PINYIN_TONES}1-5' ]*|[ㄅ-ㄯˊˇˋ˙ ]+)\\]`;
const ANNOTATED = new RegExp(`${WITH_KANA}|${WITH_PINYIN_OR_ZHUYIN}`, 'g');
// What a word takes after it, as in 勉強(する) and 有名(な).
const USAGE = /^(?:[なにのとだ]|を.*|する)$/;

/** Whether `reading` has the word's own kana in their places, and something for each character. */
function spells(reading, word) {
  const [first, ...between] = word.split(CHARACTERS);
  const last = between.pop();
  let used = first.length;
  for (const kana of between) {
    const at = reading.indexOf(kana, used + 1);
    if (at < 0) return false;
    used = at + kana.length;
  }
  return reading.startsWith(first) && reading.endsWith(last) && used + last.length < reading.length;
}

/** Where, in a run of Japanese, the longest word starts that `reading` spells. */
function startOfWord(run, reading) {
  const starts = [...run.matchAll(CHARACTERS)].flatMap(({ index }, place) => {
    const isAfterHonorific = /[おご]$/.test(run.slice(0, index));
    const isAfterKanaWord = place === 0 && index > 1;
    return [isAfterKanaWord && 0, isAfterHonorific && index - 1, index];
  });
  return starts.filter(Number.isInteger).find((start) => spells(reading, run.slice(start)));
}

function toReading({ 0: whole, 1: run, 2: bracket, 3: kana, 4: hanzi, 5: pinyin, index }) {
  const end = index + whole.length;
  if (hanzi) return { start: index, end, word: hanzi, reading: pinyin, said: hanzi };
  const isUsage = '(（'.includes(bracket) && run.length > 1 && USAGE.test(kana);
  const offset = isUsage ? undefined : startOfWord(run, kana);
  if (offset === undefined) return [];
  return { start: index + offset, end, word: run.slice(offset), reading: kana, said: kana };
}

/**
 * The words that carry their reading in brackets, as `焼[や]き` and `今日（きょう）` do. Each is
 * `{ start, end, word, reading, said }`, where the range takes in the brackets.
 */
export const readingsIn = (text) =>
  HAS_HAN.test(text) ? [...text.matchAll(ANNOTATED)].flatMap(toReading) : [];

// Anki's decks put a space before such a word, only to mark where it starts.
const MARKING_SPACE = new RegExp(`(?<=^|[${HAN}${KANA}、。「]) $`);

/** The whole text as `{ start, end, word, reading? }` parts, to be set with readings above. */
export function splitAtReadings(text) {
  const parts = [];
  let done = 0;
  for (const { start, end, word, reading } of readingsIn(text)) {
    const before = text.slice(done, start).replace(MARKING_SPACE, '');
    parts.push({ start: done, end: start, word: before }, { start, end, word, reading });
    done = end;
  }
  parts.push({ start: done, end: text.length, word: text.slice(done) });
  return parts.filter(({ word }) => word);
}

/** What stands on the line itself, once the readings are set above it. */
export const withoutReadings = (text) =>
  splitAtReadings(text)
    .map(({ word }) => word)
    .join('');
