// Load this with import(), so that a plain list never waits for the parser.
import { Parser } from 'htmlparser2';
import { withoutSounds } from './soundTags.js';

export { Parser };

const namesIn = (list) => new Set(list.split(/\s+/));

const HIDDEN = namesIn('head rp script style template title audio video');
const BLOCKS = namesIn(`article blockquote br caption center dd details div dl dt figcaption figure
  footer h1 h2 h3 h4 h5 h6 header hr li ol p pre section summary table tr ul`);
const CELLS = namesIn('td th');
const OFTEN_UNCLOSED = namesIn('b em font i img rb rp rt span strong sub sup tbody thead u wbr');
const CELL_GAP = ' · ';
const KEPT_SPACE = '\u00a0';
// The parser's work grows with the square of the depth.
const MAX_DEPTH = 500;

const ORDINAL_ENDING = /^(st|nd|rd|th|er|re|ère|ème|eme)$/;

/** Unicode lacks some raised and lowered letters. Those texts are written as `x^(1/q)`. */
function shifter(plain, shifted, sign) {
  const forms = new Map([...shifted].map((form, index) => [plain[index], form]));
  return (text) => {
    const core = text.trim();
    const isWhole = [...core].every((character) => forms.has(character));
    if (isWhole) return text.replace(/\S/g, (character) => forms.get(character));
    if (!/[\p{L}\p{N}]/u.test(core) || core.startsWith('[')) return text;
    return text.replace(core, () => sign + (core.length > 1 ? `(${core})` : core));
  };
}

const raise = shifter(
  ' 0123456789+-−–=()abcdefghijklmnoprstuvwxyz',
  ' ⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ',
  '^',
);

/** The text `before` tells `1st` from `eˢᵗ`. */
export const raised = (text, before) =>
  ORDINAL_ENDING.test(text.trim()) && /[\dIVX]/.test(before.at(-1)) ? text : raise(text);

export const lowered = shifter(
  ' 0123456789+-−–=()aehijklmnoprstuvx',
  ' ₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
  '_',
);

const REWRITES = new Map([
  ...[...HIDDEN].map((name) => [name, () => '']),
  ['sup', raised],
  ['sub', lowered],
  ['rt', (reading) => reading.trim() && `[${reading.trim()}]`],
  ['pre', (code) => code.replaceAll('\t', '  ').replaceAll(' ', KEPT_SPACE)],
  ['anki-mathjax', (formula) => `\\(${formula}\\)`],
]);

// Word processors paste raised and lowered text as a style.
const SHIFTING_STYLE = /vertical-align:\s*(sup|sub)/;

/** Escapes what only looks like a tag, as in `a<b` and `List<String>`, which a parser would drop. */
function escapeLookAlikes(html) {
  const closed = new Set(html.toLowerCase().match(/<\/[\w-]+/g));
  const isTag = (name) =>
    closed.has(`</${name}`) || [BLOCKS, CELLS, OFTEN_UNCLOSED].some((set) => set.has(name));
  return html
    .replace(/<(?!!--|[a-z/!?][^<>]*>)/gi, '&lt;')
    .replace(/<([a-z]\w{0,40})(?=[\s,>])(?=[^<>=/]*>)/gi, (opening, name) =>
      isTag(name.toLowerCase()) ? opening : `&lt;${name}`,
    );
}

const tidy = (text) =>
  text
    .split('\n')
    .map((line) =>
      line
        .replace(/[ \t]+/g, ' ')
        .replace(/^ |^\u00a0(?=\S)/, '')
        .replaceAll(KEPT_SPACE, ' ')
        .trimEnd(),
    )
    .filter(Boolean)
    .join('\n')
    .trimStart();

function textOf(html, { pictures, sounds }) {
  // The text so far, and above it that of each open element that is to be rewritten.
  const texts = [''];
  const write = (text) => (texts[texts.length - 1] += text);
  const rewrites = [];
  const isTooDeep = () => rewrites.length > MAX_DEPTH;
  let cellsInRow = 0;

  const parser = new Parser({
    ontext: write,
    onopentag(name, { src, style = '' }) {
      const styled = REWRITES.get(SHIFTING_STYLE.exec(style)?.[1]);
      rewrites.push(REWRITES.get(name) ?? (styled && !rewrites.includes(styled) && styled));
      if (isTooDeep()) parser.pause();
      if (src && name === 'img') pictures.push(src);
      if (src && ['audio', 'video', 'source'].includes(name)) sounds.push(src);
      if (name === 'tr') cellsInRow = 0;
      if (CELLS.has(name) && cellsInRow++ > 0) write(CELL_GAP);
      if (BLOCKS.has(name)) write('\n');
      if (rewrites.at(-1)) texts.push('');
    },
    onclosetag(name) {
      if (isTooDeep()) return;
      const rewrite = rewrites.pop();
      if (rewrite) write(rewrite(texts.pop(), texts.at(-1)));
      if (BLOCKS.has(name)) write('\n');
    },
  });
  parser.end(escapeLookAlikes(html));
  return isTooDeep() ? html : texts.join('');
}

/**
 * An Anki field as it reads on the card, and the files that it names. Videos count as `sounds`.
 */
export function readHtml(field) {
  const { text: html, sounds } = withoutSounds(field);
  const media = { pictures: [], sounds };
  return { text: /[<&\n\u00a0]/.test(html) ? tidy(textOf(html, media)) : html.trim(), ...media };
}
