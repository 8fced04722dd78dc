import { chooseVoice } from '../rules/speech/voices.js';

/**
 * Which voice may read. A network voice sends the text to its maker, so the learner must have picked
 * it or agreed to such voices. The store's `consentFor` is the language for which that is being asked.
 */
export function createVoiceChoice({ engine, store, voiceList, getSettings, updateSettings }) {
  let onAnswered = null;

  function isAgreed(voice) {
    const { networkVoices, voices: picks } = getSettings();
    return !voice.network || networkVoices === true || Object.values(picks).includes(voice.id);
  }

  const isReachable = (voice) => !voice.network || engine.isOnline();
  const isRefused = (voice) => getSettings().networkVoices === false && !isAgreed(voice);
  const isOpen = (voice) => isReachable(voice) && !isRefused(voice);

  function endQuestion() {
    if (!onAnswered) return;
    onAnswered();
    onAnswered = null;
    store.setState({ consentFor: null });
  }

  return {
    isAgreed,
    endQuestion,

    voiceFor(tag) {
      const open = voiceList.ranked(tag).filter(isOpen);
      const working = open.filter((voice) => !voiceList.isBroken(voice));
      // A voice that failed once is still a better bet than another language.
      return chooseVoice(working.length > 0 ? working : open, tag, getSettings().voices);
    },

    /** Why `voiceFor` gives null, as the kind of a notice. */
    lackOf(tag) {
      const listed = voiceList.ranked(tag);
      if (listed.length === 0) return 'missingVoice';
      return listed.every(isRefused) ? 'networkRefused' : 'needsConnection';
    },

    /**
     * What reads a language that has no voice: `{}` for the engine's default, `{ voice, tag }` where
     * that might be a network voice, or null.
     */
    standIn() {
      const listed = [...store.getState().voices.values()].flat();
      if (!listed.some((voice) => voice.network)) return {};
      const defaults = listed.filter((voice) => voice.isDefault);
      const open = [...defaults, ...voiceList.ranked(engine.deviceTag()), ...listed].filter(isOpen);
      const voice = open.find(({ network }) => !network) ?? open[0];
      return voice ? { voice, tag: voice.tag } : null;
    },

    /** Resolves once the learner has answered, or the question has ended without an answer. */
    askConsent(tag) {
      return new Promise((resolve) => {
        onAnswered = resolve;
        store.setState({ consentFor: tag });
      });
    },

    answerConsent(networkVoices) {
      updateSettings({ networkVoices });
      endQuestion();
    },
  };
}
