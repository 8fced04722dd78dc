import { describeColumnName } from '../deck/table/columnNames.js';
import { LANGUAGES } from '../speech/languages.js';

const REFERENCE = /\{\{([^#^/{}][^{}]*)\}\}/g;
const SPOKEN = /^tts ([a-z]{2,3})(?:_([A-Z]{2}))?\b/;

/** The fields that a template names, in order, as `{ field, filters }`. */
function referencesIn(template, names) {
  return [...template.matchAll(REFERENCE)].flatMap(([, inside]) => {
    const filters = inside.split(':').map((part) => part.trim());
    const field = names.indexOf(filters.pop());
    return field < 0 ? [] : [{ field, filters }];
  });
}

/** Leaves out the fields that only a link or a script uses, unless a script draws the whole card. */
function shownReferences(template, names, readHtml) {
  const { text, pictures } = readHtml(template);
  const shown = referencesIn(text + pictures.join(''), names);
  return shown.length > 0 ? shown : referencesIn(template, names);
}

const fieldsOf = (references) => [...new Set(references.map(({ field }) => field))];

const having = (references, filter) => references.filter(({ filters }) => filters.includes(filter));

const listedTag = (wanted) => LANGUAGES.find(({ tag }) => tag === wanted)?.tag;

/** Each field's language, where `{{tts de_DE:Word}}` or its name gives one. */
function languagesOf({ fields, front, back }) {
  const codes = fields.map((name) => listedTag(name.toLowerCase()));
  // Alone, `id` or `no` is no language.
  const areCodes = codes.filter((code) => code && code !== 'id' && code !== 'no').length > 1;
  const languages = fields.map(
    (name, field) => describeColumnName(name).language ?? (areCodes ? codes[field] : undefined),
  );
  for (const { field, filters } of referencesIn(front + back, fields)) {
    const [, language, region] = filters.map((filter) => SPOKEN.exec(filter)).find(Boolean) ?? [];
    if (language) languages[field] = listedTag(`${language}-${region}`) ?? language;
  }
  return languages;
}

/**
 * What a note type's first template does with its fields, by their indexes: which are `asked`,
 * which are `answered` since only the back shows them, which are `typed` in, and which have `gaps`.
 */
export function readTemplate(type, readHtml) {
  const front = shownReferences(type.front, type.fields, readHtml);
  const back = shownReferences(type.back, type.fields, readHtml);
  const covered = new Set([...having(front, 'type'), ...having(front, 'hint')]);
  const asked = fieldsOf(front.filter((reference) => !covered.has(reference)));
  return {
    asked,
    answered: fieldsOf([...back, ...covered]).filter((field) => !asked.includes(field)),
    typed: fieldsOf(having(front, 'type')),
    gaps: fieldsOf(having(referencesIn(type.front, type.fields), 'cloze')),
    languages: languagesOf(type),
  };
}
