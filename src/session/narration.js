import { readsSide } from '../rules/speech/autoRead.js';
import { MODES } from '../rules/study/modes.js';

// What a session says, as lines for the speaker: only what the learner may see, or By ear's prompt.

const optionKey = (index) => `option-${index}`;
const isAnswered = ({ phase }) => phase !== 'asking';

export const sideLine = ({ question }, key) => ({ key, ...question[key] });

export const isRemoved = (line, state) => state.removedOptions.map(optionKey).includes(line.key);

export const optionLines = (state) =>
  (state.question.options ?? [])
    .map((option, index) => ({ key: optionKey(index), ...option }))
    .filter((line) => !isRemoved(line, state));

/** What Speak reads: the side in view or the pair on offer, and after an answer the right one. */
export function linesInView(state) {
  if (isAnswered(state)) return [sideLine(state, 'answer')];
  return [sideLine(state, state.face), ...(MODES[state.mode].pairs ? optionLines(state) : [])];
}

function verdictOn({ correct, kind }) {
  if (correct) return 'right';
  return kind === 'timeUp' || kind === 'crashed' ? kind : 'wrong';
}

/**
 * What is read unasked. A learner who `isListening` may not be looking, and so also hears the verdict
 * and the right answer. `phrase(name, values)` gives the app's own words as `{ text, lang }`.
 */
export function automaticLines(state, { autoRead, readOptions, isByEar, isListening, phrase }) {
  if (isAnswered(state) || state.face === 'answer') {
    const answer = sideLine(state, 'answer');
    if (isListening && isAnswered(state)) {
      return [{ key: 'verdict', ...phrase(verdictOn(state.outcome)) }, answer];
    }
    return isListening || readsSide(autoRead, 'answer') ? [answer] : [];
  }
  if (state.revealed) return [];
  const options = readOptions ? optionLines(state) : [];
  const readsPrompt = isByEar || readsSide(autoRead, 'prompt') || options.length > 0;
  return readsPrompt ? [sideLine(state, 'prompt'), ...options] : [];
}

export const closingLine = ({ correct, answers }, phrase) => ({
  key: 'closing',
  ...phrase('finished', { correct, total: answers.length }),
});
