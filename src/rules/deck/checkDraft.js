import { LIMITS } from '../limits.js';
import { comparisonKey, isLongerThan } from '../text.js';
import { itemContent, optionalText, validate } from '../validation.js';
import { firstCharacters } from './deckNames.js';

const FORMULA = /\\\(.+\\\)|\\\[.+\\\]|\[(?:latex|\$\$?)\]|\$\$.+\$\$/s;
const CARRIED = ['picture', 'mediaSide', 'start', 'setAside'];
const ANY_LANGUAGE = 'und';
const sourceIdText = optionalText(LIMITS.sourceIdLength);

// Validation copies a text several times. This much of one shows that it is too long.
const capped = (text = '') => text.trim().slice(0, LIMITS.textLength * 10);

function withoutRepeats(texts = []) {
  const keys = texts.map(comparisonKey);
  return texts.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** A note or tags past their limits are not worth losing the item for. */
function fitExtras({ note = '', tags = [] }) {
  const remarks = [];
  const fitted = { note: note.trim(), tags };
  if (isLongerThan(fitted.note, LIMITS.noteLength)) {
    const kept = firstCharacters(fitted.note, LIMITS.noteLength - 1);
    remarks.push(['shortNote', `…${fitted.note.slice(kept.length)}`]);
    fitted.note = `${kept}…`;
  }
  if (tags.length > 0) {
    const distinct = [...new Set(tags.map((tag) => tag.trim()))].filter(Boolean);
    const fits = (tag) => !isLongerThan(tag, LIMITS.tagLength);
    fitted.tags = distinct.filter(fits).slice(0, LIMITS.tags);
    const left = distinct.filter((tag) => !fitted.tags.includes(tag));
    if (left.length > 0) remarks.push(['fewerTags', left.join(', ')]);
  }
  return { ...fitted, remarks };
}

/**
 * Gives a draft as a valid `item` with `remarks` on it, or else its `fault`. A language that neither
 * the source nor the learner has named is null.
 */
export function checkDraft(draft, { promptLang, answerLang }) {
  if (draft.fault) return draft;
  const { note, tags, remarks } = fitExtras(draft);
  const { value: item, errors } = validate(itemContent, {
    prompt: capped(draft.prompt),
    answer: capped(draft.answer),
    distractors: withoutRepeats(draft.distractors?.map(capped)),
    promptLang: promptLang ?? ANY_LANGUAGE,
    answerLang: answerLang ?? ANY_LANGUAGE,
    promptSayAs: capped(draft.promptSayAs),
    answerSayAs: capped(draft.answerSayAs),
    note,
    tags,
  });
  if (errors) {
    const [[path, error]] = Object.entries(errors);
    return { fault: { field: path.split('.')[0], ...error } };
  }

  Object.assign(item, { promptLang: promptLang ?? null, answerLang: answerLang ?? null });
  const sourceId = draft.sourceId && validate(sourceIdText, draft.sourceId).value;
  if (sourceId) item.sourceId = sourceId;
  for (const field of CARRIED) if (draft[field] !== undefined) item[field] = draft[field];
  const formula = [item.prompt, item.answer, note].find((text) => FORMULA.test(text));
  return { item, remarks: formula ? [...remarks, ['formula', formula]] : remarks };
}
