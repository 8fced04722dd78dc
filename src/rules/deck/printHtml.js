import { escapeUTF8 as escapeHtml } from 'entities/escape';
import { CARDS_ACROSS, CARDS_PER_SHEET } from './printSheets.js';

// In points. The grid fits both A4 and Letter, with room for iOS, which prints pages 7% larger.
const CARD = { width: 250, height: 156, padding: 14 };
const LINE_HEIGHT = 1.3;
const FONT_SIZES = [26, 22, 18, 15, 13, 11, 9.5, 8, 7, 6];
const MAX_LINES = 8;
// Under a picture, the text has this much of the card, unless it needs more at its smallest.
const CAPTION = { share: 0.4, largestSize: 18 };

// The grid is centred across the page, so it falls on itself when the sheet is turned over.
const STYLES = `
@page { margin: 0 }
* { box-sizing: border-box }
body { margin: 0; color: black; font-family: system-ui, sans-serif }
section { width: ${CARD.width * CARDS_ACROSS}pt; margin: 0 auto; padding-top: 40pt }
section + section { break-before: page; page-break-before: always }
header { height: 22pt; display: flex; justify-content: space-between; font-size: 8pt; color: dimgray; white-space: nowrap }
header bdi { overflow: hidden; text-overflow: ellipsis; margin-right: 12pt }
.cards { display: flex; flex-wrap: wrap }
.back .cards { flex-direction: row-reverse }
.card { width: 50%; height: ${CARD.height}pt; padding: ${CARD.padding}pt; position: relative; display: flex; align-items: center }
.pictured { flex-direction: column; gap: 4pt }
.pictured img { flex: 1 1 0; min-height: 0; width: 100%; object-fit: contain }
.front .card { outline: 0.5pt solid silver; font-weight: 700 }
.card p { width: 100%; margin: 0; text-align: center; line-height: ${LINE_HEIGHT}; white-space: pre-line; overflow-wrap: anywhere }
.card small { position: absolute; bottom: 5pt; left: 0; right: 0; text-align: center; font-size: 6pt; font-weight: 400; color: dimgray }
`;

/** In em, on the generous side, since the page runs no script that could measure it. */
function widthOf(word) {
  let width = 0;
  for (const character of word) {
    if (character.length > 1 || /[\u2600-\u27bf]/.test(character)) width += 1.3;
    else if (character > '\u08ff' || /[MWmw@%]/.test(character)) width += 1.1;
    else width += /[a-z.,;:'!]/.test(character) ? 0.66 : 0.82;
  }
  return width;
}

function countLines(paragraphs, emPerLine) {
  let lines = 0;
  for (const widths of paragraphs) {
    let used = Infinity;
    for (const width of widths) {
      if (used + width > emPerLine) {
        lines += Math.floor(width / emPerLine) + 1;
        used = width % emPerLine;
      } else used += width;
      used += 0.35;
    }
  }
  return lines;
}

function fontSizeFor(text, { share = 1, largestSize = Infinity } = {}) {
  const paragraphs = text.split('\n').map((line) => line.split(/[ \t]+/).map(widthOf));
  const longestWord = Math.max(...paragraphs.flat());
  const fits = (size) => {
    const emPerLine = (CARD.width - 2 * CARD.padding) / size;
    const height = countLines(paragraphs, emPerLine) * size * LINE_HEIGHT;
    const breaksAWord = size > 15 && longestWord > emPerLine;
    return (
      size <= largestSize && !breaksAWord && height <= (CARD.height - 2 * CARD.padding) * share
    );
  };
  return FONT_SIZES.find(fits) ?? FONT_SIZES[FONT_SIZES.length - 1];
}

function card({ text, lang, picture, number }) {
  const shown = text.split('\n').length > MAX_LINES ? text.replace(/\s*\n\s*/g, ' / ') : text;
  const size = fontSizeFor(shown, picture && CAPTION);
  const attributes = `dir="auto" lang="${escapeHtml(lang)}" style="font-size: ${size}pt"`;
  const opening = picture
    ? `<div class="card pictured"><img alt="" src="${escapeHtml(picture)}">`
    : '<div class="card">';
  return `${opening}<p ${attributes}>${escapeHtml(shown)}</p><small>${number}</small></div>`;
}

/**
 * Cut-out cards: each page of prompts is followed by its answers, mirrored for printing on both
 * sides along the long edge. `caption(side, sheet)` words the line at the top of a page, and
 * `pictures` has the address of each by its media id.
 */
export function printHtml({ title, items, pictures = new Map(), firstNumber = 1, caption }) {
  const pages = [];
  for (let start = 0; start < items.length; start += CARDS_PER_SHEET) {
    const sheet = items.slice(start, start + CARDS_PER_SHEET);
    for (const [side, field] of Object.entries({ front: 'prompt', back: 'answer' })) {
      const cards = sheet.map((item, index) =>
        card({
          text: item[field],
          lang: item[`${field}Lang`],
          picture: item.mediaSide === field ? pictures.get(item.mediaId) : undefined,
          number: firstNumber + start + index,
        }),
      );
      const note = escapeHtml(caption(side, start / CARDS_PER_SHEET + 1));
      pages.push(
        `<section class="${side}"><header><bdi>${escapeHtml(title)}</bdi><span>${note}</span></header>` +
          `<div class="cards">${cards.join('')}</div></section>`,
      );
    }
  }
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLES}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${pages.join('')}</body></html>`;
}
