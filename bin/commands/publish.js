import { extname } from 'node:path';
import { OperatorError } from '../../server/OperatorError.js';
import { languageNamed } from '../../src/rules/speech/languages.js';
import { comparisonKey } from '../../src/rules/text.js';
import { languageTag } from '../../src/rules/validation.js';
import { checkCourse } from './checkCourse.js';
import { printable } from './fileText.js';
import { readCourseSource } from './readCourseSource.js';
import { noSuchCourse, withCatalog } from './withCatalog.js';

const DETAILS = ['id', 'title', 'subject', 'description', 'premium'];

const detailsOf = (source) =>
  Object.fromEntries(DETAILS.filter((key) => key in source).map((key) => [key, source[key]]));

/** An option outranks the file, and the file the one language that the stored items share. */
function withLanguage(course, side, options, storedItems) {
  const field = `${side}Lang`;
  const typed = options[`${side}Language`];
  const chosen = typed && (languageNamed(typed) ?? typed);
  if (chosen && !languageTag.safeParse(chosen).success) {
    throw new OperatorError(`--${side}-language takes a name or a tag, such as Italian or pt-BR.`);
  }
  const [stored, another] = new Set(storedItems.map((item) => item[field]));
  const usual = course[field] ?? (another ? undefined : stored);
  const items = course.items.map((item) => ({
    ...item,
    [field]: chosen ?? item?.[field] ?? usual,
  }));
  if (items.length > 0 && !items.some((item) => item[field])) {
    throw new OperatorError(`The language of the ${side}s is not named: add --${side}-language.`);
  }
  return { ...course, items };
}

/** Earlier releases stored wrong answers that repeat, which no session ever offered twice. */
function withoutRepeats(item) {
  const keys = [item.answer, ...item.distractors].map(comparisonKey);
  const isFirst = (_, index) => keys.indexOf(keys[index + 1]) > index;
  return { ...item, distractors: item.distractors.filter(isFirst) };
}

/** What is left unsaid stays as it was, so a new list of items cannot make a paid course free. */
function combine(stored, fields, options) {
  const course = {
    ...detailsOf(stored),
    items: stored.items.map(withoutRepeats),
    ...fields,
    ...detailsOf(options),
    ...(options.free && { premium: false }),
  };
  return ['prompt', 'answer'].reduce(
    (result, side) => withLanguage(result, side, options, stored.items),
    course,
  );
}

/** Says what becomes of the stored items. Losing every one is likelier a slip than a wish. */
function describeUpdate({ id, items }, storedItems, { replace }) {
  const storedIds = new Set(storedItems.map((item) => item.id));
  const kept = items.filter((item) => storedIds.has(item.id)).length;
  if (kept === 0 && !replace) {
    throw new OperatorError(
      `The course ${id} exists, and this has none of its item ids, such as "${storedItems[0].id}", ` +
        'so its learners would start again. Keep the ids, choose another --id, or add --replace.',
    );
  }
  return `Items: ${kept} kept, ${items.length - kept} added, ${storedIds.size - kept} removed.`;
}

function describeCourse({ items, premium }) {
  return `${items.length} ${items.length === 1 ? 'item' : 'items'}, ${premium ? 'premium' : 'free'}`;
}

export async function publish(source, options) {
  const isFile = extname(source) !== '';
  const { fields, lines, columns } = isFile ? await readCourseSource(source, options) : {};

  await withCatalog(options, async (db, { findCourse, publishCourse }) => {
    async function storedAs(id) {
      const found = await findCourse(db, String(id), ['items']);
      return { ...found, items: JSON.parse(found?.items ?? '[]') };
    }
    const stored = await storedAs(isFile ? (options.id ?? fields.id) : source);
    if (!isFile && !stored.id) throw noSuchCourse(source);
    const course = checkCourse(source, combine(stored, fields, options), lines);
    const replaced = stored.id === course.id ? stored : await storedAs(course.id);
    const update = replaced.id && describeUpdate(course, replaced.items, options);

    const outcome = options.dryRun
      ? `Would publish ${course.id}`
      : `Published ${course.id}, version ${(await publishCourse(db, course)).version}`;
    const report = [`${outcome}: ${describeCourse(course)}.`, columns, update];
    console.log(report.filter(Boolean).map(printable).join('\n'));
  });
}
