import { gapWordIn } from './languages.js';
import { readingsIn } from './readings.js';
import { HAN, KANA, LATIN } from './scripts.js';
import { sayShorthand } from './shorthand.js';
import { edit, rewrite, traceBack, traced } from './tracedText.js';

// Most texts are only words, and are spared the patterns below, which are slow at first use.
const PLAIN_LETTER = `[${LATIN}а-яА-Я${KANA}${HAN}]`;
const PLAIN_WORDS = new RegExp(`^${PLAIN_LETTER}+(?:(?:[,;]? |['’-])${PLAIN_LETTER}+)*[.!?]?$`);
const LETTER = /\p{L}/u;
const SAYABLE = /[\p{L}\p{N}\p{S}]/u;
const GAP = /\[(?:_+|\.{3}|…)\]|[_＿]{2,}|(?<!\S)_(?![\p{L}\p{N}])/gu;
// An index as in "a[i]" and an interval as in "[0, 1]" are not notes.
const NOTE = /(?<!\S)\[[^[\]]*\p{L}[^[\]]*\]|\[[^[\]]*\p{L}{2}[^[\]]*\]/gu;
const EMOJI =
  /(?:\p{Extended_Pictographic}\ufe0f|\p{Emoji_Presentation})(?:\u200d\p{Extended_Pictographic}|[\ufe0f\u{e0020}-\u{e007f}])*/gu;
const SLASH = /\s*[/／|]\s*/g;
const WORD_BEFORE = /([\p{L}\p{M}]+)[.!?)]*$/u;
const WORD_AFTER = /^[¿¡(]*(?:\p{L}['’])?([\p{L}\p{M}]+)/u;
const FORMULA_OR_ADDRESS = /=|:\/\/|www\./;
const PER_UNIT = /^(?:[hsmgl]|hr|hour|min|sec|day|mol|[kmc][gml]|dl)$/i;
const ALPHABETIC = /^[a-zà-žα-ω]+$/i;
const QUESTION_MARK = /[?？]/;
const PAUSE = '…';

/** "andare / venire" and "a/an" list alternatives; "3/4", "a / b" and "km/h" do not. */
function separatesAlternatives({ 0: slash, index, input }) {
  if (FORMULA_OR_ADDRESS.test(input)) return false;
  const before = WORD_BEFORE.exec(input.slice(0, index))?.[1];
  const after = WORD_AFTER.exec(input.slice(index + slash.length))?.[1];
  if (!before || !after) return false;
  if (!ALPHABETIC.test(before + after)) return true;
  const [shorter, longer] = [before.length, after.length].sort((a, b) => a - b);
  if (slash.length > 1) return longer > 2 || (longer === 2 && !PER_UNIT.test(after));
  return (shorter > 1 || (longer > 1 && after.startsWith(before))) && !PER_UNIT.test(after);
}

function withNotes(script, { readNotes }) {
  if (!script.text.includes('[')) return script;
  const skipped = rewrite(script, NOTE, () => ' ');
  if (!readNotes && SAYABLE.test(skipped.text.replace(EMOJI, ''))) return skipped;
  return rewrite(script, NOTE, ([note]) => ` ${note.slice(1, -1)} `);
}

/** Beside words an emoji is decoration. Alone, between words or in a question, it is content. */
function isDecoration({ index, input }) {
  const [hasBefore, hasAfter] = [input.slice(0, index), input.slice(index)].map((part) =>
    LETTER.test(part),
  );
  return hasBefore !== hasAfter && !QUESTION_MARK.test(input);
}

const withReadings = (script) =>
  edit(
    script,
    readingsIn(script.text).map(({ start, end, said }) => ({ start, end, put: said })),
  );

/** Gaps, notes, emoji, slashes and spacing. */
function withMarks(source, lang, notes) {
  let script = rewrite(source, GAP, () => ` ${gapWordIn(lang) ?? PAUSE} `);
  script = withNotes(script, notes);
  script = rewrite(script, EMOJI, (match) => (isDecoration(match) ? ' ' : null));
  script = rewrite(script, SLASH, (match) => (separatesAlternatives(match) ? ', ' : null));
  script = rewrite(script, /^\s+|\s+$|\s+(?=[,.](?:\s|$))/g, () => '');
  script = rewrite(script, /\s*\n\s*/g, ({ index, input }) =>
    /\p{P}/u.test(input[index - 1]) ? ' ' : ', ',
  );
  return rewrite(script, /\s{2,}|[^\S ]/g, () => ' ');
}

/**
 * What to say for a side. `text` is empty when there is nothing to say, and `shownRange` maps a
 * range of it back to the side's own text, or gives null when "Say it as" stands in for that.
 */
export function spokenText({ text, lang, sayAs }, { readNotes = false } = {}) {
  const isRespelled = Boolean(sayAs?.trim());
  const notes = { readNotes: readNotes || isRespelled };
  const inFull = sayShorthand(withReadings(traced(isRespelled ? sayAs : text)), lang, notes);
  const isPlain = PLAIN_WORDS.test(inFull.text);
  const script = isPlain ? inFull : withMarks(inFull, lang, notes);

  return {
    text: isPlain || SAYABLE.test(script.text) ? script.text : '',
    shownRange(start, end) {
      const range = { start, end: Math.min(end, script.text.length) };
      return !isRespelled && range.start < range.end ? traceBack(script, range) : null;
    },
  };
}
