import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { filesIn } from '../scripts/lib/files.js';
import { writeServiceWorker } from '../scripts/lib/serviceWorker.js';
import { WEB_ROOT } from '../scripts/lib/webBuild.js';
import { describeApp, serveApp } from './support/app.js';
import {
  enterAsGuest,
  eventually,
  field,
  mastery,
  masteryBar,
  modeButton,
  numberedPairs,
  press,
  promptText,
  rateCard,
  see,
  startWith,
} from './support/learner.js';
import { stockedAccount } from './support/stockedAccount.js';
import { offlineCopyReady, tapWire } from './support/wire.js';

const isHashed = (address) => /^\/(_expo|assets)\//.test(address);
const versionOf = (page) => page.locator('html').getAttribute('data-version');
const hasUpdateWaiting = (page) =>
  page.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting));

/** Serves a copy of the build. `release` replaces it with one in which every script is renamed. */
async function serveReleases(t) {
  const webRoot = mkdtempSync(path.join(os.tmpdir(), 'flashcard-study-web-'));
  cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await serveApp({ webRoot });
  t.after(() => server.close().finally(() => rmSync(webRoot, { recursive: true })));
  async function release() {
    for (const file of filesIn(webRoot).filter((name) => /\.(js|html)$/.test(name))) {
      const text = readFileSync(file, 'utf8').replaceAll('/_expo/static/js/', '/_expo/static/v2/');
      writeFileSync(file, text.replace('<html lang', '<html data-version="2" lang'));
    }
    renameSync(path.join(webRoot, '_expo/static/js'), path.join(webRoot, '_expo/static/v2'));
    await writeServiceWorker(webRoot);
  }
  return { url: server.url, release };
}

function defineTests(app) {
  async function visitThroughWire(t) {
    const wire = await tapWire(app.server.url);
    t.after(wire.close);
    const letThrough = wire.holdLaterFiles();
    return {
      wire,
      letThrough,
      page: await app.visit(t, { baseURL: wire.url, serviceWorkers: 'allow' }),
    };
  }

  test('a first visit takes little until Home works, and no file twice for its offline copy', async (t) => {
    const { wire, page, letThrough } = await visitThroughWire(t);
    await enterAsGuest(page);
    await see(page, 'No collections yet');
    assert.ok(wire.bytes() < 700_000, `${wire.bytes()} bytes`);
    letThrough();
    await offlineCopyReady(page);

    assert.ok(wire.bytes() < 1_200_000, `${wire.bytes()} bytes`);
    const files = wire.requests.filter(isHashed);
    assert.deepEqual(files, [...new Set(files)]);
    const beforeWorker = wire.requests.slice(0, wire.requests.indexOf('/service-worker.js'));
    assert.ok(beforeWorker.some((address) => address.endsWith('.wasm')));

    const devTools = await page.context().newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    // A test's profile is a private one, where nothing can be installed.
    assert.deepEqual(
      installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
      [],
    );
  });

  test('after one visit it opens, imports and studies with no network', async (t) => {
    const { wire, page, letThrough } = await visitThroughWire(t);
    letThrough();
    await offlineCopyReady(page);
    await page.goto('/api/courses');
    await page.goto('/');
    await page.evaluate(() => fetch('/api/courses').then((reply) => reply.json()));
    wire.close();
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.clearBrowserCache');

    await page.reload();
    await startWith(page, numberedPairs(4));
    await modeButton(page, 'Flashcards').click();
    const prompt = await promptText(page);
    await rateCard(page);
    await eventually(async () => (await promptText(page)) === prompt, false);
    await page.goBack();
    await eventually(async () => (await mastery(page)) > 0, true);
    const reached = await mastery(page);
    await page.reload();
    await eventually(() => mastery(page), reached);

    const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
    assert.deepEqual(
      fonts.filter((status) => status !== 'unloaded'),
      ['loaded', 'loaded', 'loaded'],
    );
    await assert.rejects(page.evaluate(() => fetch('/api/courses')));
    await assert.rejects(page.goto('/api/courses'));
  });

  test('a screen opens on a second try when its code did not arrive on the first', async (t) => {
    const beforeLoad = (blank) =>
      blank.route(/laterScreens-|zodLibrary-/, (route) => route.abort());
    const page = await app.visit(t, { as: await stockedAccount(app.server), beforeLoad });
    await press(page, 'Import');
    await see(page, 'The server cannot be reached.');
    await page.unrouteAll();
    await press(page, 'Try again');
    await field(page, 'Paste items').fill('uno,one');
    await press(page, 'Add items');
    await masteryBar(page).waitFor();
  });

  test('an update leaves an open session alone, and is taken up at the next start', async (t) => {
    const { url, release } = await serveReleases(t);
    const page = await app.visit(t, { baseURL: url, serviceWorkers: 'allow' });
    await startWith(page, numberedPairs(4));
    await offlineCopyReady(page);
    // So that the code for Export is still to be loaded when the server has lost it.
    await page.reload();
    await modeButton(page, 'Flashcards').click();
    const prompt = await promptText(page);

    await release();
    const otherTab = await page.context().newPage();
    await otherTab.goto('/');
    await otherTab.evaluate(async () => void (await navigator.serviceWorker.ready).update());
    await eventually(() => hasUpdateWaiting(page), true);
    await otherTab.close();

    assert.equal(await promptText(page), prompt);
    await rateCard(page);
    await page.goBack();
    await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
    assert.equal(await versionOf(page), null);

    await page.reload();
    await page.locator('html[data-version="2"]').waitFor();
    await masteryBar(page).waitFor();
  });
}

// Only the whole browser can say whether an app may be installed.
describeApp('the installed web app', defineTests, { browser: { bare: false } });
