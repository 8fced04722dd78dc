import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { appSourceFiles } from './files.js';

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const VIEWS = /[\\/]src[\\/](navigation|screens|modes|components)[\\/]/;
const require = createRequire(import.meta.url);

/** Keeps every icon whose name stands in quotes in a view, so there is no list to maintain. */
export async function writeIconSubset(folder) {
  const everyIcon = require(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
  const source = appSourceFiles()
    .filter((file) => VIEWS.test(file))
    .map((file) => readFileSync(file, 'utf8'));
  const quoted = new Set(source.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const icons = Object.entries(everyIcon).filter(([name]) => quoted.has(name));
  const font = await subsetFont(
    readFileSync(require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`)),
    String.fromCodePoint(...icons.map(([, codePoint]) => codePoint)),
    { targetFormat: 'sfnt' },
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'MaterialDesignIcons.ttf'), font);
  const names = JSON.stringify(Object.fromEntries(icons));
  writeFileSync(path.join(folder, 'MaterialDesignIcons.json'), names);
}
