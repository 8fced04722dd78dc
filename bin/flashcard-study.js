#!/usr/bin/env node
// Each command imports its work when it runs, so that starting the program loads almost nothing.
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { OperatorError } from '../server/OperatorError.js';
import { addBackups } from './commands/backups.js';
import { addCourse } from './commands/course.js';
import { addServe } from './commands/serve.js';
import { addUser } from './commands/user.js';

const { version } = createRequire(import.meta.url)('../package.json');

const program = new Command('flashcard-study')
  .description('Serves the Flashcard Study app and its API, and manages their data.')
  .version(version);

for (const addCommands of [addServe, addCourse, addUser, addBackups]) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  // What the system or the database refuses, such as a full disk, is no bug and needs no stack.
  const isExpected = error.syscall || error.severity || error.name === 'SqliteError';
  if (!(error instanceof OperatorError || isExpected)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
