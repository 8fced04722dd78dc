import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PROGRAM = fileURLToPath(new URL('../../bin/flashcard-study.js', import.meta.url));

// The developer's own DATABASE_URL and data folder must never be what a test opens.
const environment = ({ dataDir, databaseUrl = '', env }) => ({
  PATH: process.env.PATH,
  FLASHCARD_DATA: dataDir,
  DATABASE_URL: databaseUrl,
  ...env,
});

/** Runs `flashcard-study ...args` to its end, on the given storage. */
export function runProgram(args, storage) {
  return new Promise((resolve) => {
    const options = { env: environment(storage), timeout: 60_000 };
    execFile(process.execPath, [PROGRAM, ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Runs `flashcard-study serve` as a process of its own. `stop(signal)` gives its exit code. */
export async function startServerProcess({ port = 0, ...storage }) {
  const args = [PROGRAM, 'serve', '--port', String(port)];
  const child = spawn(process.execPath, args, { env: environment(storage) });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (text) => {
      output += text;
      const found = /running at (\S+)\n/.exec(output);
      if (found) resolve(found[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { url, pid: child.pid, stop, output: () => output };
}
