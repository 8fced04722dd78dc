import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp, SCREENS } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  button,
  chooseOption,
  eventually,
  mastery,
  modeButton,
  numberedPairs,
  press,
  promptText,
  rateCard,
  see,
  startWith,
} from './support/learner.js';

const score = (page) => page.getByTestId('score').textContent();
const boxes = async (page) =>
  (await queryDevice(page, 'SELECT box FROM progress ORDER BY box')).map(({ box }) => box);

async function swipe(page, distance) {
  const { x, y, width, height } = await page.getByTestId('prompt').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

describeApp('Studying', (app) => {
  test('Acceptance check 5: a wrong answer sends box 3 to box 0, due now', async (t) => {
    const page = await app.visit(t);
    const pairs = numberedPairs(4);
    await startWith(page, pairs);
    await modeButton(page, 'Flashcards').click();
    for (const next of ['Play again', 'Play again', 'Back']) {
      for (let card = 0; card < 4; card += 1) await rateCard(page);
      await press(page, next);
    }
    assert.equal(await mastery(page), 60);

    await modeButton(page, 'Multiple Choice').click();
    const before = Date.now();
    const prompt = await chooseOption(page, pairs, { rightly: false });
    await button(page, `${new Map(pairs).get(prompt)}, the right answer`).waitFor();
    await eventually(() => boxes(page), [0, 3, 3, 3]);
    const [{ dueAt }] = await queryDevice(
      page,
      'SELECT due_at AS dueAt FROM progress WHERE box = 0',
    );
    assert.ok(dueAt >= before && dueAt <= Date.now());
    await press(page, 'Leave session');
    await eventually(() => mastery(page), 45);

    await press(page, 'Back');
    await press(page, 'Study today: 1 due, 0 new');
    assert.equal(await promptText(page), prompt);
  });

  test('closing the tab after 4 of 10 answers keeps those 4 box moves', async (t) => {
    const page = await app.openCollection(t, numberedPairs(10));
    const address = page.url();
    await modeButton(page, 'Flashcards').click();
    for (let card = 0; card < 4; card += 1) await rateCard(page);
    await eventually(() => boxes(page), [1, 1, 1, 1]);
    await page.close();
    const reopened = await page.context().newPage();
    await reopened.goto(address);
    await reopened.getByRole('img', { name: 'Box 1: 4 items' }).waitFor();
    assert.deepEqual(await queryDevice(reopened, 'SELECT id FROM sessions'), []);
  });

  test('Flashcards: keys, swipes, a double tap and Undo, with the answer never early', async (t) => {
    const page = await app.openCollection(t, numberedPairs(4));
    await modeButton(page, 'Flashcards').click();
    const first = await promptText(page);
    const answersInPage = () =>
      page
        .getByRole('main')
        .getByText(/^word \d/)
        .count();
    assert.equal(await answersInPage(), 0);

    await page.keyboard.press('Space');
    await page.getByTestId('answer').waitFor();
    await page.keyboard.press('ArrowRight');
    assert.equal(await answersInPage(), 0);
    await press(page, 'Undo');
    assert.deepEqual([await promptText(page), await score(page)], [first, '0']);

    await page.getByTestId('prompt').click();
    await button(page, 'Knew it').dblclick();
    assert.deepEqual([await score(page), await answersInPage()], ['100', 0]);
    for (const distance of [140, -140]) {
      await press(page, 'Flip');
      await swipe(page, distance);
    }
    await see(page, '4 / 4');
    await press(page, 'Flip');
    await button(page, "Didn't").dblclick();
    await see(page, '2/4');

    await press(page, 'Undo');
    await rateCard(page);
    await see(page, '3/4');
    assert.deepEqual(await boxes(page), [0, 1, 1, 1]);
  });

  test('Multiple Choice by keyboard alone: a miss waits, and a right answer moves on', async (t) => {
    const pairs = numberedPairs(4);
    const page = await app.openCollection(t, pairs);
    const isFocused = (locator) => locator.evaluate((node) => node === document.activeElement);
    for (let tabs = 0; !(await isFocused(modeButton(page, 'Multiple Choice'))); tabs += 1) {
      assert.ok(tabs < 20);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
    for (const [number, rightly] of [false, true, true, true].entries()) {
      await see(page, `${number + 1} / 4`);
      const answer = new Map(pairs).get(await promptText(page));
      const place = (await page.getByTestId('option').allTextContents()).indexOf(answer);
      await page.keyboard.press(String(((place + (rightly ? 0 : 1)) % 4) + 1));
      if (rightly) continue;
      await page.locator('[aria-live]').getByText(`Missed. The answer is ${answer}.`).waitFor();
      await page.keyboard.press(String(place + 1));
      assert.equal(await score(page), '0');
      await page.keyboard.press('Enter');
    }
    await see(page, '3/4');
    await see(page, 'To look at again');
  });

  test('Reverse asks the answer, and the session length is kept', async (t) => {
    const page = await app.openCollection(t, numberedPairs(30));
    await page.getByRole('switch', { name: 'Reverse' }).press('Space');
    await modeButton(page, 'Study options').click();
    await page.getByRole('radio', { name: '15' }).click();
    await eventually(() => queryDevice(page, 'SELECT reverse FROM collections'), [{ reverse: 1 }]);
    await page.reload();
    await modeButton(page, 'Flashcards').click();
    await see(page, '1 / 15');
    await see(page, 'Flashcards · Reverse');
    assert.match(await promptText(page), /^word/);
  });

  test('300 characters of right-to-left text leave the controls on every screen size', async (t) => {
    const long = (number) => `${number} ${'שלום עולם '.repeat(30)}`.slice(0, 299);
    const page = await app.openCollection(
      t,
      [1, 2, 3, 4].map((number) => [long(number), long(number + 4)]),
    );
    await modeButton(page, 'Flashcards').click();
    assert.equal(
      await page.getByTestId('prompt').evaluate((node) => getComputedStyle(node).direction),
      'rtl',
    );
    for (const screen of Object.values(SCREENS)) {
      await page.setViewportSize(screen);
      for (const name of ['Flip', 'Knew it', "Didn't", 'Undo', 'Speak']) {
        await eventually(async () => {
          const { x, y, width, height } = (await button(page, name).boundingBox()) ?? {};
          return x >= 0 && x + width <= screen.width && y + height <= screen.height;
        }, true);
      }
    }
  });

  test('the second half of a double tap never lands on the screen that the first opened', async (t) => {
    const page = await app.openCollection(t, numberedPairs(4), {
      viewport: SCREENS.narrow,
      hasTouch: true,
    });
    await modeButton(page, 'Multiple Choice').click();
    const option = await page.getByTestId('option').nth(1).boundingBox();
    const spot = [option.x + 20, option.y + option.height / 2];
    await press(page, 'Leave session');
    await modeButton(page, 'Multiple Choice').evaluate((node, y) => {
      const { top, height } = node.getBoundingClientRect();
      let list = node;
      while (list.scrollHeight <= list.clientHeight + 100) list = list.parentElement;
      list.scrollTop += top + height / 2 - y;
    }, spot[1]);

    // With the clock stopped, the two taps are as close on a slow machine as on a quick one.
    await page.clock.setFixedTime(Date.now());
    await page.touchscreen.tap(...spot);
    await page.getByTestId('prompt').waitFor();
    await page.touchscreen.tap(...spot);
    assert.equal(await page.getByRole('button', { name: /the right answer/ }).count(), 0);
    await page.clock.setFixedTime(Date.now() + 1000);
    await page.touchscreen.tap(...spot);
    await page.getByRole('button', { name: /the right answer/ }).waitFor();
  });

  test('with long options on a small phone, the right one and Continue are in view, and each question starts at its prompt', async (t) => {
    const pairs = numberedPairs(4).map(([prompt, answer]) => [
      prompt,
      `${answer} `.repeat(20).trim(),
    ]);
    const page = await app.openCollection(t, pairs, { viewport: SCREENS.narrow });
    await page.getByRole('switch', { name: 'Due' }).click();
    await page.setViewportSize(SCREENS.landscape);
    await page.getByRole('switch', { name: 'Due', checked: true }).click();
    await page.setViewportSize(SCREENS.narrow);
    await modeButton(page, 'Multiple Choice').click();
    const answer = new Map(pairs).get(await promptText(page));
    const place = (await page.getByTestId('option').allTextContents()).indexOf(answer);
    await page
      .getByTestId('option')
      .nth(place < 2 ? 3 : 0)
      .click();
    const { y, height } = await button(page, 'Continue').boundingBox();
    assert.ok(y + height <= SCREENS.narrow.height);
    await eventually(async () => {
      const right = await button(page, `${answer}, the right answer`).boundingBox();
      return right.y > 50 && right.y + right.height <= y;
    }, true);
    await page.getByTestId('option').last().scrollIntoViewIfNeeded();
    await page.waitForTimeout(200);
    await press(page, 'Continue');
    await eventually(async () => (await page.getByTestId('prompt').boundingBox()).y > 50, true);
  });
});
