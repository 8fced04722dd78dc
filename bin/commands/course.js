import { extname } from 'node:path';
import { Option } from 'commander';
import { OperatorError } from '../../server/OperatorError.js';
import { addCourseCheck } from './courseCheck.js';
import { dataOption, withDatabase } from './storage.js';

/** The bundled courses are stored first, so that staff can work before the server's first start. */
async function withCatalog(options, work) {
  const catalog = await import('../../server/courses/catalog.js');
  const { storeBundledCourses } = await import('../../server/courses/storeBundledCourses.js');
  return withDatabase(options, async (db) => {
    await storeBundledCourses(db);
    return work(db, catalog);
  });
}

const noSuchCourse = (id) =>
  new OperatorError(`There is no course "${id}". \`flashcard-study course list\` shows their ids.`);

const planOf = ({ premium }) => (premium ? 'premium' : 'free');

async function publish(source, options) {
  const { checkCourse, readCourseSource } = await import('./readCourseSource.js');
  const isFile = extname(source) !== '';
  const read = isFile ? await readCourseSource(source, options) : { fields: { id: source } };
  const { title, subject, description, free } = options;
  const chosen = {
    id: options.id,
    title,
    subject,
    description,
    premium: free ? false : options.premium,
  };
  const given = Object.entries(chosen).filter(([, value]) => value !== undefined);
  const fields = { ...read.fields, ...Object.fromEntries(given) };

  const course = await withCatalog(options, async (db, { findCourse, publishCourse }) => {
    // What is left unsaid stays as it was, so a new list of items cannot make a paid course free.
    const stored = await findCourse(db, isFile ? String(fields.id) : source, ['items']);
    if (!isFile && !stored) throw noSuchCourse(fields.id);
    const kept = { ...stored, items: isFile ? undefined : JSON.parse(stored.items) };
    return publishCourse(db, checkCourse(source, { ...kept, ...fields }, read.lines));
  });
  const size = course.itemCount === 1 ? '1 item' : `${course.itemCount} items`;
  console.log(`Published ${course.id}, version ${course.version}: ${size}, ${planOf(course)}.`);
}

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
        planOf(course),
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

export function addCourse(program) {
  const course = program.command('course').description('check, publish and withdraw courses');
  course
    .command('publish')
    .description('publish or update a course; what is not given stays as it was')
    .argument(
      '<source>',
      'a .json course, a CSV or TSV deck with an "id" column, or the id of a course',
    )
    .option('--premium', 'send its items to Premium accounts only')
    .addOption(new Option('--free', 'send its items to anyone').conflicts('premium'))
    .option('--id <id>', "the course's id (default for a deck: the file's name)")
    .option('--title <text>', "the course's title")
    .option('--subject <text>', "the course's subject")
    .option('--description <text>', "the course's description")
    .option('--prompt-language <tag>', "the language of a deck's prompts, such as it")
    .option('--answer-language <tag>', "the language of a deck's answers")
    .option('--encoding <label>', 'the encoding of a file that is not UTF-8')
    .addOption(dataOption())
    .action(publish);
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
  addCourseCheck(course);
}
