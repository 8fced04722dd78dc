const LATIN_AND_GREEK_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[‘’ʼ]/g;
// Matching a plain text word by word instead would overflow the stack on a very long one.
const NOT_PLAIN = /[^\x20-\x7e]|^ | (?: |$)/;

/**
 * Texts with the same key count as the same text. Letter case, spacing, Unicode form and the shape
 * of an apostrophe do not matter; accents do. Devices store these keys, so a change needs a migration.
 */
export function comparisonKey(text) {
  const lower = text.toLowerCase();
  if (!NOT_PLAIN.test(lower)) return lower;
  return lower
    .replace(CURLY_APOSTROPHES, "'")
    .replace(/ß/g, 'ss')
    .replace(/ς/g, 'σ')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Looser than comparisonKey, so that "citta" finds "città". */
export function searchKey(text) {
  const key = comparisonKey(text);
  if (!NOT_PLAIN.test(key)) return key;
  return key.normalize('NFD').replace(LATIN_AND_GREEK_ACCENTS, '').normalize('NFC');
}

export function withTitleMatching(entries, search) {
  const key = searchKey(search);
  return entries.filter(({ title }) => searchKey(title).includes(key));
}

/** Counts an emoji or a rare kanji as one character, not as two UTF-16 units. */
export function isLongerThan(text, limit) {
  return text.length > limit && (text.length > limit * 2 || [...text].length > limit);
}
