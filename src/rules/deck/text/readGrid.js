import { decodeDeck, requireImportSize } from '../decodeDeck.js';
import { opensLikeExport } from '../exportFormat.js';
import { isWholeList, withoutBullets } from './bullets.js';
import { isAnkiComment, isComment, isDecoration, isHeading } from './comments.js';
import { readDirectives } from './directives.js';
import {
  GOOD_FIT,
  guessQuotes,
  guessRowEnd,
  guessSeparator,
  guessTwoColumns,
  sampleOf,
} from './guessMarks.js';
import { hasEmphasisedTerms, hasTable, tableRows, withoutEmphasis } from './markdown.js';
import { TYPED_MARKS } from './marks.js';
import { requirePlausible, withoutLongRows } from './screenText.js';
import { splitLines, splitRows } from './splitRows.js';
import {
  areBlocks,
  areLabelled,
  blockRows,
  labelledRows,
  opensWithQuestion,
  pairedRows,
} from './stackedLines.js';
import { isTypedQuiz, quizRows } from './typedQuiz.js';

// At best, half the lines have some punctuation.
const POOR_FIT = 0.4;
const STACKED = { labelled: labelledRows, blocks: blockRows, pairs: pairedRows };
const STACKED_BY_ROW_END = new Map([
  ['\n', 'pairs'],
  ['\n\n', 'blocks'],
]);

/** Parts the `rows` from the `ignored` comments. A row under a comment never runs on over it. */
function withoutComments(all, isIgnored = (row) => isComment(row)) {
  const rows = [];
  const ignored = [];
  let isParted = false;
  for (const [index, row] of all.entries()) {
    if (isIgnored(row, all[index + 1])) ignored.push(row);
    else if (!isDecoration(row)) rows.push(isParted ? { ...row, afterGap: true } : row);
    isParted = rows.at(-1)?.line !== row.line;
  }
  return { rows, ignored };
}

/** How the text is laid out: its `shape`, and the marks that stand for it in the settings. */
function chooseShape(text, { declared, rowEnd, anki, settings }) {
  if (declared !== undefined) {
    const shape = declared === '\n' && STACKED_BY_ROW_END.get(rowEnd);
    return { shape: shape || 'rows', separator: declared, rowEnd };
  }
  const { separator, share, fit } = guessSeparator(text, rowEnd);
  const inRows = { shape: 'rows', separator, rowEnd };
  if (anki || rowEnd !== '\n') return inRows;

  const { rows: lines } = withoutComments(splitLines(sampleOf(text)));
  const isSpreadsheet = ['\t', ',', ';'].includes(separator) && share > 0.5 && fit >= GOOD_FIT;
  if ((!isSpreadsheet || opensWithQuestion(lines)) && areLabelled(lines)) {
    return { shape: 'labelled', separator: '\n', rowEnd };
  }
  if (isSpreadsheet) return inRows;
  if (hasTable(lines)) return { shape: 'markdown', separator: '|', rowEnd };
  if (!settings.rowEnd && areBlocks(lines, fit)) {
    return { shape: 'blocks', separator: '\n', rowEnd: '\n\n' };
  }
  return { ...inRows, mayPairLines: lines.length > 1 && fit <= POOR_FIT };
}

function split(text, context) {
  const { firstLine, anki, settings } = context;
  const { shape, mayPairLines, ...ends } = chooseShape(text, context);
  if (shape === 'markdown') {
    return { shape, marks: ends, hasHeader: true, ...tableRows(splitLines(text, firstLine)) };
  }
  if (shape !== 'rows') {
    const { rows, ignored } = withoutComments(splitLines(text, firstLine));
    return { shape, marks: ends, rows: STACKED[shape](rows), ignored, mayRunOn: true };
  }

  const twoColumns = settings.twoColumns ?? (!anki && guessTwoColumns(text, ends));
  const quotes =
    settings.quotes ?? (anki ? true : guessQuotes(text, { ...ends, twoColumns }, context));
  const marks = { ...ends, twoColumns, quotes };
  const isTyped = TYPED_MARKS.includes(ends.separator);
  const isIgnored = (row, next) =>
    anki
      ? isAnkiComment(row, anki)
      : isComment(row, ends.separator) || (isTyped && isHeading(row, next));
  return {
    shape,
    marks,
    mayPairLines,
    // Quizlet writes a definition's line breaks as they are.
    mayRunOn: !anki && ends.rowEnd === '\n',
    ...withoutComments(splitRows(text, { ...marks, firstLine }), isIgnored),
  };
}

function splitMarkdown(text, context) {
  const plain = withoutEmphasis(text);
  return { ...split(plain, context), hadEmphasis: plain !== text };
}

function splitQuiz(text, { declared, rowEnd, firstLine }) {
  const linesOf = (part) =>
    splitLines(withoutEmphasis(part), firstLine).filter((row) => !isDecoration(row));
  if (declared !== undefined || !isTypedQuiz(linesOf(sampleOf(text)))) return null;
  return { shape: 'quiz', marks: { separator: '\n', rowEnd }, ...quizRows(linesOf(text)) };
}

/** Bullets and Markdown go only when the list as a whole has them. */
function splitNotes(text, context) {
  const quiz = splitQuiz(text, context);
  if (quiz) return quiz;
  const bullets = withoutBullets(text, context.firstLine);
  if (bullets) {
    const grid = splitMarkdown(bullets.text, context);
    const rows = grid.rows.map((row) => ({ ...row, listed: bullets.lines.has(row.line) }));
    if (isWholeList(rows)) return { ...grid, rows, isBulleted: true };
  }
  return hasEmphasisedTerms(sampleOf(text)) ? splitMarkdown(text, context) : split(text, context);
}

/** Parts a pasted `text`, or the `bytes` of a file, into rows of cells. */
export function readGrid(source, settings) {
  const whole = source.text ?? decodeDeck(source.bytes, settings.encoding);
  requireImportSize(whole.length);
  requirePlausible(whole);
  const file = readDirectives(whole.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n'));
  const { body, firstLine, anki } = file;

  // A spreadsheet keeps the `#separator` line even when it saves the rows with another one.
  const isUsed = file.separator && body.includes(file.separator);
  const declared = settings.separator ?? (isUsed ? file.separator : undefined);
  const rowEnd = settings.rowEnd ?? (declared === ';' || anki ? '\n' : guessRowEnd(body));
  const { text, tooLong } = withoutLongRows(body, { rowEnd, firstLine });

  const isSavedOnWindows = Boolean(source.bytes) && whole.endsWith('\r\n');
  const context = { declared, rowEnd, firstLine, anki, settings, isSavedOnWindows };
  const mayBeNotes = settings.tidy !== false && !anki && !opensLikeExport(text);
  const { shape, hadEmphasis, ...grid } = (mayBeNotes ? splitNotes : split)(text, context);
  const guesses = [
    // A quiz is reported with its options.
    !['rows', 'quiz'].includes(shape) && shape,
    grid.isBulleted && 'bullets',
    hadEmphasis && 'emphasis',
    grid.marks.quotes === 'needed' && 'quotesKept',
    grid.mayPairLines && 'unpaired',
  ];
  return {
    columnNames: anki?.columnNames?.split(grid.marks.separator),
    ...grid,
    marks: { ...grid.marks, tidy: settings.tidy ?? (grid.isBulleted || hadEmphasis || undefined) },
    guesses: guesses.filter(Boolean).map((kind) => ({ kind })),
    anki,
    tooLong,
  };
}
