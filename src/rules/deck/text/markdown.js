import { isFilled } from '../rows.js';

const MAX_RULE_LENGTH = 2000;
const CODE_OR_EMPHASIS =
  /`([^`\n]{1,300})`|(?<![*\w])(\*{1,3})([^\s*](?:[^*\n]{0,300}[^\s*])?)\2(?![*\w])/g;
const OPENS_WITH_TERM = /^\s*(\*{1,3})[^\s*](?:[^*]*[^\s*])?\1(?![*\w])/;

/** Stars that wrap no words stay, as in `2**3`, `**kwargs` and anything between backticks. */
export const withoutEmphasis = (text) =>
  text.replace(
    CODE_OR_EMPHASIS,
    (_, code, _stars, words) => code ?? words.replace(/`([^`]+)`/g, '$1'),
  );

/** A term may have its meaning on the line below, so a third of the lines will do. */
export function hasEmphasisedTerms(sample) {
  const lines = sample.split('\n').filter(isFilled);
  const count = lines.filter((line) => OPENS_WITH_TERM.test(line)).length;
  return count > lines.length / 3 && (count > 1 || lines.length === 1);
}

const isRule = (text = '') =>
  text.length < MAX_RULE_LENGTH &&
  /^[-:|+ ]+$/.test(text) &&
  /--|:-|-:|\|-\|/.test(text) &&
  text.includes('|');

export const hasTable = (lines) => lines.some(({ cells }) => isRule(cells[0]));

const cellsOf = (text) =>
  text
    .replace(/^\|/, '')
    .replace(/(?<!\\)\|$/, '')
    .split(/(?<!\\)\|/)
    .map((cell) =>
      withoutEmphasis(cell.replaceAll('\\|', '|').replace(/<br ?\/?>/gi, '\n')).trim(),
    );

/** The `rows` of the tables in a document, the first header among them. The rest is `ignored`. */
export function tableRows(lines) {
  const rows = [];
  const ignored = [];
  let isInTable = false;
  lines.forEach((row, index) => {
    const [text] = row.cells;
    if (isRule(text)) return;
    const continues = isInTable && !row.afterGap;
    const isHeader = !continues && isRule(lines[index + 1]?.cells[0]);
    isInTable = text.includes('|') && (continues || isHeader);
    if (!isInTable || (isHeader && rows.length > 0)) ignored.push(row);
    else rows.push({ line: row.line, cells: cellsOf(text) });
  });
  return { rows: rows.filter(({ cells }, index) => index === 0 || cells.some(isFilled)), ignored };
}
