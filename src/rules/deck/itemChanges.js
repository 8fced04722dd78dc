import { withEarlierPictureText } from '../anki/noteDrafts.js';
import { LIMITS } from '../limits.js';
import { joinTags } from '../tags.js';
import { comparisonKey } from '../text.js';

const isSameText = (a, b) => a === b || comparisonKey(a) === comparisonKey(b);

const isSameValue = (a, b) =>
  Array.isArray(a) ? a.length === b.length && a.every((text) => b.includes(text)) : a === b;

/** A header that says "English" is no reason to drop the learner's "English (UK)". */
const languageAfter = (before, named) =>
  !named || before.startsWith(`${named}-`) ? before : named;

/**
 * The fields in which an `imported` item corrects the one stored `before`. What the source leaves
 * out may be the learner's own work, and stays unless the new text makes it wrong.
 */
export function itemChanges(before, imported) {
  const item = withEarlierPictureText(imported, before);
  const sayAsAfter = (side, field) =>
    item[field] || (isSameText(item[side], before[side]) ? before[field] : '');
  const after = {
    prompt: item.prompt,
    answer: item.answer,
    distractors:
      item.distractors.length > 0
        ? item.distractors
        : before.distractors.filter((text) => !isSameText(text, item.answer)),
    promptLang: languageAfter(before.promptLang, item.promptLang),
    answerLang: languageAfter(before.answerLang, item.answerLang),
    promptSayAs: sayAsAfter('prompt', 'promptSayAs'),
    answerSayAs: sayAsAfter('answer', 'answerSayAs'),
    note: item.note || before.note,
    tags: joinTags(before.tags, item.tags).slice(0, LIMITS.tags),
  };
  const changes = {};
  for (const field in after) {
    if (!isSameValue(after[field], before[field])) changes[field] = after[field];
  }

  if (item.picture && before.mediaType === 'none') {
    Object.assign(changes, { picture: item.picture, mediaSide: item.mediaSide });
  }
  const isUnstudied = before.dueAt === null && !before.setAside;
  if (item.start && isUnstudied)
    Object.assign(changes, { start: item.start, setAside: item.setAside });
  return changes;
}
