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

// Most of an item's fields are empty, and the schema is far quicker over those that are left out.
const ifGiven = (value, prepare, remarks) =>
  value?.length > 0 ? prepare(value, remarks) : undefined;

function withoutRepeats(distractors) {
  const texts = distractors.map((text) => capped(text));
  const keys = texts.map(comparisonKey);
  return texts.filter((_, index) => keys.indexOf(keys[index]) === index);
}

// A note or tags past their limits are not worth losing the item for.

function fitNote(text, remarks) {
  const note = text.trim();
  if (!isLongerThan(note, LIMITS.noteLength)) return note;
  const kept = firstCharacters(note, LIMITS.noteLength - 1);
  remarks.push(['shortNote', `…${note.slice(kept.length)}`]);
  return `${kept}…`;
}

function fitTags(tags, remarks) {
  const distinct = [...new Set(tags.map((tag) => tag.trim()))].filter(Boolean);
  const kept = distinct.filter((tag) => !isLongerThan(tag, LIMITS.tagLength)).slice(0, LIMITS.tags);
  const left = distinct.filter((tag) => !kept.includes(tag));
  if (left.length > 0) remarks.push(['fewerTags', left.join(', ')]);
  return kept;
}

/**
 * Gives a draft as a valid `item` with `remarks` on it, or else its `fault`. A language that neither
 * the source nor the learner has named is null.
 */
export function checkDraft(draft, { promptLang, answerLang }) {
  if (draft.fault) return draft;
  const remarks = [];
  const { value: item, errors } = validate(itemContent, {
    prompt: capped(draft.prompt),
    answer: capped(draft.answer),
    distractors: ifGiven(draft.distractors, withoutRepeats),
    promptLang: promptLang ?? ANY_LANGUAGE,
    answerLang: answerLang ?? ANY_LANGUAGE,
    promptSayAs: ifGiven(draft.promptSayAs, capped),
    answerSayAs: ifGiven(draft.answerSayAs, capped),
    note: ifGiven(draft.note, fitNote, remarks),
    tags: ifGiven(draft.tags, fitTags, remarks),
  });
  if (errors) {
    const [[path, error]] = Object.entries(errors);
    return { fault: { field: path.split('.')[0], ...error } };
  }

  item.promptLang = promptLang ?? null;
  item.answerLang = answerLang ?? null;
  const sourceId = draft.sourceId && validate(sourceIdText, draft.sourceId).value;
  if (sourceId) item.sourceId = sourceId;
  for (const field of CARRIED) if (draft[field] !== undefined) item[field] = draft[field];
  const formula = [item.prompt, item.answer, item.note].find((text) => FORMULA.test(text));
  return { item, remarks: formula ? [...remarks, ['formula', formula]] : remarks };
}
