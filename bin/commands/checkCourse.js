import { courseFile } from '../../server/courses/courseFile.js';
import { OperatorError } from '../../server/OperatorError.js';
import { LIMITS } from '../../src/rules/limits.js';
import { validate } from '../../src/rules/validation.js';
import { FAULTS } from './deckReport.js';
import { printable } from './fileText.js';

const SHOWN_FAULTS = 20;

const COURSE_FAULTS = {
  ...FAULTS,
  required: ({ value }) =>
    ['number', 'boolean'].includes(typeof value) ? 'must be text, in quotes' : FAULTS.required(),
  id: () => 'must be 1 to 40 lower-case letters, digits or hyphens',
  repeated: () => 'is used by an earlier item',
  boolean: () => 'must be true or false',
  language: () => 'must be a language tag, such as it or pt-BR',
  tooManyDistractors: () => `may be ${LIMITS.distractors} at most`,
  tooManyTags: ({ limit }) => `may be ${limit} at most`,
  tooManyItems: () => `may be ${LIMITS.itemsPerCollection} at most`,
  unknownField: () => 'is not a known field; check its spelling',
};

function placeOf(path, lines) {
  const [, index, field] = /^items\.(\d+)\.([^.]+)/.exec(path) ?? [];
  if (!field) return path === 'id' ? "The course's id (--id)" : path;
  return `${lines ? `Line ${lines[index]}` : `Item ${Number(index) + 1}`}: ${field}`;
}

/** Gives the cleaned course, or refuses all of it with a line for each fault. */
export function checkCourse(source, fields, lines) {
  const { value: course, errors } = validate(courseFile, fields);
  if (!errors) return course;
  const faults = Object.entries(errors).map(([path, error]) => {
    const value = path.split('.').reduce((part, key) => part?.[key], fields);
    const fault = COURSE_FAULTS[error.code]?.({ ...error, value }) ?? 'has the wrong type';
    return printable(`  ${placeOf(path, lines)} ${fault}`);
  });
  const more = faults.length > SHOWN_FAULTS ? [`  and ${faults.length - SHOWN_FAULTS} more`] : [];
  const heading = `${source} was not published:`;
  throw new OperatorError([heading, ...faults.slice(0, SHOWN_FAULTS), ...more].join('\n'));
}
