import { speechPieces } from '../rules/speech/speechPieces.js';
import { utter } from './utter.js';

// Chrome's network voices fall silent after about 14 seconds. Android takes 4,000 characters.
const PIECE_MS = { short: 9000, long: 60_000 };
// An engine may first have to load its voice. One that has just stayed mute for so long gets less
// time, so that it does not hold up every card.
const START_WAIT_MS = { usual: 15_000, mute: 4000 };

export const CANCELLED = { status: 'cancelled' };
export const failed = (reason) => ({ status: 'failed', reason });
const resultOf = (status, reason) => (status === 'failed' ? failed(reason) : { status });

/**
 * Gives the function that takes one of the speaker's jobs to its result: it finds a voice, and tries
 * once more if that fails. It hands the engine nothing further once the job `isOver`.
 */
export function createReader({ engine, store, voiceList, voices, notices }) {
  const voiceStatus = () => store.getState().voiceStatus;
  let isMute = false;

  /** Says the pieces of `job.script` from `job.offset` on. Gives the status of the last one. */
  async function sayRest(job, { voice, tag }) {
    const { rate, script, offset: from } = job;
    const mayBeCut = engine.cutsNetworkVoices && (voice?.network ?? true);
    const limitMs = mayBeCut ? PIECE_MS.short : PIECE_MS.long;
    for (const piece of speechPieces(script.text.slice(from), { rate, limitMs })) {
      if (job.isOver) return 'cancelled';
      const offset = from + piece.offset;
      job.offset = offset;
      job.utterance = utter(engine, piece.text, {
        tag,
        voiceId: voice?.id,
        rate,
        inPocket: job.request.inPocket,
        startWaitMs: isMute ? START_WAIT_MS.mute : START_WAIT_MS.usual,
        onWord: (start, end) =>
          store.setState({ word: script.shownRange(offset + start, offset + end) }),
      });
      const status = await job.utterance.ended;
      if (status !== 'cancelled') isMute = status === 'mute';
      if (status !== 'done') return status === 'mute' ? 'failed' : status;
    }
    return 'done';
  }

  async function sayWithVoice(job, voice) {
    const { lang, voiceId } = job.request;
    const first = await sayRest(job, { voice, tag: voice.tag });
    // Another voice would be no preview of the one asked for.
    if (first !== 'failed' || voice.id === voiceId) return resultOf(first, 'voiceFailed');
    // Given the language alone, the engine might take a network voice.
    if (!voiceList.ranked(lang).every(voices.isAgreed)) {
      voiceList.markBroken(voice);
      if (job.isRetry) return failed('voiceFailed');
      job.isRetry = true;
      return sayWithList(job);
    }
    const second = await sayRest(job, { tag: lang });
    if (second === 'done') {
      voiceList.markBroken(voice);
      if (engine.hidesFallback) notices.raiseOnce('voiceFailed', lang);
    }
    return resultOf(second, 'voiceFailed');
  }

  // The language is left unsaid, or the engine might pick a near miss, such as Mandarin for Cantonese.
  async function sayWithoutVoice(job) {
    const { request } = job;
    const lack = voices.lackOf(request.lang);
    const standIn = voices.standIn();
    if (!standIn) return failed(lack === 'missingVoice' ? 'noEngine' : lack);
    if (standIn.voice && !voices.isAgreed(standIn.voice)) return askFirst(job);
    if (lack === 'needsConnection') notices.explain(lack, request);
    else notices.raiseOnce(lack, request.lang);
    return resultOf(await sayRest(job, standIn), 'voiceFailed');
  }

  async function askFirst(job) {
    if (store.getState().isInBackground) return CANCELLED;
    await voices.askConsent(job.request.lang);
    return sayWithList(job);
  }

  function sayWithList(job) {
    if (job.isOver) return CANCELLED;
    const { lang, voiceId } = job.request;
    const named = voiceId && voiceList.ranked(lang).find((voice) => voice.id === voiceId);
    if (named) return sayWithVoice(job, named);
    const voice = voices.voiceFor(lang);
    if (!voice) return sayWithoutVoice(job);
    return voices.isAgreed(voice) ? sayWithVoice(job, voice) : askFirst(job);
  }

  return async function read(job) {
    if (!job.script.text) return { status: 'done' };
    if (!engine.isPresent) return failed('noEngine');
    if (!engine.isAllowedToPlay()) return failed('blocked');
    if (!job.request.automatic) isMute = false;
    voiceList.load();
    // With a list at hand nothing is awaited, so that the engine is called within the tap.
    if (voiceStatus() === 'loading') await voiceList.answered();
    if (voiceStatus() === 'ready') return sayWithList(job);
    if (voiceStatus() === 'late' && engine.needsVoiceList) return failed('noEngine');
    const status = await sayRest(job, { tag: job.request.lang });
    const hasListCome = voiceStatus() === 'ready';
    return status === 'failed' && hasListCome ? sayWithList(job) : resultOf(status, 'noEngine');
  };
}
