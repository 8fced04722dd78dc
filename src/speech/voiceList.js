import { groupVoices, rankVoices } from '../rules/speech/voices.js';

const NO_VOICES = new Map();

export const UNASKED = { voiceStatus: 'unasked', voices: NO_VOICES };

/**
 * Keeps `voices` (by language) and `voiceStatus` in the store: `unasked`, `loading`, `ready`,
 * `empty`, or `late` when the engine has not answered in time, though it still may.
 */
export function createVoiceList(engine, store) {
  const rankings = new Map();
  const broken = new Set();
  let request = null;
  let waiting = [];

  function publish(voiceStatus, voices = NO_VOICES) {
    rankings.clear();
    broken.clear();
    store.setState({ voiceStatus, voices });
    waiting.forEach((resume) => resume());
    waiting = [];
  }

  /** Asks afresh. An older request is dropped, since on the web a newer one orphans it. */
  async function reload() {
    if (!engine.isPresent) return publish('empty');
    clearTimeout(request?.timer);
    const giveUp = () => store.getState().voiceStatus === 'empty' || publish('late');
    const own = { timer: setTimeout(giveUp, engine.voiceListWaitMs) };
    request = own;
    // Once the list has disappointed, nobody is kept waiting for it again.
    if (['unasked', 'ready'].includes(store.getState().voiceStatus)) {
      store.setState({ voiceStatus: 'loading' });
    }
    const listed = await engine.listVoices().catch(() => []);
    if (request !== own) return;
    clearTimeout(own.timer);
    request = null;
    const voices = groupVoices(listed);
    publish(voices.size > 0 ? 'ready' : 'empty', voices);
  }

  function ranked(tag) {
    if (!rankings.has(tag)) {
      rankings.set(tag, rankVoices(store.getState().voices, tag, engine.deviceTag()));
    }
    return rankings.get(tag);
  }

  return {
    reload,
    ranked,

    /** Asks unless there is a list or a request to share. An empty list is never kept. */
    load() {
      if (!request && store.getState().voiceStatus !== 'ready') reload();
    },

    /** Resolves when the status next leaves `loading`. */
    answered: () => new Promise((resume) => waiting.push(resume)),

    /** Notes a voice that is listed but does not work, until the list is read again. */
    markBroken: (voice) => broken.add(voice.id),
    isBroken: (voice) => broken.has(voice.id),
  };
}
