import { followText } from '../rules/speech/autoRead.js';
import { MODES, needsOptions } from '../rules/study/modes.js';
import {
  automaticLines,
  closingLine,
  isRemoved,
  linesInView,
  optionLines,
  sideLine,
} from './narration.js';

/**
 * Gives a session of any mode its voice. The sides are spoken under the keys `prompt`, `answer` and
 * `option-0` to `option-3`. `getAutoRead` gives the collection's choice, or null for the settings'.
 */
export function createNarrator({ session, speaker, phrase, ...learner }) {
  const { getSettings, getAutoRead, isScreenReaderOn } = learner;
  const { store, request } = session;
  const isByEar = Boolean(request.byEar && MODES[store.getState().mode].byEar);
  // What is being read: `{ lines, manner, ended }`, where lines[0] is being said now.
  let reading = null;
  let turnOfOptionsAskedFor = null;

  async function readThrough(own) {
    while (reading === own && own.lines.length > 0) {
      const { status } = await speaker.speak({ ...own.lines[0], ...own.manner });
      own.lines = status === 'done' ? own.lines.slice(1) : [];
    }
    if (reading === own) reading = null;
  }

  function hush() {
    if (!reading) return;
    reading = null;
    speaker.stop();
  }

  function read(lines, manner = {}) {
    hush();
    if (lines.length === 0 || store.getState().phase === 'finished') return;
    const own = { lines, manner };
    reading = own;
    own.ended = readThrough(own);
  }

  /** A screen reader reads the page and the verdict itself: all but a hidden prompt. */
  function habitsIn({ mode, turn }) {
    if (isScreenReaderOn()) return { isByEar };
    const settings = getSettings();
    const autoRead = followText(getAutoRead(), request.reverse) ?? settings.autoRead;
    const readOptions = settings.readOptions && needsOptions(mode);
    const isListening = isByEar || readOptions || turn === turnOfOptionsAskedFor;
    return { autoRead, readOptions, isByEar, isListening, phrase };
  }

  function narrate(state) {
    if (state.paused || state.phase === 'finished') hush();
    else read(automaticLines(state, habitsIn(state)), { automatic: true });
  }

  /** Said past the end of the narrator, since Results takes the session's place at once. */
  function close(state) {
    if (state.answers.length === 0 || !habitsIn(state).isListening) return;
    speaker.speak({ ...closingLine(state, phrase), automatic: true });
  }

  function dropRemovedOptions(state) {
    const [now] = reading.lines;
    const lines = reading.lines.filter((line) => !isRemoved(line, state));
    if (isRemoved(now, state)) read(lines, reading.manner);
    else reading.lines = lines;
  }

  const unsubscribe = store.subscribe((state, before) => {
    const changed = (field) => state[field] !== before[field];
    if (['turn', 'phase', 'face', 'paused'].some(changed)) narrate(state);
    else if (reading && changed('removedOptions')) dropRemovedOptions(state);
    if (changed('phase') && state.phase === 'finished') close(state);
  });

  session.holdNextUntil(async () => {
    while (reading) await reading.ended;
  });
  narrate(store.getState());

  return {
    toggle: () => (reading ? hush() : read(linesInView(store.getState()))),
    replaySlowly: () => read(linesInView(store.getState()), { slow: true }),
    replayPrompt: () => read([sideLine(store.getState(), 'prompt')]),

    readOptions() {
      turnOfOptionsAskedFor = store.getState().turn;
      read(optionLines(store.getState()));
    },

    dispose() {
      unsubscribe();
      hush();
    },
  };
}
