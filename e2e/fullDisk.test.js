import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeApp } from './support/app.js';
import { queryDevice } from './support/deviceDatabase.js';
import {
  createCollection,
  enterAsGuest,
  field,
  masteryBar,
  numberedPairs,
  press,
} from './support/learner.js';

describeApp('a full disk', (app) => {
  test('an import says to free space, keeps the text, and works once there is room', async (t) => {
    const page = await app.visit(t);
    await enterAsGuest(page);
    await createCollection(page);
    const origin = app.server.url;
    const devTools = await page.context().newCDPSession(page);
    const { usage } = await page.evaluate(() => navigator.storage.estimate());
    await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 1000 });

    await press(page, 'Import');
    const rows = numberedPairs(400).map((pair) => pair.join(` ${'y'.repeat(120)}\t`));
    await field(page, 'Paste items').fill(rows.join('\n'));
    await press(page, 'Add items');
    assert.match(await page.getByRole('alert').innerText(), /space/);

    await devTools.send('Storage.overrideQuotaForOrigin', { origin });
    await press(page, 'Add items');
    await masteryBar(page).waitFor();
    assert.deepEqual(await queryDevice(page, 'SELECT count(*) AS n FROM items'), [{ n: 400 }]);
  });
});
