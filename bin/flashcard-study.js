#!/usr/bin/env node
// Each command imports its work when it runs, so that starting the program loads almost nothing.
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { OperatorError } from '../server/OperatorError.js';
import { addServe } from './commands/serve.js';

const { version } = createRequire(import.meta.url)('../package.json');

const program = new Command('flashcard-study')
  .description('Serves the Flashcard Study app and its API, and manages their data.')
  .version(version);

addServe(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
