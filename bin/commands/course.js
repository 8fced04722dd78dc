import { InvalidArgumentError, Option } from 'commander';
import { dataOption } from './storage.js';
import { noSuchCourse, withCatalog } from './withCatalog.js';

async function unpublish(id, options) {
  const found = await withCatalog(options, (db, { unpublishCourse }) => unpublishCourse(db, id));
  if (!found) throw noSuchCourse(id);
  console.log(`Unpublished ${id}. Those who added it keep it.`);
}

async function list(options) {
  const courses = await withCatalog(options, (db, { listCourses }) => listCourses(db));
  const rows = [
    ['ID', 'VERSION', 'ITEMS', 'PLAN', 'STATE', 'TITLE'],
    ...courses.map((course) => {
      const state = course.published ? 'published' : 'unpublished';
      return [
        course.id,
        `${course.version}`,
        `${course.itemCount}`,
        course.premium ? 'premium' : 'free',
        state,
        course.title,
      ];
    }),
  ];
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  for (const row of rows) {
    console.log(
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    );
  }
}

function parseColumn(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Columns count from 1.');
  return Number(text) - 1;
}

const withFileOptions = (command) =>
  command
    .option('--prompt-column <n>', 'the column of the prompts, counted from 1', parseColumn)
    .option('--answer-column <n>', 'the column of the answers, counted from 1', parseColumn)
    .option('--sheet <name>', "a workbook's sheet (default: the first that has rows)")
    .option('--encoding <label>', 'the encoding of a file that is not UTF-8, such as windows-1252');

export function addCourse(program) {
  const course = program.command('course').description('check, publish and withdraw courses');
  withFileOptions(course.command('publish'))
    .description('publish or update a course; what is not given stays as it was')
    .argument(
      '<source>',
      'a .json course, a spreadsheet with an "id" column, or the id of a course',
    )
    .option('--premium', 'send its items to Premium accounts only')
    .addOption(new Option('--free', 'send its items to anyone').conflicts('premium'))
    .option('--id <id>', "the course's id (default for a deck: the file's name)")
    .option('--title <text>', "the course's title")
    .option('--subject <text>', "the course's subject")
    .option('--description <text>', "the course's description")
    .option('--prompt-language <tag>', 'the language of every prompt, such as it')
    .option('--answer-language <tag>', 'the language of every answer')
    .option('--replace', "allow an update that keeps none of the course's item ids")
    .option('--dry-run', 'check the course and report, without publishing')
    .addOption(dataOption())
    .action(async (source, options) => (await import('./publish.js')).publish(source, options));
  course
    .command('unpublish')
    .description('take a course off the list; those who added it keep it')
    .argument('<id>')
    .addOption(dataOption())
    .action(unpublish);
  course
    .command('list')
    .description('list every course, published or not')
    .addOption(dataOption())
    .action(list);
  withFileOptions(course.command('check'))
    .description("read a deck with the app's own reader, and save nothing")
    .argument('<file>', 'a list as text, a workbook or an Anki package')
    .option('--json', 'print every item and rejected row as JSON')
    .action(async (file, options) =>
      (await import('./checkDeckFile.js')).checkDeckFile(file, options),
    );
}
