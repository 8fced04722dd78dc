import { MODES } from '../rules/study/modes.js';

const optionKey = (index) => `option-${index}`;
const sideOf = ({ question }, key) => ({ key, ...question[key] });

function visibleSide(state) {
  const isAnswered = state.phase !== 'asking';
  return sideOf(state, isAnswered ? 'answer' : state.face);
}

const isRemoved = (line, state) => state.removedOptions.map(optionKey).includes(line.key);

const visibleOptions = (state) =>
  (state.question.options ?? [])
    .map((option, index) => ({ key: optionKey(index), ...option }))
    .filter((line) => !isRemoved(line, state));

/**
 * Gives a session of any mode its voice. It speaks under the keys `prompt`, `answer` and
 * `option-0` to `option-3`, and only what the learner may see, or the prompt in By ear.
 */
export function createNarrator({ session, speaker, getSettings, isScreenReaderOn }) {
  const { store, request } = session;
  const isByEar = Boolean(request.byEar && MODES[store.getState().mode].byEar);
  // What is being read: `{ lines, manner, ended }`, where lines[0] is being said now.
  let reading = null;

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

  /** What is read unasked. A screen reader reads the page itself, all but a hidden prompt. */
  function automaticLines(state) {
    if (state.paused) return [];
    const { autoRead, readOptions } = isScreenReaderOn() ? { autoRead: 'off' } : getSettings();
    const side = visibleSide(state);
    if (side.key === 'answer') return autoRead === 'both' ? [side] : [];
    if (state.revealed) return [];
    const options = readOptions ? visibleOptions(state) : [];
    return isByEar || autoRead !== 'off' || options.length > 0 ? [side, ...options] : [];
  }

  const narrate = (state) => read(automaticLines(state), { automatic: true });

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
  });

  session.holdNextUntil(async () => {
    while (reading) await reading.ended;
  });
  narrate(store.getState());

  return {
    toggle: () => (reading ? hush() : read([visibleSide(store.getState())])),
    replaySlowly: () => read([visibleSide(store.getState())], { slow: true }),
    readOptions: () => read(visibleOptions(store.getState())),

    dispose() {
      unsubscribe();
      hush();
    },
  };
}
