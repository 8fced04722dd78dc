import { comparisonKey } from '../../src/rules/text.js';
import { cannotRead } from './fileText.js';

function sheetNamed(file, { sheets = [] }, wanted) {
  const names = sheets.map(({ name }) => name);
  const index = names.map(comparisonKey).indexOf(comparisonKey(wanted));
  if (index >= 0) return index;
  const choice = names.length > 0 ? ` Choose from ${names.join(', ')}.` : '';
  throw cannotRead(file, `it has no sheet "${wanted}" with rows.${choice}`);
}

/** The command line's options as the deck reader's settings. */
export const deckSettings = (file, source, { promptColumn, answerColumn, encoding, sheet }) => ({
  prompt: promptColumn,
  answer: answerColumn,
  encoding,
  sheet: sheet === undefined ? undefined : sheetNamed(file, source, sheet),
});
