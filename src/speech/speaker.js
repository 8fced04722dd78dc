import { createStore } from 'zustand/vanilla';
import { spokenText } from '../rules/speech/spokenText.js';
import { createNotices } from './notices.js';
import { CANCELLED, createReader, failed } from './reader.js';
import { createVoiceChoice } from './voiceChoice.js';
import { createVoiceList, UNASKED } from './voiceList.js';

export const SPEECH_RATES = { min: 0.5, max: 2, step: 0.1 };

const SLOW_FACTOR = 0.6;
// The patterns behind spokenText compile over their first two uses, which would cost a tap half a frame.
const WARM_UP_TEXTS = ['warm up', 'once more'];

function rateFor({ slow }, { speechRate }) {
  const rate = Math.min(SPEECH_RATES.max, Math.max(SPEECH_RATES.min, Number(speechRate) || 1));
  return slow ? Math.min(rate, 1) * SLOW_FACTOR : rate;
}

/**
 * The one owner of the device's speech queue. Its `store` holds `speakingKey`, the `word` being
 * said, the `failedKey` of a last request that could not be heard, `voices`, `voiceStatus`,
 * `notice` and `consentFor`.
 */
export function createSpeaker({ engine, getSettings, updateSettings }) {
  const store = createStore(() => ({
    speakingKey: null,
    word: null,
    failedKey: null,
    notice: null,
    consentFor: null,
    isInBackground: false,
    ...UNASKED,
  }));
  const voiceList = createVoiceList(engine, store);
  const voices = createVoiceChoice({ engine, store, voiceList, getSettings, updateSettings });
  const notices = createNotices(store, { getSettings, updateSettings });
  const read = createReader({ engine, store, voiceList, voices, notices });
  let current = null;

  function finish(job, result) {
    if (job.isOver) return;
    job.isOver = true;
    current = null;
    job.utterance?.cancel();
    job.resolve(result);
    voices.endQuestion();
    const failedKey = result.status === 'failed' ? job.request.key : null;
    store.setState({ speakingKey: null, word: null, failedKey });
    if (failedKey !== null && result.reason !== 'blocked') {
      notices.explain(result.reason, job.request);
    }
  }

  function stop() {
    if (current) finish(current, CANCELLED);
  }

  return {
    store,
    stop,

    /**
     * Says `{ key, text, lang, sayAs?, slow?, voiceId?, automatic?, inPocket? }` in place of whatever
     * is being said. Always resolves, to `{ status }`: `done`, `cancelled`, or `failed` with a
     * `reason`, which is the kind of a notice or `blocked` (a page that has not been touched yet).
     */
    speak(request) {
      stop();
      if (store.getState().isInBackground && !request.inPocket) return Promise.resolve(CANCELLED);
      return new Promise((resolve) => {
        const settings = getSettings();
        const script = spokenText(request, settings);
        const job = { request, resolve, script, rate: rateFor(request, settings), offset: 0 };
        current = job;
        store.setState({ speakingKey: request.key, failedKey: null });
        read(job)
          .catch(() => failed('voiceFailed'))
          .then((result) => finish(job, result));
      });
    },

    /** In the background only requests `inPocket` are said. Back in front, there may be new voices. */
    setInBackground(isInBackground) {
      const before = store.getState();
      if (isInBackground === before.isInBackground) return;
      store.setState({ isInBackground });
      if (!isInBackground) voiceList.reload();
      else if (!current?.request.inPocket || before.consentFor) stop();
    },

    /** Gets ready to speak, and keeps the voice list current. Gives the function that ends this. */
    watchVoices() {
      voiceList.load();
      WARM_UP_TEXTS.forEach((text) => spokenText({ text, lang: 'en' }));
      return engine.watch(voiceList.reload);
    },

    hasVoiceFor: (tag) => voices.voiceFor(tag) !== null,
    voicesFor: voiceList.ranked,
    voiceFor: voices.voiceFor,
    lackOf: voices.lackOf,
    answerConsent: voices.answerConsent,
    dismissNotice: notices.dismiss,
    dismissSeenNotice: notices.dismissIfSeen,
  };
}
