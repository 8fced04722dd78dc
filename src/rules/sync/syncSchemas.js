import { z } from 'zod';
import { TOP_BOX } from '../study/leitner.js';
import { LIMITS } from '../limits.js';
import {
  countRows,
  courseIdOf,
  EMPTY_ITEM_CONTENT,
  SYNC_FIELDS,
  SYNC_KINDS,
  unpackRow,
} from './syncRows.js';
import { collectionContent, itemContent } from '../validation.js';

const id = z.string().regex(/^[\w.~-]{1,200}$/);
const whole = z.int().min(0);
const time = whole;

const collectionFrame = z
  .object({
    id,
    updatedAt: time,
    deletedAt: time.nullable(),
    createdAt: time,
    generation: z.int32().min(0),
    premium: z.boolean(),
  })
  .refine((row) => courseIdOf(row.id) || (row.generation === 0 && !row.premium));

const itemFrame = z.object({
  id,
  updatedAt: time,
  deletedAt: time.nullable(),
  // A course's items come from the course, never from a device.
  collectionId: id.refine((value) => courseIdOf(value) === null),
  position: whole,
  mediaType: z.enum(['none', 'image', 'video']),
  mediaId: id.nullable(),
});

const progressRow = z.object({
  id,
  updatedAt: time,
  collectionId: id,
  generation: whole,
  box: whole.max(TOP_BOX),
  correctCount: whole,
  wrongCount: whole,
  lastSeenAt: time.nullable(),
  dueAt: time.nullable(),
});

const ROWS = {
  collections: {
    frame: collectionFrame,
    content: collectionContent,
    emptied: { title: '', description: '' },
  },
  items: {
    frame: z.compile(itemFrame),
    content: z.compile(itemContent),
    emptied: EMPTY_ITEM_CONTENT,
  },
  progress: { frame: z.compile(progressRow) },
};

/** A packed row as a clean object, or null if it breaks a rule. A deleted row loses its content. */
export function parseRow(kind, values) {
  if (!Array.isArray(values) || values.length !== SYNC_FIELDS[kind].length) return null;
  const { frame, content, emptied } = ROWS[kind];
  const row = unpackRow(kind, values);
  if (!frame.safeParse(row).success) return null;
  if (!content) return row;
  const cleaned = row.deletedAt === null ? content.safeParse(row).data : emptied;
  return cleaned ? Object.assign(row, cleaned) : null;
}

// Rows are checked one by one, with parseRow, so that a bad one does not fail its request.
const rowLists = Object.fromEntries(
  SYNC_KINDS.map((kind) => [
    kind,
    z
      .array(z.unknown())
      .optional()
      .describe(`Rows, each as [${SYNC_FIELDS[kind].join(', ')}]`),
  ]),
);

export const syncRequest = z
  .object({ epoch: z.string().max(100).nullable(), cursor: whole, ...rowLists })
  .refine((request) => countRows(request) <= LIMITS.syncPageRows, {
    error: 'tooManyRows',
    params: { limit: LIMITS.syncPageRows },
  });

export const syncReply = z.object({
  epoch: z.string(),
  cursor: whole,
  latest: whole.describe('The cursor at which nothing more waits'),
  now: time,
  restart: z.literal(true).optional().describe('Nothing was saved: push every row again'),
  refused: z
    .array(
      z.object({
        kind: z.enum(SYNC_KINDS),
        id: z.string().nullable(),
        code: z.enum(['invalid', 'stampAhead', 'collectionFull']),
      }),
    )
    .optional(),
  ...rowLists,
});
