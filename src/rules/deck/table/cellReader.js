import { withoutFormulaGuard } from '../exportFormat.js';
import { withoutSounds } from '../soundTags.js';

const NOT_AS_SHOWN = /\[sound:|\u00a0/;
// French sets its punctuation off with no-break spaces. Others come from a web page's layout.
const STRAY_NO_BREAK = /(?<!«)\u00a0(?![?!:;»])/g;
const HTML =
  /<(?:br|img|\/(?:b|i|u|p|div|span|font|em|strong|sub|sup|li|td|ruby))\b[^<>]*>|&nbsp;/i;

export const looksLikeHtml = ({ texts }) => texts.some((text) => HTML.test(text));

const readPlain = (cell) => ({ pictures: [], ...withoutSounds(cell.replace(STRAY_NO_BREAK, ' ')) });

/** Gives a function from a cell to its text. `leftOut(kind, name)` hears of each file that it names. */
export async function cellReader({ html, isExport }) {
  if (isExport) return withoutFormulaGuard;
  const read = html ? (await import('../readHtml.js')).readHtml : readPlain;
  return (cell, leftOut) => {
    if (!html && !NOT_AS_SHOWN.test(cell)) return cell;
    const { text, pictures, sounds } = read(cell);
    for (const name of pictures) leftOut?.('picture', name);
    for (const name of sounds) leftOut?.('sound', name);
    return text;
  };
}
