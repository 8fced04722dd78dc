import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { describeApp, SCREENS } from './support/app.js';
import { enterAsGuest, modeButton, numberedPairs, openTab, press } from './support/learner.js';
import { tour } from './support/tour.js';

async function axeFindings(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

/** Runs in the page. Controls under 44 points, and text that is cut off at the side. */
function layoutFindings() {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isShown = (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]');
  const describe = (node) => (node.ariaLabel ?? node.textContent).slice(0, 60);
  const findings = [];
  const controls = 'button, a, input, textarea, [role=switch], [role=radio], [role=slider]';
  for (const control of [...root.querySelectorAll(controls)].filter(isShown)) {
    const { width, height, right } = control.getBoundingClientRect();
    if (right > window.innerWidth + 1) findings.push(`off the screen: ${describe(control)}`);
    if (Math.min(width, height) < 43.5) findings.push(`small: ${describe(control)}`);
  }
  for (const text of [...root.querySelectorAll('[dir=auto]')].filter(isShown)) {
    const { left, right } = text.getBoundingClientRect();
    const isCut = text.scrollWidth > text.clientWidth + 1 && !text.matches('input, textarea');
    if (left < -1 || right > window.innerWidth + 1 || isCut)
      findings.push(`clipped: ${describe(text)}`);
  }
  return findings;
}

describeApp('Usable by everyone', (app) => {
  test('no screen has a serious axe finding, a small target or clipped text', async (t) => {
    const page = await app.visit(t, { reducedMotion: 'reduce' });
    await page.evaluate(axe.source);
    const findings = [];
    await tour(page, async (name) => {
      const note = (where, list) =>
        findings.push(...list.map((each) => `${name}, ${where}: ${each}`));
      note('axe', await axeFindings(page));
      // A desktop browser with text at 200% lays out as a screen of half the size.
      const zoomed = { width: 640, height: 400 };
      for (const screen of [SCREENS.narrow, SCREENS.landscape, zoomed, SCREENS.portrait]) {
        await page.setViewportSize(screen);
        await page.evaluate(
          () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
        );
        note(`${screen.width} wide`, await page.evaluate(layoutFindings));
      }
    });
    assert.deepEqual(findings, []);
  });

  test('the Tab key reaches nothing on a tab that is not in view', async (t) => {
    const page = await app.visit(t);
    await enterAsGuest(page);
    await openTab(page, 'Leaderboards');
    for (let presses = 0; presses < 12; presses += 1) {
      await page.keyboard.press('Tab');
      assert.notEqual(
        await page.evaluate(() => document.activeElement.ariaLabel),
        'Create collection',
      );
    }
  });

  test('a screen reader gets the side in view and never the other', async (t) => {
    const page = await app.openCollection(t, numberedPairs(1));
    await modeButton(page, 'Flashcards').click();
    const heard = () => page.getByRole('main').ariaSnapshot();
    await press(page, 'Flip');
    assert.match(await heard(), /word 1/);
    await press(page, 'Flip');
    assert.match(await heard(), /parola 1/);
    assert.doesNotMatch(await heard(), /word 1/);
  });
});
