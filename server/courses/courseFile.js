import { z } from 'zod';
import { LIMITS } from '../../src/rules/limits.js';
import { slug } from '../../src/rules/study/submissions.js';
import {
  collectionContent,
  itemContent,
  languageTag,
  requiredText,
} from '../../src/rules/validation.js';

const SUBJECT_LENGTH = 40;

// A misspelt "premium" would otherwise publish a paid course for free.
const unknownField = z.undefined('unknownField');

const courseItem = itemContent.safeExtend({ id: slug }).catchall(unknownField);

/** Items take the course's languages unless they name their own. */
function spreadLanguages(course) {
  if (!Array.isArray(course?.items)) return course;
  const { promptLang, answerLang } = course;
  return { ...course, items: course.items.map((item) => ({ promptLang, answerLang, ...item })) };
}

function refuseRepeatedIds(items, context) {
  const seen = new Set();
  items.forEach(({ id }, index) => {
    if (seen.has(id))
      context.addIssue({ code: 'custom', message: 'repeated', path: [index, 'id'] });
    seen.add(id);
  });
}

export const courseFile = z.preprocess(
  spreadLanguages,
  collectionContent
    .extend({
      id: slug,
      subject: requiredText(SUBJECT_LENGTH),
      premium: z.boolean('boolean').default(false),
      promptLang: languageTag.optional(),
      answerLang: languageTag.optional(),
      items: z
        .array(courseItem, 'required')
        .min(1, 'required')
        .max(LIMITS.itemsPerCollection, 'tooManyItems')
        .superRefine(refuseRepeatedIds),
    })
    .catchall(unknownField),
);
