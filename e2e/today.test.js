import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp } from './support/app.js';
import {
  button,
  eventually,
  field,
  modeButton,
  numberedPairs,
  openTab,
  press,
  promptText,
  see,
  startWith,
} from './support/learner.js';

/** Rates a round's cards by keyboard, missing those at the given places. Gives their prompts. */
async function playRound(page, length, misses = []) {
  await see(page, `1 / ${length}`);
  const prompts = [];
  for (let place = 0; place < length; place += 1) {
    prompts.push(await promptText(page));
    await page.keyboard.press('Space');
    await page.keyboard.press(misses.includes(place) ? '1' : '2');
  }
  return prompts;
}

const studyToday = (page, due, fresh) => button(page, `Study today: ${due} due, ${fresh} new`);

describeApp('Today', (app) => {
  test('several days: misses return, the day ends, and 04:00 holds through a change of clocks', async (t) => {
    // Rome's clocks go back at 03:00 on 31 October 2027, so the day before it has 25 hours.
    const page = await app.visit(t, {
      timezoneId: 'Europe/Rome',
      beforeLoad: ({ clock }) => clock.install({ time: '2027-10-22T21:00+02:00' }),
    });
    async function returnAt(time) {
      await page.clock.setSystemTime(`2027-10-${time}`);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    }
    const pairs = numberedPairs(40);
    await startWith(page, pairs);
    await press(page, 'Back');
    await studyToday(page, 0, 20).waitFor();
    await openTab(page, 'Profile');
    await page
      .getByRole('radiogroup', { name: 'Daily goal' })
      .getByRole('radio', { name: '20' })
      .click();
    await openTab(page, 'Home');

    await studyToday(page, 0, 10).click();
    assert.deepEqual(
      await playRound(page, 10, [2, 7]),
      pairs.slice(0, 10).map(([prompt]) => prompt),
    );
    await see(page, '8 up a box · 2 still to learn');
    await press(page, 'Next round');
    await see(page, '1 / 2');
    await page.reload();
    assert.deepEqual((await playRound(page, 2)).sort(), ['parola 3', 'parola 8']);
    await see(page, 'Tomorrow: 10 due · 5 new');
    await press(page, 'Back');
    await button(page, 'Progress').waitFor();

    await returnAt('23T03:59:00+02:00');
    await see(page, 'Done for today');
    await page.clock.fastForward('01:00');
    await studyToday(page, 10, 5).waitFor();
    await modeButton(page, 'Italian, 40 items · 10 due').click();
    await see(page, '10 due · 30 new');
    await press(page, 'Back');

    await returnAt('30T04:10+02:00');
    await studyToday(page, 10, 5).click();
    await playRound(page, 10);
    await see(page, '10 of 15 done');
    await press(page, 'Next round');
    await playRound(page, 5);
    await press(page, 'Learn 10 more');
    assert.equal((await playRound(page, 10)).at(-1), 'parola 25');
    await see(page, 'Tomorrow: 25 due · 0 new');
    await press(page, 'Back');

    await returnAt('31T03:59+01:00');
    await press(page, 'Progress');
    await see(page, '1 day in a row');
    await see(page, '37 answers · 95% right');
    await page.getByRole('img', { name: 'Today: 0 due' }).waitFor();
    await page.getByRole('img', { name: 'Sun, Oct 31: 25 due' }).waitFor();
    await see(page, 'parola 8');
    await press(page, 'Back');
    await returnAt('31T04:00+01:00');
    await studyToday(page, 25, 0).waitFor();
  });

  test('card actions, a note, Retry misses and Go through all', async (t) => {
    const page = await app.openCollection(t, numberedPairs(5));
    await modeButton(page, 'Flashcards').click();
    const act = (name) => press(page, 'Card actions').then(() => press(page, name));
    await act('Edit item');
    await field(page, 'Prompt').fill('corretta');
    await field(page, 'Note').fill('Feminine');
    await press(page, 'Save');
    await eventually(() => promptText(page), 'corretta');
    await button(page, 'Flip').waitFor();
    assert.equal(await page.getByTestId('note').count(), 0);
    await press(page, 'Flip');
    assert.equal(await page.getByTestId('note').textContent(), 'Feminine');

    await act('Set aside');
    await see(page, 'Set aside: corretta');
    await press(page, 'Undo');
    await act('I know this');
    await see(page, 'In box 5: corretta');
    await act('Set aside');
    const [, missed] = await playRound(page, 3, [1]);
    await see(page, '2 up a box · 1 still to learn · 1 already known · 1 set aside');
    await press(page, 'Retry misses');
    assert.deepEqual(await playRound(page, 1), [missed]);
    await press(page, 'Back');

    await press(page, 'Go through all');
    const [first] = await playRound(page, 4, [0]);
    await press(page, 'Next round');
    assert.deepEqual(await playRound(page, 1), [first]);
    await see(page, '3 of 4 right first time');
  });
});
