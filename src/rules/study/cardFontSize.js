import { withoutReadings } from '../speech/readings.js';

const SMALLEST_SIZE = 15;
const SIZES_BY_LENGTH = [
  [6, 52],
  [14, 38],
  [40, 28],
  [90, 22],
  [170, 18],
  [Infinity, SMALLEST_SIZE],
];
const LARGEST_WITH_MEDIA = 26;
const SMALLEST_TO_KEEP_A_WORD = 12;

// A line can end at a space, after a hyphen, and within scripts that are written without spaces.
const WORD = /[^\s\-\u0e00-\u0eff\u1780-\u17ff\u2e80-\ud7af\uff00-\uffef]+-?/g;

// In ems of the card's typeface, rounded up. Measuring on screen would show each card twice.
const LETTER_WIDTHS = [
  [/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/, 0],
  [/[ijlI.,!'’]/, 0.31],
  [/[frtJ()/]/, 0.41],
  [/[cszгст]/, 0.5],
  [/[WÆŒЖФШЩЫЮ]/, 1.13],
  [/[mwæœMжфшщыю]/, 0.89],
  [/[A-ZÀ-ÞΑ-ΩА-Яßм]/, 0.76],
];
const USUAL_WIDTH = 0.61;

const letterWidth = (letter) =>
  LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? USUAL_WIDTH;

const wordWidth = (word) => word.split('').reduce((sum, letter) => sum + letterWidth(letter), 0);

/**
 * The size of a side's text on a card: smaller for more text, times the screen's `scale`, and no
 * larger than lets its widest word stay whole on a line `room` points wide.
 */
export function cardFontSize({ text: written, media }, { scale, room }) {
  const text = withoutReadings(written);
  const [, alone] = SIZES_BY_LENGTH.find(([length]) => text.length <= length);
  const base = media ? Math.min(alone, LARGEST_WITH_MEDIA) : alone;
  const wanted = Math.max(SMALLEST_SIZE, Math.round(base * scale));
  const widest = Math.max(1, ...(text.match(WORD) ?? []).map(wordWidth));
  return Math.min(wanted, Math.max(SMALLEST_TO_KEEP_A_WORD, Math.floor(room / widest)));
}
