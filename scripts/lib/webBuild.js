import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { appSourceFiles, filesIn } from './files.js';
import { ROOT, runNode } from './run.js';

export const WEB_ROOT = path.resolve(ROOT, process.env.FLASHCARD_WEB_ROOT ?? 'dist');

const STAMP = path.join(WEB_ROOT, '.built-from');
const CONFIGURATION = ['App.js', 'index.js', 'app.json', 'package-lock.json']
  .concat('metro.config.cjs', 'babel.config.cjs')
  .map((name) => path.join(ROOT, name));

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

export async function buildWeb() {
  const hash = sourceHash();
  const iconFolder = path.join(ROOT, '.cache/icons');
  // Imported late, because `npm start` loads this file before the packages are installed.
  const { writeIconSubset } = await import('./iconSubset.js');
  await writeIconSubset(iconFolder);
  await runNode(['node_modules/expo/bin/cli', 'export', '-p', 'web', '--output-dir', WEB_ROOT], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', FLASHCARD_ICON_SUBSET: iconFolder },
  });
  const compressible = filesIn(WEB_ROOT).filter((file) => /\.(js|wasm|ttf|html)$/.test(file));
  await Promise.all(compressible.map(precompress));
  await writeFile(STAMP, hash);
}

export async function ensureBuilt() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sourceHash()) return;
  console.log('Building the web app.');
  await buildWeb();
}
