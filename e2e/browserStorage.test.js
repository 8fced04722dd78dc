import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp } from './support/app.js';
import { button, eventually, field, masteryBar, press, see } from './support/learner.js';
import { GUEST } from './support/stockedAccount.js';

const WARNING = 'which may erase it';

describeApp('a browser’s storage', (app) => {
  test('a guest with something to lose is warned, until the browser promises to keep it', async (t) => {
    const page = await app.visit(t, { as: GUEST });
    const isWarned = () => page.getByText(WARNING).isVisible();
    await see(page, 'No collections yet');
    assert.equal(await isWarned(), false);
    await press(page, 'Import');
    await field(page, 'Paste items').fill('Italian\tEnglish\nsole\tsun');
    await press(page, 'Add items');
    await masteryBar(page).waitFor();
    await page.goto('/');
    await see(page, WARNING);

    const download = page.waitForEvent('download');
    await press(page, 'Back up library');
    assert.match((await download).suggestedFilename(), /^Library /);
    await press(page, 'Sign up');
    await field(page, 'Display name').waitFor();
    await press(page, 'Back');
    await press(page, 'Install');
    await see(page, 'from the browser’s menu');
    await press(page, 'Close');

    await page.evaluate(() => {
      const prompt = async () => void (navigator.storage.persisted = async () => true);
      dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
    });
    await press(page, 'Install');
    await eventually(isWarned, false);

    await page.reload();
    await press(page, 'Remind me later');
    await eventually(isWarned, false);
  });

  test('a private window without storage is told the cause', async (t) => {
    function refuseStorage() {
      navigator.storage.getDirectory = () => Promise.reject(new DOMException('', 'SecurityError'));
    }
    const page = await app.visit(t, { beforeLoad: (tab) => tab.addInitScript(refuseStorage) });
    await see(page, 'it is a private window');
    assert.equal(await button(page, 'Continue as guest').count(), 0);
  });
});
