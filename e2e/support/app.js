import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe } from 'node:test';
import { WEB_ROOT } from '../../scripts/lib/webBuild.js';
import { startServer } from '../../server/start.js';
import { launchBrowser, needsBrowser } from './browser.js';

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

/** A server and a browser. Each `visit` is a new device, whose page has `faults`. */
export async function launchApp({ server: serverSettings, browser: browserOptions } = {}) {
  const [server, browser] = await Promise.all([
    serveApp(serverSettings),
    launchBrowser(browserOptions),
  ]);
  return {
    server,
    browser,
    async visit({ beforeLoad, ...contextOptions } = {}) {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: SCREENS.portrait,
        serviceWorkers: 'block',
        ...contextOptions,
      });
      context.setDefaultTimeout(20_000);
      const page = Object.assign(await context.newPage(), { faults: [] });
      page.on('pageerror', (error) => page.faults.push(error.message));
      await beforeLoad?.(page);
      await page.goto('/');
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
    defineTests({
      get server() {
        return running.server;
      },
      async visit(t, visitOptions) {
        const page = await running.visit(visitOptions);
        t.after(async () => {
          await page.context().close();
          assert.deepEqual(page.faults, []);
        });
        return page;
      },
    });
  });
}
