import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in the project's root, and ends this process if it fails. */
function run(program, args, { env, ...options } = {}) {
  return new Promise((resolve) => {
    const settings = { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env }, ...options };
    spawn(program, args, settings).on('close', (code) =>
      code === 0 ? resolve() : process.exit(code ?? 1),
    );
  });
}

/** For preparations: they report on standard error, which leaves the output to the command. */
export const runAside = (program, args, options) =>
  run(program, args, { ...options, stdio: ['inherit', process.stderr, 'inherit'] });

export const runExpo = (args, env) =>
  runAside(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
