import { inRandomOrder, randomIndex } from '../random.js';

const SMALLEST_GROUP = 4;
const GROUP_SIZE_SPREAD = 3;
const NO_KIND = 0xffff;
const CLOSING_MARKS = '.!?…。！？';
const DIGIT = /\d/;
const BRACKET = /[([（]/;
const SEPARATOR = /[,;/、，]/;

const hasCapital = (text) => text !== text.toLowerCase();
const firstWordOf = (text) => text.slice(0, text.indexOf(' ') + 1);

/** A number for each first word that marks a kind of text, as "to" does: one that several have. */
function kindsOn(side, cards) {
  const counts = new Map();
  const kinds = new Map();
  cards.forEach((card) => {
    const word = firstWordOf(card[side].text);
    const count = (counts.get(word) ?? 0) + 1;
    counts.set(word, count);
    if (word && count === SMALLEST_GROUP) kinds.set(word, kinds.size);
  });
  return kinds;
}

/**
 * One character a trait, from what gives most away to what gives least. The prompt counts too: the
 * answers to other "to …" prompts are verbs, which no look at the answers could tell.
 */
function shapeOf({ prompt, answer: { text, lang } }, kinds) {
  const words = text.split(' ');
  const traits = String.fromCharCode(
    DIGIT.test(text),
    CLOSING_MARKS.indexOf(text.at(-1)) + 1,
    kinds.prompt.get(firstWordOf(prompt.text)) ?? NO_KIND,
    words.length > 1,
    hasCapital(words[0]),
    hasCapital(text.slice(words[0].length)),
    kinds.answer.get(firstWordOf(text)) ?? NO_KIND,
    BRACKET.test(text),
    SEPARATOR.test(text),
    words.length,
    text.length,
    prompt.text.length,
  );
  return lang.slice(0, 2) + traits;
}

function sharedTraits(a, b) {
  let count = 0;
  while (count < a.length && a[count] === b[count]) count += 1;
  return count;
}

/** Cuts a row in two where neighbours share least, again and again. Gives the parts around `place`. */
function partsAround(place, likeness, random) {
  const size = SMALLEST_GROUP + randomIndex(GROUP_SIZE_SPREAD, random);
  const parts = [{ start: 0, end: likeness.length }];
  for (let shared = 0; parts[0].end - parts[0].start >= 2 * size;) {
    const { start, end } = parts[0];
    const joints = likeness.subarray(start + 1, end);
    if (joints.includes(shared)) {
      const later = joints.indexOf(shared, randomIndex(joints.length, random));
      const joint = start + 1 + Math.max(later, joints.indexOf(shared));
      const cut = Math.min(Math.max(joint, start + size), end - size);
      parts.unshift(place < cut ? { start, end: cut } : { start: cut, end });
    } else {
      shared += 1;
    }
  }
  return parts;
}

/**
 * Sorts `{ prompt, answer }` cards by shape. Gives `lookAlikes(card, random)`, which yields a small
 * group of cards around that one in random order, then ever wider groups, up to all the cards.
 *
 * Groups are cut the same way whichever card is asked. The cards nearest to it would give it away,
 * as the most typical of the four or as the odd one.
 */
export function sortByShape(cards) {
  const kinds = { prompt: kindsOn('prompt', cards), answer: kindsOn('answer', cards) };
  const row = cards
    .map((card) => ({ card, shape: shapeOf(card, kinds) }))
    .sort((a, b) => (a.shape < b.shape ? -1 : Number(a.shape > b.shape)));
  const sorted = row.map(({ card }) => card);
  const likeness = new Uint8Array(
    row.map(({ shape }, at) => sharedTraits(row[at - 1]?.shape ?? '', shape)),
  );

  return function* lookAlikes(card, random) {
    for (const { start, end } of partsAround(sorted.indexOf(card), likeness, random)) {
      yield* inRandomOrder(sorted.slice(start, end), random);
    }
  };
}
