import { LIMITS } from '../limits.js';

// File systems allow 255 bytes, and a character takes up to four.
const FILE_NAME_LENGTH = 60;

export const firstCharacters = (text, count) =>
  [...text.slice(0, count * 2)].slice(0, count).join('');

/** A title for a new collection: the deck's own, or else the file's name. */
export function suggestedTitle(deckTitle, fileName = '') {
  const title = deckTitle || fileName.replace(/\.\w+$/, '').replace(/[_-]+/g, ' ');
  return firstCharacters(title, LIMITS.titleLength).trim();
}

/** Leaves out what a file system or a file address would read as more than a name. */
export function fileNameFor(title, extension) {
  const words = title.replace(/[\0-\x1f\s\\/:*?"<>|#%[\]{}^`.]+/g, ' ');
  return `${firstCharacters(words, FILE_NAME_LENGTH).trim() || 'collection'}.${extension}`;
}
