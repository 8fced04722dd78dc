import { decodeHTML } from 'entities/decode';

const SEPARATOR_NAMES = new Map(
  Object.entries({ tab: '\t', comma: ',', semicolon: ';', space: ' ', pipe: '|', colon: ':' }),
);
const DIRECTIVE =
  /^#(separator|html|columns|if matches|(?:guid|notetype|deck|tags)(?: column)?):(.*)$/i;
const EXCEL_HINT = /^"?sep=(.)\1*"?$/i;
const MAX_DIRECTIVES = 50;

/** Reads the lines that Anki (`#separator:tab`) and Excel (`sep=;`) put above the rows. */
export function readDirectives(text) {
  const values = {};
  let separator;
  let length = 0;
  let firstLine = 1;
  text.split('\n', MAX_DIRECTIVES).every((line, index, lines) => {
    const [, key, value] = DIRECTIVE.exec(line) ?? [];
    const hint = EXCEL_HINT.exec(line)?.[1];
    if (!key && !hint) return /^(#|```|$)/.test(line);
    if (key) values[key.toLowerCase()] = value;
    separator ??= hint;
    firstLine = index + 2;
    length = lines.slice(0, index + 1).join('\n').length + 1;
    return true;
  });

  // A spreadsheet pads these lines with separators when it saves the file again.
  const wordOf = (key) => values[key]?.toLowerCase().match(/\w+/)?.[0];
  const columnOf = (name) => Number(wordOf(`${name} column`)) - 1;
  return {
    body: text.slice(length),
    firstLine,
    isAnki: Object.keys(values).length > 0,
    separator: SEPARATOR_NAMES.get(wordOf('separator')) ?? values.separator?.[0] ?? separator,
    html: wordOf('html') === 'true',
    columnNames: values.columns,
    deckName: values.deck,
    deckColumn: columnOf('deck'),
    reservedColumns: ['guid', 'notetype', 'deck', 'tags'].map(columnOf),
  };
}

const SOUND = /\[sound:[^[\]]*\]/g;
const MEDIA = /\[sound:|<(?:img|audio|video)\b/i;
const HIDDEN = /<(style|script|rt|rp)\b[^<>]*>[^<]*<\/\1>/gi;
const LINE_BREAK = /<\/?(?:br|div|p|li|tr|hr|h[1-6])\b[^<>]*>/gi;
const TAG = /<[/!]?[a-z-][^<>]*>/gi;
const CLOZE = /\{\{c\d+::([^{}]*)\}\}/g;

export const mentionsMedia = (field) => MEDIA.test(field);

/** A field as it reads on Anki's card. */
export function ankiFieldText(field, html) {
  const text = field.replace(SOUND, '');
  if (!html) return text;
  return decodeHTML(text.replace(HIDDEN, '').replace(LINE_BREAK, '\n').replace(TAG, ''))
    .replaceAll('\u00a0', ' ')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

/** Turns `Io {{c1::parlo::verb}}` into a prompt with a gap and its answer. Null for other text. */
export function clozeSides(text) {
  const answers = [];
  const prompt = text.replace(CLOZE, (_, gap) => {
    const [answer, hint] = gap.split('::');
    answers.push(answer);
    return hint ? `___ (${hint})` : '___';
  });
  return answers.length > 0 ? { prompt, answer: answers.join(', ') } : null;
}
