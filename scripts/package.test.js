import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from './lib/run.js';

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');
const manifest = JSON.parse(read('package.json'));
const listing = execSync('npm pack --dry-run --json --ignore-scripts', { cwd: ROOT });
const packed = JSON.parse(listing)[0].files.map((file) => file.path);

const IMPORT = /(?:\bfrom |^import |\bimport\()'([^']+)'/gm;
const packageOf = (name) => /^(@[^/]+\/)?[^/]+/.exec(name)[0];
const imports = packed
  .filter((file) => file.endsWith('.js') && !file.startsWith('dist/'))
  .flatMap((file) => [...read(file).matchAll(IMPORT)].map(([, name]) => ({ file, name })));

test('the packed code imports only packed files', () => {
  const targets = imports
    .filter(({ name }) => name.startsWith('.'))
    .map(({ file, name }) => path.posix.join(path.posix.dirname(file), name));
  assert.ok(targets.includes('server/start.js'));
  assert.deepEqual(
    targets.filter((target) => !packed.includes(target)),
    [],
  );
});

test('the dependencies are exactly the packages that the packed code imports', () => {
  const names = imports
    .map(({ name }) => name)
    .filter((name) => !/^\./.test(name) && !isBuiltin(name));
  assert.deepEqual(new Set(names.map(packageOf)), new Set(Object.keys(manifest.dependencies)));
});

test('the package holds the courses and the whole web app', () => {
  const precached = [...read('dist/service-worker.js').matchAll(/url:"([^"]+)"/g)];
  assert.ok(precached.some(([, url]) => url.endsWith('.wasm')));
  for (const [, url] of precached) assert.ok(packed.includes(`dist/${url}`), url);
  assert.ok(packed.some((file) => file.startsWith('courses/')));
});

test('native packages have the ranges that this Expo SDK is made for', () => {
  const ranges = JSON.parse(read('node_modules/expo/bundledNativeModules.json'));
  const native = Object.entries(manifest.devDependencies).filter(([name]) => name in ranges);
  assert.deepEqual(
    native,
    native.map(([name]) => [name, ranges[name]]),
  );
});
