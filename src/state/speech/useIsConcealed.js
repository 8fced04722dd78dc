import { useSpeech } from './speech.js';

/** By ear hides the prompt until the answer, unless it could not be spoken. */
export function useIsConcealed(session, state) {
  const hasFailed = useSpeech((speech) => speech.failedKey === 'prompt');
  return session.request.byEar && !state.revealed && !hasFailed;
}
