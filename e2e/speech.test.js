import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { describeApp } from './support/app.js';
import {
  button,
  eventually,
  masteryBar,
  modeButton,
  numberedPairs,
  openTab,
  press,
  promptText,
  rateCard,
  see,
  toggle,
} from './support/learner.js';
import {
  endUtterance,
  installSteppedSpeech,
  reachWord,
  utterance,
} from './support/steppedSpeech.js';
import { GUEST } from './support/stockedAccount.js';

const notice = (page) => page.getByRole('region', { name: 'Speech' });
const sayingNow = async (page) => (await utterance(page))?.text ?? null;
const expectSaying = (page, text) => eventually(() => sayingNow(page), text);
const expectVoice = (page, name) => eventually(async () => (await utterance(page))?.voice, name);

describeApp('speech', (app) => {
  const open = (t, rows, options) =>
    app.openCollection(t, rows, { beforeLoad: installSteppedSpeech, ...options });

  test('with no engine the button explains, and studying goes on, By ear too', async (t) => {
    const page = await app.openCollection(t, [['ciao', 'hello']]);
    await toggle(page, 'By ear');
    await modeButton(page, 'Flashcards').click();
    assert.equal(await promptText(page), 'ciao');
    await press(page, 'Dismiss');
    await press(page, 'Speak');
    await notice(page).getByText('Speech is not available').waitFor();
    await rateCard(page);
    await button(page, 'Play again').waitFor();
  });

  test('auto-read’s missing voice is noticed once, with no empty band under the notice', async (t) => {
    const page = await open(t, [['猫', 'cat', { promptLang: 'ja' }]], {
      settings: { autoRead: 'prompt' },
    });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47 } });
    await eventually(async () => (await button(page, 'Back').boundingBox()).y >= 47, true);
    await modeButton(page, 'Flashcards').click();
    await button(page, 'Flip').click({ trial: true });
    await notice(page).getByText('no Japanese voice').waitFor();
    const banner = await notice(page).boundingBox();
    assert.ok((await button(page, 'Leave session').boundingBox()).y < banner.height + 16);
    await page.reload();
    await press(page, 'Slow replay');
    await expectSaying(page, '猫');
    assert.equal(await notice(page).count(), 0);
  });

  test('a network voice is asked about once, and offline is said to need a connection', async (t) => {
    const page = await open(t, [['hallo', 'hello', { promptLang: 'de' }]]);
    await modeButton(page, 'Flashcards').click();
    await press(page, 'Speak');
    await see(page, 'sends the text of your cards to its maker');
    assert.equal(await sayingNow(page), null);
    await press(page, 'Allow');
    await expectVoice(page, 'Anna');
    await page.reload();
    await press(page, 'Speak');
    await expectVoice(page, 'Anna');

    await page.context().setOffline(true);
    await press(page, 'Slow replay');
    await notice(page).getByText('The German voice needs a connection').waitFor();
    await expectVoice(page, 'Emma');
  });

  test('a collection’s auto-read is set in its session, and follows the text in Reverse', async (t) => {
    const page = await open(t, [['ciao', 'hello']]);
    await modeButton(page, 'Flashcards').click();
    await press(page, 'Auto-read');
    await page.getByRole('radio', { name: /^Answer/ }).click();
    assert.equal(await sayingNow(page), null);
    await press(page, 'Flip');
    await expectSaying(page, 'hello');
    await press(page, 'Leave session');
    await expectSaying(page, null);
    await toggle(page, 'Reverse');
    await modeButton(page, 'Flashcards').click();
    await expectSaying(page, 'hello');
  });

  test('By ear shows a prompt that has nothing to say', async (t) => {
    const page = await open(t, [['@', 'at']]);
    await toggle(page, 'By ear');
    await modeButton(page, 'Flashcards').click();
    assert.equal(await promptText(page), '@');
    assert.match(page.url(), /byEar=true/);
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
    const page = await open(t, pairs, { settings: { readOptions: true } });
    await toggle(page, 'By ear');
    await modeButton(page, 'Multiple Choice').click();
    await expectVoice(page, 'Alice');
    const prompt = await sayingNow(page);
    const answer = new Map(pairs).get(prompt);
    assert.equal(await page.getByText(prompt).filter({ visible: true }).count(), 0);
    for (const option of await page.getByTestId('option').allTextContents()) {
      await endUtterance(page);
      await expectSaying(page, option);
    }

    await press(page, answer);
    await expectSaying(page, 'Right!');
    await endUtterance(page);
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

  test('Listen plays prompt, pause and answer, on an iPhone too, and grades nothing', async (t) => {
    const page = await open(t, [['ciao', 'hello']], { userAgent: 'Mozilla/5.0 (iPhone)' });
    await modeButton(page, 'Listen').click();
    await expectSaying(page, 'ciao');
    await see(page, 'The screen must stay on');
    await page.getByRole('slider', { name: 'Time to think' }).press('Home');
    await press(page, 'Pause');
    await expectSaying(page, null);
    await press(page, 'Play');
    await expectSaying(page, 'ciao');
    assert.equal(await page.getByTestId('answer').count(), 0);
    await endUtterance(page);
    await expectSaying(page, 'hello');
    assert.deepEqual(
      [await promptText(page), await page.getByTestId('answer').textContent()],
      ['ciao', 'hello'],
    );
    await endUtterance(page);
    await press(page, 'Play again');
    await expectSaying(page, 'ciao');
    await press(page, 'Back');
    await expectSaying(page, null);
    assert.equal(await masteryBar(page).getAttribute('aria-valuenow'), '0');
    await press(page, 'Back');
    await press(page, 'Listen to today');
    await expectSaying(page, 'ciao');
  });
});
