import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { MODE_IDS } from '../rules/study/modes.js';
import { seededRandom } from '../rules/random.js';
import { testSpeaker } from '../speech/testing/testSpeaker.js';
import { virtualTime } from '../speech/testing/virtualTime.js';
import { addCollection, numberedItems, testLibrary } from '../storage/testing/testLibrary.js';
import { createNarrator } from './narrator.js';
import { RIGHT_ANSWER_PAUSE_MS, startSession } from './session.js';

let time;
beforeEach(() => (time = virtualTime()));
afterEach(() => time.restore());

async function narrated(
  mode,
  { settings, autoRead = null, screenReader = false, ...request } = {},
) {
  const { library } = await testLibrary();
  const collectionId = await addCollection(library, numberedItems(8));
  const session = await startSession(
    library,
    { collectionId, mode, length: 3, ...request },
    { random: seededRandom(1) },
  );
  const rig = testSpeaker('android', { settings });
  const narrator = createNarrator({
    ...rig,
    session,
    getAutoRead: () => autoRead,
    isScreenReaderOn: () => screenReader,
  });
  const state = session.store.getState;
  async function heardWithin(ms = 10_000) {
    await time.pass(ms);
    return rig.heard.splice(0).map((utterance) => utterance.text);
  }
  return { ...rig, session, narrator, state, heardWithin, ...state().question };
}

const textsOf = (sides) => sides.map((side) => side.text);

test('says nothing unasked, then reads the visible side in its own language', async () => {
  const { narrator, session, heard, heardWithin, prompt, answer } = await narrated('flashcards');
  assert.deepEqual(await heardWithin(), []);
  narrator.toggle();
  await time.pass(100);
  session.flip();
  narrator.toggle();
  await time.pass(5000);
  assert.deepEqual(
    heard.map(({ text, language, whole }) => [text, language, whole]),
    [
      [prompt.text, 'it-IT', undefined],
      [answer.text, 'en-US', true],
    ],
  );
});

test('a second tap, a flip, a pause and leaving each stop the speech', async () => {
  const { narrator, session, sounding } = await narrated('flashcards');
  const pause = () => session.setPaused(true);
  for (const stop of [narrator.toggle, session.flip, pause, narrator.dispose]) {
    narrator.replaySlowly();
    await time.pass(100);
    assert.notEqual(sounding(), null);
    stop();
    assert.equal(sounding(), null);
  }
});

for (const mode of MODE_IDS) {
  test(`${mode}: auto-read gives the prompt, and the answer only once revealed`, async () => {
    const rig = await narrated(mode, { settings: { autoRead: 'both' } });
    assert.deepEqual(await rig.heardWithin(), [rig.prompt.text]);
    if (mode === 'flashcards') rig.session.flip();
    else rig.session.timeUp();
    assert.deepEqual(await rig.heardWithin(), [rig.answer.text]);
  });
}

test('the default of Prompt reads whichever side is asked, on every card', async () => {
  const rig = await narrated('flashcards', { settings: { autoRead: 'prompt' }, reverse: true });
  assert.match((await rig.heardWithin())[0], /^word/);
  rig.session.flip();
  assert.deepEqual(await rig.heardWithin(), []);
  rig.session.rate(true);
  assert.deepEqual(await rig.heardWithin(), [rig.state().question.prompt.text]);
});

test('moving on by itself waits for the answer, and for a replay of it', async () => {
  const rig = await narrated('multiple', { settings: { autoRead: 'both', speechRate: 0.5 } });
  rig.faults.callbackDelayMs = 500;
  rig.session.choose(rig.rightIndex);
  await time.pass(RIGHT_ANSWER_PAUSE_MS + 100);
  rig.narrator.replaySlowly();
  await time.pass(1200);
  assert.equal(rig.state().position, 0);
  await time.pass(500);
  assert.equal(rig.state().position, 1);
});

test('reads each option in turn, under its own key', async () => {
  const rig = await narrated('multiple', { settings: { readOptions: true } });
  const keys = new Set();
  rig.speaker.store.subscribe(({ speakingKey }) => speakingKey && keys.add(speakingKey));
  assert.deepEqual(await rig.heardWithin(), textsOf([rig.prompt, ...rig.options]));
  assert.deepEqual([...keys], ['prompt', 'option-0', 'option-1', 'option-2', 'option-3']);
});

test('50/50 takes its options out of a reading under way', async () => {
  const { narrator, session, state, heardWithin, options } = await narrated('millionaire');
  narrator.readOptions();
  session.fiftyFifty();
  const left = options.filter((_, index) => !state().removedOptions.includes(index));
  assert.deepEqual(await heardWithin(), textsOf(left));
});

test('a screen reader silences auto-read, but not the hidden prompt of By ear', async () => {
  const request = { settings: { autoRead: 'both', readOptions: true }, screenReader: true };
  assert.deepEqual(await (await narrated('multiple', request)).heardWithin(), []);
  const byEar = await narrated('multiple', { ...request, byEar: true });
  assert.deepEqual(await byEar.heardWithin(), [byEar.prompt.text]);
  byEar.session.timeUp();
  assert.deepEqual(await byEar.heardWithin(), []);
});

test('By ear is ignored by a mode that does not offer it', async () => {
  assert.deepEqual(await (await narrated('flappy', { byEar: true })).heardWithin(), []);
});

test('a collection’s own auto-read beats the default, and follows the text in Reverse', async () => {
  const languagesHeard = {
    off: [],
    prompt: ['it-IT'],
    answer: ['en-US'],
    both: ['en-US', 'it-IT'],
  };
  for (const [autoRead, expected] of Object.entries(languagesHeard)) {
    for (const reverse of [false, true]) {
      const rig = await narrated('flashcards', {
        settings: { autoRead: 'prompt' },
        autoRead,
        reverse,
      });
      await time.pass(5000);
      rig.session.flip();
      await time.pass(5000);
      assert.deepEqual(rig.heard.map(({ language }) => language).sort(), expected, autoRead);
    }
  }
});

for (const request of [{ byEar: true }, { settings: { readOptions: true } }]) {
  test(`${JSON.stringify(request)} says the verdict, the right answer and at last the score`, async () => {
    const { session, narrator, state, heardWithin } = await narrated('multiple', request);
    for (const verdict of ['wrong', 'right', 'wrong']) {
      const { prompt, answer, rightIndex } = state().question;
      await heardWithin();
      session.choose(verdict === 'right' ? rightIndex : (rightIndex + 1) % 4);
      assert.deepEqual((await heardWithin()).slice(0, 2), [verdict, answer.text]);
      if (verdict === 'right') continue;
      narrator.replayPrompt();
      assert.deepEqual(await heardWithin(), [prompt.text]);
      session.next();
    }
    narrator.dispose();
    assert.deepEqual(await heardWithin(), ['finished 1 3']);
  });
}

test('options that were asked for bring that question’s verdict, and no later one', async () => {
  const { session, narrator, heardWithin, answer } = await narrated('invaders');
  narrator.readOptions();
  await heardWithin();
  session.crash();
  assert.deepEqual(await heardWithin(), ['crashed', answer.text]);
  session.next();
  session.crash();
  assert.deepEqual(await heardWithin(), []);
});

test('By ear reads a flashcard’s answer when it is turned', async () => {
  const { session, heardWithin, prompt, answer } = await narrated('flashcards', { byEar: true });
  assert.deepEqual(await heardWithin(), [prompt.text]);
  session.flip();
  assert.deepEqual(await heardWithin(), [answer.text]);
});

test('Speak and Slow replay read the pair that Quick Pick offers', async () => {
  const { narrator, heardWithin, prompt, options } = await narrated('quickpick');
  for (const speak of [narrator.toggle, narrator.replaySlowly]) {
    speak();
    assert.deepEqual(await heardWithin(), textsOf([prompt, options[0]]));
  }
});
