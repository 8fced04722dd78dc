// About 100 words a minute, the pace of a child of eight.
const LETTERS_A_SECOND = 10;
const SECONDS_FOR_MEDIA = 4;

// A Chinese, Japanese or Korean character says about as much as three letters.
const DENSE = /[\u3040-\u9fff\uac00-\ud7af]/g;
const lettersIn = ({ text }) => text.length + 2 * (text.match(DENSE)?.length ?? 0);

/** The seconds that a slow reader needs for a question's prompt and options. */
export function readingTime({ prompt, options }) {
  const letters = [prompt, ...options].reduce((sum, side) => sum + lettersIn(side), 0);
  return letters / LETTERS_A_SECOND + (prompt.media ? SECONDS_FOR_MEDIA : 0);
}
