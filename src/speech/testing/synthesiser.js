const MS_PER_CHARACTER = 50;

/**
 * What every platform has underneath: a queue that reads one utterance after another. `faults`
 * may be changed at any time.
 */
export function createSynthesiser({ cutAfterMs = () => Infinity, wordEvent }) {
  const faults = {
    silent: false,
    neverEnds: false,
    startDelayMs: 20,
    callbackDelayMs: 0,
    brokenVoices: [],
  };
  const heard = [];
  let queue = [];
  let timers = [];
  let mostQueued = 0;
  let onSound = () => {};

  const after = (ms, action) => timers.push(setTimeout(action, ms));

  function report({ options }, name, ...values) {
    setTimeout(() => options[name]?.(...values), faults.callbackDelayMs);
  }

  function advance(utterance, callback) {
    queue.shift();
    if (callback) report(utterance, callback);
    if (queue.length > 0) begin(queue[0]);
  }

  function sound(utterance) {
    const { text, voice, rate } = utterance;
    utterance.record = { text, voice: voice.identifier, language: voice.language, rate };
    heard.push(utterance.record);
    onSound(text);
    report(utterance, 'onStart');
    const msAt = (index) => (index * MS_PER_CHARACTER) / rate;
    if (msAt(text.length) > cutAfterMs(voice)) return;
    for (const word of text.matchAll(/\S+/g)) {
      after(msAt(word.index), () => report(utterance, 'onBoundary', wordEvent(word)));
    }
    after(msAt(text.length), () => {
      utterance.record.whole = true;
      if (!faults.neverEnds) advance(utterance, 'onDone');
    });
  }

  function begin(utterance) {
    if (faults.silent || !utterance.text) return;
    after(faults.startDelayMs, () => {
      const works = utterance.voice && !faults.brokenVoices.includes(utterance.voice.identifier);
      if (works) sound(utterance);
      else advance(utterance, utterance.failsWith);
    });
  }

  return {
    faults,
    heard,
    report,
    onSound: (listener) => (onSound = listener),
    mostQueued: () => mostQueued,
    sounding: () => (queue[0]?.record && !queue[0].record.whole ? queue[0].text : null),

    enqueue(utterance) {
      queue.push(utterance);
      mostQueued = Math.max(mostQueued, queue.length);
      if (queue.length === 1) begin(utterance);
    },

    /** Empties the queue and gives what was in it. */
    flush() {
      const dropped = queue;
      timers.forEach((timer) => clearTimeout(timer));
      [queue, timers] = [[], []];
      return dropped;
    },
  };
}
