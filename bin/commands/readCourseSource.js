import { readFile, stat } from 'node:fs/promises';
import { parse } from 'node:path';
import { courseFile } from '../../server/courses/courseFile.js';
import { OperatorError } from '../../server/OperatorError.js';
import { chooseColumns } from '../../src/rules/deck/chooseColumns.js';
import { decodeDeck, requireImportSize } from '../../src/rules/deck/decodeDeck.js';
import { draftItems } from '../../src/rules/deck/draftItems.js';
import { readTable } from '../../src/rules/deck/readTable.js';
import { LIMITS } from '../../src/rules/limits.js';
import { Refusal } from '../../src/rules/Refusal.js';
import { validate } from '../../src/rules/validation.js';
import { CAUSES, FAULTS } from './checkDeckFile.js';

const SHOWN_FAULTS = 20;

const COURSE_FAULTS = {
  ...FAULTS,
  id: () => 'must be 1 to 40 lower-case letters, digits or hyphens',
  repeated: () => 'is used by an earlier item',
  boolean: () => 'must be true or false',
  language: () => 'must be a language tag, such as it or pt-BR',
  tooManyDistractors: () => `may be ${LIMITS.distractors} at most`,
  tooManyItems: () => `may be ${LIMITS.itemsPerCollection} at most`,
};

function readDeckCourse(file, text, { promptLanguage, answerLanguage }) {
  const table = readTable(text, { twoColumns: false });
  const idColumn = table.names.findIndex((name) => name.toLowerCase() === 'id');
  if (idColumn < 0) {
    throw new OperatorError(
      `${file} needs a header with an "id" column: an item's id is what keeps its progress.`,
    );
  }
  // No language is assumed, since a wrong one would be read aloud to every learner.
  const layout = chooseColumns(
    table,
    { promptLang: promptLanguage, answerLang: answerLanguage },
    {},
  );
  for (const side of ['prompt', 'answer']) {
    if (!layout[side].language && layout[side].languageColumn === null) {
      throw new OperatorError(
        `${file} does not name the language of its ${side}s: add --${side}-language.`,
      );
    }
  }
  const remark = (kind, line) => {
    if (kind === 'extra')
      throw new OperatorError(`${file}, line ${line}: a cell has no column name.`);
  };
  const drafts = [...draftItems(table, layout, remark)];
  const items = drafts.map(({ row, draft }) => ({ ...draft, id: row.cells[idColumn]?.trim() }));
  return { fields: { id: parse(file).name, items }, lines: drafts.map(({ row }) => row.line) };
}

/** The `fields` of a course file or a deck, unchecked, and for a deck the `lines` of its items. */
export async function readCourseSource(file, options) {
  const cannotRead = (cause) => new OperatorError(`Cannot read ${file}: ${cause}`);
  try {
    requireImportSize((await stat(file)).size);
    const text = decodeDeck(await readFile(file), options.encoding);
    if (!/\.json$/i.test(file)) return readDeckCourse(file, text, options);
    const fields = JSON.parse(text);
    if (!Array.isArray(fields?.items))
      throw cannotRead('a course is an object with a list of "items".');
    return { fields };
  } catch (error) {
    if (error instanceof Refusal) throw cannotRead(CAUSES[error.code](error.details));
    if (error instanceof SyntaxError)
      throw cannotRead(`it is not JSON. ${error.message.replace(/\s+/g, ' ')}`);
    if (error.code === 'ENOENT') throw cannotRead('no such file.');
    throw error;
  }
}

function placeOf(path, lines) {
  const [, index, field] = /^items\.(\d+)\.(\w+)/.exec(path) ?? [];
  if (!field) return path;
  return `${lines ? `Line ${lines[index]}` : `Item ${Number(index) + 1}`}: ${field}`;
}

/** Gives the cleaned course, or refuses all of it with a line for each fault. */
export function checkCourse(source, fields, lines) {
  const { value, errors } = validate(courseFile, fields);
  if (!errors) return value;
  const faults = Object.entries(errors).map(([path, error]) => {
    const fault = COURSE_FAULTS[error.code]?.(error) ?? 'has the wrong type';
    return `  ${placeOf(path, lines)} ${fault}`;
  });
  const more = faults.length > SHOWN_FAULTS ? [`  and ${faults.length - SHOWN_FAULTS} more`] : [];
  const heading = `${source} was not published:`;
  throw new OperatorError([heading, ...faults.slice(0, SHOWN_FAULTS), ...more].join('\n'));
}
