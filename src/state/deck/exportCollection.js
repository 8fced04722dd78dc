import { i18n } from '../../locales/i18n.js';
import { handOverCsv, handOverPages } from '../../platform/handOver';
import { mediaFiles } from '../../platform/mediaFiles';
import { printPicture } from '../../platform/printPicture';
import { fileNameFor } from '../../rules/deck/deckNames.js';
import { printHtml } from '../../rules/deck/printHtml.js';
import { fitForPrint, PAPERS } from '../../rules/deck/printSheets.js';
import { writeCsv } from '../../rules/deck/writeCsv.js';
import { mediaStoreOf } from '../media/mediaStore.js';
import { showToast } from '../ui/toast.js';

export async function exportCollection(library, { id, title }) {
  await handOverCsv(fileNameFor(title, 'csv'), writeCsv(await library.items.list(id), title));
}

/** Those of the pictures that this device has and can open, by their ids. */
async function loadPictures(library, ids) {
  const pictures = new Map();
  for (const { id, name } of await mediaStoreOf().openFor(library.ownerId).find(ids)) {
    const { uri, close } = await mediaFiles.open(name);
    const picture = await printPicture(uri, fitForPrint).catch(() => null);
    close();
    if (picture) pictures.set(id, picture);
  }
  return pictures;
}

/** Prints the cards numbered `first` to `last`. */
export async function printCollection(library, { id, title }, { first, last, paper }) {
  const items = (await library.items.list(id, { limit: last })).slice(first - 1);
  const ids = items.filter((item) => item.mediaType === 'image').map((item) => item.mediaId);
  const pictures = await loadPictures(library, ids);
  const caption = (side, sheet) => i18n.t(`deck.print.${side}`, { sheet });
  const html = printHtml({ title, items, pictures, firstNumber: first, caption });
  await handOverPages(fileNameFor(title, 'pdf'), html, PAPERS[paper]);

  const count = ids.filter((mediaId) => !pictures.has(mediaId)).length;
  if (count > 0) showToast(i18n.t('deck.print.lacksPictures', { count }));
}
