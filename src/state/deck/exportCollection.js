import { i18n } from '../../locales/i18n.js';
import { handOverCsv, handOverPages } from '../../platform/handOver';
import { fileNameFor } from '../../rules/deck/deckNames.js';
import { printHtml } from '../../rules/deck/printHtml.js';
import { PAPERS } from '../../rules/deck/printSheets.js';
import { writeCsv } from '../../rules/deck/writeCsv.js';

export async function exportCollection(library, { id, title }) {
  await handOverCsv(fileNameFor(title, 'csv'), writeCsv(await library.items.list(id), title));
}

/** Prints the cards numbered `first` to `last`. */
export async function printCollection(library, { id, title }, { first, last, paper }) {
  const items = (await library.items.list(id, { limit: last })).slice(first - 1);
  const caption = (side, sheet) => i18n.t(`deck.print.${side}`, { sheet });
  const html = printHtml({ title, items, firstNumber: first, caption });
  await handOverPages(fileNameFor(title, 'pdf'), html, PAPERS[paper]);
}
