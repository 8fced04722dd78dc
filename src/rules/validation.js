import { z } from 'zod';
import { LIMITS } from './limits.js';
import { Refusal } from './Refusal.js';
import { comparisonKey, isLongerThan } from './text.js';

// Each message below is a code: forms, the importer and the API word it their own way.

// PostgreSQL stores no NUL, and half a surrogate pair does not survive UTF-8.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const LANGUAGE_TAG = /^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/;
const INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}]*$/u;

const isBlank = (text) => INVISIBLE.test(text);

/** Checked on a whole form and not by its fields, because stored rows must pass those. */
function refuseBlank(...names) {
  return (input, context) => {
    for (const name of names.filter((each) => isBlank(input[each]))) {
      context.addIssue({ code: 'custom', message: 'required', path: [name] });
    }
  };
}

export const optionalText = (limit) =>
  z
    .string('required')
    .trim()
    .overwrite((text) => text.replace(/\r\n?/g, '\n').normalize('NFC'))
    .refine((text) => !isLongerThan(text, limit), { error: 'tooLong', params: { limit } })
    .refine((text) => !UNSTORABLE.test(text), 'unstorable');

export const requiredText = (limit) => optionalText(limit).min(1, 'required');

export const languageTag = z.string('language').regex(LANGUAGE_TAG, 'language');

export const collectionContent = z
  .object({
    title: requiredText(LIMITS.titleLength),
    description: optionalText(LIMITS.descriptionLength).default(''),
  })
  .superRefine(refuseBlank('title'));

/** Of tags that differ only in letter case or spacing, the first spelling stays. */
function distinctTags(tags) {
  const keys = tags.map(comparisonKey);
  return tags.filter((tag, index) => !isBlank(tag) && keys.indexOf(keys[index]) === index);
}

/** What each field must be in any stored item. New input passes `itemContent` too. */
export const itemFields = {
  prompt: requiredText(LIMITS.textLength),
  answer: requiredText(LIMITS.textLength),
  // Blanks are dropped last, so that an error's index is that of the form's field.
  distractors: z
    .array(optionalText(LIMITS.textLength))
    .max(LIMITS.distractors, 'tooManyDistractors')
    .default([]),
  promptLang: languageTag,
  answerLang: languageTag,
  promptSayAs: optionalText(LIMITS.textLength).default(''),
  answerSayAs: optionalText(LIMITS.textLength).default(''),
  note: optionalText(LIMITS.noteLength).default(''),
  tags: z
    .array(optionalText(LIMITS.tagLength))
    .refine((tags) => tags.length <= LIMITS.tags, {
      error: 'tooManyTags',
      params: { limit: LIMITS.tags },
      abort: true,
    })
    .overwrite(distinctTags)
    .default([]),
};

function refuseRepeats({ answer, distractors }, context) {
  if (distractors.length === 0) return;
  const keys = [answer, ...distractors].map(comparisonKey);
  distractors.forEach((distractor, index) => {
    const first = keys.indexOf(keys[index + 1]);
    if (isBlank(distractor) || first > index) return;
    const message = first === 0 ? 'sameAsAnswer' : 'sameAsWrongAnswer';
    context.addIssue({ code: 'custom', message, path: ['distractors', index] });
  });
}

export const itemContent = z
  .object(itemFields)
  .superRefine(refuseBlank('prompt', 'answer'))
  .superRefine(refuseRepeats)
  .overwrite((item) => ({
    ...item,
    distractors: item.distractors.filter((text) => !isBlank(text)),
  }));

export const addedTags = z.object({
  tags: itemFields.tags.refine((tags) => tags.length > 0, 'required'),
});

/** Gives `{ value }`, or `{ errors }` with the first `{ code, limit? }` of each field path. */
export function validate(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  const errors = {};
  for (const issue of result.error.issues) {
    errors[issue.path.join('.')] ??= { code: issue.message, ...issue.params };
  }
  return { errors };
}

/** Gives the cleaned value, or throws the Refusal `invalid` with the errors of `validate`. */
export function requireValid(schema, input) {
  const { value, errors } = validate(schema, input);
  if (errors) throw new Refusal('invalid', { errors });
  return value;
}
