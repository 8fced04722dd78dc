import { parse } from 'node:path';
import { OperatorError } from '../../server/OperatorError.js';
import { decodeDeck } from '../../src/rules/deck/decodeDeck.js';
import { searchKey } from '../../src/rules/text.js';
import { cannotRead, isJsonFile, withDeckFile } from './fileText.js';
import { readCoursePackage } from './readCoursePackage.js';
import { readCourseSheet } from './readCourseSheet.js';

function parseJson(file, text) {
  try {
    return JSON.parse(text);
  } catch ({ message }) {
    const lineAt = (_, position) => `on line ${text.slice(0, position).split('\n').length}`;
    const fault = message.replace(/\s+/g, ' ').replace(/at position (\d+).*/, lineAt);
    throw cannotRead(file, `it is not JSON. ${fault}`);
  }
}

function idFromName(file) {
  const words = searchKey(parse(file).name).match(/[a-z0-9]+(-+[a-z0-9]*)*/g);
  if (!words) throw new OperatorError(`The name ${file} gives no course id: add --id.`);
  return words.join('-');
}

/** The `fields` of a course file or a spreadsheet, unchecked, and the rest of `readCourseSheet`. */
export const readCourseSource = (file, options) =>
  withDeckFile(file, async (source) => {
    if (!isJsonFile(file) || source.kind !== 'text') {
      const read = source.kind === 'package' ? readCoursePackage : readCourseSheet;
      const { items, ...rest } = await read(file, source, options);
      return { fields: { id: options.id ?? idFromName(file), items }, ...rest };
    }
    const fields = parseJson(file, decodeDeck(source.bytes, options.encoding));
    if (Array.isArray(fields?.items)) return { fields };
    throw cannotRead(file, 'a course is an object with a list of "items".');
  });
