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

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => PROGRAMS.map((program) => path.join(folder, program)));
const executablePath = process.env.CHROME_PATH ?? [...onPath, ...USUAL_PLACES].find(existsSync);

/** Options for `describe`: skips where there is no browser, except in CI, where the suite fails. */
export const needsBrowser = { skip: !executablePath && !process.env.CI && MISSING };

export function launchOptions({ args = [], ...options } = {}) {
  if (!executablePath) throw new Error(MISSING);
  return { executablePath, args: ['--disable-gpu', '--disable-quic', ...args], ...options };
}

export const launchBrowser = (options) => chromium.launch(launchOptions(options));
