const SHOWN_LINES = 5;

const FIELDS = {
  line: 'The line',
  prompt: 'The prompt',
  answer: 'The answer',
  distractors: 'A wrong answer',
  promptLang: 'The prompt language',
  answerLang: 'The answer language',
  promptSayAs: 'The prompt\'s "Say it as"',
  answerSayAs: 'The answer\'s "Say it as"',
  note: 'The note',
  tags: 'A tag',
};

export const FAULTS = {
  required: () => 'is missing',
  tooLong: ({ limit }) => `is longer than ${limit} characters`,
  lineTooLong: () => 'is too long to be an item',
  noSuchOption: () => 'is none of the options',
  unstorable: () => 'has a NUL or a broken character; check the encoding',
  sameAsAnswer: () => 'is the same as the answer',
  sameAsWrongAnswer: () => 'is given twice',
  language: () => 'is neither a language name nor a tag such as pt-BR',
};

const REMARKS = {
  ignored: 'Taken as a title or comment',
  joined: 'Joined to the answer above',
  extra: 'Text in a column that is not read',
  doubtfulKey: "The right answer could be an option's place or its text; read as",
  shortNote: 'The note is too long, and loses its end',
  fewerTags: 'Tags left out, as too many or too long',
  formula: 'Formulas are kept as text, and are not typeset',
  picture: 'Picture left out',
  sound: 'Sound left out',
  occlusion: 'Image occlusion left out',
  unusedField: 'A field that the card does not show is left out',
  otherCard: 'Extra card left out',
  picturePrompt: 'Only a picture on the front',
  pictureAnswer: 'Only a picture on the back',
};

const GUESSES = {
  header: 'Taken as a header',
  bullets: 'Bullets and numbering are left out',
  emphasis: 'Markdown formatting is left out',
  markdown: 'The items come from the Markdown table',
  labelled: 'Labels such as "Q:" and "A:" mark the two sides',
  blocks: 'Each prompt has its answer under it, then an empty line',
  quotesKept: 'Quotation marks are kept as part of the text',
  otherSheets: 'Sheets not used (see --sheet)',
  option: 'Quiz options from',
  wrong: 'Wrong answers from',
  note: 'Notes from',
  tags: 'Tags from',
  promptSayAs: 'Prompts are said as',
  answerSayAs: 'Answers are said as',
  none: 'Columns not used',
  unpaired: 'To pair the lines as prompt and answer, put an empty line after each pair',
  htmlKept: 'HTML is kept as it is written; a first line of #html:true turns it into plain text',
};

export const reasonFor = (fault) => `${FIELDS[fault.field]} ${FAULTS[fault.code](fault)}`;

export const rejectedLines = ({ rejected, duplicates }) =>
  [
    ...rejected.map((row) => ({ line: row.line, reason: reasonFor(row) })),
    ...duplicates.map(({ line, firstLine }) => ({
      line,
      reason: `Duplicate of line ${firstLine}`,
    })),
  ].sort((a, b) => a.line - b.line);

export const placeIn = (deck, line) => `${deck.kind === 'package' ? 'Note' : 'Line'} ${line}`;

export const columnNames = (columns) =>
  columns.map(({ index, name }) => name || `column ${index + 1}`).join(', ');

/** All that the app's preview would say of how a deck was read. */
export function remarkLines(deck) {
  const guesses = deck.guesses.map(({ kind, line, text, columns }) =>
    [line && placeIn(deck, line), GUESSES[kind], columns ? columnNames(columns) : text]
      .filter(Boolean)
      .join(': '),
  );
  const remarks = Object.entries(deck.remarks).flatMap(([kind, rows]) => [
    ...rows
      .slice(0, SHOWN_LINES)
      .map(({ line, text }) => `${placeIn(deck, line)}: ${REMARKS[kind]}: ${text}`),
    ...(rows.length > SHOWN_LINES ? [`  and more like it, ${rows.length} in all`] : []),
  ]);
  return [...guesses, ...remarks];
}
