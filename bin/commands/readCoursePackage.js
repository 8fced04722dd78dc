import { createHash } from 'node:crypto';
import { OperatorError } from '../../server/OperatorError.js';
import { readDeck } from '../../src/rules/deck/readDeck.js';
import { reasonFor } from './deckReport.js';
import { deckSettings } from './deckSettings.js';

const LEFT_OUT = {
  picture: 'pictures',
  sound: 'sounds',
  otherCard: 'extra cards',
  occlusion: 'image occlusion notes',
  unusedField: 'fields that no card shows',
  shortNote: 'ends of long notes',
  fewerTags: 'notes’ surplus tags',
  duplicates: 'duplicates',
};

/** A guid outlasts edits and exports, as an item's id must, but has marks that an id cannot. */
const idOf = (sourceId) => createHash('sha256').update(sourceId).digest('hex').slice(0, 16);

function describeReading({ layout, remarks, duplicates }) {
  const namesOn = (side) => [
    ...new Set(layout.types.flatMap(({ names, sides }) => sides[side].map((at) => names[at]))),
  ];
  const groups = { ...remarks, duplicates };
  const parts = {
    Prompts: namesOn('prompt'),
    Answers: namesOn('answer'),
    'Left out': Object.entries(LEFT_OUT)
      .filter(([kind]) => groups[kind]?.length > 0)
      .map(([kind, name]) => `${name} (${groups[kind].length})`),
  };
  return Object.entries(parts)
    .filter(([, list]) => list.length > 0)
    .map(([part, list]) => `${part}: ${list.join(', ')}.`)
    .join(' ');
}

/** An Anki package as `readCourseSheet` gives a spreadsheet. A course has no pictures or progress. */
export async function readCoursePackage(file, source, options) {
  const settings = { ...deckSettings(file, source, options), afresh: true };
  const deck = await readDeck({ ...source, pictures: new Map() }, settings);
  const [fault] = deck.rejected;
  if (fault) {
    throw new OperatorError(`${file}, note ${fault.line}: ${reasonFor(fault).toLowerCase()}.`);
  }
  const items = deck.items.map(({ sourceId, promptLang, answerLang, ...content }) => ({
    ...content,
    id: sourceId && idOf(sourceId),
    promptLang: promptLang ?? undefined,
    answerLang: answerLang ?? undefined,
  }));
  return { items, lines: deck.lines, columns: describeReading(deck) };
}
