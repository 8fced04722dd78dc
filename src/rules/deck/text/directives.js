const SEPARATOR_NAMES = new Map(
  Object.entries({ tab: '\t', comma: ',', semicolon: ';', space: ' ', pipe: '|', colon: ':' }),
);
const DIRECTIVE =
  /^#(separator|html|columns|if matches|(?:guid|notetype|deck|tags)(?: column)?):(.*)$/i;
const EXCEL_HINT = /^"?sep=(.)\1{0,100}"?$/i;
const COLUMN_ROLES = { guid: 'sourceId', notetype: 'noteType', deck: 'ankiDeck', tags: 'tags' };
const MAX_DIRECTIVES = 50;
const MAX_LENGTH = 20_000;

/** Reads the lines that Anki (`#separator:tab`) and Excel (`sep=;`) put above the rows. */
export function readDirectives(text) {
  const values = {};
  let separator;
  let length = 0;
  let firstLine = 1;
  const top = text.slice(0, MAX_LENGTH).split('\n', MAX_DIRECTIVES);
  top.every((line, index) => {
    const [, key, value] = DIRECTIVE.exec(line) ?? [];
    const hint = EXCEL_HINT.exec(line)?.[1];
    if (!key && !hint) return /^(#|```|\s*$)/.test(line);
    if (key) values[key.toLowerCase()] = value;
    separator ??= hint;
    firstLine = index + 2;
    length = top.slice(0, index + 1).join('\n').length + 1;
    return true;
  });

  // A spreadsheet pads these lines with separators when it saves the file again.
  const wordOf = (key) => values[key]?.toLowerCase().match(/\w+/)?.[0];
  const textOf = (key) => values[key]?.split(/\t|[,;](?![ \w])/)[0];
  const columnOf = (name) => Number(wordOf(`${name} column`)) - 1;
  const anki = {
    html: wordOf('html') === 'true',
    columnNames: values.columns,
    deckName: textOf('deck'),
    tags: textOf('tags') ?? '',
    roles: new Map(Object.entries(COLUMN_ROLES).map(([name, role]) => [columnOf(name), role])),
  };
  return {
    body: text.slice(length),
    firstLine,
    separator: SEPARATOR_NAMES.get(wordOf('separator')) ?? values.separator?.[0] ?? separator,
    anki: Object.keys(values).length > 0 ? anki : undefined,
  };
}
