const MAY_LIST_OR_QUALIFY = /[,;/、，；／([]/;
// "1,000", "3/4", "km/h" and "bello/a" are one thing each, as is whatever stands in brackets.
const SEPARATOR = /(?:[;、，；／]|,(?!\d)| \/ |(?<=[^\d ]{2})\/(?=[^\d /]{2}))(?![^([]*[)\]])/;
const SENTENCE_ENDS = '!?。！？';
// An ending or a grammar label, as in "der Hund, -e" and "amicus, m."
const SHORTHAND = /^(?:[-–¨].*|[a-z]{1,4}\.|[mfn]|)$/;
const QUALIFIER = /(?:^| )[([][^)\]]*[)\]]/g;
const FEWEST_UNDER_A_HEADING = 4;

/** The key itself, and each meaning that it lists. */
function meaningsOf(key) {
  if (SENTENCE_ENDS.includes(key.at(-1)) && !key.includes(' / ')) return [key];
  const parts = key.split(SEPARATOR).map((part) => part.trim());
  return parts.length > 1 ? [key, ...parts.filter((part) => !SHORTHAND.test(part))] : parts;
}

// A key holds no line break, so neither of these is ever taken for a written text.
const asHeard = (sound) => `\n${sound}`;
const withAnyQualifier = (bare) => `${bare}\n`;
const bareOf = (meaning) => meaning.replace(QUALIFIER, '').trim() || meaning;

/**
 * Indexes `{ key, sound }` sides. Gives `alikeTo(side)`: those that have its sound or list one of
 * its meanings. "to leave" is like "to leave (a place)", which is not like "to leave (a tip)".
 */
export function indexMeanings(sides) {
  const index = new Map();
  const inMostSides = new Set();
  const most = Math.max(FEWEST_UNDER_A_HEADING, (sides.length + 1) / 2);
  function enter(entry, side) {
    if (!index.has(entry)) index.set(entry, [side]);
    else if (index.get(entry).push(side) >= most) inMostSides.add(entry);
  }
  sides.forEach((side) => {
    if (side.sound) enter(asHeard(side.sound), side);
    if (!MAY_LIST_OR_QUALIFY.test(side.key)) return enter(side.key, side);
    for (const meaning of meaningsOf(side.key)) {
      const bare = bareOf(meaning);
      enter(meaning, side);
      if (bare !== meaning) enter(withAnyQualifier(bare), side);
    }
  });
  // What most sides list and none gives alone is a heading, as "essere" is in "essere, io".
  for (const entry of inMostSides) {
    const isListedBy = ({ key }) => key !== entry && key.includes(entry);
    if (index.get(entry).every(isListedBy)) index.delete(entry);
  }

  return function alikeTo({ key, sound }) {
    const entries = [asHeard(sound)];
    for (const meaning of MAY_LIST_OR_QUALIFY.test(key) ? meaningsOf(key) : [key]) {
      const bare = bareOf(meaning);
      entries.push(meaning, bare === meaning ? withAnyQualifier(bare) : bare);
    }
    return new Set([].concat(...entries.map((entry) => index.get(entry) ?? [])));
  };
}
