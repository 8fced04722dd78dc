import { InvalidArgumentError } from 'commander';

function parseColumn(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Columns count from 1.');
  return Number(text) - 1;
}

export function addCourseCheck(courseCommand) {
  courseCommand
    .command('check')
    .description("read a deck with the app's own reader, and save nothing")
    .argument('<file>', 'CSV, TSV, or a text export from Anki or Quizlet')
    .option('--json', 'print every item and rejected row as JSON')
    .option('--prompt-column <n>', 'the column of the prompts, counted from 1', parseColumn)
    .option('--answer-column <n>', 'the column of the answers, counted from 1', parseColumn)
    .option('--encoding <label>', 'the encoding of a file that is not UTF-8, such as windows-1252')
    .action(async (file, options) => {
      const { checkDeckFile } = await import('./checkDeckFile.js');
      await checkDeckFile(file, options);
    });
}
