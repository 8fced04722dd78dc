/** These part columns. Any other mark only parts a term from the rest. */
export const TABLE_SEPARATORS = ['\t', ';', ',', '|'];

// One list often has several forms of a mark: a word processor turns some hyphens into dashes. The
// surest form comes first, and each has the weight that it carries as evidence of a separator.
const FORMS = new Map([
  [
    ' - ',
    [
      [/\s(?:--?|[–—−－])\s/, 1],
      [/[–—]{1,2}(?!\d)|-\s/, 0.7],
    ],
  ],
  [
    ' -> ',
    [
      [/\s<?[-=]{1,2}>\s|[→⇒↔⟶➔➜]/, 1],
      [/<?[-=]{1,2}>/, 0.7],
    ],
  ],
  [
    ' = ',
    [
      [/\s=\s|＝/, 1],
      [/=(?![=>])/, 0.9],
    ],
  ],
  [
    ': ',
    [
      [/(?<!:):\s|：/, 1],
      [/(?<!:):(?![:\d/])/, 0.5],
    ],
  ],
  [
    '::',
    [
      [/:{2,3}\s/, 1.1],
      [/:{2,3}/, 0.9],
    ],
  ],
  ['  ', [[/[ \u00a0]{2,}|\u3000+/, 0.95]]],
  ['，', [[/[，،]/, 0.7]]],
  ['；', [[/；/, 0.7]]],
  [' / ', [[/\s\/\s/, 0.65]]],
  ['? ', [[/(?<=[?？])\s/, 0.65]]],
]);

/** The marks that people type between a term and its meaning. */
export const TYPED_MARKS = [...FORMS.keys()];

// These part a line even in a list that mostly uses another typed mark.
const PLAIN_MARKS = [' - ', ' -> ', ' = ', '::'];
const QUOTED_TERM = /^(?:"[^"]*"|`[^`]*`)/;

/**
 * Where a typed mark first parts a trimmed line, as `{ start, end, pattern, weight }`. A mark inside
 * a quoted term is part of the term, and so is one that opens the line, as in `-ing`.
 */
export function findMark(line, mark) {
  const from = QUOTED_TERM.exec(line)?.[0].length ?? 1;
  for (const [pattern, weight] of FORMS.get(mark)) {
    const match = pattern.exec(line.slice(from));
    if (match) {
      const start = from + match.index;
      return { start, end: start + match[0].length, pattern, weight };
    }
  }
  return null;
}

export function splitAtMark(line, mark, twoColumns) {
  const found =
    findMark(line, mark) ??
    PLAIN_MARKS.map((other) => findMark(line, other)).find((other) => other?.weight >= 0.9);
  if (!found) return [line];
  const rest = line.slice(found.end);
  return [line.slice(0, found.start), ...(twoColumns ? [rest] : rest.split(found.pattern))];
}
