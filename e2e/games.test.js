import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp, SCREENS } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import { button, eventually, modeButton, press, promptText, see } from './support/learner.js';
import { ANIMALS, isBelowGap, placeOf, rightOption } from './support/player.js';
import { endUtterance, installSteppedSpeech, utterance } from './support/steppedSpeech.js';

const FRAME_MS = 200;

const praise = (page) => page.getByText('Right!');
const shownAnswer = (page) => page.getByTestId('answer');
const lives = (page) =>
  page.getByRole('img', { name: /li(fe|ves) left/ }).getAttribute('aria-label');
const score = (page) => page.getByTestId('score').textContent();
const secondsLeft = async (page) => Number(await page.getByTestId('seconds').textContent());
const savedAnswers = (page) =>
  queryDevice(
    page,
    'SELECT total(correct_count) AS hits, total(wrong_count) AS misses FROM progress',
  );
const expectSaved = (page, hits, misses) =>
  eventually(() => savedAnswers(page), [{ hits, misses }]);

/** The page's clock moves only here, five frames a second, so a busy machine changes nothing. */
async function pass(page, seconds) {
  for (let ms = 0; ms < seconds * 1000; ms += FRAME_MS) await page.clock.fastForward(FRAME_MS);
}

async function passUntil(page, awaited, eachFrame) {
  for (let frames = 0; !(await awaited(page).isVisible()); frames += 1) {
    assert.ok(frames < 150, `${awaited.name} never showed`);
    await eachFrame?.();
    await page.clock.fastForward(FRAME_MS);
  }
}

async function start(page, mode) {
  await modeButton(page, mode).click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await modeButton(page, mode).click();
  await eventually(async () => {
    await page.clock.fastForward(1);
    return page.getByTestId('prompt').isVisible();
  }, true);
}

async function expectResults(page, fraction) {
  await page.clock.resume();
  await button(page, 'Play again').waitFor();
  await see(page, fraction);
}

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    const { document } = globalThis;
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

async function chooseRightly(page) {
  await page
    .getByTestId('option')
    .nth(await rightOption(page))
    .click();
  await page.clock.fastForward(800);
}

const chooseWrongly = async (page) =>
  page.keyboard.press(String((((await rightOption(page)) + 1) % 4) + 1));

async function shootByKeys(page) {
  const lane = await rightOption(page);
  const presses = lane === 0 || lane === 3 ? 2 : 1;
  for (let count = 0; count < presses; count += 1) {
    await page.keyboard.press(lane < 2 ? 'ArrowLeft' : 'ArrowRight');
  }
  await page.keyboard.press('Space');
  await passUntil(page, praise);
}

async function fly(page, flap) {
  const gap = await rightOption(page);
  await pass(page, 1);
  await flap();
  await passUntil(page, praise, async () => (await isBelowGap(page, gap)) && flap());
}

const flyByKeys = (page) => fly(page, () => page.keyboard.press('Space'));

describeApp('the four games', (app) => {
  async function open(t, mode, { beforeLoad, ...options } = {}) {
    const page = await app.openCollection(t, ANIMALS, {
      ...options,
      plan: 'study',
      beforeLoad: (blank) => Promise.all([blank.clock.install(), beforeLoad?.(blank)]),
    });
    await start(page, mode);
    return page;
  }

  test('Acceptance check 11: at question 5, 50/50 removes two wrong options and greys out', async (t) => {
    const page = await open(t, 'Millionaire');
    for (let rung = 1; rung < 5; rung += 1) await chooseRightly(page);
    await see(page, 'Question 5 for 500 points');
    // The four items have each been right once, and this is the first to come again.
    await see(page, 'Box 1 of 5');
    const opacity = () =>
      button(page, '50/50').evaluate((node) => Number(globalThis.getComputedStyle(node).opacity));
    assert.equal(await opacity(), 1);

    await press(page, '50/50');
    assert.equal(await page.getByTestId('option').count(), 2);
    assert.notEqual(await rightOption(page), -1);
    assert.ok(await button(page, '50/50').isDisabled());
    assert.ok((await opacity()) < 0.5);

    const skipped = await promptText(page);
    await press(page, 'Skip');
    assert.notEqual(await promptText(page), skipped);
    assert.equal(await page.getByTestId('option').count(), 4);
    assert.ok(await button(page, 'Skip').isDisabled());
    await see(page, 'Question 5 for 500 points');

    for (const screen of Object.values(SCREENS)) {
      await page.setViewportSize(screen);
      const rungsInView = () =>
        page
          .getByTestId('rung')
          .evaluateAll(
            (rungs, { width, height }) =>
              rungs
                .map((rung) => rung.getBoundingClientRect())
                .filter((box) => box.width > 12 && box.right <= width && box.bottom <= height)
                .length,
            screen,
          );
      await eventually(rungsInView, 15);
    }

    await page.setViewportSize(SCREENS.portrait);
    await chooseWrongly(page);
    await press(page, 'Continue');
    await expectResults(page, '4/5');
    assert.equal(await score(page), '1,000');
    await see(page, 'Game over');

    await start(page, 'Play again');
    await chooseWrongly(page);
    await button(page, 'Continue').waitFor();
    assert.equal(
      await page.getByRole('button', { name: /50\/50|Skip/, disabled: false }).count(),
      0,
    );
  });

  test('Quick Pick waits for the voice, pauses, times out, and takes one answer a tap', async (t) => {
    const page = await open(t, 'Quick Pick', {
      beforeLoad: installSteppedSpeech,
      settings: { autoRead: 'prompt' },
    });
    await pass(page, 2);
    assert.equal((await utterance(page)).text, await promptText(page));
    assert.equal(await secondsLeft(page), 5);
    await endUtterance(page);
    await pass(page, 2.6);
    assert.equal(await secondsLeft(page), 3);

    await setVisibility(page, 'hidden');
    await pass(page, 7);
    await setVisibility(page, 'visible');
    await endUtterance(page);
    await pass(page, 2);
    assert.equal(await secondsLeft(page), 3);
    await pass(page, 3.2);
    await see(page, 'Time ran out');
    const answer = new Map(ANIMALS).get(await promptText(page));
    assert.equal(await shownAnswer(page).textContent(), answer);
    await button(page, 'Continue').dblclick();

    for (let question = 2; question <= 4; question += 1) {
      await see(page, `${question} / 4`);
      await button(page, (await rightOption(page)) === 0 ? 'Right' : 'Wrong').dblclick();
      await page.clock.fastForward(800);
    }
    await expectResults(page, '3/4');
    await expectSaved(page, 3, 1);
  });

  for (const [mode, playRound] of [
    ['Invaders', shootByKeys],
    ['Flappy', flyByKeys],
  ]) {
    test(`${mode}: a player wins by keyboard while the screen turns, and an idle one loses`, async (t) => {
      const page = await open(t, mode);
      for (const screen of Object.values(SCREENS)) {
        await pass(page, 1);
        await page.setViewportSize(screen);
        await playRound(page);
        assert.equal(await lives(page), '3 lives left');
        await page.clock.fastForward(800);
      }
      await expectResults(page, '4/4');
      await expectSaved(page, 4, 0);

      await start(page, 'Play again');
      for (const left of ['2 lives left', '1 life left', '0 lives left']) {
        await passUntil(page, shownAnswer);
        assert.equal(await lives(page), left);
        const answer = new Map(ANIMALS).get(await promptText(page));
        assert.equal(await shownAnswer(page).textContent(), answer);
        await page.keyboard.press('Enter');
      }
      await expectResults(page, '0/3');
      await expectSaved(page, 4, 0);
    });
  }

  test('four options of 70 characters are all in view, and Pause stops their reading', async (t) => {
    const answer = 'movement of water molecules through a partially permeable membranes';
    const rows = ANIMALS.map(([prompt], index) => [prompt, `${index}. ${answer}`]);
    const page = await app.openCollection(t, rows, {
      plan: 'study',
      beforeLoad: installSteppedSpeech,
    });
    await modeButton(page, 'Invaders').click();
    await press(page, 'Read the options');
    await eventually(async () => Boolean(await utterance(page)), true);
    await press(page, 'Pause');
    await eventually(() => utterance(page), null);

    const optionsInView = () =>
      page.getByTestId('option').evaluateAll(
        (options) =>
          options.filter((option) => {
            const { left, top, bottom } = option.getBoundingClientRect();
            const isShownAt = (y) => globalThis.document.elementFromPoint(left + 2, y) === option;
            return isShownAt(top + 1) && isShownAt(bottom - 1);
          }).length,
      );
    for (const screen of Object.values(SCREENS)) {
      await page.setViewportSize(screen);
      await eventually(optionsInView, 4);
    }
  });

  test('both arcade games play by touch, pause, and reset a box for a wrong answer', async (t) => {
    const page = await open(t, 'Invaders', { hasTouch: true });
    await pass(page, 2);
    await button(page, 'Pause').tap();
    const held = await placeOf(page, 'target');
    await pass(page, 3);
    await button(page, 'Resume').tap();
    await pass(page, 2);
    assert.equal((await placeOf(page, 'target')).y, held.y);

    const wrong = await placeOf(page, 'target', ((await rightOption(page)) + 1) % 4);
    await page.touchscreen.tap(wrong.x, wrong.y);
    // Space, still being pressed as the round is lost, must not skip the right answer.
    await passUntil(page, shownAnswer, () => page.keyboard.press('Space'));
    assert.equal(await lives(page), '2 lives left');
    await expectSaved(page, 0, 1);

    await page.clock.resume();
    await press(page, 'Leave session');
    await start(page, 'Flappy');
    const sky = await button(page, 'Flap').boundingBox();
    await fly(page, () => page.touchscreen.tap(sky.x + 40, sky.y + 40));
    assert.equal(await score(page), '100');
  });
});
