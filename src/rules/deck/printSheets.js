import { fitWithin } from '../pictures.js';

export const CARDS_ACROSS = 2;
export const CARDS_PER_SHEET = 8;

/** Fifty sheets. A phone lays the whole document out in memory. */
export const CARDS_PER_PRINT = 400;

/** In points. */
export const PAPERS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

// About 300 dots an inch, in the room that a card has for a picture.
const PICTURE_PIXELS = { width: 900, height: 420 };

/** The size to which a picture is reduced, so that hundreds fit in one document. */
export const fitForPrint = (picture) => fitWithin(picture, PICTURE_PIXELS);

export const paperFor = (locale) => (/-(US|CA|MX|PH|CL|CO|VE)\b/.test(locale) ? 'letter' : 'a4');

/** The parts in which a collection is printed, as card numbers counted from 1. */
export const printBatches = (count) =>
  Array.from({ length: Math.ceil(count / CARDS_PER_PRINT) }, (_, index) => ({
    first: index * CARDS_PER_PRINT + 1,
    last: Math.min(count, (index + 1) * CARDS_PER_PRINT),
  }));
