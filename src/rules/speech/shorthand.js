import { baseLanguage } from './languages.js';
import { shorthandPatterns } from './shorthandPatterns.js';
import { rewrite } from './tracedText.js';

const MATHS_OR_CODE =
  /[\^<>×÷√]|(?<!, )=|:\/\/|[A-Z][a-z]?\(s\)|\b(?:sin|cos|tan|log|ln|exp|det|len|max|min|abs|sqrt|print)\(/;

const rowsByLanguage = {};

/** Rewrites the dictionary shorthand in traced text as a teacher would say it. */
export function sayShorthand(source, lang, { readNotes }) {
  if (MATHS_OR_CODE.test(source.text)) return source;
  rowsByLanguage[lang] ??= shorthandPatterns(baseLanguage(lang));
  return rowsByLanguage[lang].reduce((before, row) => {
    if ((row.isNote && readNotes) || !row.cue.test(before.text)) return before;
    // Compiling every pattern at once would delay the first word by more than a frame.
    row.pattern ??= new RegExp(row.find, 'g');
    const after = rewrite(before, row.pattern, row.say ?? (() => ''));
    // Shorthand that stands alone is what the card is about.
    return after.text.trim() ? after : before;
  }, source);
}
