import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { AUTO_READ_CHOICES, DAILY_GOALS, DEFAULT_DAILY_GOAL } from '../study/choices.js';
import { OUTCOMES } from '../study/history.js';
import { TOP_BOX } from '../study/leitner.js';
import { MODE_IDS } from '../study/modes.js';
import { collectionContent, itemFields, requiredText } from '../validation.js';

/** Rises with every change to the tables below. */
export const SYNC_PROTOCOL = 2;

export const COURSE_PREFIX = 'course-';

const isCourse = (collectionId) => collectionId.startsWith(COURSE_PREFIX);

// A field's `check` makes its schema when asked, so that reading rows at launch never loads zod.
const id = () => z.string().regex(/^[\w.~-]{1,200}$/);
const whole = () => z.int().min(0);
const generation = () => z.int32().min(0);
const flag = () => z.boolean();
const mode = () => z.enum(MODE_IDS);

/** Progress that came without answers: from an earlier release, from Anki, or from folded answers. */
const startingPoint = () =>
  z.object({
    box: whole().max(TOP_BOX),
    correctCount: whole().default(0),
    wrongCount: whole().default(0),
    lastSeenAt: z.int().nullable(),
    dueAt: z.int().nullable(),
    restUntil: z.int().nullable().default(null),
    firstSeenAt: z.int().nullable().default(null),
    holdsEarlierAnswers: z.literal(true).optional(),
  });

/** Set when its row is made, and kept when the row is deleted. */
const kept = (check, traits) => ({ check, isKept: true, ...traits });

/** Set when its row is made, and emptied when the row is deleted. */
const fixed = (check) => ({ check, blank: null });

/** Merges by a stamp of its own, or by that of the field named in `movesWith`. */
const edited = (check, blank, traits) => ({ check, blank, isEdited: true, ...traits });

const ROW = { id: kept(id), updatedAt: kept(whole, { isTime: true }) };
const STAMPS = { stamps: { blank: {}, isJson: true } };
const DELETED_AT = { deletedAt: kept(() => whole().nullable(), { blank: null, isTime: true }) };
const IN_GENERATION = { collectionId: kept(id), generation: kept(generation, { isParents: true }) };

/**
 * Everything that syncs. A row travels as an array of its fields in this order, and parents come
 * before their children. A `final` deletion outranks every edit; a `reversible` one has a stamp.
 */
export const SYNCED_TABLES = {
  preferences: {
    fields: {
      ...ROW,
      ...STAMPS,
      id: kept(() => z.literal('account'), { blank: 'account' }),
      dailyGoal: edited(() => z.literal(DAILY_GOALS), DEFAULT_DAILY_GOAL),
    },
  },

  collections: {
    deletion: 'final',
    isSound: (row) => isCourse(row.id) || (row.generation === 0 && !row.premium),
    fields: {
      ...ROW,
      ...STAMPS,
      ...DELETED_AT,
      createdAt: kept(whole, { isTime: true }),
      // A course's generation rises each time that it is added again after a removal. One that was
      // added afresh leaves out the answers up to historyFrom.
      generation: kept(generation, { blank: 0 }),
      historyFrom: kept(whole, { blank: 0, isTime: true }),
      premium: kept(flag, { blank: false }),
      isRecovered: kept(flag, { blank: false }),
      title: edited(() => collectionContent.shape.title, ''),
      description: edited(() => collectionContent.shape.description, ''),
      joinedAt: edited(whole, 0, { isTime: true }),
      mode: edited(mode, MODE_IDS[0]),
      reverse: edited(flag, false),
      byEar: edited(flag, false),
      autoRead: edited(() => z.enum(AUTO_READ_CHOICES).nullable(), null),
      inToday: edited(flag, true),
    },
  },

  items: {
    parent: 'collectionId',
    deletion: 'reversible',
    // A course's items come from the course, never from a device.
    isSound: (row) => !isCourse(row.collectionId),
    fields: {
      ...ROW,
      ...STAMPS,
      ...DELETED_AT,
      collectionId: kept(id),
      position: kept(whole),
      prompt: edited(() => itemFields.prompt, ''),
      answer: edited(() => itemFields.answer, ''),
      distractors: edited(() => itemFields.distractors, [], { isJson: true, movesWith: 'answer' }),
      promptLang: edited(() => itemFields.promptLang, ''),
      answerLang: edited(() => itemFields.answerLang, ''),
      promptSayAs: edited(() => itemFields.promptSayAs, ''),
      answerSayAs: edited(() => itemFields.answerSayAs, ''),
      mediaType: edited(() => z.enum(['none', 'image', 'video']), 'none', { movesWith: 'mediaId' }),
      mediaId: edited(() => id().nullable(), null),
      mediaSide: edited(() => z.enum(['prompt', 'answer']), 'prompt'),
      note: edited(() => itemFields.note, ''),
      tags: edited(() => itemFields.tags, [], { isJson: true }),
      sourceId: edited(() => requiredText(LIMITS.sourceIdLength).nullable(), null),
    },
  },

  // What the learner has done with an item, apart from answering. A row has the id of its item.
  progress: {
    parent: 'collectionId',
    fields: {
      ...ROW,
      ...STAMPS,
      ...IN_GENERATION,
      start: edited(() => startingPoint().nullable(), null, { isJson: true }),
      setAside: edited(flag, false),
      summary: { check: () => z.null(), blank: null, isJson: true, isServers: true },
    },
  },

  // updatedAt gives an answer's place in its item's history. Undo deletes the answer.
  answers: {
    parent: 'collectionId',
    deletion: 'final',
    isSound: (row) => row.answeredAt <= row.updatedAt,
    fields: {
      ...ROW,
      ...DELETED_AT,
      ...IN_GENERATION,
      itemId: kept(id),
      answeredAt: fixed(whole),
      mode: fixed(mode),
      outcome: fixed(() => z.enum(OUTCOMES)),
      // When the item was due, or null if it was new, so that Today can tell how the day began.
      dueBefore: fixed(() => z.int().nullable()),
    },
  },
};

export const SYNC_KINDS = Object.keys(SYNCED_TABLES);

export const CHILD_KINDS = SYNC_KINDS.filter((kind) => SYNCED_TABLES[kind].parent);

export function byKind(valueOf) {
  const values = {};
  for (const kind of SYNC_KINDS) values[kind] = valueOf(kind);
  return values;
}

/** By kind, what `derive` makes of a table's fields, as a list in which each has its `name`. */
export const forEachTable = (derive) =>
  byKind((kind) => {
    const { fields, ...table } = SYNCED_TABLES[kind];
    const named = Object.entries(fields).map(([name, field]) => ({ name, ...field }));
    return derive(named, { kind, ...table });
  });
