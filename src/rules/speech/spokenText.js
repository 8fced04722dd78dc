import { gapWordIn } from './languages.js';

const LETTER = /\p{L}/u;
const SAYABLE = /[\p{L}\p{N}\p{S}]/u;
const GAP = /\[(?:_+|\.{3}|…)\]|[_＿]{2,}|(?<!\S)_(?![\p{L}\p{N}])/gu;
// An index as in "a[i]" and an interval as in "[0, 1]" are not notes.
const NOTE = /(?<!\S)\[[^[\]]*\p{L}[^[\]]*\]|\[[^[\]]*\p{L}{2}[^[\]]*\]/gu;
const BRACKET = /[[\]]/g;
const EMOJI =
  /(?:\p{Extended_Pictographic}\ufe0f|\p{Emoji_Presentation})(?:\u200d\p{Extended_Pictographic}|[\ufe0f\u{e0020}-\u{e007f}])*/gu;
const SLASH = /\s*[/／]\s*/g;
const WORD_BEFORE = /([\p{L}\p{M}]+)[.!?)]*$/u;
const WORD_AFTER = /^[¿¡(]*(?:\p{L}['’])?([\p{L}\p{M}]+)/u;
const FORMULA_OR_ADDRESS = /=|:\/\/|www\./;
const PER_UNIT = /^(?:[hsmgl]|hr|hour|min|sec|day|mol|[kmc][gml]|dl)$/i;
const ALPHABETIC = /^[a-zà-žα-ω]+$/i;
const PAUSE = '…';

// A script is text in which each character remembers the range of the shown text behind it.
function scriptOf(text) {
  const ranges = Array.from({ length: text.length }, (_, at) => ({ start: at, end: at + 1 }));
  return { text, ranges };
}

/** Like String.replace. `replace` gives a string, a script, or null to leave the match alone. */
function rewrite(script, pattern, replace) {
  const parts = [];
  let done = 0;
  for (const match of script.text.matchAll(pattern)) {
    const end = match.index + match[0].length;
    const put = replace(match, slice(script, match.index, end));
    if (put === null) continue;
    const range = { start: script.ranges[match.index].start, end: script.ranges[end - 1].end };
    parts.push(
      slice(script, done, match.index),
      typeof put === 'string' ? { text: put, ranges: Array(put.length).fill(range) } : put,
    );
    done = end;
  }
  parts.push(slice(script, done));
  return {
    text: parts.map((part) => part.text).join(''),
    ranges: parts.flatMap((part) => part.ranges),
  };
}

function slice({ text, ranges }, start, end) {
  return { text: text.slice(start, end), ranges: ranges.slice(start, end) };
}

/** "andare / venire" lists alternatives; "3/4", "a / b" and "km/h" do not. */
function separatesAlternatives({ 0: slash, index, input }) {
  if (FORMULA_OR_ADDRESS.test(input)) return false;
  const before = WORD_BEFORE.exec(input.slice(0, index))?.[1];
  const after = WORD_AFTER.exec(input.slice(index + slash.length))?.[1];
  if (!before || !after) return false;
  if (!ALPHABETIC.test(before + after)) return true;
  const [shorter, longer] = [before.length, after.length].sort((a, b) => a - b);
  if (slash.length > 1) return longer > 2 || (longer === 2 && !PER_UNIT.test(after));
  return shorter > 1 && !PER_UNIT.test(after);
}

function withNotes(script, readNotes) {
  const skipped = rewrite(script, NOTE, () => ' ');
  if (!readNotes && SAYABLE.test(skipped.text.replace(EMOJI, ''))) return skipped;
  return rewrite(script, NOTE, (_, note) => rewrite(note, BRACKET, () => ' '));
}

/** Beside words an emoji is decoration. Alone or in a sum, it is the content. */
const withEmoji = (script) =>
  LETTER.test(script.text) ? rewrite(script, EMOJI, () => ' ') : script;

/**
 * What to say for a side. `text` is empty when there is nothing to say, and `shownRange` maps a
 * range of it back to the side's own text, or gives null when "Say it as" stands in for that.
 */
export function spokenText({ text, lang, sayAs }, { readNotes = false } = {}) {
  const isRespelled = Boolean(sayAs?.trim());
  const gapWord = gapWordIn(lang);
  let script = scriptOf(isRespelled ? sayAs : text);
  script = rewrite(script, GAP, () => ` ${gapWord ?? PAUSE} `);
  script = withEmoji(withNotes(script, readNotes || isRespelled));
  script = rewrite(script, SLASH, (match) => (separatesAlternatives(match) ? ', ' : null));
  script = rewrite(script, /^\s+|\s+$|\s+(?=[,.](?:\s|$))/g, () => '');
  script = rewrite(script, /\s*\n\s*/g, ({ index, input }) =>
    /\p{P}/u.test(input[index - 1]) ? ' ' : ', ',
  );
  script = rewrite(script, /\s+/g, () => ' ');

  return {
    text: SAYABLE.test(script.text) ? script.text : '',
    shownRange(start, end) {
      const covered = script.ranges.slice(start, end);
      if (isRespelled || covered.length === 0) return null;
      return { start: covered[0].start, end: covered.at(-1).end };
    },
  };
}
