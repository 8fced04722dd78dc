import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { countRows, SYNC_FIELDS } from './syncRows.js';
import { byKind, SYNC_KINDS, SYNC_PROTOCOL } from './tables.js';

const whole = z.int().min(0);
const protocol = z.literal(SYNC_PROTOCOL);

// Rows are checked one by one, with parseRow, so that a bad one does not fail its request.
const rows = z.object(
  byKind((kind) =>
    z
      .array(z.unknown())
      .optional()
      .describe(`Rows, each as [${SYNC_FIELDS[kind].join(', ')}]`),
  ),
);

const position = z.object({
  epoch: z.string().max(100).nullable(),
  cursor: whole,
  answerCursor: whole,
  mark: z
    .string()
    .regex(/^\d{1,9}\.[\w-]{1,40}$/)
    .nullable(),
});

export const syncRequest = position
  .extend({ protocol, rows: rows.default({}) })
  .refine((request) => countRows(request.rows) <= LIMITS.syncPageRows, {
    error: 'tooManyRows',
    params: { limit: LIMITS.syncPageRows },
  });

export const syncReply = z.object({
  protocol,
  now: whole,
  position: position.optional().describe('What to send next time, if it has changed'),
  waiting: z
    .object({ rows: whole, answers: whole })
    .optional()
    .describe('At most this much is still to be fetched'),
  entitlements: whole.optional().describe('How many the account has, so that a new one is noticed'),
  restart: z.literal(true).optional().describe('Nothing was saved: push every row again'),
  refused: z
    .array(
      z.object({
        kind: z.enum(SYNC_KINDS),
        id: z.string().nullable(),
        code: z.enum(['invalid', 'stampAhead', 'collectionFull', 'accountFull']),
      }),
    )
    .optional(),
  rows: rows.optional(),
});
