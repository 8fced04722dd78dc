// Draws the PNG icons from public/icon.svg. Run it after changing that file.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchBrowser } from '../e2e/support/browser.js';
import { ROOT } from './lib/run.js';

const { backgroundColor } = JSON.parse(readFileSync(path.join(ROOT, 'app.json'), 'utf8')).expo;
const svg = readFileSync(path.join(ROOT, 'public/icon.svg'), 'utf8');

// Android and the splash crop to a circle, so the bare mark stays small.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, scale: 1.25, ground: backgroundColor },
  { file: 'assets/mark.png', size: 1024, scale: 0.85, ground: 'transparent' },
  { file: 'public/icon-512.png', size: 512, scale: 1.1, ground: backgroundColor },
  { file: 'public/icon-192.png', size: 192, scale: 1.25, ground: backgroundColor },
];

const browser = await launchBrowser();
for (const { file, size, scale, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${ground}"><div style="scale:${scale}">${svg}`,
  );
  await page.screenshot({ path: path.join(ROOT, file), omitBackground: true });
}
await browser.close();
