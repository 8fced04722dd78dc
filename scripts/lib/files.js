import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

/** The absolute path of every file below the given folders, sorted. */
export const filesIn = (...folders) =>
  folders
    .flatMap((folder) =>
      readdirSync(path.resolve(ROOT, folder), { recursive: true, withFileTypes: true }),
    )
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();

export const appSourceFiles = () =>
  filesIn('src').filter((file) => !/\.test\.js$|[\\/]testing[\\/]/.test(path.relative(ROOT, file)));
