import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { describeApp, launchApp } from './support/app.js';
import { needsBrowser } from './support/browser.js';
import {
  button,
  chooseLanguage,
  createCollection,
  enterAsGuest,
  eventually,
  field,
  masteryBar,
  modeButton,
  numberedPairs,
  openTab,
  press,
  promptText,
  rateCard,
  see,
  switchStudyOption,
} from './support/learner.js';
import { needsSpeechEngine, startSpeechEngine } from './support/speechEngine.js';
import {
  endUtterance,
  installSteppedSpeech,
  reachWord,
  utterance,
} from './support/steppedSpeech.js';
import { GUEST } from './support/stockedAccount.js';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true }).click();
const notice = (page) => page.getByRole('region', { name: 'Speech' });
const sayingNow = async (page) => (await utterance(page))?.text ?? null;
const expectSaying = (page, text) => eventually(() => sayingNow(page), text);

async function startWithItem(page, { prompt, language, answer }) {
  await enterAsGuest(page);
  await createCollection(page);
  await press(page, 'Add item');
  await field(page, 'Prompt').fill(prompt);
  await field(page, 'Answer').fill(answer);
  await chooseLanguage(page, 'Prompt language', language);
  await press(page, 'Save');
  await masteryBar(page).waitFor();
}

/** From an open collection to Profile, and back once `change` is made. */
async function inProfile(page, change) {
  await press(page, 'Back');
  await openTab(page, 'Profile');
  await change();
  await openTab(page, 'Home');
  await modeButton(page, 'Italian').click();
}

describe('the real speech engine', { skip: needsBrowser.skip || needsSpeechEngine.skip }, () => {
  let engine;
  let app;
  before(async () => {
    engine = await startSpeechEngine();
    app = await launchApp({ browser: engine.browserOptions });
  });
  after(async () => {
    await app?.close();
    await engine?.stop();
  });

  const expectLastRead = (voice, text) =>
    eventually(async () => (await engine.spoken()).at(-1), [voice, text]);

  async function visit(t) {
    const page = await app.visit();
    t.after(() => page.context().close());
    await page.waitForFunction(() => globalThis.speechSynthesis.getVoices().length > 0);
    return page;
  }

  test('acceptance check 4: the Italian voice reads the prompt, the English one the answer', async (t) => {
    const page = await visit(t);
    await startWithItem(page, { prompt: 'la città [f.]', language: 'Italian', answer: 'the city' });
    await modeButton(page, 'Flashcards').click();
    await press(page, 'Speak');
    await expectLastRead('Italian', 'la città');
    await press(page, 'Flip');
    await press(page, 'Speak');
    await expectLastRead('English (America)', 'the city');
    assert.equal((await engine.spoken()).length, 2);
    assert.deepEqual([await notice(page).count(), page.faults], [0, []]);
  });

  test('a voice picked out of thousands reads from then on', async (t) => {
    const page = await visit(t);
    await startWithItem(page, { prompt: 'il gatto', language: 'Italian', answer: 'the cat' });
    await inProfile(page, async () => {
      await press(page, 'Italian voice');
      await field(page, 'Search voices').fill('annie');
      await page.getByRole('button', { name: /^Italian\+Annie/ }).click();
    });
    await page.reload();
    await modeButton(page, 'Flashcards').click();
    await press(page, 'Speak');
    await expectLastRead('Italian+Annie', 'il gatto');
  });
});

describeApp('speech', (app) => {
  const open = (t, rows) => app.openCollection(t, rows, { beforeLoad: installSteppedSpeech });

  test('with no engine the button explains, and studying goes on, By ear too', async (t) => {
    const page = await app.openCollection(t, [['ciao', 'hello']]);
    await switchStudyOption(page, 'By ear');
    await modeButton(page, 'Flashcards').click();
    assert.equal(await promptText(page), 'ciao');
    await press(page, 'Dismiss');
    await press(page, 'Speak');
    await notice(page).getByText('Speech is not available').waitFor();
    await rateCard(page);
    await button(page, 'Play again').waitFor();
  });

  test('a missing voice is noticed once, also after a reload', async (t) => {
    const page = await open(t, [['猫', 'cat', { promptLang: 'ja' }]]);
    await modeButton(page, 'Flashcards').click();
    await press(page, 'Speak');
    await notice(page).getByText('no Japanese voice').waitFor();
    await page.reload();
    await press(page, 'Speak');
    await expectSaying(page, '猫');
    assert.equal(await notice(page).count(), 0);
  });

  test('marks each word, and stops on a second tap, a flip and leaving', async (t) => {
    const page = await open(t, [['[m.] il gatto', 'the cat']]);
    await modeButton(page, 'Flashcards').click();
    await press(page, 'Speak');
    await expectSaying(page, 'il gatto');
    await reachWord(page, 3);
    assert.equal(await page.getByTestId('prompt').locator('span').textContent(), 'gatto');
    assert.equal(await button(page, 'Speak').getAttribute('aria-pressed'), 'true');
    for (const stopper of ['Speak', 'Flip', 'Leave session']) {
      await press(page, 'Slow replay');
      await eventually(async () => (await utterance(page))?.rate, 0.6);
      await press(page, stopper);
      await expectSaying(page, null);
    }
  });

  test('By ear hides the prompt, the options are read in turn, and moving on waits', async (t) => {
    const pairs = numberedPairs(4);
    const page = await open(t, pairs);
    await inProfile(page, async () => {
      await page.getByRole('radio', { name: 'Prompt and answer' }).click();
      await toggle(page, 'Read the options');
    });
    await switchStudyOption(page, 'By ear');
    await modeButton(page, 'Multiple Choice').click();
    await eventually(async () => (await utterance(page))?.voice, 'Alice');
    const prompt = await sayingNow(page);
    const answer = new Map(pairs).get(prompt);
    assert.equal(await page.getByText(prompt).filter({ visible: true }).count(), 0);
    for (const option of await page.getByTestId('option').allTextContents()) {
      await endUtterance(page);
      await expectSaying(page, option);
    }

    await press(page, answer);
    await expectSaying(page, answer);
    await pause(1000);
    assert.equal(await promptText(page), prompt);
    await endUtterance(page);
    await see(page, '2 / 4');
  });

  test('the rate is set by keyboard, and a sample is read at it', async (t) => {
    const page = await app.visit(t, {
      as: GUEST,
      at: '/profile',
      beforeLoad: installSteppedSpeech,
    });
    const slider = page.getByRole('slider', { name: 'Speech rate' });
    for (const [key, rate] of Object.entries({ ArrowRight: 1.1, End: 2, Home: 0.5 })) {
      await slider.press(key);
      await eventually(async () => (await utterance(page))?.rate, rate);
    }
    await openTab(page, 'Home');
    await expectSaying(page, null);
  });

  test('Listen plays prompt, pause and answer, and grades nothing', async (t) => {
    const page = await open(t, [['ciao', 'hello']]);
    await modeButton(page, 'Listen').click();
    await expectSaying(page, 'ciao');
    await page.getByRole('slider', { name: 'Time to think' }).press('Home');
    await press(page, 'Pause');
    await expectSaying(page, null);
    await press(page, 'Play');
    await expectSaying(page, 'ciao');
    assert.equal(await page.getByTestId('answer').count(), 0);
    await endUtterance(page);
    await expectSaying(page, 'hello');
    await endUtterance(page);
    await press(page, 'Play again');
    await expectSaying(page, 'ciao');
    await press(page, 'Back');
    await expectSaying(page, null);
    assert.equal(await masteryBar(page).getAttribute('aria-valuenow'), '0');
  });
});
