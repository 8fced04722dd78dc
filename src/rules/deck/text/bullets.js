import { areMost, isFullRow } from '../rows.js';
import { isComment } from './comments.js';

// Word's own bullets paste as private-use characters, and its second level as "o" and a tab.
const DRAWN = '[•◦▪▫■□●○‣⁃・➢➤►▶✓✔☐\\uf0a7\\uf0b7\\uf0d8\\uf0fc]|o(?=\\t)';
const TYPED = '[-*+–—·](?: \\[[ x]\\])?(?=\\s)';
const COUNTED = [
  '[(（]?([\\d０-９٠-٩۰-۹]{1,5})(?:\\.?-(?=\\s)|[.)、．）](?=[\\s*¿¡\\p{L}]))',
  '([①-⑳])',
  '\\(?([a-zA-Z])[.)](?=\\s)',
].join('|');
const BULLET = new RegExp(`^\\s{0,40}("?)(?:${DRAWN}|(${TYPED})|${COUNTED})\\s*(?=\\S)`, 'u');

// In the languages that write "1. Mai".
const MONTH = new RegExp(
  `^(${`januar jänner februar märz marts mars april mai maj juni juli august september oktober
    november dezember december desember ledna února března dubna května června července srpna září
    října listopadu prosince \\p{L}{3,7}kuuta`
    .split(/\s+/)
    .join('|')})(?!\\p{L})`,
  'iu',
);
const TOP_LINES = 30;
// More names than this hardly run `A.`, `B.`, `C.` by chance.
const MOST_INITIALS = 3;

// Each of these sets of digits starts at a multiple of 16.
const numberOf = (digits) =>
  Number(digits.normalize('NFKC').replace(/./g, (digit) => digit.charCodeAt(0) % 16));

function readBullet(line) {
  const [whole, quote, typed, plain, circled, letter] = BULLET.exec(line) ?? [];
  if (whole === undefined) return null;
  const rest = line.slice(whole.length);
  const digits = plain ?? circled;
  const number = letter ? parseInt(letter, 36) - 9 : digits && numberOf(digits);
  const isDate = digits && whole.endsWith('. ') && MONTH.test(rest);
  const mayBeInitial = /[A-Z]\./.test(whole) && /^\p{Lu}/u.test(rest);
  return {
    text: quote + rest,
    typed: typed?.[0],
    number,
    isDate,
    mayBeInitial,
    isLetter: Boolean(letter),
  };
}

/** Markdown lets every number be 1, and a list may start again under each heading. */
function areCounted(bullets) {
  const numbers = bullets.map(({ number }) => number);
  const mayBeTheMonths = bullets.length === 12;
  if (areMost(bullets, ({ isDate }) => isDate) && !mayBeTheMonths) return false;
  if (bullets.length <= MOST_INITIALS && areMost(bullets, ({ mayBeInitial }) => mayBeInitial))
    return false;
  if (numbers.every((number) => number === 1)) return !bullets.some(({ isLetter }) => isLetter);
  if (bullets[0].isLetter && numbers[0] !== 1) return false;
  const steps = numbers.slice(1).filter((number, index) => number === numbers[index] + 1);
  return steps.length > 0 && steps.length >= (numbers.length - 1) / 2;
}

/** The `text` without what may be its bullets and numbering, and the `lines` that had them. */
export function withoutBullets(text, firstLine) {
  if (!text.trimStart().split('\n', TOP_LINES).some(readBullet)) return null;
  const lines = text.split('\n');
  const found = lines.map(readBullet);
  const bullets = found.filter(Boolean);
  const numbered = bullets.filter(({ number }) => number !== undefined);
  const signs = bullets.flatMap(({ typed }) => typed ?? []);
  const listsTheSigns = signs.length > 1 && new Set(signs).size === signs.length;
  if (listsTheSigns || !areCounted(numbered)) return null;
  return {
    text: lines.map((line, index) => found[index]?.text ?? line).join('\n'),
    lines: new Set(found.flatMap((bullet, index) => (bullet ? firstLine + index : []))),
  };
}

/**
 * Whether the `listed` rows are the whole list, but for a title, headings and a closing remark.
 * Otherwise the marks belong to the text, as they do where the prompts differ in nothing else.
 */
export function isWholeList(rows) {
  const listed = rows.filter((row) => row.listed);
  const prompts = new Set(listed.map(({ cells }) => cells[0].trim()));
  const others = rows.filter((row) => !row.listed && isFullRow(row) && !isComment(row));
  const namesTheNumbers = (row) =>
    row.line === listed[0].line - 1 && row.cells.length === listed[0].cells.length + 1;
  return (
    areMost(listed, isFullRow) &&
    prompts.size > listed.length / 2 &&
    others.length <= listed.length / 2 &&
    !others.some(namesTheNumbers) &&
    others.every((row) => row.afterGap || row.line < listed[0].line)
  );
}
