import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe } from 'node:test';
import { WEB_ROOT } from '../../scripts/lib/webBuild.js';
import { startServer } from '../../server/start.js';
import { addCollection, testItem } from '../../src/storage/testing/testLibrary.js';
import { launchBrowser, needsBrowser } from './browser.js';
import { masteryBar } from './learner.js';
import { stockedAccount } from './stockedAccount.js';

export const SCREENS = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  desktop: { width: 1280, height: 800 },
  narrow: { width: 320, height: 568 },
};

/** The real server with the production build, on a free port and a temporary data folder. */
export async function serveApp(settings) {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), 'flashcard-study-'));
  const start = (port) =>
    startServer({
      port,
      host: '127.0.0.1',
      dataDir,
      webRoot: WEB_ROOT,
      logLevel: 'silent',
      ...settings,
    });
  let server = await start(0);
  const { url } = server;
  const stop = async () => {
    await server?.close();
    server = null;
  };
  return {
    url,
    dataDir,
    stop,
    restart: async () => (server = await start(Number(new URL(url).port))),
    close: () => stop().then(() => rmSync(dataDir, { recursive: true, force: true })),
  };
}

/** Runs in the page before its scripts, and stores the values unless it has been here before. */
function storeOnce(values) {
  if (location.protocol !== 'http:' || localStorage.length > 0) return;
  for (const [key, value] of Object.entries(values)) {
    if (value) localStorage.setItem(key, JSON.stringify(value));
  }
}

/**
 * A server and a browser. Each `visit` is a new device, whose page has `faults`. It opens the address
 * `at`, with the stored `settings`, `as` the GUEST or an account of stockedAccount.js.
 */
export async function launchApp({ server: serverSettings, browser: browserOptions } = {}) {
  const [server, browser] = await Promise.all([
    serveApp(serverSettings),
    launchBrowser({ bare: true, ...browserOptions }),
  ]);
  return {
    server,
    browser,
    async visit({ as, at = '/', settings, beforeLoad, ...contextOptions } = {}) {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: SCREENS.portrait,
        serviceWorkers: 'block',
        ...contextOptions,
      });
      context.setDefaultTimeout(20_000);
      const page = Object.assign(await context.newPage(), { faults: [] });
      page.on('pageerror', (error) => page.faults.push(error.message));
      await page.addInitScript(storeOnce, {
        ...as?.stored,
        settings: settings && { state: settings },
      });
      await beforeLoad?.(page);
      await page.goto(at);
      return page;
    },
    close: () => browser.close().finally(server.close),
  };
}

/** A browser suite. `app.visit(t)` closes its device after the test, and fails it on a page error. */
export function describeApp(title, defineTests, options) {
  describe(title, needsBrowser, () => {
    let running;
    before(async () => (running = await launchApp(options)));
    after(() => running?.close());

    async function visit(t, visitOptions) {
      const page = await running.visit(visitOptions);
      t.after(async () => {
        await page.context().close();
        assert.deepEqual(page.faults, []);
      });
      return page;
    }

    /**
     * Visits "Italian", the one collection of a new account, with a `[prompt, answer, otherFields]`
     * for each item. `stock(library, collectionId)` may add progress. The page has its `account`.
     */
    async function openCollection(t, rows = [], { plan, stock, ...visitOptions } = {}) {
      let id;
      const account = await stockedAccount(running.server, {
        plan,
        async stock(library) {
          id = await addCollection(
            library,
            rows.map((row) => testItem(...row)),
          );
          await stock?.(library, id);
        },
      });
      const page = await visit(t, { as: account, at: `/collections/${id}`, ...visitOptions });
      await masteryBar(page).waitFor();
      return Object.assign(page, { account });
    }

    defineTests({
      get server() {
        return running.server;
      },
      visit,
      openCollection,
    });
  });
}
