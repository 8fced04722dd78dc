import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAMS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];
const MISSING = 'No browser found. Install Chromium or Chrome, or set CHROME_PATH to its program.';

const chosen = process.env.CHROME_PATH;
const folders = (process.env.PATH ?? '').split(path.delimiter);
const onPath = (...programs) =>
  folders.flatMap((folder) => programs.map((name) => path.join(folder, name)));
const wholeBrowser = chosen ?? [...onPath(...PROGRAMS), ...USUAL_PLACES].find(existsSync);
// The same engine with no window around it, which opens a page for a third of the work.
const bareBrowser = chosen ?? onPath('chromium-headless-shell').find(existsSync);

/** Options for `describe`: skips where there is no browser, except in CI, where the suite fails. */
export const needsBrowser = { skip: !wholeBrowser && !process.env.CI && MISSING };

export function launchOptions({ args = [], bare = false, ...options } = {}) {
  if (!wholeBrowser) throw new Error(MISSING);
  const executablePath = (bare && bareBrowser) || wholeBrowser;
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...args], ...options };
}

export const launchBrowser = (options) => chromium.launch(launchOptions(options));
