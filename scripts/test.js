import { statSync } from 'node:fs';
import path from 'node:path';
import { filesIn } from './lib/files.js';
import { ensureInstalled } from './lib/install.js';
import { ROOT } from './lib/run.js';
import { ensureBuilt } from './lib/webBuild.js';

await ensureInstalled();
// Imported late, because the packages may only just have been installed.
const { runChecks } = await import('./lib/checks.js');
const { postgresMissing, startPostgres } = await import('../server/testing/postgres.js');

const built = ensureBuilt();

const nodeTestsIn = (folders, after) =>
  filesIn(...folders)
    .filter((file) => /(?<!\.phone)\.test\.js$/.test(file))
    .sort((first, second) => statSync(second).size - statSync(first).size)
    .map((file) => ({
      name: path.relative(ROOT, file),
      args: ['--test-reporter=spec', file],
      after,
    }));

const phoneTests = (platform) => ({
  name: `Jest, ${platform}`,
  args: ['node_modules/jest/bin/jest.js', '--runInBand', '--selectProjects', platform],
});

const postgres = postgresMissing ? null : await startPostgres();
// The long ones start first, so that short ones fill the cores at the end.
const failed = await runChecks(
  [
    { name: 'ESLint', args: ['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.'] },
    { name: 'Prettier', args: ['node_modules/prettier/bin/prettier.cjs', '--check', '.'] },
    ...['ios', 'android'].map(phoneTests),
    ...nodeTestsIn(['e2e', 'scripts', 'bin'], built),
    ...nodeTestsIn(['src', 'server', 'courses']),
  ],
  { env: { FLASHCARD_TEST_POSTGRES: postgres?.url } },
);
await postgres?.stop();
console.log(failed.length > 0 ? `\nFailed: ${failed.join(', ')}` : '\nEvery check passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
