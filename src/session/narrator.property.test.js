import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MODE_IDS, MODES } from '../rules/study/modes.js';
import { seededRandom } from '../rules/random.js';
import { PLATFORMS } from '../speech/testing/platforms.js';
import { testSpeaker } from '../speech/testing/testSpeaker.js';
import { virtualTime } from '../speech/testing/virtualTime.js';
import { addCollection, numberedItems, testLibrary } from '../storage/testing/testLibrary.js';
import { createNarrator } from './narrator.js';
import { startSession } from './session.js';

const LONGEST_WAIT_MS = 120_000;

function answer({ session }, isRight) {
  const { mode, question } = session.store.getState();
  if (MODES[mode].selfRated) session.rate(isRight);
  else if (MODES[mode].pairs) session.judge(isRight === (question.rightIndex === 0));
  else session.choose((question.rightIndex + (isRight ? 0 : 1)) % 4);
}

const ACTIONS = {
  tap: ({ narrator }) => narrator?.toggle(),
  slow: ({ narrator }) => narrator?.replaySlowly(),
  options: ({ narrator }) => narrator?.readOptions(),
  prompt: ({ narrator }) => narrator?.replayPrompt(),
  flip: ({ session }) => session.flip(),
  right: (world) => answer(world, true),
  wrong: (world) => answer(world, false),
  next: ({ session }) => session.next(),
  undo: ({ session }) => session.undo(),
  fiftyFifty: ({ session }) => session.fiftyFifty(),
  skip: ({ session }) => session.skip(),
  pause: ({ session }) => session.setPaused(!session.store.getState().paused),
  background(world) {
    world.isHidden = !world.isHidden;
    world.speaker.setInBackground(world.isHidden);
  },
  leaveOrReturn(world) {
    world.narrator?.dispose();
    world.narrator = world.narrator ? null : createNarrator(world);
  },
  silence: ({ faults }) => (faults.silent = !faults.silent),
  stall: ({ faults }) => (faults.neverEnds = !faults.neverEnds),
  delay: ({ faults }) => (faults.callbackDelayMs = faults.callbackDelayMs ? 0 : 400),
};

/** What may be heard, worked out apart from the narrator. By ear's prompt counts as shown. */
function shownTexts({ session, narrator, isHidden }) {
  const { mode, phase, face, question, removedOptions, ...score } = session.store.getState();
  if (isHidden) return [];
  if (phase === 'finished') return [`finished ${score.correct} ${score.answers.length}`];
  if (!narrator) return [];
  if (MODES[mode].selfRated) return [question.prompt.text, question[face].text];
  const options = question.options.filter((_, index) => !removedOptions.includes(index));
  const texts = [question.prompt, ...options].map((side) => side.text);
  if (phase === 'asking') return texts;
  return [...texts, question.answer.text, score.outcome.correct ? 'right' : 'wrong'];
}

const scenarios = fc.record({
  os: fc.constantFrom(...Object.keys(PLATFORMS)),
  startMs: fc.constantFrom(0, 0, 0, 700, 8000, Infinity),
  mode: fc.constantFrom(...MODE_IDS),
  byEar: fc.boolean(),
  settings: fc.record({
    autoRead: fc.constantFrom('off', 'prompt', 'both', 'both'),
    readOptions: fc.boolean(),
  }),
  steps: fc.array(
    fc.tuple(
      fc.constantFrom('tap', 'flip', 'right', ...Object.keys(ACTIONS)),
      fc.constantFrom(null, 0, 30, 200, 800, 5000),
    ),
    { maxLength: 40, size: 'max' },
  ),
});

test('never two utterances at once, never hidden text, never a stuck session', async () => {
  const { library } = await testLibrary();
  const collectionId = await addCollection(library, numberedItems(12));
  let utterancesHeard = 0;

  async function play({ os, startMs, mode, byEar, settings, steps }, time) {
    const request = { collectionId, mode, byEar, length: 10 };
    const session = await startSession(library, request, { random: seededRandom(steps.length) });
    const rig = testSpeaker(os, { startMs, settings });
    const world = { ...rig, session, isScreenReaderOn: () => false };
    const faults = [];
    const requireShown = (text) => text && !shownTexts(world).includes(text) && faults.push(text);
    rig.onSound(requireShown);
    ACTIONS.leaveOrReturn(world);

    for (const [action, waitMs] of steps) {
      ACTIONS[action](world);
      if (waitMs === null) continue;
      await time.pass(waitMs);
      requireShown(rig.sounding());
    }
    session.setPaused(false);
    await time.pass(LONGEST_WAIT_MS);

    const { phase, outcome } = session.store.getState();
    assert.deepEqual(faults, []);
    assert.ok(rig.mostQueued() <= 1, 'the engine held two utterances');
    assert.equal(rig.speaker.store.getState().speakingKey, null);
    assert.ok(phase !== 'feedback' || !outcome.correct, 'a right answer did not move on');
    utterancesHeard += rig.heard.length;
  }

  const property = fc.asyncProperty(scenarios, (scenario) => {
    const time = virtualTime();
    return play(scenario, time).finally(time.restore);
  });
  await fc.assert(property, { seed: 3, numRuns: 400 });
  assert.ok(utterancesHeard > 400, 'too little was said to prove anything');
});
