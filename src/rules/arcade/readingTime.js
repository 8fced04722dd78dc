import { LIMITS } from '../limits.js';

// About 100 words a minute, the pace of a child of eight.
const LETTERS_A_SECOND = 10;
// An item does not record its video's length, so there is time for the longest.
const SECONDS_FOR_MEDIA = { image: 4, video: 4 + LIMITS.videoSeconds };

// A Chinese, Japanese or Korean character says about as much as three letters.
const DENSE = /[\u3040-\u9fff\uac00-\ud7af]/g;
const lettersIn = ({ text }) => text.length + 2 * (text.match(DENSE)?.length ?? 0);

/** The seconds that a slow reader needs for a question's prompt and options. */
export function readingTime({ prompt, options }) {
  const letters = [prompt, ...options].reduce((sum, side) => sum + lettersIn(side), 0);
  return letters / LETTERS_A_SECOND + (SECONDS_FOR_MEDIA[prompt.media?.type] ?? 0);
}
