import { LIMITS } from './limits.js';
import { Refusal } from './Refusal.js';
import { comparisonKey, searchKey } from './text.js';

// Commas as Latin, Chinese, Japanese and Arabic keyboards type them.
const BETWEEN_TAGS = /[,，、،\n]/;
const SUGGESTIONS = 6;

const splitTags = (text) => text.split(BETWEEN_TAGS).map((tag) => tag.trim().replace(/\s+/g, ' '));

/** The tags in the text of a field, and the text for some tags. */
export const readTags = (text) => splitTags(text).filter(Boolean);
export const writeTags = (tags) => tags.join(', ');

const hasTag = (tags, tag) => tags.map(comparisonKey).includes(comparisonKey(tag));

export const joinTags = (tags, added) => [...tags, ...added.filter((tag) => !hasTag(tags, tag))];

export function withTags({ prompt, tags }, added) {
  const all = joinTags(tags, added);
  if (all.length > LIMITS.tags) throw new Refusal('tooManyTags', { prompt, limit: LIMITS.tags });
  return all;
}

export const withoutTag = ({ tags }, removed) => tags.filter((tag) => !hasTag([removed], tag));

/** Joins `{ tag, count }` entries that differ in letter case, and sorts "week 2" before "week 10". */
export function listTags(entries) {
  const joined = new Map();
  for (const { tag, count } of entries) {
    const known = joined.get(tag.toLowerCase()) ?? { tag, count: 0 };
    joined.set(tag.toLowerCase(), { ...known, count: known.count + count });
  }
  const sortKey = (tag) => searchKey(tag).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
  return [...joined.values()]
    .map((entry) => [sortKey(entry.tag), entry])
    .sort(([a], [b]) => (a > b) - (a < b))
    .map(([, entry]) => entry);
}

export function tagsMatching(entries, search) {
  const key = searchKey(search);
  return entries.filter(({ tag }) => searchKey(tag).includes(key));
}

/** The `known` entries that could finish or follow a field's text, each with the text it would give. */
export function suggestTags(text, known) {
  const typed = splitTags(text);
  const names = known.map(({ tag }) => tag);
  const begun = hasTag(names, typed.at(-1)) ? '' : typed.pop();
  return tagsMatching(known, begun)
    .filter(({ tag }) => !hasTag(typed, tag))
    .sort((a, b) => b.count - a.count)
    .slice(0, SUGGESTIONS)
    .map(({ tag }) => ({ tag, text: writeTags([...typed.filter(Boolean), tag, '']) }));
}
