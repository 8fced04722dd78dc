import { filesIn } from './lib/files.js';
import { ensureInstalled } from './lib/install.js';
import { runNode } from './lib/run.js';
import { ensureBuilt } from './lib/webBuild.js';

const nodeTestsIn = (...folders) =>
  filesIn(...folders).filter((file) => /(?<!\.phone)\.test\.js$/.test(file));
const NODE_TEST = ['--test', '--test-reporter=spec', '--test-concurrency=2'];

await ensureInstalled();
await Promise.all([
  runNode(['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.']),
  runNode(['node_modules/prettier/bin/prettier.cjs', '--check', '.']),
]);
await ensureBuilt();
await runNode([...NODE_TEST, ...nodeTestsIn('src', 'server', 'bin', 'courses', 'scripts')]);
await runNode(['node_modules/jest/bin/jest.js', '--maxWorkers=2']);
await runNode([...NODE_TEST, ...nodeTestsIn('e2e')]);
