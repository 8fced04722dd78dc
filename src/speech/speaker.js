import { createStore } from 'zustand/vanilla';
import { speechPieces } from '../rules/speech/speechPieces.js';
import { spokenText } from '../rules/speech/spokenText.js';
import { chooseVoice } from '../rules/speech/voices.js';
import { createNotices } from './notices.js';
import { utter } from './utter.js';
import { createVoiceList, UNASKED } from './voiceList.js';

export const SPEECH_RATES = { min: 0.5, max: 2, step: 0.1 };

const SLOW_FACTOR = 0.6;
// Chrome's network voices fall silent after about 14 seconds. Android takes 4,000 characters.
const PIECE_MS = { short: 9000, long: 60_000 };

const DONE = { status: 'done' };
const CANCELLED = { status: 'cancelled' };
const failed = (reason) => ({ status: 'failed', reason });

/**
 * The one owner of the device's speech queue. Its `store` holds `speakingKey`, the `word` being
 * said, the `failedKey` of a last request that could not be heard, `voices`, `voiceStatus` and
 * `notice`.
 */
export function createSpeaker({ engine, getSettings, updateSettings }) {
  const store = createStore(() => ({
    speakingKey: null,
    word: null,
    failedKey: null,
    notice: null,
    ...UNASKED,
  }));
  const voiceList = createVoiceList(engine, store);
  const notices = createNotices(store, { getSettings, updateSettings });
  const voiceStatus = () => store.getState().voiceStatus;
  let current = null;
  let isInBackground = false;

  const voiceFor = (tag) => chooseVoice(voiceList.usable(tag), tag, getSettings().voices);

  function rateFor({ slow }) {
    const { min, max } = SPEECH_RATES;
    const rate = Math.min(max, Math.max(min, Number(getSettings().speechRate) || 1));
    return slow ? Math.min(rate, 1) * SLOW_FACTOR : rate;
  }

  /** Says the pieces of `job.script` from `job.offset` on. Gives the status of the last one. */
  async function sayRest(job, { voice, tag }) {
    const rate = rateFor(job.request);
    const mayBeCut = engine.cutsNetworkVoices && (voice?.network ?? true);
    const limitMs = mayBeCut ? PIECE_MS.short : PIECE_MS.long;
    const from = job.offset;
    for (const piece of speechPieces(job.script.text.slice(from), { rate, limitMs })) {
      const offset = from + piece.offset;
      const onWord = (start, end) =>
        store.setState({ word: job.script.shownRange(offset + start, offset + end) });
      if (current !== job) return 'cancelled';
      job.offset = offset;
      job.utterance = utter(engine, piece.text, { tag, voiceId: voice?.id, rate, onWord });
      const status = await job.utterance.ended;
      if (status !== 'done') return status;
    }
    return 'done';
  }

  const resultOf = (status, reason) => (status === 'failed' ? failed(reason) : { status });

  async function sayWithVoice(job, voice) {
    const { lang } = job.request;
    const first = await sayRest(job, { voice, tag: voice.tag });
    // Another voice would be no preview of the one asked for.
    if (first !== 'failed' || voice.id === job.request.voiceId) {
      return resultOf(first, 'voiceFailed');
    }
    const second = await sayRest(job, { tag: lang });
    if (second === 'done') {
      voiceList.markBroken(voice);
      if (engine.hidesFallback) notices.raiseOnce('voiceFailed', lang);
    }
    return resultOf(second, 'voiceFailed');
  }

  async function sayWithList(job) {
    const { lang, voiceId } = job.request;
    const named = voiceId && voiceList.ranked(lang).find((voice) => voice.id === voiceId);
    const voice = named || voiceFor(lang);
    if (voice) return sayWithVoice(job, voice);
    notices.raiseOnce('missingVoice', lang);
    // No tag, or the engine might pick a near miss, such as Mandarin for Cantonese.
    return resultOf(await sayRest(job, {}), 'voiceFailed');
  }

  async function say(job) {
    if (!job.script.text) return DONE;
    if (!engine.isPresent) return failed('noEngine');
    if (!engine.isAllowedToPlay()) return failed('blocked');
    voiceList.load();
    // With a list at hand nothing is awaited: Safari speaks only from within the tap itself.
    if (voiceStatus() === 'loading') await voiceList.answered();
    if (current !== job) return CANCELLED;
    if (voiceStatus() === 'ready') return sayWithList(job);
    if (voiceStatus() === 'late' && engine.needsVoiceList) return failed('noEngine');
    const status = await sayRest(job, { tag: job.request.lang });
    const hasListCome = current === job && voiceStatus() === 'ready';
    return status === 'failed' && hasListCome ? sayWithList(job) : resultOf(status, 'noEngine');
  }

  function finish(job, result) {
    if (current !== job) return;
    current = null;
    job.utterance?.cancel();
    job.resolve(result);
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
     * Says `{ key, text, lang, sayAs?, slow?, voiceId?, automatic? }` in place of whatever is being
     * said. Always resolves, to `{ status }`: `done`, `cancelled`, or `failed` with the `reason`
     * `noEngine`, `voiceFailed` or `blocked` (a page that has not been touched yet).
     */
    speak(request) {
      stop();
      if (isInBackground) return Promise.resolve(CANCELLED);
      return new Promise((resolve) => {
        const job = { request, resolve, script: spokenText(request, getSettings()), offset: 0 };
        current = job;
        store.setState({ speakingKey: request.key, failedKey: null });
        say(job)
          .catch(() => failed('voiceFailed'))
          .then((result) => finish(job, result));
      });
    },

    /** In the background nothing is said. Back in front, voices may have been installed. */
    setInBackground(isNow) {
      if (isNow === isInBackground) return;
      isInBackground = isNow;
      if (isNow) stop();
      else voiceList.reload();
    },

    /** Reads the voice list and keeps it current. Gives the function that ends this. */
    watchVoices() {
      voiceList.load();
      return engine.watch(voiceList.reload);
    },

    hasVoiceFor: (tag) => voiceList.usable(tag).length > 0,
    voicesFor: voiceList.ranked,
    voiceFor,
    dismissNotice: notices.dismiss,
  };
}
