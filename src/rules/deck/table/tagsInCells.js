import { readTags } from '../../tags.js';
import { tagsFromCell } from '../exportFormat.js';

// A number belongs to the word before it, as in "Unit 1".
const atSpaces = (cell) => cell.split(/\s(?!\d+(?:\s|$))/);

export const ankiTags = (cell) => cell.split(/\s/);

/** Gives a function from a cell of `column` to the tags in it. */
export function tagSplitter({ name, role, texts }, { anki, isExport }) {
  if (isExport) return tagsFromCell;
  if (role === 'group')
    return (cell) => [/^\s*\d+\s*$/.test(cell) ? `${name} ${cell.trim()}` : cell];
  if (anki && role === 'tags') return ankiTags;
  const hasCommas = texts.some((text) => /[,;，、]/.test(text));
  return role === 'tags' && !hasCommas ? atSpaces : (cell) => cell.split(';').flatMap(readTags);
}
