import { withoutFormulaGuard } from '../exportFormat.js';
import { withoutSounds } from '../soundTags.js';

const NO_MEDIA = { pictures: [], sounds: [] };
const HTML =
  /<(?:br|img|\/(?:b|i|u|p|div|span|font|em|strong|sub|sup|li|td|ruby))\b[^<>]*>|&nbsp;/i;

export const looksLikeHtml = ({ texts }) => texts.some((text) => HTML.test(text));

/** Gives a function from a cell to its `text`, and the `pictures` and `sounds` that it names. */
export async function cellReader({ html, isExport }) {
  if (html) return (await import('../readHtml.js')).readHtml;
  if (isExport) return (cell) => ({ ...NO_MEDIA, text: withoutFormulaGuard(cell) });
  return (cell) => ({ ...NO_MEDIA, ...withoutSounds(cell) });
}
