import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in the project's root, and ends this process if it fails. */
export function run(program, args, { env, shell = false } = {}) {
  return new Promise((resolve) => {
    const options = { cwd: ROOT, stdio: 'inherit', shell, env: { ...process.env, ...env } };
    spawn(program, args, options).on('close', (code) =>
      code === 0 ? resolve() : process.exit(code ?? 1),
    );
  });
}

export const runNode = (args, options) => run(process.execPath, args, options);

export const runExpo = (args, env) =>
  runNode(['node_modules/expo/bin/cli', ...args], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
