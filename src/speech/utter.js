import { readingMs } from '../rules/speech/speechPieces.js';
import { setAlarm } from './alarms.js';

const longestReadingMs = (text, rate) => 3000 + 2.5 * readingMs(text, rate);

/**
 * Hands one utterance to the engine. `ended` always resolves, whatever the engine does, to `done`,
 * `cancelled`, `failed`, or `mute` if it never started. From then on the engine's callbacks are ignored.
 */
export function utter(engine, text, { startWaitMs, onWord, ...options }) {
  let resolve;
  const ended = new Promise((settle) => (resolve = settle));
  let isOver = false;
  let cancelWatchdog = null;

  function end(status, { mayStillSound }) {
    if (isOver) return;
    isOver = true;
    cancelWatchdog();
    if (mayStillSound) engine.stop();
    resolve(status);
  }

  function giveUpAfter(ms, status) {
    cancelWatchdog?.();
    if (!isOver) cancelWatchdog = setAlarm(ms, () => end(status, { mayStillSound: true }));
  }

  // What started and never reported its end has been heard, so the reading goes on.
  const noteSound = () => giveUpAfter(longestReadingMs(text, options.rate), 'done');

  giveUpAfter(startWaitMs, 'mute');
  engine.speak(text, {
    ...options,
    onStart: noteSound,
    onDone: () => end('done', { mayStillSound: false }),
    onError: () => end('failed', { mayStillSound: false }),
    // The web reports a pause this way, and a paused utterance would block the queue.
    onStopped: () => end('cancelled', { mayStillSound: true }),
    onBoundary({ name, charIndex, charLength }) {
      if (isOver || name === 'sentence') return;
      noteSound();
      // Safari gives no length.
      onWord(charIndex, charIndex + (charLength || text.slice(charIndex).search(/\s|$/)));
    },
  });

  return { ended, cancel: () => end('cancelled', { mayStillSound: true }) };
}
