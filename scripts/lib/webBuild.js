import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { appSourceFiles, filesIn } from './files.js';
import { ROOT, runExpo } from './run.js';

export const WEB_ROOT = path.resolve(ROOT, process.env.FLASHCARD_WEB_ROOT ?? 'dist');

const STAMP = path.join(WEB_ROOT, '.built-from');
const CONFIGURATION = ['App.js', 'index.js', 'app.json', 'package-lock.json']
  .concat('metro.config.cjs', 'babel.config.cjs')
  .map((name) => path.join(ROOT, name));

const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

function sourceHash() {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  const inputs = [...CONFIGURATION, ...appSourceFiles(), ...filesIn('assets', 'public', 'scripts')];
  for (const file of inputs) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

async function lightenPage() {
  const page = path.join(WEB_ROOT, 'index.html');
  const icon = await readFile(path.join(WEB_ROOT, 'icon.svg'), 'base64');
  const html = (await readFile(page, 'utf8'))
    // Expo would load at once what only later scripts share. See src/platform/launch.web.js.
    .replace(SHARED_SCRIPT, '<meta name="shared-script" content="$1">')
    // Chromium would ask for the icon again at every change of address.
    .replaceAll('/icon.svg', `data:image/svg+xml;base64,${icon}`);
  await writeFile(page, html);
}

export async function buildWeb() {
  const hash = sourceHash();
  const iconFolder = path.join(ROOT, '.cache/icons');
  // Imported late, because `npm start` loads this file before the packages are installed.
  const { writeIconSubset } = await import('./iconSubset.js');
  await writeIconSubset(iconFolder);
  // The worker's library is slow to load, and does so while Expo works.
  const [, { writeServiceWorker }] = await Promise.all([
    runExpo(['export', '-p', 'web', '--output-dir', WEB_ROOT], {
      FLASHCARD_ICON_SUBSET: iconFolder,
    }),
    import('./serviceWorker.js'),
  ]);
  await lightenPage();
  const compressible = filesIn(WEB_ROOT).filter((file) => /\.(js|wasm|ttf|html)$/.test(file));
  await Promise.all([...compressible.map(precompress), writeServiceWorker(WEB_ROOT)]);
  await writeFile(STAMP, hash);
}

export async function ensureBuilt() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sourceHash()) return;
  console.error('Building the web app.');
  await buildWeb();
}
