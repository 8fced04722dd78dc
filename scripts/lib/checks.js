import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { ROOT } from './run.js';

/**
 * Runs Node with each check's `args`, as many at a time as there are cores, and prints each one's
 * output whole. A check first awaits its `after`. Gives the names of those that failed.
 */
export async function runChecks(checks, { env, print = console.log } = {}) {
  const options = { cwd: ROOT, env: { ...process.env, ...env }, maxBuffer: Infinity };
  const failed = [];
  await pLimit(availableParallelism()).map(checks, async ({ name, args, after }) => {
    await after;
    const start = performance.now();
    const [error, stdout, stderr] = await new Promise((resolve) =>
      execFile(process.execPath, args, options, (...outcome) => resolve(outcome)),
    );
    const seconds = Math.round((performance.now() - start) / 1000);
    print(`\n=== ${name}: ${error ? 'FAILED' : 'passed'} in ${seconds} s\n${stdout}${stderr}`);
    if (error) failed.push(name);
  });
  return failed;
}
