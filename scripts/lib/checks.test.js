import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runChecks } from './checks.js';

test('a check that fails or is killed is named, and the rest still run', async () => {
  const printed = [];
  const scripts = {
    failing: 'require("node:test")("sums", () => { throw new Error("wrong sum") })',
    killed: 'process.kill(process.pid, "SIGKILL")',
    sound: 'console.log(process.env.GREETING)',
  };
  const failed = await runChecks(
    Object.entries(scripts).map(([name, script]) => ({ name, args: ['-e', script] })),
    { env: { GREETING: 'ciao' }, print: (text) => printed.push(text) },
  );
  assert.deepEqual(failed.sort(), ['failing', 'killed']);
  assert.match(printed.join(''), /sound: passed in \d+ s\nciao/);
  assert.match(printed.join(''), /wrong sum/);
});
