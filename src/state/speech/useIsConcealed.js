import { spokenText } from '../../rules/speech/spokenText.js';
import { useSpeech } from './speech.js';

// A voice may pass over a sign such as "?", "+" or an emoji in silence.
const SURE_TO_SOUND = /[\p{L}\p{N}]/u;

/** By ear hides the prompt until the answer, unless it cannot be heard. */
export function useIsConcealed(session, { question, revealed }) {
  const hasFailed = useSpeech((speech) => speech.failedKey === 'prompt');
  if (!session.request.byEar || revealed || hasFailed) return false;
  return SURE_TO_SOUND.test(spokenText(question.prompt).text);
}
